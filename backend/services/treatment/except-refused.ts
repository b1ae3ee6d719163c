import { Refusal } from '@prumo/core/contracts/refusal';
import type { PersonsDay, StepOutcome } from '@prumo/core/contracts/treatment/treatment';
import { chunk } from 'es-toolkit/array/chunk';
import { inSavepoint } from '../../data/savepoint';
import type { Actor } from '../actor';
import type { HoursTransaction } from '../hours/change-hours';
import { appendPunches, type AddedPunch } from '../requests/corrections';

/**
 * Changes all the days at once, appends the punches that this adds, and answers the days that were
 * refused. A refusal stops no other day: each half is tried again, until the refused one is alone.
 */
export async function exceptRefused<Day extends PersonsDay>(
  tx: HoursTransaction,
  actor: Actor,
  days: Day[],
  change: (some: Day[]) => Promise<AddedPunch[]>,
) {
  const added: AddedPunch[] = [];
  const refused: StepOutcome['refused'] = [];

  async function attempt(some: Day[]) {
    const [first, second] = some;
    if (!first) return;
    try {
      added.push(...(await inSavepoint(tx, () => change(some))));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { employeeId, date } = first;
      if (second) for (const half of chunk(some, Math.ceil(some.length / 2))) await attempt(half);
      else refused.push({ employeeId, date, ...error.bodyIn(actor.language) });
    }
  }

  await attempt(days);
  await appendPunches(tx, actor, added);
  return refused;
}
