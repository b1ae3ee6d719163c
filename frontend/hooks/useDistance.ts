import { useFormat } from './useFormat';

/** Writes metres as `85 m` or `2,1 km`. */
export function useDistance() {
  const { number } = useFormat();
  return (metres: number) =>
    metres < 1000 ? `${number(metres)}\u00a0m` : `${number(metres / 1000, 1)}\u00a0km`;
}
