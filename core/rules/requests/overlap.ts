import { minuteOfDay } from '../../time/minutes';
import { DAY_MIN, type LocalTime } from '../../time/units';

const around = (minute: number) => (minute + DAY_MIN) % DAY_MIN;

/** A stretch of the clock's circle. With no end it runs to midnight; with no start, all the way round. */
export function arcOf([start = '00:00', end = '00:00']: readonly LocalTime[]) {
  const from = minuteOfDay(start);
  return { from, length: around(minuteOfDay(end) - from) || DAY_MIN };
}

/** Whether two absences of one workday share a minute. Either may run past midnight. */
export function absenceTimesOverlap(first: readonly LocalTime[], second: readonly LocalTime[]) {
  const [a, b] = [arcOf(first), arcOf(second)];
  return around(b.from - a.from) < a.length || around(a.from - b.from) < b.length;
}
