import * as field from '@prumo/core/contracts/fields';
import type { ClosingChoices, ClosingScope } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import { payPeriod } from '@prumo/core/time/pay-period';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, not, sql, type Column, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../data/bulk';
import { loadPayCalendar } from '../../data/closed-periods';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { TEAM_PART } from '../../data/period-ids';
import { assignmentInPeriod } from '../../data/period-people';
import { assignments, employees, teams } from '../../models/employees';
import { periodMembers, periods } from '../../models/closing';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import { isOwnEmployment, teamInReach } from '../reach';

export async function scopeOfPeriod(db: Queryable, actor: Actor, periodId: string) {
  const month = field.month.safeParse(`${periodId.slice(TEAM_PART, -2)}-${periodId.slice(-2)}`);
  if (!month.success) throw new Refusal('access_denied');
  const isTheTeam = sql`starts_with(${teams.id}::text, ${periodId.slice(0, TEAM_PART)})`;
  const { teamId } = foundOrDenied(
    await db
      .select({ teamId: teams.id })
      .from(teams)
      .where(and(eq(teams.companyId, actor.companyId), isTheTeam)),
  );
  return { teamId, month: month.data };
}

/** A month of some teams, narrowed to some of their people or not. */
export type ChosenScope = ClosingScope & Pick<ClosingChoices, 'employeeIds' | 'leaveOwnOpen'>;

export type DatedScope = ChosenScope & DateRange;

export async function reachScope(
  db: Queryable,
  actor: Actor,
  { month, teamId, employeeIds, leaveOwnOpen }: ChosenScope,
): Promise<DatedScope> {
  if (teamId) await readTeam(db, actor, teamId);
  const dates = payPeriod(month, await loadPayCalendar(db, actor.companyId));
  const scope = { month, teamId, employeeIds, leaveOwnOpen, ...dates };
  if (employeeIds) {
    const held = await union(
      db.select({ id: sql`people.id` }).from(selectTeamsPeople(db, actor, scope).as('people')),
      db
        .select({ id: periodMembers.employeeId })
        .from(periodMembers)
        .where(sealedInScope(actor, scope)),
    );
    if (held.length < new Set(employeeIds).size) throw new Refusal('access_denied');
  }
  return scope;
}

const teamInScope = (actor: Actor, scope: ClosingScope, teamId: Column) =>
  scope.teamId ? eq(teamId, scope.teamId) : teamInReach(actor, teamId);

export const isWholeCompany = (actor: Actor, scope: ChosenScope) =>
  actor.reach === 'company' && !scope.teamId && !scope.employeeIds;

export const isChosen = ({ employeeIds }: ChosenScope, employeeId: Column) =>
  employeeIds ? isAnyOf(employeeId, employeeIds) : sql`true`;

const isOfScope = (
  table: typeof periods | typeof periodMembers,
  actor: Actor,
  scope: ClosingScope,
) =>
  and(
    eq(table.companyId, actor.companyId),
    eq(table.month, scope.month),
    teamInScope(actor, scope, table.teamId),
  );

/** A condition on `periods`. */
export const closedInScope = (actor: Actor, scope: ClosingScope) =>
  isOfScope(periods, actor, scope);

/** A condition on `periodMembers`. */
export const sealedInScope = (actor: Actor, scope: ChosenScope) =>
  and(isOfScope(periodMembers, actor, scope), isChosen(scope, periodMembers.employeeId));

const selectTeamsPeople = (db: Queryable, actor: Actor, scope: DatedScope, which?: SQL) =>
  db
    .select({ id: employees.id, teamId: assignments.teamId, terminatedOn: employees.terminatedOn })
    .from(employees)
    .innerJoin(assignments, assignmentInPeriod(scope))
    .where(
      and(
        eq(employees.companyId, actor.companyId),
        teamInScope(actor, scope, assignments.teamId),
        isChosen(scope, employees.id),
        which,
      ),
    );

/** The people whom closing the scope would seal. */
export const selectOpenPeople = (db: Queryable, actor: Actor, scope: DatedScope) =>
  selectTeamsPeople(
    db,
    actor,
    scope,
    and(
      sql`${assignments.teamId} not in (select ${periods.teamId} from ${periods}
        where ${closedInScope(actor, scope)})`,
      sql`${employees.id} not in (select ${periodMembers.employeeId} from ${periodMembers}
        where ${periodMembers.companyId} = ${actor.companyId} and ${periodMembers.month} = ${scope.month})`,
      not(isOwnEmployment(actor, employees.id)).if(scope.leaveOwnOpen),
    ),
  );
