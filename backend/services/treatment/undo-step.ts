import { Refusal } from '@prumo/core/contracts/refusal';
import type { StepOutcome } from '@prumo/core/contracts/treatment/treatment';
import { and, desc, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { isAmongDays } from '../../data/persons-days';
import { isAnnulled } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import { logChanges } from '../change-log/write';
import type { Context } from '../context';
import { hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { fileIn } from '../requests/file';
import { moveIn } from '../requests/move-punch';
import { annulPunches } from '../requests/punch-reviews';
import { lockRequests } from '../requests/read';
import { recordVerdict } from '../requests/review';
import type { StoredRequest } from '../requests/view';
import { lockPeople, ownersOf } from '../schedules/people';
import { draftOn } from './apply-fixes';
import { readRows, withNeighbours } from './describe';
import { exceptRefused } from './except-refused';
import { dayEntry } from './log-entries';

type Treated = typeof dayTreatments.$inferSelect;

const undoneText = {
  pt: 'Desfeito no tratamento do ponto.',
  en: 'Undone in the treatment grid.',
};

async function findPunchesAddedBy(tx: HoursTransaction, requests: StoredRequest[]) {
  const corrections = requests.filter(({ type }) => type === 'correction');
  const { id, at, employeeId, requestId } = punches;
  const ids = corrections.map((request) => request.id);
  const rows = await tx
    .select({ id, at, employeeId, requestId })
    .from(punches)
    .where(
      and(isAnyOf(employeeId, ownersOf(corrections)), isAnyOf(requestId, ids), not(isAnnulled)),
    );
  return corrections.flatMap((request) =>
    rows
      .filter((punch) => punch.requestId === request.id)
      .map((punch) => ({ ...punch, at: punch.at.getTime(), workday: request.date })),
  );
}

/** The ledger keeps everything: an added punch is annulled, and an annulled one is added again. */
async function takeBackRequests(tx: HoursTransaction, actor: Actor, ids: string[]) {
  const text = undoneText[actor.language];
  const standing = (await lockRequests(tx, actor, ids)).filter((one) => one.status === 'approved');
  const verdict = { decision: 'cancelled', comment: text } as const;
  const cancelled = await recordVerdict(tx, actor, standing, verdict);
  const added = await findPunchesAddedBy(tx, standing);
  await annulPunches(
    tx,
    actor,
    added.map((punch) => ({ ...punch, reason: text })),
  );
  const again = cancelled
    .filter(({ annulTimes }) => annulTimes.length > 0)
    .map((request) => draftOn(request, { times: request.annulTimes, reasonCode: 'other', text }));
  return (await fileIn(tx, actor, again, { approve: true })).added;
}

/** It returns the punches that come back, for the caller to append last. */
async function undoDays(tx: HoursTransaction, actor: Actor, stepId: string, days: Treated[]) {
  await tx
    .update(dayTreatments)
    .set({ undoneAt: new Date(actor.now) })
    .where(and(eq(dayTreatments.stepId, stepId), isAmongDays(dayTreatments, days)));
  const reason = undoneText[actor.language];
  for (const { movedPunch: moved } of days) {
    if (moved) await moveIn(tx, actor, moved.punchId, { date: moved.from, reason });
  }
  await logChanges(
    tx,
    actor,
    days
      .filter(({ kind }) => kind === 'check' || kind === 'ask')
      .map((day) => dayEntry(day, day.kind === 'check' ? 'reopened' : 'cancelled')),
  );
  return takeBackRequests(
    tx,
    actor,
    days.flatMap(({ requestIds }) => requestIds),
  );
}

const selectOwnStep = (tx: HoursTransaction, { accountId }: Actor, stepId: string) =>
  tx
    .select()
    .from(dayTreatments)
    .where(and(eq(dayTreatments.stepId, stepId), eq(dayTreatments.accountId, accountId)))
    .orderBy(desc(dayTreatments.date));

export async function undoTreatment(
  context: Context,
  actor: Actor,
  stepId: string,
): Promise<StepOutcome> {
  const { treated, refused } = await hoursTransaction(context, actor, async (tx) => {
    const treated = await selectOwnStep(tx, actor, stepId);
    if (treated.length === 0) throw new Refusal('access_denied');
    // Read again under the people's locks, so that two undoings at once take it back once.
    await lockPeople(tx, actor, ownersOf(treated));
    const standing = (await selectOwnStep(tx, actor, stepId)).filter(({ undoneAt }) => !undoneAt);
    const undo = (some: Treated[]) => undoDays(tx, actor, stepId, some);
    return { treated, refused: await exceptRefused(tx, actor, standing, undo) };
  });
  return { days: await readRows(context.db, actor, withNeighbours(treated)), refused };
}
