import type { OwnSchedule } from '@prumo/core/contracts/rosters/own-schedule';
import { earlierOf, laterOf, monthOf, rangeText } from '@prumo/core/time/calendar';
import { radii } from '../../../../constants/theme';
import { useDayText } from '../../../../hooks/rosters/useDayText';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { planRequestTexts } from '../../../../locales/rosters/requests';
import { Card } from '../../../common/Card';
import { Tag } from '../../../common/Tag';
import { Heading, Text } from '../../../common/Text';
import { Row } from '../../../layouts/Stack';

export function WeekCard({ days, awaitedMonths }: Omit<OwnSchedule, 'requests'>) {
  const t = useTexts(planRequestTexts);
  const [format, dayText, today] = [useFormat(), useDayText(), useCurrentDate()];
  const { tones } = useAppTheme();
  const dates = days.map(({ date }) => date);
  const range = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  return (
    <Card selected={dates.includes(today)} style={{ flexGrow: 1, gap: 2, padding: 8 }}>
      <Row wrap justify="space-between" style={{ padding: 8 }}>
        <Heading>
          {dates.includes(today) ? t('thisWeek') : rangeText(range, format.dayAndMonth)}
        </Heading>
        {awaitedMonths.includes(monthOf(range.to)) && <Tag tone="warning" label={t('awaited')} />}
      </Row>
      {days.map((day) => {
        const tone = day.plan.extra ? 'warning' : day.kind === 'work' ? undefined : 'primary';
        return (
          <Row
            key={day.date}
            wrap
            gap={0}
            style={{
              columnGap: 12,
              paddingHorizontal: 8,
              paddingVertical: 6,
              borderRadius: radii.field,
              backgroundColor: tone && tones[tone].container,
            }}
          >
            <Text bold={day.date === today} tone={tone ?? 'neutral'}>
              {day.date === today ? t('today') : format.shortDate(day.date)}
            </Text>
            <Text bold={tone !== undefined} tone={tone} style={{ flexGrow: 1, textAlign: 'right' }}>
              {[dayText(day), day.holidayName].filter(Boolean).join(' · ')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
