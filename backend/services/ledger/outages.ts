import { and, eq, lte } from 'drizzle-orm';
import { ledgerRecords, type LedgerRecord } from '../../models/ledger';
import type { Job } from '../job-queue';
import { lockHead } from './chain';
import { numberRecords } from './records';

const recordOf = (at: string, available: boolean) => ({
  recordedAt: new Date(at),
  authorCpf: '',
  content: { type: 'service', available } satisfies LedgerRecord,
});

/** Gives every ledger of the time two records: when the service was last seen, and when it came back. */
export const recordOutage: Job<{ from: string; to: string }> = {
  name: 'record-outage',
  async run({ db }, { from, to }) {
    const [stopped, resumed] = [recordOf(from, false), recordOf(to, true)];
    const ledgers = await db
      .select({ companyId: ledgerRecords.companyId })
      .from(ledgerRecords)
      .where(and(eq(ledgerRecords.nsr, 1), lte(ledgerRecords.recordedAt, resumed.recordedAt)));

    for (const { companyId } of ledgers) {
      const isThisOutage = and(
        eq(ledgerRecords.companyId, companyId),
        eq(ledgerRecords.recordedAt, stopped.recordedAt),
        eq(ledgerRecords.content, stopped.content),
      );
      await db.transaction(async (tx) => {
        await lockHead(tx, companyId);
        // Each process that comes back may report it.
        if (await tx.$count(ledgerRecords, isThisOutage)) return;
        await numberRecords(tx, companyId, [stopped, resumed]);
      });
    }
  },
};
