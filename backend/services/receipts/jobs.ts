import type { Job } from '../job-queue';
import { mailReceipts } from './mail-receipts';

export const receiptJobs: Job[] = [mailReceipts];
