import { RECEIPT_CHECK_PATH } from '@prumo/core/contracts/receipts/receipts';
import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    CheckReceipt: { code: string };
  }
}

const check = () => import('../../components/screens/receipts/ReceiptCheckScreen');

export const receiptCheckScreens: ScreenDefinition[] = [
  {
    name: 'CheckReceipt',
    path: `${RECEIPT_CHECK_PATH}/:code`,
    component: onDemand(check, 'ReceiptCheckScreen'),
  },
];
