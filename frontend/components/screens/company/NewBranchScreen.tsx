import { listAdmins } from '@prumo/core/contracts/company/admins';
import { createCompany } from '@prumo/core/contracts/company/companies';
import { recordOf } from '@prumo/core/record-of';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { useHasAgreements } from '../../../hooks/agreements/useHasAgreements';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useMember } from '../../../hooks/useMember';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { companyTexts } from '../../../locales/company/company';
import { setupTexts } from '../../../locales/company/setup';
import { notify } from '../../../stores/notices';
import { Text } from '../../common/Text';
import { CheckboxField, TextField } from '../../forms/fields';
import { FormPage } from '../../forms/FormPage';
import { FormSection } from '../../layouts/FormSection';
import { Loaded } from '../../layouts/States';
import { blankCompany, CompanyFields } from './setup/CompanyFields';

const copyable = [
  'shifts',
  'positions',
  'parameters',
  'holidays',
  'agreements',
  'payroll',
] as const;

function BranchForm({ adminCpf }: { adminCpf: string }) {
  const t = useTexts(companyTexts);
  const setup = useTexts(setupTexts);
  const { companyId, branchName } = useMember();
  const hasAgreements = useHasAgreements();
  const offered = copyable.filter((part) => part !== 'agreements' || hasAgreements);
  const create = useSignIn(createCompany);
  const form = useSchemaForm({
    schema: createCompany.body,
    defaultValues: {
      ...blankCompany,
      nickname: '',
      adminCpf,
      copyFrom: { companyId, ...recordOf(copyable, () => true) },
    },
    async onSubmit(body) {
      await create({ body });
      notify(t('branchCreated', { name: branchNameOf(body) }));
    },
  });
  return (
    <FormPage form={form} intro={t('branchesHint')} submitLabel={t('createBranch')}>
      <FormSection legend={t('branchDetails')}>
        <TextField
          form={form}
          name="nickname"
          label={setup('nickname')}
          hint={setup('nicknameHint')}
          autoCapitalize="words"
        />
        <CompanyFields form={form} />
      </FormSection>
      <FormSection legend={t('copy')}>
        <Text tone="neutral">{t('copyFrom', { name: branchName })}</Text>
        {offered.map((part) => (
          <CheckboxField
            key={part}
            form={form}
            name={`copyFrom.${part}`}
            label={t(`copy.${part}`)}
            hint={t(`copy.${part}.hint`)}
          />
        ))}
      </FormSection>
    </FormPage>
  );
}

export function NewBranchScreen() {
  return (
    <Loaded query={useApiQuery(listAdmins, {})}>
      {({ items }) => <BranchForm adminCpf={items.find(({ isSelf }) => isSelf)?.cpf ?? ''} />}
    </Loaded>
  );
}
