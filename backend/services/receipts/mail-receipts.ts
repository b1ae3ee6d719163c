import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';
import { punches } from '../../models/ledger';
import { limitPerKey } from '../../plumbing/limit-per-key';
import { sendLetter } from '../../plumbing/mail/letter';
import type { Context } from '../context';
import { listener } from '../events';
import { enqueue, type Job } from '../job-queue';
import { receiptLetter } from './letter';
import { loadReceipts, type LoadedReceipt } from './load';
import { mailedReceiptNoter, unmailedReceiptLoader } from './mailed';

/** So few that the jobs in hand end before a stopping process is killed, even with a slow SMTP server. */
const RECEIPTS_A_JOB = 5;

/** Enough to keep the SMTP connections busy. Other mail would wait behind any more. */
const inTurn = pLimit(16);

/** Says whether there was such a punch, and someone to mail it to. */
async function mailReceipt(context: Context, receipt: LoadedReceipt | undefined) {
  if (!receipt?.recipient) return false;
  const { recipient } = receipt;
  await sendLetter(context, recipient, await receiptLetter(context, receipt, recipient));
  return true;
}

/** A batch that was split twice gives two jobs for each punch, side by side. */
const sendersOfOnePunch = limitPerKey(1);

const mailOnce = (context: Context, punchId: string) =>
  sendersOfOnePunch(punchId, async () => {
    const unmailed = await unmailedReceiptLoader(context)(punchId);
    if (await inTurn(mailReceipt, context, unmailed)) await mailedReceiptNoter(context)(punchId);
  });

/** One mail's failure holds up no other, and the next try passes over those that went. */
export const mailReceipts: Job<{ punchIds: string[] }> = listener(
  'mail-receipts',
  async (context, { punchIds }) => {
    if (punchIds.length > RECEIPTS_A_JOB) {
      const parts = chunk(punchIds, RECEIPTS_A_JOB).map((part) => ({ punchIds: part }));
      return enqueue(context.db, mailReceipts, parts);
    }
    const mails = punchIds.map((punchId) => mailOnce(context, punchId));
    await Promise.allSettled(mails);
    await Promise.all(mails);
  },
);

/** A copy that somebody asked for, whether or not the first was mailed. */
export const mailReceiptCopy: Job<{ punchId: string }> = {
  name: 'mail-receipt-copy',
  async run(context, { punchId }) {
    const [receipt] = await loadReceipts(context, eq(punches.id, punchId));
    await mailReceipt(context, receipt);
  },
};
