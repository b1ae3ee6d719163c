import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import { onlyRow } from '../../../data/errors';
import { stillEmployedOn } from '../../../data/headcount';
import { memberships } from '../../../models/auth';
import { companies } from '../../../models/company';
import { employees } from '../../../models/employees';
import { punches } from '../../../models/ledger';
import type { Context } from '../../context';
import { companyAt } from '../../company-now';

const hasStarted = sql`(exists (select from ${memberships} where ${memberships.employeeId} = ${employees.id})
  or exists (select from ${punches} where ${punches.employeeId} = ${employees.id}))`;

/** Who hears of their plans: no leaver, and nobody whom the company is still setting up. */
export async function findAudience({ db, clock }: Context, companyId: string, among: string[]) {
  const company = onlyRow(await db.select().from(companies).where(eq(companies.id, companyId)));
  const present = companyAt(companyId, company.timezone, clock.now());
  const people = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(isAnyOf(employees.id, among), stillEmployedOn(present.today), hasStarted));
  return { present, employeeIds: people.map(({ id }) => id) };
}
