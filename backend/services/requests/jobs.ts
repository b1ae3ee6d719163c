import type { Job } from '../job-queue';

export const requestJobs: Job[] = [];
