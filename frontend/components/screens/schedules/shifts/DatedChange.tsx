import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { DateField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';

interface Props<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  hint: string;
  children?: ReactNode;
}

export function EffectiveDateField<Values extends { effectiveFrom?: string }, Output>({
  form,
  hint,
  children,
}: Props<Values, Output>) {
  const t = useTexts(shiftTexts);
  const name = 'effectiveFrom' as Path<Values>;
  return (
    <FormSection legend={t('effective')}>
      <DateField form={form} name={name} label={t('effectiveFrom')} hint={hint} />
      {children}
    </FormSection>
  );
}
