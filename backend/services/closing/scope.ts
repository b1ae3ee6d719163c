import * as field from '@prumo/core/contracts/fields';
import type { ClosingScope } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import { payPeriod } from '@prumo/core/time/pay-period';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, sql, type Column } from 'drizzle-orm';
import { loadPayCalendar } from '../../data/closed-periods';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { assignmentInPeriod } from '../../data/period-people';
import { assignments, employees, teams } from '../../models/employees';
import { periods } from '../../models/closing';
import { TEAM_PART } from '../../data/period-ids';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import { teamInReach } from '../reach';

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

export type DatedScope = ClosingScope & DateRange;

export async function reachScope(
  db: Queryable,
  actor: Actor,
  { month, teamId }: ClosingScope,
): Promise<DatedScope> {
  if (teamId) await readTeam(db, actor, teamId);
  return { month, teamId, ...payPeriod(month, await loadPayCalendar(db, actor.companyId)) };
}

const teamInScope = (actor: Actor, scope: ClosingScope, teamId: Column) =>
  scope.teamId ? eq(teamId, scope.teamId) : teamInReach(actor, teamId);

/** A condition on `periods`. */
export const closedInScope = (actor: Actor, scope: ClosingScope) =>
  and(
    eq(periods.companyId, actor.companyId),
    eq(periods.month, scope.month),
    teamInScope(actor, scope, periods.teamId),
  );

/** The people whom closing the scope would freeze. */
export const selectOpenPeople = (db: Queryable, actor: Actor, scope: DatedScope) =>
  db
    .select({ id: employees.id, teamId: assignments.teamId })
    .from(employees)
    .innerJoin(assignments, assignmentInPeriod(scope))
    .where(
      and(
        eq(employees.companyId, actor.companyId),
        teamInScope(actor, scope, assignments.teamId),
        sql`${assignments.teamId} not in (select ${periods.teamId} from ${periods}
          where ${closedInScope(actor, scope)})`,
      ),
    );
