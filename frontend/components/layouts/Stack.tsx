import { View, type ViewProps, type ViewStyle } from 'react-native';
import { sheetStyle } from '../common/sheet-style';

type Props = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
};

const arrangement = sheetStyle(
  (gap: number, alignItems: Props['align'], justifyContent: Props['justify'], fill?: boolean) => ({
    gap,
    alignItems,
    justifyContent,
    ...(fill && { flex: 1 }),
  }),
);

const sideBySide = sheetStyle((wrap?: boolean) => ({
  flexDirection: 'row',
  flexWrap: wrap ? 'wrap' : 'nowrap',
}));

export const Stack = ({ gap = 12, align, justify, fill, style, ...props }: Props) => (
  <View {...props} style={[arrangement(gap, align, justify, fill), style]} />
);

export const Row = ({ wrap, style, ...props }: Props & { wrap?: boolean }) => (
  <Stack gap={8} align="center" {...props} style={[sideBySide(wrap), style]} />
);
