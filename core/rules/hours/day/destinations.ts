import type { Minutes } from '../../../time/units';
import type { Destinations, SettledDay } from '../settled-day';

type Figures = Pick<
  SettledDay,
  'balanceMin' | 'workedMin' | 'plannedMin' | 'unpaidMin' | 'overtimeClass'
>;

export const NOWHERE: Destinations = {
  bankMin: 0,
  payrollOvertime50Min: 0,
  payrollOvertime100Min: 0,
  payrollDeficitMin: 0,
  payrollAbsenceMin: 0,
};

/** Sends each minute of a finished day's balance to the bank or to payroll, never to both. */
export function destinationsOf(day: Figures, bankLimitMin: Minutes | null): Destinations {
  // Unpaid leave always goes to payroll, so extra work on the same day does not hide it.
  const restMin = day.balanceMin + day.unpaidMin;
  const pastLimitMin = bankLimitMin === null ? restMin : day.workedMin - bankLimitMin;
  const paidMin = Math.max(0, Math.min(restMin, pastLimitMin));
  const bankMin = bankLimitMin === null ? 0 : restMin - paidMin;
  const deductedMin = bankMin + paidMin - day.balanceMin;
  const wholeDay = deductedMin === day.plannedMin;
  return {
    bankMin,
    payrollOvertime50Min: day.overtimeClass === 50 ? paidMin : 0,
    payrollOvertime100Min: day.overtimeClass === 100 ? paidMin : 0,
    payrollDeficitMin: wholeDay ? 0 : deductedMin,
    payrollAbsenceMin: wholeDay ? deductedMin : 0,
  };
}
