import type { Report } from '@prumo/core/contracts/reports/reports';
import type { Figure } from '@prumo/core/rules/reports/figures';
import { useState } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useFigureText } from '../../hooks/reports/useFigureText';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { reportTexts } from '../../locales/reports/reports';
import { useLanguage } from '../../stores/preferences';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { Grid } from '../layouts/Grid';
import { onDemand } from '../layouts/onDemand';
import { Row, Stack } from '../layouts/Stack';
import { columnOf, type FigureColumn } from '../reports/figure-column';

const DayBars = onDemand('chart', () => import('./DayBars'))('DayBars');

const HEIGHT = 170;

const seriesTones: Partial<Record<Figure, Tone>> = {
  absentDays: 'danger',
  creditMin: 'success',
  debitMin: 'danger',
  lateDays: 'warning',
};

interface Props {
  days: Report['series'];
  columns: FigureColumn<Figure>[];
}

function Chart({ days, columns }: Props) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const textOf = useFigureText();
  const { tones } = useAppTheme();
  const [width, setWidth] = useState(0);
  const inHours = columns.some(({ unit }) => unit === 'minutes');

  const series = columns.map(({ key, name, unit }, index) => {
    const { color, container } = tones[seriesTones[key] ?? 'primary'];
    const top = days.reduce((best, day) => ((day[key] ?? 0) > (best[key] ?? 0) ? day : best));
    const scale = (key === 'debitMin' ? -1 : 1) / (inHours ? 60 : 1);
    const peak = { name, value: textOf(top[key], unit), date: format.dayAndMonth(top.date) };
    return {
      name,
      summary: top[key] ? t('peak', peak) : '',
      values: days.map((day) => (day[key] ?? 0) * scale),
      // One solid and one hollow, so that they differ without colour too.
      fill: index === 0 ? color : container,
      stroke: color,
    };
  });
  const tickText = (value: number) => {
    if (inHours) return t('hours', { hours: format.number(value, 1) });
    return Number.isInteger(value) ? format.number(value) : '';
  };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={[t('chart'), ...series.map(({ summary }) => summary)].join(' ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ minHeight: HEIGHT, overflow: 'hidden' }}
      >
        {width > 0 && (
          <DayBars
            labels={days.map(({ date }) => String(Number(date.slice(8))))}
            series={series}
            tickText={tickText}
            width={width}
            height={HEIGHT}
          />
        )}
      </View>
      <Row wrap justify="center" style={{ columnGap: 20 }}>
        {series.map(({ name, fill: backgroundColor, stroke: borderColor }) => (
          <Row key={name} gap={6}>
            <View style={{ width: 12, height: 12, borderWidth: 1, borderColor, backgroundColor }} />
            <Text variant="bodySmall">{name}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

function Numbers({ days, columns }: Props) {
  const format = useFormat();
  const textOf = useFigureText();
  return (
    <Grid minColumnWidth={140}>
      {days.map((day) => (
        <Stack key={day.date} gap={0}>
          <Text bold>{format.shortDate(day.date)}</Text>
          {columns.map(({ key, name, unit }) => (
            <Text key={key} variant="bodySmall" tone="neutral">
              {name}: {textOf(day[key], unit)}
            </Text>
          ))}
        </Stack>
      ))}
    </Grid>
  );
}

interface CardProps extends Pick<Props, 'days'> {
  figures: readonly Figure[];
  title?: string;
}

export function ChartCard({ days, figures, title }: CardProps) {
  const t = useTexts(reportTexts);
  const language = useLanguage();
  const [asNumbers, setAsNumbers] = useState(false);
  const columns = figures.map((key) => columnOf(key, language));
  const busyDays = days.filter((day) => columns.some(({ key }) => day[key]));

  if (busyDays.length === 0) {
    return (
      <Card>
        <Heading>{title ?? t('byDay')}</Heading>
        <Text tone="neutral">{t('nothingToChart')}</Text>
      </Card>
    );
  }
  return (
    <Card style={{ paddingTop: 4, gap: 4 }}>
      <Row justify="space-between">
        <Heading>{title ?? t('byDay')}</Heading>
        <Button
          mode="text"
          label={t(asNumbers ? 'showChart' : 'showNumbers')}
          onPress={() => setAsNumbers(!asNumbers)}
          style={{ marginRight: -8 }}
        />
      </Row>
      {asNumbers ? (
        <Numbers days={busyDays} columns={columns} />
      ) : (
        <Chart days={days} columns={columns} />
      )}
    </Card>
  );
}
