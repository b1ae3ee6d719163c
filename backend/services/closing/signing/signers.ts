import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listSigners, SignerState } from '@prumo/core/contracts/closing/periods';
import type { PeriodMember } from '@prumo/core/contracts/closing/signatures';
import { and, eq, sql } from 'drizzle-orm';
import { isMembersSignature } from '../../../data/closings';
import { stillEmployedOn } from '../../../data/headcount';
import { keyset } from '../../../data/paging';
import { employees } from '../../../models/employees';
import { periodMembers, signatures } from '../../../models/closing';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { employeeInReach } from '../../reach';
import { reachScope, sealedInScope } from '../scope';

/** For a member joined to `employees` and `signatures`: a signature that the period waits for. */
export const isAwaited = ({ today }: Actor) =>
  sql`${signatures.id} is null and ${stillEmployedOn(today)}`;

export type Member = typeof periodMembers.$inferSelect;
export type Signature = typeof signatures.$inferSelect;

export const presentMember = (member: Member, signature: Signature | null): PeriodMember => ({
  ...member,
  closedAt: member.closedAt.toISOString(),
  signedAt: signature && signature.signedAt.toISOString(),
  method: signature && signature.method,
  recordedByName: signature && signature.recordedByName,
  objection: signature && signature.objection,
});

export async function findSigners(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof listSigners>,
) {
  const scope = await reachScope(db, actor, query);
  const state = sql<SignerState>`case when ${isAwaited(actor)} then 'unsigned'
    when ${signatures.id} is null then 'left'
    when ${signatures.objection} is null then 'signed' else 'objected' end`;
  const page = keyset(query, employees.foldedName, employees.id);
  const rows = await db
    .select({
      cursor: page.cursor,
      member: periodMembers,
      signature: signatures,
      name: employees.name,
      state,
    })
    .from(periodMembers)
    .innerJoin(employees, eq(employees.id, periodMembers.employeeId))
    .leftJoin(signatures, isMembersSignature)
    .where(
      and(
        sealedInScope(actor, scope),
        employeeInReach(actor, employees.id),
        query.state && eq(state, query.state),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return {
    nextCursor,
    items: items.map(({ member, signature, ...person }) => ({
      ...person,
      ...presentMember(member, signature),
      remindedAt: member.remindedAt && member.remindedAt.toISOString(),
    })),
  };
}
