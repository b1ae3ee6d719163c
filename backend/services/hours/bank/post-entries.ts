import { randomUUID } from 'node:crypto';
import { expiryOf } from '@prumo/core/rules/hours/bank/movements';
import { valueOn } from '@prumo/core/rules/versions';
import { formatBalance } from '@prumo/core/time/minutes';
import { eq } from 'drizzle-orm';
import { insertMany } from '../../../data/bulk';
import { parameterVersions } from '../../../models/company';
import { bankEntries } from '../../../models/hours';
import type { Actor } from '../../actor';
import { changeHours, type HoursTransaction } from '../change-hours';

type Row = typeof bankEntries.$inferSelect;

export type NewBankEntry = Pick<Row, 'employeeId' | 'origin' | 'date' | 'minutes' | 'reason'> &
  Partial<Pick<Row, 'id' | 'minutes100' | 'expiresOn'>> & { employeeName: string };

/**
 * Posts and logs any number of entries. One dated before a closed month is refused like one inside
 * it, since it would change that month's balance.
 */
export async function postBankEntries(tx: HoursTransaction, actor: Actor, entries: NewBankEntry[]) {
  if (entries.length === 0) return [];
  const { companyId } = actor;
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
  await changeHours(tx, actor, {
    days: rows.map(({ employeeId, date }) => ({
      employeeIds: [employeeId],
      from: date,
      closedMonths: 'refuse_joining',
      field: 'date',
    })),
    log: rows.map(({ id, employeeId, employeeName, date, origin, minutes, reason }) => ({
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
  });
  return rows;
}
