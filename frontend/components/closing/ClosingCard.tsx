import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import type { Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';

interface Props {
  icon: Glyph;
  tone: Tone;
  title: string;
  text: string;
  actions: ReactNode;
  children: ReactNode;
}

/** Where one person's month stands, on their mirror. */
export const ClosingCard = ({ icon, tone, title, text, actions, children }: Props) => (
  <Card stripe={tone}>
    <Row wrap gap={12} justify="flex-end">
      <Avatar icon={icon} tone={tone} />
      <Stack fill gap={0} style={{ minWidth: 200 }}>
        <Text variant="titleMedium">{title}</Text>
        <Text tone="neutral">{text}</Text>
      </Stack>
      {actions}
    </Row>
    {children}
  </Card>
);
