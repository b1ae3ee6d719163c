import type { Employee } from '@prumo/core/contracts/employees/employees';
import { editEntries, fieldChanges } from '../change-log/write';
import { employeeRecord } from './identifiers';

/** What the ledger and the change log follow of an employee. */
type Details = Pick<
  Employee,
  | 'id'
  | 'name'
  | 'cpf'
  | 'pis'
  | 'registration'
  | 'email'
  | 'role'
  | 'positionTitle'
  | 'hiredOn'
  | 'trackedFrom'
  | 'terminatedOn'
  | 'active'
  | 'hasPin'
  | 'nfcTagId'
> &
  Partial<Pick<Employee, 'birthDate' | 'sex'>>;

export function ledgerRecordsOf(before: Details, after: Details) {
  if (before.active !== after.active)
    return [employeeRecord(after.active ? 'added' : 'removed', after)];
  // The AFD knows people by CPF, so to it a corrected CPF is another person.
  if (before.cpf !== after.cpf)
    return [employeeRecord('removed', before), employeeRecord('added', after)];
  return before.name !== after.name || before.pis !== after.pis
    ? [employeeRecord('changed', after)]
    : [];
}

export const HIDDEN = '••••';

export function logEntriesOf(before: Details, after: Details, pin?: string | null) {
  const { id, name, cpf, pis, registration, email, role, positionTitle } = after;
  const { birthDate, sex, hiredOn, trackedFrom, terminatedOn, active } = after;
  const changes = {
    ...fieldChanges(before, { name, cpf, pis, registration, email, role, positionTitle }),
    ...fieldChanges(before, { birthDate, sex, hiredOn, trackedFrom, terminatedOn, active }),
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
