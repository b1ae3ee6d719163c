import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { and, eq } from 'drizzle-orm';
import { assertCodesDistinct } from '../../data/payroll-codes';
import { assertArrivedBy } from '../../data/transfers';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { appendRecords } from '../ledger/records';
import { notingWithdrawals } from './badges/withdrawals';
import { assertChoosable, refuseDuplicateEmployee } from './checks';
import { ledgerRecordsOf, logEntriesOf } from './edit-trail';
import { assertBornBeforeHiring, lastDayAfter, trackedDaysChanged } from './employment-dates';
import { pinHashOf } from './identifiers';
import { inviteEmployees, withdrawInvites } from './invite';
import { assertKeySparesAdmins, syncMembership } from '../auth/membership';
import { addChange } from '../timelines/add';
import { moved } from './move';
import { placementTimeline, splitPlacement } from './placements';
import { readEmployee } from './read';

type EmployeeChange = BodyOf<typeof employeeEndpoints.update>;

/** It returns the ledger's records, for the caller to append last. */
export async function editEmployee(
  context: Context,
  tx: HoursTransaction,
  actor: Actor,
  id: string,
  change: EmployeeChange,
) {
  const [move, { pin, effectiveFrom = actor.today, reason, ...columns }] = splitPlacement(change);
  const isThem = and(eq(employees.id, id), eq(employees.companyId, actor.companyId));
  await placementTimeline.lock(tx, actor, [id]);
  const before = await readEmployee(tx, actor, id);
  await assertChoosable(tx, actor, change, before);

  await notingWithdrawals(context, tx, actor, [id], () =>
    tx
      .update(employees)
      .set({
        ...columns,
        terminatedOn: lastDayAfter(before, change),
        pinHash: pinHashOf(context, actor.companyId, id, pin),
      })
      .where(isThem)
      .catch(refuseDuplicateEmployee),
  );
  await addChange(tx, actor, placementTimeline, id, {
    from: effectiveFrom,
    reason,
    edit: (placement) => moved(placement, move),
  });
  if (change.email !== undefined && change.email !== before.email) {
    await withdrawInvites(tx, [id]);
    await inviteEmployees(tx, actor, [id]);
  }

  const after = await readEmployee(tx, actor, id);
  if (change.birthDate ?? change.hiredOn) assertBornBeforeHiring(after);
  await changeHours(tx, actor, {
    days: await trackedDaysChanged(tx, actor, before, after),
    log: logEntriesOf(before, after, pin),
  });
  if (after.registration !== before.registration)
    await assertCodesDistinct(tx, actor.companyId, [id], 'registration');
  if (after.role !== before.role || after.email !== before.email)
    assertKeySparesAdmins(actor, before.role, after.role);
  await syncMembership(tx, actor, after);
  return { employee: after, records: ledgerRecordsOf(before, after) };
}

export const changeEmployee = (
  context: Context,
  actor: Actor,
  id: string,
  change: EmployeeChange,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const { employee, records } = await editEmployee(context, tx, actor, id, change);
    if (employee.terminatedOn) assertArrivedBy(employee, employee.terminatedOn, 'terminatedOn');
    await appendRecords(tx, actor, records);
    return employee;
  });
