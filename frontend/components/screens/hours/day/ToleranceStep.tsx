import alert from '@iconify-icons/mdi/alert-outline';
import { withoutPaidPauses } from '@prumo/core/rules/hours/day/marks';
import { totalDistance } from '@prumo/core/rules/hours/day/tolerance';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { Icon } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { Step, type DayProps } from './Step';

function Distances({ day: { marks, explanation } }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const { time } = useFormat();
  return (
    <Stack role="table" aria-label={t('stepTolerance')} gap={4}>
      <Row role="row">
        {(['planned', 'actual', 'distance'] as const).map((column) => (
          <Row
            key={column}
            role="columnheader"
            fill
            justify={column === 'distance' ? 'flex-end' : undefined}
          >
            <Text variant="labelMedium" tone="neutral">
              {t(column)}
            </Text>
          </Row>
        ))}
      </Row>
      {withoutPaidPauses(marks, explanation.paidPauses).map(({ at, punchId }, index) => {
        if (punchId === null) return null;
        const minutes = explanation.distances[index] ?? null;
        const tooFar = minutes !== null && minutes > explanation.toleranceMin;
        return (
          <Row key={punchId} role="row">
            <Row role="cell" fill>
              <Text tone="neutral">{explanation.dueTimes[index]}</Text>
            </Row>
            <Row role="cell" fill>
              <Text>{time(at)}</Text>
            </Row>
            <Row role="cell" fill gap={4} justify="flex-end">
              {tooFar && <Icon icon={alert} size={16} tone="warning" />}
              <Text bold tone={tooFar ? 'warning' : undefined}>
                {minutes === null ? '–' : t('minutes', { minutes })}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Stack>
  );
}

export function ToleranceStep({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const { verdict, distances, dueTimes, toleranceMin, dailyToleranceMin } = day.explanation;
  const marks = withoutPaidPauses(day.marks, day.explanation.paidPauses);
  const breakByLength = marks.some(({ punchId }, index) => punchId && distances[index] === null);
  return (
    <Step title={t('stepTolerance')}>
      <Text>
        {t(`verdict.${verdict}`, {
          perMark: toleranceMin,
          perDay: dailyToleranceMin,
          total: totalDistance(distances),
          due: dueTimes.length,
          made: marks.length,
        })}
      </Text>
      {distances.length > 0 && <Distances day={day} />}
      {breakByLength && <Text tone="neutral">{t('breakByLength')}</Text>}
    </Step>
  );
}
