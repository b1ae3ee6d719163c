import arrowLeft from '@iconify-icons/mdi/arrow-left';
import keyboard from '@iconify-icons/mdi/keyboard-outline';
import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { fontFamilies, radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useKeyboardCapture } from '../../../../hooks/terminals/useKeyboardCapture';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { IconButton } from '../../../common/Button';
import { Heading } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';
import { Keypad, type KeypadProps } from './Keypad';

// As a one-time code, a PIN is not offered to the password manager of a browser that all share.
const kinds = {
  registration: { maxLength: 20, autoComplete: 'off', autoCapitalize: 'characters' },
  pin: { maxLength: 8, autoComplete: 'one-time-code', secureTextEntry: true },
} as const;

interface Props {
  kind: keyof typeof kinds;
  prompt: string;
  label: string;
  value: string;
  onChange: (value: string) => void;
  submit: KeypadProps['submit'];
  onBack?: () => void;
  /** Adds a button for the system's keyboard, as the keypad has only digits. */
  offersLetters?: boolean;
}

/** A code typed on the big keypad or on a keyboard. */
export function CodeEntry({ kind, prompt, label, value, onChange, submit, ...extras }: Props) {
  const t = useTexts(terminalDeviceTexts);
  const common = useTexts(commonTexts);
  const { colors, fonts } = useAppTheme();
  const { large } = useTerminalLayout();
  const [withLetters, setWithLetters] = useState(false);
  const input = useRef<TextInput>(null);
  useKeyboardCapture(input);

  return (
    <Stack
      gap={large ? 16 : 8}
      justify="center"
      style={{ flexGrow: 1, width: '100%', maxWidth: 460, alignSelf: 'center' }}
    >
      <Heading center variant={large ? 'titleLarge' : 'titleMedium'}>
        {prompt}
      </Heading>
      <View style={{ justifyContent: 'center' }}>
        <TextInput
          {...kinds[kind]}
          key={String(withLetters)}
          ref={input}
          aria-label={label}
          allowFontScaling={false}
          autoFocus={withLetters}
          autoCorrect={false}
          inputMode={withLetters ? 'text' : 'none'}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submit.onPress}
          submitBehavior="submit"
          style={{
            minHeight: large ? 72 : 52,
            paddingHorizontal: TOUCH_TARGET + 8,
            borderWidth: 2,
            borderRadius: radii.dialog,
            // Typing always lands here, so it always looks focused.
            borderColor: colors.primary,
            outlineStyle: 'solid',
            outlineWidth: 0,
            backgroundColor: colors.surface,
            color: colors.onSurface,
            fontFamily: fontFamilies.bold,
            fontSize: fonts[large ? 'displaySmall' : 'headlineMedium'].fontSize,
            letterSpacing: 3,
            textAlign: 'center',
          }}
        />
        <View style={{ position: 'absolute', left: 6 }}>
          {extras.onBack && (
            <IconButton icon={arrowLeft} label={common('back')} onPress={extras.onBack} />
          )}
          {extras.offersLetters && (
            <IconButton icon={keyboard} label={t('letters')} onPress={() => setWithLetters(true)} />
          )}
        </View>
      </View>
      <Keypad
        submit={submit}
        onDigit={(digit) => onChange((value + digit).slice(0, kinds[kind].maxLength))}
        onErase={() => onChange(value.slice(0, -1))}
      />
    </Stack>
  );
}
