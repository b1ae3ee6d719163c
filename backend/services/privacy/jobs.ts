import type { Job } from '../job-queue';

export const privacyJobs: Job[] = [];
