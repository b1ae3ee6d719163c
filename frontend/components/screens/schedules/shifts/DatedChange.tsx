import type { LocalDate } from '@prumo/core/time/units';
import type { FieldValues, Path } from 'react-hook-form';
import { useFormat } from '../../../../hooks/useFormat';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Callout } from '../../../common/Callout';
import { DateField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';

export function ScheduledChange({ date }: { date: LocalDate | null | undefined }) {
  const t = useTexts(shiftTexts);
  const format = useFormat();
  return <Callout text={date && t('scheduled', { date: format.date(date) })} />;
}

interface Props<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  hint: string;
}

export function EffectiveDateField<Values extends { effectiveFrom?: string }, Output>({
  form,
  hint,
}: Props<Values, Output>) {
  const t = useTexts(shiftTexts);
  const name = 'effectiveFrom' as Path<Values>;
  return (
    <FormSection legend={t('effective')}>
      <DateField form={form} name={name} label={t('effectiveFrom')} hint={hint} />
    </FormSection>
  );
}
