import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { moveManyEmployees } from '@prumo/core/contracts/employees/batches';
import { lockClosing } from '../../data/closed-periods';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { assertChoosable, assertOwnStaff } from './checks';
import { inviteEmployees } from './invite';
import { moveEmployees } from './move';

export const moveMany = (
  { db }: Context,
  actor: Actor,
  { employeeIds, teamId, shiftId, effectiveFrom = actor.today }: BodyOf<typeof moveManyEmployees>,
) =>
  db.transaction(async (tx) => {
    const move = { teamId: teamId ?? undefined, shiftId: shiftId ?? undefined };
    await lockClosing(tx, actor.companyId, 'shared');
    await assertOwnStaff(tx, actor, employeeIds);
    await assertChoosable(tx, actor, move);
    const moves = new Map(employeeIds.map((id) => [id, move]));
    return { moved: await moveEmployees(tx, actor, moves, effectiveFrom) };
  });

export const inviteMany = ({ db }: Context, actor: Actor, employeeIds: string[]) =>
  db.transaction(async (tx) => {
    await assertOwnStaff(tx, actor, employeeIds);
    return { invited: await inviteEmployees(tx, actor, employeeIds) };
  });
