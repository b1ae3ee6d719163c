import { countToAcknowledge } from '@prumo/core/contracts/closing/periods';
import type { Acknowledgement, ClosingScope } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import { timingEvents } from '@prumo/core/rules/punches/timing';
import { and, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { insertMany, isAnyOf } from '../../data/bulk';
import { lockClosing } from '../../data/closed-periods';
import type { Queryable, Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { employees, teams } from '../../models/employees';
import { periods } from '../../models/closing';
import { periodIdOf } from '../../data/period-ids';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { completeDays } from '../hours/settlement/complete-days';
import { logChanges } from '../change-log/write';
import { factsOf } from '../requests/log-entries';
import { endOfScope } from './exception-sources';
import { countExceptions, settleScope } from './exceptions';
import { storeMembers } from './members';
import { readPeriod } from './read';
import { askToSign } from './reminders';
import {
  closedInScope,
  reachScope,
  scopeOfPeriod,
  selectOpenPeople,
  type DatedScope,
} from './scope';

/** Bounds the days held in memory. */
const PEOPLE_AT_ONCE = 200;

/** From then on any punch for the month arrives marked offline, and so is checked against closings. */
async function assertOver(db: Queryable, actor: Actor, scope: DatedScope) {
  const { rows } = await db.execute<{ end: string }>(
    sql`select to_json(${endOfScope(db, actor, scope)}) as end`,
  );
  if (!timingEvents(Date.parse(onlyRow(rows).end), actor.now, false).includes('offline')) {
    throw new Refusal('period_not_over', { to: scope.to });
  }
}

async function assertClosable(
  db: Queryable,
  actor: Actor,
  scope: DatedScope,
  given: Acknowledgement,
) {
  await assertOver(db, actor, scope);
  const counts = await countExceptions(db, actor, scope);
  if (counts.pending_request > 0)
    throw new Refusal('pending_requests', { count: counts.pending_request });
  const count = countToAcknowledge(counts);
  if (count > (given.acknowledged ? (given.exceptionsSeen ?? count) : 0)) {
    throw new Refusal('exceptions_not_acknowledged', { count, field: 'acknowledged' });
  }
  return count;
}

async function findOpenTeams(tx: Transaction, actor: Actor, scope: DatedScope, teamIds: string[]) {
  const isOpen = sql`not exists (select from ${periods}
    where ${periods.teamId} = ${teams.id} and ${closedInScope(actor, scope)})`;
  const found = await tx
    .select()
    .from(teams)
    .where(and(isAnyOf(teams.id, teamIds), isOpen));
  if (found.length === 0) throw new Refusal('period_already_closed');
  return found.map(({ id, name }) => ({ id: periodIdOf(id, scope.month), teamId: id, name }));
}

async function closeLocked(tx: Transaction, actor: Actor, asked: ClosingScope & Acknowledgement) {
  const scope = await reachScope(tx, actor, asked);
  const { month, from, to } = scope;
  const people = await selectOpenPeople(tx, actor, scope).orderBy(employees.id);
  const teamIds = scope.teamId ? [scope.teamId] : [...new Set(people.map(({ teamId }) => teamId))];
  const closing = await findOpenTeams(tx, actor, scope, teamIds);

  for (const batch of chunk(people, PEOPLE_AT_ONCE)) {
    const ids = batch.map(({ id }) => id);
    await completeDays(tx, actor, ids, { from, to });
  }
  // Punches never wait for a closing, so only the days now stored say what is being accepted.
  const acknowledged = await assertClosable(tx, actor, scope, asked);

  const closed = {
    companyId: actor.companyId,
    closedAt: new Date(actor.now),
    closedBy: actor.accountId,
    closedByName: actor.name,
  };
  await insertMany(
    tx,
    periods,
    closing.map(({ id, teamId }) => ({ ...closed, id, teamId, month, from, to })),
  );
  for (const batch of chunk(people, PEOPLE_AT_ONCE)) await storeMembers(tx, actor, scope, batch);

  const changes = factsOf({
    acknowledged,
    teamsClosed: closing.length > 1 ? closing.length : null,
  });
  await logChanges(
    tx,
    actor,
    closing.map(({ id, name }) => ({
      subject: 'period',
      action: 'closed',
      subjectId: id,
      subjectName: name,
      from,
      to,
      changes,
    })),
  );
  await askToSign(
    tx,
    actor,
    isAnyOf(
      periods.id,
      closing.map(({ id }) => id),
    ),
  );
  return { teams: closing.length, people: people.length };
}

export async function closeTeams(
  context: Context,
  actor: Actor,
  asked: ClosingScope & Acknowledgement,
) {
  // The slow part and the usual refusals come first, while other changes to hours can still go on.
  await assertClosable(context.db, actor, await settleScope(context, actor, asked), asked);
  return context.db.transaction(async (tx) => {
    await lockClosing(tx, actor.companyId, 'alone');
    return closeLocked(tx, actor, asked);
  });
}

export async function closeOneTeam(
  context: Context,
  actor: Actor,
  periodId: string,
  given: Acknowledgement,
) {
  const scope = await scopeOfPeriod(context.db, actor, periodId);
  await closeTeams(context, actor, { ...scope, ...given });
  return readPeriod(context.db, actor, scope);
}
