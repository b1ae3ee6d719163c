import type { PayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import type { ReportQuery } from '@prumo/core/contracts/reports/reports';
import { recordOf } from '@prumo/core/record-of';
import { payItemsAmong } from '@prumo/core/rules/payroll/pay-items';
import type { PayrollSettings } from '@prumo/core/rules/payroll/settings';
import { payPeriod } from '@prumo/core/time/pay-period';
import { and, eq } from 'drizzle-orm';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
import { loadPayCalendar } from '../../data/closed-periods';
import { closedByNameOn } from '../../data/closings';
import { onlyRow } from '../../data/errors';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { isProvisional, loadCoverage, type Coverage } from '../reports/coverage';
import { dayColumns as day, daysIn } from '../hours/settled-days';
import { loadPayrollIdentities } from './employee-codes';
import { loadPay } from './pay';
import { readPayrollSettings } from './settings';

/** Everyone's totals per pay item, for the preview and the file alike. */
export async function sumPayItems(actor: Actor, coverage: Coverage, settings: PayrollSettings) {
  const { db } = coverage;
  const [isOpen, identities, payOf, company] = await Promise.all([
    isProvisional(db, coverage),
    loadPayrollIdentities(db, coverage.employeeIds),
    loadPay(db, coverage),
    db.select().from(companies).where(eq(companies.id, actor.companyId)).then(onlyRow),
  ]);

  const names = new Map(coverage.people.map(({ employeeId, name }) => [employeeId, name]));
  const paid = identities.map((person) => ({ person, ...payOf(person.employeeId) }));
  const items = payItemsAmong(
    [settings.items, ...paid.map(({ totals }) => totals)].flatMap(Object.keys),
  );
  const people = paid.map(({ person, totals, inReducedHours, dates }) => {
    const sent = { ...totals, ...(settings.reducedNightHours && inReducedHours) };
    const name = names.get(person.employeeId) ?? person.name;
    return { ...person, name, dates, totals: recordOf(items, (item) => sent[item] ?? 0) };
  });
  const provisional = isOpen || paid.some(({ firstRestOpen }) => firstRestOpen);
  return {
    ...coverage.range,
    cnpj: taxIdOf(company),
    caepfOrCno: company.caepf ?? company.cno,
    provisional,
    people,
  };
}

const findIncompleteDays = ({ db, days }: Coverage) =>
  db
    .select({
      employeeId: day.employeeId,
      name: employees.name,
      date: day.date,
      acceptedBy: closedByNameOn(day.employeeId, day.date),
    })
    .from(daysIn(db))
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
  const totals = await sumPayItems(actor, coverage, await readPayrollSettings(db, actor));
  return { ...totals, month, incompleteDays: await findIncompleteDays(coverage) };
}
