import { cpfCredentials, emailCredentials, login } from '@prumo/core/contracts/auth/auth';
import { getServerInfo } from '@prumo/core/contracts/server/status';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useSignInForm } from '../../../hooks/auth/useSignInForm';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { useSession } from '../../../stores/session';
import { Segments } from '../../choices/Segments';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { EmailField, PasswordField, TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';
import { CodeField } from './CodeField';

function EmailSignIn() {
  const t = useTexts(authTexts);
  const screens = useScreens();
  const signIn = useSignIn(login);
  const form = useSignInForm({
    schema: emailCredentials,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => signIn({ body }),
    independentTries: true,
  });
  return (
    <>
      <EmailField form={form} name="email" label={t('email')} autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      {form.asksCode && (
        <CodeField form={form} name="code" autoFocus onSubmitEditing={form.submit} />
      )}
      <SubmitButton form={form} label={t('signIn')} />
      <Button
        mode="text"
        label={t('forgot')}
        onPress={() => screens.navigate('ForgotPassword')}
        style={{ marginVertical: -8 }}
      />
    </>
  );
}

function CpfSignIn() {
  const t = useTexts(authTexts);
  const screens = useScreens();
  const signIn = useSignIn(login);
  const form = useSignInForm({
    schema: cpfCredentials,
    defaultValues: { companyCode: '', cpf: '', password: '' },
    onSubmit: (body) => signIn({ body }),
    independentTries: true,
  });
  return (
    <>
      <TextField
        form={form}
        name="companyCode"
        label={t('companyCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="cpf" label={t('cpf')} mask="cpf" autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      {form.asksCode && (
        <CodeField form={form} name="code" autoFocus onSubmitEditing={form.submit} />
      )}
      <SubmitButton form={form} label={t('signIn')} />
      <Button
        mode="text"
        label={t('activate')}
        onPress={() => screens.navigate('Activate')}
        style={{ marginVertical: -8 }}
      />
    </>
  );
}

const ways = ['email', 'cpf'] as const;

export function SignInScreen() {
  const t = useTexts(authTexts);
  const screens = useScreens();
  const expired = useSession((state) => state.expired);
  const server = useApiQuery(getServerInfo, {});
  const [way, setWay] = useState<(typeof ways)[number]>('email');
  const footer = (
    <>
      {server.data?.signUpOpen && (
        <Button mode="text" label={t('signUp')} onPress={() => screens.navigate('SignUp')} />
      )}
      <Button
        mode="text"
        label={t('useAsTerminal')}
        onPress={() => screens.navigate('TerminalEnrolment')}
      />
      <Button
        mode="text"
        label={t('checkReceipt')}
        onPress={() => screens.navigate('CheckReceipt')}
      />
    </>
  );
  return (
    <WelcomeLayout title={t('signInTitle')} footer={footer}>
      {expired && <Callout tone="warning" text={t('expired')} />}
      <Segments
        label={t('signInWith')}
        value={way}
        onChange={setWay}
        options={ways.map((value) => ({ value, label: t(value) }))}
      />
      {way === 'email' ? <EmailSignIn /> : <CpfSignIn />}
    </WelcomeLayout>
  );
}
