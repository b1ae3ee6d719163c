import { isOnLeave } from '../../schedules/dated-plans';
import type { DayDuty } from '../../schedules/shift-definition';
import type { DayInput } from './measure-day';

/** The work that was agreed for a day off, unless a leave has since taken the whole day. */
export const extraWorkOf = (input: DayInput): DayDuty | null =>
  input.plan.extra && !isOnLeave(input, input.plan.date) ? input.plan.extra : null;

/**
 * The day as the person is to attend it, for saying when to punch. Never for a balance: extra work
 * is all credit, and missing it costs nothing.
 */
export function asAttended(input: DayInput): DayInput {
  const extra = extraWorkOf(input);
  if (!extra) return input;
  const { times, dailyMin = null } = extra;
  return {
    ...input,
    plan: { ...input.plan, times, dailyMin, spans: input.plan.presence, holiday: [] },
  };
}
