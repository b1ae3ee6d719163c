import { and, eq, sql } from 'drizzle-orm';
import { insertMany } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { periodIdOf } from '../../data/period-ids';
import { periodMembers, periods } from '../../models/closing';
import { teams } from '../../models/employees';
import type { Actor } from '../actor';
import type { Settled } from '../hours/settled-days';
import { isOver } from './checks';
import { closedInScope, sealedInScope, selectOpenPeople } from './scope';
import type { DatedScope } from './scope';

/** Closes the scope's teams that have nobody left open, once their month is over. */
export async function closeFinishedTeams(
  tx: Settled<Transaction>,
  actor: Actor,
  scope: DatedScope,
) {
  const { month, from, to } = scope;
  const whole = { month, from, to, teamId: scope.teamId };
  const finished = await tx
    .select({ teamId: teams.id, name: teams.name })
    .from(teams)
    .where(
      and(
        // An empty team is closed only when it is asked for by itself.
        scope.teamId
          ? eq(teams.id, scope.teamId)
          : sql`${teams.id} in (select team_id from ${periodMembers} where ${sealedInScope(actor, scope)})`,
        sql`${teams.id} not in (select team_id from ${periods} where ${closedInScope(actor, whole)}
          union select team_id from ${selectOpenPeople(tx, actor, whole)} people)`,
      ),
    );
  // With nobody named, only the calendar is left to wait for.
  if (!(await isOver(tx, actor, { ...whole, employeeIds: [] }))) return [];

  await insertMany(
    tx,
    periods,
    finished.map(({ teamId }) => ({
      id: periodIdOf(teamId, month),
      companyId: actor.companyId,
      teamId,
      month,
      from,
      to,
      closedAt: new Date(actor.now),
      closedBy: actor.accountId,
      closedByName: actor.name,
    })),
  );
  return finished;
}
