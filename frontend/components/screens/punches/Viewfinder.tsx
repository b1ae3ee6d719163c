import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import { placeAmong, type Site } from '@prumo/core/rules/punches/geofence';
import { useState, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDevices } from '../../../hooks/useDevices';
import { useTexts } from '../../../hooks/useTexts';
import { punchTexts } from '../../../locales/punches/punch';
import { commonTexts } from '../../../locales/common';
import type { Position } from '../../../services/devices/location';
import type { CameraHandle } from '../../../services/devices/personal';
import { Button } from '../../common/Button';
import { Fact } from '../../common/Fact';
import { Row, Stack } from '../../layouts/Stack';
import { DrawnMap } from '../../maps/DrawnMap';
import { frameAround } from '../../maps/geometry';
import { MapGround } from '../../maps/MapGround';
import { Marker } from '../../maps/Marker';

interface Props {
  /** Null when the camera may not be used. */
  camera: Ref<CameraHandle>;
  sites: Site[];
  position: Position | null | undefined;
}

function Selfie({ camera }: Pick<Props, 'camera'>) {
  const t = useTexts(punchTexts);
  const common = useTexts(commonTexts);
  const { Preview } = useDevices().camera;
  const [broken, setBroken] = useState(false);
  if (!camera || broken) {
    return (
      <Stack fill align="center" justify="center">
        <Fact icon={cameraOff} text={t('noPhoto')} />
        {broken && <Button mode="text" label={common('retry')} onPress={() => setBroken(false)} />}
      </Stack>
    );
  }
  return (
    <Stack fill accessible role="img" aria-label={t('camera')}>
      <Preview ref={camera} onFailure={() => setBroken(true)} style={{ flex: 1 }} />
    </Stack>
  );
}

/** Always drawn, so that punching loads no map and tells no map service where the person is. */
function SiteSketch({ sites, position, height }: Omit<Props, 'camera'> & { height: number }) {
  const label = useTexts(punchTexts)('you');
  const place = position && placeAmong(sites, position);
  const pins = position ? [{ ...position, id: 'self', label, flagged: place?.offSite }] : [];
  return (
    <MapGround height={height}>
      {(width) => (
        <DrawnMap
          frame={frameAround(pins, place?.site ? [place.site] : sites, width, height)}
          sites={sites}
          clusters={pins.map((pin) => [pin])}
          markerOf={([pin]) => <Marker pin={pin} others={0} selected={false} />}
        />
      )}
    </MapGround>
  );
}

/** The camera's picture, beside where the person stands against their site. */
export function Viewfinder({ camera, sites, position }: Props) {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  const height = Math.min(Math.max(useWindowDimensions().height - 500, 170), 300);
  return (
    <Row align="stretch">
      <View
        style={{ flex: 4, height, overflow: 'hidden', borderRadius: radii.card, backgroundColor }}
      >
        <Selfie camera={camera} />
      </View>
      {sites.length > 0 && (
        <View style={{ flex: 3 }}>
          <SiteSketch sites={sites} position={position} height={height} />
        </View>
      )}
    </Row>
  );
}
