import type { DatedPlan } from '@prumo/core/rules/schedules/shift-definition';
import { formatDuty, formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { planTexts } from '../../locales/schedules/plans';
import { useTexts } from '../useTexts';

/** A day's plan in words, with its extra work and time on call. */
export function usePlanText() {
  const t = useTexts(planTexts);
  return (plan: DatedPlan) => {
    const [extra, onCall] = [plan.extra && formatDuty(plan.extra), formatOnCall(plan)];
    const duty = extra ? t('extraDuty', { times: extra }) : (formatDuty(plan) ?? t('off'));
    return onCall ? `${duty} · ${t('onCallDuty', { times: onCall })}` : duty;
  };
}
