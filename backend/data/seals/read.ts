import { isWithin } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import { periodMembers, seals } from '../../models/closing';
import { employees } from '../../models/employees';
import { isAnyOf } from '../bulk';
import type { Queryable } from '../database';
import { subquery } from '../subquery';
import type { SealedPerson } from './format';
import { readerOf } from './versions';

/** Joins `seals` to `periodMembers`. */
export const isMembersSeal = eq(seals.id, periodMembers.sealId);

/** The seals in force of these people that match a condition on `periodMembers`, earliest first. */
export async function findSeals(db: Queryable, employeeIds: readonly string[], which?: SQL) {
  const rows = await db
    .select({ version: seals.version, summary: seals.summary })
    .from(periodMembers)
    .innerJoin(seals, isMembersSeal)
    .where(and(isAnyOf(periodMembers.employeeId, employeeIds), which))
    .orderBy(periodMembers.lastDay);
  return rows.map((seal) => readerOf(seal).summary(seal.summary));
}

/** By employee id, the seals that start on `from`, end on `to`, or both. */
export async function findSealsAt(
  db: Queryable,
  employeeIds: readonly string[],
  { from, to }: Partial<DateRange>,
) {
  const { firstDay, lastDay } = periodMembers;
  const hasDates = and(from ? eq(firstDay, from) : undefined, to ? eq(lastDay, to) : undefined);
  const found = await findSeals(db, employeeIds, hasDates);
  return new Map(found.map((seal) => [seal.person.id, seal]));
}

/** These people's closed days in a range, a month at a time. */
export async function findSealedDays(
  db: Queryable,
  employeeIds: readonly string[],
  range: DateRange,
) {
  const { employeeId, companyId, firstDay, lastDay } = periodMembers;
  const rows = await db
    .select({ employeeId, companyId, version: seals.version, days: seals.days })
    .from(periodMembers)
    .innerJoin(seals, isMembersSeal)
    .where(
      and(isAnyOf(employeeId, employeeIds), gte(lastDay, range.from), lte(firstDay, range.to)),
    );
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
