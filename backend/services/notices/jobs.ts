import { DAY_MS } from '@prumo/core/time/units';
import { lt } from 'drizzle-orm';
import { notices } from '../../models/notices';
import type { Job } from '../job-queue';
import { digestJobs } from './digest/jobs';
import {
  tellOfIncompleteDays,
  tellOfMonthsToSign,
  tellOfQuestions,
  tellOfVoidedSignatures,
} from './listeners/hours';
import { tellOfPlanRequest } from './listeners/plan-requests';
import { tellOfPlans } from './listeners/plans';
import { tellOfDecision, tellOfShortenedLeave } from './listeners/requests';
import { tellOfShifts } from './listeners/shifts';
import { tellOfVacation } from './listeners/vacations';
import { mailNotice } from './mail-notice';

const KEPT_DAYS = 180;

const sweepOldNotices: Job = {
  name: 'sweep-old-notices',
  schedule: '40 6 * * *',
  async run({ db, clock }) {
    const oldest = new Date(clock.now() - KEPT_DAYS * DAY_MS);
    await db.delete(notices).where(lt(notices.createdAt, oldest));
  },
};

export const noticeJobs: Job[] = [
  tellOfDecision,
  tellOfShortenedLeave,
  tellOfVacation,
  tellOfPlans,
  tellOfPlanRequest,
  tellOfShifts,
  tellOfIncompleteDays,
  tellOfMonthsToSign,
  tellOfVoidedSignatures,
  tellOfQuestions,
  mailNotice,
  sweepOldNotices,
  ...digestJobs,
];
