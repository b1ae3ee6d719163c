import type { MemberPresence } from '@prumo/core/contracts/oversight/oversight';
import { edgesOf, type Span } from '@prumo/core/rules/hours/spans';
import { MINUTE_MS, type Instant } from '@prumo/core/time/units';
import { range } from 'es-toolkit/math/range';
import { View, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { Text } from '../../../common/Text';
import { Row } from '../../../layouts/Stack';

const HOUR_MS = 60 * MINUTE_MS;
const LAYERS = ['planned', 'worked'] as const;

/** Holds everyone's day and the present, in `parts` equal parts of whole hours. */
export function axisOf(members: MemberPresence[], now: Instant, parts: number) {
  const edges = [
    now,
    ...members.flatMap(({ planned, worked }) => edgesOf([...planned, ...worked])),
  ];
  const start = Math.floor(Math.min(...edges) / HOUR_MS) * HOUR_MS;
  const partMs = Math.max(1, Math.ceil((Math.max(...edges) - start) / HOUR_MS / parts)) * HOUR_MS;
  return {
    now,
    start,
    end: start + parts * partMs,
    ticks: range(parts + 1).map((part) => start + part * partMs),
  };
}

export type Axis = ReturnType<typeof axisOf>;

function placeOn(axis: Axis, { start, end }: Span): ViewStyle {
  const share = (ms: number) => `${(100 * ms) / (axis.end - axis.start)}%` as const;
  return {
    position: 'absolute',
    left: share(start - axis.start),
    width: share(end - start),
    minWidth: 2,
  };
}

/** One hollow and one solid, so that they differ without colour too. */
function useLayerStyles() {
  const { colors } = useAppTheme();
  return {
    planned: {
      height: 18,
      borderRadius: 4,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
    worked: { height: 10, borderRadius: 3, backgroundColor: colors.primary },
  };
}

export function TimelineLegend() {
  const t = useTexts(dashboardTexts);
  const styles = useLayerStyles();
  return LAYERS.map((layer) => (
    <Row key={layer} gap={6}>
      <View style={[styles[layer], { width: 20 }]} />
      <Text variant="bodySmall">{t(layer)}</Text>
    </Row>
  ));
}

export function AxisLabels({ axis }: { axis: Axis }) {
  const { time } = useFormat();
  return (
    <Row aria-hidden gap={2} justify="space-between">
      {axis.ticks.map((at) => (
        <Text key={at} variant="bodySmall" tone="neutral">
          {time(at)}
        </Text>
      ))}
    </Row>
  );
}

export function TimelineBar({ member, axis }: { member: MemberPresence; axis: Axis }) {
  const t = useTexts(dashboardTexts);
  const { time } = useFormat();
  const { tones } = useAppTheme();
  const styles = useLayerStyles();
  const inWords = LAYERS.filter((layer) => member[layer].length > 0).map(
    (layer) => `${t(layer)}: ${edgesOf(member[layer]).map(time).join(' ')}`,
  );
  if (inWords.length === 0) return null;
  return (
    <View
      role="img"
      aria-label={inWords.join('. ')}
      style={{ height: 26, justifyContent: 'center' }}
    >
      {LAYERS.flatMap((layer) =>
        member[layer].map((span) => (
          <View key={`${layer} ${span.start}`} style={[placeOn(axis, span), styles[layer]]} />
        )),
      )}
      <View
        style={[
          placeOn(axis, { start: axis.now, end: axis.now }),
          { height: '100%', backgroundColor: tones.warning.color },
        ]}
      />
    </View>
  );
}
