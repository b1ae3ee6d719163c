import copy from '@iconify-icons/mdi/content-copy';
import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Checkbox } from '../../../choices/Toggles';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { useErrorText } from '../../../forms/asField';
import { InputFrame } from '../../../inputs/InputFrame';
import { Row, Stack } from '../../../layouts/Stack';
import { DayTimesFields } from './DayTimesFields';
import { typedTimesOf, type ShiftForm } from './shift-form';

interface RowProps {
  dayName: string;
  off: boolean;
  onToggle: () => void;
  children: ReactNode;
}

function WeekdayRow({ dayName, off, onToggle, children }: RowProps) {
  const t = useTexts(shiftTexts);
  return (
    <Row
      wrap
      role="group"
      aria-label={dayName}
      align="flex-end"
      style={{ columnGap: 20, rowGap: 0 }}
    >
      <Row style={{ flexGrow: 1, flexBasis: 230 }}>
        <Text fill variant="titleMedium" tone={off ? 'neutral' : undefined}>
          {dayName}
        </Text>
        <Checkbox label={t('dayOff')} value={off} onChange={onToggle} />
      </Row>
      <View style={{ flexGrow: 99, flexBasis: 290 }}>{children}</View>
    </Row>
  );
}

/** Monday to Sunday, each with its four times or a day off. */
export function WeekFields({ form }: { form: ShiftForm }) {
  const t = useTexts(shiftTexts);
  const format = useFormat();
  const { fields, insert, remove, replace } = useFieldArray({
    control: form.control,
    name: 'weekdayTimes',
  });
  const weekDays = useController({ control: form.control, name: 'weekDays' });
  const worked = fields.map(({ weekday }) => weekday);
  const firstTimes = () => typedTimesOf(form.getValues('weekdayTimes')?.[0] ?? form.getValues());

  function toggle(weekday: number) {
    const next = MONDAY_FIRST.filter((day) => worked.includes(day) !== (day === weekday));
    if (worked.includes(weekday)) remove(worked.indexOf(weekday));
    else insert(next.indexOf(weekday), { ...firstTimes(), weekday }, { shouldFocus: false });
    weekDays.field.onChange(next);
  }

  return (
    <InputFrame error={useErrorText(weekDays.fieldState.error)}>
      {MONDAY_FIRST.map((weekday) => {
        const index = worked.indexOf(weekday);
        const dayName = format.weekday(weekday);
        return (
          <Stack key={weekday} gap={index < 0 ? 4 : 10}>
            <WeekdayRow dayName={dayName} off={index < 0} onToggle={() => toggle(weekday)}>
              {index >= 0 && (
                <DayTimesFields
                  key={fields[index]?.id}
                  form={form}
                  prefix={`weekdayTimes.${index}.`}
                  dayName={dayName}
                />
              )}
            </WeekdayRow>
            {index === 0 && worked.length > 1 && (
              <Button
                mode="text"
                icon={copy}
                label={t('copyDay')}
                onPress={() => replace(worked.map((day) => ({ ...firstTimes(), weekday: day })))}
                style={{ alignSelf: 'flex-end', marginVertical: -6 }}
              />
            )}
            {weekday !== MONDAY_FIRST.at(-1) && <Divider />}
          </Stack>
        );
      })}
    </InputFrame>
  );
}
