import type { HoursEffect } from '@prumo/core/contracts/previews/effect';
import { LOOKBACK_DAYS } from '@prumo/core/rules/hours/day/warnings';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { addDays, daysBetween, earlierOf, laterOf, mondayOf } from '@prumo/core/time/calendar';
import { chunk } from 'es-toolkit/array/chunk';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { noop } from 'es-toolkit/function/noop';
import pLimit from 'p-limit';
import { dryRun } from '../../data/dry-run';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { changesMadeIn, type MadeChange } from '../hours/change-hours';
import { effectBetween, joinEffects } from './compare';
import { readFigures, type MeasuredGroup } from './figures';

/** Bounds the days held in memory. */
const DAYS_AT_ONCE = 6000;

/** Most of a range of many years is before anyone started, and costs nothing. */
const FEWEST_PEOPLE_AT_ONCE = 15;

const MOST_DAYS_TO_COME = 366;

/**
 * Every date that settling can change, and the days to come up to the last one that is named. A day
 * bears on its whole week: on which days are rest days, and on whether the rest is paid.
 */
function rangeOf(days: MadeChange['days'], { today }: Actor) {
  const from = days.map((changed) => changed.from).reduce(earlierOf);
  const last = days.map((changed) => changed.to ?? changed.from).reduce(laterOf, today);
  return {
    from: mondayOf(addDays(from, -WORKDAY_REACH.after)),
    to: earlierOf(last, addDays(laterOf(from, today), MOST_DAYS_TO_COME)),
  };
}

const peopleOf = (changes: MadeChange[]) => [
  ...new Set(changes.flatMap(({ employeeIds }) => employeeIds)),
];

/** Company by company, since a transfer changes hours in two. */
function groupsOf(changes: MadeChange[]): MeasuredGroup[] {
  const withDays = peopleOf(changes).length === 1;
  return uniqBy(changes, ({ actor }) => actor.companyId).flatMap(({ actor }) => {
    const own = changes.filter((change) => change.actor.companyId === actor.companyId);
    const range = rangeOf(
      own.flatMap(({ days }) => days),
      actor,
    );
    const daysEach = daysBetween(range.from, range.to) + LOOKBACK_DAYS;
    const size = Math.max(FEWEST_PEOPLE_AT_ONCE, Math.ceil(DAYS_AT_ONCE / daysEach));
    return chunk(peopleOf(own), size).map((ids) => ({ actor, ids, range, withDays }));
  });
}

/**
 * Runs a use case as saving would, reads the hours of everyone whom it sent through `changeHours`,
 * with the change and without, and undoes it. So a preview refuses and counts exactly as saving does.
 */
export async function preview<Answer>(
  context: Context,
  change: (context: Context) => Answer | Promise<Answer>,
) {
  const inTurn = pLimit(1);
  const effects: Promise<HoursEffect>[] = [];
  const answer = await dryRun(context.db, async (db, tx) => {
    const answer = await change({ ...context, db, punchDb: db, personDb: db });
    for (const group of groupsOf(changesMadeIn(tx))) {
      const after = await dryRun(db, (db) => readFigures(db, group));
      // At once, or punches made meanwhile would pass for the effect. It may wait for this
      // transaction's locks, so it is awaited only afterwards.
      const effect = inTurn(async () => effectBetween(await readFigures(context.db, group), after));
      effect.catch(noop);
      effects.push(effect);
    }
    return answer;
  }).finally(() => Promise.allSettled(effects));
  return { ...answer, effect: joinEffects(await Promise.all(effects)) };
}
