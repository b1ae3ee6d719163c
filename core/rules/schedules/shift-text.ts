import { formatDuration } from '../../time/minutes';
import type { DatedPlan, DayDuty, DayTimes } from './shift-definition';

/** `08:00–12:00, 13:00–17:00`, or `09:00–13:00` with no break. */
export const formatDayTimes = ({ start, breakStart, breakEnd, end }: DayTimes): string =>
  breakStart && breakEnd ? `${start}–${breakStart}, ${breakEnd}–${end}` : `${start}–${end}`;

/** The times, `06:00 h` for hours only, or null for a day off. */
export function formatDuty({ times, dailyMin }: DayDuty): string | null {
  if (times) return formatDayTimes(times);
  return dailyMin ? `${formatDuration(dailyMin)} h` : null;
}

export const formatOnCall = ({ onCall }: Pick<DatedPlan, 'onCall'>): string | null =>
  onCall ? `${onCall.start}–${onCall.end}` : null;
