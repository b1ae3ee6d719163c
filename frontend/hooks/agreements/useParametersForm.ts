import {
  parameterFields,
  updateParameters,
  type CompanyParameters,
} from '@prumo/core/contracts/agreements/parameters';
import { reportFaults } from '@prumo/core/contracts/schedules/shifts';
import { parameterFaults } from '@prumo/core/rules/agreements/faults';
import { legalRules } from '@prumo/core/rules/agreements/parameters';
import type { LocalDate } from '@prumo/core/time/units';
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
  const { save, saveUnchecked, question } = useCheckedMutation(updateParameters);

  function send(body: Partial<Values>, from: LocalDate) {
    // It is not dated, and monthly overtime bands count by it.
    if ('closingDay' in body) return save({ body });
    const changesHours = Object.keys(legalRules).some((rule) => rule in body);
    return changesHours ? save({ body }, { from, rules: body }) : saveUnchecked({ body });
  }

  const form: SchemaForm<Values, Values> = useEditForm({
    schema: parameterFields.superRefine(reportFaults<Values>(parameterFaults)),
    opened,
    valuesOf: (stored) => ({ ...stored, effectiveFrom: today }),
    async onSave(changes, values) {
      if (!(await send(changes, values.effectiveFrom))) return;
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
