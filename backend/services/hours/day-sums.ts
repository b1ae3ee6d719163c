import { recordOf } from '@prumo/core/record-of';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { periodSums, type SummedFigure } from '../../models/hours';
import { dayColumns as day, type Settled } from './settled-days';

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
} satisfies Record<SummedFigure, SQL>;

/**
 * To join laterally: some of a person's sums of the days that are over, if settling kept them for just
 * these dates. The limit keeps it a look-up by key.
 */
export const keptSumsOf = (
  db: Settled,
  employeeId: Column,
  { from, to }: DateRange,
  names: SummedFigure[],
) =>
  db
    .select({ lastDay: periodSums.lastDay, ...recordOf(names, (name) => periodSums[name]) })
    .from(periodSums)
    .where(
      and(
        eq(periodSums.employeeId, employeeId),
        eq(periodSums.firstDay, from),
        eq(periodSums.lastDay, to),
      ),
    )
    .limit(1)
    .as('kept');
