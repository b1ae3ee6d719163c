import { Refusal } from '@prumo/core/contracts/refusal';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { localDateOf } from '@prumo/core/time/zone';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { foundOrDenied, refuseConflicts } from '../../data/errors';
import { awaitsAcceptance, isAnnulled } from '../../data/punch-status';
import { annulments, driftAcceptances, punches } from '../../models/ledger';
import { insertMany } from '../../data/bulk';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { readTimesheet } from '../hours/read-timesheets';
import { punchInReach, readPunch } from '../punches/read';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { punchEntry, type PlacedPunch } from './log-entries';

export const workdayOf = ({ employeeId, workday }: PlacedPunch) => ({
  employeeIds: [employeeId],
  from: workday,
  to: workday,
});

export const verdictOn = (actor: Actor, punch: PlacedPunch) => ({
  punchId: punch.id,
  accountId: actor.accountId,
  createdAt: new Date(actor.now),
});

export async function reachPunch(tx: Transaction, actor: Actor, id: string) {
  const punch = foundOrDenied(
    await tx
      .select({ employeeId: punches.employeeId, at: punches.at, isAnnulled, awaitsAcceptance })
      .from(punches)
      .where(and(eq(punches.id, id), punchInReach(actor))),
  );
  const at = punch.at.getTime();
  const date = localDateOf(at, actor.zone);
  const timesheet = await readTimesheet(tx, actor, punch.employeeId, { from: date, to: date });
  return { ...punch, id, at, timesheet, workday: workdayAt(timesheet, at) };
}

export async function annulPunches(
  tx: HoursTransaction,
  actor: Actor,
  annulled: (PlacedPunch & { reason: string })[],
) {
  const rows = annulled.map((punch) => ({ ...verdictOn(actor, punch), reason: punch.reason }));
  await insertMany(tx, annulments, rows).catch(
    refuseConflicts({ annulments_pkey: ['punch_already_annulled'] }),
  );
  await changeHours(tx, actor, {
    days: annulled.map(workdayOf),
    log: annulled.map((punch) => ({
      ...punchEntry(actor, punch),
      action: 'annulled',
      reason: punch.reason,
    })),
  });
}

export async function annul(context: Context, actor: Actor, id: string, reason: string) {
  await hoursTransaction(context, actor, async (tx) =>
    annulPunches(tx, actor, [{ ...(await reachPunch(tx, actor, id)), reason }]),
  );
  return readPunch(context, actor, id);
}

export async function acceptDrift(context: Context, actor: Actor, id: string) {
  await hoursTransaction(context, actor, async (tx) => {
    const punch = await reachPunch(tx, actor, id);
    if (punch.isAnnulled) throw new Refusal('punch_already_annulled');
    if (!punch.awaitsAcceptance) throw new Refusal('punch_already_counts');
    const { rowCount } = await tx
      .insert(driftAcceptances)
      .values(verdictOn(actor, punch))
      .onConflictDoNothing();
    if (!rowCount) throw new Refusal('punch_already_counts');
    await changeHours(tx, actor, {
      days: [{ ...workdayOf(punch), closedMonths: 'refuse_joining' }],
      log: [{ ...punchEntry(actor, punch), action: 'accepted' }],
    });
  });
  return readPunch(context, actor, id);
}
