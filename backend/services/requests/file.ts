import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import { reachOf } from '@prumo/core/rules/access';
import { addDays } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { logChanges } from '../change-log/write';
import { hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { lockPerson } from '../schedules/people';
import { assertDatesUsable, assertNotAskedBefore, assertTimesInOrder } from './checks';
import { appendPunches, assertCorrectable, onTheirWorkdays } from './corrections';
import { requestEntry } from './log-entries';
import { decideIn } from './review';
import { readRequest, readRequests } from './read';
import { withReasons } from './reasons/choose';

export type PersonsDraft = RequestDraft & { employeeId: string };

async function checkDrafts(tx: HoursTransaction, actor: Actor, drafts: PersonsDraft[]) {
  const given = (await withReasons(tx, actor, drafts)).map((draft) => ({
    ...draft,
    endDate: draft.endDate ?? draft.date,
  }));
  const { asked, corrections } = await onTheirWorkdays(tx, actor, given);
  await assertDatesUsable(tx, actor, asked);
  await assertCorrectable(tx, actor, corrections);
  await assertTimesInOrder(tx, actor, asked);
  await assertNotAskedBefore(tx, asked);
  return asked;
}

/**
 * Files any number of drafts in the same few statements. They must not overlap each other, and the
 * caller has locked their people, so that two filings at once cannot overlap either. It returns
 * approved corrections' new punches, for the caller to append last.
 */
export async function fileIn(
  tx: HoursTransaction,
  actor: Actor,
  drafts: PersonsDraft[],
  { approve }: Pick<RequestDraft, 'approve'>,
) {
  if (drafts.length === 0) return { requests: [], added: [] };
  const rows = (await checkDrafts(tx, actor, drafts)).map((asked) => ({
    ...asked,
    companyId: actor.companyId,
    status: 'pending' as const,
    authorId: actor.accountId,
    filedByName: asked.employeeId === actor.employeeId ? null : actor.name,
    createdAt: new Date(actor.now),
  }));
  const stored = await tx
    .insert(requests)
    .values(rows)
    .returning()
    .catch(refuseConflicts({ requests_pkey: ['id_reused', 'id'] }));
  const filed = await readRequests(
    tx,
    actor,
    stored.map(({ id }) => id),
  );
  await logChanges(
    tx,
    actor,
    filed.map((one) => ({ ...requestEntry(one), action: 'created', reason: one.text })),
  );
  return approve
    ? decideIn(tx, actor, stored, { decision: 'approved' })
    : { requests: filed, added: [] };
}

/** An edited draft is no repeat: answering it with the first would say that the edits were filed. */
function asksTheSame(known: typeof requests.$inferSelect, draft: RequestDraft) {
  const fields = ['type', 'times', 'annulPunchIds', 'reasonCode', 'text'] as const;
  // A correction may have been moved to the workday of its eve.
  const dates = draft.type === 'correction' ? [known.date, addDays(known.date, 1)] : [known.date];
  return dates.includes(draft.date) && fields.every((name) => isEqual(known[name], draft[name]));
}

export const fileRequest = (context: Context, actor: Actor, draft: RequestDraft) =>
  hoursTransaction(context, actor, async (tx) => {
    if (draft.approve && !reachOf(actor.role, 'hours:change')) throw new Refusal('access_denied');
    const employeeId = draft.employeeId ?? actor.employeeId;
    if (!employeeId) throw new Refusal('request_needs_employee', { field: 'employeeId' });
    await lockPerson(tx, actor, employeeId);

    // Before any rule, or a retry after a lost reply would be refused for overlapping itself.
    const [known] = await tx.select().from(requests).where(eq(requests.id, draft.id));
    if (known?.authorId === actor.accountId && known.employeeId === employeeId) {
      if (!asksTheSame(known, draft)) throw new Refusal('id_reused', { field: 'id' });
      return readRequest(tx, actor, known.id);
    }

    const filed = await fileIn(tx, actor, [{ ...draft, employeeId }], draft);
    await appendPunches(tx, actor, filed.added);
    return onlyRow(filed.requests);
  });
