import { reachOf, type Action } from '@prumo/core/rules/access';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, sql } from 'drizzle-orm';
import { lockClosing } from '../../data/closed-periods';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { memberships } from '../../models/auth';
import { companies } from '../../models/company';
import type { Actor } from '../actor';
import { actingRoleAt } from '../auth/acting-role';
import { membershipHoldsAt } from '../auth/identity';
import { companyAt } from '../company-now';
import type { Context } from '../context';
import { hoursTransaction, type HoursTransaction } from '../hours/change-hours';

/** The caller as they would act in each company where they may do this for everyone. A key has none. */
export async function actorsFor(db: Queryable, actor: Actor, action: Action): Promise<Actor[]> {
  const now = isoOf(actor.now);
  const joined = await db
    .select({
      companyId: companies.id,
      zone: companies.timezone,
      role: actingRoleAt(now),
      cpf: memberships.cpf,
      employeeId: memberships.employeeId,
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.accountId, actor.accountId), membershipHoldsAt(now)))
    .orderBy(sql`coalesce(${companies.nickname}, ${companies.name})`, companies.cnpj);
  return joined
    .filter(({ role }) => reachOf(role, action) === 'company')
    .map((member) => ({
      ...actor,
      ...member,
      ...companyAt(member.companyId, member.zone, actor.now),
    }));
}

export const adminOf = async (db: Queryable, actor: Actor, companyId: string) =>
  foundOrDenied(
    (await actorsFor(db, actor, 'employees:write')).filter((one) => one.companyId === companyId),
  );

/** Two companies' locks are taken in the order of their ids, so that opposite transfers cannot deadlock. */
export const inLockOrder = <Side extends { actor: Actor }>(one: Side, other: Side): [Side, Side] =>
  one.actor.companyId < other.actor.companyId ? [one, other] : [other, one];

/** A transaction that may change hours in both companies. */
export function inBothBranches<Result>(
  context: Context,
  here: Actor,
  there: Actor,
  work: (tx: HoursTransaction) => Promise<Result>,
) {
  const [first, second] = inLockOrder({ actor: here }, { actor: there });
  return hoursTransaction(context, first.actor, async (tx) =>
    work(await lockClosing(tx, second.actor.companyId, 'shared')),
  );
}
