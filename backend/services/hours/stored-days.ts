import { closedMonthOn } from '@prumo/core/rules/hours/plan/closed-months';
import { settleDays } from '@prumo/core/rules/hours/settle-days';
import { addDays, daysBetween } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, not } from 'drizzle-orm';
import { asked, builtOnce } from '../../data/built-once';
import type { Transaction } from '../../data/database';
import { findSealedDays } from '../../data/seals/read';
import { settledDays } from '../../models/hours';
import type { CompanyNow } from '../company-now';
import { loadTimesheets } from './timesheets';
import { dayFields, dayWith, isDayOf, isFrozen, type DayRow, type Settled } from './settled-days';

export type StoredDay = DayRow & { frozen: boolean };

type Dated = Pick<StoredDay, 'date'>;

const byDate = (a: Dated, b: Dated) => (a.date < b.date ? -1 : 1);

/** Gives a `loadStoredDays` that reads only some fields, for work on a whole company's days. */
export function storedDaysWith<Field extends keyof DayRow>(fields: readonly Field[]) {
  type Day = Pick<DayRow, 'employeeId' | 'date' | Field> & { frozen: boolean };
  const selectOpenDays = builtOnce((db) =>
    db
      .select({ day: dayWith([...new Set(['employeeId', 'date', ...fields] as const)]) })
      .from(settledDays)
      .where(and(isDayOf(asked.employeeIds, asked), not(isFrozen))),
  );

  return async (db: Settled, employeeIds: readonly string[], range: DateRange) => {
    const rows = await selectOpenDays(db, { ...range, employeeIds });
    const open = rows.map(({ day }) => Object.assign(day, { frozen: false }));
    const areAllOpen = open.length === employeeIds.length * (daysBetween(range.from, range.to) + 1);
    // Read second, so that a month that is closed meanwhile is found twice rather than missed.
    const sealed: StoredDay[] = areAllOpen ? [] : await findSealedDays(db, employeeIds, range);
    const byEmployee = new Map(employeeIds.map((id) => [id, new Map<string, Day>()]));
    for (const day of [...open, ...sealed]) byEmployee.get(day.employeeId)?.set(day.date, day);
    return new Map([...byEmployee].map(([id, days]) => [id, [...days.values()].sort(byDate)]));
  };
}

/** Each person's days in order. Those of a closed month come from its seal. */
export const loadStoredDays = storedDaysWith(dayFields);

/** Settling then writes these days anew, even if they come out the same, and so mends an altered row. */
export const forgetFingerprints = (tx: Transaction, employeeIds: string[], range: DateRange) =>
  tx
    .update(settledDays)
    .set({ fingerprint: null })
    .where(and(isDayOf(employeeIds, range), not(isFrozen)));

/** The days of the range that have no row: those still to come, and untracked ones. */
export async function settleUnstored(
  db: Settled,
  company: CompanyNow,
  { from, to }: DateRange,
  storedByEmployee: Map<string, Pick<StoredDay, 'date'>[]>,
) {
  const withGaps = [...storedByEmployee]
    .filter(([, stored]) => stored.length <= daysBetween(from, to))
    .map(([employeeId]) => ({ employeeId, from, to, pinnedBefore: addDays(to, 1) }));

  return [...(await loadTimesheets(db, company, withGaps))].flatMap(([employeeId, timesheet]) =>
    settleDays(timesheet, { from, to }, company.now)
      .filter(({ date }) => !storedByEmployee.get(employeeId)?.some((day) => day.date === date))
      .map((day) => ({ employeeId, day, frozen: Boolean(closedMonthOn(timesheet, day.date)) })),
  );
}

/** Every date of the range for each person, in order. The caller checks access. */
export async function readDays(
  db: Settled,
  company: CompanyNow,
  employeeIds: readonly string[],
  range: DateRange,
): Promise<Map<string, StoredDay[]>> {
  const byEmployee = await loadStoredDays(db, employeeIds, range);
  for (const { employeeId, day, frozen } of await settleUnstored(db, company, range, byEmployee)) {
    byEmployee.get(employeeId)?.push({ ...day, companyId: company.companyId, employeeId, frozen });
  }
  for (const days of byEmployee.values()) days.sort(byDate);
  return byEmployee;
}
