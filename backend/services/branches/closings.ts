import type { BranchClosing } from '@prumo/core/contracts/branches/branches';
import {
  countPeople,
  countSigners,
  countToAcknowledge,
  type Period,
} from '@prumo/core/contracts/closing/periods';
import type { Month } from '@prumo/core/time/units';
import type { Queryable } from '../../data/database';
import type { Actor } from '../actor';
import { countExceptions, settleScope } from '../closing/exceptions';
import { findPeriods } from '../closing/read';
import { readCompany } from '../company/companies';
import type { Context } from '../context';
import { actorsFor } from './actors';

async function findAllPeriods(
  db: Queryable,
  actor: Actor,
  month: Month,
  cursor?: string,
): Promise<Period[]> {
  const { items, nextCursor } = await findPeriods(db, actor, { month, cursor, limit: 500 });
  return nextCursor ? [...items, ...(await findAllPeriods(db, actor, month, nextCursor))] : items;
}

function statusOf(periods: Period[], isOver: boolean): BranchClosing['status'] {
  if (periods.length === 0) return 'empty';
  if (periods.some(({ status }) => status === 'open')) return isOver ? 'open' : 'running';
  return periods.every(({ status }) => status === 'signed') ? 'signed' : 'closed';
}

async function closingOf(context: Context, actor: Actor, month: Month): Promise<BranchClosing> {
  const { db, scope } = await settleScope(context, actor, { month });
  const [periods, counts] = await Promise.all([
    findAllPeriods(db, actor, month),
    countExceptions(db, actor, scope),
  ]);
  return {
    ...(await readCompany(db, actor.companyId)),
    companyId: actor.companyId,
    from: scope.from,
    to: scope.to,
    status: statusOf(periods, scope.to < actor.today),
    teams: periods.length,
    closedTeams: periods.filter(({ status }) => status !== 'open').length,
    people: countPeople(periods, 'total'),
    closedPeople: countPeople(periods, 'closed'),
    signed: countPeople(periods, 'signed'),
    signers: countSigners(periods),
    pendingRequests: counts.pending_request,
    exceptions: countToAcknowledge(counts),
  };
}

/** Each branch as its own closing screen counts it. */
export async function findBranchClosings(context: Context, actor: Actor, month: Month) {
  const actors = actor.isKey ? [actor] : await actorsFor(context.db, actor, 'exports:company');
  const items = [];
  for (const one of actors) items.push(await closingOf(context, one, month));
  return { items, nextCursor: null };
}
