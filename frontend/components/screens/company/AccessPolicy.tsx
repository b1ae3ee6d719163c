import { getAccessPolicy, updateAccessPolicy } from '@prumo/core/contracts/company/access-policy';
import { useApiMutation, useApiQuery } from '../../../hooks/api/useApi';
import { useAction } from '../../../hooks/useAction';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { companyTexts } from '../../../locales/company/company';
import { Switch } from '../../choices/Toggles';
import { FormSection } from '../../layouts/FormSection';
import { Loaded } from '../../layouts/States';

const rules = ['medicalDocumentsForAdmins', 'adminsNeedSecondFactor'] as const;

export function AccessPolicy() {
  const t = useTexts(companyTexts);
  const save = useAction(
    useApiMutation(updateAccessPolicy).mutateAsync,
    useTexts(commonTexts)('saved'),
  );
  return (
    <FormSection legend={t('policy')}>
      <Loaded query={useApiQuery(getAccessPolicy, {})}>
        {(policy) =>
          rules.map((rule) => (
            <Switch
              key={rule}
              label={t(rule)}
              hint={t(`${rule}.hint`)}
              value={policy[rule]}
              onChange={(on) => save.run({ body: { [rule]: on } })}
            />
          ))
        }
      </Loaded>
    </FormSection>
  );
}
