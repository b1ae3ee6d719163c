import {
  parameterFields,
  updateParameters,
  type CompanyParameters,
} from '@prumo/core/contracts/agreements/parameters';
import type * as z from 'zod';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import { useCurrentDate } from '../time/useCurrentDate';
import { editedPart, useSchemaForm, type SchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

type Values = z.output<typeof parameterFields>;

export function useParametersForm(stored: CompanyParameters) {
  const t = useTexts(commonTexts);
  const today = useCurrentDate();
  const update = useApiMutation(updateParameters);
  const form: SchemaForm<Values, Values> = useSchemaForm({
    schema: parameterFields,
    defaultValues: { ...stored, effectiveFrom: today },
    async onSubmit(values) {
      await update.mutateAsync({
        body: editedPart(values, form.getValues(), form.formState.defaultValues),
      });
      // The form shows today's values, which a change for a later date leaves as they were.
      const { closingDay, retentionMonths } = values;
      const inForce =
        values.effectiveFrom > today ? { ...stored, closingDay, retentionMonths } : values;
      form.reset({ ...inForce, effectiveFrom: today });
      notify(t('saved'));
    },
  });
  return form;
}
