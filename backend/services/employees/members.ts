import type { TeamPageQuery } from '@prumo/core/contracts/oversight/oversight';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { keyset } from '../../data/paging';
import { selectMany } from '../../data/select-many';
import { subquery } from '../../data/subquery';
import { assignments, employees, teams } from '../../models/employees';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import { employeeMatches } from './read';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { teamInReach } from '../reach';
import type { Settled } from '../hours/settled-days';

interface Members {
  db: Settled;
  /** Leavers too, whose last days may still need fixing and whose bank may still need paying. */
  ids: string[];
  /** The same, unless they are the whole company. */
  only: string[] | undefined;
  employedIds: string[];
}

type Watched = Pick<TeamPageQuery, 'teamId' | 'search'>;

/** For `employees` joined to today's `assignments`. */
async function isWatched(db: Queryable, actor: Actor, { teamId, search }: Watched) {
  if (teamId) await readTeam(db, actor, teamId);
  return and(
    eq(employees.companyId, actor.companyId),
    teamId ? eq(assignments.teamId, teamId) : teamInReach(actor, assignments.teamId),
    employeeMatches(search),
  );
}

/** By name, for a reader that settles only those whom it comes to. */
export async function findMemberIds(db: Queryable, actor: Actor, watched: Watched, among?: SQL) {
  const { id, foldedName } = employees;
  const rows = await db
    .select({ ids: sql<string[] | null>`json_agg(${id} order by ${foldedName}, ${id})` })
    .from(employees)
    .innerJoin(assignments, assignmentOn(id, actor.today))
    .where(and(await isWatched(db, actor, watched), among));
  return onlyRow(rows).ids ?? [];
}

/** The people now in the teams being watched, with their days brought up to date. */
export async function watchMembers(
  db: Queryable,
  actor: Actor,
  watched: Watched,
): Promise<Members> {
  const employed = sql<boolean>`${actor.today}::date
    between ${employees.joinedOn} and coalesce(${employees.terminatedOn}, 'infinity')`;
  const among = await isWatched(db, actor, watched);
  const rows = await selectMany(db, { id: employees.id, employed }, (select) =>
    select
      .from(employees)
      .innerJoin(assignments, assignmentOn(employees.id, actor.today))
      .where(among),
  );
  const ids = rows.map(({ id }) => id);
  const only = actor.reach === 'company' && !watched.teamId && !watched.search ? undefined : ids;
  return {
    db: await ensureSettled(db, actor, only),
    ids,
    only,
    employedIds: rows.filter(({ employed }) => employed).map(({ id }) => id),
  };
}

export const memberColumns = ({ today }: Actor) => ({
  employeeId: employees.id,
  employeeName: employees.name,
  teamName: subquery<string>`select ${teams.name} from ${assignments}
    join ${teams} on ${teams.id} = ${assignments.teamId}
    where ${assignmentOn(employees.id, today)}`,
});

/** One page of these people: by name, or by a figure of theirs, largest first. */
export async function pageMembers(
  db: Queryable,
  actor: Actor,
  query: TeamPageQuery,
  ids: string[],
  figure?: SQL,
) {
  const page = keyset(query, figure ?? employees.foldedName, employees.id, figure ? 'desc' : 'asc');
  return page.pageOf(
    await db
      .select({ ...memberColumns(actor), cursor: page.cursor })
      .from(employees)
      .where(and(isAnyOf(employees.id, ids), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
