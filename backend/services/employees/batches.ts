import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { moveManyEmployees } from '@prumo/core/contracts/employees/batches';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { assertChoosable, assertOwnStaff } from './checks';
import { inviteEmployees } from './invite';
import { moveEmployees } from './move';

export const moveMany = (
  context: Context,
  actor: Actor,
  {
    employeeIds,
    teamId,
    shiftId,
    agreementId,
    effectiveFrom = actor.today,
    reason,
  }: BodyOf<typeof moveManyEmployees>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const move = { teamId: teamId ?? undefined, shiftId: shiftId ?? undefined, agreementId };
    await assertOwnStaff(tx, actor, employeeIds);
    await assertChoosable(tx, actor, move);
    const moves = new Map(employeeIds.map((id) => [id, move]));
    return { moved: await moveEmployees(tx, actor, moves, effectiveFrom, reason) };
  });

export const inviteMany = ({ db }: Context, actor: Actor, employeeIds: string[]) =>
  db.transaction(async (tx) => {
    await assertOwnStaff(tx, actor, employeeIds);
    return { invited: await inviteEmployees(tx, actor, employeeIds) };
  });
