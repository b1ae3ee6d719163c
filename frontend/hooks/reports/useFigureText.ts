import type { FigureUnit } from '@prumo/core/rules/reports/figures';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useFormat } from '../useFormat';

export const NO_FIGURE = '–';

export function useFigureText() {
  const format = useFormat();
  return (value: number | null | undefined, unit: FigureUnit): string => {
    if (value == null) return NO_FIGURE;
    if (unit === 'minutes') return formatDuration(value);
    if (unit === 'balance') return formatBalance(value);
    return unit === 'ratio' ? `${format.number(value * 100, 1)}%` : format.number(value);
  };
}
