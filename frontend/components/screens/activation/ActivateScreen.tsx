import { activate } from '@prumo/core/contracts/activation/activation';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { activationTexts } from '../../../locales/activation/activation';
import { authTexts } from '../../../locales/auth/auth';
import { screenTitles } from '../../../locales/screen-titles';
import { TextField } from '../../forms/fields';
import { BackToSignIn, WelcomeLayout } from '../../layouts/WelcomeLayout';
import { PasswordStep } from '../auth/PasswordStep';

const asPrinted = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export function ActivateScreen() {
  const t = useTexts(activationTexts);
  const auth = useTexts(authTexts);
  const { companyCode = '', code = '' } = useParams<'Activate'>();
  const signIn = useSignIn(activate);
  const form = useSchemaForm({
    schema: activate.body,
    defaultValues: { companyCode, code, cpf: '', password: '' },
    onSubmit: (body) => signIn({ body }),
  });
  return (
    <WelcomeLayout
      title={useTexts(screenTitles)('Activate')}
      intro={t('intro')}
      footer={<BackToSignIn />}
    >
      <TextField
        form={form}
        name="companyCode"
        label={auth('companyCode')}
        hint={t('keepCompanyCode')}
        {...asPrinted}
      />
      <TextField form={form} name="code" label={t('code')} {...asPrinted} />
      <TextField form={form} name="cpf" label={auth('cpf')} mask="cpf" autoComplete="username" />
      <PasswordStep isNew form={form} submitLabel={t('submit')} />
    </WelcomeLayout>
  );
}
