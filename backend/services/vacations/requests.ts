import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Review } from '@prumo/core/contracts/requests/requests';
import type { askForVacation } from '@prumo/core/contracts/vacations/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { assertNotOwnHours } from '../reach';
import { entryFor, insertVacation, lockVacation, saveVacation } from './write';

export const requestVacation = (
  context: Context,
  actor: Actor,
  asked: BodyOf<typeof askForVacation>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const { employeeId } = actor;
    if (!employeeId) throw new Refusal('vacation_needs_employee');
    if (asked.start <= actor.today) throw new Refusal('vacation_not_ahead', { field: 'start' });
    return insertVacation(tx, actor, {
      ...asked,
      employeeId,
      status: 'planned',
      requestStatus: 'pending',
    });
  });

export const decideVacation = (context: Context, actor: Actor, id: string, review: Review) =>
  hoursTransaction(context, actor, async (tx) => {
    const { decision, comment = null } = review;
    const before = await lockVacation(tx, actor, id);
    await assertNotOwnHours(tx, actor, before.employeeId);
    if (before.requestStatus !== 'pending') throw new Refusal('request_not_pending');
    const outcome = decision === 'approved' ? { status: decision } : { active: false };
    const after = {
      ...before,
      ...outcome,
      requestStatus: decision,
      reviewerName: actor.name,
      comment,
    };
    return saveVacation(tx, actor, before, after, [
      { ...entryFor(after), action: decision, reason: comment },
    ]);
  });

export const withdrawVacation = (context: Context, actor: Actor, id: string) =>
  hoursTransaction(context, actor, async (tx) => {
    const before = await lockVacation(tx, actor, id);
    if (before.requestStatus !== 'pending') throw new Refusal('request_not_pending');
    const after = { ...before, active: false, requestStatus: 'cancelled' } as const;
    return saveVacation(tx, actor, before, after, [{ ...entryFor(after), action: 'cancelled' }]);
  });
