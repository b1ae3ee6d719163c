import type { Punch } from '@prumo/core/contracts/punches/punches';
import type { ReactNode } from 'react';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { punchEventTexts } from '../../../../locales/punches/punch-events';
import { Avatar } from '../../../common/Avatar';
import { Card } from '../../../common/Card';
import { Text } from '../../../common/Text';
import { EventTags } from '../../../hours/EventTags';
import { Row, Stack } from '../../../layouts/Stack';

export const THUMBNAIL_SIZE = 52;

interface Props {
  punch: Punch;
  onPress: () => void;
  /** More tags, before the events. */
  children?: ReactNode;
}

export function PunchCard({ punch, onPress, children }: Props) {
  const tMethod = useTexts(punchEventTexts);
  const format = useFormat();
  const { employeeName, address, lat, lng, at } = punch;
  const coordinates = lat !== null && lng !== null ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : null;
  const tagged = Boolean(children) || punch.events.length > 0 || !punch.counted;
  return (
    <Card
      onPress={onPress}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 }}
    >
      <Avatar name={employeeName} photoUrl={punch.thumbnailUrl} size={THUMBNAIL_SIZE} />
      <Stack fill gap={6}>
        <Row wrap align="flex-start">
          <Stack fill gap={0} style={{ minWidth: 130 }}>
            <Text variant="titleMedium">{employeeName}</Text>
            <Text variant="bodySmall" tone="neutral">
              {address ?? coordinates ?? tMethod(`method.${punch.method}`)}
            </Text>
          </Stack>
          <Stack gap={0} align="flex-end">
            <Text variant="titleMedium">{format.time(at)}</Text>
            <Text variant="bodySmall" tone="neutral">
              {format.shortDate(format.dateOf(at))}
            </Text>
          </Stack>
        </Row>
        {tagged && (
          <Row wrap gap={4}>
            {children}
            <EventTags punch={punch} />
          </Row>
        )}
      </Stack>
    </Card>
  );
}
