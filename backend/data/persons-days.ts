import type { LocalDate } from '@prumo/core/time/units';
import { sql, type Column } from 'drizzle-orm';

type PersonsDays = readonly { employeeId: string; date: LocalDate }[];

/** A table named `wanted`. */
export const tableOfDays = (days: PersonsDays) =>
  sql`json_to_recordset(${JSON.stringify(days, ['employeeId', 'date'])}::json)
    as wanted("employeeId" uuid, date date)`;

export const isAmongDays = (table: Record<'employeeId' | 'date', Column>, days: PersonsDays) =>
  sql`(${table.employeeId}, ${table.date}) in (select * from ${tableOfDays(days)})`;
