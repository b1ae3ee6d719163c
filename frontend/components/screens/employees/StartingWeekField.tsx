import { shiftEndpoints } from '@prumo/core/contracts/schedules/shifts';
import { daysOffInWeekOf, startingAt } from '@prumo/core/rules/schedules/rotation';
import { useController, useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { rotationTexts } from '../../../locales/schedules/rotation';
import { Select } from '../../choices/Select';
import type { SectionProps } from './employee-form';

/** Only for a shift whose days off rotate. */
export function StartingWeekField({ form: { control } }: Pick<SectionProps, 'form'>) {
  const t = useTexts(rotationTexts);
  const [{ shortWeekday }, today] = [useFormat(), useCurrentDate()];
  const { field } = useController({ control, name: 'startingWeek' });
  const id = useWatch({ control, name: 'shiftId' }) ?? '';
  const rotation = useApiQuery(shiftEndpoints.get, { params: { id } }, { enabled: id !== '' }).data
    ?.rotation;
  if (!rotation) return null;
  const options = rotation.daysOff.map((_, index) => {
    const days = daysOffInWeekOf(startingAt(rotation, index + 1), today).map(shortWeekday);
    return {
      value: String(index + 1),
      label: t('week', { week: index + 1 }),
      description: t('offThisWeek', { days: days.join(', ') || '—' }),
    };
  });
  return (
    <Select
      label={t('startingWeek')}
      options={options}
      value={String(field.value ?? 1)}
      onChange={(week) => field.onChange(Number(week))}
    />
  );
}
