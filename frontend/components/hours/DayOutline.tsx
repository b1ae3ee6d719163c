import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { useTexts } from '../../hooks/useTexts';
import { dayTexts } from '../../locales/hours/days';
import { Text } from '../common/Text';
import { Row } from '../layouts/Stack';
import { DayChips, type ChippedDay } from './DayChips';
import { DayTags } from './DayTags';

export type ShownDay = SettledDay & ChippedDay;

/** A day's punches and tags. With no punch, it says why, or what is planned. */
export function DayOutline({ day }: { day: ShownDay }) {
  const t = useTexts(dayTexts);
  const { kind, times, marks, provisional } = day;
  const untagged =
    kind === 'rest' || kind === 'free' || kind === 'no_shift' || kind === 'untracked';
  const note = untagged
    ? t(`kind.${kind}`)
    : provisional && formatDuty({ times, dailyMin: day.plannedMin });
  return (
    <Row wrap gap={6}>
      {marks.length === 0 && note ? <Text tone="neutral">{note}</Text> : null}
      <DayChips day={day} />
      <DayTags day={day} />
    </Row>
  );
}
