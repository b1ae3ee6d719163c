import type { FigureUnit } from '@prumo/core/rules/reports/figures';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useFormat } from '../useFormat';

export const NO_FIGURE = '–';

export function useFigureText() {
  const format = useFormat();
  const withThousands = (time: string) =>
    time.replace(/\d{4,}/, (hours) => format.number(Number(hours)));
  return (value: number | null | undefined, unit: FigureUnit): string => {
    if (value == null) return NO_FIGURE;
    if (unit === 'minutes') return withThousands(formatDuration(value));
    if (unit === 'balance') return withThousands(formatBalance(value));
    return unit === 'ratio' ? `${format.number(value * 100, 1)}%` : format.number(value);
  };
}
