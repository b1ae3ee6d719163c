import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HelperText } from 'react-native-paper';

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
  <View>
    {children}
    {error || hint ? (
      <HelperText
        key={error}
        role={error ? 'alert' : undefined}
        type={error ? 'error' : 'info'}
        variant="bodySmall"
        maxFontSizeMultiplier={0}
        style={{ paddingHorizontal: 4, paddingBottom: 0 }}
      >
        {error ?? hint}
      </HelperText>
    ) : null}
  </View>
);
