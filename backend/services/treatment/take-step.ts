import { keyOfDay } from '@prumo/core/contracts/treatment/treatment';
import type {
  DayToTreat,
  Fix,
  StepOutcome,
  TreatmentStep,
} from '@prumo/core/contracts/treatment/treatment';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { inSavepoint } from '../../data/savepoint';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import { logChanges } from '../change-log/write';
import type { Context } from '../context';
import { publish } from '../events';
import { hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { appendPunches, type AddedPunch } from '../requests/corrections';
import { awaitOtherFilings } from '../requests/file';
import { applyFix } from './apply-fix';
import { assertTreatable, reachOwners, refusalsAmong } from './checks';
import { ownersOf, readRows, withNeighbours } from './describe';
import { dayEntry } from './log-entries';

interface Treated {
  day: DayToTreat;
  kind: Fix['kind'];
}

const recordOf = (actor: Actor, stepId: string, { day, kind }: Treated) => ({
  stepId,
  kind,
  employeeId: day.employeeId,
  date: day.date,
  version: day.version,
  problems: day.problems,
  requestIds: [],
  accountId: actor.accountId,
  createdAt: new Date(actor.now),
});

/** Checks and questions change no hours, so any number of them takes the same few statements. */
async function saveNotes(
  tx: HoursTransaction,
  actor: Actor,
  step: TreatmentStep,
  notes: Treated[],
) {
  const records = notes.map((note) => recordOf(actor, step.id, note));
  await tx.insert(dayTreatments).values(records);
  await logChanges(
    tx,
    actor,
    notes.map(({ day, kind }) =>
      kind === 'ask'
        ? { ...dayEntry(day), action: 'asked', reason: step.text }
        : { ...dayEntry(day), action: 'checked' },
    ),
  );
  const questions = notes
    .filter(({ kind }) => kind === 'ask')
    .map(({ day: { employeeId, date, uncoveredMin } }) => ({
      employeeId,
      date,
      stepId: step.id,
      askerName: actor.name,
      question: step.text,
      missedTime: uncoveredMin > 0,
    }));
  await publish(tx, 'dayQuestioned', questions);
}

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
    await awaitOtherFilings(tx, ownersOf(step.days));
    const done = await tx.select().from(dayTreatments).where(eq(dayTreatments.stepId, step.id));
    for (const day of done) waiting.delete(keyOfDay(day));

    const notes: Treated[] = [];
    const punches: AddedPunch[] = [];
    const refusals = await refusalsAmong(actor, uniqBy(step.days, keyOfDay), async (chosen) => {
      const { fix } = chosen;
      const day = waiting.get(keyOfDay(chosen));
      if (!day) return;
      assertTreatable(day, chosen, withAccess.has(day.employeeId));
      const treated = { day, kind: fix.kind };
      if (fix.kind === 'check' || fix.kind === 'ask') return void notes.push(treated);
      await inSavepoint(tx, async () => {
        const { added, ...made } = await applyFix(tx, actor, day, fix, step);
        await tx.insert(dayTreatments).values({ ...recordOf(actor, step.id, treated), ...made });
        punches.push(...added);
      });
    });
    if (notes.length > 0) await saveNotes(tx, actor, step, notes);
    await appendPunches(tx, actor, punches);
    return refusals;
  });
  return { days: await readRows(db, actor, withNeighbours(step.days)), refused };
}
