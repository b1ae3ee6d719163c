import { formatDuration } from '@prumo/core/time/minutes';
import type { ComponentProps } from 'react';
import { NumberInput } from './NumberInput';

/** `40`, `7:20` or `7h20`. A comma could mean minutes or hundredths, so it is no duration. */
function minutesIn(text: string) {
  const [, hours, minutes = 0] = /^(\d+)(?:[:h]([0-5]\d)?)?$/.exec(text.trim()) ?? [];
  return Number(hours) * 60 + Number(minutes);
}

const notation = { read: minutesIn, write: formatDuration };

/** Its value is in minutes. Phones' number pads have no colon, so it opens the full keyboard. */
export const DurationInput = (props: ComponentProps<typeof NumberInput>) => (
  <NumberInput inputMode="text" autoCorrect={false} unit="h:mm" notation={notation} {...props} />
);
