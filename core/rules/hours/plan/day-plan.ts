import { addDays, daysSinceMonday, isWithin } from '../../../time/calendar';
import type { LocalDate, Minutes } from '../../../time/units';
import type { OvertimeDay } from '../../agreements/overtime-bands';
import { startingAt } from '../../schedules/rotation';
import type {
  DatedPlan,
  DayDuty,
  DayTimes,
  ShiftDefinition,
} from '../../schedules/shift-definition';
import { valueOn } from '../../versions';
import { weeklyLimitsOn } from '../legal-limits';
import { without, type Span } from '../spans';
import type { Schedule } from '../timesheet';
import { holidayTimeOf } from './holiday-time';
import { isDayOff, shiftDutyOn, spansOf } from './shift-times';

/**
 * A `work` day expects time. Work on a weekly `rest` day, on any other day off (`free`), on a
 * `holiday` or on `vacation` is all credit. A person with `no_shift` has no balance, nor has an
 * `untracked` date, which is before tracking began or outside the employment.
 */
export const dayKinds = [
  'work',
  'rest',
  'free',
  'holiday',
  'vacation',
  'no_shift',
  'untracked',
] as const;
export type DayKind = (typeof dayKinds)[number];

export const hasBalance = (kind: DayKind): boolean => kind !== 'no_shift' && kind !== 'untracked';

export interface DayPlan {
  date: LocalDate;
  kind: DayKind;
  /** What its time outside `holiday` counts as. */
  ordinaryKind: Exclude<OvertimeDay, 'holiday'>;
  shiftId: string | null;
  shift: ShiftDefinition | null;
  /** Null, and `spans` empty, when no fixed times are planned. */
  times: DayTimes | null;
  spans: readonly Span[];
  /** When the person is due, for their `spans` or for extra work. Punches near it are this day's. */
  presence: readonly Span[];
  /** Work agreed for a day off. It is all credit, so none of it is expected. */
  extra: DayDuty | null;
  /** What an hours-only day expects. */
  dailyMin: Minutes | null;
  /** The time at which work earns the holiday's rate. */
  holiday: readonly Span[];
  worksHoliday: boolean;
  onCall: readonly Span[];
  /** A manager changed this one date. */
  planChanged: boolean;
  holidayName: string | null;
}

export function shiftOn(
  schedule: Pick<Schedule, 'assignments' | 'shifts' | 'startingWeeks'>,
  date: LocalDate,
): Pick<DayPlan, 'shiftId' | 'shift'> {
  const shiftId = valueOn(schedule.assignments, date);
  const versions = shiftId === null ? undefined : schedule.shifts[shiftId];
  const shift = versions ? valueOn(versions, date) : null;
  if (!shift?.rotation || !schedule.startingWeeks) return { shiftId, shift };
  const rotation = startingAt(shift.rotation, valueOn(schedule.startingWeeks, date));
  return { shiftId, shift: { ...shift, rotation } };
}

/** A day that asks for nothing. */
export const emptyPlan = (
  kind: DayKind,
  {
    date,
    shiftId,
    shift,
    holidayName,
  }: Pick<DayPlan, 'date' | 'shiftId' | 'shift' | 'holidayName'>,
): DayPlan => ({
  date,
  kind,
  ordinaryKind: 'rest',
  shiftId,
  shift,
  times: null,
  spans: [],
  presence: [],
  extra: null,
  dailyMin: null,
  holiday: [],
  worksHoliday: false,
  onCall: [],
  planChanged: false,
  holidayName,
});

/** A week's rest days are its last days off, from Sunday backwards. All of a cycle's are. */
function kindOfDayOff(schedule: Schedule, shift: ShiftDefinition, date: LocalDate) {
  if (shift.cycle) return 'rest';
  let laterDaysOff = 0;
  for (let days = 6 - daysSinceMonday(date); days > 0; days--) {
    const later = addDays(date, days);
    if (isDayOff(schedule.planChanges[later] ?? shiftDutyOn(shift, later))) laterDaysOff++;
  }
  return laterDaysOff < weeklyLimitsOn(date).restDays ? 'rest' : 'free';
}

/**
 * A vacation comes before a holiday, a holiday before a dated plan unless that says otherwise, and
 * a dated plan before the shift.
 */
export function planDay(schedule: Schedule, date: LocalDate): DayPlan {
  const { shiftId, shift } = shiftOn(schedule, date);
  const about = { date, shiftId, shift, holidayName: schedule.holidays[date] ?? null };
  if (!shift) return emptyPlan('no_shift', about);
  if (schedule.vacations.some((dates) => isWithin(date, dates)))
    return emptyPlan('vacation', about);

  const change = schedule.planChanges[date];
  const duty: DatedPlan = change ?? shiftDutyOn(shift, date);
  const ordinaryKind = isDayOff(duty) ? kindOfDayOff(schedule, shift, date) : 'work';
  const spans = duty.times ? spansOf(duty.times, date, schedule.zone) : [];
  const extra = duty.extra?.times && spansOf(duty.extra.times, date, schedule.zone);
  const holiday = shift.cycle?.holidaysAreOrdinary ? [] : holidayTimeOf(schedule, date);
  const isHoliday = about.holidayName !== null && holiday.length > 0;
  const worksHoliday = duty.worksHoliday ?? false;
  const stands = !isHoliday || worksHoliday || without(spans, holiday).length > 0;
  return {
    date,
    kind: isHoliday ? 'holiday' : ordinaryKind,
    ordinaryKind,
    shiftId,
    shift,
    times: stands ? duty.times : null,
    spans: stands ? spans : [],
    presence: extra ?? (stands ? spans : []),
    extra: duty.extra ?? null,
    dailyMin: stands ? (duty.dailyMin ?? null) : null,
    holiday,
    worksHoliday,
    onCall: duty.onCall ? spansOf(duty.onCall, date, schedule.zone) : [],
    planChanged: stands && change !== undefined,
    holidayName: about.holidayName,
  };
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
