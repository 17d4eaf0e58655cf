import { setTimeout as delay } from 'node:timers/promises';

import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '../context';
import { createPool } from '../db/client';
import { unwrapQueryError } from '../db/errors';
import { JOBS } from './definitions';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 2000;

function createRunner(context: ServerContext, pgPool: pg.Pool): Promise<Runner> {
  const jobs = Object.entries(JOBS);
  return run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message)),
    taskList: Object.fromEntries(
      jobs.map(([name, job]) => [
        name,
        (payload: unknown) =>
          job.runJob(context, payload).catch((error: unknown) => Promise.reject(unwrapQueryError(error))),
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(([task, { schedule }]) => (schedule ? [{ task, match: schedule }] : [])),
    ),
  });
}

/** Starts graphile-worker on its own pool, whose LISTEN connection then takes nothing from requests. */
export async function startJobRunner(context: ServerContext): Promise<void> {
  const pgPool = createPool(context.config.DATABASE_URL, JOB_CONCURRENCY);
  const abortController = new AbortController();
  let runner = await createRunner(context, pgPool);

  /** A database outage stops the runner. Rejects when aborted. */
  async function restartOnExit(): Promise<void> {
    await runner.promise;
    await delay(RESTART_DELAY_MS, undefined, { signal: abortController.signal });
    runner = await createRunner(context, pgPool).catch(() => runner);
    return abortController.signal.aborted ? runner.stop() : restartOnExit();
  }

  const restartLoop = restartOnExit().catch(() => {});
  context.addShutdownHandler(async () => {
    abortController.abort();
    // `stop` rejects if the runner has already stopped.
    await Promise.allSettled([runner.stop(), restartLoop]);
    await pgPool.end();
  });
}
