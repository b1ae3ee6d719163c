import { addDays, addMonthsToDate, datesIn, isWithin } from '../../time/calendar';
import type { DateRange, LocalDate, LocalTime } from '../../time/units';
import { arcOf } from './overlap';
import { limitOn, type DayLimit, type LimitedReason } from './reason-settings';

export interface Leave extends DateRange {
  /** None for whole days. */
  times: readonly LocalTime[];
}

export type LeaveWarning =
  | { code: 'over_limit'; limit: DayLimit; days: number }
  | { code: 'sixteenth_day'; date: LocalDate }
  | { code: 'over_two_hours' };

/** Lei 8.213 art. 60. Certificates within 60 days add up, if the illness is the same. */
const SICK_DAYS_PAID_BY_EMPLOYER = 15;
const SICK_WINDOW_DAYS = 60;
const sickReasons = ['medical', 'work_accident'];

/** CLT art. 488 gives two hours of every day, or seven whole days. */
const NOTICE_REDUCTION_MIN = 120;

const isWholeDays = ({ times }: Leave) => times.length === 0;

const datesOf = (leaves: readonly Leave[]) => [...new Set(leaves.flatMap(datesIn))].sort();

/** The day from which social security pays, if this leave reaches it. */
function sixteenthDayOf(leave: Leave, others: readonly Leave[]) {
  const dates = datesOf([leave, ...others.filter(isWholeDays)]);
  let sixteenth: LocalDate | undefined;
  for (const [index, date] of dates.entries()) {
    const first = dates[index - SICK_DAYS_PAID_BY_EMPLOYER];
    sixteenth = first && date < addDays(first, SICK_WINDOW_DAYS) ? (sixteenth ?? date) : undefined;
    if (sixteenth && isWithin(date, leave)) return sixteenth;
  }
  return undefined;
}

function daysInARow({ from }: Leave, dates: LocalDate[]) {
  const taken = new Set(dates);
  let [before, after] = [0, 0];
  while (taken.has(addDays(from, -before - 1))) before += 1;
  while (taken.has(addDays(from, after))) after += 1;
  return before + after;
}

/** The most that any twelve months ending within the leave hold. */
const daysInAYear = (leave: Leave, dates: LocalDate[]) =>
  Math.max(
    ...datesIn(leave).map((to) => {
      const yearAgo = addMonthsToDate(to, -12);
      return dates.filter((date) => date > yearAgo && date <= to).length;
    }),
  );

function overLimit(reason: LimitedReason, leave: Leave, others: readonly Leave[]): LeaveWarning[] {
  const isNotice = reason.id === 'notice_reduction';
  if (isNotice && !isWholeDays(leave)) {
    const isOver = leave.times.length > 1 && arcOf(leave.times).length > NOTICE_REDUCTION_MIN;
    return isOver ? [{ code: 'over_two_hours' }] : [];
  }
  const limit = limitOn(reason, leave.from);
  if (!limit) return [];
  const dates = datesOf([leave, ...(isNotice ? others.filter(isWholeDays) : others)]);
  const days = (limit.per === 'year' ? daysInAYear : daysInARow)(leave, dates);
  return days > limit.days ? [{ code: 'over_limit', limit, days }] : [];
}

/** `others` are the person's other leaves for the same reason. Days are the calendar's. */
export function leaveWarningsOf(reason: LimitedReason, leave: Leave, others: readonly Leave[]) {
  const warnings = overLimit(reason, leave, others);
  const date =
    sickReasons.includes(reason.id) && isWholeDays(leave) && sixteenthDayOf(leave, others);
  if (date) warnings.push({ code: 'sixteenth_day', date });
  return warnings;
}
