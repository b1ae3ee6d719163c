import type { Answer } from '@prumo/core/contracts/endpoint';
import { reasonEndpoints, reasonFields } from '@prumo/core/contracts/requests/reasons';
import { effectNames } from '@prumo/core/rules/requests/reason-names';
import { limitPeriods } from '@prumo/core/rules/requests/reason-settings';
import { reasonEffects } from '@prumo/core/rules/requests/reasons';
import type * as z from 'zod';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { reasonSetupTexts } from '../../../../locales/requests/reason-setup';
import { reasonTexts } from '../../../../locales/requests/reasons';
import { useLanguage } from '../../../../stores/preferences';
import { Callout } from '../../../common/Callout';
import {
  NumberField,
  SegmentsField,
  SelectField,
  SwitchField,
  TextField,
} from '../../../forms/fields';
import { RecordEditor } from '../../../forms/RecordEditor';
import { FormSection } from '../../../layouts/FormSection';

type Values = z.input<typeof reasonFields>;

interface Props {
  form: SchemaForm<Values, z.output<typeof reasonFields>>;
  reason: Answer<typeof reasonEndpoints.get> | undefined;
}

const NEW_REASON: Values = {
  name: '',
  effect: 'excuse',
  payrollCode: '',
  limitDays: null,
  limitPer: 'occasion',
  needsDocument: false,
};

function NameAndEffect({ form, reason }: Props) {
  const t = useTexts(reasonSetupTexts);
  const language = useLanguage();
  if (reason?.builtIn) {
    const effect = effectNames[reason.effect][language];
    return <Callout title={reason.name} text={t('builtIn', { effect })} />;
  }
  return (
    <>
      <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
      <SelectField
        form={form}
        name="effect"
        label={t('effect')}
        hint={reason && t('effectHint')}
        options={reasonEffects.map((value) => ({ value, label: effectNames[value][language] }))}
      />
    </>
  );
}

function Limit({ form, reason }: Props) {
  const t = useTexts(reasonSetupTexts);
  const reasons = useTexts(reasonTexts);
  const legal = reason?.legalLimit;
  const byLaw =
    legal && t('legalHint', { limit: reasons(`limit.${legal.per}`, { count: legal.days }) });
  return (
    <FormSection legend={t('limit')}>
      <NumberField
        form={form}
        name="limitDays"
        optional
        label={t('limitDays')}
        hint={byLaw ? `${byLaw} ${t('limitHint')}` : t('limitHint')}
      />
      {form.watch('limitDays') != null && (
        <SegmentsField
          form={form}
          name="limitPer"
          showLabel
          label={t('limitPer')}
          options={limitPeriods.map((value) => ({ value, label: t(`per.${value}`) }))}
        />
      )}
    </FormSection>
  );
}

export function ReasonEditor() {
  const t = useTexts(reasonSetupTexts);
  return (
    <RecordEditor
      endpoints={reasonEndpoints}
      schema={reasonFields}
      newTitle={t('add')}
      valuesOf={(reason) => reason ?? NEW_REASON}
    >
      {(form, reason) => (
        <>
          <NameAndEffect form={form} reason={reason} />
          <Limit form={form} reason={reason} />
          <FormSection legend={t('paperwork')}>
            <SwitchField
              form={form}
              name="needsDocument"
              label={t('needsDocument')}
              hint={t('needsDocumentHint')}
            />
            <TextField
              form={form}
              name="payrollCode"
              optional
              label={t('payrollCode')}
              hint={t('payrollCodeHint')}
            />
          </FormSection>
        </>
      )}
    </RecordEditor>
  );
}
