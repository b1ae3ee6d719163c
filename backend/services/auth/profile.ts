import type { Profile, updateProfile } from '@prumo/core/contracts/auth/auth';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { payMonthOf } from '@prumo/core/time/pay-period';
import { fixedOffsetAt, isoOf, localDateOf } from '@prumo/core/time/zone';
import { and, eq } from 'drizzle-orm';
import { loadPayCalendar } from '../../data/closed-periods';
import { onlyRow } from '../../data/errors';
import { accounts, memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import { rosters } from '../../models/rosters';
import type { SignedIn } from '../actor';
import type { Context } from '../context';
import { actingRoleAt, needsSecondFactor } from './acting-role';
import { membershipHoldsAt } from './identity';

const MOST_IN_SMALL_FIRM = 10;

async function isSmallFirm(db: Context['db'], companyId: string) {
  const beyond = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(eq(employees.companyId, companyId), employees.active))
    .offset(MOST_IN_SMALL_FIRM)
    .limit(1);
  return beyond.length === 0;
}

export async function readProfile(
  { db, clock }: Context,
  { accountId, companyId }: SignedIn,
): Promise<Profile> {
  const now = clock.now();
  const account = onlyRow(await db.select().from(accounts).where(eq(accounts.id, accountId)));
  const joined = await db
    .select({
      company: companies,
      role: actingRoleAt(isoOf(now)),
      needsSecondFactor,
      employeeId: memberships.employeeId,
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.accountId, accountId), membershipHoldsAt(isoOf(now))))
    .orderBy(companies.name);
  const current = joined.find(({ company }) => company.id === companyId);

  const describe = async ({ company, ...standing }: (typeof joined)[number]) => ({
    companyId: company.id,
    companyName: company.name,
    ...standing,
    keepsRosters: (await db.$count(rosters, eq(rosters.companyId, company.id))) > 0,
    isSmallFirm: await isSmallFirm(db, company.id),
    utcOffset: fixedOffsetAt(now, company.timezone),
    currentMonth: payMonthOf(
      localDateOf(now, company.timezone),
      await loadPayCalendar(db, company.id),
    ),
  });
  return {
    id: account.id,
    name: account.name,
    email: account.email,
    language: account.language,
    membership: current ? await describe(current) : null,
    companies: joined.map(({ company }) => company),
  };
}

export async function changeProfile(
  context: Context,
  person: SignedIn,
  change: BodyOf<typeof updateProfile>,
) {
  const id = person.accountId;
  await context.db
    .update(accounts)
    .set({ id, ...change })
    .where(eq(accounts.id, id));
  return readProfile(context, person);
}
