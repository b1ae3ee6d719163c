import { Refusal } from '@prumo/core/contracts/refusal';
import { commonTexts } from '../../locales/common';
import { usePreferences } from '../../stores/preferences';
import { ApiRefusal, Unreachable } from './errors';

/** The server's or the device's own refusal, in the reader's language. */
export function refusalIn(error: unknown) {
  if (error instanceof Refusal) return error.bodyIn(usePreferences.getState().language);
  return error instanceof ApiRefusal ? error : undefined;
}

export const explainError = (error: unknown): string =>
  refusalIn(error)?.message ??
  commonTexts.t(error instanceof Unreachable ? 'unreachable' : 'unexpected');
