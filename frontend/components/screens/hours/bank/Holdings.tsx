import type { Bank } from '@prumo/core/contracts/hours/bank';
import { percentText } from '@prumo/core/rules/hours/rates';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useTexts } from '../../../../hooks/useTexts';
import { bankTexts } from '../../../../locales/hours/bank';
import { useLanguage } from '../../../../stores/preferences';
import { Card } from '../../../common/Card';
import { LabelledValue } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';

/** What the balance is made of, when it is more than one plain figure. */
export function Holdings({ bank: { expiries, dueMin, debtMin, capMin } }: { bank: Bank }) {
  const t = useTexts(bankTexts);
  const language = useLanguage();
  const lines = new Map<string, number>();
  for (const { percent, restDay, minutes } of [...expiries].sort((a, b) => a.percent - b.percent)) {
    const label = t(restDay ? 'restDayCreditAt' : 'creditAt', {
      rate: percentText(percent, language),
    });
    lines.set(label, (lines.get(label) ?? 0) + minutes);
  }
  if (dueMin > 0) lines.set(t('dueCredit'), dueMin);
  if (debtMin > 0) lines.set(t('debt'), -debtMin);
  const hasRestDayCredit = expiries.some(({ restDay }) => restDay);
  if (lines.size < 2 && capMin === null && !hasRestDayCredit) return null;

  const notes = [
    hasRestDayCredit && t('restDayHint'),
    capMin !== null && t('cap', { time: formatDuration(capMin) }),
  ].filter(Boolean);
  return (
    <Card>
      <Heading>{t('holdings')}</Heading>
      {[...lines].map(([label, minutes]) => (
        <LabelledValue key={label} label={label} value={formatBalance(minutes)} />
      ))}
      {notes.length > 0 && (
        <Text variant="bodySmall" tone="neutral">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
