import { register } from '@prumo/core/contracts/auth/auth';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { screenTitles } from '../../../locales/screen-titles';
import { EmailField, PasswordField, TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { BackToSignIn, WelcomeLayout } from '../../layouts/WelcomeLayout';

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
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signUp')} />
    </WelcomeLayout>
  );
}
