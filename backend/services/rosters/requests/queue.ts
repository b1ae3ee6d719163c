import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listPlanRequestQueue } from '@prumo/core/contracts/rosters/requests';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { keyset } from '../../../data/paging';
import { planRequests } from '../../../models/rosters';
import type { Actor } from '../../actor';
import { readTeam } from '../../company/teams';
import type { Context } from '../../context';
import { isReviewableBy, reachEmployee, teamInReach } from '../../reach';
import { involves, viewOf } from './records';

const awaitsReviewBy = async (db: Queryable, actor: Actor, teamId?: string) =>
  and(
    eq(planRequests.companyId, actor.companyId),
    eq(planRequests.status, 'pending'),
    teamInReach(actor, planRequests.teamId),
    teamId ? eq(planRequests.teamId, teamId) : undefined,
    await isReviewableBy(db, actor, planRequests.askerId),
    await isReviewableBy(db, actor, planRequests.colleagueId),
  );

export const countPlanRequests = async (db: Queryable, actor: Actor, teamId?: string) =>
  db.$count(planRequests, await awaitsReviewBy(db, actor, teamId));

export async function findPlanRequestQueue(
  { db }: Context,
  actor: Actor,
  { teamId, employeeId, ...query }: QueryOf<typeof listPlanRequestQueue>,
) {
  if (employeeId) await reachEmployee(db, actor, employeeId);
  if (teamId) await readTeam(db, actor, teamId);
  const page = keyset(query, planRequests.date, planRequests.id);
  const isTheirs = employeeId ? involves(employeeId) : undefined;
  const rows = await db
    .select({ request: planRequests, cursor: page.cursor })
    .from(planRequests)
    .where(and(await awaitsReviewBy(db, actor, teamId), isTheirs, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows.map(({ request, cursor }) => ({ ...viewOf(actor, request), cursor })));
}
