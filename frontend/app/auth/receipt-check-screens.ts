import { RECEIPT_CHECK_PATH } from '@prumo/core/contracts/receipts/receipts';
import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    CheckReceipt: { code?: string } | undefined;
  }
}

export const receiptCheckScreens: ScreenDefinition[] = [
  {
    name: 'CheckReceipt',
    path: `${RECEIPT_CHECK_PATH}/:code?`,
    component: screenOnDemand('ReceiptCheckScreen'),
  },
];
