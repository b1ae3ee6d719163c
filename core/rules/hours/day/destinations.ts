import { sumBy } from 'es-toolkit/math/sumBy';
import type { Minutes } from '../../../time/units';
import { MAX_BANKED_DAY_MIN } from '../legal-limits';
import type { CountedTime } from '../night';
import type { Destinations, OvertimePart, PayrollCause, SettledDay } from '../settled-day';
import { extraTimeOf } from './extra-time';
import type { DayInput, MeasuredDay } from './measure-day';
import { priceOvertime, whyNoBank, type Pricing } from './overtime';

export const NOWHERE: Destinations = {
  overtime: [],
  bankMin: 0,
  offsetsRestCredit: false,
  payrollOvertimeMin: 0,
  payrollDeficitMin: 0,
  payrollAbsenceMin: 0,
  losesRest: false,
};

export const bankLimitOf = ({ plannedMin }: MeasuredDay): Minutes =>
  Math.max(MAX_BANKED_DAY_MIN, plannedMin);

/** Why missed time that no request covers is deducted from pay. Null when the bank takes it. */
export function whyDeducted({ terms, punches }: DayInput): PayrollCause | null {
  const { bankTakesAbsences, bankTakesLateness } = terms.rules;
  const isTaken = punches.length === 0 ? bankTakesAbsences : bankTakesLateness;
  return whyNoBank(terms) ?? (isTaken ? null : 'rule');
}

function chargeShortfall(input: DayInput, measured: MeasuredDay, shortMin: Minutes) {
  const { usesBank, rules } = input.terms;
  const { unpaidMin, unexcusedMin, bankLeaveMin } = measured;
  const timeOffMin = Math.min(shortMin, bankLeaveMin);
  const missedMin = shortMin - timeOffMin;
  const debitMin = (usesBank ? timeOffMin : 0) + (whyDeducted(input) ? 0 : missedMin);
  const deductedMin = unpaidMin + unexcusedMin + shortMin - debitMin;

  const dayMin = measured.expectedMin + measured.excusedMin;
  const wholeDay = deductedMin === dayMin;
  const isUnexcused = unexcusedMin > 0 || (missedMin > 0 && whyDeducted(input) !== null);
  const costsRest = wholeDay
    ? rules.restLostBy !== 'nothing'
    : rules.restLostBy === 'absence_or_lateness';
  return {
    debitMin,
    offsetsRestCredit: debitMin > 0 && timeOffMin === dayMin,
    payrollDeficitMin: wholeDay ? 0 : deductedMin,
    payrollAbsenceMin: wholeDay ? deductedMin : 0,
    losesRest: isUnexcused && costsRest,
  };
}

/** Sends each minute of a finished day's balance to the bank or to payroll, never to both. */
export function destinationsOf(
  input: DayInput,
  measured: MeasuredDay,
  balanceMin: Minutes,
  { totals, isSeventhDay }: Pick<Pricing, 'totals' | 'isSeventhDay'>,
): Destinations {
  const { plan, terms } = input;
  const { holidayWorkMin, unpaidMin, unexcusedMin, worked } = measured;
  if (balanceMin === 0 && holidayWorkMin + unpaidMin + unexcusedMin === 0) return NOWHERE;
  // Holiday work and deducted leave stand by themselves, so the rest of the day hides neither.
  const restMin = balanceMin - holidayWorkMin + unpaidMin + unexcusedMin;
  const overMin = Math.max(0, restMin);
  const pastLimitMin = Math.max(0, worked.countedMin - bankLimitOf(measured));
  const overtime = priceOvertime(extraTimeOf(plan, measured, overMin), {
    totals,
    isSeventhDay,
    date: plan.date,
    terms,
    bankableMin: holidayWorkMin + overMin - pastLimitMin,
  });
  const charged = chargeShortfall(input, measured, overMin - restMin);
  return {
    overtime,
    bankMin: sumBy(overtime, ({ bankMin }) => bankMin) - charged.debitMin,
    offsetsRestCredit: charged.offsetsRestCredit,
    payrollOvertimeMin: sumBy(overtime, ({ to, minutes }) => (to === 'payroll' ? minutes : 0)),
    payrollDeficitMin: charged.payrollDeficitMin,
    payrollAbsenceMin: charged.payrollAbsenceMin,
    losesRest: charged.losesRest,
  };
}

/** Night overtime that is paid is an item of its own, and leaves the night item. */
export function plainNightOf(
  { nightMin, countedMin, clockMin }: CountedTime,
  overtime: readonly OvertimePart[],
): Pick<SettledDay, 'payrollNightMin' | 'payrollNightCountedMin'> {
  const allMin = nightMin + countedMin - clockMin;
  const leftMin = allMin - sumBy(overtime, (part) => (part.to === 'payroll' ? part.nightMin : 0));
  return {
    payrollNightMin: leftMin === 0 ? 0 : Math.round((nightMin * leftMin) / allMin),
    payrollNightCountedMin: leftMin,
  };
}
