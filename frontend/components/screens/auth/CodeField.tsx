import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { asField } from '../../forms/asField';
import { TextInput, type TextInputProps } from '../../inputs/TextInput';

function CodeInput(props: Omit<TextInputProps, 'label'>) {
  const t = useTexts(authTexts);
  return (
    <TextInput
      label={t('code')}
      hint={t('codeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

/** Takes an authenticator's code or a recovery code. */
export const CodeField = asField(CodeInput);
