import Svg from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { fontFamilies } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

export interface BarSeries {
  /** One for each label. */
  values: number[];
  fill: string;
  stroke: string;
}

interface Props {
  labels: string[];
  /** Stacked in order: upwards, or downwards where the values are negative. */
  series: BarSeries[];
  tickText: (value: number) => string;
  width: number;
  height: number;
}

const padding = { top: 12, right: 4, bottom: 26, left: 46 };
const LABEL_WIDTH = 22;

function stacked(series: BarSeries[]) {
  return series.map(({ values }, level) =>
    values.map((value, x) => {
      const below = series.slice(0, level).map((lower) => lower.values[x] ?? 0);
      const y0 = below.reduce((sum, each) => (each * value > 0 ? sum + each : sum), 0);
      return { x, y0, y: y0 + value };
    }),
  );
}

export function DayBars({ labels, series, tickText, width, height }: Props) {
  const { colors } = useAppTheme();
  const bars = stacked(series);
  const ends = bars.flat().map(({ y }) => y);
  const slot = (width - padding.left - padding.right) / labels.length;
  const everyNth = Math.ceil(LABEL_WIDTH / slot);
  const domain: Record<'x' | 'y', [number, number]> = {
    x: [-0.5, labels.length - 0.5],
    y: [Math.min(0, ...ends) * 1.05, Math.max(1, ...ends) * 1.05],
  };
  // Drawn without Victory's container, which would take the touches that scroll the page.
  const frame = { width, height, padding, domain, standalone: false };
  const tickLabels = {
    fill: colors.onSurfaceVariant,
    fontFamily: fontFamilies.regular,
    fontSize: 12,
    padding: 6,
  };

  return (
    <Svg aria-hidden width={width} height={height}>
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        offsetX={padding.left}
        tickCount={4}
        tickFormat={tickText}
        style={{ axis: { stroke: 'none' }, grid: { stroke: colors.outlineVariant }, tickLabels }}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        offsetY={padding.bottom}
        tickValues={labels.map((_, x) => x).filter((x) => x % everyNth === 0)}
        tickFormat={(x: number) => labels[x] ?? ''}
        style={{ axis: { stroke: 'none' }, tickLabels }}
      />
      {series.map(({ fill, stroke }, level) => (
        <VictoryBar
          {...frame}
          key={stroke}
          data={bars[level]?.filter(({ y, y0 }) => y !== y0)}
          barWidth={slot * 0.62}
          style={{ data: { fill, stroke, strokeWidth: 1 } }}
        />
      ))}
    </Svg>
  );
}
