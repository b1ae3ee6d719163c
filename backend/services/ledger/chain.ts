import {
  chainInput,
  fiscalChainInput,
  fiscalRecordOf,
  type FiscalPunch,
} from '@prumo/core/rules/punches/chains';
import type { Zone } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { ledgerHeads } from '../../models/ledger';
import { sha256 } from '../secrets';

export type LedgerHead = Omit<typeof ledgerHeads.$inferSelect, 'companyId'>;

export const lockHead = async (tx: Transaction, companyId: string): Promise<LedgerHead> =>
  onlyRow(
    await tx.select().from(ledgerHeads).where(eq(ledgerHeads.companyId, companyId)).for('update'),
  );

// Both move `head` on. The caller stores it with the rows.

export function linkPunch(head: LedgerHead, punch: Parameters<typeof chainInput>[1]) {
  head.sequence += 1;
  head.hash = sha256(chainInput(head.hash, punch));
  return { sequence: head.sequence, hash: head.hash };
}

export function numberPunch(head: LedgerHead, punch: Omit<FiscalPunch, 'nsr'>, zone: Zone) {
  head.nsr += 1;
  const fiscalRecord = fiscalRecordOf({ nsr: head.nsr, ...punch }, zone);
  head.fiscalHash = sha256(fiscalChainInput(head.fiscalHash, fiscalRecord));
  return { nsr: head.nsr, fiscalRecord, fiscalHash: head.fiscalHash };
}
