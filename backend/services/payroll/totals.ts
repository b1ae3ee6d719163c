import type { PayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import type { ReportQuery } from '@prumo/core/contracts/reports/reports';
import { byPayItem, type PayTotals } from '@prumo/core/rules/payroll/pay-items';
import type { PayrollSettings } from '@prumo/core/rules/payroll/settings';
import { payPeriod } from '@prumo/core/time/pay-period';
import { and, eq, sql } from 'drizzle-orm';
import { loadPayCalendar } from '../../data/closed-periods';
import { closedByNameOn } from '../../data/closings';
import type { Database } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { companies } from '../../models/company';
import { settledDays as day } from '../../models/hours';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { payoutsByClass } from '../hours/bank/balances';
import { isProvisional, loadCoverage, type Coverage } from '../reports/coverage';
import { daySums, sumDays, totalOf } from '../reports/day-sums';
import { loadDeductedDates } from './deductions';
import { loadPayrollIdentities } from './employee-codes';
import { readPayrollSettings } from './settings';

/** What a day counted beyond the clock is exactly what its night minutes gained. */
const reducedNightMin = totalOf(
  sql`${day.nightMin} + ${day.workedMin} - (${day.explanation} ->> 'clockMin')::int`,
  sql`${day.nightMin} > 0`,
);

/** Everyone's totals per pay item, for the preview and the file alike. */
export async function sumPayItems(
  db: Database,
  actor: Actor,
  coverage: Coverage,
  settings: PayrollSettings,
) {
  const [isOpen, identities, sums, deducted, payouts, company] = await Promise.all([
    isProvisional(db, coverage),
    loadPayrollIdentities(db, coverage.employeeIds),
    sumDays(db, coverage.days, 'employeeId', {
      overtime50: daySums.payrollOvertime50Min,
      overtime100: daySums.payrollOvertime100Min,
      night: settings.reducedNightHours ? reducedNightMin : daySums.nightMin,
      lateness: daySums.payrollDeficitMin,
      missingBreak: daySums.missingBreakMin,
    }),
    loadDeductedDates(db, coverage, settings),
    payoutsByClass(db, coverage.employeeIds, coverage.range),
    db.select().from(companies).where(eq(companies.id, actor.companyId)).then(onlyRow),
  ]);

  const people = identities.map((person) => {
    const dates = deducted.dates.get(person.employeeId) ?? { absenceDays: [], lostRest: [] };
    const totals: Partial<PayTotals> = {
      ...sums.get(person.employeeId),
      absenceDays: dates.absenceDays.length,
      lostRest: dates.lostRest.length,
      bankPayout50: payouts.get(person.employeeId)?.[50],
      bankPayout100: payouts.get(person.employeeId)?.[100],
    };
    return { ...person, dates, totals: byPayItem((item) => totals[item] ?? 0) };
  });
  const provisional = isOpen || deducted.provisional;
  return { ...coverage.range, cnpj: company.cnpj, provisional, people };
}

const findIncompleteDays = (db: Database, { days }: Coverage) =>
  db
    .select({
      employeeId: day.employeeId,
      name: employees.name,
      date: day.date,
      acceptedBy: closedByNameOn(day.employeeId, day.date),
    })
    .from(day)
    .innerJoin(employees, eq(employees.id, day.employeeId))
    .where(and(days, eq(day.incomplete, true)))
    .orderBy(employees.foldedName, day.date);

export async function readPayrollTotals(
  { db }: Context,
  actor: Actor,
  { month, teamId }: ReportQuery,
): Promise<PayrollTotals> {
  const range = payPeriod(month, await loadPayCalendar(db, actor.companyId));
  const coverage = await loadCoverage(db, actor, range, teamId);
  const totals = await sumPayItems(db, actor, coverage, await readPayrollSettings(db, actor));
  return { ...totals, month, incompleteDays: await findIncompleteDays(db, coverage) };
}
