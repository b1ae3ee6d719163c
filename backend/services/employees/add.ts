import { randomUUID } from 'node:crypto';
import type { EmployeeFields } from '@prumo/core/contracts/employees/employees';
import { EARLIEST_DATE, LATEST_DATE } from '@prumo/core/time/calendar';
import { insertMany } from '../../data/bulk';
import { assertCodesDistinct } from '../../data/payroll-codes';
import { assignments, employees } from '../../models/employees';
import type { Actor } from '../actor';
import { assertKeySparesAdmins } from '../auth/membership';
import type { Context } from '../context';
import { appendRecords } from '../ledger/records';
import { randomToken } from '../secrets';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { assertChoosable, refuseDuplicateEmployee } from './checks';
import { assertBornBeforeHiring, assertStartAllowed } from './employment-dates';
import { employeeRecord, pinHashOf } from './identifiers';
import { inviteEmployees } from './invite';
import { splitPlacement } from './placements';
import { readEmployee } from './read';

export type NewEmployee = EmployeeFields & { id: string; arrivedOn?: string };

function firstAssignmentOf(person: NewEmployee) {
  const [given] = splitPlacement(person);
  const { regime = 'standard', siteIds = [], startingWeek = 1 } = given;
  const always = { effectiveFrom: EARLIEST_DATE, effectiveTo: LATEST_DATE };
  return { employeeId: person.id, ...always, ...given, regime, siteIds, startingWeek };
}

/**
 * The caller has checked the teams, shifts and positions. It returns the ledger's records, for the
 * caller to append last.
 */
export async function insertEmployees(
  context: Context,
  tx: HoursTransaction,
  actor: Actor,
  people: NewEmployee[],
) {
  const { companyId } = actor;
  for (const { role } of people) assertKeySparesAdmins(actor, role);
  const rows = people.map((person) => {
    const [, { pin, ...columns }] = splitPlacement(person);
    const pinHash = pinHashOf(context, companyId, person.id, pin);
    return { ...columns, companyId, pinHash, qrToken: randomToken() };
  });
  await insertMany(tx, employees, rows).catch(refuseDuplicateEmployee);
  await assertCodesDistinct(
    tx,
    companyId,
    rows.map(({ id }) => id),
    'registration',
  );
  await insertMany(tx, assignments, people.map(firstAssignmentOf));
  await changeHours(tx, actor, {
    days: people.flatMap(({ id, trackedFrom: from }) =>
      from ? { employeeIds: [id], from, field: 'trackedFrom', ownAllowed: true } : [],
    ),
    log: people.map(({ id, name }) => ({
      subject: 'employee',
      action: 'created',
      subjectId: id,
      subjectName: name,
      employeeId: id,
    })),
  });
  return people.map((person) => employeeRecord('added', person));
}

export const addEmployee = (context: Context, actor: Actor, fields: EmployeeFields) =>
  hoursTransaction(context, actor, async (tx) => {
    const id = randomUUID();
    assertBornBeforeHiring(fields);
    assertStartAllowed(actor.today, fields);
    await assertChoosable(tx, actor, fields);
    const records = await insertEmployees(context, tx, actor, [{ ...fields, id }]);
    await inviteEmployees(tx, actor, [id]);
    const employee = await readEmployee(tx, actor, id);
    await appendRecords(tx, actor, records);
    return employee;
  });
