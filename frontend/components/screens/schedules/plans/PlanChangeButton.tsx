import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import { getPlan } from '@prumo/core/contracts/schedules/plan-changes';
import type { LocalDate } from '@prumo/core/time/units';
import { useState } from 'react';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useTexts } from '../../../../hooks/useTexts';
import { planTexts } from '../../../../locales/schedules/plans';
import { Button } from '../../../common/Button';
import { PlanChangeDialog } from './PlanChangeDialog';

interface Props {
  employeeId: string;
  date: LocalDate;
}

/** Absent on holidays and vacations, which come before a one-date change. */
export function PlanChangeButton({ employeeId, date }: Props) {
  const t = useTexts(planTexts);
  const [open, setOpen] = useState(false);
  const { data: plan } = useApiQuery(getPlan, { params: { id: employeeId, date } });
  if (plan?.kind !== 'work' && plan?.kind !== 'rest' && plan?.kind !== 'free') return null;
  return (
    <>
      <Button mode="outlined" icon={calendarEdit} label={t('open')} onPress={() => setOpen(true)} />
      {open && <PlanChangeDialog plan={plan} onClose={() => setOpen(false)} />}
    </>
  );
}
