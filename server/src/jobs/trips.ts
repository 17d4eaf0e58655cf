import { deleteUnfinishedUploads } from '../services/trip-tracks';
import { deleteExpiredVideos, renderTripVideo } from '../services/trip-videos';
import type { Job } from './job';

export const TRIP_JOBS: Record<string, Job> = {
  renderTripVideo: {
    runJob: (context, payload) => renderTripVideo(context, (payload as { renderId: string }).renderId),
  },
  deleteExpiredVideos: { schedule: '15 * * * *', runJob: deleteExpiredVideos },
  deleteUnfinishedUploads: { schedule: '50 3 * * *', runJob: deleteUnfinishedUploads },
};
