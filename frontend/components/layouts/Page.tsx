import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Text } from '../common/Text';
import { Row } from './Stack';

const maxWidths = { narrow: 560, column: 848, full: 1440 };

/** A centred column for forms and lists; `full` for tables and dashboards. */
export type PageWidth = keyof typeof maxWidths;

/** The content style of whatever scrolls a page. */
export function usePageStyle(width: PageWidth = 'column') {
  const padding = useLayout().wide ? 24 : GUTTER;
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidths[width],
    alignSelf: 'center',
    padding,
    paddingBottom: padding + bottom,
  } satisfies ViewStyle;
}

interface HeadProps {
  /** One line on what the screen is for. The header already names it. */
  intro?: string;
  actions?: ReactNode;
}

export function PageHead({ intro, actions }: HeadProps) {
  if (!intro && !actions) return null;
  return (
    <Row wrap gap={12}>
      {intro ? (
        <Text variant="bodyLarge" tone="neutral" style={{ flexGrow: 1, flexBasis: 260 }}>
          {intro}
        </Text>
      ) : null}
      {actions ? (
        <Row wrap style={{ flexShrink: 1 }}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

export type PageProps = HeadProps & { width?: PageWidth; children: ReactNode };

export function Page({ width, children, ...head }: PageProps) {
  return (
    // Focusable, so that a page with no control can still be scrolled by keyboard.
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[usePageStyle(width), { gap: GUTTER }]}
    >
      <PageHead {...head} />
      {children}
    </ScrollView>
  );
}
