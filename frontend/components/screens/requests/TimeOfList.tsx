import { useController } from 'react-hook-form';
import type { RequestForm } from '../../../hooks/requests/useRequestForm';
import { useErrorText } from '../../forms/asField';
import { TimeOfDayInput } from '../../inputs/DateInput';

export const useTimes = ({ control }: RequestForm) => useController({ control, name: 'times' });

interface Props {
  times: ReturnType<typeof useTimes>;
  index: number;
  label: string;
  hint?: string;
}

/** One of the request's times. An error about the whole list stands under the first. */
export function TimeOfList({ times: { field, formState }, index, ...input }: Props) {
  const errors = formState.errors.times;
  const isFirst = index === 0;
  return (
    <TimeOfDayInput
      {...input}
      value={field.value[index]}
      onChange={(time) => field.onChange(Object.assign([...field.value], { [index]: time }))}
      focusRef={isFirst ? field.ref : undefined}
      error={useErrorText(isFirst && errors?.message ? errors : errors?.[index])}
    />
  );
}
