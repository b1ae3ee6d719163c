import type { LocalTime } from '../../time/units';
import type { DayPlan } from '../hours/plan/day-plan';
import { arcOf } from './overlap';

export const endsBeforeItStarts = ([start, end]: readonly LocalTime[]) =>
  start !== undefined && end !== undefined && end < start;

/** Whether such times can mean "across midnight" on this plan. Otherwise they were typed in reverse. */
export function mayCrossMidnight(
  asked: readonly LocalTime[],
  { times, dailyMin }: Pick<DayPlan, 'times' | 'dailyMin'>,
) {
  const [start = '', end = ''] = asked;
  if (!times) return arcOf(asked).length <= (dailyMin ?? 0);
  if (times.end === times.start) return start >= times.start && end <= times.end;
  return times.end < times.start && start > times.end && end < times.start;
}
