import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Opened } from '../../hooks/api/useOpened';
import { useEditForm, type EditOptions } from '../../hooks/forms/useEditForm';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { Loaded, type Query } from '../layouts/States';
import { Dialog } from './Dialog';

type Props<Item, Input extends FieldValues, Output> = Omit<
  EditOptions<Item, Input, Output>,
  'opened'
> & {
  title: string;
  /** From `useOpened`. */
  query: Query<Opened<Item>>;
  onClose: () => void;
  /** Runs even if there was nothing to save. */
  onSaved?: () => void;
  children: (form: SchemaForm<NoInfer<Input>, NoInfer<Output>>) => ReactNode;
};

function OpenedDialog<Item, Input extends FieldValues, Output extends object>({
  title,
  onClose,
  onSave,
  onSaved,
  children,
  ...options
}: Props<Item, Input, Output> & { opened: Opened<Item> }) {
  const t = useTexts(commonTexts);
  const form = useEditForm({
    ...options,
    async onSave(changes, values) {
      if (Object.keys(changes).length > 0) await onSave(changes, values);
      onClose();
      notify(t('saved'));
      onSaved?.();
    },
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('save'), busy: form.busy, onPress: form.submit }}
    >
      {children(form)}
    </Dialog>
  );
}

/** `useEditForm` in a dialog, with the states of loading its record. */
export function EditDialog<Item, Input extends FieldValues, Output extends object>(
  props: Props<Item, Input, Output>,
) {
  const { query, title, onClose } = props;
  if (query.data) return <OpenedDialog {...props} opened={query.data} />;
  return (
    <Dialog title={title} onClose={onClose}>
      <Loaded query={query}>{() => null}</Loaded>
    </Dialog>
  );
}
