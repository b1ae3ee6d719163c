import { hasBalance } from '@prumo/core/rules/hours/plan/day-plan';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { weekdayOf } from '@prumo/core/time/calendar';
import type { ReactNode } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';
import { Balance } from './Balance';
import { DayOutline, type ShownDay } from './DayOutline';

/** Nothing was planned and nothing was punched. */
export const isQuiet = (day: SettledDay) => day.plannedMin === 0 && day.marks.length === 0;

/** A day in progress has one worth showing only once all its marks are in. */
export function showsBalance(day: SettledDay): boolean {
  const marks = day.marks.length;
  const allIn = marks > 0 && marks >= day.explanation.dueTimes.length;
  return hasBalance(day.kind) && !isQuiet(day) && marks % 2 === 0 && (!day.provisional || allIn);
}

export const LEAST_DAY_HEIGHT = 64;

interface Props {
  day: ShownDay;
  isToday?: boolean;
  onPress?: () => void;
  /** A line under the punches. */
  children?: ReactNode;
}

export function DayRow({ day, isToday, onPress, children }: Props) {
  const format = useFormat();
  const { colors } = useAppTheme();
  const failure = day.incomplete ? 'warning' : undefined;
  return (
    <Card
      selected={isToday}
      stripe={day.absent ? 'danger' : failure}
      onPress={onPress}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, paddingVertical: 8 },
        { paddingLeft: day.absent || day.incomplete ? 0 : 3 },
        isQuiet(day) && !isToday && { backgroundColor: colors.background, boxShadow: 'none' },
      ]}
    >
      <Stack
        gap={0}
        align="center"
        justify="center"
        style={{
          minWidth: 50,
          alignSelf: 'stretch',
          borderRightWidth: 1,
          borderColor: colors.outlineVariant,
        }}
      >
        <Text variant="titleLarge" tone={isToday ? 'primary' : undefined}>
          {day.date.slice(8)}
        </Text>
        <Text variant="bodySmall" tone="neutral">
          {format.shortWeekday(weekdayOf(day.date))}
        </Text>
      </Stack>
      <Stack fill gap={4}>
        <DayOutline day={day} />
        {children}
      </Stack>
      {showsBalance(day) && <Balance minutes={day.balanceMin} />}
    </Card>
  );
}
