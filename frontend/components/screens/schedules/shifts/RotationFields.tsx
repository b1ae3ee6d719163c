import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import { ROTATION_WEEKS } from '@prumo/core/rules/schedules/rotation';
import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import { mondayOf } from '@prumo/core/time/calendar';
import { useWatch } from 'react-hook-form';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { rotationTexts } from '../../../../locales/schedules/rotation';
import { FilterChip } from '../../../choices/FilterChip';
import { Switch } from '../../../choices/Toggles';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { DateField } from '../../../forms/fields';
import { Row, Stack } from '../../../layouts/Stack';
import type { ShiftForm, ShiftValues } from './shift-form';

interface WeekProps {
  label: string;
  weekDays: number[];
  daysOff: number[];
  onChange: (daysOff: number[]) => void;
}

function WeekChips({ label, weekDays, daysOff, onChange }: WeekProps) {
  const { shortWeekday } = useFormat();
  const days = MONDAY_FIRST.filter((day) => weekDays.includes(day));
  return (
    <Stack gap={0} role="group" aria-label={label}>
      <Text variant="titleSmall">{label}</Text>
      <Row wrap style={{ rowGap: 0 }}>
        {days.map((day) => (
          <FilterChip
            key={day}
            label={shortWeekday(day)}
            selected={daysOff.includes(day)}
            onPress={() =>
              onChange(days.filter((each) => daysOff.includes(each) !== (each === day)))
            }
          />
        ))}
      </Row>
    </Stack>
  );
}

export function RotationFields({ form }: { form: ShiftForm }) {
  const t = useTexts(rotationTexts);
  const today = useCurrentDate();
  const [rotation, weekDays = []] = useWatch({
    control: form.control,
    name: ['rotation', 'weekDays'],
  });
  const set = (value: ShiftValues['rotation']) =>
    form.setValue('rotation', value, { shouldDirty: true });
  const setWeeks = (daysOff: number[][]) =>
    set({ startsOn: rotation?.startsOn ?? mondayOf(today), daysOff });
  const weeks = rotation?.daysOff ?? [];
  return (
    <>
      <Switch
        label={t('rotates')}
        hint={t(weeks.length > 0 ? 'rotatingHint' : 'rotatesHint')}
        value={weeks.length > 0}
        onChange={(on) => (on ? setWeeks([[], []]) : set(null))}
      />
      {weeks.map((daysOff, week) => (
        <WeekChips
          key={week}
          label={t('daysOffIn', { week: week + 1 })}
          weekDays={weekDays}
          daysOff={daysOff}
          onChange={(chosen) =>
            setWeeks(weeks.map((days, index) => (index === week ? chosen : days)))
          }
        />
      ))}
      {weeks.length > 0 && (
        <>
          <Row wrap>
            <Button
              repeats
              mode="text"
              icon={plus}
              label={t('addWeek')}
              disabled={weeks.length >= ROTATION_WEEKS.max}
              onPress={() => setWeeks([...weeks, []])}
            />
            <Button
              repeats
              mode="text"
              icon={minus}
              label={t('removeWeek')}
              disabled={weeks.length <= ROTATION_WEEKS.min}
              onPress={() => setWeeks(weeks.slice(0, -1))}
            />
          </Row>
          <DateField
            form={form}
            name="rotation.startsOn"
            label={t('startsOn')}
            hint={t('startsOnHint')}
          />
        </>
      )}
    </>
  );
}
