import { requestPasswordReset } from '@prumo/core/contracts/auth/auth';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { screenTitles } from '../../../locales/screen-titles';
import { Callout } from '../../common/Callout';
import { Text } from '../../common/Text';
import { EmailField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { BackToSignIn, WelcomeLayout } from '../../layouts/WelcomeLayout';

export function ForgotPasswordScreen() {
  const t = useTexts(authTexts);
  const request = useApiMutation(requestPasswordReset);
  const form = useSchemaForm({
    schema: requestPasswordReset.body,
    defaultValues: { email: '' },
    onSubmit: (body) => request.mutateAsync({ body }),
    independentTries: true,
  });
  return (
    <WelcomeLayout
      title={useTexts(screenTitles)('ForgotPassword')}
      intro={t('forgotIntro')}
      footer={<BackToSignIn />}
    >
      <EmailField
        form={form}
        name="email"
        label={t('email')}
        autoComplete="username"
        onSubmitEditing={form.submit}
      />
      {request.isSuccess && <Callout tone="success" text={t('linkSent', request.variables.body)} />}
      <SubmitButton form={form} label={t('sendLink')} />
      <Text variant="bodySmall" tone="neutral" center>
        {t('forgotWithoutEmail')}
      </Text>
    </WelcomeLayout>
  );
}
