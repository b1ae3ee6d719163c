import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { memberships, sessions } from '../../models/auth';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { assertAnAdminRemains } from '../auth/membership';
import { revokeWhere } from '../auth/revocations';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';
import { withdrawInvites } from './invite';
import { placementTimeline } from './placements';
import { readEmployee } from './read';

/** Parts an employment from the account that opens it. The punches and the history stay. */
export const unlinkLogin = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    await placementTimeline.lock(tx, actor, [id]);
    const { authUserId, login, name, email: typed } = await readEmployee(tx, actor, id);
    if (!authUserId || !login) throw new Refusal('no_login');

    const isLink = eq(memberships.employeeId, id);
    if (authUserId === actor.accountId) {
      // An admin who unlinks their own account goes on as an admin who is not an employee.
      await tx.update(memberships).set({ employeeId: null }).where(isLink);
    } else {
      await tx.delete(memberships).where(isLink);
      await revokeWhere(
        tx,
        and(eq(sessions.accountId, authUserId), eq(sessions.companyId, actor.companyId)),
      );
    }
    await assertAnAdminRemains(tx, actor.companyId);

    // Otherwise receipts and the next invite would go on reaching the account's owner.
    const email = typed === login.email ? null : typed;
    await tx.update(employees).set({ email }).where(eq(employees.id, id));
    await withdrawInvites(tx, [id]);
    const changes = {
      login: { from: login.email ?? login.name, to: null },
      ...fieldChanges({ email: typed }, { email }),
    };
    const entry = {
      subject: 'employee',
      subjectId: id,
      subjectName: name,
      employeeId: id,
    } as const;
    await logChanges(tx, actor, editEntries(entry, changes));
    return readEmployee(tx, actor, id);
  });
