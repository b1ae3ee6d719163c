import { formatBalance } from '@prumo/core/time/minutes';
import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../../data/database';
import { foundOrDenied } from '../../../../data/errors';
import { employees } from '../../../../models/employees';
import { postedBankEntries, undoneSettlements } from '../../../../models/hours';
import type { Actor } from '../../../actor';
import type { Context } from '../../../context';
import { changeHours, hoursTransaction, type HoursTransaction } from '../../change-hours';
import { lockHours } from '../../settlement/claim';
import { daysOfEntry, logEntryOf } from '../post-entries';
import { settledTotalsOf } from './posted';

const selectEntries = (tx: Transaction, { companyId }: Actor, settlementId: string, among?: SQL) =>
  tx
    .select({ ...getTableColumns(postedBankEntries), employeeName: employees.name })
    .from(postedBankEntries)
    .innerJoin(employees, eq(employees.id, postedBankEntries.employeeId))
    .where(
      and(
        eq(postedBankEntries.companyId, companyId),
        eq(postedBankEntries.settlementId, settlementId),
        among,
      ),
    );

/**
 * Its entries stay stored and stop counting, so each credit returns with its rate and expiry. A
 * transfer's are in two companies, and take an actor for each.
 */
export async function takeBackEntries(
  tx: HoursTransaction,
  actors: [Actor, ...Actor[]],
  settlementId: string,
  reason: string,
) {
  const [{ companyId, name, now }] = actors;
  const [undone] = await tx
    .insert(undoneSettlements)
    .values({ settlementId, companyId, reason, authorName: name, createdAt: new Date(now) })
    .onConflictDoNothing()
    .returning();
  if (!undone) return;
  for (const actor of actors) {
    const entries = await selectEntries(tx, actor, settlementId);
    await lockHours(tx, actor, [...new Set(entries.map(({ employeeId }) => employeeId))]);
    await changeHours(tx, actor, {
      days: entries.map(daysOfEntry),
      log: entries.map((entry) => ({
        ...logEntryOf(entry),
        action: 'annulled',
        changes: { [entry.origin]: { from: formatBalance(entry.minutes), to: null } },
        reason,
      })),
    });
  }
}

export const undoSettlement = (
  context: Context,
  actor: Actor,
  settlementId: string,
  reason: string,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const isSettled = ne(postedBankEntries.origin, 'transfer');
    const entries = await selectEntries(tx, actor, settlementId, isSettled);
    foundOrDenied(entries);
    await takeBackEntries(tx, [actor], settlementId, reason);
    return settledTotalsOf(entries);
  });
