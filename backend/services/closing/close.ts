import type { ClosingChoices, ClosingScope } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import { chunk } from 'es-toolkit/array/chunk';
import { lockClosing } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { assertClocksAgree } from '../clock-check';
import type { Context } from '../context';
import { completeDays } from '../hours/settlement/complete-days';
import { logChanges, type LoggedChange } from '../change-log/write';
import { factsOf } from '../requests/log-entries';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { assertClosable } from './checks';
import { settleScope } from './exceptions';
import { periodEntry } from './log-entries';
import { readPeriod } from './read';
import { askToSign } from './signing/reminders';
import { reachScope, scopeOfPeriod, sealedInScope, selectOpenPeople } from './scope';
import { sealMonths } from './seal';
import { closeFinishedTeams } from './teams';

/** Bounds what is held in memory. */
const PEOPLE_AT_ONCE = 500;

async function closeLocked(
  locked: Transaction,
  actor: Actor,
  asked: ClosingScope & ClosingChoices,
) {
  const scope = await reachScope(locked, actor, asked);
  const people = await selectOpenPeople(locked, actor, scope).orderBy(employees.id);
  const employeeIds = people.map(({ id }) => id);
  const batches = chunk(employeeIds, PEOPLE_AT_ONCE);

  const tx = await ensureSettled(locked, actor, employeeIds, scope.to);
  for (const batch of batches) await completeDays(tx, actor, batch, scope);
  // Punches never wait for a closing, so only the days now stored say what is being accepted.
  const { acknowledged, ownDays } = await assertClosable(tx, actor, scope, asked);
  for (const batch of batches) await sealMonths(tx, actor, scope, batch);
  const teams = await closeFinishedTeams(tx, actor, scope);
  if (people.length + teams.length === 0) throw new Refusal('period_already_closed');

  const changes = factsOf({ acknowledged, teamsClosed: teams.length > 1 ? teams.length : null });
  const alone = people
    .filter(({ teamId }) => !teams.some((team) => team.teamId === teamId))
    .map(({ id, teamId }) => ({ employeeId: id, teamId }));
  await logChanges(tx, actor, [
    ...[...teams, ...alone].map((closed): LoggedChange => ({
      ...periodEntry(scope, closed),
      action: 'closed',
      changes,
    })),
    ...ownDays.map(({ employeeId, date }): LoggedChange => ({
      subject: 'period',
      action: 'accepted',
      employeeId,
      from: date,
      to: date,
    })),
  ]);
  await askToSign(tx, actor, sealedInScope(actor, { ...scope, employeeIds }));
  return { teams: teams.length, people: people.length };
}

export async function closeTeams(
  context: Context,
  actor: Actor,
  asked: ClosingScope & ClosingChoices,
) {
  await assertClocksAgree(context);
  // The slow part and the usual refusals come first, while other changes to hours can still go on.
  const { db, scope } = await settleScope(context, actor, asked);
  await assertClosable(db, actor, scope, asked);
  return context.db.transaction(async (tx) => {
    await lockClosing(tx, actor.companyId, 'alone');
    return closeLocked(tx, actor, asked);
  });
}

export async function closeOneTeam(
  context: Context,
  actor: Actor,
  periodId: string,
  given: ClosingChoices,
) {
  const scope = await scopeOfPeriod(context.db, actor, periodId);
  await closeTeams(context, actor, { ...scope, ...given });
  return readPeriod(context.db, actor, scope);
}
