import type { Job } from '../job-queue';

export const hoursJobs: Job[] = [];
