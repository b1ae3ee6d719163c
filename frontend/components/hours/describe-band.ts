import type { Language } from '@prumo/core/contracts/language';
import type { OvertimeBand } from '@prumo/core/rules/agreements/overtime-bands';
import { percentText } from '@prumo/core/rules/hours/rates';
import { formatDuration } from '@prumo/core/time/minutes';
import { bandTexts } from '../../locales/agreements/bands';

const { t } = bandTexts;

/** `60% on working days and free days, after 02:00 of overtime in the day` */
export function describeBand(
  { days, per, afterMin, percent }: Omit<OvertimeBand, 'to'>,
  language: Language,
) {
  const names = days.map((day) => t(`days.${day}`));
  const last = names.pop() ?? '';
  return t(afterMin === 0 ? 'always' : per, {
    rate: percentText(percent, language),
    days: names.length > 0 ? t('and', { first: names.join(', '), last }) : last,
    after: formatDuration(afterMin),
  });
}
