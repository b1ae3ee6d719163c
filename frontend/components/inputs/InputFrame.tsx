import type { ReactNode } from 'react';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';

/** What every input takes, so that `asField` can bind any of them to a form. */
export interface InputProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Lets a form put the focus on its first error. */
  focusRef?: (control: { focus(): void } | null) => void;
}

type Props = Pick<InputProps<unknown>, 'hint' | 'error'> & { children: ReactNode };

/** Puts the error, or else the hint, under a control. */
export const InputFrame = ({ hint, error, children }: Props) => (
  <Stack gap={4}>
    {children}
    {error || hint ? (
      <Text
        key={error}
        role={error ? 'alert' : undefined}
        variant="bodySmall"
        tone={error ? 'danger' : 'neutral'}
        style={{ paddingHorizontal: 4 }}
      >
        {error ?? hint}
      </Text>
    ) : null}
  </Stack>
);
