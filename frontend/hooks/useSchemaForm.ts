import { zodResolver } from '@hookform/resolvers/zod';
import { withProblems } from '@prumo/core/contracts/refusal';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodType } from 'zod';
import { explainError, refusalIn } from '../services/api/explain-error';

interface Options<Input, Output> {
  /** The contract's own schema, so that form and server check the same things. */
  schema: ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
}

/** The type of an error whose message is ready to show. A schema's errors hold codes. */
export const REFUSED = 'refused';

/** A refusal lands at the field that it names, and whatever was typed stays. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, withProblems),
    defaultValues,
  });
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      for (const [field, message] of Object.entries(refusalIn(error)?.fields ?? {})) {
        form.setError(field as Path<Input>, { type: REFUSED, message }, { shouldFocus: true });
      }
      form.setError('root', { type: REFUSED, message: explainError(error) });
    }
  });
  const { errors, isSubmitting, isDirty } = form.formState;
  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    busy: isSubmitting,
    /** False while submitting, so that a form can leave its screen once it has saved. */
    unsaved: isDirty && !isSubmitting,
    /** Why the last try failed, for beside the button: the field itself may be out of sight. */
    failure: errors.root?.message,
  };
}

export type SchemaForm<Input extends FieldValues, Output = unknown> = ReturnType<
  typeof useSchemaForm<Input, Output>
>;

/** Only what was edited is sent, so that a save undoes neither a scheduled change nor a colleague's. */
export function editedPart(parsed: object, typed: FieldValues, initial: FieldValues = {}) {
  const isEdited = (name: string) => JSON.stringify(typed[name]) !== JSON.stringify(initial[name]);
  return Object.fromEntries(
    Object.entries(parsed).filter(([name]) => name === 'effectiveFrom' || isEdited(name)),
  );
}
