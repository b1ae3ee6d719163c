import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DESK_ROW } from '../../../constants/theme';
import { Text } from '../../common/Text';

const cell = (flexBasis: number, more?: ViewStyle): ViewStyle => ({
  flexBasis,
  flexShrink: 1,
  justifyContent: 'center',
  paddingHorizontal: 6,
  ...more,
});

export const cellStyles = StyleSheet.create({
  tick: cell(40, { flexShrink: 0, alignItems: 'flex-end' }),
  name: cell(160, { flexGrow: 2 }),
  day: cell(88),
  plan: cell(174),
  punches: cell(166, { flexGrow: 1 }),
  balance: cell(62, { alignItems: 'flex-end', paddingRight: 10 }),
  problem: cell(190, { flexGrow: 2 }),
  fix: cell(188, { flexGrow: 1 }),
});

const styles = StyleSheet.create({
  rowStyle: { flexDirection: 'row', minHeight: DESK_ROW },
  // Two lines of it fit a row.
  cellType: { fontSize: 13, lineHeight: 15 },
});

export const { rowStyle, cellType } = styles;

export const CellText = (props: ComponentProps<typeof Text>) => (
  <Text {...props} style={cellType} />
);

export const Cell = ({
  name,
  children,
}: {
  name: keyof typeof cellStyles;
  children: ReactNode;
}) => (
  <View role="cell" style={cellStyles[name]}>
    {children}
  </View>
);
