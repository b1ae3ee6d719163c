import { isDeepStrictEqual } from 'node:util';
import type { FieldChanges } from '@prumo/core/contracts/change-log/change-log';
import type { MessageCode } from '@prumo/core/contracts/messages/index';
import { Refusal } from '@prumo/core/contracts/refusal';
import { changeFrom, valueOn, type Version } from '@prumo/core/rules/versions';
import type { LocalDate } from '@prumo/core/time/units';
import type { Column, SQL, Table } from 'drizzle-orm';
import { subquery } from '../../data/subquery';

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
  const after = merge(before, given);
  const names = (Object.keys({ ...before, ...after }) as (keyof Value)[]).filter(
    (name) => !isDeepStrictEqual(before[name], after[name]),
  );
  // A field that the edit removes is here too, as undefined.
  const differing = Object.fromEntries(names.map((name) => [name, after[name]])) as Partial<Value>;
  const changes: FieldChanges = Object.fromEntries(
    names.map((name) => [name, { from: before[name] ?? null, to: after[name] ?? null }]),
  );
  return {
    changes,
    changed: names.length > 0,
    versions: changeFrom(versions, from, (value) => merge(value, differing)).filter(
      ({ value }, index, all) => !isDeepStrictEqual(value, all[index - 1]?.value),
    ),
  };
}

/** Refuses, at its field, the first fault of a record from a date on. */
export function assertPossible<Value>(
  versions: Version<Value>[],
  from: LocalDate,
  faultsOf: (value: Value, date: LocalDate) => { code: MessageCode; field: string }[],
) {
  const later = versions.map(({ effectiveFrom }) => effectiveFrom).filter((date) => date > from);
  for (const date of [from, ...later]) {
    const [fault] = faultsOf(valueOn(versions, date), date);
    if (!fault) continue;
    throw new Refusal(date > from ? 'clashes_with_later_change' : fault.code, {
      field: fault.field,
      date,
    });
  }
}

export const nextChangeAfter = (
  date: LocalDate,
  versions: Table & { effectiveFrom: Column },
  ofRecord: SQL,
) =>
  subquery<string | null>`select min(${versions.effectiveFrom})::text from ${versions}
    where ${ofRecord} and ${versions.effectiveFrom} > ${date}`;
