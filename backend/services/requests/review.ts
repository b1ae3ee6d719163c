import type { Answer } from '@prumo/core/contracts/endpoint';
import type {
  RequestStatus,
  Review,
  reviewRequests,
} from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq } from 'drizzle-orm';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { logChanges } from '../change-log/write';
import { assertNotOwnHours, reachEmployee } from '../reach';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { publish } from '../events';
import { assertDatesUsable, daysOf } from './checks';
import { appendPunches, applyCorrection } from './corrections';
import { requestEntry } from './log-entries';
import { assertAllInReach, lockRequest, readRequest } from './read';
import { isCallersRequest } from './view';

interface Verdict {
  decision: Exclude<RequestStatus, 'pending'>;
  comment?: string | null;
}

export async function recordVerdict(
  tx: HoursTransaction,
  actor: Actor,
  id: string,
  verdict: Verdict,
) {
  const { decision, comment = null } = verdict;
  await tx
    .update(requests)
    .set({
      status: decision,
      comment,
      reviewerId: actor.accountId,
      reviewerName: actor.name,
      reviewedAt: new Date(actor.now),
    })
    .where(eq(requests.id, id));
  const request = await readRequest(tx, actor, id);
  // A correction changes its day through the punches that it adds and annuls.
  const changesLeave = decision !== 'rejected' && request.type !== 'correction';
  await changeHours(tx, actor, {
    days: changesLeave ? [daysOf(request)] : [],
    log: [{ ...requestEntry(request), action: decision, reason: comment }],
  });
  await publish(tx, 'requestDecided', [{ requestId: id, decision }]);
  return request;
}

/** It returns a correction's new punches, for the caller to append last. */
export async function decideIn(tx: HoursTransaction, actor: Actor, id: string, review: Review) {
  const request = await lockRequest(tx, actor, id);
  await assertNotOwnHours(tx, actor, request.employeeId);
  if (request.status !== 'pending') throw new Refusal('request_not_pending');
  const approved = review.decision === 'approved';
  if (approved) {
    await assertDatesUsable(tx, request, await reachEmployee(tx, actor, request.employeeId));
  }
  const decided = await recordVerdict(tx, actor, id, review);
  const corrects = approved && request.type === 'correction';
  return { request: decided, added: corrects ? await applyCorrection(tx, actor, request) : [] };
}

export const decideRequest = (context: Context, actor: Actor, id: string, review: Review) =>
  hoursTransaction(context, actor, async (tx) => {
    const { request, added } = await decideIn(tx, actor, id, review);
    await appendPunches(tx, actor, added);
    return request;
  });

/** A transaction each, so that one refusal does not undo the others. */
export async function decideRequests(
  context: Context,
  actor: Actor,
  ids: string[],
  review: Review,
) {
  await assertAllInReach(context.db, actor, ids);
  const outcome: Answer<typeof reviewRequests> = { reviewedIds: [], refused: [] };
  for (const id of new Set(ids)) {
    try {
      await decideRequest(context, actor, id, review);
      outcome.reviewedIds.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.refused.push({ id, ...error.bodyIn(actor.language) });
    }
  }
  return outcome;
}

export const revokeApproval = (context: Context, actor: Actor, id: string, comment: string) =>
  hoursTransaction(context, actor, async (tx) => {
    const request = await lockRequest(tx, actor, id);
    await assertNotOwnHours(tx, actor, request.employeeId);
    if (request.status !== 'approved' || request.type === 'correction') {
      throw new Refusal('request_not_revocable');
    }
    return recordVerdict(tx, actor, id, { decision: 'cancelled', comment });
  });

export const withdrawRequest = (context: Context, actor: Actor, id: string) =>
  hoursTransaction(context, actor, async (tx) => {
    const stored = await lockRequest(tx, actor, id);
    if (!isCallersRequest(actor, stored)) throw new Refusal('access_denied');
    if (stored.status !== 'pending') throw new Refusal('request_not_pending');
    await tx.update(requests).set({ status: 'cancelled' }).where(eq(requests.id, id));
    const request = await readRequest(tx, actor, id);
    await logChanges(tx, actor, [{ ...requestEntry(request), action: 'cancelled' }]);
    return request;
  });
