import type { AwayKind, PersonAway } from '@prumo/core/contracts/vacations/calendar';
import { dayCountOf } from '@prumo/core/rules/vacations/earning-years';
import {
  datesIn,
  daysBetween,
  daysSinceMonday,
  earlierOf,
  laterOf,
} from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { View, type ViewStyle } from 'react-native';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { Text } from '../../common/Text';

const SATURDAY = 5;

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

/** The day of the month on which each week starts, over the strips. */
export function WeekRuler({ month }: { month: DateRange }) {
  const borderColor = useAppTheme().colors.outline;
  const dates = datesIn(month);
  const starts = dates.filter((date) => date === month.from || daysSinceMonday(date) === 0);
  return (
    <View aria-hidden style={{ flexDirection: 'row' }}>
      {starts.map((date) => {
        const days = Math.min(7 - daysSinceMonday(date), dayCountOf({ from: date, to: month.to }));
        return (
          <View
            key={date}
            style={{
              width: `${(100 * days) / dates.length}%`,
              paddingLeft: 3,
              borderLeftWidth: 1,
              borderColor,
            }}
          >
            {days > 3 && (
              <Text variant="labelMedium" tone="neutral">
                {Number(date.slice(8))}
              </Text>
            )}
          </View>
        );
      })}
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
