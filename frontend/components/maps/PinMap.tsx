import type { Site } from '@prumo/core/rules/punches/geofence';
import { useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { mapTexts } from '../../locales/map';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';
import { clustersOf, coordinatesText, frameAround, type Cluster, type Pin } from './geometry';
import { MapGround } from './MapGround';
import { MapCanvas } from './MapCanvas';
import { Marker } from './Marker';

interface Props {
  pins: Pin[];
  sites?: Site[];
  height?: number;
  selectedId?: string | null;
  onSelect?: (id: string) => void;
}

/** Pins and site circles, on Mapbox where it is set up and drawn to scale where it is not. */
export function PinMap({ pins, sites = [], height = 220, selectedId, onSelect }: Props) {
  const t = useTexts(mapTexts);
  const [closeUpIds, setCloseUpIds] = useState<string[]>([]);
  const [tappedId, setTappedId] = useState<string>();

  const selected = pins.find(({ id }) => id === (onSelect ? selectedId : tappedId));
  const closeUp = pins.filter(({ id }) => closeUpIds.includes(id));
  const isClose = closeUp.length > 0 && (!selected || closeUp.includes(selected));
  const shown = isClose ? closeUp : pins;
  const [firstSite] = sites;
  const described =
    selected ?? shown[0] ?? (firstSite && { ...firstSite, label: firstSite.name ?? t('site') });
  if (!described) return null;

  /** A tap on a heap of pins moves closer, and steps through those that still overlap. */
  function open(cluster: Cluster) {
    const { id } = cluster[selected ? cluster.indexOf(selected) + 1 : 0] ?? cluster[0];
    if (cluster.length > 1) setCloseUpIds(cluster.map((pin) => pin.id));
    (onSelect ?? setTappedId)(id);
  }

  function markerOf(cluster: Cluster) {
    const top =
      cluster.find((pin) => pin === selected) ?? cluster.find((pin) => pin.flagged) ?? cluster[0];
    const onPress = onSelect || pins.length > 1 ? () => open(cluster) : undefined;
    return (
      <Marker pin={top} others={cluster.length - 1} selected={top === selected} onPress={onPress} />
    );
  }

  return (
    <Stack gap={6} role="group" aria-label={t('map')}>
      <MapGround height={height}>
        {(width) => {
          const frame = frameAround(shown, isClose ? [] : sites, width, height);
          return (
            <MapCanvas
              frame={frame}
              sites={sites}
              clusters={clustersOf(shown, frame)}
              markerOf={markerOf}
            />
          );
        }}
      </MapGround>
      {isClose && (
        <Button
          mode="tonal"
          label={t('showAll')}
          onPress={() => setCloseUpIds([])}
          style={{ position: 'absolute', top: 8, right: 8 }}
        />
      )}
      <Text variant="bodySmall" tone="neutral" selectable>
        {`${described.label} · ${coordinatesText(described)}`}
      </Text>
    </Stack>
  );
}
