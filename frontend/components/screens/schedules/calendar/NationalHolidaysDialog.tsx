import {
  addNationalHolidays,
  optionalHolidays,
  type OptionalHoliday,
} from '@prumo/core/contracts/schedules/holidays';
import { useState } from 'react';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useTexts } from '../../../../hooks/useTexts';
import { holidayTexts } from '../../../../locales/schedules/calendar';
import { notify } from '../../../../stores/notices';
import { Checkbox } from '../../../choices/Toggles';
import { Stack } from '../../../layouts/Stack';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';

export function NationalHolidaysDialog({ year, onClose }: { year: number; onClose: () => void }) {
  const t = useTexts(holidayTexts);
  const fill = useApiMutation(addNationalHolidays);
  const [ticked, setTicked] = useState<Partial<Record<OptionalHoliday, boolean>>>({});

  async function add() {
    const optional = optionalHolidays.filter((holiday) => ticked[holiday]);
    const { added, inClosedPeriods } = await fill.mutateAsync({ body: { year, optional } });
    const outcome = t('added', { count: added.length });
    const names = inClosedPeriods.map(({ name }) => name).join(', ');
    if (names) notify(`${outcome} ${t('leftOut', { names })}`, 'danger');
    else notify(outcome);
  }

  return (
    <ConfirmDialog
      title={t('fillTitle', { year })}
      text={t('fillText')}
      confirmLabel={t('fillAction')}
      onConfirm={add}
      onClose={onClose}
    >
      <Stack gap={0}>
        {optionalHolidays.map((holiday) => (
          <Checkbox
            key={holiday}
            label={t(holiday)}
            value={ticked[holiday]}
            onChange={(value) => setTicked({ ...ticked, [holiday]: value })}
          />
        ))}
      </Stack>
    </ConfirmDialog>
  );
}
