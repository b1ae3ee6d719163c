import type { Site } from '@prumo/core/rules/punches/geofence';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDistance } from '../../hooks/useDistance';
import type { CanvasProps } from './canvas';
import { MARKER_SIZE, pointOf, scaleBarOf, type Frame } from './geometry';

const LONGEST_SCALE_BAR = 80;
const MARGIN = 12;
const WIDEST_LETTER = 9;

/** A site's name goes above its circle, if there is room for all of it. */
function labelOf(site: Site, frame: Frame) {
  const { name: text = '' } = site;
  const { x, y: middle } = pointOf(site, frame);
  const y = middle - site.radiusM / frame.metresPerPoint - 8;
  const reach = (text.length * WIDEST_LETTER) / 2;
  const fits =
    x > reach && x < frame.width - reach && y > 2 * MARGIN && y < frame.height - 3 * MARGIN;
  return text && fits ? [{ text, x, y }] : [];
}

function gridOf({ width, height }: Frame, step: number) {
  const stops = (length: number) =>
    Array.from({ length: Math.ceil(length / step) }, (_, line) => MARGIN + line * step);
  return [
    ...stops(width).map((x) => `M${x} 0V${height}`),
    ...stops(height).map((y) => `M0 ${height - y}H${width}`),
  ].join('');
}

/** Sites and pins to scale, north up, on squares as wide as the scale bar. It needs no network. */
export function DrawnMap({ frame, sites, clusters, markerOf }: CanvasProps) {
  const { colors, tones } = useAppTheme();
  const distance = useDistance();
  const scale = scaleBarOf(frame, LONGEST_SCALE_BAR);
  const lettering = { fill: tones.neutral.color, fontFamily: fontFamilies.bold, fontSize: 12 };
  const baseline = frame.height - MARGIN;
  const circleAt = (centre: Parameters<typeof pointOf>[0], radiusM: number) => {
    const { x, y } = pointOf(centre, frame);
    return { cx: x, cy: y, r: Math.max(radiusM / frame.metresPerPoint, 3) };
  };
  return (
    <>
      <Svg aria-hidden width={frame.width} height={frame.height}>
        <Path d={gridOf(frame, scale.width)} stroke={colors.outlineVariant} strokeWidth={1} />
        {sites.map((site, index) => [
          <Circle
            key={index}
            {...circleAt(site, site.radiusM)}
            fill={colors.primary}
            fillOpacity={0.14}
            stroke={colors.primary}
            strokeWidth={2}
          />,
          <Circle key={`centre ${index}`} {...circleAt(site, 0)} fill={colors.primary} />,
        ])}
        {sites
          .flatMap((site) => labelOf(site, frame))
          .map(({ text, ...at }, index) => (
            <SvgText key={index} {...at} textAnchor="middle" {...lettering}>
              {text}
            </SvgText>
          ))}
        {clusters.map(([pin]) => (
          <Circle
            key={pin.id}
            {...circleAt(pin, pin.accuracyM ?? 0)}
            fill={tones.neutral.color}
            fillOpacity={0.12}
          />
        ))}
        <Path
          d={`M${MARGIN} ${baseline - 5}v5h${scale.width}v-5`}
          stroke={tones.neutral.color}
          strokeWidth={2}
          fill="none"
        />
        <SvgText x={MARGIN + scale.width + 6} y={baseline + 1} {...lettering}>
          {distance(scale.metres)}
        </SvgText>
      </Svg>
      {clusters.map((cluster) => {
        const { x, y } = pointOf(cluster[0], frame);
        return (
          <View
            key={cluster[0].id}
            style={{ position: 'absolute', left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }}
          >
            {markerOf(cluster)}
          </View>
        );
      })}
    </>
  );
}
