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
import { EmailField, TextField } from '../../forms/fields';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';
import { PasswordStep } from './PasswordStep';

function EmailSignIn() {
  const t = useTexts(authTexts);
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
      <PasswordStep form={form} submitLabel={t('signIn')} />
    </>
  );
}

function CpfSignIn() {
  const t = useTexts(authTexts);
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
      <PasswordStep form={form} submitLabel={t('signIn')} />
    </>
  );
}

const ways = ['email', 'cpf'] as const;

/** Where each way sends someone who has no password to give. */
const help = {
  email: { label: 'forgot', screen: 'ForgotPassword' },
  cpf: { label: 'activate', screen: 'Activate' },
} as const;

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
      <Button
        mode="text"
        label={t(help[way].label)}
        onPress={() => screens.navigate(help[way].screen)}
        style={{ marginVertical: -8 }}
      />
    </WelcomeLayout>
  );
}
