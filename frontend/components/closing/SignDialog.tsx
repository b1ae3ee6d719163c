import { objectionText } from '@prumo/core/contracts/closing/signatures';
import type { DateRange } from '@prumo/core/time/units';
import { useEffect } from 'react';
import * as z from 'zod';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { closingTexts } from '../../locales/closing/closing';
import { Text } from '../common/Text';
import { CheckboxField } from '../forms/fields';
import { FreeTextField } from '../forms/FreeTextField';
import { Dialog } from '../modals/Dialog';

const signing = z
  .object({ objects: z.boolean(), objection: z.string() })
  .transform(({ objects, objection }): { objection?: string } => (objects ? { objection } : {}))
  .pipe(z.object({ objection: objectionText.optional() }));

interface Props {
  period: DateRange;
  onSign: (objection?: string) => Promise<unknown>;
  onClose: () => void;
  /** Told of each edit, for a screen that closes when it is left alone. */
  onEdit?: () => void;
}

export function SignDialog({ period, onSign, onClose, onEdit }: Props) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const form = useSchemaForm({
    schema: signing,
    defaultValues: { objects: false, objection: '' },
    onSubmit: ({ objection }) => onSign(objection).then(onClose),
  });
  const { subscribe } = form;
  useEffect(
    () => onEdit && subscribe({ formState: { values: true }, callback: onEdit }),
    [subscribe, onEdit],
  );
  return (
    <Dialog
      title={t('sign')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('confirmSign'), busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">
        {t('signText', { from: format.date(period.from), to: format.date(period.to) })}
      </Text>
      <CheckboxField form={form} name="objects" label={t('disagree')} />
      {form.watch('objects') && (
        <FreeTextField
          form={form}
          name="objection"
          label={t('objection')}
          readers="mirror"
          autoFocus
        />
      )}
    </Dialog>
  );
}
