import { linesIn, linesOut, type TransferLine } from '@prumo/core/rules/branches/bank-transfer';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { addDays, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { findClosed } from '../../data/closed-periods';
import type { Actor } from '../actor';
import { readCompany } from '../company/companies';
import { holdBank } from '../hours/bank/hold';
import { daysOfEntry, postBankEntries } from '../hours/bank/post-entries';
import type { HoursTransaction } from '../hours/change-hours';

/** One end of a transfer: an employment, and the admin who acts in its company. */
export interface Side {
  actor: Actor;
  employeeId: string;
  employeeName: string;
}

async function firstOpenOf(tx: HoursTransaction, { actor, employeeId }: Side, dates: LocalDate[]) {
  const days = dates.map((date) => daysOfEntry({ employeeId, date }));
  const closed = await findClosed(tx, actor.companyId, days);
  return dates.find((_, index) => !closed.some(({ place }) => place === index)) ?? actor.today;
}

async function routeOf(tx: HoursTransaction, from: Side, to: Side) {
  const nameOf = async ({ actor }: Side) => branchNameOf(await readCompany(tx, actor.companyId));
  return `${await nameOf(from)} → ${await nameOf(to)}`;
}

const post = (
  tx: HoursTransaction,
  { actor, ...owner }: Side,
  date: LocalDate,
  lines: TransferLine[],
  reason: string,
) =>
  postBankEntries(
    tx,
    actor,
    lines.map((line) => ({ ...owner, ...line, origin: 'transfer', date, reason })),
  );

/**
 * Moves whatever one bank holds to the other, so it is safe to repeat. It empties the bank as of the
 * last day there, unless that month is closed, and then of anything that was posted since.
 */
export async function carryBank(tx: HoursTransaction, from: Side, to: Side, date: LocalDate) {
  const { actor, employeeId } = from;
  if (date > actor.today) return;
  const reason = await routeOf(tx, from, to);
  const firstOpen = await firstOpenOf(tx, from, [addDays(date, -1), date]);
  for (const leavesOn of new Set([firstOpen, actor.today])) {
    const position = await holdBank(tx, actor, employeeId, leavesOn);
    const arrivesOn = await firstOpenOf(tx, to, [laterOf(leavesOn, date)]);
    await post(tx, from, leavesOn, linesOut(position), reason);
    await post(tx, to, arrivesOn, linesIn(position, arrivesOn), reason);
  }
}
