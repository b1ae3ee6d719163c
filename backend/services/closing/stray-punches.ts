import { strayPunchesOf } from '@prumo/core/rules/hours/plan/closed-months';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import type { Transaction } from '../../data/database';
import type { EmployeeRange } from '../hours/timesheets';
import { enqueue, type NamedJob } from '../job-queue';

export const closedPeriodCheck: NamedJob<{ punchIds: string[] }> = {
  name: 'report-closed-period-punches',
};

/**
 * A change to an open day can hand its punch to the closed day beside it. That punch is then in no
 * day's figures, so it is reported like one that arrived late.
 */
export function reportStrayPunches(
  tx: Transaction,
  timesheets: Map<string, Timesheet>,
  settled: EmployeeRange[],
) {
  const punchIds = settled.flatMap(({ employeeId, from }) => {
    const timesheet = timesheets.get(employeeId);
    return timesheet ? strayPunchesOf(timesheet, from).map(({ id }) => id) : [];
  });
  return enqueue(tx, closedPeriodCheck, punchIds.length > 0 ? [{ punchIds }] : []);
}
