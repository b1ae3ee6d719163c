import {
  parameterFields,
  updateParameters,
  type CompanyParameters,
} from '@prumo/core/contracts/parameters';
import type * as z from 'zod';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../useApi';
import { useCurrentDate } from '../useCurrentDate';
import { editedPart, useSchemaForm, type SchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

type Values = z.output<typeof parameterFields>;

export function useParametersForm(stored: CompanyParameters) {
  const t = useTexts(commonTexts);
  const update = useApiMutation(updateParameters);
  const form: SchemaForm<Values, Values> = useSchemaForm({
    schema: parameterFields,
    defaultValues: { ...stored, effectiveFrom: useCurrentDate() },
    async onSubmit(values) {
      await update.mutateAsync({
        body: editedPart(values, form.getValues(), form.formState.defaultValues),
      });
      form.reset(values);
      notify(t('saved'));
    },
  });
  return form;
}
