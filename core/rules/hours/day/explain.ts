import { localTimeOf } from '../../../time/zone';
import { countTime } from '../night';
import type { DayExplanation, Destinations } from '../settled-day';
import { edgesOf } from '../spans';
import { bankLimitOf, whyDeducted } from './destinations';
import { extraWorkOf } from './extra-work';
import type { DayInput, MeasuredDay } from './measure-day';

function explainNight({ worked, workedSpans, nightRule }: MeasuredDay): DayExplanation['night'] {
  const { nightStart, nightEnd, nightReduced } = nightRule.rules;
  const inWindowMin = countTime(workedSpans, { ...nightRule, runsOn: 'never' }).nightMin;
  return { nightStart, nightEnd, nightReduced, ranOn: worked.nightMin > inWindowMin };
}

/** Keeps the steps and the rules that a day's figures came from. */
export function explain(
  input: DayInput,
  measured: MeasuredDay,
  { verdict, distances }: Pick<DayExplanation, 'verdict' | 'distances'>,
  sent: Destinations,
): DayExplanation {
  const { rules, agreementId, usesBank } = input.terms;
  const explanation: DayExplanation = {
    agreementId,
    dueTimes: edgesOf(measured.due).map((at) => localTimeOf(at, input.zone)),
    verdict,
    distances,
    toleranceMin: rules.toleranceMin,
    dailyToleranceMin: rules.dailyToleranceMin,
    clockMin: measured.worked.clockMin,
    leaves: measured.leaves,
    bankLimitMin: usesBank ? bankLimitOf(measured) : null,
  };
  const holidayMin = measured.plannedMin - measured.excusedMin - measured.expectedMin;
  const deductedMin = sent.payrollDeficitMin + sent.payrollAbsenceMin;
  const cause = deductedMin > measured.unpaidMin + measured.unexcusedMin && whyDeducted(input);
  const extraWork = extraWorkOf(input);
  if (rules.bankCapMin !== null) explanation.bankCapMin = rules.bankCapMin;
  if (measured.worked.nightMin > 0) explanation.night = explainNight(measured);
  if (measured.paidPauses.length > 0) explanation.paidPauses = measured.paidPauses;
  if (holidayMin > 0) explanation.holidayMin = holidayMin;
  if (extraWork) explanation.extraWork = extraWork;
  if (cause) explanation.deductedBecause = cause;
  return explanation;
}
