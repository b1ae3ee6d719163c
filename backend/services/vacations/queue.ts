import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listVacationQueue } from '@prumo/core/contracts/vacations/requests';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { keyset } from '../../data/paging';
import { isInTeamOn } from '../../data/team-members';
import { vacations } from '../../models/vacations';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import { isReviewableBy, reachEmployee } from '../reach';
import { selectVacations, vacationInReach } from './read';

const awaitsReviewBy = async (db: Queryable, actor: Actor, teamId?: string) =>
  and(
    vacationInReach(actor),
    eq(vacations.requestStatus, 'pending'),
    isInTeamOn(vacations.employeeId, actor.today, teamId),
    await isReviewableBy(db, actor, vacations.employeeId),
  );

export const countVacationRequests = async (db: Queryable, actor: Actor, teamId?: string) =>
  db.$count(vacations, await awaitsReviewBy(db, actor, teamId));

export async function findVacationQueue(
  { db }: Context,
  actor: Actor,
  { teamId, employeeId, ...query }: QueryOf<typeof listVacationQueue>,
) {
  if (employeeId) await reachEmployee(db, actor, employeeId);
  if (teamId) await readTeam(db, actor, teamId);
  const page = keyset(query, vacations.start, vacations.id);
  const isTheirs = employeeId ? eq(vacations.employeeId, employeeId) : undefined;
  return page.pageOf(
    await selectVacations(db, page.cursor)
      .where(and(await awaitsReviewBy(db, actor, teamId), isTheirs, page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
