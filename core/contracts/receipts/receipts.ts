import * as z from 'zod';
import { employer } from '../company/employer';
import { endpoint } from '../endpoint';
import { punchMethods } from '../punches/punches';
import { problem } from '../refusal';

/** Portaria 671 prescribes these words, so they are never translated. */
export const RECEIPT_TITLE = 'Comprovante de Registro de Ponto do Trabalhador';

export const receipt = z.object({
  punchId: z.string(),
  nsr: z.number(),
  /** Other numbers that its receipts bore before a backup was restored. They may be other records' now. */
  lostNsrs: z.array(z.number()),
  /** Employer and employee as the ledger knew them when the punch was stored. */
  employer,
  employee: z.object({ name: z.string(), cpf: z.string() }),
  at: z.string(),
  /** On the company's clock; the time has seconds. */
  date: z.string(),
  time: z.string(),
  utcOffset: z.string(),
  method: z.enum(punchMethods),
  fiscalHash: z.string(),
  /** Null while the operator has not registered the program. */
  inpiNumber: z.string().nullable(),
  /** Whether the PDF carries a digital signature. */
  signed: z.boolean(),
  /** The public page that confirms this punch; the QR code holds it. */
  checkUrl: z.string(),
});
export type Receipt = z.infer<typeof receipt>;

export const getReceipt = endpoint({
  method: 'GET',
  path: '/punches/:id/receipt',
  summary: 'The legal contents of a punch’s receipt; a correction has none',
  access: 'records:read',
  response: receipt.extend({ canMail: z.boolean() }),
});

export const downloadReceipt = endpoint({
  method: 'GET',
  path: '/punches/:id/receipt/pdf',
  summary: 'The receipt as a PDF, signed when the operator has set a certificate',
  access: 'records:read',
  download: true,
});

export const mailReceipt = endpoint({
  method: 'POST',
  path: '/punches/:id/receipt/mail',
  summary: 'E-mail the receipt again to the employee’s own address',
  access: 'records:read',
  response: z.object({ email: z.string() }),
});

/** The app's page for a receipt's QR code; the code follows as the last segment. */
export const RECEIPT_CHECK_PATH = 'check';

/** The SHA-256 on a receipt, which paper breaks into lines and people type in either case. */
export const printedCode = z
  .string()
  .overwrite((text) => text.replace(/[\s.-]/g, '').toLowerCase())
  .regex(/^[\da-f]{64}$/, problem('invalid_receipt_code'));

export const checkReceipt = endpoint({
  method: 'GET',
  path: '/receipt-checks/:code',
  summary: 'Confirm, by a receipt’s QR code or printed hash, that its punch stands in the ledger',
  access: 'public',
  params: z.object({ code: z.string() }),
  response: receipt
    .pick({ nsr: true, lostNsrs: true, date: true, time: true, utcOffset: true })
    .extend({
      employerName: z.string(),
      firstName: z.string(),
      /** When it was taken out of the hours. It stays in the ledger. */
      annulledAt: z.string().nullable(),
    }),
});
