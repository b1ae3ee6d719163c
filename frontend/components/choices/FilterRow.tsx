import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../layouts/Stack';

/** A list's filter chips. On a phone they are one line, which slides from edge to edge. */
export function FilterRow({ children }: { children: ReactNode }) {
  return useLayout().wide ? (
    <Row wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ alignItems: 'center', gap: 8, paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}
