import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { ChipChoices } from '../../../choices/ChipChoices';
import { asField } from '../../../forms/asField';
import { DurationInput } from '../../../inputs/DurationInput';
import type { InputProps } from '../../../inputs/InputFrame';
import { type ShiftForm } from './shift-form';

const DaysField = asField(ChipChoices<number>);

/** An empty field is not null, which would make the shift one with fixed times again. */
const HoursField = asField(({ onChange, ...props }: InputProps<number | null>) => (
  <DurationInput {...props} onChange={(minutes) => onChange(minutes ?? NaN)} />
));

export const DailyHoursField = ({ form }: { form: ShiftForm }) => (
  <HoursField form={form} name="dailyMin" label={useTexts(shiftTexts)('dailyMin')} />
);

export function HoursOnlyWeek({ form }: { form: ShiftForm }) {
  const t = useTexts(shiftTexts);
  const format = useFormat();
  return (
    <>
      <DailyHoursField form={form} />
      <DaysField
        form={form}
        name="weekDays"
        label={t('workingDays')}
        options={MONDAY_FIRST.map((value) => ({ value, label: format.weekday(value) }))}
      />
    </>
  );
}
