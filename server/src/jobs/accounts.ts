import { deleteExpiredChallenges } from '../services/passkeys';
import { deleteExpiredRateLimits } from '../services/rate-limits';
import { deleteClosedReportCopies } from '../services/reports';
import { deleteExpiredSessions } from '../services/sessions';
import { deleteExpiredCodes } from '../services/sign-in';
import type { Job } from './job';

export const ACCOUNT_JOBS: Record<string, Job> = {
  deleteExpiredCodes: { schedule: '5 * * * *', runJob: deleteExpiredCodes },
  deleteExpiredSessions: { schedule: '10 * * * *', runJob: deleteExpiredSessions },
  deleteExpiredRateLimits: { schedule: '15 * * * *', runJob: deleteExpiredRateLimits },
  deleteExpiredChallenges: { schedule: '20 * * * *', runJob: deleteExpiredChallenges },
  deleteClosedReportCopies: { schedule: '50 3 * * *', runJob: deleteClosedReportCopies },
};
