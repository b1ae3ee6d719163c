import { randomUUID } from 'node:crypto';
import { expiryOf } from '@prumo/core/rules/hours/bank/movements';
import { valueOn } from '@prumo/core/rules/versions';
import { earlierOf } from '@prumo/core/time/calendar';
import { formatBalance } from '@prumo/core/time/minutes';
import { eq } from 'drizzle-orm';
import { insertMany } from '../../../data/bulk';
import { assertOpenToJoin } from '../../../data/closed-periods';
import type { Transaction } from '../../../data/database';
import { markStale } from '../../../data/stale-marks';
import { parameterVersions } from '../../../models/company';
import { bankEntries } from '../../../models/hours';
import type { Actor } from '../../actor';
import { logChanges } from '../../change-log/write';
import { assertNotOwnHours } from '../../reach';

type Row = typeof bankEntries.$inferSelect;

export type NewBankEntry = Pick<Row, 'employeeId' | 'origin' | 'date' | 'minutes' | 'reason'> &
  Partial<Pick<Row, 'id' | 'minutes100' | 'expiresOn'>> & { employeeName: string };

/**
 * Posts and logs any number of entries. One dated before a closed month is refused like one inside
 * it, since it would change that month's balance.
 */
export async function postBankEntries(tx: Transaction, actor: Actor, entries: NewBankEntry[]) {
  if (entries.length === 0) return [];
  const { companyId } = actor;
  const employeeIds = entries.map(({ employeeId }) => employeeId);
  await assertNotOwnHours(tx, actor, employeeIds);
  const from = entries.map(({ date }) => date).reduce(earlierOf);
  await assertOpenToJoin(tx, { companyId, employeeIds, from }, 'date');
  await markStale(tx, { companyId, employeeIds, from });

  const parameters = await tx
    .select()
    .from(parameterVersions)
    .where(eq(parameterVersions.companyId, companyId))
    .orderBy(parameterVersions.effectiveFrom);
  const usualExpiry = (date: string) => expiryOf(date, valueOn(parameters, date).bankExpiryMonths);
  const rows = entries.map((entry) => ({
    ...entry,
    id: entry.id ?? randomUUID(),
    companyId,
    minutes100: entry.minutes100 ?? 0,
    expiresOn: entry.minutes > 0 ? (entry.expiresOn ?? usualExpiry(entry.date)) : null,
    authorName: actor.name,
    createdAt: new Date(actor.now),
  }));
  await insertMany(tx, bankEntries, rows);
  await logChanges(
    tx,
    actor,
    rows.map(({ id, employeeId, employeeName, date, origin, minutes, reason }) => ({
      subject: 'bank_entry',
      action: 'created',
      subjectId: id,
      subjectName: employeeName,
      employeeId,
      from: date,
      to: date,
      changes: { [origin]: { from: null, to: formatBalance(minutes) } },
      reason,
    })),
  );
  return rows;
}
