import Svg, { Path } from 'react-native-svg';
import { markPaths, PRODUCT_NAME } from '../../constants/brand';
import { Row } from '../layouts/Stack';
import { Text } from './Text';

interface Props {
  size: number;
  color: string;
}

const BrandMark = ({ size, color }: Props) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox="0 0 64 64"
    stroke={color}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    <Path d={markPaths.dial} fill="none" strokeWidth={4.5} />
    <Path d={markPaths.bob} fill={color} strokeWidth={1.5} />
  </Svg>
);

export const Wordmark = ({ size, color }: Props) => (
  <Row gap={size / 5}>
    <BrandMark size={size} color={color} />
    <Text
      bold
      color={color}
      allowFontScaling={false}
      style={{ fontSize: size * 0.7, lineHeight: size }}
    >
      {PRODUCT_NAME}
    </Text>
  </Row>
);
