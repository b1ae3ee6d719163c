import type { teamEndpoints } from '@prumo/core/contracts/company/teams';
import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, getTableColumns, type Column } from 'drizzle-orm';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Queryable, Transaction } from '../../data/database';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { headcountWhere, stillEmployedOn } from '../../data/headcount';
import { keysetByName, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { assignments, employees, teamManagers, teams } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { teamInReach } from '../reach';

const refuseTakenName = refuseConflicts({ teams_name: ['name_taken', 'name'] });

const headcountOn = (today: LocalDate) => headcountWhere(eq(assignments.teamId, teams.id), today);

function selectTeams(db: Queryable, { today }: Actor, cursor = NO_CURSOR) {
  const ofManagers = (column: Column) => subquery<string[]>`array(select ${column}::text
    from ${teamManagers} join ${employees} on ${employees.id} = ${teamManagers.employeeId}
    where ${teamManagers.teamId} = ${teams.id} and ${stillEmployedOn(today)}
    order by ${employees.foldedName}, ${employees.id})`;
  return db
    .select({
      ...getTableColumns(teams),
      managerIds: ofManagers(employees.id),
      managerNames: ofManagers(employees.name),
      headcount: headcountOn(today),
      cursor,
    })
    .from(teams);
}

export async function findTeams(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof teamEndpoints.list>,
) {
  const page = keysetByName(teams, actor.companyId, query, { headcount: headcountOn(actor.today) });
  return page.pageOf(
    await selectTeams(db, actor, page.cursor)
      .where(and(page.where, teamInReach(actor, teams.id)))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const readTeam = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(
    await selectTeams(db, actor).where(
      and(eq(teams.id, id), eq(teams.companyId, actor.companyId), teamInReach(actor, teams.id)),
    ),
  );

async function setManagers(tx: Transaction, actor: Actor, teamId: string, managerIds: string[]) {
  const ids = [...new Set(managerIds)];
  const ours = and(isAnyOf(employees.id, ids), eq(employees.companyId, actor.companyId));
  if ((await tx.$count(employees, ours)) < ids.length) {
    throw new Refusal('access_denied', { field: 'managerIds' });
  }
  await tx.delete(teamManagers).where(eq(teamManagers.teamId, teamId));
  await insertMany(
    tx,
    teamManagers,
    ids.map((employeeId) => ({ teamId, employeeId })),
  );
}

export const addTeam = (
  { db }: Context,
  actor: Actor,
  { name, managerIds = [] }: BodyOf<typeof teamEndpoints.create>,
) =>
  db.transaction(async (tx) => {
    const { id } = onlyRow(
      await tx
        .insert(teams)
        .values({ companyId: actor.companyId, name })
        .returning()
        .catch(refuseTakenName),
    );
    await setManagers(tx, actor, id, managerIds);
    await logChanges(tx, actor, [
      { subject: 'team', action: 'created', subjectId: id, subjectName: name },
    ]);
    return readTeam(tx, actor, id);
  });

export const changeTeam = (
  { db }: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof teamEndpoints.update>,
) =>
  db.transaction(async (tx) => {
    const before = await readTeam(tx, actor, id);
    if (change.active === false && before.headcount > 0) {
      throw new Refusal('team_in_use', { count: before.headcount });
    }
    const { name, active } = { ...before, ...change };
    await tx.update(teams).set({ name, active }).where(eq(teams.id, id)).catch(refuseTakenName);
    if (change.managerIds) await setManagers(tx, actor, id, change.managerIds);

    const team = await readTeam(tx, actor, id);
    const changes = fieldChanges(before, { name, active, managerNames: team.managerNames });
    await logChanges(
      tx,
      actor,
      editEntries({ subject: 'team', subjectId: id, subjectName: name }, changes),
    );
    return team;
  });
