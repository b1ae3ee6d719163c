import type { acceptInvite, resetPassword } from '@prumo/core/contracts/auth/auth';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useSignInForm } from '../../../hooks/auth/useSignInForm';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { PasswordField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { CodeField } from './CodeField';

interface Props {
  endpoint: typeof acceptInvite | typeof resetPassword;
  token: string;
  submitLabel: string;
  asksCurrentPassword?: boolean;
}

/** Signs in with a mailed link's token and a password. */
export function LinkPasswordForm({ endpoint, token, submitLabel, asksCurrentPassword }: Props) {
  const t = useTexts(authTexts);
  const signIn = useSignIn(endpoint);
  const form = useSignInForm({
    schema: endpoint.body,
    defaultValues: { token, password: '' },
    onSubmit: (body) => signIn({ body }),
  });
  const wording = asksCurrentPassword
    ? { label: t('password') }
    : ({ label: t('newPassword'), hint: t('passwordHint'), autoComplete: 'new-password' } as const);
  return (
    <>
      <PasswordField form={form} name="password" onSubmitEditing={form.submit} {...wording} />
      {form.asksCode && (
        <CodeField form={form} name="code" autoFocus onSubmitEditing={form.submit} />
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}

/** Stands in for the token of a link that was cut short, so that the server says why it fails. */
export const MISSING_TOKEN = 'missing';
