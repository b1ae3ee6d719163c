import type { LocalDate } from '../../time/units';
import { isDayOff } from '../hours/plan/shift-times';
import type { Timesheet } from '../hours/timesheet';
import { asExtra, isOwedDayOff, standingPlan, workOf, DAY_OFF } from './dated-plans';
import type { DatedPlan } from './shift-definition';

export interface Planned {
  employeeId: string;
  timesheet: Timesheet;
}

export interface PlanEdit {
  employeeId: string;
  date: LocalDate;
  before: DatedPlan;
  plan: DatedPlan;
}

/** One person's new plans. Work on a day off is extra, unless another of them moves that day off. */
export function editsOf(
  { employeeId, timesheet }: Planned,
  plans: readonly { date: LocalDate; plan: DatedPlan }[],
): PlanEdit[] {
  const edits = plans.map((each) => ({
    ...each,
    employeeId,
    before: standingPlan(timesheet, each.date),
  }));
  const movesDayOff = edits.some(({ before, plan }) => !isDayOff(before) && !workOf(plan));
  return edits.map((edit) =>
    !movesDayOff && !isDayOff(edit.plan) && isOwedDayOff(timesheet, edit.date)
      ? { ...edit, plan: asExtra(edit.plan) }
      : edit,
  );
}

/** Each takes the other's work, or day off, and keeps their own time on call. */
export function swapEdits(one: Planned, other: Planned, dates: readonly LocalDate[]): PlanEdit[] {
  const taking = (person: Planned, from: Planned) =>
    editsOf(
      person,
      dates.map((date) => ({
        date,
        plan: {
          ...(workOf(standingPlan(from.timesheet, date)) ?? DAY_OFF),
          onCall: standingPlan(person.timesheet, date).onCall,
        },
      })),
    );
  return [...taking(one, other), ...taking(other, one)];
}
