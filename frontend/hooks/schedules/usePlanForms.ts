import {
  createSwap,
  dayOffDraft,
  planChangeDraft,
  putPlanChange,
  removePlanChange,
  swapDraft,
  type DatePlan,
} from '@prumo/core/contracts/schedules/plan-changes';
import { planTexts } from '../../locales/schedules/plans';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

/** One form for each kind of one-date change, so that switching between them loses nothing. */
export function usePlanForms(
  { employeeId, date, times, usualTimes }: DatePlan,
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

  return {
    times: useSchemaForm({
      schema: planChangeDraft,
      defaultValues: { times: times ?? usualTimes, reason: '' },
      onSubmit: (body) => change.mutateAsync({ params, body }).then(finish('changed')),
    }),
    off: useSchemaForm({
      schema: dayOffDraft,
      defaultValues: { reason: '' },
      onSubmit: ({ reason }) =>
        change.mutateAsync({ params, body: { times: null, reason } }).then(finish('changed')),
    }),
    swap: useSchemaForm({
      schema: swapDraft,
      defaultValues: { employeeId, date, otherEmployeeId: '', otherDate: '', reason: '' },
      onSubmit: (body) => swap.mutateAsync({ body }).then(finish('swapped')),
    }),
    restore: useSchemaForm({
      schema: removePlanChange.body,
      defaultValues: { reason: '' },
      onSubmit: (body) => remove.mutateAsync({ params, body }).then(finish('restored')),
    }),
  };
}
