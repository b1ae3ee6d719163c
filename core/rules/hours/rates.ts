import { sumBy } from 'es-toolkit/math/sumBy';
import type { Language } from '../../contracts/language';
import type { Minutes } from '../../time/units';
import type { OvertimePart } from './settled-day';

/** The overtime at one rate. What goes to payroll by day and by night are separate items. */
export interface RateTotal {
  percent: number;
  overtimeMin: Minutes;
  payrollDayMin: Minutes;
  payrollNightMin: Minutes;
}

/** Each once, lowest first. */
export const percentsIn = (rated: readonly { percent: number }[]): number[] =>
  [...new Set(rated.map(({ percent }) => percent))].sort((a, b) => a - b);

export const percentText = (percent: number, language: Language): string =>
  `${language === 'pt' ? String(percent).replace('.', ',') : percent}%`;

export type RatedOvertime = Pick<OvertimePart, 'percent' | 'to' | 'minutes' | 'nightMin'>;

export const ratesOf = (parts: readonly RatedOvertime[]): RateTotal[] =>
  percentsIn(parts).map((percent) => {
    const own = parts.filter((part) => part.percent === percent);
    const paid = own.filter(({ to }) => to === 'payroll');
    return {
      percent,
      overtimeMin: sumBy(own, ({ minutes }) => minutes),
      payrollDayMin: sumBy(paid, ({ minutes, nightMin }) => minutes - nightMin),
      payrollNightMin: sumBy(paid, ({ nightMin }) => nightMin),
    };
  });
