import { RECEIPT_TITLE, type Receipt } from '@prumo/core/contracts/receipts/receipts';
import { dayFirst } from '@prumo/core/time/calendar';
import type { Context } from '../context';
import type { Letter, Recipient } from '../../plumbing/mail/letter';
import { receiptFacts } from './facts';
import { receiptFile } from './receipt-file';

const wording = {
  pt: {
    when: 'Data e hora',
    signed: 'Sua marcação foi registrada. O PDF anexo tem assinatura digital.',
    unsigned: 'Sua marcação foi registrada. O PDF anexo não tem assinatura digital.',
    check: 'Conferir esta marcação',
  },
  en: {
    when: 'Date and time',
    signed: 'Your punch was recorded. The attached PDF is digitally signed.',
    unsigned: 'Your punch was recorded. The attached PDF is not digitally signed.',
    check: 'Check this punch',
  },
};

export async function receiptLetter(
  context: Context,
  receipt: Receipt,
  { language }: Recipient,
): Promise<Letter> {
  const words = wording[language];
  const when = `${dayFirst(receipt.date)} ${receipt.time}`;
  return {
    subject: `${RECEIPT_TITLE}: ${when}`,
    paragraphs: [receipt.signed ? words.signed : words.unsigned],
    facts: [
      ['NSR', String(receipt.nsr)],
      [words.when, `${when} (UTC${receipt.utcOffset})`],
      ...receiptFacts(receipt, language),
    ],
    link: { label: words.check, path: new URL(receipt.checkUrl).pathname },
    attachments: [await receiptFile(context, receipt)],
  };
}
