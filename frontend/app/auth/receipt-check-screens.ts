import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    CheckReceipt: { code: string };
  }
}

export const receiptCheckScreens: ScreenDefinition[] = [];
