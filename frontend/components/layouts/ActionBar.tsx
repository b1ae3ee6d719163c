import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { Button } from '../common/Button';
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

/** The bar's filled button: at its right, or all across it on a phone. */
export function MainAction(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  const flexGrow = useLayout().wide ? 0 : 1;
  return <Button {...props} style={{ minWidth: 160, flexGrow, marginLeft: 'auto' }} />;
}
