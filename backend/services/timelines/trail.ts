import { isDeepStrictEqual } from 'node:util';
import type { RevisedPeriod } from '@prumo/core/contracts/timelines/timelines';
import { recordOf } from '@prumo/core/record-of';
import { linesOf } from '@prumo/core/rules/timelines/lines';
import { partsChanged } from '@prumo/core/rules/timelines/timeline';
import type { Difference, Parts, Shape } from '@prumo/core/rules/timelines/timeline';
import { addDays, LATEST_DATE } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { fieldChanges } from '../change-log/write';

type Namer = (parts: Parts) => Parts;

/** Tells each difference, and makes one period of neighbours that are told alike. */
function periodsOf<Value, Told>(
  differences: Difference<Value>[],
  tell: (one: Difference<Value>) => Told,
) {
  const periods: (DateRange & { told: Told })[] = [];
  for (const difference of differences) {
    const { from, to } = difference;
    const [told, last] = [tell(difference), periods.at(-1)];
    if (last?.to === addDays(from, -1) && isDeepStrictEqual(last.told, told)) last.to = to;
    else periods.push({ from, to, told });
  }
  return periods.map(({ from, to, told }) => ({
    from,
    to: to === LATEST_DATE ? null : to,
    ...told,
  }));
}

/** By field, as the log and its readers know a record. */
export const loggedPeriods = <Value>(differences: Difference<Value>[], named: Namer) =>
  periodsOf(differences, (difference) => {
    const [before, after] = [named(difference.before as Parts), named(difference.after as Parts)];
    const unset: Parts = recordOf(Object.keys({ ...before, ...after }), () => null);
    return { changes: fieldChanges({ ...unset, ...before }, { ...unset, ...after }) };
  });

export const revisedPeriods = <Value>(
  shape: Shape<Value>,
  differences: Difference<Value>[],
  named: Namer,
): RevisedPeriod[] =>
  periodsOf(differences, ({ before, after }) => ({
    lines: linesOf(
      named(partsChanged(shape, before, after)),
      named(shape.split(before)),
      named(shape.split(after)),
    ),
  }));
