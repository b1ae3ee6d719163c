import { changePassword, updateProfile } from '@prumo/core/contracts/auth/auth';
import { getCompany } from '@prumo/core/contracts/company/companies';
import { languages, type Language } from '@prumo/core/contracts/language';
import { downloadOwnData } from '@prumo/core/contracts/privacy/privacy';
import { useApiMutation, useApiQuery } from '../../../../hooks/api/useApi';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useAction } from '../../../../hooks/useAction';
import { useMember } from '../../../../hooks/useMember';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { profileTexts } from '../../../../locales/auth/profile';
import { commonTexts } from '../../../../locales/common';
import { notify } from '../../../../stores/notices';
import { usePreferences } from '../../../../stores/preferences';
import { Segments } from '../../../choices/Segments';
import { Avatar } from '../../../common/Avatar';
import { Button } from '../../../common/Button';
import { Heading, Text } from '../../../common/Text';
import { PasswordField } from '../../../forms/fields';
import { SubmitButton } from '../../../forms/FormPage';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { Page } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
import { ReminderSettings } from '../../../notices/ReminderSettings';
import { SecondFactor } from './SecondFactor';
import { Sessions } from './Sessions';

const themeChoices = ['system', 'light', 'dark'] as const;

function Preferences() {
  const t = useTexts(profileTexts);
  const preferences = usePreferences();
  const { mutateAsync } = useApiMutation(updateProfile);
  const mailLanguage = useAction((language: Language) => mutateAsync({ body: { language } }));
  const chooseLanguage = (language: Language) => {
    usePreferences.setState({ language });
    mailLanguage.run(language);
  };
  return (
    <FormSection legend={t('preferences')}>
      <Segments
        showLabel
        label={t('language')}
        value={preferences.language}
        onChange={chooseLanguage}
        options={languages.map((value) => ({ value, label: t(`language.${value}`) }))}
      />
      <Segments
        showLabel
        label={t('theme')}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
        options={themeChoices.map((value) => ({ value, label: t(`theme.${value}`) }))}
      />
    </FormSection>
  );
}

function PasswordChange() {
  const t = useTexts(profileTexts);
  const change = useApiMutation(changePassword);
  const form = useSchemaForm({
    schema: changePassword.body,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await change.mutateAsync({ body });
      form.reset();
      notify(t('passwordChanged'));
    },
  });
  return (
    <FormSection legend={t('password')}>
      <PasswordField form={form} name="currentPassword" label={t('currentPassword')} />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('changePassword')} />
    </FormSection>
  );
}

function OwnData() {
  const t = useTexts(profileTexts);
  const data = useDownload(downloadOwnData);
  return (
    <FormSection legend={t('ownData')}>
      <Explained text={t('ownDataHint')}>
        <Button
          mode="outlined"
          label={t('downloadOwnData')}
          busy={data.busy}
          onPress={() => data.start({})}
        />
      </Explained>
    </FormSection>
  );
}

/** Someone without an e-mail needs it to sign in on another device. */
function CompanyCode() {
  const t = useTexts(profileTexts);
  const code = useApiQuery(getCompany, {}).data?.code;
  return code ? <Text tone="neutral">{t('companyCode', { code })}</Text> : null;
}

export function ProfileScreen() {
  const t = useTexts(commonTexts);
  const { profile, role, branchName, employeeId } = useMember();
  return (
    <Page width="narrow">
      <Row gap={16}>
        <Avatar name={profile.name} size={72} />
        <Stack fill gap={0}>
          <Heading variant="titleLarge">{profile.name}</Heading>
          {profile.email ? <Text tone="neutral">{profile.email}</Text> : <CompanyCode />}
          <Text tone="neutral">{`${t(`role.${role}`)} · ${branchName}`}</Text>
        </Stack>
      </Row>
      <Preferences />
      {employeeId !== null && <ReminderSettings />}
      <SecondFactor />
      <PasswordChange />
      <Sessions />
      <OwnData />
    </Page>
  );
}
