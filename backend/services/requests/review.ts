import type { Answer } from '@prumo/core/contracts/endpoint';
import type {
  RequestStatus,
  Review,
  reviewRequests,
} from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { onlyRow } from '../../data/errors';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { logChanges } from '../change-log/write';
import { assertNotOwnHours } from '../reach';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { publish } from '../events';
import { ownersOf } from '../schedules/people';
import { assertDatesUsable, daysOf } from './checks';
import { appendPunches, punchesCorrectedBy } from './corrections';
import { requestEntry } from './log-entries';
import { annulPunches } from './punch-reviews';
import { assertAllInReach, lockRequest, readRequest, readRequests } from './read';
import { isCallersRequest, type StoredRequest } from './view';

interface Verdict {
  decision: Exclude<RequestStatus, 'pending'>;
  comment?: string | null;
}

export async function recordVerdict(
  tx: HoursTransaction,
  actor: Actor,
  on: StoredRequest[],
  { decision, comment = null }: Verdict,
) {
  const ids = on.map(({ id }) => id);
  await tx
    .update(requests)
    .set({
      status: decision,
      comment,
      reviewerId: actor.accountId,
      reviewerName: actor.name,
      reviewedAt: new Date(actor.now),
    })
    .where(isAnyOf(requests.id, ids));
  const decided = await readRequests(tx, actor, ids);
  // A correction changes its day through the punches that it adds and annuls.
  const leaves = decided.filter(({ type }) => decision !== 'rejected' && type !== 'correction');
  await changeHours(tx, actor, {
    days: leaves.map(daysOf),
    log: decided.map((one) => ({ ...requestEntry(one), action: decision, reason: comment })),
  });
  await publish(
    tx,
    'requestDecided',
    ids.map((requestId) => ({ requestId, decision })),
  );
  return decided;
}

/** The caller has locked them. It returns the corrections' new punches, for the caller to append last. */
export async function decideIn(
  tx: HoursTransaction,
  actor: Actor,
  pending: StoredRequest[],
  review: Review,
) {
  await assertNotOwnHours(tx, actor, ownersOf(pending));
  if (pending.some(({ status }) => status !== 'pending')) throw new Refusal('request_not_pending');
  const isApproval = review.decision === 'approved';
  if (isApproval) await assertDatesUsable(tx, actor, pending);
  const { annulled, added } = await punchesCorrectedBy(tx, actor, isApproval ? pending : []);
  const decided = await recordVerdict(tx, actor, pending, review);
  await annulPunches(tx, actor, annulled);
  return { requests: decided, added };
}

export const decideRequest = (context: Context, actor: Actor, id: string, review: Review) =>
  hoursTransaction(context, actor, async (tx) => {
    const decided = await decideIn(tx, actor, [await lockRequest(tx, actor, id)], review);
    await appendPunches(tx, actor, decided.added);
    return onlyRow(decided.requests);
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
    return onlyRow(await recordVerdict(tx, actor, [request], { decision: 'cancelled', comment }));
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
