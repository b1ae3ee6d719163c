import { createCompany } from '@prumo/core/contracts/company/companies';
import { useSignIn } from '../../../../hooks/auth/useSignIn';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { setupTexts } from '../../../../locales/company/setup';
import { navigationTexts } from '../../../../locales/navigation';
import { screenTitles } from '../../../../locales/screen-titles';
import { signOut } from '../../../../services/api/session-keeper';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { SubmitButton } from '../../../forms/FormPage';
import { WelcomeLayout } from '../../../layouts/WelcomeLayout';
import { blankCompany, CompanyFields } from './CompanyFields';

export function CompanySetupScreen() {
  const t = useTexts(setupTexts);
  const create = useSignIn(createCompany);
  const form = useSchemaForm({
    schema: createCompany.body,
    defaultValues: blankCompany,
    onSubmit: (body) => create({ body }),
  });
  const footer = (
    <Button mode="text" label={useTexts(navigationTexts)('signOut')} onPress={signOut} />
  );
  return (
    <WelcomeLayout
      title={useTexts(screenTitles)('CompanySetup')}
      intro={t('intro')}
      footer={footer}
    >
      <CompanyFields form={form} />
      <SubmitButton form={form} label={t('create')} />
      <Text variant="bodySmall" tone="neutral" center>
        {t('invited')}
      </Text>
    </WelcomeLayout>
  );
}
