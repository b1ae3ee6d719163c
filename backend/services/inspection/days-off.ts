import { LATEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, lte, not, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { dayColumns, daysIn, isDayOf } from '../hours/settled-days';
import type { SettledOrder } from './export-order';

/** The few figures of finished days that tell of rests, absences and the bank. Whole days cost far more to read. */
export function selectOutcomes({ db, range }: SettledOrder, employeeIds: string[]) {
  const { employeeId, date, kind, markCount, absenceMin, unpaidMin, bankMin, bankLeaveMin } =
    dayColumns;
  return db
    .select({ employeeId, date, kind, markCount, absenceMin, unpaidMin, bankMin, bankLeaveMin })
    .from(daysIn(db))
    .where(and(isDayOf(employeeIds, range), not(dayColumns.provisional)))
    .orderBy(date);
}

type DayOutcome = Awaited<ReturnType<typeof selectOutcomes>>[number];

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
