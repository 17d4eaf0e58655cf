import type { ServerContext } from '../context';
import { deleteExpiredLocations } from '../services/group-trips';
import { expireInvitations } from '../services/invitation-states';
import { deleteExpiredChallenges } from '../services/passkeys';
import { deleteUnusedPhotos } from '../services/photos';
import { pruneVersions } from '../services/plan-history';
import { deleteExpiredRateLimits } from '../services/rate-limits';
import { deleteClosedReportCopies } from '../services/reports';
import { deleteExpiredSessions } from '../services/sessions';
import { deleteExpiredCodes } from '../services/sign-in';
import { deleteUnfinishedUploads } from '../services/trip-tracks';
import { deleteExpiredVideos, renderTripVideo } from '../services/trip-videos';

interface Job {
  /** A cron expression. A job without one runs when it is queued. */
  schedule?: string;
  runJob(context: ServerContext, payload: unknown): Promise<void>;
}

/** Keyed by the task identifier that graphile-worker stores. */
export const JOBS: Record<string, Job> = {
  deleteExpiredCodes: { schedule: '5 * * * *', runJob: deleteExpiredCodes },
  deleteExpiredSessions: { schedule: '10 * * * *', runJob: deleteExpiredSessions },
  deleteExpiredRateLimits: { schedule: '15 * * * *', runJob: deleteExpiredRateLimits },
  deleteExpiredChallenges: { schedule: '20 * * * *', runJob: deleteExpiredChallenges },
  deleteClosedReportCopies: { schedule: '50 3 * * *', runJob: deleteClosedReportCopies },
  expireInvitations: { schedule: '*/10 * * * *', runJob: expireInvitations },
  pruneVersions: { schedule: '20 3 * * *', runJob: pruneVersions },
  deleteUnusedPhotos: { schedule: '40 3 * * *', runJob: deleteUnusedPhotos },
  deleteExpiredLocations: { schedule: '*/5 * * * *', runJob: deleteExpiredLocations },
  renderTripVideo: {
    runJob: (context, payload) => renderTripVideo(context, (payload as { renderId: string }).renderId),
  },
  deleteExpiredVideos: { schedule: '15 * * * *', runJob: deleteExpiredVideos },
  deleteUnfinishedUploads: { schedule: '50 3 * * *', runJob: deleteUnfinishedUploads },
};
