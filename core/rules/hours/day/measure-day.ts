import type { Zone } from '../../../time/units';
import type { WorkParameters } from '../../agreements/parameters';
import { countTime, type CountedTime } from '../night';
import type { DayPlan } from '../plan/day-plan';
import { isTwelveByThirtySix } from '../plan/shift-times';
import { lengthOf, type Span } from '../spans';
import type { ApprovedAbsence, CountedPunch } from '../timesheet';
import { applyLeave, leaveMinutes, leaveWindowsOf } from './leave';
import { marksOf, workedSpansOf } from './marks';

export interface DayInput {
  zone: Zone;
  plan: DayPlan;
  /** The workday's own punches, in order, with seconds cut off. */
  punches: readonly CountedPunch[];
  absences: readonly ApprovedAbsence[];
  parameters: WorkParameters;
}

/** An untracked night is shown, but its premium is not ours to send to payroll. */
function byTheClock(spans: readonly Span[]): CountedTime {
  const clockMin = lengthOf(spans);
  return { clockMin, nightMin: 0, countedMin: clockMin };
}

/** What was planned, what was let off and what was worked, before any of it is judged. */
export function measureDay({ zone, plan, punches, absences, parameters }: DayInput) {
  const { toleranceMin } = parameters;
  const runsOn = !(plan.shift && isTwelveByThirtySix(plan.shift));
  const nightRule = { zone, runsOn, graceMin: toleranceMin };
  const count = (spans: readonly Span[]) => countTime(spans, nightRule).countedMin;

  const windows = leaveWindowsOf(plan, absences, zone);
  const onLeave = windows.flatMap(({ spans }) => spans);
  const marks = marksOf(plan, punches, onLeave, toleranceMin);
  const workedSpans = workedSpansOf(marks);
  const { due, leaves } = applyLeave(plan.spans, windows, workedSpans, count);
  const plannedMin = count(plan.spans);
  const excusedMin = leaveMinutes(leaves, 'excuse');
  const unpaidMin = leaveMinutes(leaves, 'unpaid');
  const bankLeaveMin = leaveMinutes(leaves, 'debit_bank');
  return {
    marks,
    workedSpans,
    worked: plan.kind === 'untracked' ? byTheClock(workedSpans) : countTime(workedSpans, nightRule),
    due,
    /** The time that the person had to be at work for. */
    dueMin: plannedMin - excusedMin - unpaidMin - bankLeaveMin,
    leaves,
    plannedMin,
    excusedMin,
    unpaidMin,
    bankLeaveMin,
  };
}

export type MeasuredDay = ReturnType<typeof measureDay>;
