import type { WorkParameters } from '@prumo/core/rules/agreements/parameters';
import { formatDuration } from '@prumo/core/time/minutes';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { sentenceTexts } from '../../../../locales/agreements/sentences';
import type { ClauseName } from './clauses';

/** Each clause in words. Ask only for one whose rules are well-formed. */
export function useSentences(rules: WorkParameters): Record<ClauseName, () => string[]> {
  const t = useTexts(sentenceTexts);
  const format = useFormat();
  const { bankCycleStart, bankExpiryDays, bankExpiryMonths: count, bankCapMin } = rules;

  function bankTerm() {
    if (bankCycleStart) return t('bankCycle', { count, date: format.date(bankCycleStart) });
    return bankExpiryDays ? t('bankDays', { count: bankExpiryDays }) : t('bankMonths', { count });
  }

  return {
    tolerance: () => [t('tolerance', { each: rules.toleranceMin, day: rules.dailyToleranceMin })],
    bank: () => [rules.bankEnabled ? bankTerm() : t('noBank')],
    bankCredit: () => [
      t('bankFactor', { time: formatDuration(Math.round(rules.bankFactor * 60)) }),
      bankCapMin === null ? t('noCap') : t('cap', { time: formatDuration(bankCapMin) }),
    ],
    bankDebit: () => [t(`debits.${rules.bankTakesAbsences}.${rules.bankTakesLateness}`)],
    night: () => [
      t(`night.${rules.nightReduced}`, { start: rules.nightStart, end: rules.nightEnd }),
    ],
    nightRunsOn: () => [t(`nightRunsOn.${rules.nightRunsOn}`)],
    breakLength: () => [t('breakLength', { min: rules.minBreakMin, max: rules.maxBreakMin })],
    pauses: () => [
      t(`pausesAddUp.${rules.pausesAddUp}`),
      t('paidPause', { count: rules.paidPauseMin }),
    ],
    restLostBy: () => [t(`restLostBy.${rules.restLostBy}`)],
    holiday: () => [t(`holidaySplits.${rules.holidaySplitsAtMidnight}`)],
    punching: () => [t(`photo.${rules.photoRequired}`), t(`geofence.${rules.geofenceRequired}`)],
    sundays: () => [t('sundays', { count: rules.maxSundaysInARow })],
  };
}
