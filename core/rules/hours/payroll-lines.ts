import type { Language } from '../../contracts/language';
import type { Minutes } from '../../time/units';
import { payItemName } from '../payroll/pay-items';
import { payrollFigures, type DayTotals } from './totals';

type PayrollFigure = (typeof payrollFigures)[number];

const deductionNames = {
  pt: { payrollDeficitMin: 'Horas a descontar', payrollAbsenceMin: 'Faltas a descontar' },
  en: { payrollDeficitMin: 'Hours to deduct', payrollAbsenceMin: 'Absences to deduct' },
};

export const payrollFigureNames = (language: Language): Record<PayrollFigure, string> => ({
  payrollNightMin: payItemName('night', language),
  missingBreakMin: payItemName('missingBreak', language),
  missingRestMin: payItemName('missingRest', language),
  onCallMin: payItemName('onCall', language),
  ...deductionNames[language],
});

/** What some days send to payroll, in words: the same on the mirror, its PDF and a final statement. */
export function payrollLinesOf(
  totals: Pick<DayTotals, PayrollFigure | 'rates'>,
  language: Language,
): { label: string; minutes: Minutes }[] {
  const names = payrollFigureNames(language);
  return [
    ...totals.rates.flatMap(({ percent, payrollDayMin, payrollNightMin }) => [
      { label: payItemName(`overtime${percent}`, language), minutes: payrollDayMin },
      { label: payItemName(`nightOvertime${percent}`, language), minutes: payrollNightMin },
    ]),
    ...payrollFigures.map((figure) => ({ label: names[figure], minutes: totals[figure] })),
  ].filter(({ minutes }) => minutes > 0);
}
