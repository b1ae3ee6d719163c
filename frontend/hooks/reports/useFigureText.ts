import { figureText, type FigureUnit } from '@prumo/core/rules/reports/figures';
import { useFormat } from '../useFormat';

export function useFigureText() {
  const { number } = useFormat();
  return (value: number | null | undefined, unit: FigureUnit) => figureText(value, unit, number);
}
