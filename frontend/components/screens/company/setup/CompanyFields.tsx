import { brazilianZones, type createCompany } from '@prumo/core/contracts/company/companies';
import type { BodyOf, CallInput } from '@prumo/core/contracts/endpoint';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { setupTexts } from '../../../../locales/company/setup';
import { SelectField, TextField } from '../../../forms/fields';

type NewCompany = CallInput<typeof createCompany>['body'];

export const blankCompany: NewCompany = {
  name: '',
  cnpj: '',
  address: '',
  timezone: 'America/Sao_Paulo',
  adminCpf: '',
};

export function CompanyFields({
  form,
}: {
  form: SchemaForm<NewCompany, BodyOf<typeof createCompany>>;
}) {
  const t = useTexts(setupTexts);
  const zones = brazilianZones.map((value) => ({ value, label: t(`zone.${value}`) }));
  return (
    <>
      <TextField form={form} name="name" label={t('legalName')} autoCapitalize="words" />
      <TextField form={form} name="cnpj" label={t('cnpj')} mask="cnpj" />
      <TextField form={form} name="address" label={t('address')} autoCapitalize="words" />
      <SelectField
        form={form}
        name="timezone"
        label={t('timezone')}
        hint={t('timezoneHint')}
        options={zones}
      />
      <TextField
        form={form}
        name="adminCpf"
        label={t('adminCpf')}
        hint={t('adminCpfHint')}
        mask="cpf"
      />
    </>
  );
}
