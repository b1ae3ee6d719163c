import type { LocalDate, Month } from '@prumo/core/time/units';
import { and, eq, gte, type SQLWrapper } from 'drizzle-orm';
import { settledDays } from '../models/hours';
import { periodMembers, periods, signatures } from '../models/closing';
import { isAnyOf } from './bulk';
import type { Queryable } from './database';
import { subquery } from './subquery';

/** Joins `signatures` to `periodMembers`. */
export const isMembersSignature = and(
  eq(signatures.periodId, periodMembers.periodId),
  eq(signatures.employeeId, periodMembers.employeeId),
);

/** One closed period holds the person, and all of these dates. The offset keeps it a look-up by key. */
export const isClosedFor = (employeeId: SQLWrapper, from: LocalDate | SQLWrapper, to = from) =>
  subquery<boolean>`exists (select from ${periodMembers}
    where ${periodMembers.employeeId} = ${employeeId}
      and ${periodMembers.firstDay} <= ${from} and ${periodMembers.lastDay} >= ${to} offset 0)`;

/** The row of `settledDays` is in a closed period, and settling leaves it as it is. */
export const isFrozen = isClosedFor(settledDays.employeeId, settledDays.date);

/** Who closed a person's workday, and so accepted it if it is incomplete. Null while it is open. */
export const closedByNameOn = (employeeId: string | SQLWrapper, date: LocalDate | SQLWrapper) =>
  subquery<string | null>`select ${periods.closedByName}
    from ${periodMembers} join ${periods} on ${periods.id} = ${periodMembers.periodId}
    where ${periodMembers.employeeId} = ${employeeId}
      and ${date}::date between ${periods.from} and ${periods.to}`;

/** By employee id, for those whose month is closed. */
export async function findClosings(db: Queryable, employeeIds: string[], month: Month) {
  const rows = await db
    .select({
      employeeId: periodMembers.employeeId,
      periodId: periods.id,
      from: periods.from,
      to: periods.to,
      bankOpeningMin: periodMembers.bankOpeningMin,
      bank: periodMembers.bank,
      closedAt: periods.closedAt,
      closedByName: periods.closedByName,
      mirrorHash: periodMembers.mirrorHash,
      signedAt: signatures.signedAt,
      objection: signatures.objection,
    })
    .from(periodMembers)
    .innerJoin(periods, eq(periods.id, periodMembers.periodId))
    .leftJoin(signatures, isMembersSignature)
    .where(and(isAnyOf(periodMembers.employeeId, employeeIds), eq(periods.month, month)));
  return new Map(rows.map((row) => [row.employeeId, row]));
}

export type Closing = ReturnType<Awaited<ReturnType<typeof findClosings>>['get']>;

/** The balances that a person's periods were closed with, from a date on and earliest first. */
export const findClosedBalances = (db: Queryable, employeeId: string, since: LocalDate) =>
  db
    .select({ to: periodMembers.lastDay, bank: periodMembers.bank })
    .from(periodMembers)
    .where(and(eq(periodMembers.employeeId, employeeId), gte(periodMembers.lastDay, since)))
    .orderBy(periodMembers.lastDay);

/** By employee id, the banks kept by closed periods that end on a date. */
export async function findClosedBanks(
  db: Queryable,
  employeeIds: readonly string[],
  to: LocalDate,
) {
  const rows = await db
    .select({ employeeId: periodMembers.employeeId, bank: periodMembers.bank })
    .from(periodMembers)
    .where(and(isAnyOf(periodMembers.employeeId, employeeIds), eq(periodMembers.lastDay, to)));
  return new Map(rows.map(({ employeeId, bank }) => [employeeId, bank]));
}
