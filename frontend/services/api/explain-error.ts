import { Refusal } from '@prumo/core/contracts/refusal';
import { commonTexts } from '../../locales/common';
import { usePreferences } from '../../stores/preferences';
import { ApiRefusal, AppOutdated, LostReply, Unreachable } from './errors';

/** The server's or the device's own refusal, in the reader's language. */
export function refusalIn(error: unknown) {
  if (error instanceof Refusal) return error.bodyIn(usePreferences.getState().language);
  return error instanceof ApiRefusal ? error : undefined;
}

export function explainError(error: unknown): string {
  if (error instanceof AppOutdated) return commonTexts.t('appOutdated');
  if (error instanceof LostReply) return commonTexts.t('lostReply');
  if (error instanceof Unreachable) return commonTexts.t('unreachable');
  return refusalIn(error)?.message ?? commonTexts.t('unexpected');
}
