import type { Job } from '../job-queue';
import { applyRetention } from './retention';

export const privacyJobs: Job[] = [applyRetention];
