import calendar from '@iconify-icons/mdi/calendar-outline';
import * as field from '@prumo/core/contracts/fields';
import { dayFirst } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Dialog } from '../modals/Dialog';
import { MonthCalendar } from './MonthCalendar';
import { TextInput, type TextInputProps } from './TextInput';

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

/** Typed day first, or picked. The value is `YYYY-MM-DD`, or the bare text while it is unfinished. */
export function DateInput({ value, onChange, ...props }: TextInputProps) {
  const t = useTexts(commonTexts);
  const [picking, setPicking] = useState(false);
  const date = value && ISO_DATE.test(value) ? value : undefined;
  return (
    <>
      <TextInput
        {...props}
        mask="date"
        placeholder={t('datePlaceholder')}
        value={date ? dayFirst(date) : value}
        onChange={(text) => onChange(text.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$2-$1'))}
        action={{ icon: calendar, label: t('openCalendar'), onPress: () => setPicking(true) }}
      />
      {picking && (
        <Dialog bare title={props.label} maxWidth={360} onClose={() => setPicking(false)}>
          <MonthCalendar
            date={field.distantDate.safeParse(date).data}
            onPick={(picked) => {
              onChange(picked);
              setPicking(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

export const TimeOfDayInput = (props: TextInputProps) => (
  <TextInput mask="time" placeholder="00:00" {...props} />
);
