import { sumBy } from 'es-toolkit/math/sumBy';
import type { Instant } from '../../../time/units';
import { expiryOf } from '../bank/expiry';
import { hasBalance } from '../plan/day-plan';
import { workdayEndsAt } from '../plan/workdays';
import type { RunningTotals } from '../running-totals';
import type { SettledDay } from '../settled-day';
import { lengthOf, without } from '../spans';
import { NOWHERE, destinationsOf, plainNightOf } from './destinations';
import { explain } from './explain';
import { looksInverted } from './inversion';
import { byTheClock, measureDay, type DayInput } from './measure-day';
import { followsSixWorkdays, missingBreakOf, restShortfallOf } from './rests';
import { isTolerated, judgeTolerance, latenessOf } from './tolerance';
import { warningsOf } from './warnings';

const NOTHING_SO_FAR: RunningTotals = { bankMin: 0, month: [] };
const NO_TIME = byTheClock([]);

/** How far the day has come, and its balance. */
function judgeDay(input: DayInput, now: Instant) {
  const { plan, punches, terms, zone } = input;
  const endsAt = workdayEndsAt(plan, punches, zone);
  const provisional = now < endsAt;
  const paired = punches.length % 2 === 0;
  const incomplete = !paired && !provisional && plan.kind !== 'untracked';
  const balanced = hasBalance(plan.kind) && paired && (punches.length > 0 || !provisional);

  const measured = measureDay(input);
  // With a punch missing, what looks like night work may be the break.
  if (incomplete) measured.worked = byTheClock(measured.workedSpans);
  const tolerance = judgeTolerance(plan, measured, terms.rules);
  const judgedMin = isTolerated(tolerance.verdict)
    ? measured.dueMin + measured.holidayWorkMin
    : measured.worked.countedMin;
  const balanceMin = balanced ? judgedMin - measured.expectedMin : 0;
  const final = balanced && !provisional;
  return { endsAt, provisional, incomplete, final, measured, tolerance, judgedMin, balanceMin };
}

/**
 * The one calculation behind Home, the mirror, the bank, reports and exports. `earlier` are the days
 * just before, oldest first. They and `totals` bear on pay and warnings, never on the balance.
 */
export function settleDay(
  input: DayInput,
  now: Instant,
  earlier: readonly SettledDay[] = [],
  totals = NOTHING_SO_FAR,
): SettledDay {
  const { plan, punches } = input;
  const { rules } = input.terms;
  const judged = judgeDay(input, now);
  const { measured, final, provisional, incomplete, balanceMin } = judged;
  const { marks, worked, workedSpans, expectedMin, bankLeaveMin } = measured;

  const isSeventhDay = plan.ordinaryKind === 'rest' && followsSixWorkdays(earlier);
  const sent = final
    ? destinationsOf(input, measured, balanceMin, { totals, isSeventhDay })
    : NOWHERE;
  const explanation = explain(input, measured, judged.tolerance, sent);
  const overtimeMin = sumBy(sent.overtime, ({ minutes }) => minutes);
  const absenceMin = final && punches.length === 0 ? expectedMin - bankLeaveMin : 0;
  const isRestKnown = final && !earlier.at(-1)?.incomplete;
  const lateness = latenessOf(measured.dueToArriveAt, incomplete ? undefined : marks[0], rules);
  const plainNight = plainNightOf(provisional ? NO_TIME : worked, sent.overtime);

  // Field by field, since spreading into so large an object takes a fifth of the whole calculation.
  const day: SettledDay = {
    date: plan.date,
    kind: plan.kind,
    shiftId: plan.shiftId,
    times: plan.times,
    breakMode: plan.shift?.breakMode ?? 'fixed',
    planChanged: plan.planChanged,
    holidayName: plan.holidayName,
    marks,
    endsAt: judged.endsAt,
    provisional,
    incomplete,
    inverted: final && looksInverted(plan, measured, earlier),
    absent: absenceMin > 0,
    plannedMin: measured.plannedMin,
    excusedMin: measured.excusedMin,
    expectedMin,
    workedMin: worked.countedMin,
    nightMin: worked.nightMin,
    balanceMin,
    overtimeMin,
    deficitMin: final ? overtimeMin - balanceMin : 0,
    absenceMin,
    unpaidMin: measured.unpaidMin,
    unexcusedMin: measured.unexcusedMin,
    bankLeaveMin,
    missingBreakMin: final ? missingBreakOf(measured, judged.judgedMin, rules) : 0,
    missingRestMin: isRestKnown ? restShortfallOf({ marks, explanation }, earlier) : 0,
    onCallMin:
      final && plan.onCall.length > 0
        ? lengthOf(without(plan.onCall, [...plan.spans, ...workedSpans, ...input.workedNearby]))
        : 0,
    bankExpiresOn: overtimeMin > sent.payrollOvertimeMin ? expiryOf(plan.date, rules) : null,
    warnings: [],
    explanation,
    lateMin: lateness.lateMin,
    latePunchId: lateness.latePunchId,
    payrollNightMin: plainNight.payrollNightMin,
    payrollNightCountedMin: plainNight.payrollNightCountedMin,
    overtime: sent.overtime,
    bankMin: sent.bankMin,
    offsetsRestCredit: sent.offsetsRestCredit,
    payrollOvertimeMin: sent.payrollOvertimeMin,
    payrollDeficitMin: sent.payrollDeficitMin,
    payrollAbsenceMin: sent.payrollAbsenceMin,
    losesRest: sent.losesRest,
  };
  if (hasBalance(plan.kind)) day.warnings = warningsOf({ day, input, measured, earlier });
  return day;
}
