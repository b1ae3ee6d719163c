import type { Warning, WarningCode } from '@prumo/core/rules/hours/settled-day';
import { formatDuration } from '@prumo/core/time/minutes';
import { dayTexts } from '../../locales/hours/days';
import { useTexts } from '../useTexts';

const inDays: WarningCode[] = ['few_rest_days', 'days_in_a_row', 'sundays_in_a_row'];

/** A legal-limit warning as a sentence, with its figures. */
export function useWarningText() {
  const t = useTexts(dayTexts);
  return ({ code, actual, limit }: Warning) => {
    const write = inDays.includes(code) ? String : formatDuration;
    return t(`broke.${code}`, { actual: write(actual), limit: write(limit) });
  };
}
