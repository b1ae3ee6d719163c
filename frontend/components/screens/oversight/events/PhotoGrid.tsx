import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import type { Punch } from '@prumo/core/contracts/punches/punches';
import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';
import type { ComponentProps } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useOwnWidth } from '../../../../hooks/useOwnWidth';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { EventTags } from '../../../hours/EventTags';
import { Row, Stack } from '../../../layouts/Stack';
import { PagedList } from '../../../lists/PagedList';

const TILE_WIDTH = 170;

function PhotoTile({ punch, onPress }: { punch: Punch; onPress: () => void }) {
  const format = useFormat();
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  const { employeeName, thumbnailUrl, at } = punch;
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' }}>
      <Stack
        aria-hidden
        align="center"
        justify="center"
        style={{ aspectRatio: 1, backgroundColor }}
      >
        {thumbnailUrl ? (
          <Image source={{ uri: thumbnailUrl }} style={{ width: '100%', height: '100%' }} />
        ) : (
          <Icon icon={cameraOff} size={36} />
        )}
      </Stack>
      <Stack gap={2} style={{ padding: 8 }}>
        <Text bold>{employeeName}</Text>
        <Text variant="bodySmall" tone="neutral">
          {`${format.shortDate(format.dateOf(at))} · ${format.time(at)}`}
        </Text>
        <Row wrap gap={4}>
          <EventTags punch={punch} />
        </Row>
      </Stack>
    </Card>
  );
}

type Props = Pick<ComponentProps<typeof PagedList<Punch>>, 'list' | 'header' | 'empty'> & {
  onOpen: (punch: Punch) => void;
};

/** Many faces side by side, where one that is not its owner's stands out. */
export function PhotoGrid({ list, onOpen, ...page }: Props) {
  const { width, onLayout } = useOwnWidth();
  const columns = clamp(Math.floor(width / TILE_WIDTH / useWindowDimensions().fontScale), 1, 8);
  return (
    <View style={{ flex: 1 }} onLayout={onLayout}>
      <PagedList
        {...page}
        width="full"
        list={{ ...list, data: list.data && chunk(list.data, columns) }}
        keyOf={([first]) => first?.id ?? ''}
        renderItem={(punches) => (
          <Row gap={0} align="stretch" style={{ marginHorizontal: -4 }}>
            {punches.map((punch) => (
              <View key={punch.id} style={{ width: `${100 / columns}%`, paddingHorizontal: 4 }}>
                <PhotoTile punch={punch} onPress={() => onOpen(punch)} />
              </View>
            ))}
          </Row>
        )}
      />
    </View>
  );
}
