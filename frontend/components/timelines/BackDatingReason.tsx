import type { LocalDate } from '@prumo/core/time/units';
import type { FieldValues, Path } from 'react-hook-form';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { timelineTexts } from '../../locales/timelines/timelines';
import { FreeTextField } from '../forms/FreeTextField';

interface Props<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  /** The first date whose plan would change, if any would. */
  from: LocalDate | undefined;
  label?: string;
}

/** Asks why, once a change of plans reaches back to days that are over. */
export function BackDatingReason<Values extends { reason?: string | null }, Output>({
  form,
  from,
  label,
}: Props<Values, Output>) {
  const t = useTexts(timelineTexts);
  const today = useCurrentDate();
  if (!from || from >= today) return null;
  return (
    <FreeTextField
      form={form}
      name={'reason' as Path<Values>}
      label={label ?? t('reason')}
      readers="mirror"
      multiline={false}
      optional
    />
  );
}
