import type { Job } from '../job-queue';

export const reportClosedPeriodPunches: Job<{ punchIds: string[] }> = {
  name: 'report-closed-period-punches',
  run: () => Promise.reject(new Error('Reporting is not written yet')),
};
