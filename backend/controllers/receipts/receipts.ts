import {
  checkReceipt,
  downloadReceipt,
  getReceipt,
  mailReceipt,
} from '@prumo/core/contracts/receipts/receipts';
import { route } from '../../http/route';
import {
  confirmReceipt,
  readReceipt,
  readReceiptFile,
  requestReceiptCopy,
} from '../../services/receipts/receipts';

export const receiptRoutes = [
  route(getReceipt, ({ context, actor, params }) => readReceipt(context, actor, params.id)),
  route(downloadReceipt, ({ context, actor, params }) =>
    readReceiptFile(context, actor, params.id),
  ),
  route(mailReceipt, ({ context, actor, params }) => requestReceiptCopy(context, actor, params.id)),
  route(checkReceipt, ({ context, params }) => confirmReceipt(context, params.code)),
];
