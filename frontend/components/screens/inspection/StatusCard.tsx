import type { ReactNode } from 'react';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import type { Glyph } from '../../common/Icon';
import { Tag, type TagProps } from '../../common/Tag';
import { Heading, Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

interface Props {
  icon: Glyph;
  title: string;
  status: TagProps;
  text: string;
  children?: ReactNode;
}

/** One line of a checklist, with its verdict. */
export const StatusCard = ({ icon, title, status, text, children }: Props) => (
  <Card role="group" aria-label={title} stripe={status.tone} style={{ flexGrow: 1 }}>
    <Row gap={12} align="flex-start">
      <Avatar icon={icon} tone={status.tone} size={40} />
      <Stack fill gap={4}>
        <Row wrap gap={4} justify="space-between">
          <Heading>{title}</Heading>
          <Tag {...status} />
        </Row>
        <Text tone="neutral">{text}</Text>
      </Stack>
    </Row>
    {children}
  </Card>
);
