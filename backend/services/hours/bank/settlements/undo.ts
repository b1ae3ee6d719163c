import { formatBalance } from '@prumo/core/time/minutes';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Transaction } from '../../../../data/database';
import { foundOrDenied } from '../../../../data/errors';
import { employees } from '../../../../models/employees';
import { postedBankEntries, undoneSettlements } from '../../../../models/hours';
import type { Actor } from '../../../actor';
import type { Context } from '../../../context';
import { changeHours, hoursTransaction } from '../../change-hours';
import { lockHours } from '../../settlement/claim';
import { daysOfEntry, logEntryOf } from '../post-entries';
import { settledTotalsOf } from './posted';

const selectEntries = (tx: Transaction, companyId: string, settlementId: string) =>
  tx
    .select({ ...getTableColumns(postedBankEntries), employeeName: employees.name })
    .from(postedBankEntries)
    .innerJoin(employees, eq(employees.id, postedBankEntries.employeeId))
    .where(
      and(
        eq(postedBankEntries.companyId, companyId),
        eq(postedBankEntries.settlementId, settlementId),
      ),
    );

/** Its entries stay stored and stop counting, so each credit returns with its rate and expiry. */
export const undoSettlement = (
  context: Context,
  actor: Actor,
  settlementId: string,
  reason: string,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const entries = await selectEntries(tx, actor.companyId, settlementId);
    const { companyId } = foundOrDenied(entries);
    await lockHours(tx, actor, [...new Set(entries.map(({ employeeId }) => employeeId))]);
    const [undone] = await tx
      .insert(undoneSettlements)
      .values({
        settlementId,
        companyId,
        reason,
        authorName: actor.name,
        createdAt: new Date(actor.now),
      })
      .onConflictDoNothing()
      .returning();
    if (undone) {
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
    return settledTotalsOf(entries);
  });
