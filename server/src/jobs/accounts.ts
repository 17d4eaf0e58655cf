import { deleteExpiredRateLimits } from '../services/rate-limits';
import { deleteExpiredSessions } from '../services/sessions';
import { deleteExpiredCodes } from '../services/sign-in';
import type { Job } from './job';

export const ACCOUNT_JOBS: Record<string, Job> = {
  deleteExpiredCodes: { schedule: '5 * * * *', runJob: deleteExpiredCodes },
  deleteExpiredSessions: { schedule: '10 * * * *', runJob: deleteExpiredSessions },
  deleteExpiredRateLimits: { schedule: '15 * * * *', runJob: deleteExpiredRateLimits },
};
