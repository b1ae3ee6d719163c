import { formatBalance } from '@prumo/core/time/minutes';
import type { Minutes } from '@prumo/core/time/units';
import type { ComponentProps } from 'react';
import type { Tone } from '../../constants/theme';
import { Text } from '../common/Text';

export function toneOfBalance(minutes: Minutes): Tone {
  if (minutes === 0) return 'neutral';
  return minutes > 0 ? 'success' : 'danger';
}

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { minutes: Minutes };

/** Signed hours, green for a credit and red for a debit. */
export const Balance = ({ minutes, ...text }: Props) => (
  <Text bold tone={toneOfBalance(minutes)} style={{ flexShrink: 0 }} {...text}>
    {formatBalance(minutes)}
  </Text>
);
