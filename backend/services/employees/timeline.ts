import { trackedRangeOf } from '@prumo/core/rules/hours/plan/tracking';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { firstPunchOn } from '../../data/punch-status';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { readTimesheet } from '../hours/read-timesheets';
import { readTimeline } from '../timelines/read';
import { placementTimeline } from './placements';

/** A first punch's workday is not always its calendar date, so the hour rules are asked. */
async function findTrackingStart(db: Queryable, actor: Actor, id: string) {
  const { punchedOn } = onlyRow(
    await db
      .select({ punchedOn: firstPunchOn(actor.zone) })
      .from(employees)
      .where(eq(employees.id, id)),
  );
  const date = punchedOn ?? actor.today;
  return trackedRangeOf(await readTimesheet(db, actor, id, { from: date, to: date }))?.from ?? null;
}

export const readEmployeeTimeline = async (db: Queryable, actor: Actor, id: string) => ({
  ...(await readTimeline(db, actor, placementTimeline, id)),
  trackedSince: await findTrackingStart(db, actor, id),
});
