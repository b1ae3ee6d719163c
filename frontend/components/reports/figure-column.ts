import type { Language } from '@prumo/core/contracts/language';
import { figures, type Figure, type FigureUnit } from '@prumo/core/rules/reports/figures';
import type { Tone } from '../../constants/theme';
import { toneOfBalance } from '../hours/Balance';

export interface FigureColumn<Key extends string = string> {
  key: Key;
  name: string;
  unit: FigureUnit;
  /** For a figure that asks for attention whenever it is not zero. */
  alert?: Tone;
}

export interface PersonFigures {
  employeeId: string;
  name: string;
  caption: string;
  figures: Partial<Record<string, number | null>>;
}

export const figureAlerts: Partial<Record<string, Tone>> = {
  absentDays: 'danger',
  dueMin: 'danger',
  expiringSoonMin: 'warning',
  incompleteDays: 'warning',
  lateDays: 'warning',
  warnings: 'warning',
} satisfies Partial<Record<Figure, Tone>>;

export const columnOf = (key: Figure, language: Language): FigureColumn<Figure> => ({
  key,
  name: figures[key].name[language],
  unit: figures[key].unit,
  alert: figureAlerts[key],
});

export function toneOf({ unit, alert }: FigureColumn, value: number | null | undefined) {
  if (!value) return undefined;
  return unit === 'balance' ? toneOfBalance(value) : alert;
}

/** Zeros are left out of a table so that the rest stands out. A rate of zero is news. */
export const isBlank = ({ unit }: FigureColumn, value: number | null | undefined) =>
  value == null || (value === 0 && unit !== 'ratio');
