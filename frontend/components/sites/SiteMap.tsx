import mapMarker from '@iconify-icons/mdi/map-marker';
import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import type { Coordinates, Site } from '@prumo/core/rules/punches/geofence';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { siteTexts } from '../../locales/sites/sites';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';
import { coordinatesAt, frameAround, type Frame } from '../maps/geometry';
import { MapCanvas } from '../maps/MapCanvas';
import { MapGround } from '../maps/MapGround';

const HEIGHT = 280;
const PIN_SIZE = 36;
/** Mapbox's credits stay within reach under the layer that takes the taps. */
const CREDITS_HEIGHT = 32;
const BRAZIL: Site = { lat: -15, lng: -52, radiusM: 1_600_000 };
const CLOSEST_METRES_PER_POINT = 0.2;
const FURTHEST_METRES_PER_POINT = 8000;

interface Props {
  /** Undefined until it has been placed. */
  site: Site | undefined;
  /** The company's other sites, which are the landmarks where no streets are drawn. */
  others: Site[];
  onMove: (to: Coordinates) => void;
}

/** Drawn over the map, which would otherwise be loaded again at each move. */
function CentredSite({ site, frame }: { site: Site; frame: Frame }) {
  const color = useAppTheme().colors.primary;
  const [cx, cy] = [frame.width / 2, frame.height / 2];
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg aria-hidden width={frame.width} height={frame.height}>
        <Circle
          cx={cx}
          cy={cy}
          r={site.radiusM / frame.metresPerPoint}
          fill={color}
          fillOpacity={0.2}
          stroke={color}
          strokeWidth={3}
        />
      </Svg>
      <View style={{ position: 'absolute', left: cx - PIN_SIZE / 2, top: cy - PIN_SIZE + 3 }}>
        <Icon icon={mapMarker} size={PIN_SIZE} color={color} />
      </View>
    </View>
  );
}

/** A tap moves the site there, and the view follows it. */
export function SiteMap({ site, others, onMove }: Props) {
  const t = useTexts(siteTexts);
  const backgroundColor = useAppTheme().colors.surface;
  const [zoom, setZoom] = useState<Pick<Frame, 'metresPerPoint'>>();
  const landmarks = others.length > 0 ? others : [BRAZIL];

  function drawAt(width: number) {
    const frame = { ...frameAround([], site ? [site] : landmarks, width, HEIGHT), ...zoom };
    const { metresPerPoint } = frame;
    const zoomBy = (factor: number) => setZoom({ metresPerPoint: metresPerPoint / factor });
    return (
      <>
        <MapCanvas frame={frame} sites={others} clusters={[]} markerOf={() => <></>} />
        {site && <CentredSite site={site} frame={frame} />}
        <View
          style={[StyleSheet.absoluteFill, { bottom: CREDITS_HEIGHT, cursor: 'pointer' }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) => {
            setZoom({ metresPerPoint });
            onMove(coordinatesAt({ x, y }, frame));
          }}
        />
        <View
          style={{
            position: 'absolute',
            top: 8,
            right: 8,
            borderRadius: radii.card,
            backgroundColor,
          }}
        >
          <IconButton
            repeats
            icon={plus}
            label={t('zoomIn')}
            disabled={metresPerPoint < CLOSEST_METRES_PER_POINT}
            onPress={() => zoomBy(2)}
          />
          <IconButton
            repeats
            icon={minus}
            label={t('zoomOut')}
            disabled={metresPerPoint > FURTHEST_METRES_PER_POINT}
            onPress={() => zoomBy(1 / 2)}
          />
        </View>
      </>
    );
  }

  return (
    <Stack gap={6} role="group" aria-label={t('map')}>
      <MapGround height={HEIGHT}>{drawAt}</MapGround>
      <Text variant="bodySmall" tone="neutral">
        {t(site ? 'tapToMove' : 'tapToPlace')}
      </Text>
    </Stack>
  );
}
