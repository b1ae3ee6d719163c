import { DAY_OFF } from '@prumo/core/rules/schedules/dated-plans';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { Cell } from './Cell';

const times = { start: '09:00', end: '18:00', breakStart: null, breakEnd: null };
const work = { kind: 'work', plan: { times } } as const;
const off = { kind: 'rest', plan: DAY_OFF } as const;

const entries: [Parameters<typeof rosterTexts.t>[0], ComponentProps<typeof Cell>][] = [
  ['legend.work', { day: work }],
  ['brush.off', { day: off }],
  ['legend.extra', { day: { ...work, plan: { ...DAY_OFF, extra: { times } } } }],
  ['kind.holiday', { day: { ...off, kind: 'holiday' } }],
  ['kind.vacation', { day: { ...off, kind: 'vacation' } }],
  ['kind.leave', { day: { ...off, kind: 'leave' } }],
  ['brush.onCall', { day: { ...off, plan: { ...DAY_OFF, onCall: times } } }],
  ['pinned', { day: { ...off, pinned: true } }],
  ['askedOff', { day: { ...work, askedOff: true } }],
  ['unpublished', { day: { ...work, published: DAY_OFF } }],
  ['unlawful', { day: work, warned: true }],
];

export const Legend = memo(function Legend() {
  const t = useTexts(rosterTexts);
  return (
    <Stack gap={8}>
      <Text tone="neutral">{t('paintHint')}</Text>
      <Row wrap gap={4} style={{ columnGap: 14 }}>
        {entries.map(([name, cell]) => (
          <Row key={name} gap={4}>
            <View aria-hidden style={{ width: 28, minHeight: 38 }}>
              <Cell {...cell} />
            </View>
            <Text variant="bodySmall" tone="neutral">
              {t(name)}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
});
