import { View, type ViewProps, type ViewStyle } from 'react-native';

type Props = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
};

export const Stack = ({ gap = 12, align, justify, fill, style, ...props }: Props) => (
  <View
    {...props}
    style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
  />
);

export const Row = ({ wrap, style, ...props }: Props & { wrap?: boolean }) => (
  <Stack
    gap={8}
    align="center"
    {...props}
    style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
  />
);
