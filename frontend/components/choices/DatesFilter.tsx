import { eventDates, RECENT_DAYS } from '@prumo/core/contracts/oversight/oversight';
import { addDays, rangeText } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { eventTexts } from '../../locales/oversight/events';
import { SelectTrigger } from './SelectTrigger';
import { Button } from '../common/Button';
import { DateField } from '../forms/fields';
import { Grid } from '../layouts/Grid';
import { Row } from '../layouts/Stack';
import { Dialog } from '../modals/Dialog';

const SHORTCUT_DAYS = [1, RECENT_DAYS, 30];

interface Props {
  dates: Partial<DateRange>;
  onChange: (dates: DateRange) => void;
}

const daysUpTo = (to: LocalDate, days: number) => ({ from: addDays(to, 1 - days), to });

function DatesDialog({ dates, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useTexts(eventTexts);
  const today = useCurrentDate();
  function choose(chosen: DateRange) {
    onChange(chosen);
    onClose();
  }
  const form = useSchemaForm({
    schema: eventDates,
    defaultValues: dates,
    onSubmit: (chosen) => Promise.resolve(choose(chosen)),
  });
  return (
    <Dialog
      title={t('dates')}
      onClose={onClose}
      action={{ label: t('apply'), onPress: form.submit }}
    >
      <Row wrap>
        {SHORTCUT_DAYS.map((count) => (
          <Button
            key={count}
            mode="tonal"
            label={t('lastDays', { count })}
            onPress={() => choose(daysUpTo(today, count))}
          />
        ))}
      </Row>
      <Grid minColumnWidth={190}>
        <DateField form={form} name="from" label={t('from')} />
        <DateField form={form} name="to" label={t('to')} />
      </Grid>
    </Dialog>
  );
}

export function DatesFilter({ dates, onChange }: Props) {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const today = useCurrentDate();
  const { data: chosen } = eventDates.safeParse({ from: dates.from, to: dates.to ?? today });
  const text = chosen ? rangeText(chosen, format.date) : t('lastDays', { count: RECENT_DAYS });
  return (
    <SelectTrigger chip label={t('dates')} text={text} value={chosen}>
      {(close) => (
        <DatesDialog
          dates={chosen ?? daysUpTo(today, RECENT_DAYS)}
          onChange={onChange}
          onClose={close}
        />
      )}
    </SelectTrigger>
  );
}
