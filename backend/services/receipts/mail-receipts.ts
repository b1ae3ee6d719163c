import type { Receipt } from '@prumo/core/contracts/receipts/receipts';
import { and, eq, notExists } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { isAnyOf } from '../../data/bulk';
import { punches } from '../../models/ledger';
import { receiptMails } from '../../models/receipts';
import type { Context } from '../context';
import { enqueue, type Job } from '../job-queue';
import { sendLetter, type Recipient } from '../../plumbing/mail/letter';
import { findRecipients } from '../../plumbing/mail/recipients';
import { listener } from '../events';
import { receiptLetter } from './letter';
import { loadReceipts } from './load';

/** A larger batch is split, so that a morning's rush holds no job worker for long. */
const MAILS_PER_JOB = 10;

/** The SMTP server is up, and refused this one address or message. */
const concernsOneMail = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  ['EENVELOPE', 'EMESSAGE'].includes(String(error.code));

/** The mark commits only once SMTP has taken the mail, and makes a second sender wait and skip. */
async function mailOnce(context: Context, receipt: Receipt, recipient: Recipient) {
  const letter = await receiptLetter(context, receipt, recipient);
  await context.db.transaction(async (tx) => {
    const { punchId } = receipt;
    const { rowCount } = await tx.insert(receiptMails).values({ punchId }).onConflictDoNothing();
    if (rowCount) await sendLetter(context, recipient, letter);
  });
}

async function mailUnsent(context: Context, punchIds: string[]) {
  const { db } = context;
  const mailed = db.select().from(receiptMails).where(eq(receiptMails.punchId, punches.id));
  const receipts = await loadReceipts(
    context,
    and(isAnyOf(punches.id, punchIds), notExists(mailed)),
  );
  const recipients = await findRecipients(
    db,
    receipts.map(({ employeeId }) => employeeId),
  );

  const refusals: unknown[] = [];
  for (const receipt of receipts) {
    const recipient = recipients.get(receipt.employeeId);
    if (!recipient) continue;
    await mailOnce(context, receipt, recipient).catch((error: unknown) => {
      if (!concernsOneMail(error)) throw error;
      refusals.push(error);
    });
  }
  // Not the server's own words, which quote the address and would be logged.
  if (refusals.length > 0) {
    throw new AggregateError(
      refusals,
      `The SMTP server refused ${refusals.length} of the receipts`,
    );
  }
}

export const mailReceipts: Job<{ punchIds: string[] }> = listener(
  'mail-receipts',
  (context, { punchIds }) => {
    if (punchIds.length <= MAILS_PER_JOB) return mailUnsent(context, punchIds);
    const parts = chunk(punchIds, MAILS_PER_JOB).map((part) => ({ punchIds: part }));
    return enqueue(context.db, mailReceipts, parts);
  },
);

/** A copy that somebody asked for, whether or not the first was mailed. */
export const mailReceiptCopy: Job<{ punchId: string }> = {
  name: 'mail-receipt-copy',
  async run(context, { punchId }) {
    const [receipt] = await loadReceipts(context, eq(punches.id, punchId));
    const recipient = receipt && (await recipientOf(context, receipt));
    if (!recipient) return;
    await sendLetter(context, recipient, await receiptLetter(context, receipt, recipient));
  },
};

export const recipientOf = async ({ db }: Context, { employeeId }: { employeeId: string }) =>
  (await findRecipients(db, [employeeId])).get(employeeId);
