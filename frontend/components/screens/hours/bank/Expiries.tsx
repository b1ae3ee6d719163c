import timerSand from '@iconify-icons/mdi/timer-sand';
import type { Bank } from '@prumo/core/contracts/hours/bank';
import { EXPIRING_SOON_DAYS } from '@prumo/core/rules/hours/bank/summary';
import { monthOf } from '@prumo/core/time/calendar';
import { formatDuration } from '@prumo/core/time/minutes';
import { useState } from 'react';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { bankTexts } from '../../../../locales/hours/bank';
import { Button } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { LabelledValue } from '../../../common/Fact';
import { Tag } from '../../../common/Tag';
import { Heading, Text } from '../../../common/Text';
import { Row } from '../../../layouts/Stack';

export function Expiries({ bank: { expiries, expiringSoonMin } }: { bank: Bank }) {
  const t = useTexts(bankTexts);
  const format = useFormat();
  const [byDate, setByDate] = useState(false);
  if (expiries.length === 0) return null;

  const groups = new Map<string, number>();
  for (const { expiresOn, minutes } of expiries) {
    const label = byDate ? format.date(expiresOn) : format.month(monthOf(expiresOn));
    groups.set(label, (groups.get(label) ?? 0) + minutes);
  }
  const soon = { time: formatDuration(expiringSoonMin), days: EXPIRING_SOON_DAYS };
  return (
    <Card style={{ paddingBottom: 4 }}>
      <Row wrap justify="space-between">
        <Heading>{t('expiries')}</Heading>
        {expiringSoonMin > 0 && (
          <Tag tone="warning" icon={timerSand} label={t('expiringSoon', soon)} />
        )}
      </Row>
      {[...groups].map(([label, minutes]) => (
        <LabelledValue key={label} label={label} value={formatDuration(minutes)} />
      ))}
      <Row>
        <Text fill variant="bodySmall" tone="neutral">
          {t('expiriesHint')}
        </Text>
        <Button
          mode="text"
          label={t(byDate ? 'byMonth' : 'byDate')}
          onPress={() => setByDate(!byDate)}
          style={{ marginRight: -12 }}
        />
      </Row>
    </Card>
  );
}
