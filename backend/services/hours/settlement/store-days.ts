import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';

export interface EmployeeDay {
  employeeId: string;
  day: SettledDay;
}

const { companyId, employeeId, frozen, markCount, warningCount, ...ofDay } =
  getTableColumns(settledDays);
const dayColumns = Object.entries(ofDay satisfies Record<keyof SettledDay, Column>) as [
  keyof SettledDay,
  Column,
][];
const dayColumnNames = sql.raw(dayColumns.map(([, { name }]) => toSnakeCase(name)).join());

function valuesOf(column: Column, values: unknown[]) {
  const type = sql.raw(column.getSQLType());
  return column.dataType === 'number' || column.dataType === 'boolean'
    ? sql`unnest(${`{${values.join()}}`}::${type}[])`
    : sql`json_array_elements_text(${JSON.stringify(values)}::json)::${type}`;
}

/** Sends a list per column. With rows this wide, `insertMany` spends most of its time on the keys. */
export async function storeDays(
  tx: Transaction,
  shared: { companyId: string; frozen: boolean },
  days: EmployeeDay[],
) {
  if (days.length === 0) return;
  const owners = valuesOf(
    employeeId,
    days.map((row) => row.employeeId),
  );
  const lists = dayColumns.map(([key, column]) =>
    valuesOf(
      column,
      days.map(({ day }) => day[key]),
    ),
  );
  await tx.execute(sql`insert into ${settledDays} (company_id, frozen, employee_id, ${dayColumnNames})
    select ${shared.companyId}, ${shared.frozen}, ${owners}, ${sql.join(lists, sql`, `)}`);
}
