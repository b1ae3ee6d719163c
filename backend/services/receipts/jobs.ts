import type { Job } from '../job-queue';
import { mailReceiptCopy, mailReceipts } from './mail-receipts';

export const receiptJobs: Job[] = [mailReceipts, mailReceiptCopy];
