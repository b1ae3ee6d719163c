import { maxBy } from 'es-toolkit/array/maxBy';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { recordOf } from '../../record-of';
import { shiftTimesOnWeekday, timesOf } from '../hours/plan/shift-times';
import type { Parts, Shape } from '../timelines/timeline';
import type { DayTimes, ShiftDefinition } from './shift-definition';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const timeNames = ['start', 'breakStart', 'breakEnd', 'end'] as const;

function split(shift: ShiftDefinition): Parts {
  const { weekDays, weekdayTimes, ...rest } = shift;
  const parts: Parts = rest;
  for (const weekday of shift.cycle ? [] : MONDAY_FIRST) {
    parts[`works.${weekday}`] = weekDays.includes(weekday);
    const times = shiftTimesOnWeekday(shift, weekday);
    if (times) for (const name of timeNames) parts[`${name}.${weekday}`] = times[name];
  }
  return parts;
}

function join(parts: Parts): ShiftDefinition {
  const own = omitBy(parts, (_, name) => name.includes('.'));
  const days = own.cycle ? [] : MONDAY_FIRST.filter((weekday) => parts[`works.${weekday}`]);
  const shift: ShiftDefinition = {
    ...(own as Omit<ShiftDefinition, 'weekDays' | 'weekdayTimes'>),
    weekDays: [...days].sort((a, b) => a - b),
    weekdayTimes: [],
  };
  if (shift.dailyMin !== null) return { ...shift, ...recordOf(timeNames, () => null) };

  const timesOn = (weekday: number) =>
    recordOf(timeNames, (name) => {
      const time = parts[`${name}.${weekday}`];
      return time === undefined ? shift[name] : time;
    }) as DayTimes;
  const daysWith = (times: DayTimes | null) => days.filter((day) => isEqual(timesOn(day), times));
  // The shift's own times stay for as long as some day has them.
  const usual =
    daysWith(timesOf(shift)).length > 0
      ? timesOf(shift)
      : maxBy(days.map(timesOn), (times) => daysWith(times).length);
  const others = days.filter((day) => !isEqual(timesOn(day), usual));
  return {
    ...shift,
    ...usual,
    weekdayTimes: others.map((weekday) => ({ ...timesOn(weekday), weekday })),
  };
}

/** Each time of each weekday is a part, so an edit of Friday's end leaves Friday's start alone. */
export const shiftShape: Shape<ShiftDefinition> = { split, join };
