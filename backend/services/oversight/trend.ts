import { TREND_DAYS } from '@prumo/core/contracts/oversight/oversight';
import { addDays, datesIn } from '@prumo/core/time/calendar';
import type { Actor } from '../actor';
import { daySums } from '../hours/day-sums';
import { isDayAmong, type Settled } from '../hours/settled-days';
import { sumDays } from '../reports/day-sums';

/** How many were absent and late on each day up to yesterday. Today is not over. */
export async function loadTrend(db: Settled, actor: Actor, ids?: string[]) {
  const { today } = actor;
  const range = { from: addDays(today, -TREND_DAYS), to: addDays(today, -1) };
  const { absentDays, lateDays } = daySums;
  const sums = await sumDays(db, isDayAmong(actor, ids, range), 'date', { absentDays, lateDays });
  return datesIn(range).map((date) => ({ date, absentDays: 0, lateDays: 0, ...sums.get(date) }));
}
