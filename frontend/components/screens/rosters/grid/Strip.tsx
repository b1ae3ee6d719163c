import type { LocalDate } from '@prumo/core/time/units';
import { clamp } from 'es-toolkit/math/clamp';
import { Fragment, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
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

interface Stroke {
  from: number;
  to: number;
}

/** Dims the days that a stroke has reached. */
function Veil({ from, to, columns }: Stroke & { columns: number }) {
  return (
    <View
      style={{
        position: 'absolute',
        left: `${(100 * Math.min(from, to)) / columns}%`,
        width: `${(100 * (Math.abs(to - from) + 1)) / columns}%`,
        height: '100%',
        opacity: 0.6,
        backgroundColor: useAppTheme().colors.background,
      }}
    />
  );
}

/** A month is too dense for buttons, so it is one surface that a pointer clicks or drags along. */
export function MonthStrip({ slots, summary, onPick }: StripProps) {
  const width = useRef(1);
  const [stroke, setStroke] = useState<Stroke>();
  const columnOf = ({ nativeEvent }: GestureResponderEvent) =>
    clamp(Math.floor((nativeEvent.locationX / width.current) * slots.length), 0, slots.length - 1);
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
      style={{ flex: 1, cursor: 'pointer' }}
    >
      <View style={{ flexDirection: 'row', minHeight: 38, pointerEvents: 'none' }}>
        {slots.map(({ date, content }) => (
          <Fragment key={date}>{content || <View style={{ flex: 1, margin: 2 }} />}</Fragment>
        ))}
        {stroke && <Veil {...stroke} columns={slots.length} />}
      </View>
    </View>
  );
}
