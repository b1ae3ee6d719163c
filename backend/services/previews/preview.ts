import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { chunk } from 'es-toolkit/array/chunk';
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

async function measure(
  actor: Actor,
  changes: MadeChange[],
  read: (ids: string[], measured: Measured) => Promise<PersonHours[]>,
) {
  const ids = [...new Set(changes.flatMap(({ employeeIds }) => employeeIds))];
  if (ids.length === 0) return [];
  const range = rangeOf(
    changes.flatMap(({ days }) => days),
    actor,
  );
  const figures: PersonHours[] = [];
  for (const some of chunk(ids, PEOPLE_AT_ONCE)) {
    figures.push(...(await read(some, { range, withDays: ids.length === 1 })));
  }
  return figures;
}

/**
 * Runs a use case as saving would, reads the hours of everyone whom it sent through `changeHours`,
 * undoes it, and reads them again. So a preview refuses and counts exactly as saving does.
 */
export async function preview<Answer>(
  context: Context,
  actor: Actor,
  change: (context: Context) => Answer | Promise<Answer>,
) {
  const { answer, changes, after } = await dryRun(context.db, async (db, tx) => {
    const answer = await change({ ...context, db, punchDb: db });
    const changes = changesMadeIn(tx).filter(({ companyId }) => companyId === actor.companyId);
    const after = await measure(actor, changes, (ids, measured) =>
      dryRun(db, (db) => readFigures(db, actor, ids, measured)),
    );
    return { answer, changes, after };
  });
  const before = await measure(actor, changes, (ids, measured) =>
    readFigures(context.db, actor, ids, measured),
  );
  return { ...answer, effect: effectBetween(before, after) };
}
