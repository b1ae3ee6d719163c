import plus from '@iconify-icons/mdi/plus';
import { switchCompany } from '@prumo/core/contracts/auth/auth';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { describeIdsOf } from '@prumo/core/rules/tax-ids';
import { screenIcons } from '../../../constants/screen-icons';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useAction } from '../../../hooks/useAction';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { companyTexts } from '../../../locales/company/company';
import { Button } from '../../common/Button';
import { Tag } from '../../common/Tag';
import { Explained } from '../../layouts/Explained';
import { FormSection } from '../../layouts/FormSection';
import { Entry } from './Entry';

export function Branches() {
  const t = useTexts(companyTexts);
  const screens = useScreens();
  const { profile, companyId } = useMember();
  const enter = useAction(useSignIn(switchCompany));
  // An account without an e-mail belongs to its one company.
  if (!profile.email) return null;
  return (
    <FormSection legend={t('branches')}>
      {profile.companies.map(({ id, ...company }) => (
        <Entry
          key={id}
          name={branchNameOf(company)}
          detail={describeIdsOf(company)}
          icon={screenIcons.Company}
        >
          {id === companyId ? (
            <Tag tone="primary" label={t('current')} />
          ) : (
            <Button
              mode="text"
              label={t('open')}
              accessibilityLabel={`${t('open')} ${branchNameOf(company)}`}
              disabled={enter.busy}
              onPress={() => enter.run({ body: { companyId: id } })}
            />
          )}
        </Entry>
      ))}
      <Explained text={t('branchesHint')}>
        <Button
          mode="tonal"
          icon={plus}
          label={t('addBranch')}
          onPress={() => screens.navigate('NewBranch')}
        />
      </Explained>
    </FormSection>
  );
}
