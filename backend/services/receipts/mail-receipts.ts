import { and, eq, notExists, sql } from 'drizzle-orm';
import { builtOnce } from '../../data/built-once';
import { punches } from '../../models/ledger';
import { receiptMails } from '../../models/receipts';
import { limitPerKey } from '../../plumbing/limit-per-key';
import { sendLetter } from '../../plumbing/mail/letter';
import { findRecipients } from '../../plumbing/mail/recipients';
import type { Context } from '../context';
import { listener } from '../events';
import { enqueue, type Job } from '../job-queue';
import { receiptLetter } from './letter';
import { loadReceipts, receiptsOf, selectReceipts, type LoadedReceipt } from './load';

/** Says whether there was such a punch, and someone to mail it to. */
async function mailReceipt(context: Context, [receipt]: LoadedReceipt[]) {
  const recipient = receipt && (await recipientOf(context, receipt));
  if (!recipient) return false;
  await sendLetter(context, recipient, await receiptLetter(context, receipt, recipient));
  return true;
}

const askedId = sql.placeholder('punchId');

const selectUnmailed = builtOnce((db) => {
  const mailed = db.select().from(receiptMails).where(eq(receiptMails.punchId, askedId));
  return selectReceipts(db, and(eq(punches.id, askedId), notExists(mailed)));
});

const noteMailed = builtOnce((db) =>
  db.insert(receiptMails).values({ punchId: askedId }).onConflictDoNothing(),
);

async function mailOnce(context: Context, punchId: string) {
  const unmailed = receiptsOf(context, await selectUnmailed(context.db, { punchId }));
  if (await mailReceipt(context, unmailed)) await noteMailed(context.db, { punchId });
}

/** A batch that was split twice gives two jobs for each punch, side by side. */
const sendersOfOnePunch = limitPerKey(1);

/** A batch is split, so that its mails go out together and each is tried again by itself. */
export const mailReceipts: Job<{ punchIds: string[] }> = listener(
  'mail-receipts',
  (context, { punchIds }) => {
    const [only, ...others] = punchIds;
    if (only && others.length === 0) return sendersOfOnePunch(only, () => mailOnce(context, only));
    const singles = punchIds.map((id) => ({ punchIds: [id] }));
    return enqueue(context.db, mailReceipts, singles);
  },
);

/** A copy that somebody asked for, whether or not the first was mailed. */
export const mailReceiptCopy: Job<{ punchId: string }> = {
  name: 'mail-receipt-copy',
  async run(context, { punchId }) {
    await mailReceipt(context, await loadReceipts(context, eq(punches.id, punchId)));
  },
};

export const recipientOf = async ({ db }: Context, { employeeId }: { employeeId: string }) =>
  (await findRecipients(db, [employeeId])).get(employeeId);
