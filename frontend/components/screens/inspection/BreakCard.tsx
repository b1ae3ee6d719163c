import type { LedgerBreak } from '@prumo/core/contracts/inspection/compliance';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { auditTexts } from '../../../locales/inspection/audit';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';

export function BreakCard({ found }: { found: LedgerBreak }) {
  const t = useTexts(auditTexts);
  const format = useFormat();
  const { check, fault, nsr, sequence, employeeName, at, month, date } = found;
  const place = nsr ? t('nsr', { nsr }) : sequence && t('position', { sequence });
  const when = at ? format.dateTime(at) : date ? format.date(date) : month && format.month(month);
  return (
    <Card stripe="danger" style={{ gap: 0, paddingVertical: 12 }}>
      <Text bold>{[place, employeeName, when].filter(Boolean).join(' · ')}</Text>
      <Text tone="neutral">{`${t(`name.${check}`)}: ${t(`fault.${fault}`)}`}</Text>
    </Card>
  );
}
