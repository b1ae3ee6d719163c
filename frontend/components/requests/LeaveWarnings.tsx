import type { LeaveWarning } from '@prumo/core/rules/requests/leave-warnings';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { reasonTexts } from '../../locales/requests/reasons';
import { Callout } from '../common/Callout';

export function LeaveWarnings({ warnings = [] }: { warnings?: LeaveWarning[] }) {
  const t = useTexts(reasonTexts);
  const format = useFormat();
  function textOf(warning: LeaveWarning) {
    if (warning.code === 'over_two_hours') return t('overTwoHours');
    if (warning.code === 'sixteenth_day')
      return t('sixteenthDay', { date: format.date(warning.date) });
    const { days, limit } = warning;
    return t('overLimit', { days, limit: t(`limit.${limit.per}`, { count: limit.days }) });
  }
  return warnings.map((warning) => (
    <Callout key={warning.code} tone="warning" text={textOf(warning)} />
  ));
}
