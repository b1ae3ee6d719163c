import type { Job } from '../job-queue';
import { mailRequestResult } from './mail-result';

export const requestJobs: Job[] = [mailRequestResult];
