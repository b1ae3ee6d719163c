import {
  parameterFields,
  updateParameters,
  type CompanyParameters,
} from '@prumo/core/contracts/agreements/parameters';
import { reportFaults } from '@prumo/core/contracts/schedules/shifts';
import { ruleNames } from '@prumo/core/rules/agreements/drafts';
import { parameterFaults } from '@prumo/core/rules/agreements/faults';
import type * as z from 'zod';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import type { Opened } from '../api/useOpened';
import { useEditForm } from '../forms/useEditForm';
import { useCheckedMutation } from '../previews/useCheckedMutation';
import { useCurrentDate } from '../time/useCurrentDate';
import type { SchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

type Values = z.output<typeof parameterFields>;

export function useParametersForm(opened: Opened<CompanyParameters>) {
  const t = useTexts(commonTexts);
  const today = useCurrentDate();
  const { save, question } = useCheckedMutation(updateParameters);
  const form: SchemaForm<Values, Values> = useEditForm({
    schema: parameterFields.superRefine(reportFaults<Values>(parameterFaults)),
    opened,
    valuesOf: (stored) => ({ ...stored, effectiveFrom: today }),
    async onSave(changes, values) {
      const changesRules = ruleNames.some((name) => name in changes);
      const lateRules = changesRules ? { from: values.effectiveFrom, rules: changes } : undefined;
      if (!(await save({ body: changes }, lateRules))) return;
      // The form shows today's values, which a change for a later date leaves as they were.
      const { closingDay, retentionMonths } = values;
      const inForce =
        values.effectiveFrom > today ? { ...opened.record, closingDay, retentionMonths } : values;
      form.reset({ ...inForce, effectiveFrom: today });
      notify(t('saved'));
    },
  });
  return { form, question };
}
