import { describeProblem } from '@prumo/core/contracts/refusal';
import type { ComponentType } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { REFUSED } from '../../hooks/useSchemaForm';
import { useLanguage } from '../../stores/preferences';

/** A field's error in the reader's language. */
export function useErrorText(error: Partial<Pick<FieldError, 'type' | 'message'>> | undefined) {
  const language = useLanguage();
  if (!error) return undefined;
  return error.type === REFUSED ? error.message : describeProblem(error.message ?? '', language);
}

interface Binding<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output> };
  name: NoInfer<Path<Values>>;
}

/** Binds an input that takes `InputProps` to one field of a form. */
export function asField<Props extends object>(Input: ComponentType<Props>) {
  return function Field<Values extends FieldValues, Output>({
    form,
    name,
    ...props
  }: Binding<Values, Output> & Omit<Props, 'value' | 'onChange' | 'error'>) {
    const { field, fieldState } = useController({ control: form.control, name });
    const error = useErrorText(fieldState.error);
    return (
      <Input
        {...(props as Props)}
        value={field.value}
        onChange={field.onChange}
        focusRef={field.ref}
        error={error}
      />
    );
  };
}
