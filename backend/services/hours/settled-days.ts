import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, between, eq, getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { isClosedFor } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { subquery } from '../../data/subquery';
import { periodMembers } from '../../models/closing';
import { settledDays } from '../../models/hours';

declare const isSettled: unique symbol;

/** The database as `ensureSettled` gives it back. Whatever reads stored days asks for one. */
export type Settled<Db extends Queryable = Queryable> = Db & { [isSettled]: true };

/** The table to select from. Its columns can be named anywhere, but read only through this. */
export const daysIn: (db: Settled) => typeof settledDays = () => settledDays;

export const dayColumns = getTableColumns(settledDays);

const { employeeId, date } = dayColumns;

export const isDayOf = (
  employeeIds: readonly string[] | Placeholder,
  { from, to }: Record<keyof DateRange, LocalDate | Placeholder>,
) => and(isAnyOf(employeeId, employeeIds), between(date, from, to));

/** The day is a copy of a sealed one, which a trigger keeps as it is. */
export const isFrozen = isClosedFor(employeeId, date);

const namedColumns = Object.entries(getTableColumns(settledDays)).map(
  ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
);

/** The row of `settledDays` as one value, which is read faster than its columns. */
export const wholeDay = subquery<typeof settledDays.$inferSelect>`select row_to_json(day)
  from (select ${sql.join(namedColumns, sql`, `)}) day`;

/** The rows that reports and the bank add up in place of these seals' days. They are never stale. */
export const selectFrozenDays = (db: Queryable, sealIds: string[]) =>
  db
    .select({ sealId: periodMembers.sealId, day: wholeDay })
    .from(periodMembers)
    .innerJoin(
      settledDays,
      and(
        eq(employeeId, periodMembers.employeeId),
        between(date, periodMembers.firstDay, periodMembers.lastDay),
      ),
    )
    .where(isAnyOf(periodMembers.sealId, sealIds));
