import type { LocalDate } from '@prumo/core/time/units';
import { partition } from 'es-toolkit/array/partition';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { timelineTexts } from '../../locales/timelines/timelines';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import type { Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';

export interface TimelineEntry {
  key: string;
  date: LocalDate;
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** Its date by default. */
  caption?: string;
  content?: ReactNode;
  actions?: { label: string; accessibilityLabel: string; tone?: Tone; onPress: () => void }[];
}

const DISC = 32;

function Entry({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }) {
  const format = useFormat();
  const backgroundColor = useAppTheme().colors.outlineVariant;
  const { icon, tone, title, caption = format.date(entry.date), content, actions = [] } = entry;
  return (
    <Row gap={12} align="stretch">
      <Stack gap={4} align="center">
        <Avatar icon={icon} tone={tone} size={DISC} />
        {!isLast && <View style={{ flex: 1, width: 2, backgroundColor }} />}
      </Stack>
      <Stack fill gap={4} style={{ paddingBottom: isLast || actions.length > 0 ? 0 : 16 }}>
        <Stack gap={0}>
          <Text bold>{title}</Text>
          <Text variant="bodySmall" tone="neutral">
            {caption}
          </Text>
        </Stack>
        {content}
        {actions.length > 0 && (
          <Row wrap gap={0} style={{ marginLeft: -12, marginTop: -4 }}>
            {actions.map((action) => (
              <Button key={action.label} mode="text" {...action} />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

function TodayLine({ today }: { today: LocalDate }) {
  const t = useTexts(timelineTexts);
  const backgroundColor = useAppTheme().colors.primary;
  return (
    <Row gap={12} style={{ paddingBottom: 12 }}>
      <View
        style={{
          width: 10,
          height: 10,
          borderRadius: 5,
          marginHorizontal: (DISC - 10) / 2,
          backgroundColor,
        }}
      />
      <Text variant="labelMedium" tone="primary">
        {t('today', { date: useFormat().date(today) })}
      </Text>
      <View style={{ flex: 1, height: 1, backgroundColor }} />
    </Row>
  );
}

interface Props {
  /** Those of one date in the order in which they happened. */
  entries: TimelineEntry[];
  /** How many past ones show before "Show earlier". */
  pastAtFirst: number;
}

/** Latest first, with what is still to come above today's line. */
export function Timeline({ entries, pastAtFirst }: Props) {
  const t = useTexts(timelineTexts);
  const today = useCurrentDate();
  const [limit, setLimit] = useState(pastAtFirst);
  const latestFirst = [...entries].reverse().sort((a, b) => b.date.localeCompare(a.date));
  const [coming, past] = partition(latestFirst, ({ date }) => date > today);
  const shown = past.slice(0, limit);
  return (
    <Stack gap={4}>
      {coming.map((entry) => (
        <Entry key={entry.key} entry={entry} isLast={false} />
      ))}
      {coming.length > 0 && <TodayLine today={today} />}
      {shown.map((entry) => (
        <Entry key={entry.key} entry={entry} isLast={entry === shown.at(-1)} />
      ))}
      {past.length > limit && (
        <Button
          mode="text"
          label={t('earlier', { count: past.length - limit })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Stack>
  );
}
