import { addDays, daysBetween, weekdayOf } from '../../../time/calendar';
import type { LocalDate, LocalTime, Zone } from '../../../time/units';
import { instantOf } from '../../../time/zone';
import type { DayTimes, ShiftDefinition } from '../../schedules/shift-definition';
import type { Span } from '../spans';

/** The part of a shift that says when people work. */
export type ShiftPattern = DayTimes & Pick<ShiftDefinition, 'weekDays' | 'weekdayTimes' | 'cycle'>;

const timesOf = ({ start, end, breakStart, breakEnd }: DayTimes): DayTimes => ({
  start,
  end,
  breakStart,
  breakEnd,
});

export const isTwelveByThirtySix = ({ cycle }: Pick<ShiftDefinition, 'cycle'>): boolean =>
  cycle?.workDays === 1 && cycle.restDays === 1;

export function shiftTimesOnWeekday(shift: ShiftPattern, weekday: number): DayTimes | null {
  if (!shift.weekDays.includes(weekday)) return null;
  return timesOf(shift.weekdayTimes.find((times) => times.weekday === weekday) ?? shift);
}

/** Null on a rest day. A cycle also runs backwards from its first date. */
export function shiftTimesOn(shift: ShiftPattern, date: LocalDate): DayTimes | null {
  if (!shift.cycle) return shiftTimesOnWeekday(shift, weekdayOf(date));
  const { workDays, restDays, startsOn } = shift.cycle;
  const length = workDays + restDays;
  const position = ((daysBetween(startsOn, date) % length) + length) % length;
  return position < workDays ? timesOf(shift) : null;
}

/** The working time of a day that starts on `date`: one span, or two around the break. */
export function spansOf(times: DayTimes, date: LocalDate, zone: Zone): Span[] {
  const after = (time: LocalTime) =>
    instantOf(time > times.start ? date : addDays(date, 1), time, zone);
  const start = instantOf(date, times.start, zone);
  const end = after(times.end);
  if (times.breakStart === null || times.breakEnd === null) return [{ start, end }];
  return [
    { start, end: after(times.breakStart) },
    { start: after(times.breakEnd), end },
  ];
}
