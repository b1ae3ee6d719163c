import type { TextInputProps as NativeProps } from 'react-native';
import { mask as applyMask } from 'react-native-mask-text';
import { TextInput as PaperInput } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { roundTarget, type IconButtonProps } from '../common/Button';
import { iconSource } from '../common/Icon';
import { InputFrame, type InputProps } from './InputFrame';
import { OutlinedField } from './OutlinedField';

const masks = {
  cpf: { pattern: '999.999.999-99', inputMode: 'numeric' },
  pis: { pattern: '999.99999.99-9', inputMode: 'numeric' },
  cnpj: { pattern: 'SS.SSS.SSS/SSSS-99', autoCapitalize: 'characters', autoCorrect: false },
  caepf: { pattern: '999.999.999/999-99', inputMode: 'numeric' },
  cno: { pattern: '99.999.99999/99', inputMode: 'numeric' },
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
    | 'selectTextOnFocus'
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
    /** A button inside the right edge. */
    action?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'tone'>;
    unit?: string;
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
  action,
  unit,
  focusRef,
  disabled,
  ...native
}: TextInputProps) {
  const { colors, tones, dark } = useAppTheme();
  const fullLabel = useInputLabel(label, optional);
  const { pattern, ...keyboard } = mask ? masks[mask] : { pattern: undefined };
  const masked = (text: string) => (mask ? maskedText(mask, text) : text);
  const button = action && (
    <PaperInput.Icon
      icon={iconSource(action.icon)}
      color={action.tone && tones[action.tone].color}
      accessibilityLabel={action.label}
      disabled={disabled}
      forceTextInputFocus={false}
      onPress={() => action.onPress()}
      style={roundTarget}
    />
  );
  return (
    <InputFrame hint={hint} error={error}>
      <OutlinedField
        {...keyboard}
        {...native}
        ref={focusRef}
        label={fullLabel}
        aria-label={fullLabel}
        error={Boolean(error)}
        aria-invalid={Boolean(error)}
        // Not Paper's `disabled`, whose text is too faint to read.
        editable={!disabled}
        outlineColor={disabled ? colors.outlineVariant : undefined}
        textColor={disabled ? colors.onSurfaceVariant : undefined}
        value={masked(value ?? '')}
        onChangeText={(typed) => onChange(masked(typed))}
        keyboardAppearance={dark ? 'dark' : 'light'}
        hasIcon={Boolean(action)}
        right={unit ? <PaperInput.Affix text={unit} /> : button}
        // The margin keeps text that has scrolled clear of the label.
        contentStyle={native.multiline && { minHeight: 102, marginTop: 10, paddingTop: 4 }}
      />
    </InputFrame>
  );
}

export const EmailInput = (props: TextInputProps) => (
  <TextInput inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);
