import { Refusal } from '@prumo/core/contracts/refusal';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type { ZodType } from 'zod';
import type { Opened } from '../api/useOpened';
import { useSchemaForm, type SchemaForm } from '../useSchemaForm';
import { changesOnlyItsDate, editedPart, mergeEdits } from './merge-edits';

export interface EditOptions<Item, Input, Output> {
  schema: ZodType<Output, Input>;
  opened: Opened<Item>;
  valuesOf: (record: Item) => NoInfer<DefaultValues<Input>>;
  onSave: (changes: Partial<NoInfer<Output>>, values: NoInfer<Output>) => Promise<unknown>;
}

/**
 * A form over something stored. It reads the record again before it saves, and saves only what the
 * person changed. If that would undo someone else's change, it shows theirs and saves nothing.
 */
export function useEditForm<Item, Input extends FieldValues, Output extends object>({
  schema,
  opened,
  valuesOf,
  onSave,
}: EditOptions<Item, Input, Output>) {
  const lastSave = useRef<Parameters<typeof onSave>>(null);

  async function catchUp(): Promise<Parameters<typeof onSave>> {
    const typed = form.getValues();
    const latest = valuesOf(await opened.readAgain());
    const { merged, clashes } = mergeEdits(form.formState.defaultValues ?? {}, typed, latest);
    const { data: values } = schema.safeParse(merged);
    if (opened.record && changesOnlyItsDate(merged, latest))
      throw new Refusal('date_without_change');
    if (values && clashes.length === 0) return [editedPart(values, merged, latest), values];
    form.reset(latest);
    form.reset(merged as Input, { keepDefaultValues: true });
    for (const path of clashes)
      form.setError(path as Path<Input>, { message: 'changed_by_someone' });
    throw new Refusal('changed_meanwhile');
  }

  const form: SchemaForm<Input, Output> = useSchemaForm({
    schema,
    defaultValues: valuesOf(opened.record),
    async onSubmit() {
      if (!lastSave.current || !form.isRepeating()) lastSave.current = await catchUp();
      await onSave(...lastSave.current);
    },
  });

  // An untouched form follows its record, as when a change is cancelled on the timeline above it.
  const shown = useRef(opened.record);
  useEffect(() => {
    if (shown.current === opened.record) return;
    shown.current = opened.record;
    if (!form.formState.isDirty) form.reset(valuesOf(opened.record));
  });
  return form;
}
