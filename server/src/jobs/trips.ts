import type { Job } from './job';

export const TRIP_JOBS: Record<string, Job> = {};
