import { isWithin } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { plannerFor, shiftOn, type DayPlan, type Planner } from '../hours/plan/day-plan';
import { isDayOff, shiftDutyOn, timesOf } from '../hours/plan/shift-times';
import type { ApprovedAbsence, Schedule, Timesheet } from '../hours/timesheet';
import type { DatedPlan, DayDuty } from './shift-definition';
import { formatDuty, formatOnCall } from './shift-text';

export const DAY_OFF: DatedPlan = { times: null };

const planners = new WeakMap<Schedule, Planner>();

/** A roster asks about each date many times. No schedule is changed in place, so each is planned once. */
export function planOf(schedule: Schedule, date: LocalDate): DayPlan {
  let planOn = planners.get(schedule);
  if (!planOn) planners.set(schedule, (planOn = plannerFor(schedule)));
  return planOn(date);
}

const dutyOf = ({ times, dailyMin }: DayDuty): DayDuty => ({
  times,
  ...(dailyMin ? { dailyMin } : {}),
});

/** What the person comes in for, ordinary or extra. Null when they stay at home. */
export const workOf = (plan: DatedPlan): DayDuty | null =>
  isDayOff(plan) ? (plan.extra ?? null) : dutyOf(plan);

/** The plan that holds on a date, whether a dated plan or the shift gives it. */
export function standingPlan(schedule: Schedule, date: LocalDate): DatedPlan {
  const day = planOf(schedule, date);
  const holds = day.kind !== 'vacation' && day.kind !== 'no_shift';
  const { onCall, extra } = (holds && schedule.planChanges[date]) || DAY_OFF;
  return { ...dutyOf(day), ...(onCall && { onCall }), ...(extra && { extra }) };
}

const keyOf = (plan: DatedPlan) =>
  [formatDuty(plan), plan.extra && formatDuty(plan.extra), formatOnCall(plan)].join('|');

export const isSamePlan = (one: DatedPlan, other: DatedPlan) =>
  one === other || keyOf(one) === keyOf(other);

/** The same time at work and on call, whether or not that work is extra. */
export const isSameWork = (one: DatedPlan, other: DatedPlan) =>
  isSamePlan(asExtra(one), asExtra(other));

/** The dated plan that makes `plan` stand, on a holiday too. */
export const asDatedPlan = (schedule: Schedule, date: LocalDate, plan: DatedPlan): DatedPlan => ({
  ...plan,
  worksHoliday: planOf(schedule, date).kind === 'holiday',
});

export const followsShift = (schedule: Schedule, date: LocalDate, plan: DatedPlan) =>
  isSamePlan(plan, standingPlan({ ...schedule, planChanges: {} }, date));

export function withPlans(
  timesheet: Timesheet,
  plans: readonly { date: LocalDate; plan: DatedPlan }[],
): Timesheet {
  if (plans.length === 0) return timesheet;
  const planChanges = { ...timesheet.planChanges };
  for (const { date, plan } of plans) planChanges[date] = asDatedPlan(timesheet, date, plan);
  return { ...timesheet, planChanges };
}

/** The times that the person keeps when they work on this date, even if their shift rests on it. */
export function usualDutyOn(schedule: Schedule, date: LocalDate): DayDuty {
  const { shift } = shiftOn(schedule, date);
  if (!shift) return DAY_OFF;
  const duty = shiftDutyOn(shift, date);
  return dutyOf(isDayOff(duty) ? { times: timesOf(shift), dailyMin: shift.dailyMin } : duty);
}

/** Work put on it is extra, unless it is moved. A workday that was merely let off is no such day. */
export function isOwedDayOff(schedule: Schedule, date: LocalDate): boolean {
  const { kind, shift } = planOf(schedule, date);
  if (kind === 'free' && shift) return isDayOff(shiftDutyOn(shift, date));
  return kind === 'rest';
}

export const asExtra = (plan: DatedPlan): DatedPlan => ({
  ...DAY_OFF,
  onCall: plan.onCall,
  extra: workOf(plan),
});

export const isEmployedOn = ({ hiredOn, terminatedOn }: Timesheet, date: LocalDate) =>
  isWithin(date, { from: hiredOn, to: terminatedOn ?? date });

export const isOnLeave = (
  { absences }: { absences: readonly ApprovedAbsence[] },
  date: LocalDate,
) => absences.some((leave) => leave.start === null && leave.end === null && isWithin(date, leave));

/** What the plans have the person work on a date, if they can be there at all. */
export const plannedWorkOn = (timesheet: Timesheet, date: LocalDate): DayDuty | null =>
  isEmployedOn(timesheet, date) && !isOnLeave(timesheet, date)
    ? workOf(standingPlan(timesheet, date))
    : null;

/** An ordinary workday that the person is due at: no holiday, extra work or leave. */
export const isWorkday = (timesheet: Timesheet, date: LocalDate) =>
  planOf(timesheet, date).kind === 'work' && plannedWorkOn(timesheet, date) !== null;
