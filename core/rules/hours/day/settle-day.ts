import type { Instant } from '../../../time/units';
import { localTimeOf } from '../../../time/zone';
import { expiryOf } from '../bank/movements';
import { MAX_BANKED_DAY_MIN } from '../legal-limits';
import { hasBalance } from '../plan/day-plan';
import { workdayEndsAt } from '../plan/workdays';
import type { DayExplanation, SettledDay } from '../settled-day';
import { edgesOf, lengthOf } from '../spans';
import { NOWHERE, destinationsOf } from './destinations';
import { measureDay, type DayInput, type MeasuredDay } from './measure-day';
import { judgeTolerance, latenessOf } from './tolerance';
import { missingBreakOf, warningsOf } from './warnings';

function explain({ plan, parameters, zone }: DayInput, measured: MeasuredDay): DayExplanation {
  const dueMarks = edgesOf(measured.due);
  const { verdict, distances } = judgeTolerance(plan, dueMarks, measured.marks, parameters);
  return {
    dueTimes: dueMarks.map((at) => localTimeOf(at, zone)),
    verdict,
    distances,
    toleranceMin: parameters.toleranceMin,
    dailyToleranceMin: parameters.dailyToleranceMin,
    clockMin: measured.worked.clockMin,
    leaves: measured.leaves,
    bankLimitMin: parameters.bankEnabled ? Math.max(MAX_BANKED_DAY_MIN, measured.plannedMin) : null,
  };
}

/**
 * The one calculation behind Home, the mirror, the bank, reports and exports. The figures follow
 * from the explanation, so the two cannot disagree. `earlier` days bear on the warnings only.
 */
export function settleDay(input: DayInput, now: Instant, earlier: SettledDay[] = []): SettledDay {
  const { plan, punches, parameters, zone } = input;
  const measured = measureDay(input);
  const { marks, worked, dueMin, plannedMin, excusedMin, unpaidMin, bankLeaveMin } = measured;
  const explanation = explain(input, measured);
  const tolerated = explanation.verdict === 'within';

  const endsAt = workdayEndsAt(plan, punches, zone);
  const provisional = now < endsAt;
  const paired = punches.length % 2 === 0;
  const balanced = hasBalance(plan.kind) && paired && (punches.length > 0 || !provisional);
  const final = balanced && !provisional;
  const absenceMin = final && punches.length === 0 ? dueMin + unpaidMin : 0;

  const workedMin = worked.countedMin;
  const expectedMin = plannedMin - excusedMin;
  const balanceMin = balanced ? (tolerated ? dueMin : workedMin) - expectedMin : 0;
  const overtimeClass = plan.kind === 'work' ? 50 : 100;
  const figures = { balanceMin, workedMin, plannedMin, unpaidMin, overtimeClass } as const;
  const sent = final ? destinationsOf(figures, explanation.bankLimitMin) : NOWHERE;
  const { lateMin, latePunchId } = latenessOf(measured.due, marks, parameters);
  const judgedClockMin = tolerated ? lengthOf(measured.due) : worked.clockMin;

  const day: SettledDay = {
    date: plan.date,
    kind: plan.kind,
    shiftId: plan.shiftId,
    times: plan.times,
    breakMode: plan.shift?.breakMode ?? 'fixed',
    planChanged: plan.planChanged,
    holidayName: plan.holidayName,
    marks,
    endsAt,
    provisional,
    incomplete: !paired && !provisional && plan.kind !== 'untracked',
    absent: absenceMin > 0,
    plannedMin,
    excusedMin,
    expectedMin,
    workedMin,
    nightMin: worked.nightMin,
    balanceMin,
    overtimeMin: final ? Math.max(0, balanceMin) : 0,
    deficitMin: final ? Math.max(0, -balanceMin) : 0,
    absenceMin,
    unpaidMin,
    bankLeaveMin,
    missingBreakMin: final ? missingBreakOf(measured.workedSpans, judgedClockMin) : 0,
    lateMin,
    latePunchId,
    overtimeClass,
    bankExpiresOn: sent.bankMin > 0 ? expiryOf(plan.date, parameters.bankExpiryMonths) : null,
    warnings: [],
    explanation,
    ...sent,
  };
  if (hasBalance(plan.kind)) day.warnings = warningsOf(day, plan, earlier);
  return day;
}
