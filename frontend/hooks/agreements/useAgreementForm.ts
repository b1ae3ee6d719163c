import {
  agreementEndpoints,
  agreementFields,
  type Agreement,
} from '@prumo/core/contracts/agreements/agreements';
import { workParameters } from '@prumo/core/contracts/agreements/parameters';
import * as field from '@prumo/core/contracts/fields';
import { reportFaults } from '@prumo/core/contracts/schedules/shifts';
import { draftOf, ownRulesOf, ruleNames } from '@prumo/core/rules/agreements/drafts';
import { agreementFaults } from '@prumo/core/rules/agreements/faults';
import type { WorkParameters } from '@prumo/core/rules/agreements/parameters';
import { pick } from 'es-toolkit/object/pick';
import * as z from 'zod';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import type { Opened } from '../api/useOpened';
import { useEditForm } from '../forms/useEditForm';
import { useCheckedMutation } from '../previews/useCheckedMutation';
import { useCurrentDate } from '../time/useCurrentDate';
import type { SchemaForm } from '../useSchemaForm';
import { useGoBack } from '../useScreens';

const typedAgreement = workParameters.extend({
  name: agreementFields.shape.name,
  pinned: z.array(workParameters.keyof()),
  effectiveFrom: field.date,
});

type Values = z.output<typeof typedAgreement>;

export function useAgreementForm(opened: Opened<Agreement | undefined>, defaults: WorkParameters) {
  const today = useCurrentDate();
  const goBack = useGoBack();
  const create = useApiMutation(agreementEndpoints.create);
  const { save, question } = useCheckedMutation(agreementEndpoints.update);
  const id = opened.record?.id;

  function send(changes: Partial<Values>, values: Values) {
    const { name, effectiveFrom } = values;
    const rules = ownRulesOf(values, defaults);
    if (!id) return create.mutateAsync({ body: { name, ...rules } });
    const stored = form.formState.defaultValues?.pinned ?? [];
    const edited = ruleNames.filter(
      (rule) => rule in changes || rule in rules !== stored.includes(rule),
    );
    const inherit = edited.filter((rule) => !(rule in rules));
    const body = { ...pick(rules, edited), inherit, name: changes.name, effectiveFrom };
    const lateRules = { agreementId: id, from: effectiveFrom, rules };
    return save({ params: { id }, body }, edited.length > 0 ? lateRules : undefined);
  }

  const form: SchemaForm<Values, Values> = useEditForm({
    schema: typedAgreement.superRefine(
      reportFaults((draft) => agreementFaults(ownRulesOf(draft, defaults), defaults)),
    ),
    opened,
    valuesOf: (stored) => ({
      ...draftOf(stored ?? {}, defaults),
      name: stored?.name ?? '',
      effectiveFrom: today,
    }),
    async onSave(changes, values) {
      if (!(await send(changes, values))) return;
      notify(commonTexts.t(id ? 'saved' : 'created'));
      goBack();
    },
  });
  return { form, question };
}

export type AgreementForm = ReturnType<typeof useAgreementForm>['form'];
