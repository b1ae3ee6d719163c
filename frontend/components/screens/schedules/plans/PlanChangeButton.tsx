import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import { getPlan } from '@prumo/core/contracts/schedules/plan-changes';
import { workOf } from '@prumo/core/rules/schedules/dated-plans';
import type { LocalDate } from '@prumo/core/time/units';
import { useState } from 'react';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useTexts } from '../../../../hooks/useTexts';
import { planTexts } from '../../../../locales/schedules/plans';
import { Button } from '../../../common/Button';
import { CoverButton } from '../../../rosters/CoverButton';
import { PlanChangeDialog } from './PlanChangeDialog';

interface Props {
  employeeId: string;
  date: LocalDate;
}

/** Absent on a vacation, which comes before a one-date change. */
export function PlanChangeButton({ employeeId, date }: Props) {
  const t = useTexts(planTexts);
  const today = useCurrentDate();
  const [open, setOpen] = useState(false);
  const { data: plan } = useApiQuery(getPlan, { params: { id: employeeId, date } });
  if (!plan || plan.kind === 'vacation' || plan.kind === 'no_shift') return null;
  return (
    <>
      <Button mode="outlined" icon={calendarEdit} label={t('open')} onPress={() => setOpen(true)} />
      {date >= today && workOf(plan) && <CoverButton gap={{ date, absentId: employeeId }} />}
      {open && <PlanChangeDialog plan={plan} onClose={() => setOpen(false)} />}
    </>
  );
}
