import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { refusalIn } from '../../services/api/explain-error';
import { useSchemaForm } from '../useSchemaForm';

/** A form that signs in. Once the server asks for a second factor, `asksCode` is true. */
export function useSignInForm<Input extends FieldValues, Output>({
  onSubmit,
  ...options
}: Parameters<typeof useSchemaForm<Input, Output>>[0]) {
  const [asksCode, setAsksCode] = useState(false);
  const form = useSchemaForm<Input, Output>({
    ...options,
    onSubmit: (values) =>
      onSubmit(values).catch((error: unknown) => {
        if (asksCode || refusalIn(error)?.code !== 'second_factor_required') throw error;
        setAsksCode(true);
      }),
  });
  return { ...form, asksCode };
}
