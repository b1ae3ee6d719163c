import type { Receipt } from '@prumo/core/contracts/receipts/receipts';
import type { Context } from '../context';
import { renderSignedPdf } from '../../plumbing/signing/signed-pdf';
import type { drawReceipt } from './draw-receipt';

export const receiptFile = async (context: Context, receipt: Receipt) => ({
  filename: `comprovante-${receipt.date}-nsr-${receipt.nsr}.pdf`,
  contentType: 'application/pdf',
  content: await renderSignedPdf<typeof drawReceipt>(context, 'receipt', (signatureNote) => ({
    receipt,
    signatureNote,
  })),
});
