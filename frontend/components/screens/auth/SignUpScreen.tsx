import { register } from '@prumo/core/contracts/auth/auth';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { screenTitles } from '../../../locales/screen-titles';
import { EmailField, TextField } from '../../forms/fields';
import { BackToSignIn, WelcomeLayout } from '../../layouts/WelcomeLayout';
import { PasswordStep } from './PasswordStep';

export function SignUpScreen() {
  const t = useTexts(authTexts);
  const signUp = useSignIn(register);
  const form = useSchemaForm({
    schema: register.body,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: (body) => signUp({ body }),
  });
  return (
    <WelcomeLayout
      title={useTexts(screenTitles)('SignUp')}
      intro={t('signUpIntro')}
      footer={<BackToSignIn />}
    >
      <TextField
        form={form}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" label={t('email')} autoComplete="username" />
      <PasswordStep isNew form={form} label={t('password')} submitLabel={t('signUp')} />
    </WelcomeLayout>
  );
}
