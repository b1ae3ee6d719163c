import { keyOfDay } from '@prumo/core/contracts/treatment/treatment';
import type { StepOutcome, TreatmentStep } from '@prumo/core/contracts/treatment/treatment';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { lockPeople, ownersOf } from '../schedules/people';
import { applyFixes } from './apply-fixes';
import { assertTreatable, reachOwners } from './checks';
import { readRows, withNeighbours } from './describe';
import { exceptRefused } from './except-refused';

/** One transaction: a day that is refused is left out, and any other failure saves nothing. */
export async function treatDaysInStep(
  context: Context,
  actor: Actor,
  step: TreatmentStep,
): Promise<StepOutcome> {
  const { db } = context;
  const withAccess = await reachOwners(db, actor, step.days);
  const waiting = new Map(
    (await readRows(db, actor, step.days)).map((day) => [keyOfDay(day), day]),
  );

  const refused = await hoursTransaction(context, actor, async (tx) => {
    // A repeat that overtakes the first try waits here, and then finds its days done.
    await lockPeople(tx, actor, ownersOf(step.days));
    const done = await tx.select().from(dayTreatments).where(eq(dayTreatments.stepId, step.id));
    for (const day of done) waiting.delete(keyOfDay(day));

    const days = uniqBy(step.days, keyOfDay).flatMap(({ fix, version, ...chosen }) => {
      const day = waiting.get(keyOfDay(chosen));
      return day ? { ...day, fix, seenVersion: version } : [];
    });
    return exceptRefused(tx, actor, days, (some) => {
      for (const day of some) assertTreatable(day, day.seenVersion, withAccess.has(day.employeeId));
      return applyFixes(tx, actor, step, some);
    });
  });
  return { days: await readRows(db, actor, withNeighbours(step.days)), refused };
}
