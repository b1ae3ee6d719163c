import type { DayTimes } from './shift-definition';

/** `08:00–12:00, 13:00–17:00`, or `09:00–13:00` with no break. */
export const formatDayTimes = ({ start, breakStart, breakEnd, end }: DayTimes): string =>
  breakStart && breakEnd ? `${start}–${breakStart}, ${breakEnd}–${end}` : `${start}–${end}`;
