import { linesOf } from '@prumo/core/rules/timelines/lines';
import { stepsOf, versionsAfter } from '@prumo/core/rules/timelines/timeline';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { datedChanges } from '../../models/timelines';
import type { Actor } from '../actor';
import { namerOf, type DatedKind } from './kind';

/** Those of these records that the actor may reach, each with its changes and what they give. */
export async function loadTimelines<Value>(
  db: Queryable,
  actor: Actor,
  kind: DatedKind<Value>,
  ids: string[],
) {
  const records = await kind.find(db, actor, ids);
  const stored = await db
    .select()
    .from(datedChanges)
    .where(isAnyOf(datedChanges.recordId, ids))
    .orderBy(datedChanges.position);
  const byRecord = groupBy(stored, ({ recordId }) => recordId);
  return records.map((record) => {
    const changes = byRecord[record.id] ?? [];
    return { ...record, changes, versions: versionsAfter(kind.shape, record.first, changes) };
  });
}

export type Timeline<Value> = Awaited<ReturnType<typeof loadTimelines<Value>>>[number];

export async function readTimeline<Value>(
  db: Queryable,
  actor: Actor,
  kind: DatedKind<Value>,
  id: string,
) {
  const { first, changes } = foundOrDenied(await loadTimelines(db, actor, kind, [id]));
  const named = await namerOf(db, actor, kind);
  const partsOf = (value: Value) => named(kind.shape.split(value));
  return {
    first: linesOf(partsOf(first), {}, partsOf(first)),
    changes: stepsOf(kind.shape, first, changes).map(({ change, before, after }) => ({
      ...change,
      lines: linesOf(named(change.parts), partsOf(before), partsOf(after)),
    })),
  };
}
