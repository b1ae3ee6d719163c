import { INHERITED, type ChangeLine } from '@prumo/core/contracts/timelines/timelines';
import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { timelineTexts } from '../../locales/timelines/timelines';
import { useLanguage } from '../../stores/preferences';
import { inReadingOrder, labelOf, writeValue } from '../change-log/describe-change';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';

interface Props {
  lines: ChangeLine[];
  /** They tell how a record began, so they replace nothing. */
  first?: boolean;
}

export function ChangeLines({ lines, first }: Props) {
  const t = useTexts(timelineTexts);
  const format = useFormat();
  const language = useLanguage();

  function nameOf({ field, weekdays }: ChangeLine) {
    const days = MONDAY_FIRST.filter((day) => weekdays.includes(day)).map(format.shortWeekday);
    const name = labelOf(field, language);
    return days.length > 0 ? `${name} (${days.join(', ')})` : name;
  }

  function valueOf(line: ChangeLine) {
    const [from, to = ''] = [line.from, line.to].map((value) =>
      value === INHERITED ? t('inherited') : writeValue(line.field, value, format, language),
    );
    const isNewTime = line.weekdays.length > 0 && line.from === null;
    if (first || isNewTime) return to;
    return from === to ? t('alreadySo', { value: to }) : `${from} → ${to}`;
  }

  return (
    <Stack gap={2}>
      {inReadingOrder(lines, language).map((line) => (
        <Text key={nameOf(line)}>
          <Text tone="neutral">{nameOf(line)}:</Text> {valueOf(line)}
        </Text>
      ))}
    </Stack>
  );
}
