import type { SettledTotals } from '@prumo/core/contracts/hours/bank-settlements';
import { formatDuration } from '@prumo/core/time/minutes';
import { useTexts } from '../../../../../hooks/useTexts';
import { settlementTexts } from '../../../../../locales/hours/bank-settlement';

/** `12 people · 40:00 paid · 02:00 forgiven` */
export function useTotalsText() {
  const t = useTexts(settlementTexts);
  return (totals: SettledTotals) =>
    [
      t('people', { count: totals.people }),
      ...(['paidMin', 'forgivenMin', 'deductedMin'] as const)
        .filter((figure) => totals[figure] > 0)
        .map((figure) => t(`total.${figure}`, { time: formatDuration(totals[figure]) })),
    ].join(' · ');
}
