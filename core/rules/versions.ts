import type { LocalDate } from '../time/units';

/** A value that holds from its date until the next version's. */
export interface Version<Value> {
  effectiveFrom: LocalDate;
  value: Value;
}

/** `versions` are in date order. The first also covers all earlier dates. */
export function valueOn<Value>(versions: readonly Version<Value>[], date: LocalDate): Value {
  return versions.reduce((current, next) => (next.effectiveFrom <= date ? next : current)).value;
}

/**
 * Applies a change from a date on, and leaves every earlier date as it was. Versions that were
 * already scheduled for later take the change too, so that they do not undo it.
 */
export function changeFrom<Value>(
  versions: readonly Version<Value>[],
  effectiveFrom: LocalDate,
  change: (value: Value) => Value,
): Version<Value>[] {
  const affected = [
    { effectiveFrom, value: valueOn(versions, effectiveFrom) },
    ...versions.filter((version) => version.effectiveFrom > effectiveFrom),
  ];
  return [
    ...versions.filter((version) => version.effectiveFrom < effectiveFrom),
    ...affected.map((version) => ({ ...version, value: change(version.value) })),
  ];
}
