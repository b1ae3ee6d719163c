import type { Warning } from '@prumo/core/rules/hours/settled-day';
import { formatDuration } from '@prumo/core/time/minutes';
import { dayTexts } from '../../locales/hours/days';
import { useTexts } from '../useTexts';

/** A legal-limit warning as a sentence, with its figures. */
export function useWarningText() {
  const t = useTexts(dayTexts);
  return ({ code, actual, limit }: Warning) => {
    const write = code === 'few_rest_days' || code === 'days_in_a_row' ? String : formatDuration;
    return t(`broke.${code}`, { actual: write(actual), limit: write(limit) });
  };
}
