import type { LocalDate } from '@prumo/core/time/units';
import { clamp } from 'es-toolkit/math/clamp';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { radii, TOUCH_TARGET } from '../../../../constants/theme';
import { sheetStyle } from '../../../common/sheet-style';
import { Touchable } from '../../../common/Touchable';

interface Slot {
  date: LocalDate;
  /** Null for a date of another month. */
  content: ReactNode;
  label: () => string;
}

export interface StripProps {
  slots: Slot[];
  /** The whole strip in a sentence. */
  summary: string;
  onPick: (dates: LocalDate[]) => void;
}

/** Seven buttons, each large enough for a thumb and named in full. */
export const WeekStrip = ({ slots, onPick }: StripProps) => (
  <View style={{ flexDirection: 'row', flexGrow: 1 }}>
    {slots.map(({ date, content, label }) =>
      content ? (
        <Touchable
          key={date}
          repeats
          aria-label={label()}
          onPress={() => onPick([date])}
          style={{ flex: 1, minHeight: TOUCH_TARGET + 8, borderRadius: radii.field }}
        >
          {content}
        </Touchable>
      ) : (
        <View key={date} style={{ flex: 1 }} />
      ),
    )}
  </View>
);

const slotStyle = sheetStyle((isStruck: boolean) => ({
  flex: 1,
  pointerEvents: 'none',
  opacity: isStruck ? 0.4 : 1,
}));

/** A month is too dense for buttons, so it is one surface that a pointer clicks or drags along. */
export function MonthStrip({ slots, summary, onPick }: StripProps) {
  const width = useRef(1);
  const [stroke, setStroke] = useState<{ from: number; to: number }>();
  const columnOf = ({ nativeEvent }: GestureResponderEvent) =>
    clamp(Math.floor((nativeEvent.locationX / width.current) * slots.length), 0, slots.length - 1);
  const isStruck = (column: number) =>
    stroke !== undefined && (column - stroke.from) * (column - stroke.to) <= 0;
  return (
    <View
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent: { layout } }) => (width.current = layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setStroke({ from: columnOf(event), to: columnOf(event) })}
      onResponderMove={(event) => stroke && setStroke({ ...stroke, to: columnOf(event) })}
      onResponderTerminate={() => setStroke(undefined)}
      onResponderRelease={(event) => {
        const ends = [stroke?.from ?? columnOf(event), columnOf(event)];
        setStroke(undefined);
        onPick(slots.slice(Math.min(...ends), Math.max(...ends) + 1).map(({ date }) => date));
      }}
      style={{ flex: 1, flexDirection: 'row', minHeight: 38, cursor: 'pointer' }}
    >
      {slots.map(({ date, content }, column) => (
        <View key={date} style={slotStyle(isStruck(column))}>
          {content}
        </View>
      ))}
    </View>
  );
}
