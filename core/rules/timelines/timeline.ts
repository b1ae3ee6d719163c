import { isEqual } from 'es-toolkit/predicate/isEqual';
import { addDays, EARLIEST_DATE, LATEST_DATE } from '../../time/calendar';
import type { DateRange, LocalDate } from '../../time/units';
import { valueOn, type Version } from '../versions';

/** The smallest pieces of a record that can change by themselves, by name. */
export type Parts = Record<string, unknown>;

/** How a kind of record comes apart, and goes back together. */
export interface Shape<Value> {
  split: (value: Value) => Parts;
  join: (parts: Parts) => Value;
}

/** For a record whose every field is a part. */
export const byField = <Value extends object>(): Shape<Value> => ({
  split: (value) => value as Parts,
  join: (parts) => parts as Value,
});

/** It holds only the parts that it changed, so it neither erases nor undoes another. */
export interface DatedChange {
  effectiveFrom: LocalDate;
  parts: Parts;
}

export const partsChanged = <Value>(
  { split }: Shape<Value>,
  before: Value,
  after: Value,
): Parts => {
  const old = split(before);
  return Object.fromEntries(
    Object.entries(split(after)).filter(([name, part]) => !isEqual(old[name], part)),
  );
};

/** Each change, in the order in which they apply, with the record around it. Those of one date keep their order. */
export function stepsOf<Value, Change extends DatedChange>(
  { split, join }: Shape<Value>,
  first: Value,
  changes: readonly Change[],
) {
  let after = first;
  return [...changes]
    .sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom))
    .map((change) => {
      const before = after;
      after = join({ ...split(before), ...change.parts });
      return { change, before, after };
    });
}

/** What the record is on every date. No version repeats the one before it. */
export function versionsAfter<Value>(
  shape: Shape<Value>,
  first: Value,
  changes: readonly DatedChange[],
): Version<Value>[] {
  const byDate = new Map([[EARLIEST_DATE, first]]);
  for (const { change, after } of stepsOf(shape, first, changes))
    byDate.set(change.effectiveFrom, after);
  return [...byDate]
    .map(([effectiveFrom, value]) => ({ effectiveFrom, value }))
    .filter(({ value }, index, all) => !isEqual(value, all[index - 1]?.value));
}

/** The changes that lead from the first version through the others. */
export const changesBetween = <Value>(shape: Shape<Value>, versions: Version<Value>[]) =>
  versions.flatMap(({ effectiveFrom, value }, index): DatedChange[] => {
    const previous = versions[index - 1];
    const parts = previous ? partsChanged(shape, previous.value, value) : {};
    return Object.keys(parts).length > 0 ? [{ effectiveFrom, parts }] : [];
  });

/** Dates on which a record was one thing and becomes another. */
export interface Difference<Value> extends DateRange {
  before: Value;
  after: Value;
}

export function differencesBetween<Value>(
  { split }: Shape<Value>,
  old: Version<Value>[],
  versions: Version<Value>[],
): Difference<Value>[] {
  const dates = [...new Set([...old, ...versions].map((one) => one.effectiveFrom))].sort();
  return dates
    .map((from, index) => {
      const next = dates[index + 1];
      const to = next ? addDays(next, -1) : LATEST_DATE;
      return { from, to, before: valueOn(old, from), after: valueOn(versions, from) };
    })
    .filter(({ before, after }) => !isEqual(split(before), split(after)));
}
