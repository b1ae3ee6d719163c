import { problem } from '@prumo/core/contracts/refusal';
import { readTypedTimes } from '@prumo/core/rules/treatment/typed-times';
import type { LocalTime } from '@prumo/core/time/units';
import * as z from 'zod';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { TextField } from '../../forms/fields';
import { Dialog } from '../../modals/Dialog';

const schema = z.object({
  times: z
    .string()
    .transform(readTypedTimes)
    .pipe(z.array(z.string(), problem('invalid_time'))),
});

interface Props {
  count: number;
  onAdd: (times: LocalTime[]) => void;
  onClose: () => void;
}

export function TimesDialog({ count, onAdd, onClose }: Props) {
  const t = useTexts(treatmentTexts);
  const form = useSchemaForm({
    schema,
    defaultValues: { times: '' },
    onSubmit: ({ times }) => Promise.resolve(onAdd(times)).then(onClose),
  });
  return (
    <Dialog
      title={t('title.type', { count })}
      onClose={onClose}
      action={{ label: t('confirm'), onPress: form.submit }}
    >
      <TextField
        form={form}
        name="times"
        label={t('times')}
        hint={t('timesHint')}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
