import { sum } from 'es-toolkit/math/sum';
import Svg from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Bar, GridLine, LABEL_SIZE, Nothing, TickLabel } from './shapes';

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

const LABEL_WIDTH = 22;

function stacked(series: BarSeries[]) {
  return series.map(({ values }, level) =>
    values.map((value, x) => {
      const below = series.slice(0, level).map((lower) => lower.values[x] ?? 0);
      const y0 = sum(below.filter((each) => each * value > 0));
      return { x, y0, y: y0 + value };
    }),
  );
}

const bareAxis = {
  crossAxis: false,
  axisComponent: <Nothing />,
  tickComponent: <Nothing />,
  gridComponent: <Nothing />,
  tickLabelComponent: <TickLabel />,
};

export function DayBars({ labels, series, tickText, width, height }: Props) {
  const bars = stacked(series);
  const ends = bars.flat().map(({ y }) => y);
  const [lowest, highest] = [Math.min(0, ...ends), Math.max(1, ...ends)];
  const widestTick = tickText(Math.ceil(Math.max(highest, -lowest)));
  const left = (widestTick.length + 2) * LABEL_SIZE * 0.6 + 6;
  const padding = { top: 12, right: 4, bottom: 26, left };
  const slot = (width - left - padding.right) / labels.length;
  const everyNth = Math.ceil(LABEL_WIDTH / slot);
  const domain: Record<'x' | 'y', [number, number]> = {
    x: [-0.5, labels.length - 0.5],
    y: [lowest * 1.05, highest * 1.05],
  };
  // Drawn without Victory's container, which would take the touches that scroll the page.
  const frame = { width, height, padding, domain, standalone: false };

  return (
    <Svg aria-hidden width={width} height={height}>
      <VictoryAxis
        {...frame}
        {...bareAxis}
        dependentAxis
        offsetX={left}
        tickCount={4}
        tickFormat={tickText}
        gridComponent={<GridLine />}
        // Victory leaves out a grid whose style has no stroke.
        style={{ grid: { stroke: 'currentColor' }, tickLabels: { padding: 6 } }}
      />
      <VictoryAxis
        {...frame}
        {...bareAxis}
        offsetY={padding.bottom}
        tickValues={labels.map((_, x) => x).filter((x) => x % everyNth === 0)}
        tickFormat={(x: number) => labels[x] ?? ''}
        style={{ tickLabels: { padding: LABEL_SIZE } }}
      />
      {series.map(({ fill, stroke }, level) => (
        <VictoryBar
          key={stroke}
          {...frame}
          data={bars[level]?.filter(({ y, y0 }) => y !== y0)}
          dataComponent={<Bar thickness={slot * 0.62} fill={fill} stroke={stroke} />}
        />
      ))}
    </Svg>
  );
}
