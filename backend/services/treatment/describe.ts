import { keyOfDay } from '@prumo/core/contracts/treatment/treatment';
import type { DayToTreat, PersonsDay } from '@prumo/core/contracts/treatment/treatment';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { problems, uncoveredMinOf } from '@prumo/core/rules/treatment/problems';
import { suggestFix } from '@prumo/core/rules/treatment/suggestion';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Queryable } from '../../data/database';
import type { Actor } from '../actor';
import type { Settled } from '../hours/settled-days';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { ownersOf } from '../schedules/people';
import { loadDays, loadStandings } from './day-facts';
import { daysWithProblems } from './find-problems';

const around = ({ employeeId, date }: PersonsDay) =>
  [-1, 0, 1].map((days) => ({ employeeId, date: addDays(date, days) }));

export const withNeighbours = (days: PersonsDay[]) => uniqBy(days.flatMap(around), keyOfDay);

const figuresOf = (day: SettledDay | undefined) => ({
  times: day?.times ?? null,
  plannedMin: day?.plannedMin ?? 0,
  marks: day?.marks ?? [],
  balanceMin: day?.balanceMin ?? 0,
  warnings: day?.warnings ?? [],
  uncoveredMin: day ? uncoveredMinOf(day) : 0,
  debitsBank: !day?.explanation.deductedBecause,
});

/** By `keyOfDay`. */
async function loadProblems(db: Settled, actor: Actor, days: PersonsDay[]) {
  const dates = days.map(({ date }) => date);
  const search = { days, from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  const found = daysWithProblems(db, actor, ownersOf(days), search);
  const rows = await db.with(found).select().from(found);
  return new Map(rows.map((row) => [keyOfDay(row), row.problems]));
}

/** The grid's rows of these days as they stand, with or without a problem. The caller checks access. */
export async function readRows(
  unsettled: Queryable,
  actor: Actor,
  wanted: PersonsDay[],
): Promise<DayToTreat[]> {
  if (wanted.length === 0) return [];
  const db = await ensureSettled(unsettled, actor, ownersOf(wanted));
  const [found, stored, standings] = await Promise.all([
    loadProblems(db, actor, wanted),
    loadDays(db, withNeighbours(wanted)),
    loadStandings(db, actor, wanted),
  ]);
  return wanted.flatMap((one) => {
    const standing = standings.get(keyOfDay(one));
    if (!standing) return [];
    const { isReviewable, hasPendingRequest, askedAt, ...named } = standing;
    const [eve, day, next] = around(one).map((near) => stored.get(keyOfDay(near)));
    const own = problems.filter((problem) => found.get(keyOfDay(one))?.includes(problem));
    const request = hasPendingRequest ? 'pending_request' : null;
    const heldBy = isReviewable ? request : 'own_hours';
    return {
      ...named,
      ...figuresOf(day),
      problems: own,
      suggestion: heldBy ? null : suggestFix(own, { eve, day, next }, actor.zone),
      heldBy,
      askedAt: askedAt && new Date(askedAt).toISOString(),
    };
  });
}
