import type { YearBalance } from '@prumo/core/rules/vacations/balance';
import { rangeText } from '@prumo/core/time/calendar';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { vacationBalanceTexts } from '../../locales/vacations/balances';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/Fact';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';

const COUNTS = ['absences', 'takenDays', 'bookedDays', 'soldDays'] as const;

export function EarningYearCard({ year }: { year: YearBalance }) {
  const t = useTexts(vacationBalanceTexts);
  const format = useFormat();
  const { state, overdueDays } = year;
  const counts = [
    ...(state === 'unknown' ? [] : [t('earned', { count: year.earnedDays })]),
    ...COUNTS.filter((name) => year[name] > 0).map((name) => t(name, { count: year[name] })),
  ];
  return (
    <Card style={{ flexGrow: 1 }}>
      <Stack gap={2}>
        <Row wrap justify="space-between">
          <Text variant="bodySmall" tone="neutral">
            {t('year')}
          </Text>
          {overdueDays > 0 ? (
            <Tag tone="danger" label={t('alert.overdue')} />
          ) : (
            <Tag tone={state === 'earned' ? 'success' : 'neutral'} label={t(`state.${state}`)} />
          )}
        </Row>
        <Text variant="titleMedium">{rangeText(year, format.date)}</Text>
        {counts.length > 0 && <Text tone="neutral">{counts.join(' · ')}</Text>}
      </Stack>
      <Stack gap={2}>
        {state === 'earned' && (
          <LabelledValue label={t('daysLeft')} value={format.number(year.daysLeft)} />
        )}
        <LabelledValue
          label={t('deadline')}
          value={format.date(year.deadline)}
          tone={overdueDays > 0 ? 'danger' : undefined}
        />
      </Stack>
    </Card>
  );
}
