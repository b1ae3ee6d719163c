import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal, withProblems } from '@prumo/core/contracts/refusal';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodType } from 'zod';
import { LostReply } from '../services/api/errors';
import { explainError, refusalIn } from '../services/api/explain-error';
import { useOneAtATime } from './useOneAtATime';

interface Options<Input, Output> {
  /** The contract's own schema, so that form and server check the same things. */
  schema: ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
  /** As with signing in: an earlier try that took effect is no reason to hold back another. */
  independentTries?: boolean;
}

/** The type of an error whose message is ready to show. A schema's errors hold codes. */
export const REFUSED = 'refused';

/**
 * A refusal lands at the field that it names, and whatever was typed stays. After a lost reply, the
 * form learns what became of that try before it sends another.
 */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  independentTries,
}: Options<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, withProblems),
    defaultValues,
  });
  const start = useOneAtATime();
  const lostTry = useRef<{ reply: LostReply; typed: Input; values: Output }>(null);

  /** A try that took effect can only be repeated, so edits made since give way to what it saved. */
  async function settleLostTry(values: Output) {
    if (!(await lostTry.current?.reply.tookEffect())) lostTry.current = null;
    if (!lostTry.current || isEqual(values, lostTry.current.values)) return;
    form.reset(lostTry.current.typed, { keepDefaultValues: true });
    throw new Refusal('earlier_try_stands');
  }

  const submit = form.handleSubmit(async (values) => {
    const typed = cloneDeep(form.getValues());
    try {
      await settleLostTry(values);
      await onSubmit(values);
      lostTry.current = null;
    } catch (error) {
      if (error instanceof LostReply && !independentTries) {
        lostTry.current ??= { reply: error, typed, values };
      }
      for (const [field, message] of Object.entries(refusalIn(error)?.fields ?? {})) {
        form.setError(field as Path<Input>, { type: REFUSED, message }, { shouldFocus: true });
      }
      form.setError('root', { type: REFUSED, message: explainError(error) });
    }
  });
  const { errors, isSubmitting, isDirty } = form.formState;
  return {
    ...form,
    submit: () => start(submit),
    /** For `onSubmit`: this try only fetches the answer of one that took effect. */
    isRepeating: () => lostTry.current !== null,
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
