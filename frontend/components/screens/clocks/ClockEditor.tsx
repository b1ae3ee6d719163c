import { clockEndpoints, clockFields, clockKinds } from '@prumo/core/contracts/clocks/clocks';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { clockTexts } from '../../../locales/clocks/clocks';
import { SelectField, TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';

type Form = SchemaForm<z.input<typeof clockFields>, z.output<typeof clockFields>>;

function Fields({ form }: { form: Form }) {
  const t = useTexts(clockTexts);
  const kind = useWatch({ control: form.control, name: 'kind' }) ?? 'rep_c';
  return (
    <>
      <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
      <SelectField
        form={form}
        name="kind"
        label={t('kind')}
        options={clockKinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
      <TextField
        form={form}
        name="serial"
        label={t(`serial.${kind}`)}
        hint={t(`serialHint.${kind}`)}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </>
  );
}

export function ClockEditor() {
  const screens = useScreens();
  return (
    <RecordEditor
      endpoints={clockEndpoints}
      schema={clockFields}
      newTitle={useTexts(clockTexts)('add')}
      valuesOf={(clock) => clock ?? { name: '', serial: '', kind: 'rep_c' as const }}
      onCreated={({ id }) => screens.replace('ClockImport', { id })}
    >
      {(form) => <Fields form={form} />}
    </RecordEditor>
  );
}
