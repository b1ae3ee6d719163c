import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

interface Props {
  text: string;
  label: string;
  size: number;
}

/** Black on white in every theme, since many scanners cannot read the reverse. */
export function QrCode({ text, label, size }: Props) {
  const { data, size: modules } = useMemo(() => encode(text, { ecc: 'M', border: 3 }), [text]);
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg
      role="img"
      aria-label={label}
      width={size}
      height={size}
      viewBox={`0 0 ${modules} ${modules}`}
    >
      <Rect width={modules} height={modules} rx={1} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}
