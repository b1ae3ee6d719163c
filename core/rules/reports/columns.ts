import type { Language } from '../../contracts/language';
import { percentText, type RateTotal } from '../hours/rates';
import { figures, type Figure, type Figures, type FigureUnit } from './figures';
import { reportOutlines, type ReportKind } from './kinds';

type RatedFigures = Figures & { rates?: RateTotal[] };

export interface ReportColumn {
  key: string;
  name: string;
  unit: FigureUnit;
  valueIn: (row: RatedFigures) => number | null | undefined;
}

type RateFigure = Exclude<keyof RateTotal, 'percent'>;

/** The columns by rate that follow a figure, and break it down. */
const breakdowns: Partial<Record<Figure, [RateFigure, Record<Language, string>][]>> = {
  overtimeMin: [['overtimeMin', { pt: 'Extras', en: 'Overtime' }]],
  payrollOvertimeMin: [
    ['payrollDayMin', { pt: 'Para a folha', en: 'To payroll' }],
    ['payrollNightMin', { pt: 'Noturnas para a folha', en: 'Night to payroll' }],
  ],
};

/** A report's columns, on screen and in a spreadsheet. A rate has one when anybody has hours at it. */
export function reportColumnsOf(
  { kind, totals: { rates = [] } }: { kind: ReportKind; totals: RatedFigures },
  language: Language,
): ReportColumn[] {
  const byRate = (figure: Figure) =>
    (breakdowns[figure] ?? []).flatMap(([part, name]) =>
      rates
        .filter((rate) => rate[part] > 0)
        .map(({ percent }): ReportColumn => ({
          key: `${part} ${percent}`,
          name: `${name[language]} ${percentText(percent, language)}`,
          unit: 'minutes',
          valueIn: (row) => row.rates?.find((rate) => rate.percent === percent)?.[part] ?? 0,
        })),
    );
  return reportOutlines[kind].columns.flatMap((key): ReportColumn[] => [
    { key, name: figures[key].name[language], unit: figures[key].unit, valueIn: (row) => row[key] },
    ...byRate(key),
  ]);
}
