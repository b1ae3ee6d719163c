import type { PayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import type { ReportQuery } from '@prumo/core/contracts/reports/reports';
import { recordOf } from '@prumo/core/record-of';
import { payItemsAmong, type PayTotals } from '@prumo/core/rules/payroll/pay-items';
import type { PayrollSettings } from '@prumo/core/rules/payroll/settings';
import { addMonths } from '@prumo/core/time/calendar';
import { payPeriod } from '@prumo/core/time/pay-period';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import { loadPayCalendar } from '../../data/closed-periods';
import { closedByNameOn } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { findLookalikeCodes } from '../../data/payroll-codes';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { findLeftOut, isProvisional, loadCoverage, type Coverage } from '../reports/coverage';
import { dayColumns as day, daysIn } from '../hours/settled-days';
import { loadPayrollIdentities } from './employee-codes';
import { findLatePunches } from './late-punches';
import { findLeaves } from './leaves';
import { loadPay } from './pay';
import { readPayrollSettings } from './settings';

/** Everyone's totals per pay item, for the preview and the file alike. */
async function sumPayItems(actor: Actor, coverage: Coverage, settings: PayrollSettings) {
  const { db } = coverage;
  const [isOpen, identities, payOf, company] = await Promise.all([
    isProvisional(db, coverage),
    loadPayrollIdentities(db, coverage.employeeIds),
    loadPay(db, coverage),
    db.select().from(companies).where(eq(companies.id, actor.companyId)).then(onlyRow),
  ]);

  const names = new Map(coverage.people.map(({ employeeId, name }) => [employeeId, name]));
  const paid = identities.map((person) => ({ person, ...payOf(person.employeeId) }));
  const named = new Set(Object.keys(settings.items));
  for (const { totals } of paid) for (const item in totals) named.add(item);
  const items = payItemsAmong(named);
  const people = paid.map(({ person, totals, inReducedHours, dates }) => {
    const replaced: PayTotals = settings.reducedNightHours ? inReducedHours : {};
    const sent = recordOf(items, (item) => replaced[item] ?? totals[item] ?? 0);
    const name = names.get(person.employeeId) ?? person.name;
    return Object.assign(person, { name, dates, totals: sent });
  });
  const isEarlierOpen = paid.some(({ firstRestOpen }) => firstRestOpen);
  const provisional = isOpen || isEarlierOpen;
  return {
    ...coverage.range,
    cnpj: company.cnpj,
    cpf: company.cpf,
    caepfOrCno: company.caepf ?? company.cno,
    provisional,
    isOpen,
    isEarlierOpen,
    people,
  };
}

/** The totals, with what a file's check must know of people who are not in it. */
export async function loadPayRun(
  actor: Actor,
  coverage: Coverage,
  settings: PayrollSettings,
  teamId?: string,
) {
  const [totals, groups] = await Promise.all([
    sumPayItems(actor, coverage, settings),
    findLookalikeCodes(coverage.db, actor.companyId),
  ]);
  const groupOf = new Map(groups.flatMap(({ holders }) => holders.map(({ id }) => [id, holders])));
  const people = totals.people.map((person) => {
    const lookalikeCodes = groupOf
      .get(person.employeeId)
      ?.flatMap(({ cpf, code }) => (cpf === person.cpf ? [] : code));
    return Object.assign(person, { lookalikeCodes });
  });
  return { ...totals, people, leftOut: await findLeftOut(coverage, actor, teamId) };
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

/** A month's totals, and in `notes` what a clerk must know beside them. */
export async function loadPayrollMonth(
  db: Queryable,
  actor: Actor,
  { month, teamId }: ReportQuery,
) {
  const range = payPeriod(month, await loadPayCalendar(db, actor.companyId));
  const [coverage, settings] = await Promise.all([
    loadCoverage(db, actor, range, { teamId }),
    readPayrollSettings(db, actor),
  ]);
  const [totals, latePunches, incompleteDays, leaves] = await Promise.all([
    loadPayRun(actor, coverage, settings, teamId),
    findLatePunches(coverage, actor.companyId, month),
    findIncompleteDays(coverage),
    findLeaves(actor, coverage),
  ]);
  const openMonths = compact([
    totals.isEarlierOpen && addMonths(month, -1),
    totals.isOpen && month,
  ]);
  return { totals, settings, notes: { openMonths, latePunches, incompleteDays, leaves } };
}

export async function readPayrollTotals(
  { db }: Context,
  actor: Actor,
  query: ReportQuery,
): Promise<PayrollTotals> {
  const { totals, notes } = await loadPayrollMonth(db, actor, query);
  return { ...totals, month: query.month, ...notes };
}
