import {
  createSwap,
  dayOffDraft,
  planChangeDraft,
  putPlanChange,
  removePlanChange,
  swapDraft,
  type DatePlan,
} from '@prumo/core/contracts/schedules/plan-changes';
import { problem } from '@prumo/core/contracts/refusal';
import { useState } from 'react';
import { planTexts } from '../../locales/schedules/plans';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

/** One form for each kind of one-date change, so that switching between them loses nothing. */
export function usePlanForms(
  { employeeId, date, kind, times, extra, onCall, usualTimes, isOwedDayOff }: DatePlan,
  onDone: () => void,
) {
  const t = useTexts(planTexts);
  const change = useApiMutation(putPlanChange);
  const swap = useApiMutation(createSwap);
  const remove = useApiMutation(removePlanChange);
  const params = { id: employeeId, date };
  const finish = (outcome: 'changed' | 'swapped' | 'restored') => () => {
    notify(t(outcome));
    onDone();
  };
  const [restDayWork, setRestDayWork] = useState<'extra' | 'moved'>('extra');
  const isSettledBy = (newDayOff?: string | null) => restDayWork === 'extra' || Boolean(newDayOff);
  const dayOff = { times: null, onCall, worksHoliday: kind === 'holiday' };

  const forms = {
    times: useSchemaForm({
      schema: planChangeDraft.refine(
        ({ dayOffMovedTo }) => !isOwedDayOff || isSettledBy(dayOffMovedTo),
        problem('required', 'dayOffMovedTo'),
      ),
      defaultValues: {
        ...dayOff,
        times: times ?? extra?.times ?? usualTimes,
        dayOffMovedTo: '',
        reason: '',
      },
      onSubmit: (body) => change.mutateAsync({ params, body }).then(finish('changed')),
    }),
    off: useSchemaForm({
      schema: dayOffDraft,
      defaultValues: { reason: '' },
      onSubmit: ({ reason }) =>
        change.mutateAsync({ params, body: { ...dayOff, reason } }).then(finish('changed')),
    }),
    swap: useSchemaForm({
      schema: swapDraft.refine(
        ({ otherDate }) => isSettledBy(otherDate),
        problem('required', 'otherDate'),
      ),
      defaultValues: { employeeId, date, otherEmployeeId: '', otherDate: '', reason: '' },
      onSubmit: (body) => swap.mutateAsync({ body }).then(finish('swapped')),
    }),
    restore: useSchemaForm({
      schema: removePlanChange.body,
      defaultValues: { reason: '' },
      onSubmit: (body) => remove.mutateAsync({ params, body }).then(finish('restored')),
    }),
  };

  function chooseRestDayWork(choice: typeof restDayWork) {
    setRestDayWork(choice);
    if (choice === 'moved') return;
    forms.times.setValue('dayOffMovedTo', '');
    forms.swap.setValue('otherDate', '');
  }

  return { ...forms, dayOff, restDayWork, chooseRestDayWork };
}

export type PlanForms = ReturnType<typeof usePlanForms>;
