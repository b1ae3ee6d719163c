import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, daysBetween } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { planDay } from '../hours/plan/day-plan';
import type { Schedule } from '../hours/timesheet';
import { dayCountOf, earningYearsOf, lateDaysOf } from './earning-years';
import type { Booking, EarningYear, VacationRecord } from './earning-years';

// CLT arts. 134, 135, 137 and 143.
const MOST_PARTS = 3;
const LONG_PART_DAYS = 14;
const SHORTEST_PART_DAYS = 5;
const BARRED_DAYS_BEFORE_REST = 2;
const NOTICE_DAYS = 30;

export const vacationWarningCodes = [
  'past_deadline',
  'not_earned',
  'short_part',
  'too_many_parts',
  'no_long_part',
  'short_remainder',
  'sells_too_much',
  'starts_on_day_off',
  'before_holiday',
  'before_rest_day',
  'short_notice',
] as const;

/** A rule of the law that a vacation breaks. None of them blocks it. */
export interface VacationWarning {
  code: (typeof vacationWarningCodes)[number];
  days?: number;
  date?: LocalDate;
}

function splitWarning(year: EarningYear, days: number): VacationWarning[] {
  const { takenBefore, daysLeft } = year;
  if (days < SHORTEST_PART_DAYS) return [{ code: 'short_part', days }];
  if (takenBefore === null) return [];
  // What was taken before the opening figure counts as one part.
  const lengths = [takenBefore, ...year.parts.map(dayCountOf), daysLeft].filter(Boolean);
  if (lengths.length > MOST_PARTS) return [{ code: 'too_many_parts' }];
  if (lengths.length > 1 && Math.max(...lengths) < LONG_PART_DAYS)
    return [{ code: 'no_long_part' }];
  const isTooFew = daysLeft > 0 && daysLeft < SHORTEST_PART_DAYS;
  return isTooFew ? [{ code: 'short_remainder', days: daysLeft }] : [];
}

function yearWarnings(year: EarningYear, booking: Booking): VacationWarning[] {
  const part = year.parts.find((part) => part.booking === booking);
  if (!part) return [];
  const [days, lateDays] = [dayCountOf(part), lateDaysOf(year, part)];
  const sellable = Math.floor(year.earnedDays / 3);
  const warnings: VacationWarning[] = [];
  if (lateDays > 0 && year.takenBefore !== null) {
    warnings.push({ code: 'past_deadline', days: lateDays, date: year.deadline });
  }
  warnings.push(...splitWarning(year, days));
  if (booking.soldDays > 0 && year.soldDays > sellable) {
    warnings.push({ code: 'sells_too_much', days: sellable });
  }
  return warnings;
}

const daysAdvancedFrom = (year: EarningYear) =>
  sumBy(year.parts, (part) => (part.from <= year.to ? dayCountOf(part) : 0));

/** The days that it pushes out of a later vacation count too. */
function advanceWarning(before: EarningYear[], after: EarningYear[]): VacationWarning[] {
  const days = sumBy(after, daysAdvancedFrom) - sumBy(before, daysAdvancedFrom);
  const date = after.filter(daysAdvancedFrom).at(-1)?.to;
  return days > 0 ? [{ code: 'not_earned', days, date }] : [];
}

function startWarning(schedule: Schedule, start: LocalDate): VacationWarning[] {
  for (let ahead = 0; ahead <= BARRED_DAYS_BEFORE_REST; ahead++) {
    const date = addDays(start, ahead);
    const { kind, holidayName, shift } = planDay({ ...schedule, vacations: [] }, date);
    if (ahead === 0 && ['holiday', 'rest', 'free'].includes(kind)) {
      return [{ code: 'starts_on_day_off', date }];
    }
    if (ahead > 0 && holidayName) return [{ code: 'before_holiday', date }];
    // On 12x36 every working day comes before a rest, so no start could avoid one.
    const canAvoid = !shift?.cycle || shift.cycle.workDays > BARRED_DAYS_BEFORE_REST;
    if (kind === 'rest' && canAvoid) return [{ code: 'before_rest_day', date }];
  }
  return [];
}

interface Circumstances {
  /** Its bookings are the person's other vacations. */
  record: VacationRecord;
  schedule: Schedule;
  today: LocalDate;
  /** It was approved with this first day already, so the person has had their notice. */
  isAnnounced: boolean;
}

export function vacationWarningsOf(
  booking: Booking,
  { record, schedule, today, isAnnounced }: Circumstances,
): VacationWarning[] {
  const years = earningYearsOf({ ...record, bookings: [...record.bookings, booking] }, today);
  const days = daysBetween(today, booking.from);
  const isSudden = !isAnnounced && days >= 0 && days < NOTICE_DAYS;
  return [
    ...advanceWarning(earningYearsOf(record, today), years),
    ...years.flatMap((year) => yearWarnings(year, booking)),
    ...startWarning(schedule, booking.from),
    ...(isSudden ? [{ code: 'short_notice', days } as const] : []),
  ];
}
