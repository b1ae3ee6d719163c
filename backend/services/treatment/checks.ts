import { Refusal } from '@prumo/core/contracts/refusal';
import type { PersonsDay } from '@prumo/core/contracts/treatment/treatment';
import { isCheckable } from '@prumo/core/rules/treatment/problems';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { memberships } from '../../models/auth';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { employeeInReach } from '../reach';
import { ownersOf } from '../schedules/people';
import type { FixedDay } from './apply-fixes';

/** Refuses unless all are in reach, and answers those who can sign in. */
export async function reachOwners(db: Queryable, actor: Actor, days: PersonsDay[]) {
  const ids = ownersOf(days);
  const isCurrent = or(isNull(memberships.endsAt), gt(memberships.endsAt, new Date(actor.now)));
  const reached = await db
    .select({ id: employees.id, accountId: memberships.accountId })
    .from(employees)
    .leftJoin(memberships, and(eq(memberships.employeeId, employees.id), isCurrent))
    .where(
      and(
        isAnyOf(employees.id, ids),
        eq(employees.companyId, actor.companyId),
        employeeInReach(actor, employees.id),
      ),
    );
  if (reached.length < ids.length) throw new Refusal('access_denied');
  return new Set(reached.flatMap(({ id, accountId }) => (accountId ? id : [])));
}

export function assertTreatable(day: FixedDay, seenVersion: string, signsIn: boolean) {
  const { fix } = day;
  if (day.heldBy) throw new Refusal(day.heldBy === 'own_hours' ? 'own_hours' : 'day_has_request');
  if (day.version !== seenVersion) throw new Refusal('day_changed');
  if (fix.kind === 'ask' && !signsIn) throw new Refusal('cannot_be_asked');
  if (fix.kind === 'check' && !day.problems.every(isCheckable))
    throw new Refusal('day_needs_punch');
  if (fix.kind !== 'cover') return;
  if (day.problems.includes('incomplete')) {
    if (!fix.addsExit || fix.times.length === 0) throw new Refusal('day_needs_punch');
  } else if (day.uncoveredMin === 0) throw new Refusal('no_missed_time');
}
