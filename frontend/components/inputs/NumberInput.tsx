import { useState } from 'react';
import type { InputProps } from './InputFrame';
import { TextInput, type TextInputProps } from './TextInput';

type Props = Omit<TextInputProps, 'value' | 'onChange'> &
  InputProps<number | null> & { notation?: typeof decimal };

/** Reading gives NaN for what is not a number, which the schema then names. */
const decimal = {
  read: (text: string) => Number(text.replace(',', '.').replace('−', '-')),
  write: (value: number) => String(value),
};

/** Phones' number pads have no minus: give `inputMode="text"` where one is needed. */
export function NumberInput({ value = null, onChange, notation = decimal, ...props }: Props) {
  const numberIn = (text: string) => (text.trim() === '' ? null : notation.read(text));
  const written = value === null || Number.isNaN(value) ? '' : notation.write(value);
  // "1," and "-" are on their way to being numbers, so the text is kept as typed.
  const [typed, setTyped] = useState('');
  return (
    <TextInput
      inputMode="numeric"
      {...props}
      value={Object.is(numberIn(typed), value) ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
    />
  );
}
