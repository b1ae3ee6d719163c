import { isWithin } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { periodMembers, seals } from '../../models/closing';
import { employees } from '../../models/employees';
import { asked, builtOnce } from '../built-once';
import { isAnyOf } from '../bulk';
import type { Queryable } from '../database';
import { subquery } from '../subquery';
import type { SealedPerson } from './format';
import { readerOf } from './versions';

/** Joins `seals` to `periodMembers`. */
export const isMembersSeal = eq(seals.id, periodMembers.sealId);

const selectSeals = (db: Queryable, which: SQL | undefined) =>
  db
    .select({ version: seals.version, summary: seals.summary })
    .from(periodMembers)
    .innerJoin(seals, isMembersSeal)
    .where(which)
    .orderBy(periodMembers.lastDay);

const summariesOf = (rows: Awaited<ReturnType<typeof selectSeals>>) =>
  rows.map((seal) => readerOf(seal).summary(seal.summary));

const { employeeId, companyId, firstDay, lastDay } = periodMembers;

/** The seals in force of these people that match a condition on `periodMembers`, earliest first. */
export const findSeals = async (db: Queryable, employeeIds: readonly string[], which?: SQL) =>
  summariesOf(await selectSeals(db, and(isAnyOf(employeeId, employeeIds), which)));

const selectSealsAt = builtOnce((db) =>
  selectSeals(
    db,
    sql`${isAnyOf(employeeId, asked.employeeIds)}
      and (${asked.from}::date is null or ${firstDay} = ${asked.from})
      and (${asked.to}::date is null or ${lastDay} = ${asked.to})`,
  ),
);

/** By employee id, the seals that start on `from`, end on `to`, or both. */
export async function findSealsAt(
  db: Queryable,
  employeeIds: readonly string[],
  { from, to }: Partial<DateRange>,
) {
  const rows = employeeIds.length > 0 ? await selectSealsAt(db, { employeeIds, from, to }) : [];
  return new Map(summariesOf(rows).map((seal) => [seal.person.id, seal]));
}

const selectSealedDays = builtOnce((db) =>
  db
    .select({ employeeId, companyId, version: seals.version, days: seals.days })
    .from(periodMembers)
    .innerJoin(seals, isMembersSeal)
    .where(
      and(
        isAnyOf(employeeId, asked.employeeIds),
        gte(lastDay, asked.from),
        lte(firstDay, asked.to),
      ),
    ),
);

/** These people's closed days in a range, a month at a time. */
export async function findSealedDays(
  db: Queryable,
  employeeIds: readonly string[],
  range: DateRange,
) {
  const rows = await selectSealedDays(db, { ...range, employeeIds });
  return rows.flatMap((seal) => {
    const owner = { employeeId: seal.employeeId, companyId: seal.companyId, frozen: true };
    const days = readerOf(seal).days(seal.days);
    return days.filter(({ date }) => isWithin(date, range)).map((day) => Object.assign(day, owner));
  });
}

/** For a row of `employees`: who they were when a date was closed, or null while it is open. */
export const sealedPersonOn = (date: LocalDate) =>
  subquery<SealedPerson | null>`select ${seals.summary}::json -> 'person'
    from ${periodMembers} join ${seals} on ${isMembersSeal}
    where ${periodMembers.employeeId} = ${employees.id}
      and ${periodMembers.firstDay} <= ${date} and ${periodMembers.lastDay} >= ${date}`;
