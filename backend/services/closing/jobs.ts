import type { Job } from '../job-queue';
import { reportClosedPeriodPunches } from './closed-period-punches';
import { mailLatePunches } from './late-punch-mail';
import { mailSigningCall } from './signing/reminders';

export const closingJobs: Job[] = [reportClosedPeriodPunches, mailLatePunches, mailSigningCall];
