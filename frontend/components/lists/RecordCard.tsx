import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';

interface Props {
  title: string;
  onPress: () => void;
  /** Usually an `Avatar`. */
  leading?: ReactNode;
  stripe?: Tone;
  /** `Fact`s and `Tag`s, which wrap under the title. */
  children?: ReactNode;
}

export const RecordCard = ({ title, leading, children, ...card }: Props) => (
  <Card
    {...card}
    style={{
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 12,
      paddingRight: 8,
    }}
  >
    {leading}
    <Stack fill gap={4}>
      <Text variant="titleMedium">{title}</Text>
      {children ? (
        <Row wrap style={{ columnGap: 12, rowGap: 4 }}>
          {children}
        </Row>
      ) : null}
    </Stack>
    <Icon icon={chevronRight} />
  </Card>
);
