import { Refusal } from '@prumo/core/contracts/refusal';
import type { StepOutcome } from '@prumo/core/contracts/treatment/treatment';
import { and, desc, eq, isNull, not } from 'drizzle-orm';
import { isAnnulled } from '../../data/punch-status';
import { inSavepoint } from '../../data/savepoint';
import { punches } from '../../models/ledger';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import { logChanges } from '../change-log/write';
import type { Context } from '../context';
import { hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { appendPunches, type AddedPunch } from '../requests/corrections';
import { awaitOtherFilings } from '../requests/file';
import { moveIn } from '../requests/move-punch';
import { annulPunches } from '../requests/punch-reviews';
import { lockRequest } from '../requests/read';
import { recordVerdict } from '../requests/review';
import { fileApproved } from './apply-fix';
import { reachOwners, refusalsAmong } from './checks';
import { ownersOf, readRows, withNeighbours } from './describe';
import { dayEntry } from './log-entries';

const undoneText = {
  pt: 'Desfeito no tratamento do ponto.',
  en: 'Undone in the treatment grid.',
};

/** The ledger keeps everything: an added punch is annulled, and an annulled one is added again. */
async function takeBackRequest(tx: HoursTransaction, actor: Actor, id: string) {
  if ((await lockRequest(tx, actor, id)).status !== 'approved') return [];
  const text = undoneText[actor.language];
  const request = await recordVerdict(tx, actor, id, { decision: 'cancelled', comment: text });
  const { employeeId, date: workday, annulTimes: times } = request;
  const added = await tx
    .select({ id: punches.id, at: punches.at })
    .from(punches)
    .where(and(eq(punches.employeeId, employeeId), eq(punches.requestId, id), not(isAnnulled)));
  const placed = added.map((punch) => ({ ...punch, at: punch.at.getTime(), employeeId, workday }));
  await annulPunches(tx, actor, placed, text);
  if (times.length === 0) return [];
  const again = { type: 'correction', times, reasonCode: 'other', text } as const;
  return (await fileApproved(tx, actor, request, again)).added;
}

/** It returns the punches that come back, for the caller to append last. */
async function undoDay(
  tx: HoursTransaction,
  actor: Actor,
  treated: typeof dayTreatments.$inferSelect,
) {
  const { stepId, employeeId, date, kind, requestIds, movedPunch } = treated;
  const { rowCount } = await tx
    .update(dayTreatments)
    .set({ undoneAt: new Date(actor.now) })
    .where(
      and(
        eq(dayTreatments.stepId, stepId),
        eq(dayTreatments.employeeId, employeeId),
        eq(dayTreatments.date, date),
        isNull(dayTreatments.undoneAt),
      ),
    );
  if (!rowCount) return [];
  const restored: AddedPunch[] = [];
  for (const id of requestIds) restored.push(...(await takeBackRequest(tx, actor, id)));
  if (movedPunch) {
    const back = { date: movedPunch.from, reason: undoneText[actor.language] };
    await moveIn(tx, actor, movedPunch.punchId, back);
  }
  if (kind === 'check' || kind === 'ask') {
    const action = kind === 'check' ? 'reopened' : 'cancelled';
    await logChanges(tx, actor, [{ ...dayEntry(treated), action }]);
  }
  return restored;
}

export async function undoTreatment(
  context: Context,
  actor: Actor,
  stepId: string,
): Promise<StepOutcome> {
  const { db } = context;
  const treated = await db
    .select()
    .from(dayTreatments)
    .where(and(eq(dayTreatments.stepId, stepId), eq(dayTreatments.accountId, actor.accountId)))
    .orderBy(desc(dayTreatments.date));
  if (treated.length === 0) throw new Refusal('access_denied');
  await reachOwners(db, actor, treated);
  const refused = await hoursTransaction(context, actor, async (tx) => {
    await awaitOtherFilings(tx, ownersOf(treated));
    const restored: AddedPunch[] = [];
    const refusals = await refusalsAmong(actor, treated, async (day) =>
      restored.push(...(await inSavepoint(tx, () => undoDay(tx, actor, day)))),
    );
    await appendPunches(tx, actor, restored);
    return refusals;
  });
  return { days: await readRows(db, actor, withNeighbours(treated)), refused };
}
