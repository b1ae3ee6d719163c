import { askForVacation } from '@prumo/core/contracts/vacations/requests';
import {
  MOST_SOLD_DAYS,
  vacationDays,
  type vacationDraft,
} from '@prumo/core/contracts/vacations/vacations';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { DateField, NumberField } from '../../forms/fields';
import { Grid } from '../../layouts/Grid';
import { VacationWarnings } from '../../vacations/VacationWarnings';

export type VacationForm = SchemaForm<
  z.input<typeof vacationDraft>,
  z.output<typeof vacationDraft>
>;

export const blankVacation = (employeeId = '') =>
  ({ employeeId, start: '', end: '', soldDays: null, status: 'planned' }) as const;

/** The dates and the days sold, with the law's warnings as soon as they are filled in. */
export function VacationDates({ form, vacationId }: { form: VacationForm; vacationId?: string }) {
  const t = useTexts(vacationTexts);
  const { employeeId, ...typed } = useWatch({ control: form.control });
  const dates = askForVacation.body.safeParse(typed).data;
  return (
    <>
      <Grid>
        <DateField form={form} name="start" label={t('start')} />
        <DateField
          form={form}
          name="end"
          label={t('end')}
          hint={dates && t('days', { count: vacationDays(dates) })}
        />
      </Grid>
      <NumberField
        form={form}
        name="soldDays"
        label={t('soldDays')}
        hint={t('soldDaysHint', { most: MOST_SOLD_DAYS })}
      />
      {dates && employeeId ? (
        <VacationWarnings {...dates} employeeId={employeeId} vacationId={vacationId} />
      ) : null}
    </>
  );
}
