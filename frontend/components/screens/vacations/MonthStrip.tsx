import type { AwayKind, PersonAway } from '@prumo/core/contracts/vacations/calendar';
import { dayCountOf } from '@prumo/core/rules/vacations/earning-years';
import {
  addDays,
  datesIn,
  daysBetween,
  daysSinceMonday,
  earlierOf,
  laterOf,
} from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useOwnWidth } from '../../../hooks/useOwnWidth';
import { Text } from '../../common/Text';

const SATURDAY = 5;

const DAY_NUMBER_WIDTH = 20;

/** The days after a Monday that its number may run over. */
const MONDAY_ROOM = 3;

/** Kinds differ in fill and outline as well as in colour. */
export function useSpellStyles(): Record<AwayKind, ViewStyle> {
  const { primary, warning, neutral } = useAppTheme().tones;
  const bar = (backgroundColor: string, borderColor: string) => ({
    backgroundColor,
    borderColor,
    borderWidth: 1.5,
    borderRadius: 6,
  });
  return {
    vacation: bar(primary.color, primary.color),
    requested: { ...bar(warning.container, warning.color), borderStyle: 'dashed' },
    planned: bar(primary.container, primary.color),
    leave: { ...bar(neutral.color, neutral.color), borderRadius: 1 },
  };
}

/** Where some of a month's dates lie across its width. */
function placeIn(month: DateRange, { from, to }: DateRange) {
  const shown = { from: laterOf(from, month.from), to: earlierOf(to, month.to) };
  const share = (days: number) => `${(100 * days) / dayCountOf(month)}%` as const;
  return { left: share(daysBetween(month.from, shown.from)), width: share(dayCountOf(shown)) };
}

/** Over the strips: each day's number where they fit, or else each Monday's. */
export function DayRuler({ month }: { month: DateRange }) {
  const { width, onLayout } = useOwnWidth();
  const today = useCurrentDate();
  const dates = datesIn(month);
  const allFit = width / dates.length >= DAY_NUMBER_WIDTH * useWindowDimensions().fontScale;
  const mondays = dates.slice(0, -MONDAY_ROOM).filter((date) => daysSinceMonday(date) === 0);
  return (
    <View aria-hidden onLayout={onLayout}>
      {/* Gives the ruler its height. */}
      <Text variant="labelMedium">{'\u00a0'}</Text>
      {(allFit ? dates : mondays).map((from) => (
        <Text
          key={from}
          variant="labelMedium"
          tone={from === today ? 'primary' : 'neutral'}
          center={allFit}
          style={[
            { position: 'absolute' },
            placeIn(month, { from, to: addDays(from, allFit ? 0 : MONDAY_ROOM) }),
          ]}
        >
          {Number(from.slice(8))}
        </Text>
      ))}
    </View>
  );
}

/** A month from left to right, with weekends shaded, today marked and a bar for each spell away. */
export function MonthStrip({ month, spells }: { month: DateRange; spells: PersonAway['spells'] }) {
  const { colors, tones } = useAppTheme();
  const styles = useSpellStyles();
  const today = useCurrentDate();
  return (
    <View aria-hidden style={{ flexDirection: 'row', height: 28 }}>
      {datesIn(month).map((date) => (
        <View
          key={date}
          style={[
            { flex: 1, borderLeftWidth: 1, borderColor: colors.outlineVariant },
            daysSinceMonday(date) >= SATURDAY && { backgroundColor: colors.surfaceVariant },
            date === today && { backgroundColor: tones.primary.container },
          ]}
        />
      ))}
      {spells.map((spell) => (
        <View
          key={`${spell.kind} ${spell.from}`}
          style={[
            styles[spell.kind],
            placeIn(month, spell),
            { position: 'absolute', top: 6, bottom: 6 },
          ]}
        />
      ))}
    </View>
  );
}
