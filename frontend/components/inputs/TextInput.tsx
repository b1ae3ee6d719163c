import { useState, type ReactNode } from 'react';
import { TextInput as NativeInput, type TextInputProps as NativeProps } from 'react-native';
import { mask as applyMask } from 'react-native-mask-text';
import { TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { InputFrame, type InputProps } from './InputFrame';
import { OutlinedFrame, valuePadding } from './OutlinedFrame';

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
  disabled,
  placeholder,
  ...native
}: TextInputProps) {
  const { colors, fonts, dark } = useAppTheme();
  const [focused, setFocused] = useState(false);
  const fullLabel = useInputLabel(label, optional);
  const { pattern, ...keyboard } = mask ? masks[mask] : { pattern: undefined };
  const masked = (text: string) => (mask ? maskedText(mask, text) : text);
  const text = masked(value ?? '');
  const minHeight = native.multiline ? 112 : TOUCH_TARGET;
  return (
    <InputFrame hint={hint} error={error}>
      <OutlinedFrame
        label={fullLabel}
        empty={!text}
        invalid={Boolean(error)}
        focused={focused}
        dimmed={disabled}
        minHeight={minHeight}
        trailing={trailing}
      >
        <NativeInput
          {...keyboard}
          {...native}
          ref={focusRef}
          aria-label={fullLabel}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          value={text}
          onChangeText={(typed) => onChange(masked(typed))}
          onFocus={() => setFocused(!disabled)}
          onBlur={() => setFocused(false)}
          placeholder={focused ? placeholder : undefined}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          textAlignVertical={native.multiline ? 'top' : 'center'}
          style={{
            ...valuePadding,
            flexGrow: 1,
            width: '100%',
            minHeight,
            // Lines that scroll stop short of the raised label.
            ...(native.multiline && { marginTop: 10, paddingTop: 2, minHeight: minHeight - 10 }),
            borderRadius: 6,
            color: disabled ? colors.onSurfaceVariant : colors.onSurface,
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
            // The frame shows the focus.
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
        />
      </OutlinedFrame>
    </InputFrame>
  );
}

export const EmailInput = (props: TextInputProps) => (
  <TextInput inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);
