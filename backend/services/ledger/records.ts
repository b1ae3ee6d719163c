import { eq, sql } from 'drizzle-orm';
import { insertMany } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { ledgerHeads, ledgerRecords, type LedgerRecord } from '../../models/ledger';
import { isDryRun } from '../../data/dry-run';
import type { Actor } from '../actor';

type NewRecord = Omit<typeof ledgerRecords.$inferInsert, 'companyId' | 'nsr'>;

/** Call it last in a transaction: the company's punches wait from here until the commit. */
export async function numberRecords(tx: Transaction, companyId: string, records: NewRecord[]) {
  const head = onlyRow(
    await tx
      .update(ledgerHeads)
      .set({ nsr: sql`${ledgerHeads.nsr} + ${records.length}` })
      .where(eq(ledgerHeads.companyId, companyId))
      .returning(),
  );
  const firstNsr = head.nsr - records.length + 1;
  await insertMany(
    tx,
    ledgerRecords,
    records.map((record, index) => ({ ...record, companyId, nsr: firstNsr + index })),
  );
}

/** A person's changes to the company or its employees. Like `numberRecords`, it comes last. */
export async function appendRecords(
  tx: Transaction,
  { companyId, cpf, now }: Pick<Actor, 'companyId' | 'cpf' | 'now'>,
  records: LedgerRecord[],
): Promise<void> {
  if (records.length === 0 || isDryRun(tx)) return;
  if (!cpf) throw new Error('Only a person can change the company or an employee');
  const made = { recordedAt: new Date(now), authorCpf: cpf };
  await numberRecords(
    tx,
    companyId,
    records.map((content) => ({ ...made, content })),
  );
}
