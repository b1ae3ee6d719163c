import type { acceptInvite, resetPassword } from '@prumo/core/contracts/auth/auth';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useSignInForm } from '../../../hooks/auth/useSignInForm';
import { PasswordStep } from './PasswordStep';

interface Props {
  endpoint: typeof acceptInvite | typeof resetPassword;
  token: string;
  submitLabel: string;
  asksCurrentPassword?: boolean;
}

/** Signs in with a mailed link's token and a password. */
export function LinkPasswordForm({ endpoint, token, submitLabel, asksCurrentPassword }: Props) {
  const signIn = useSignIn(endpoint);
  const form = useSignInForm({
    schema: endpoint.body,
    defaultValues: { token, password: '' },
    onSubmit: (body) => signIn({ body }),
  });
  return <PasswordStep form={form} submitLabel={submitLabel} isNew={!asksCurrentPassword} />;
}

/** Stands in for the token of a link that was cut short, so that the server says why it fails. */
export const MISSING_TOKEN = 'missing';
