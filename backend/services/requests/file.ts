import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import { reachOf } from '@prumo/core/rules/access';
import { addDays } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isAnyOf } from '../../data/bulk';
import { refuseConflicts } from '../../data/errors';
import { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { logChanges } from '../change-log/write';
import { reachEmployee } from '../reach';
import { hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import {
  assertDatesUsable,
  assertNotAskedBefore,
  assertTimesInOrder,
  type RequestedChange,
} from './checks';
import { appendPunches, assertCorrectable, onItsWorkday } from './corrections';
import { requestEntry } from './log-entries';
import { decideIn } from './review';
import { readRequest } from './read';
import { chooseReason } from './reasons/choose';

type EmployeeRow = typeof employees.$inferSelect;

async function checked(
  tx: HoursTransaction,
  actor: Actor,
  employee: EmployeeRow,
  draft: RequestDraft,
) {
  const isCorrection = draft.type === 'correction';
  const given: RequestedChange = {
    ...draft,
    ...(await chooseReason(tx, actor, draft)),
    companyId: actor.companyId,
    employeeId: employee.id,
    endDate: draft.endDate ?? draft.date,
  };
  const asked = isCorrection ? await onItsWorkday(tx, actor, given) : given;
  await assertDatesUsable(tx, asked, employee);
  await (isCorrection ? assertCorrectable : assertTimesInOrder)(tx, actor, asked);
  await assertNotAskedBefore(tx, asked);
  return asked;
}

/** An edited draft is no repeat: answering it with the first would say that the edits were filed. */
function asksTheSame(known: typeof requests.$inferSelect, draft: RequestDraft) {
  const fields = ['type', 'times', 'annulPunchIds', 'reasonCode', 'text'] as const;
  // A correction may have been moved to the workday of its eve.
  const dates = draft.type === 'correction' ? [known.date, addDays(known.date, 1)] : [known.date];
  return dates.includes(draft.date) && fields.every((name) => isEqual(known[name], draft[name]));
}

/** One person's requests are filed in turn, so that two at once cannot overlap. */
export const awaitOtherFilings = (tx: HoursTransaction, employeeIds: string[]) =>
  tx
    .select({ id: employees.id })
    .from(employees)
    .where(isAnyOf(employees.id, employeeIds))
    .orderBy(employees.id)
    .for('no key update');

/** It returns an approved correction's new punches, for the caller to append last. */
export async function fileIn(tx: HoursTransaction, actor: Actor, draft: RequestDraft) {
  if (draft.approve && !reachOf(actor.role, 'hours:change')) throw new Refusal('access_denied');
  const employeeId = draft.employeeId ?? actor.employeeId;
  if (!employeeId) throw new Refusal('request_needs_employee', { field: 'employeeId' });
  const employee = await reachEmployee(tx, actor, employeeId);
  await awaitOtherFilings(tx, [employeeId]);

  // Before any rule, or a retry after a lost reply would be refused for overlapping itself.
  const [known] = await tx.select().from(requests).where(eq(requests.id, draft.id));
  if (known?.authorId === actor.accountId && known.employeeId === employeeId) {
    if (!asksTheSame(known, draft)) throw new Refusal('id_reused', { field: 'id' });
    return { request: await readRequest(tx, actor, known.id), added: [] };
  }

  await tx
    .insert(requests)
    .values({
      ...draft,
      ...(await checked(tx, actor, employee, draft)),
      status: 'pending',
      authorId: actor.accountId,
      filedByName: employeeId === actor.employeeId ? null : actor.name,
      createdAt: new Date(actor.now),
    })
    .catch(refuseConflicts({ requests_pkey: ['id_reused', 'id'] }));
  const request = await readRequest(tx, actor, draft.id);
  await logChanges(tx, actor, [
    { ...requestEntry(request), action: 'created', reason: request.text },
  ]);
  return draft.approve
    ? decideIn(tx, actor, request.id, { decision: 'approved' })
    : { request, added: [] };
}

export const fileRequest = (context: Context, actor: Actor, draft: RequestDraft) =>
  hoursTransaction(context, actor, async (tx) => {
    const { request, added } = await fileIn(tx, actor, draft);
    await appendPunches(tx, actor, added);
    return request;
  });
