import type { CheckedEdits } from '@prumo/core/contracts/schedules/plan-changes';
import { asDatedPlan, withPlans } from '@prumo/core/rules/schedules/dated-plans';
import type { PlanEdit } from '@prumo/core/rules/schedules/plan-edits';
import { addedWarnings, PLAN_REACH_DAYS } from '@prumo/core/rules/schedules/plan-warnings';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import type { CompanyNow } from '../company-now';
import { loadTimesheets } from '../hours/timesheets';

/** Gives a function for any of these people's plans, over a range and all that bears on it. */
export async function loadSchedules(
  db: Queryable,
  company: CompanyNow,
  employeeIds: readonly string[],
  { from, to }: DateRange,
) {
  const reached = { from: addDays(from, -PLAN_REACH_DAYS), to: addDays(to, PLAN_REACH_DAYS) };
  const timesheets = await loadTimesheets(
    db,
    company,
    employeeIds.map((employeeId) => ({ employeeId, ...reached, withoutPunches: true })),
  );
  return (employeeId: string) => foundOrDenied([timesheets.get(employeeId) ?? []].flat());
}

/** Some people's plans around some dates, as they stand before a change. */
export async function openPlanning(
  db: Queryable,
  company: CompanyNow,
  people: readonly { id: string; name: string }[],
  dates: readonly LocalDate[],
) {
  const range = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  const ids = people.map(({ id }) => id);
  const scheduleOf = await loadSchedules(db, company, ids, range);

  function check(edits: readonly PlanEdit[]): CheckedEdits {
    const checked: CheckedEdits = { edits: [], warnings: [] };
    for (const { id: employeeId, name: employeeName } of people) {
      const own = edits.filter((edit) => edit.employeeId === employeeId);
      const before = scheduleOf(employeeId);
      const warnings = addedWarnings(before, withPlans(before, own), range);
      checked.edits.push(...own.map((edit) => ({ ...edit, employeeName })));
      checked.warnings.push(...warnings.map((each) => ({ ...each, employeeId, employeeName })));
    }
    return checked;
  }

  return {
    of: (employeeId: string) => ({ employeeId, timesheet: scheduleOf(employeeId) }),
    check,
    /** The edit with a plan that also holds if its date is a holiday. */
    standing: <Edit extends PlanEdit>(edit: Edit): Edit => ({
      ...edit,
      plan: asDatedPlan(scheduleOf(edit.employeeId), edit.date, edit.plan),
    }),
  };
}
