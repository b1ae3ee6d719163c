import { listOwnCompanies } from '@prumo/core/contracts/auth/auth';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useFreshProfile } from '../../../hooks/auth/useSignIn';
import { useTexts } from '../../../hooks/useTexts';
import { navigationTexts } from '../../../locales/navigation';
import { syncTexts } from '../../../locales/punches/sync';
import { screenTitles } from '../../../locales/screen-titles';
import { askToSignOut } from '../../../services/api/ask-to-sign-out';
import { useSession } from '../../../stores/session';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';
import { SignOutQuestion } from '../../sync/SignOutQuestion';
import { SwitchCompanyButton } from '../../sync/SwitchCompanyButton';
import { SyncQueue } from '../../sync/SyncQueue';

export function EmploymentEndedScreen() {
  const t = useTexts(syncTexts);
  const navigation = useTexts(navigationTexts);
  const titleOf = useTexts(screenTitles);
  const session = useSession((state) => state.session);
  useFreshProfile();
  // A transfer adds a company that this device has yet to hear of.
  const fresh = useApiQuery(listOwnCompanies, {}).data;
  if (session?.kind !== 'leaver') return null;
  const otherCompanies = (fresh ?? session.profile).companies.filter(
    ({ id }) => id !== session.companyId,
  );
  return (
    <WelcomeLayout
      title={titleOf('EmploymentEnded')}
      intro={t('employmentEnded')}
      footer={<Button mode="text" label={navigation('signOut')} onPress={askToSignOut} />}
    >
      <SyncQueue zone={session.utcOffset} remedyFor={() => <Text>{t('tellTheCompany')}</Text>} />
      {otherCompanies.map(({ id, ...company }) => (
        <SwitchCompanyButton
          key={id}
          companyId={id}
          label={navigation('switchCompany', { name: branchNameOf(company) })}
        />
      ))}
      <SignOutQuestion />
    </WelcomeLayout>
  );
}
