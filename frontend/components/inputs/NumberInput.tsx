import { useState } from 'react';
import type { InputProps } from './InputFrame';
import { TextInput, type TextInputProps } from './TextInput';

type Props = Omit<TextInputProps, 'value' | 'onChange'> & InputProps<number | null>;

/** Null when empty, and NaN when it is not a number, which the schema then names. */
const numberIn = (text: string) =>
  text.trim() === '' ? null : Number(text.replace(',', '.').replace('−', '-'));

/** Phones' number pads have no minus: give `inputMode="text"` where one is needed. */
export function NumberInput({ value = null, onChange, ...props }: Props) {
  // "1," and "-" are on their way to being numbers, so the text is kept as typed.
  const [typed, setTyped] = useState('');
  return (
    <TextInput
      inputMode="numeric"
      {...props}
      value={Object.is(numberIn(typed), value) ? typed : String(value ?? '')}
      onChange={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
    />
  );
}
