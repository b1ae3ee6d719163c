import { Refusal } from '@prumo/core/contracts/refusal';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { localDateOf } from '@prumo/core/time/zone';
import { and, eq } from 'drizzle-orm';
import { assertOpenToJoin, changeOpenDays, lockClosing } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { awaitsAcceptance, isAnnulled } from '../../data/punch-status';
import { markStale } from '../../data/stale-marks';
import { annulments, driftAcceptances, punches } from '../../models/ledger';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { readTimesheet } from '../hours/preview';
import { logChanges } from '../change-log/write';
import { punchInReach, readPunch } from '../punches/read';
import { assertNotOwnHours } from '../reach';
import { punchEntry, type PlacedPunch } from './log-entries';

const workdayOf = ({ companyId }: Actor, { employeeId, workday }: PlacedPunch) => ({
  companyId,
  employeeIds: [employeeId],
  from: workday,
  to: workday,
});

const verdictOn = (actor: Actor, punch: PlacedPunch) => ({
  punchId: punch.id,
  accountId: actor.accountId,
  createdAt: new Date(actor.now),
});

async function reachPunch(tx: Transaction, actor: Actor, id: string) {
  await lockClosing(tx, actor.companyId, 'shared');
  const punch = foundOrDenied(
    await tx
      .select({ employeeId: punches.employeeId, at: punches.at, isAnnulled, awaitsAcceptance })
      .from(punches)
      .where(and(eq(punches.id, id), punchInReach(actor))),
  );
  await assertNotOwnHours(tx, actor, punch.employeeId);
  const at = punch.at.getTime();
  const date = localDateOf(at, actor.zone);
  const timesheet = await readTimesheet(tx, actor, punch.employeeId, { from: date, to: date });
  return { ...punch, id, at, workday: workdayAt(timesheet, at) };
}

export async function recordAnnulment(
  tx: Transaction,
  actor: Actor,
  punch: PlacedPunch,
  reason: string,
) {
  await changeOpenDays(tx, workdayOf(actor, punch));
  const { rowCount } = await tx
    .insert(annulments)
    .values({ ...verdictOn(actor, punch), reason })
    .onConflictDoNothing();
  if (!rowCount) throw new Refusal('punch_already_annulled');
  await logChanges(tx, actor, [{ ...punchEntry(actor, punch), action: 'annulled', reason }]);
}

export async function annul(context: Context, actor: Actor, id: string, reason: string) {
  await context.db.transaction(async (tx) =>
    recordAnnulment(tx, actor, await reachPunch(tx, actor, id), reason),
  );
  return readPunch(context, actor, id);
}

export async function acceptDrift(context: Context, actor: Actor, id: string) {
  await context.db.transaction(async (tx) => {
    const punch = await reachPunch(tx, actor, id);
    if (punch.isAnnulled) throw new Refusal('punch_already_annulled');
    if (!punch.awaitsAcceptance) throw new Refusal('punch_already_counts');
    await assertOpenToJoin(tx, workdayOf(actor, punch));
    const { rowCount } = await tx
      .insert(driftAcceptances)
      .values(verdictOn(actor, punch))
      .onConflictDoNothing();
    if (!rowCount) throw new Refusal('punch_already_counts');
    await markStale(tx, workdayOf(actor, punch));
    await logChanges(tx, actor, [{ ...punchEntry(actor, punch), action: 'accepted' }]);
  });
  return readPunch(context, actor, id);
}
