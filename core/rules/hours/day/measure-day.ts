import type { Zone } from '../../../time/units';
import type { Terms } from '../../agreements/terms';
import { countTime, countWithin, nightRuleOf, type CountedTime } from '../night';
import type { DayPlan } from '../plan/day-plan';
import { lengthOf, without, type Span } from '../spans';
import type { ApprovedAbsence, CountedPunch, Timesheet } from '../timesheet';
import { applyLeave, applyLeaveToHours, leaveMinutes, leaveWindowsOf } from './leave';
import { marksOf, paidPausesOf, withoutPaidPauses, workedSpansOf } from './marks';

export interface DayInput {
  zone: Zone;
  plan: DayPlan;
  /** The workday's own punches, in order, with seconds cut off. */
  punches: readonly CountedPunch[];
  absences: readonly ApprovedAbsence[];
  terms: Terms;
  person: Pick<Timesheet, 'birthDate' | 'sex'>;
  /** Worked up to and including this date; zero unless it is a worked Sunday. */
  sundaysInARow: number;
  /** On a day on call, the work of the workdays on either side. */
  workedNearby: readonly Span[];
}

/** For a night whose premium is not ours to send to payroll. */
export function byTheClock(spans: readonly Span[]): CountedTime {
  const clockMin = lengthOf(spans);
  return { clockMin, night: [], nightMin: 0, countedMin: clockMin };
}

/** What was planned, what was let off and what was worked, before any of it is judged. */
export function measureDay({ zone, plan, punches, absences, terms: { rules } }: DayInput) {
  const nightRule = nightRuleOf(rules, plan.shift, zone);
  const count = (spans: readonly Span[]) => countTime(spans, nightRule).countedMin;

  const windows = leaveWindowsOf(plan, absences, zone);
  const marks = marksOf(plan, punches, windows, rules.toleranceMin);
  const paidPauses = paidPausesOf(plan, marks, rules);
  const countedMarks = withoutPaidPauses(marks, paidPauses);
  const punchedSpans = workedSpansOf(marks);
  const workedSpans = paidPauses.length > 0 ? workedSpansOf(countedMarks) : punchedSpans;
  const worked =
    plan.kind === 'untracked' ? byTheClock(workedSpans) : countTime(workedSpans, nightRule);

  // A holiday lets off whoever is not rostered on it, and all work on it is extra.
  const holiday = plan.worksHoliday && punches.length === 0 ? [] : plan.holiday;
  const holidayWorkMin = countWithin(workedSpans, holiday, nightRule);
  const asked = without(plan.spans, without(holiday, workedSpans));
  const plannedMin = plan.dailyMin ?? count(plan.spans);
  const hoursAsked = plan.kind === 'holiday' && holiday.length > 0 ? 0 : plannedMin;
  const askedMin = plan.dailyMin === null && holiday.length > 0 ? count(asked) : hoursAsked;

  const { due, leaves } =
    plan.dailyMin === null
      ? applyLeave(asked, windows, workedSpans, count)
      : applyLeaveToHours(askedMin - worked.countedMin + holidayWorkMin, windows, workedSpans);
  const excusedMin = leaveMinutes(leaves, 'excuse');
  const unpaidMin = leaveMinutes(leaves, 'unpaid');
  const unexcusedMin = leaveMinutes(leaves, 'unexcused');
  const bankLeaveMin = leaveMinutes(leaves, 'debit_bank');
  const awayMin = unpaidMin + unexcusedMin + bankLeaveMin;
  const dueMin = Math.max(
    0,
    askedMin - excusedMin - awayMin - countWithin(due, holiday, nightRule),
  );
  const notLetOff = windows.reduce(
    (rest, { effect, spans }) => (effect === 'unexcused' ? rest : without(rest, spans)),
    plan.worksHoliday ? plan.spans : asked,
  );
  return {
    nightRule,
    marks,
    paidPauses,
    countedMarks,
    /** Paid pauses break these, and not `workedSpans`. */
    punchedSpans,
    workedSpans,
    worked,
    holidayWorkMin,
    due,
    /** The time outside a holiday that the person had to be at work for. */
    dueMin,
    dueToArriveAt: notLetOff[0]?.start,
    leaves,
    plannedMin,
    expectedMin: dueMin + awayMin,
    excusedMin,
    unpaidMin,
    unexcusedMin,
    bankLeaveMin,
  };
}

export type MeasuredDay = ReturnType<typeof measureDay>;
