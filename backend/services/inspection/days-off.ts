import { LATEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, gt, lte, ne, not, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { dayColumns, daysIn, dayWith, isDayOf } from '../hours/settled-days';
import type { SettledOrder } from './export-order';

const outcome = dayWith([
  'employeeId',
  'date',
  'kind',
  'absenceMin',
  'unpaidMin',
  'bankMin',
  'bankLeaveMin',
]);

const isRested = sql<boolean>`(${dayColumns.kind} = 'rest' and ${dayColumns.markCount} = 0)`;

/** The finished days that tell of a rest, an absence or the bank. */
export function selectOutcomes({ db, range }: SettledOrder, employeeIds: string[]) {
  const { date, provisional, absenceMin, bankMin } = dayColumns;
  const tells = or(isRested, gt(absenceMin, 0), ne(bankMin, 0));
  return db
    .select({ day: outcome, isRested })
    .from(daysIn(db))
    .where(and(isDayOf(employeeIds, range), not(provisional), tells))
    .orderBy(date);
}

type DayOutcome = Awaited<ReturnType<typeof selectOutcomes>>[number]['day'];

/** Missed with no approved leave, and not set against the time bank either. */
export function isUnexcusedAbsence({ absenceMin, unpaidMin, bankMin, bankLeaveMin }: DayOutcome) {
  const takenByBankMin = Math.max(0, -bankMin - bankLeaveMin);
  return absenceMin > unpaidMin + takenByBankMin;
}

const banksHolidayWork = sql<boolean>`${dayColumns.overtime} @? '$[*] ? (@.day == "holiday" && @.bankMin > 0)'`;

const isDayOffAgainstBank = sql`(${dayColumns.bankMin} < 0 and ${dayColumns.markCount} = 0
  and ${dayColumns.bankLeaveMin} = ${dayColumns.plannedMin})`;

/**
 * Days off in lieu of a holiday, up to the range's end. Each holiday whose work went to the bank is
 * answered by the next whole day taken off against the bank, unless its credit has expired by then.
 */
export async function findDaysInLieu({ db, range }: SettledOrder, employeeIds: string[]) {
  const { employeeId, date, bankExpiresOn } = dayColumns;
  const days = await db
    .select({ employeeId, date, bankExpiresOn, banksHolidayWork })
    .from(daysIn(db))
    .where(
      and(
        isAnyOf(employeeId, employeeIds),
        lte(date, range.to),
        or(isDayOffAgainstBank, banksHolidayWork),
      ),
    )
    .orderBy(date);

  const expiries = new Map<string, LocalDate[]>();
  const inLieu = [];
  for (const day of days) {
    const owed = expiries.get(day.employeeId)?.filter((expiry) => expiry > day.date) ?? [];
    if (day.banksHolidayWork) owed.push(day.bankExpiresOn ?? LATEST_DATE);
    else if (owed.shift()) inLieu.push(day);
    expiries.set(day.employeeId, owed);
  }
  return inLieu;
}
