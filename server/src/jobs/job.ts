import type { ServerContext } from '../context';

export interface Job {
  /** A cron expression. A job without one runs when it is queued. */
  schedule?: string;
  runJob(context: ServerContext, payload: unknown): Promise<void>;
}
