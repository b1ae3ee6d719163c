import type { ReactNode } from 'react';
import { View, type TextInputProps as NativeProps } from 'react-native';
import { mask as applyMask } from 'react-native-mask-text';
import { TextInput as PaperInput } from 'react-native-paper';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { InputFrame, type InputProps } from './InputFrame';

const masks = {
  cpf: { pattern: '999.999.999-99', inputMode: 'numeric' },
  pis: { pattern: '999.99999.99-9', inputMode: 'numeric' },
  cnpj: { pattern: 'SS.SSS.SSS/SSSS-99', autoCapitalize: 'characters', autoCorrect: false },
  date: { pattern: '99/99/9999', inputMode: 'numeric' },
  time: { pattern: '99:99', inputMode: 'numeric' },
} as const;

/** Someone who types `8:` or `1/3/` means 08 and 01/03, which the mask alone would run together. */
const padLoneDigits = (text: string) => text.replace(/\b\d(?=[/:.-])/g, '0$&');

export const maskedText = (mask: keyof typeof masks, text: string): string =>
  applyMask(
    mask === 'date' || mask === 'time' ? padLoneDigits(text) : text.toUpperCase(),
    masks[mask].pattern,
  );

export type TextInputProps = InputProps<string> &
  Pick<
    NativeProps,
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoCorrect'
    | 'autoFocus'
    | 'inputMode'
    | 'maxLength'
    | 'multiline'
    | 'onBlur'
    | 'onSubmitEditing'
    | 'placeholder'
    | 'secureTextEntry'
  > & {
    optional?: boolean;
    mask?: keyof typeof masks;
    /** A button or a unit inside the right edge. */
    trailing?: ReactNode;
  };

export function useInputLabel(label: string, optional?: boolean) {
  const t = useTexts(commonTexts);
  return optional ? t('optional', { label }) : label;
}

export function TextInput({
  label,
  optional,
  value,
  onChange,
  hint,
  error,
  mask,
  trailing,
  focusRef,
  ...native
}: TextInputProps) {
  const fullLabel = useInputLabel(label, optional);
  const { pattern, ...keyboard } = mask ? masks[mask] : { pattern: undefined };
  const masked = (text: string) => (mask ? maskedText(mask, text) : text);
  return (
    <InputFrame hint={hint} error={error}>
      <View>
        <PaperInput
          {...keyboard}
          {...native}
          ref={focusRef}
          mode="outlined"
          label={fullLabel}
          aria-label={fullLabel}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          value={masked(value ?? '')}
          onChangeText={(text) => onChange(masked(text))}
          outlineStyle={{ borderRadius: radii.field }}
          contentStyle={[
            { minWidth: 0 },
            native.multiline && { minHeight: 104 },
            trailing ? { paddingRight: TOUCH_TARGET + 4 } : null,
          ]}
        />
        {trailing ? (
          <View
            style={{
              position: 'absolute',
              right: 4,
              bottom: 0,
              height: 50,
              minWidth: TOUCH_TARGET,
              alignItems: 'center',
              justifyContent: 'center',
            }}
          >
            {trailing}
          </View>
        ) : null}
      </View>
    </InputFrame>
  );
}

export const EmailInput = (props: TextInputProps) => (
  <TextInput inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);
