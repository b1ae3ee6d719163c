import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { chunk } from 'es-toolkit/array/chunk';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { dryRun } from '../../data/dry-run';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { changesMadeIn, type MadeChange } from '../hours/change-hours';
import { effectBetween } from './compare';
import { readFigures, REST_OF_WEEK_DAYS, type Measured, type PersonHours } from './figures';

/** Settling holds these people's hours, and their own screens wait until it is undone. */
const PEOPLE_AT_ONCE = 200;

const MOST_DAYS_TO_COME = 366;

/** Every date that settling can change, and the days to come up to the last one that is named. */
function rangeOf(days: MadeChange['days'], { today }: Actor) {
  const from = days.map((changed) => changed.from).reduce(earlierOf);
  const last = days.map((changed) => changed.to ?? changed.from).reduce(laterOf, today);
  return {
    from: addDays(from, -REST_OF_WEEK_DAYS),
    to: earlierOf(last, addDays(laterOf(from, today), MOST_DAYS_TO_COME)),
  };
}

const peopleOf = (changes: MadeChange[]) => [
  ...new Set(changes.flatMap(({ employeeIds }) => employeeIds)),
];

/** Company by company, since a transfer changes hours in two. */
async function measure(
  changes: MadeChange[],
  read: (actor: Actor, ids: string[], measured: Measured) => Promise<PersonHours[]>,
) {
  const withDays = peopleOf(changes).length === 1;
  const figures: PersonHours[] = [];
  for (const { actor } of uniqBy(changes, (change) => change.actor.companyId)) {
    const own = changes.filter((change) => change.actor.companyId === actor.companyId);
    const range = rangeOf(
      own.flatMap(({ days }) => days),
      actor,
    );
    for (const some of chunk(peopleOf(own), PEOPLE_AT_ONCE)) {
      figures.push(...(await read(actor, some, { range, withDays })));
    }
  }
  return figures;
}

/**
 * Runs a use case as saving would, reads the hours of everyone whom it sent through `changeHours`,
 * undoes it, and reads them again. So a preview refuses and counts exactly as saving does.
 */
export async function preview<Answer>(
  context: Context,
  change: (context: Context) => Answer | Promise<Answer>,
) {
  const { answer, changes, after } = await dryRun(context.db, async (db, tx) => {
    const answer = await change({ ...context, db, punchDb: db });
    const changes = changesMadeIn(tx);
    const after = await measure(changes, (actor, ids, measured) =>
      dryRun(db, (db) => readFigures(db, actor, ids, measured)),
    );
    return { answer, changes, after };
  });
  const before = await measure(changes, (actor, ids, measured) =>
    readFigures(context.db, actor, ids, measured),
  );
  return { ...answer, effect: effectBetween(before, after) };
}
