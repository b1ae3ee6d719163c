import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { assertCodesDistinct } from '../../../data/payroll-codes';
import { memberships } from '../../../models/auth';
import { employees } from '../../../models/employees';
import { notingWithdrawals } from '../badges/withdrawals';
import { refuseDuplicateEmployee } from '../checks';
import { ledgerRecordsOf, logEntriesOf } from '../edit-trail';
import { pinHashOf } from '../identifiers';
import { withdrawInvites } from '../invite';
import { assertAnAdminRemains, assertKeySparesAdmins } from '../../auth/membership';
import { moveEmployees } from '../move';
import { changeHours, type HoursTransaction } from '../../hours/change-hours';
import type { StoredEmployee } from './plan/directory';
import type { ImportContext, RowStep } from './plan/step';

export type Edit = RowStep & { person: StoredEmployee };

async function writeColumns(tx: Transaction, { context, actor }: ImportContext, edits: Edit[]) {
  const rows = edits.map(({ id, changes: { pin, ...changes }, position }) => ({
    ...changes,
    id,
    positionId: position?.id,
    pinHash: pinHashOf(context, actor.companyId, id, pin),
  }));
  const given = sql`json_to_recordset(${JSON.stringify(rows)}::json) as given(id uuid, name text,
    registration text, pis text, email text, role text, "positionId" uuid, "hiredOn" date,
    "trackedFrom" date, "pinHash" text, "nfcTagId" text, "birthDate" date, sex text)`;
  // PostgreSQL checks uniqueness row by row, so a value that changes hands is first set free.
  await tx.execute(sql`update ${employees} stored set
      registration = case when given.registration is null then stored.registration else stored.id::text end,
      pis = case when given.pis is null then stored.pis end,
      email = case when given.email is null then stored.email end,
      nfc_tag_id = case when given."nfcTagId" is null then stored.nfc_tag_id end
    from ${given} where stored.id = given.id
      and num_nonnulls(given.registration, given.pis, given.email, given."nfcTagId") > 0`);
  await tx.execute(sql`update ${employees} stored set
      name = coalesce(given.name, stored.name),
      registration = coalesce(given.registration, stored.registration),
      pis = coalesce(given.pis, stored.pis),
      email = coalesce(given.email, stored.email),
      role = coalesce(given.role, stored.role),
      position_id = coalesce(given."positionId", stored.position_id),
      hired_on = coalesce(given."hiredOn", stored.hired_on),
      tracked_from = coalesce(given."trackedFrom", stored.tracked_from),
      birth_date = coalesce(given."birthDate", stored.birth_date),
      sex = coalesce(given.sex, stored.sex),
      pin_hash = coalesce(given."pinHash", stored.pin_hash),
      nfc_tag_id = coalesce(given."nfcTagId", stored.nfc_tag_id)
    from ${given} where stored.id = given.id`);
}

async function passRolesToAccounts(tx: Transaction, companyId: string, ids: string[]) {
  if (ids.length === 0) return;
  await tx
    .update(memberships)
    .set({ role: sql`${employees.role}` })
    .from(employees)
    .where(and(eq(memberships.employeeId, employees.id), isAnyOf(employees.id, ids)));
  await assertAnAdminRemains(tx, companyId);
}

/** Does for many people what editing one does. It returns the ledger's records, to append last. */
export async function updatePeople(tx: HoursTransaction, importing: ImportContext, edits: Edit[]) {
  if (edits.length === 0) return [];
  const { context, actor, effectiveFrom } = importing;
  const { companyId } = actor;
  const idsOf = (holds: (edit: Edit) => unknown) => edits.filter(holds).map(({ id }) => id);
  for (const { person, changes } of edits) {
    if (changes.role ?? changes.email) assertKeySparesAdmins(actor, person.role, changes.role);
  }

  const rebadged = idsOf(({ changes }) => changes.pin ?? changes.nfcTagId);
  await notingWithdrawals(context, tx, actor, rebadged, () =>
    writeColumns(tx, importing, edits).catch(refuseDuplicateEmployee),
  );
  const renumbered = idsOf(({ changes }) => changes.registration);
  await assertCodesDistinct(tx, companyId, renumbered, 'registration');
  await withdrawInvites(
    tx,
    idsOf(({ changes }) => changes.email),
  );
  await passRolesToAccounts(
    tx,
    companyId,
    idsOf(({ changes }) => changes.role),
  );
  const moves = edits
    .filter(({ team, shift, agreement, changes }) => team ?? shift ?? agreement ?? changes.regime)
    .map(({ id, team, shift, agreement, changes: { regime } }) => {
      const move = { teamId: team?.id, shiftId: shift?.id, agreementId: agreement?.id, regime };
      return [id, move] as const;
    });
  await moveEmployees(tx, actor, new Map(moves), effectiveFrom);
  // Age and sex decide some of a day's warnings.
  const resettled = idsOf(
    ({ changes }) => changes.hiredOn ?? changes.trackedFrom ?? changes.birthDate ?? changes.sex,
  );

  const trail = edits.map(({ person, changes, position }) => {
    const before = { ...person, hasPin: person.pinHash !== null };
    const after = { ...before, ...changes, positionTitle: position?.name ?? before.positionTitle };
    return {
      entries: logEntriesOf(before, after, changes.pin),
      records: ledgerRecordsOf(before, after),
    };
  });
  await changeHours(tx, actor, {
    // The plan has refused, row by row, the new dates that reach a closed month or the author.
    days: [{ employeeIds: resettled, from: EARLIEST_DATE, closedMonths: 'skip', ownAllowed: true }],
    log: trail.flatMap(({ entries }) => entries),
  });
  return trail.flatMap(({ records }) => records);
}
