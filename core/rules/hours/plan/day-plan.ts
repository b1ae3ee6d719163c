import { isWithin } from '../../../time/calendar';
import type { LocalDate } from '../../../time/units';
import type { DayTimes, ShiftDefinition } from '../../schedules/shift-definition';
import { valueOn } from '../../versions';
import type { Span } from '../spans';
import type { Schedule } from '../timesheet';
import { shiftTimesOn, spansOf } from './shift-times';

/**
 * Only a `work` day expects time. Work on a `rest` day, a `holiday` or a `vacation` is all credit.
 * A person with `no_shift` has no balance, nor has an `untracked` date, which is before tracking
 * began or outside the employment.
 */
export const dayKinds = ['work', 'rest', 'holiday', 'vacation', 'no_shift', 'untracked'] as const;
export type DayKind = (typeof dayKinds)[number];

export const hasBalance = (kind: DayKind): boolean => kind !== 'no_shift' && kind !== 'untracked';

export interface DayPlan {
  date: LocalDate;
  kind: DayKind;
  shiftId: string | null;
  shift: ShiftDefinition | null;
  /** Null, and `spans` empty, unless it is a `work` day. */
  times: DayTimes | null;
  spans: readonly Span[];
  /** A manager changed this one date. */
  planChanged: boolean;
  holidayName: string | null;
}

export function shiftOn(
  schedule: Pick<Schedule, 'assignments' | 'shifts'>,
  date: LocalDate,
): Pick<DayPlan, 'shiftId' | 'shift'> {
  const shiftId = valueOn(schedule.assignments, date);
  const versions = shiftId === null ? undefined : schedule.shifts[shiftId];
  return { shiftId, shift: versions ? valueOn(versions, date) : null };
}

/** A vacation comes before a holiday, a holiday before a one-date change, and that before the shift. */
export function planDay(schedule: Schedule, date: LocalDate): DayPlan {
  const { shiftId, shift } = shiftOn(schedule, date);
  const holidayName = schedule.holidays[date] ?? null;
  const plan = (kind: DayKind, times: DayTimes | null = null, planChanged = false): DayPlan => {
    const spans = times ? spansOf(times, date, schedule.zone) : [];
    return { date, kind, shiftId, shift, times, spans, planChanged, holidayName };
  };

  if (!shift) return plan('no_shift');
  if (schedule.vacations.some((vacation) => isWithin(date, vacation))) return plan('vacation');
  if (holidayName !== null && !shift.cycle?.holidaysAreOrdinary) return plan('holiday');
  const change = schedule.planChanges[date];
  const times = change === undefined ? shiftTimesOn(shift, date) : change;
  return plan(times ? 'work' : 'rest', times, change !== undefined);
}

export type Planner = (date: LocalDate) => DayPlan;

/** Plans each date once, however many punches ask about it. */
export function plannerFor(schedule: Schedule): Planner {
  const plans = new Map<LocalDate, DayPlan>();
  return (date) => {
    let plan = plans.get(date);
    if (!plan) plans.set(date, (plan = planDay(schedule, date)));
    return plan;
  };
}
