import { isDeepStrictEqual } from 'node:util';
import { changeFrom, valueOn, type Version } from '@prumo/core/rules/versions';
import type { LocalDate } from '@prumo/core/time/units';
import type { Column, SQL, Table } from 'drizzle-orm';
import { subquery } from '../../data/subquery';
import { fieldChanges } from './write';

/**
 * Edits a dated record from a date on. Later versions take only the fields that differ on that
 * date, so that saving a whole form does not undo a change that was scheduled before.
 */
export function revise<Value extends object, Given>(
  versions: Version<Value>[],
  from: LocalDate,
  given: Given,
  merge: (value: Value, given: Given | Partial<Value>) => Value,
) {
  const before = valueOn(versions, from);
  const changes = fieldChanges(before, merge(before, given));
  const differing = Object.fromEntries(
    Object.entries(changes).map(([name, { to }]) => [name, to]),
  ) as Partial<Value>;
  return {
    changes,
    changed: Object.keys(changes).length > 0,
    versions: changeFrom(versions, from, (value) => merge(value, differing)).filter(
      ({ value }, index, all) => !isDeepStrictEqual(value, all[index - 1]?.value),
    ),
  };
}

export const nextChangeAfter = (
  date: LocalDate,
  versions: Table & { effectiveFrom: Column },
  ofRecord: SQL,
) =>
  subquery<string | null>`select min(${versions.effectiveFrom})::text from ${versions}
    where ${ofRecord} and ${versions.effectiveFrom} > ${date}`;
