import { deleteExpiredLocations } from '../services/group-trips';
import type { Job } from './job';

export const GROUP_TRIP_JOBS: Record<string, Job> = {
  deleteExpiredLocations: { schedule: '*/5 * * * *', runJob: deleteExpiredLocations },
};
