import { brazilianZones, type createCompany } from '@prumo/core/contracts/company/companies';
import type { BodyOf, CallInput } from '@prumo/core/contracts/endpoint';
import { useWatch } from 'react-hook-form';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { setupTexts } from '../../../../locales/company/setup';
import { Button } from '../../../common/Button';
import { SelectField, TextField } from '../../../forms/fields';
import { Row, Stack } from '../../../layouts/Stack';

type NewCompany = CallInput<typeof createCompany>['body'];

export const blankCompany: NewCompany = {
  name: '',
  cnpj: '',
  cpf: null,
  caepf: null,
  cno: null,
  address: '',
  timezone: 'America/Sao_Paulo',
  adminCpf: '',
};

const personIds = ['cpf', 'caepf', 'cno'] as const;

export function CompanyFields({
  form,
}: {
  form: SchemaForm<NewCompany, BodyOf<typeof createCompany>>;
}) {
  const t = useTexts(setupTexts);
  const zones = brazilianZones.map((value) => ({ value, label: t(`zone.${value}`) }));
  const isPerson = useWatch({ control: form.control, name: 'cnpj' }) === null;

  function switchKind() {
    form.setValue('cnpj', isPerson ? '' : null);
    for (const name of personIds) form.setValue(name, isPerson ? null : '');
    form.clearErrors(['cnpj', ...personIds]);
  }

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t(isPerson ? 'personName' : 'legalName')}
        autoCapitalize="words"
      />
      <Stack gap={0}>
        {isPerson ? (
          <TextField key="cpf" form={form} name="cpf" label={t('cpf')} mask="cpf" />
        ) : (
          <TextField key="cnpj" form={form} name="cnpj" label={t('cnpj')} mask="cnpj" />
        )}
        <Row style={{ justifyContent: 'flex-end' }}>
          <Button mode="text" label={t(isPerson ? 'asCompany' : 'asPerson')} onPress={switchKind} />
        </Row>
      </Stack>
      {isPerson && (
        <>
          <TextField
            form={form}
            name="caepf"
            label={t('caepf')}
            hint={t('caepfHint')}
            mask="caepf"
          />
          <TextField form={form} name="cno" label={t('cno')} hint={t('cnoHint')} mask="cno" />
        </>
      )}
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
