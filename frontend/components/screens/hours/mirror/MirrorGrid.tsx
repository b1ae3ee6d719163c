import type { Mirror, MirrorDay } from '@prumo/core/contracts/hours/mirror';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { View, type ViewStyle } from 'react-native';
import { DESK_ROW, radii } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayTexts } from '../../../../locales/hours/days';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { Card } from '../../../common/Card';
import { Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { toneOfBalance } from '../../../hours/Balance';
import { DayOutline } from '../../../hours/DayOutline';
import { isQuiet, showsBalance } from '../../../hours/DayRow';
import { stickyTop } from '../../../lists/table';
import { ScreenfulFirst } from '../../../lists/ScreenfulFirst';
import { recordedDays, type MonthProps } from './MonthParts';

const allFigures = [
  'worked',
  'expected',
  'overtime',
  'deficit',
  'night',
  'balance',
  'bank',
] as const;
type Figure = (typeof allFigures)[number];
type Figures = Pick<Mirror['totals'], `${Figure}Min`>;

const row: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: DESK_ROW,
  paddingHorizontal: 16,
  paddingVertical: 2,
};
const INNER_RADIUS = radii.card - 1;
const head: ViewStyle = {
  borderTopLeftRadius: INNER_RADIUS,
  borderTopRightRadius: INNER_RADIUS,
  ...stickyTop,
};
const foot = { borderBottomLeftRadius: INNER_RADIUS, borderBottomRightRadius: INNER_RADIUS };
const dayCell = { width: 92 };
const punchesCell = { flex: 1 };
const figureWidths = {
  worked: 68,
  expected: 64,
  overtime: 62,
  deficit: 100,
  night: 64,
  balance: 62,
  bank: 62,
};
const figureCell = (figure: Figure): ViewStyle => ({
  width: figureWidths[figure],
  alignItems: 'flex-end',
});

interface CellsProps {
  figures: Figure[];
  of: Figures;
  withBalance: boolean;
}

/** Zeros are left blank so that the rest stands out, except in the balance, where zero is news. */
const FigureCells = ({ figures, of, withBalance }: CellsProps) =>
  figures.map((figure) => {
    const minutes = of[`${figure}Min`];
    const signed = figure === 'balance' || figure === 'bank';
    return (
      <View key={figure} role="cell" style={figureCell(figure)}>
        {(figure === 'balance' ? withBalance : minutes !== 0) && (
          <Text bold={figure === 'balance'} tone={signed ? toneOfBalance(minutes) : undefined}>
            {signed ? formatBalance(minutes) : formatDuration(minutes)}
          </Text>
        )}
      </View>
    );
  });

function GridRow({
  day,
  figures,
  isToday,
  onPress,
}: {
  day: MirrorDay;
  figures: Figure[];
  isToday: boolean;
  onPress: () => void;
}) {
  const { colors } = useAppTheme();
  const quietTone = isQuiet(day) ? 'neutral' : undefined;
  return (
    <Touchable
      role="row"
      onPress={onPress}
      style={[
        row,
        { borderBottomWidth: 1, borderColor: colors.outlineVariant },
        isQuiet(day) && { backgroundColor: colors.background },
        isToday && { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
      ]}
    >
      <View role="rowheader" style={dayCell}>
        <Text bold={!isQuiet(day)} tone={isToday ? 'primary' : quietTone}>
          {useFormat().shortDate(day.date)}
        </Text>
      </View>
      <View role="cell" style={punchesCell}>
        <DayOutline day={day} />
      </View>
      <FigureCells figures={figures} of={day} withBalance={showsBalance(day)} />
    </Touchable>
  );
}

const ColumnHead = ({ label, style }: { label: string; style: ViewStyle }) => (
  <View role="columnheader" style={style}>
    <Text variant="labelMedium" tone="neutral">
      {label}
    </Text>
  </View>
);

export function MirrorGrid({ mirror, onOpenDay }: MonthProps) {
  const t = useTexts(mirrorTexts);
  const nameOf = useTexts(dayTexts);
  // Most people never work at night, and their punches need the room.
  const hasNights = mirror.days.some(({ nightMin }) => nightMin > 0);
  const figures = allFigures.filter((figure) => figure !== 'night' || hasNights);
  const band = [row, { backgroundColor: useAppTheme().colors.surfaceVariant }];
  return (
    <Card role="table" aria-label={t('days')} style={{ padding: 0, gap: 0 }}>
      <View role="row" style={[band, head]}>
        <ColumnHead label={t('day')} style={dayCell} />
        <ColumnHead label={t('punches')} style={punchesCell} />
        {figures.map((figure) => (
          <ColumnHead key={figure} label={nameOf(figure)} style={figureCell(figure)} />
        ))}
      </View>
      <ScreenfulFirst rowHeight={DESK_ROW}>
        {recordedDays(mirror).map((day) => (
          <GridRow
            key={day.date}
            day={day}
            figures={figures}
            isToday={day.date === mirror.today}
            onPress={() => onOpenDay(day.date)}
          />
        ))}
      </ScreenfulFirst>
      <View role="row" style={[band, foot]}>
        <View role="cell" style={dayCell} />
        <View role="rowheader" style={punchesCell}>
          <Text bold>{t('totals')}</Text>
        </View>
        <FigureCells figures={figures} of={mirror.totals} withBalance />
      </View>
    </Card>
  );
}
