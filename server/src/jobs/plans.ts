import { expireInvitations } from '../services/invitation-states';
import { deleteUnusedPhotos } from '../services/photos';
import { pruneVersions } from '../services/plan-history';
import type { Job } from './job';

export const PLAN_JOBS: Record<string, Job> = {
  expireInvitations: { schedule: '*/10 * * * *', runJob: expireInvitations },
  pruneVersions: { schedule: '20 3 * * *', runJob: pruneVersions },
  deleteUnusedPhotos: { schedule: '40 3 * * *', runJob: deleteUnusedPhotos },
};
