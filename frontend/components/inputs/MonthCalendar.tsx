import { calendarMonth, datesIn, monthOf, weekdayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, radii, TOUCH_TARGET } from '../../constants/theme';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from '../layouts/Stack';
import { MonthPicker } from './MonthPicker';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const columns = (count: number) => ({ width: `${(count * 99.99) / WEEKDAYS.length}%` }) as const;

/** Seven columns leave no room for more. */
const LARGEST_TEXT = 1.5;

interface DayProps {
  date: LocalDate;
  chosen: boolean;
  isToday: boolean;
  onPick: (date: LocalDate) => void;
}

function Day({ date, chosen, isToday, onPick }: DayProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-label={useFormat().longDate(date)}
      aria-checked={chosen}
      onPress={() => onPick(date)}
      style={[
        columns(1),
        { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radii.pill },
        isToday && { borderWidth: 2, borderColor: colors.primary },
        chosen && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        variant="bodyLarge"
        center
        bold={chosen || isToday}
        color={chosen ? colors.onPrimary : undefined}
        maxFontSizeMultiplier={LARGEST_TEXT}
      >
        {Number(date.slice(-2))}
      </Text>
    </Touchable>
  );
}

type Props = Pick<DayProps, 'onPick'> & { date: LocalDate | undefined };

/** Unlike Paper's calendar, it has 48 dp targets, names each day in full and knows the company's today. */
export function MonthCalendar({ date, onPick }: Props) {
  const format = useFormat();
  const today = useCurrentDate();
  const [month, setMonth] = useState(monthOf(date ?? today));
  const days = calendarMonth(month);
  return (
    <ScrollView contentContainerStyle={{ gap: 8, paddingTop: 4 }}>
      <View style={{ paddingHorizontal: GUTTER, paddingBottom: 4 }}>
        <MonthPicker value={month} onChange={setMonth} />
      </View>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="labelMedium"
            tone="neutral"
            center
            fill
            maxFontSizeMultiplier={LARGEST_TEXT}
          >
            {format.shortWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {/* Room for six weeks, so that the arrows stay under the finger from month to month. */}
      <Row
        role="radiogroup"
        aria-label={format.month(month)}
        wrap
        gap={0}
        style={{ minHeight: 6 * TOUCH_TARGET }}
      >
        <View style={columns(weekdayOf(days.from))} />
        {datesIn(days).map((day) => (
          <Day key={day} date={day} chosen={day === date} isToday={day === today} onPick={onPick} />
        ))}
      </Row>
    </ScrollView>
  );
}
