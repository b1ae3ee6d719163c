import eyeOff from '@iconify-icons/mdi/eye-off-outline';
import eye from '@iconify-icons/mdi/eye-outline';
import { useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { TextInput, type TextInputProps } from './TextInput';

export function PasswordInput(props: TextInputProps) {
  const t = useTexts(commonTexts);
  const [revealed, setRevealed] = useState(false);
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!revealed}
      action={{
        icon: revealed ? eyeOff : eye,
        label: t(revealed ? 'hidePassword' : 'showPassword'),
        onPress: () => setRevealed(!revealed),
      }}
    />
  );
}
