import { useLayoutEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Segments } from '../../../choices/Segments';
import { Switch } from '../../../choices/Toggles';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { DateField, NumberField, SwitchField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { Stack } from '../../../layouts/Stack';
import { DayTimesFields } from './DayTimesFields';
import { DailyHoursField, HoursOnlyWeek } from './HoursOnlyFields';
import { RotationFields } from './RotationFields';
import {
  patternValuesOf,
  presetNames,
  presetsFrom,
  replacePattern,
  withHoursOnly,
  withTimes,
  typedTimesOf,
  type ShiftForm,
  type ShiftValues,
} from './shift-form';
import { WeekFields } from './WeekFields';

const USUAL_DAY_MIN = 480;

function CycleFields({ form }: { form: ShiftForm }) {
  const t = useTexts(shiftTexts);
  const [workDays = 0, restDays = 0] = useWatch({
    control: form.control,
    name: ['cycle.workDays', 'cycle.restDays'],
  });
  const ordinaryByLaw = workDays === 1 && restDays === 1;

  // Someone who turns the 12x36 preset into a 4x2 must not lose the holiday pay by an oversight.
  const followed = useRef(ordinaryByLaw);
  const { setValue } = form;
  useLayoutEffect(() => {
    if (followed.current !== ordinaryByLaw) setValue('cycle.holidaysAreOrdinary', ordinaryByLaw);
    followed.current = ordinaryByLaw;
  }, [ordinaryByLaw, setValue]);

  return (
    <>
      <Grid minColumnWidth={130}>
        <NumberField form={form} name="cycle.workDays" label={t('workDays')} />
        <NumberField form={form} name="cycle.restDays" label={t('restDays')} />
      </Grid>
      <DateField form={form} name="cycle.startsOn" label={t('startsOn')} hint={t('startsOnHint')} />
      <SwitchField
        form={form}
        name="cycle.holidaysAreOrdinary"
        label={t('holidaysAreOrdinary')}
        hint={t('holidaysAreOrdinaryHint')}
      />
    </>
  );
}

export function PatternFields({ form }: { form: ShiftForm }) {
  const t = useTexts(shiftTexts);
  const presets = presetsFrom(useCurrentDate());
  const repeats = useWatch({ control: form.control, name: 'cycle' }) ? 'cyclic' : 'weekly';
  const dailyMin = useWatch({ control: form.control, name: 'dailyMin' });
  const isHoursOnly = dailyMin != null;
  /** What was typed under each choice, for when the person switches back. */
  const typed = useRef<Partial<Record<typeof repeats, ShiftValues>>>({});

  function switchTo(next: typeof repeats) {
    typed.current[repeats] = structuredClone(form.getValues());
    const preset = next === 'weekly' ? presets.eightHours : presets.twelveByDay;
    const values = typed.current[next] ?? patternValuesOf(preset);
    replacePattern(form, isHoursOnly ? withHoursOnly(values, dailyMin) : values);
  }

  function setHoursOnly(on: boolean) {
    const values = structuredClone(form.getValues());
    const before = typed.current[repeats];
    typed.current[repeats] = values;
    const timed =
      before?.dailyMin === null ? before : withTimes(values, typedTimesOf(presets.eightHours));
    replacePattern(form, on ? withHoursOnly(values, USUAL_DAY_MIN) : timed);
  }
  const [Day, Week] = isHoursOnly ? [DailyHoursField, HoursOnlyWeek] : [DayTimesFields, WeekFields];

  return (
    <>
      <Stack gap={6}>
        <Text tone="neutral">{t('presets')}</Text>
        <Grid minColumnWidth={150} gap={8}>
          {presetNames.map((name) => (
            <Button
              key={name}
              mode="tonal"
              label={t(`preset.${name}`)}
              onPress={() => replacePattern(form, patternValuesOf(presets[name]))}
            />
          ))}
        </Grid>
      </Stack>
      <FormSection legend={t('times')}>
        <Segments
          label={t('repeats')}
          hint={isHoursOnly ? undefined : t('timesHint')}
          value={repeats}
          onChange={switchTo}
          options={[
            { value: 'weekly', label: t('weekly') },
            { value: 'cyclic', label: t('cyclic') },
          ]}
        />
        {repeats === 'cyclic' && <Day form={form} />}
        {repeats === 'cyclic' ? <CycleFields form={form} /> : <Week form={form} />}
        <Switch
          label={t('hoursOnly')}
          hint={t('hoursOnlyHint')}
          value={isHoursOnly}
          onChange={setHoursOnly}
        />
        {repeats === 'weekly' && <RotationFields form={form} />}
      </FormSection>
    </>
  );
}
