import {
  parameterFields,
  updateParameters,
  type CompanyParameters,
} from '@prumo/core/contracts/agreements/parameters';
import type * as z from 'zod';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import type { Opened } from '../api/useOpened';
import { useEditForm } from '../forms/useEditForm';
import { useCurrentDate } from '../time/useCurrentDate';
import type { SchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

type Values = z.output<typeof parameterFields>;

export function useParametersForm(opened: Opened<CompanyParameters>) {
  const t = useTexts(commonTexts);
  const today = useCurrentDate();
  const update = useApiMutation(updateParameters);
  const form: SchemaForm<Values, Values> = useEditForm({
    schema: parameterFields,
    opened,
    valuesOf: (stored) => ({ ...stored, effectiveFrom: today }),
    async onSave(changes, values) {
      await update.mutateAsync({ body: changes });
      // The form shows today's values, which a change for a later date leaves as they were.
      const { closingDay, retentionMonths } = values;
      const inForce =
        values.effectiveFrom > today ? { ...opened.record, closingDay, retentionMonths } : values;
      form.reset({ ...inForce, effectiveFrom: today });
      notify(t('saved'));
    },
  });
  return form;
}
