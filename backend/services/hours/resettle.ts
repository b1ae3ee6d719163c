import type { RuleBook } from '@prumo/core/rules/agreements/terms';
import { punchDatesFor, settleDays } from '@prumo/core/rules/hours/settle-days';
import { paidFields, type PaidDay } from '@prumo/core/rules/payroll/pay-of-days';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import type { CompanyNow } from '../company-now';
import { loadCarriedTotals } from './carried-totals';
import type { Settled } from './settled-days';
import { storedDaysWith } from './stored-days';
import { loadTimesheets } from './timesheets';

const loadPaidDays = storedDaysWith([...paidFields, 'marks']);

export interface Resettled {
  terminatedOn: LocalDate | null;
  stored: PaidDay[];
  resettled: PaidDay[];
}

/**
 * Each person's stored days, and the same days with those of the range settled under other rules.
 * Both lists start a week or more before the range. Nothing is written.
 */
export async function resettle(
  db: Settled,
  company: CompanyNow,
  { employeeIds, ...range }: DateRange & { employeeIds: string[] },
  rulesOf: (employeeId: string, stored: RuleBook) => RuleBook,
) {
  const ranges = employeeIds.map((employeeId) => ({ employeeId, ...range }));
  const timesheets = await loadTimesheets(db, company, ranges);
  const totals = await loadCarriedTotals(db, company.companyId, ranges);
  const storedDays = await loadPaidDays(db, employeeIds, punchDatesFor(range));
  const isEarlier = ({ date }: { date: LocalDate }) => date < range.from;

  const byId = new Map<string, Resettled>();
  for (const [employeeId, timesheet] of timesheets) {
    const stored = storedDays.get(employeeId) ?? [];
    const carried = totals.get(employeeId);
    // A punch that arrived after the closing is no effect of the rules.
    const counted = new Set(stored.flatMap(({ marks }) => marks.map(({ punchId }) => punchId)));
    const changed = {
      ...timesheet,
      ...rulesOf(employeeId, timesheet),
      punches: timesheet.punches.filter(({ id }) => counted.has(id)),
      carried: carried ? { ...carried, days: carried.days.filter(isEarlier) } : null,
    };
    const resettled = [...stored.filter(isEarlier), ...settleDays(changed, range, company.now)];
    byId.set(employeeId, { terminatedOn: timesheet.terminatedOn, stored, resettled });
  }
  return byId;
}
