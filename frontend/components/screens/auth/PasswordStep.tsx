import type { Path } from 'react-hook-form';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { PasswordField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { CodeField } from './CodeField';

interface Props<Values extends { password: string }, Output> {
  form: SchemaForm<Values, Output> & { asksCode?: boolean };
  submitLabel: string;
  /** The person is choosing the password. */
  isNew?: boolean;
  label?: string;
}

/** The end of a form that signs in: the password, the second factor once asked for, and the button. */
export function PasswordStep<Values extends { password: string }, Output>({
  form,
  submitLabel,
  isNew,
  label,
}: Props<Values, Output>) {
  const t = useTexts(authTexts);
  const bind = (name: string) => ({
    form,
    name: name as Path<Values>,
    onSubmitEditing: form.submit,
  });
  return (
    <>
      <PasswordField
        {...bind('password')}
        label={label ?? t(isNew ? 'newPassword' : 'password')}
        {...(isNew && { hint: t('passwordHint'), autoComplete: 'new-password' })}
      />
      {form.asksCode && <CodeField {...bind('code')} autoFocus />}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
