import type { Language } from '../../contracts/language';
import { formatDuration } from '../../time/minutes';
import type { Minutes } from '../../time/units';
import { isCountedItem, payItemName, payItemsAmong, type PayTotals } from '../payroll/pay-items';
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

/** Every pay item of a period: those lines, the counts of days, and what the bank paid or deducted. */
export function payLinesOf(totals: DayTotals, pay: PayTotals, language: Language) {
  const lines = payrollLinesOf(totals, language).map(
    ({ label, minutes }): [label: string, value: string] => [label, formatDuration(minutes)],
  );
  for (const item of payItemsAmong(Object.keys(pay))) {
    const [name, amount] = [payItemName(item, language), pay[item]];
    if (amount && isCountedItem(item)) lines.push([name, String(amount)]);
    if (amount && item.startsWith('bank')) lines.push([name, formatDuration(amount)]);
  }
  return lines;
}
