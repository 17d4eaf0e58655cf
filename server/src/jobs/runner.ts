import { Logger, parseCronItems, run } from 'graphile-worker';

import type { ServerContext } from '../context';
import { createPool } from '../db/client';
import { unwrapQueryError } from '../db/errors';
import { ACCOUNT_JOBS } from './accounts';
import { GROUP_TRIP_JOBS } from './group-trips';
import { PLAN_JOBS } from './plans';
import { TRIP_JOBS } from './trips';

const JOB_CONCURRENCY = 2;

/** Starts graphile-worker on its own pool, whose LISTEN connection then takes nothing from requests. */
export async function startJobRunner(context: ServerContext): Promise<void> {
  const jobs = Object.entries({ ...ACCOUNT_JOBS, ...PLAN_JOBS, ...GROUP_TRIP_JOBS, ...TRIP_JOBS });
  const pgPool = createPool(context.config.DATABASE_URL, JOB_CONCURRENCY);
  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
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
  context.addShutdownHandler(async () => {
    await runner.stop();
    await pgPool.end();
  });
}
