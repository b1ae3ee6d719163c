import { addDays, daysBetween, weekdayOf } from '../../../time/calendar';
import type { LocalDate, LocalTime, Zone } from '../../../time/units';
import { instantOf } from '../../../time/zone';
import { daysOffInWeekOf } from '../../schedules/rotation';
import type { DayDuty, DayTimes, ShiftDefinition } from '../../schedules/shift-definition';
import type { Span } from '../spans';

/** The part of a shift that says when people work. */
export const shiftPatternFields = [
  'start',
  'end',
  'breakStart',
  'breakEnd',
  'dailyMin',
  'weekDays',
  'weekdayTimes',
  'cycle',
  'rotation',
] as const;
export type ShiftPattern = Pick<ShiftDefinition, (typeof shiftPatternFields)[number]>;

/** Null for an hours-only shift. */
export const timesOf = ({
  start,
  end,
  breakStart,
  breakEnd,
}: Pick<ShiftPattern, keyof DayTimes>): DayTimes | null =>
  start === null || end === null ? null : { start, end, breakStart, breakEnd };

export const isTwelveByThirtySix = ({ cycle }: Pick<ShiftDefinition, 'cycle'>): boolean =>
  cycle?.workDays === 1 && cycle.restDays === 1;

export function shiftTimesOnWeekday(shift: ShiftPattern, weekday: number): DayTimes | null {
  if (!shift.weekDays.includes(weekday)) return null;
  return timesOf(shift.weekdayTimes.find((times) => times.weekday === weekday) ?? shift);
}

/** A cycle also runs backwards from its first date. */
function isWorkingDay({ cycle, weekDays, rotation }: ShiftPattern, date: LocalDate): boolean {
  if (rotation && daysOffInWeekOf(rotation, date).includes(weekdayOf(date))) return false;
  if (!cycle) return weekDays.includes(weekdayOf(date));
  const length = cycle.workDays + cycle.restDays;
  return ((daysBetween(cycle.startsOn, date) % length) + length) % length < cycle.workDays;
}

export function shiftDutyOn(shift: ShiftPattern, date: LocalDate): DayDuty {
  if (!isWorkingDay(shift, date)) return { times: null, dailyMin: null };
  const times = shift.cycle ? timesOf(shift) : shiftTimesOnWeekday(shift, weekdayOf(date));
  return { times, dailyMin: shift.dailyMin };
}

export const isDayOff = ({ times, dailyMin }: DayDuty): boolean => !times && !dailyMin;

/** The working time of a day that starts on `date`: one span, or two around the break. */
export function spansOf(
  times: Pick<DayTimes, 'start' | 'end'> & Partial<DayTimes>,
  date: LocalDate,
  zone: Zone,
): Span[] {
  const after = (time: LocalTime) =>
    instantOf(time > times.start ? date : addDays(date, 1), time, zone);
  const start = instantOf(date, times.start, zone);
  const end = after(times.end);
  if (!times.breakStart || !times.breakEnd) return [{ start, end }];
  return [
    { start, end: after(times.breakStart) },
    { start: after(times.breakEnd), end },
  ];
}
