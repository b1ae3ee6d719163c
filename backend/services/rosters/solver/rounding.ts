import type { Highs } from 'highs';

const TOLERANCE = 1e-6;

const isWhole = (value: number) => Math.abs(value - Math.round(value)) < TOLERANCE;

/**
 * Solves with part days allowed, which no roster can beat, then rounds them one by one while the
 * goal stays as good: what comes out is proven best. It costs a fraction of the full search, whose
 * code a fresh thread would also have to compile. Null where only that search can tell.
 */
export function solveByRounding(highs: Highs, program: string, names: string[], seconds: number) {
  return highs.withModel({ format: 'lp', data: program }, (model) => {
    // The limit counts all the runs of a model together.
    model.options.set({ output_flag: false, presolve: 'off', time_limit: seconds });
    model.clearIntegrality();
    const columns = names.map((name) => ({ name, index: model.getColByName(name) }));
    const least = () =>
      model.run().modelStatus === highs.constants.modelStatus.optimal
        ? Math.ceil(model.getObjectiveValue() - TOLERANCE)
        : Infinity;
    const reached = least();
    if (reached === Infinity) return null;

    const holdsWith = (index: number, value: number) => {
      model.changeColBounds(index, value, value);
      return least() <= reached;
    };
    for (;;) {
      const { colValue } = model.getSolution();
      const valueOf = ({ index }: { index: number }) => colValue[index] ?? 0;
      const split = columns.find((column) => !isWhole(valueOf(column)));
      if (!split) {
        const chosen = columns.filter((column) => valueOf(column) > 0.5);
        return { chosen: new Set(chosen.map(({ name }) => name)), reached, proven: true };
      }
      const nearest = Math.round(valueOf(split));
      if (!holdsWith(split.index, nearest) && !holdsWith(split.index, 1 - nearest)) return null;
    }
  });
}
