import { sql } from 'drizzle-orm';
import { createBatcher } from '../../data/batching';
import { idArray, isAnyOf } from '../../data/bulk';
import { prepared } from '../../data/prepared';
import { punches } from '../../models/ledger';
import { receiptMails } from '../../models/receipts';
import { perServer } from '../context';
import { receiptsOf, selectReceipts, type LoadedReceipt } from './load';

// Both take one punch, and share their statement with the others that are being mailed.

const askedIds = sql.placeholder('punchIds');

// Without the offset, a plan made while few were mailed would read them all.
const isAskedAndUnmailed = sql`${isAnyOf(punches.id, askedIds)}
  and not exists (select from ${receiptMails} where ${receiptMails.punchId} = ${punches.id} offset 0)`;

export const unmailedReceiptLoader = perServer((context) => {
  const query = selectReceipts(context.punchDb, isAskedAndUnmailed).prepare('unmailed-receipts');
  return createBatcher<string, LoadedReceipt | undefined>(async (batch) => {
    const rows = await query.execute({ punchIds: batch.map(({ item }) => item) });
    const byPunch = new Map(receiptsOf(context, rows).map((one) => [one.punchId, one]));
    for (const entry of batch) entry.resolve(byPunch.get(entry.item));
  });
});

const insertMailed = prepared(
  'note-mailed-receipts',
  sql`insert into ${receiptMails} select unnest(${idArray(askedIds)}) on conflict do nothing`,
);

export const mailedReceiptNoter = perServer(({ punchDb }) =>
  createBatcher<string, void>(async (batch) => {
    await insertMailed(punchDb, { punchIds: batch.map(({ item }) => item) });
    for (const entry of batch) entry.resolve();
  }),
);
