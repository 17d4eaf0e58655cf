import type { Job } from './job';

export const GROUP_TRIP_JOBS: Record<string, Job> = {};
