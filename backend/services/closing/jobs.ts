import type { Job } from '../job-queue';
import { reportClosedPeriodPunches } from './closed-period-punches';

export const closingJobs: Job[] = [reportClosedPeriodPunches];
