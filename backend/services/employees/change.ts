import type { Employee, employeeEndpoints } from '@prumo/core/contracts/employees';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { and, eq } from 'drizzle-orm';
import { lockClosing } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { employees } from '../../models/people';
import type { Actor } from '../actor';
import { withdrawCodes } from '../auth/one-time-codes';
import type { Context } from '../context';
import { appendRecords } from '../ledger/records';
import { editEntries, fieldChanges, logChanges } from '../log-changes';
import { assertChoosable, refuseDuplicateEmployee } from './checks';
import { changeTrackedDays, lastDayAfter } from './employment-dates';
import { employeeRecord, pinHashOf } from './identifiers';
import { inviteEmployees } from './invite';
import { syncMembership } from './membership';
import { moveEmployees } from './move';
import { readEmployee } from './read';

type EmployeeChange = BodyOf<typeof employeeEndpoints.update>;

function ledgerRecordsOf(before: Employee, after: Employee) {
  if (before.active !== after.active)
    return [employeeRecord(after.active ? 'added' : 'removed', after)];
  // The AFD knows people by CPF, so to it a corrected CPF is another person.
  if (before.cpf !== after.cpf)
    return [employeeRecord('removed', before), employeeRecord('added', after)];
  return before.name !== after.name || before.pis !== after.pis
    ? [employeeRecord('changed', after)]
    : [];
}

const HIDDEN = '••••';

function logEntriesOf(before: Employee, after: Employee, { pin }: EmployeeChange) {
  const { id, name, cpf, pis, registration, email, role, positionTitle } = after;
  const { hiredOn, trackedFrom, terminatedOn, active } = after;
  const changes = {
    ...fieldChanges(before, { name, cpf, pis, registration, email, role, positionTitle }),
    ...fieldChanges(before, { hiredOn, trackedFrom, terminatedOn, active }),
  };
  const secretChange = (had: unknown, has: unknown) => ({
    from: had ? HIDDEN : null,
    to: has ? HIDDEN : null,
  });
  if (pin || before.hasPin !== after.hasPin) changes.pin = secretChange(before.hasPin, pin);
  if (before.nfcTagId !== after.nfcTagId)
    changes.nfcTagId = secretChange(before.nfcTagId, after.nfcTagId);
  return editEntries(
    { subject: 'employee', subjectId: id, subjectName: name, employeeId: id },
    changes,
  );
}

/** A link sent to the old address must not open the employment. */
async function redirectInvite(tx: Transaction, actor: Actor, id: string) {
  await withdrawCodes(tx, 'invite', [id]);
  await inviteEmployees(tx, actor, [id]);
}

export const changeEmployee = (
  context: Context,
  actor: Actor,
  id: string,
  change: EmployeeChange,
) =>
  context.db.transaction(async (tx) => {
    const { pin, teamId, shiftId, effectiveFrom = actor.today, ...columns } = change;
    const isThem = and(eq(employees.id, id), eq(employees.companyId, actor.companyId));
    await lockClosing(tx, actor.companyId, 'shared');
    await tx.select({ id: employees.id }).from(employees).where(isThem).for('no key update');
    const before = await readEmployee(tx, actor, id);
    await assertChoosable(tx, actor, change, before);

    await tx
      .update(employees)
      .set({
        ...columns,
        terminatedOn: lastDayAfter(before, change),
        pinHash: pinHashOf(context, actor.companyId, id, pin),
      })
      .where(isThem)
      .catch(refuseDuplicateEmployee);
    await moveEmployees(tx, actor, [id], { teamId, shiftId, effectiveFrom });
    if (change.email !== undefined && change.email !== before.email)
      await redirectInvite(tx, actor, id);

    const after = await readEmployee(tx, actor, id);
    await changeTrackedDays(tx, actor, before, after);
    await syncMembership(tx, actor, after);
    await logChanges(tx, actor, logEntriesOf(before, after, change));
    await appendRecords(tx, actor, ledgerRecordsOf(before, after));
    return after;
  });
