import { Refusal } from '@prumo/core/contracts/refusal';
import { reachOf } from '@prumo/core/rules/access';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../../data/database';
import { accounts, memberships } from '../../../models/auth';
import { companies } from '../../../models/company';
import type { Actor } from '../../actor';
import { actingRoleAt } from '../../auth/acting-role';
import { membershipHoldsAt } from '../../auth/identity';

/** Two people who accept the last place at once would each wait for the other's offer. */
export const takeTurnAtOffers = (tx: Transaction, { companyId }: Actor) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`offers ${companyId}`}, 0))`);

/** The manager who asked for a cover, with the rights that they have at present. */
export async function findOfferer(db: Queryable, actor: Actor, accountId: string): Promise<Actor> {
  const { cpf, employeeId } = memberships;
  const role = actingRoleAt(isoOf(actor.now));
  const [member] = await db
    .select({ role, cpf, employeeId, name: accounts.name, language: accounts.language })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(
      and(
        eq(memberships.accountId, accountId),
        eq(memberships.companyId, actor.companyId),
        membershipHoldsAt(isoOf(actor.now)),
      ),
    );
  const reach = member && reachOf(member.role, 'hours:change');
  if (!reach) throw new Refusal('plan_request_closed');
  return { ...actor, ...member, accountId, reach };
}
