import type { ReactNode } from 'react';
import { Text } from '../common/Text';
import { Row } from './Stack';

/** A sentence and the buttons that it explains, side by side where there is room. */
export const Explained = ({ text, children }: { text: string; children: ReactNode }) => (
  <Row wrap gap={12}>
    <Text tone="neutral" style={{ flexGrow: 1, flexBasis: 280, paddingHorizontal: 4 }}>
      {text}
    </Text>
    {children}
  </Row>
);
