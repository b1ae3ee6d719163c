import { recordOf } from '@prumo/core/record-of';
import type { RatedOvertime } from '@prumo/core/rules/hours/rates';
import type { Figure } from '@prumo/core/rules/reports/figures';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { selectMany } from '../../data/select-many';
import { dayColumns as day, daysIn, type Settled } from '../hours/settled-days';
import type { Coverage } from './coverage';

const daysWhere = (condition: SQLWrapper) => sql`count(*) filter (where ${condition})`;

export const totalOf = (minutes: SQLWrapper, condition: SQL = sql`true`) =>
  sql`coalesce(sum(${minutes}) filter (where ${condition}), 0)`;

const attended = sql`${day.expectedMin} > 0 and ${day.markCount} > 0`;

/** Every figure that is a sum over settled days. Reports and payroll both take theirs from here. */
export const daySums = {
  plannedDays: daysWhere(sql`${day.expectedMin} > 0`),
  workedDays: daysWhere(sql`${day.markCount} > 0`),
  attendedDays: daysWhere(attended),
  absentDays: daysWhere(day.absent),
  incompleteDays: daysWhere(day.incomplete),
  expectedMin: totalOf(day.expectedMin),
  workedMin: totalOf(day.workedMin),
  balanceMin: totalOf(day.balanceMin),
  overtimeMin: totalOf(day.overtimeMin),
  creditMin: totalOf(day.bankMin, sql`${day.bankMin} > 0`),
  debitMin: totalOf(sql`-${day.bankMin}`, sql`${day.bankMin} < 0`),
  payrollOvertimeMin: totalOf(day.payrollOvertimeMin),
  nightMin: totalOf(day.nightMin),
  absenceMin: totalOf(day.absenceMin),
  excusedDays: daysWhere(sql`${day.excusedMin} > 0`),
  excusedMin: totalOf(day.excusedMin),
  bankLeaveMin: totalOf(day.bankLeaveMin),
  vacationDays: daysWhere(sql`${day.kind} = 'vacation'`),
  payrollAbsenceDays: daysWhere(sql`${day.payrollAbsenceMin} > 0`),
  payrollDeficitMin: totalOf(day.payrollDeficitMin),
  onTimeDays: daysWhere(sql`${attended} and ${day.lateMin} = 0`),
  lateDays: daysWhere(sql`${day.lateMin} > 0`),
  lateMin: totalOf(day.lateMin),
  missingBreakMin: totalOf(day.missingBreakMin),
  missingRestMin: totalOf(day.missingRestMin),
  warnings: totalOf(day.warningCount),
} satisfies Partial<Record<Figure, SQL>>;

/** The named sums for each person, or each date, that has any day. */
export async function sumDays<Name extends string>(
  db: Settled,
  days: Coverage['days'],
  by: 'employeeId' | 'date',
  sums: Record<Name, SQL>,
) {
  const names = Object.keys(sums) as Name[];
  const fields: Record<string, SQL> = { key: sql`${day[by]}`, ...sums };
  const rows = await selectMany(db, fields, (select) =>
    select.from(daysIn(db)).where(days).groupBy(day[by]),
  );
  return new Map(
    rows.map((row) => [String(row.key), recordOf(names, (name) => Number(row[name]))]),
  );
}

/** By employee id, the overtime of those who have any, added up by rate and destination. */
export async function sumOvertime(db: Settled, days: Coverage['days']) {
  const { rows } = await db.execute<RatedOvertime & { id: string }>(sql`
    select ${day.employeeId} as id, percent, "to",
      sum(minutes)::int as minutes, sum("nightMin")::int as "nightMin"
    from ${daysIn(db)} cross join jsonb_to_recordset(${day.overtime})
      as part(percent float8, "to" text, minutes int, "nightMin" int)
    where ${and(days, sql`${day.overtime} <> '[]'`)} group by 1, 2, 3`);
  return new Map(Object.entries(groupBy(rows, ({ id }) => id)));
}
