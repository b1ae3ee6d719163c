import { randomUUID } from 'node:crypto';
import type { transferEmployee } from '@prumo/core/contracts/branches/branches';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { MessageCode } from '@prumo/core/contracts/messages/index';
import { Refusal } from '@prumo/core/contracts/refusal';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit/object/pick';
import { assertArrivedBy } from '../../data/transfers';
import { transfers } from '../../models/branches';
import type { LedgerRecord } from '../../models/ledger';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { insertEmployees } from '../employees/add';
import { editEmployee } from '../employees/change';
import { assertChoosable } from '../employees/checks';
import { assertStartAllowed } from '../employees/employment-dates';
import { inviteEmployees, withdrawInvites } from '../employees/invite';
import { placementTimeline } from '../employees/placements';
import { readEmployee } from '../employees/read';
import { bankPosition } from '../hours/bank/balances';
import { findSettledAfter } from '../hours/bank/settlements/posted';
import type { HoursTransaction } from '../hours/change-hours';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { readDays } from '../hours/stored-days';
import { appendRecords } from '../ledger/records';
import { assertNotOwnHours } from '../reach';
import { adminOf, inBothBranches, inLockOrder } from './actors';
import { carryBank, carryBankAnew, type Side } from './carry-bank';
import {
  agreementAt,
  carryLeaves,
  carryLogin,
  carryVacations,
  dropLogin,
  positionAt,
  registrationAt,
  roleAt,
} from './carry-records';

type TransferOrder = BodyOf<typeof transferEmployee>;

const sideOf = (actor: Actor, { id, name }: Pick<Employee, 'id' | 'name'>): Side => ({
  actor,
  employeeId: id,
  employeeName: name,
});

async function lockEmployee(tx: HoursTransaction, actor: Actor, id: string) {
  await placementTimeline.lock(tx, actor, [id]);
  return readEmployee(tx, actor, id);
}

/** Days after a last day count for nothing, and hours that were paid cannot also move. */
async function assertIdleFrom(
  tx: HoursTransaction,
  { actor, employeeId: id }: Side,
  date: LocalDate,
  ifPunched: MessageCode,
) {
  const settled = await ensureSettled(tx, actor, [id]);
  // A punch made late today can be tomorrow's.
  const range = { from: date, to: laterOf(date, addDays(actor.today, 1)) };
  const days = (await readDays(settled, actor, [id], range)).get(id) ?? [];
  const punched = days.filter(({ marks }) => marks.length > 0).at(-1);
  if (punched) throw new Refusal(ifPunched, { field: 'date', date: punched.date });
  const paidOn = (await findSettledAfter(tx, [id], addDays(date, -1))).get(id);
  if (paidOn) throw new Refusal('payout_out_of_order', { field: 'date', paidOn });
}

async function employmentAt(
  tx: HoursTransaction,
  there: Actor,
  person: Employee,
  order: TransferOrder,
) {
  const { teamId, shiftId, date } = order;
  const isTracked = person.started || person.trackedFrom !== null;
  const fields = {
    ...pick(person, [
      'name',
      'cpf',
      'pis',
      'email',
      'birthDate',
      'sex',
      'hiredOn',
      'regime',
      'startingWeek',
      'nfcTagId',
    ]),
    id: randomUUID(),
    arrivedOn: date,
    teamId,
    shiftId,
    registration: order.registration ?? (await registrationAt(tx, there, person)),
    trackedFrom: isTracked ? laterOf(date, person.trackedFrom ?? date) : null,
    role: await roleAt(tx, there, person),
    positionId: await positionAt(tx, there, person),
    agreementId: await agreementAt(tx, there, person),
  };
  assertStartAllowed(there.today, fields);
  await assertChoosable(tx, there, fields);
  return fields;
}

async function readBankBefore(tx: HoursTransaction, { actor, employeeId }: Side, date: LocalDate) {
  const asOf = earlierOf(addDays(date, -1), actor.today);
  const settled = await ensureSettled(tx, actor, [employeeId]);
  return summarizeBank(await bankPosition(settled, employeeId, asOf), asOf);
}

interface Recorded {
  actor: Actor;
  records: LedgerRecord[];
}

async function appendToBoth(tx: HoursTransaction, one: Recorded, other: Recorded) {
  for (const { actor, records } of inLockOrder(one, other)) await appendRecords(tx, actor, records);
}

/** Ends the employment here on the eve of the date, and goes on with it there. */
export async function transfer(context: Context, here: Actor, id: string, order: TransferOrder) {
  const there = await adminOf(context.db, here, order.companyId);
  const { date } = order;
  return inBothBranches(context, here, there, async (tx) => {
    const person = await lockEmployee(tx, here, id);
    if (there.companyId === here.companyId)
      throw new Refusal('transfer_same_company', { field: 'companyId' });
    if (!person.active) throw new Refusal('transfer_of_leaver');
    if (date <= person.hiredOn) throw new Refusal('before_hiring', { field: 'date' });
    assertArrivedBy(person, addDays(date, -1), 'date');
    await assertNotOwnHours(tx, here, id);
    const from = sideOf(here, person);
    await assertIdleFrom(tx, from, date, 'transfer_over_punches');

    const newcomer = await employmentAt(tx, there, person, order);
    const to = sideOf(there, newcomer);
    const left = await editEmployee(context, tx, here, id, {
      active: false,
      terminatedOn: addDays(date, -1),
    });
    const records = await insertEmployees(context, tx, there, [newcomer]);
    const author = { authorId: here.accountId, authorName: here.name, authorCpf: here.cpf };
    await tx
      .insert(transfers)
      .values({ fromEmployeeId: id, toEmployeeId: newcomer.id, date, ...author });

    await carryLogin(tx, { ...person, role: newcomer.role }, to);
    await withdrawInvites(tx, [id]);
    if (person.invitedAt) await inviteEmployees(tx, there, [newcomer.id]);
    await carryVacations(tx, from, to, date);
    await carryLeaves(tx, from, to, date);
    const bank = await readBankBefore(tx, from, date);
    await carryBank(tx, from, to, date);

    const employee = await readEmployee(tx, there, newcomer.id);
    await appendToBoth(tx, { actor: here, ...left }, { actor: there, records });
    return { ...employee, bank };
  });
}

/** The employment there ends before its first day, and the one here goes on with its bank. */
export async function undoTransfer(context: Context, here: Actor, id: string) {
  const { transferredTo } = await readEmployee(context.db, here, id);
  if (!transferredTo) throw new Refusal('not_transferred');
  const there = await adminOf(context.db, here, transferredTo.companyId);
  return inBothBranches(context, here, there, async (tx) => {
    await assertNotOwnHours(tx, here, id);
    const [undone] = await tx.delete(transfers).where(eq(transfers.fromEmployeeId, id)).returning();
    if (!undone) throw new Refusal('not_transferred');
    const { toEmployeeId, date } = undone;
    const person = await lockEmployee(tx, there, toEmployeeId);
    if (!person.active) throw new Refusal('transfer_has_ended');
    await assertIdleFrom(tx, sideOf(there, person), date, 'transfer_under_way');

    await dropLogin(tx, person);
    const left = await editEmployee(context, tx, there, toEmployeeId, {
      active: false,
      terminatedOn: addDays(date, -1),
      // Frees the number, for when the transfer is made again with another date.
      registration: `X-${toEmployeeId.slice(0, 8)}`,
    });
    const back = await editEmployee(context, tx, here, id, { active: true });
    if (person.invitedAt) await inviteEmployees(tx, here, [id]);
    await carryBankAnew(tx, sideOf(there, person), sideOf(here, back.employee), date);
    await appendToBoth(tx, { actor: there, ...left }, { actor: here, ...back });
    return back.employee;
  });
}
