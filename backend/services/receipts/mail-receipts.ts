import type { Job } from '../job-queue';

export const mailReceipts: Job<{ punchIds: string[] }> = {
  name: 'mail-receipts',
  priority: 10,
  run: () => Promise.reject(new Error('Receipt mail is not written yet')),
};
