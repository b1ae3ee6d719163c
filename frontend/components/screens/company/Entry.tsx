import type { ReactNode } from 'react';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import type { Glyph } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

interface Props {
  name: string;
  detail: string;
  icon?: Glyph;
  /** Tags and buttons, which drop under the name on a phone. */
  children: ReactNode;
}

/** A branch, an admin, a key, a deputy or a signed-in device. */
export const Entry = ({ name, detail, icon, children }: Props) => (
  <Card
    style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 12, rowGap: 4 }}
  >
    <Row gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 215 }}>
      <Avatar name={name} icon={icon} />
      <Stack fill gap={0}>
        <Text variant="titleMedium">{name}</Text>
        <Text tone="neutral">{detail}</Text>
      </Stack>
    </Row>
    <Row wrap gap={4} style={{ flexShrink: 1, marginLeft: 'auto' }}>
      {children}
    </Row>
  </Card>
);
