import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, between, eq, getTableColumns, sql, type Column, type Placeholder } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';
import { isAnyOf } from '../../data/bulk';
import { isClosedFor } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { periodMembers } from '../../models/closing';
import { settledDays } from '../../models/hours';

declare const isSettled: unique symbol;

/** The database as `ensureSettled` gives it back. Whatever reads stored days asks for one. */
export type Settled<Db extends Queryable = Queryable> = Db & { [isSettled]: true };

/** The table to select from. Its columns can be named anywhere, but read only through this. */
export const daysIn: (db: Settled) => typeof settledDays = () => settledDays;

export const dayColumns = getTableColumns(settledDays);

const { employeeId, date } = dayColumns;

/** With no ids, the whole company's, which one index holds together with their figures. */
export const isDayAmong = (
  { companyId }: { companyId: string },
  employeeIds: readonly string[] | undefined,
  range: DateRange,
) =>
  employeeIds
    ? isDayOf(employeeIds, range)
    : and(eq(dayColumns.companyId, companyId), between(date, range.from, range.to));

export const isDayOf = (
  employeeIds: readonly string[] | Placeholder,
  { from, to }: Record<keyof DateRange, LocalDate | Placeholder>,
) => and(isAnyOf(employeeId, employeeIds), between(date, from, to));

/** The day is a copy of a sealed one, which a trigger keeps as it is. */
export const isFrozen = isClosedFor(employeeId, date);

const ownColumns = omit(dayColumns, ['markCount', 'warningCount', 'fingerprint']);

/** A `SettledDay`, with whose it is. */
export type DayRow = Pick<typeof settledDays.$inferSelect, keyof typeof ownColumns>;

export const dayFields = Object.keys(ownColumns) as (keyof DayRow)[];

function jsonOf(column: Column) {
  if (column.dataType === 'boolean') return sql`${column}::text`;
  const json = column.dataType === 'string' ? sql`to_json(${column})` : column;
  return column.notNull ? json : sql`coalesce(${json}, 'null')`;
}

/** Fields of a row as one value, which is read faster than columns. `row_to_json` costs 60% more. */
export function dayWith<Field extends keyof DayRow>(fields: readonly Field[]) {
  const pattern = sql.raw(`'{${fields.map((field) => `"${field}":%s`).join()}}'`);
  const values = fields.map((field) => jsonOf(dayColumns[field]));
  return sql`format(${pattern}, ${sql.join(values, sql`, `)})`.mapWith(
    (json: string) => JSON.parse(json) as Pick<DayRow, Field>,
  );
}

export const wholeDay = dayWith(dayFields);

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
