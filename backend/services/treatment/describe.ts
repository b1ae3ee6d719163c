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

/** The grid's rows for days whose problems are known. */
export async function describeDays(
  db: Settled,
  actor: Actor,
  found: (PersonsDay & Pick<DayToTreat, 'problems'>)[],
): Promise<DayToTreat[]> {
  const stored = await loadDays(db, withNeighbours(found));
  const standings = await loadStandings(db, actor, found);
  return found.flatMap((one) => {
    const standing = standings.get(keyOfDay(one));
    if (!standing) return [];
    const { isReviewable, hasPendingRequest, askedAt, ...named } = standing;
    const [eve, day, next] = around(one).map((near) => stored.get(keyOfDay(near)));
    const request = hasPendingRequest ? 'pending_request' : null;
    const heldBy = isReviewable ? request : 'own_hours';
    return {
      ...named,
      ...figuresOf(day),
      problems: problems.filter((problem) => one.problems.includes(problem)),
      suggestion: heldBy ? null : suggestFix(one.problems, { eve, day, next }, actor.zone),
      heldBy,
      askedAt: askedAt && new Date(askedAt).toISOString(),
    };
  });
}

/** The rows of these days as they stand, with or without a problem. The caller checks access. */
export async function readRows(unsettled: Queryable, actor: Actor, wanted: PersonsDay[]) {
  const ids = ownersOf(wanted);
  const dates = wanted.map(({ date }) => date);
  const range = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  const db = await ensureSettled(unsettled, actor, ids);
  const found = daysWithProblems(db, actor, ids, range);
  const rows = await db.with(found).select().from(found);
  const problemsOf = new Map(rows.map((row) => [keyOfDay(row), row.problems]));
  return describeDays(
    db,
    actor,
    wanted.map((day) => ({ ...day, problems: problemsOf.get(keyOfDay(day)) ?? [] })),
  );
}
