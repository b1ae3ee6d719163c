import * as z from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Text } from '../common/Text';
import { FreeTextField, type Readers } from '../forms/FreeTextField';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  text: string;
  label: string;
  readers: Readers;
  /** The contract's rule for the field. */
  rule: z.ZodType<string, string>;
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a step that must be explained in writing. */
export function ReasonDialog({
  title,
  text,
  label,
  readers,
  rule,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const form = useSchemaForm({
    schema: z.object({ reason: rule }),
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onConfirm(reason).then(onClose),
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      failure={form.failure}
      action={{ label: confirmLabel, tone: 'danger', busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">{text}</Text>
      <FreeTextField form={form} name="reason" label={label} readers={readers} autoFocus />
    </Dialog>
  );
}
