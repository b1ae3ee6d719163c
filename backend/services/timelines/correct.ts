import type { LocalDate } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { datedChanges } from '../../models/timelines';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { lockTimelines } from './add';
import { namerOf, type DatedKind } from './kind';
import { reviseTimelines } from './revise';
import { revisedPeriods } from './trail';

export const findChange = async (db: Queryable, { companyId }: Actor, id: string) =>
  foundOrDenied(
    await db
      .select()
      .from(datedChanges)
      .where(and(eq(datedChanges.id, id), eq(datedChanges.companyId, companyId))),
  );

export interface Correction {
  /** Without a new date, the change is cancelled. */
  effectiveFrom?: LocalDate;
  reason?: string | null;
}

/** Gives the use case that re-dates or cancels one change of a kind of record. */
export const correctorOf =
  <Value>(kind: DatedKind<Value>) =>
  (
    context: Context,
    actor: Actor,
    { id, recordId }: { id: string; recordId: string },
    { effectiveFrom, reason }: Correction,
  ) =>
    hoursTransaction(context, actor, async (tx) => {
      const timeline = foundOrDenied(await lockTimelines(tx, actor, kind, [recordId]));
      const removed = foundOrDenied(timeline.changes.filter((change) => change.id === id));
      if (effectiveFrom === removed.effectiveFrom) return { periods: [] };
      const added = effectiveFrom
        ? { id, effectiveFrom, parts: removed.parts, authorName: actor.name }
        : undefined;
      const differences = await reviseTimelines(
        tx,
        actor,
        kind,
        [{ timeline, added, removed }],
        reason,
      );
      return { periods: revisedPeriods(kind.shape, differences, await namerOf(tx, actor, kind)) };
    });
