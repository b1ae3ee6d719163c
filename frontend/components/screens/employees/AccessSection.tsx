import { employeeRoles } from '@prumo/core/rules/access';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { employeeTexts } from '../../../locales/employees/employees';
import { EmailField, SelectField } from '../../forms/fields';
import { FormSection } from '../../layouts/FormSection';
import { Grid } from '../../layouts/Grid';
import type { SectionProps } from './employee-form';

export function AccessSection({ form, person }: SectionProps) {
  const t = useTexts(employeeTexts);
  const common = useTexts(commonTexts);
  const roles = employeeRoles.map((value) => ({
    value,
    label: common(`role.${value}`),
    description: t(`role.${value}`),
  }));
  const account = person?.signIn === 'cpf' || person?.signIn === 'email' ? person.signIn : 'none';
  return (
    <FormSection legend={t('access')}>
      <Grid>
        <EmailField
          form={form}
          name="email"
          label={t('email')}
          hint={t(`emailHint.${account}`)}
          autoComplete="off"
          optional
        />
        <SelectField form={form} name="role" label={t('role')} options={roles} />
      </Grid>
    </FormSection>
  );
}
