import { sql } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import { insertMany, isAnyOf } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { employees } from '../../../models/employees';
import { withdrawnBadges } from '../../../models/terminals';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { badgeHashesOf, badgeKeyOf } from '../../secrets';

interface Badge {
  employeeId: string;
  hash: string;
}

async function readBadges(tx: Transaction, badgeKey: string, ids: string[]): Promise<Badge[]> {
  const { id, pinHash, nfcTagId, qrToken } = employees;
  const holders = await tx
    .select({ id, pinHash, nfcTagId, qrToken })
    .from(employees)
    .where(isAnyOf(id, ids));
  return holders.flatMap((holder) =>
    Object.values(badgeHashesOf(badgeKey, holder)).flatMap((hash) =>
      hash ? { employeeId: holder.id, hash } : [],
    ),
  );
}

const without = (badges: Badge[], others: Badge[]) =>
  differenceBy(badges, others, ({ employeeId, hash }) => employeeId + hash);

const forgetWithdrawal = (tx: Transaction, badges: Badge[]) =>
  tx.execute(sql`delete from ${withdrawnBadges}
    using json_to_recordset(${JSON.stringify(badges)}::json) as given("employeeId" uuid, hash text)
    where ${withdrawnBadges.employeeId} = given."employeeId" and ${withdrawnBadges.hash} = given.hash`);

/**
 * Runs a write to these people, and notes each tag, QR code and PIN that it takes away. An offline
 * terminal goes on accepting those, and the ledger then flags the punch.
 */
export async function notingWithdrawals(
  context: Context,
  tx: Transaction,
  actor: Actor,
  ids: string[],
  write: () => Promise<unknown>,
) {
  const badgeKey = badgeKeyOf(context, actor.companyId);
  const before = await readBadges(tx, badgeKey, ids);
  await write();
  const after = await readBadges(tx, badgeKey, ids);

  const given = without(after, before);
  const withdrawn = without(before, after);
  if (given.length + withdrawn.length === 0) return;
  const withdrawnAt = new Date(actor.now);
  await forgetWithdrawal(tx, [...given, ...withdrawn]);
  await insertMany(
    tx,
    withdrawnBadges,
    withdrawn.map((badge) => ({ ...badge, withdrawnAt })),
  );
}
