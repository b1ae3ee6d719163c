import { Line, Rect, Text, type LineProps, type TextProps } from 'react-native-svg';
import { fontFamilies } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

// Victory gives these their positions. Its own shapes pass on properties that browsers reject.

export const LABEL_SIZE = 12;

export function GridLine({ x1, x2, y1, y2 }: LineProps) {
  return <Line {...{ x1, x2, y1, y2 }} stroke={useAppTheme().colors.outlineVariant} />;
}

type LabelProps = Pick<TextProps, 'textAnchor'> & { x?: number; y?: number; text?: string };

export function TickLabel({ x, y = 0, text, textAnchor }: LabelProps) {
  return (
    <Text
      x={x}
      y={y + LABEL_SIZE / 3}
      textAnchor={textAnchor}
      fill={useAppTheme().colors.onSurfaceVariant}
      fontFamily={fontFamilies.regular}
      fontSize={LABEL_SIZE}
    >
      {text}
    </Text>
  );
}

type BarProps = Partial<Record<'x' | 'y' | 'y0', number>> & {
  thickness: number;
  fill: string;
  stroke: string;
};

export const Bar = ({ x = 0, y = 0, y0 = 0, thickness, fill, stroke }: BarProps) => (
  <Rect
    x={x - thickness / 2}
    y={Math.min(y, y0)}
    width={thickness}
    height={Math.abs(y - y0)}
    rx={1.5}
    fill={fill}
    stroke={stroke}
  />
);

export const Nothing = () => null;
