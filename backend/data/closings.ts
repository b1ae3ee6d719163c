import type { LocalDate, Month } from '@prumo/core/time/units';
import { and, desc, eq, getTableColumns, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import { periodMembers, seals, signatures } from '../models/closing';
import { asked, builtOnce } from './built-once';
import { isAnyOf } from './bulk';
import type { Queryable } from './database';
import { isMembersSeal } from './seals/read';
import { readerOf } from './seals/versions';
import { subquery } from './subquery';

/** Joins `signatures` to `periodMembers`. */
export const isMembersSignature = eq(signatures.sealId, periodMembers.sealId);

/** One closed period holds the person, and all of these dates. The offset keeps it a look-up by key. */
export const isClosedFor = (employeeId: SQLWrapper, from: LocalDate | SQLWrapper, to = from) =>
  subquery<boolean>`exists (select from ${periodMembers}
    where ${periodMembers.employeeId} = ${employeeId}
      and ${periodMembers.firstDay} <= ${from} and ${periodMembers.lastDay} >= ${to} offset 0)`;

/** Who closed a person's workday, and so accepted it if it is incomplete. Null while it is open. */
export const closedByNameOn = (employeeId: string | SQLWrapper, date: LocalDate | SQLWrapper) =>
  subquery<string | null>`select ${periodMembers.closedByName} from ${periodMembers}
    where ${periodMembers.employeeId} = ${employeeId}
      and ${date}::date between ${periodMembers.firstDay} and ${periodMembers.lastDay}`;

/** A person's closed months that await their signature, latest first. */
export const selectUnsignedMonths = (db: Queryable, employeeId: string) =>
  db
    .select(getTableColumns(periodMembers))
    .from(periodMembers)
    .leftJoin(signatures, isMembersSignature)
    .where(and(eq(periodMembers.employeeId, employeeId), isNull(signatures.id)))
    .orderBy(desc(periodMembers.month));

const selectClosings = builtOnce((db) =>
  db
    .select({
      seal: { version: seals.version, summary: seals.summary },
      mirrorHash: periodMembers.mirrorHash,
      signature: signatures,
    })
    .from(periodMembers)
    .innerJoin(seals, isMembersSeal)
    .leftJoin(signatures, isMembersSignature)
    .where(
      and(
        isAnyOf(periodMembers.employeeId, asked.employeeIds),
        eq(periodMembers.month, sql.placeholder('month')),
      ),
    ),
);

/** By employee id, the seal's summary and the signature of those whose month is closed. */
export async function findClosings(db: Queryable, employeeIds: string[], month: Month) {
  const rows = await selectClosings(db, { employeeIds, month });
  const closings = rows.map(({ seal, ...rest }) => ({
    ...readerOf(seal).summary(seal.summary),
    ...rest,
  }));
  return new Map(closings.map((closing) => [closing.person.id, closing]));
}

export type SealedMonth = ReturnType<Awaited<ReturnType<typeof findClosings>>['get']>;
