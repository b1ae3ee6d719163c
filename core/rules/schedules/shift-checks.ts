import { addDays } from '../../time/calendar';
import { shiftTimesOnWeekday, spansOf, timesOf } from '../hours/plan/shift-times';
import type { DayTimes, ShiftDefinition } from './shift-definition';

export interface ShiftFault {
  code:
    | 'required'
    | 'no_work_days'
    | 'empty_shift'
    | 'break_outside_shift'
    | 'empty_break'
    | 'times_for_rest_day'
    | 'days_overlap'
    | 'hours_with_times'
    | 'half_a_site';
  field: string;
}

/** Times fit together on one date, and in one zone, as in any other. */
const ANY_DATE = '2001-01-01';
const spansOn = (times: DayTimes, daysLater = 0) =>
  spansOf(times, addDays(ANY_DATE, daysLater), '+00:00');

function breakFaults(times: DayTimes): ShiftFault[] {
  if ((times.breakStart === null) !== (times.breakEnd === null)) {
    return [{ code: 'required', field: times.breakStart === null ? 'breakStart' : 'breakEnd' }];
  }
  const [before, after] = spansOn(times);
  if (!before || !after) return [];
  if (before.end >= after.end) return [{ code: 'break_outside_shift', field: 'breakStart' }];
  if (after.start >= after.end) return [{ code: 'break_outside_shift', field: 'breakEnd' }];
  return after.start > before.end ? [] : [{ code: 'empty_break', field: 'breakEnd' }];
}

/** The same start and end would be 24 hours, which is a slip everywhere but in 24x72 and its like. */
export const dayFaults = (times: DayTimes, mayLastAllDay = false): ShiftFault[] =>
  times.start === times.end && !mayLastAllDay
    ? [{ code: 'empty_shift', field: 'end' }]
    : breakFaults(times);

function runsInto(day: DayTimes | null, nextDay: DayTimes | null): boolean {
  const [last, first] = [day && spansOn(day).at(-1), nextDay && spansOn(nextDay, 1)[0]];
  return Boolean(last && first && last.end > first.start);
}

function weekdayFaults(shift: ShiftDefinition, index: number): ShiftFault[] {
  const times = shift.weekdayTimes[index];
  if (!times) return [];
  const { weekday } = times;
  const isFirst = shift.weekdayTimes.findIndex((other) => other.weekday === weekday) === index;
  if (!isFirst || !shift.weekDays.includes(weekday)) {
    return [{ code: 'times_for_rest_day', field: 'weekday' }];
  }
  const faults = dayFaults(times);
  if (runsInto(shiftTimesOnWeekday(shift, (weekday + 6) % 7), times)) {
    faults.push({ code: 'days_overlap', field: 'start' });
  }
  if (runsInto(times, shiftTimesOnWeekday(shift, (weekday + 1) % 7))) {
    faults.push({ code: 'days_overlap', field: 'end' });
  }
  return faults;
}

function usualDayFaults(shift: ShiftDefinition): ShiftFault[] {
  const { start, end, breakStart, breakEnd, weekdayTimes } = shift;
  if (shift.dailyMin !== null) {
    const hasTimes = [start, end, breakStart, breakEnd, ...weekdayTimes].some(Boolean);
    return hasTimes ? [{ code: 'hours_with_times', field: 'dailyMin' }] : [];
  }
  const times = timesOf(shift);
  return times
    ? dayFaults(times, shift.cycle?.workDays === 1)
    : [{ code: 'required', field: start === null ? 'start' : 'end' }];
}

/** What makes a shift impossible. Legal limits are not here, since they only warn. */
export function shiftFaults(shift: ShiftDefinition): ShiftFault[] {
  const faults = [
    ...usualDayFaults(shift),
    ...shift.weekdayTimes.flatMap((_, index) =>
      weekdayFaults(shift, index).map(({ code, field }) => ({
        code,
        field: `weekdayTimes.${index}.${field}`,
      })),
    ),
  ];
  if (!shift.cycle && shift.weekDays.length === 0) {
    faults.push({ code: 'no_work_days', field: 'weekDays' });
  }
  return faults;
}
