import type { ServerContext } from '../context';
import { expireInvitations } from '../services/invitation-states';
import { deleteUnusedPhotos } from '../services/photos';
import { pruneVersions } from '../services/plan-history';
import { deleteExpiredRateLimits } from '../services/rate-limits';
import { deleteExpiredSessions } from '../services/sessions';
import { deleteExpiredCodes } from '../services/sign-in';

interface Job {
  /** A cron expression. A job without one runs when it is queued. */
  schedule?: string;
  runJob(context: ServerContext, payload: unknown): Promise<void>;
}

export const JOBS: Record<string, Job> = {
  deleteExpiredCodes: { schedule: '5 * * * *', runJob: deleteExpiredCodes },
  deleteExpiredSessions: { schedule: '10 * * * *', runJob: deleteExpiredSessions },
  deleteExpiredRateLimits: { schedule: '15 * * * *', runJob: deleteExpiredRateLimits },
  expireInvitations: { schedule: '*/10 * * * *', runJob: expireInvitations },
  pruneVersions: { schedule: '20 3 * * *', runJob: pruneVersions },
  deleteUnusedPhotos: { schedule: '40 3 * * *', runJob: deleteUnusedPhotos },
};
