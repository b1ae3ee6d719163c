import { randomUUID } from 'node:crypto';
import { linesIn, linesOut, type TransferLine } from '@prumo/core/rules/branches/bank-transfer';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { addDays, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { findClosed } from '../../data/closed-periods';
import { bankEntries } from '../../models/hours';
import type { Actor } from '../actor';
import { readCompany } from '../company/companies';
import { holdBank } from '../hours/bank/hold';
import { daysOfEntry, postBankEntries, type NewBankEntry } from '../hours/bank/post-entries';
import { findSettledAfter } from '../hours/bank/settlements/posted';
import { takeBackEntries } from '../hours/bank/settlements/undo';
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
  move: Pick<NewBankEntry, 'settlementId' | 'reason'>,
) =>
  postBankEntries(
    tx,
    actor,
    lines.map((line) => ({ ...owner, ...line, ...move, origin: 'transfer', date })),
  );

/**
 * Moves whatever one bank holds to the other, so it is safe to repeat. It empties the bank as of the
 * last day there, unless that month is closed or hours have left it since, and then of anything that
 * was posted later.
 */
export async function carryBank(tx: HoursTransaction, from: Side, to: Side, date: LocalDate) {
  const { actor, employeeId } = from;
  if (date > actor.today) return;
  const reason = await routeOf(tx, from, to);
  const eve = addDays(date, -1);
  const takenOn = (await findSettledAfter(tx, [employeeId], eve)).get(employeeId);
  const firstOpen = await firstOpenOf(tx, from, takenOn ? [takenOn] : [eve, date]);
  for (const leavesOn of new Set([firstOpen, actor.today])) {
    const position = await holdBank(tx, actor, employeeId, leavesOn);
    const arrivesOn = await firstOpenOf(tx, to, [laterOf(leavesOn, date)]);
    const move = { settlementId: randomUUID(), reason };
    await post(tx, from, leavesOn, linesOut(position), move);
    await post(tx, to, arrivesOn, linesIn(position, arrivesOn), move);
  }
}

async function findEntries(tx: HoursTransaction, { actor, employeeId }: Side) {
  const entries = await tx
    .select()
    .from(bankEntries)
    .where(eq(bankEntries.employeeId, employeeId))
    .orderBy(bankEntries.date, bankEntries.position);
  const closed = await findClosed(tx, actor.companyId, entries.map(daysOfEntry));
  return entries.map(({ settlementId, id, date }, index) => ({
    moveId: settlementId ?? id,
    date,
    isClosed: closed.some(({ place }) => place === index),
  }));
}

/** Not if a closed month holds one, or a later entry of its date may have used its hours. */
async function takeBackMoves(tx: HoursTransaction, from: Side, to: Side) {
  const ends = [await findEntries(tx, from), await findEntries(tx, to)] as const;
  const ids = new Set(intersectionBy(...ends, ({ moveId }) => moveId).map(({ moveId }) => moveId));
  const stand = ends.some((entries) =>
    entries.some(({ moveId, date, isClosed }, index) => {
      const next = entries[index + 1];
      return ids.has(moveId) && (isClosed || (next?.date === date && !ids.has(next.moveId)));
    }),
  );
  if (stand) return;
  const reason = await routeOf(tx, from, to);
  for (const id of ids) await takeBackEntries(tx, [from.actor, to.actor], id, reason);
}

/**
 * For a bank that was corrected after it moved, or that goes back. It starts over where it can,
 * since a debit sent after a credit cannot undo its rate, nor take hours that are due.
 */
export async function carryBankAnew(tx: HoursTransaction, from: Side, to: Side, date: LocalDate) {
  await takeBackMoves(tx, from, to);
  await carryBank(tx, from, to, date);
}
