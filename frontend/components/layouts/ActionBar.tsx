import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePageStyle, type PageWidth } from './Page';
import { Stack } from './Stack';

/** Stays in view under a page that scrolls, lined up with its column. */
export function ActionBar({ width, children }: { width?: PageWidth; children: ReactNode }) {
  const { colors } = useAppTheme();
  const paddingBottom = 12 + useSafeAreaInsets().bottom;
  return (
    <View
      style={{
        borderTopWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
      }}
    >
      <Stack style={[usePageStyle(width), { flexGrow: 0, paddingTop: 12, paddingBottom }]}>
        {children}
      </Stack>
    </View>
  );
}
