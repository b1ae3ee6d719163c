import type { MinutesAtRate } from '@prumo/core/rules/hours/bank/movements';
import { percentText } from '@prumo/core/rules/hours/rates';
import { formatDuration } from '@prumo/core/time/minutes';
import { dayTexts } from '../../locales/hours/days';
import { useLanguage } from '../../stores/preferences';
import { useTexts } from '../useTexts';

/** `02:00 at 60%, 01:00 at 100%` */
export function useRateText() {
  const t = useTexts(dayTexts);
  const language = useLanguage();
  return (rated: readonly MinutesAtRate[]) =>
    rated
      .map(({ minutes, percent }) =>
        t('atRate', { time: formatDuration(minutes), rate: percentText(percent, language) }),
      )
      .join(', ');
}
