import type { RequestForm } from '../../../hooks/requests/useRequestForm';
import { useTexts } from '../../../hooks/useTexts';
import { newRequestTexts } from '../../../locales/requests/new-request';
import { Switch } from '../../choices/Toggles';
import { DateField } from '../../forms/fields';
import { Grid } from '../../layouts/Grid';
import { TimeOfList, useTimes } from './TimeOfList';

export function AbsenceFields({ form }: { form: RequestForm }) {
  const t = useTexts(newRequestTexts);
  const times = useTimes(form);
  const mayBeRange = form.watch('type') === 'absence';
  const isPartial = times.field.value.length > 0;
  return (
    <>
      <Grid>
        <DateField form={form} name="date" label={t(mayBeRange ? 'firstDay' : 'date')} />
        {mayBeRange && <DateField form={form} name="endDate" optional label={t('lastDay')} />}
      </Grid>
      <Switch
        label={t('partOfDay')}
        value={isPartial}
        onChange={(partial) => times.field.onChange(partial ? ['', ''] : [])}
      />
      {isPartial && (
        <Grid minColumnWidth={130}>
          <TimeOfList times={times} index={0} label={t('start')} />
          <TimeOfList times={times} index={1} label={t('end')} hint={t('endHint')} />
        </Grid>
      )}
    </>
  );
}
