import type { PinHolder, signAtTerminal } from '@prumo/core/contracts/closing/terminal-signing';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { selectUnsignedMonths } from '../../../data/closings';
import { foundOrDenied } from '../../../data/errors';
import { employees } from '../../../models/employees';
import type { TerminalCaller } from '../../actor';
import { attemptLimit } from '../../attempts';
import type { Context } from '../../context';
import { pinHashOf } from '../../employees/identifiers';
import { hoursTransaction } from '../../hours/change-hours';
import { loadEmploymentEnds } from '../../hours/last-days';
import { mirrorOf } from '../../hours/mirror';
import { sameSecret } from '../../secrets';
import { recordSignature } from './sign';
import { presentMember } from './signers';

const wrongPins = attemptLimit('signing pin', 5, 15);

async function provePin(
  context: Context,
  terminal: TerminalCaller,
  { employeeId, pin }: PinHolder,
) {
  const { db } = context;
  const { companyId } = terminal;
  const employee = foundOrDenied(
    await db
      .select()
      .from(employees)
      .where(and(eq(employees.id, employeeId), eq(employees.companyId, companyId))),
  );
  const endsAt = (await loadEmploymentEnds(db, terminal, [employee])).get(employeeId);
  if (endsAt != null && endsAt <= terminal.now) throw new Refusal('access_denied');

  await wrongPins.count(context, employeeId);
  const given = pinHashOf(context, companyId, employeeId, pin);
  if (!given || !employee.pinHash || !sameSecret(given, employee.pinHash)) {
    throw new Refusal('wrong_pin', { field: 'pin' });
  }
  await wrongPins.takeBack(context, employeeId);
  return employee;
}

export async function readUnsignedMonth(
  context: Context,
  terminal: TerminalCaller,
  holder: PinHolder,
) {
  const employee = await provePin(context, terminal, holder);
  const months = await selectUnsignedMonths(context.db, employee.id);
  const [latest] = months;
  if (!latest) return { unsigned: null, count: 0 };
  const mirror = await mirrorOf(context, terminal, employee.id, () => employee, latest.month);
  return { unsigned: { member: presentMember(latest, null), mirror }, count: months.length };
}

export async function signWithPin(
  context: Context,
  terminal: TerminalCaller,
  { pin, ...given }: BodyOf<typeof signAtTerminal>,
) {
  const { name } = await provePin(context, terminal, { ...given, pin });
  const way = { method: 'terminal', recordedByName: terminal.name } as const;
  return hoursTransaction(context, terminal, (tx) =>
    recordSignature(tx, { ...terminal, name, accountId: null }, { ...given, ...way }),
  );
}
