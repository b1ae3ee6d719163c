import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import { partsChanged } from '@prumo/core/rules/timelines/timeline';
import { valueOn } from '@prumo/core/rules/versions';
import type { LocalDate } from '@prumo/core/time/units';
import { foundOrDenied } from '../../data/errors';
import type { Actor } from '../actor';
import type { HoursTransaction } from '../hours/change-hours';
import type { DatedKind } from './kind';
import { loadTimelines, type Timeline } from './read';
import { reviseTimelines, type Revision } from './revise';

interface Edit<Value> {
  from: LocalDate;
  /** Given a record as it stands on that date, and its id. */
  edit: (value: Value, id: string) => Value;
  reason?: string | null;
}

export async function lockTimelines<Value>(
  tx: HoursTransaction,
  actor: Actor,
  kind: DatedKind<Value>,
  ids: string[],
) {
  await kind.lock(tx, actor, ids);
  return loadTimelines(tx, actor, kind, ids);
}

/** None when the record is already so on that date. */
function revisionsFor<Value>(
  actor: Actor,
  { shape }: DatedKind<Value>,
  timeline: Timeline<Value>,
  { from, edit }: Edit<Value>,
): Revision<Value>[] {
  const before = valueOn(timeline.versions, from);
  const parts = partsChanged(shape, before, edit(before, timeline.id));
  const added = { id: randomUUID(), effectiveFrom: from, parts, authorName: actor.name };
  return Object.keys(parts).length > 0 ? [{ timeline, added }] : [];
}

/** Changes any number of records from a date on. Returns how many it changed. */
export async function addChanges<Value>(
  tx: HoursTransaction,
  actor: Actor,
  kind: DatedKind<Value>,
  ids: string[],
  change: Edit<Value>,
) {
  const timelines = await lockTimelines(tx, actor, kind, ids);
  const revisions = timelines.flatMap((timeline) => revisionsFor(actor, kind, timeline, change));
  await reviseTimelines(tx, actor, kind, revisions, change.reason);
  return revisions.length;
}

/** As `addChanges`, for one record. Saving a scheduled change again for later would not put it off, so that is refused. */
export async function addChange<Value>(
  tx: HoursTransaction,
  actor: Actor,
  kind: DatedKind<Value>,
  id: string,
  change: Edit<Value>,
) {
  const timeline = foundOrDenied(await lockTimelines(tx, actor, kind, [id]));
  const revisionsOn = (from: LocalDate) => revisionsFor(actor, kind, timeline, { ...change, from });
  const revisions = revisionsOn(change.from);
  if (revisions.length === 0 && revisionsOn(actor.today).length > 0) {
    const date = timeline.versions
      .map(({ effectiveFrom }) => effectiveFrom)
      .find(
        (since) => since > actor.today && since < change.from && revisionsOn(since).length === 0,
      );
    if (date) throw new Refusal('already_scheduled', { field: 'effectiveFrom', date });
  }
  await reviseTimelines(tx, actor, kind, revisions, change.reason);
}
