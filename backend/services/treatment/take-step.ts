import { keyOfDay } from '@prumo/core/contracts/treatment/treatment';
import type {
  DayToTreat,
  Fix,
  StepOutcome,
  TreatmentStep,
} from '@prumo/core/contracts/treatment/treatment';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { refuseConflicts } from '../../data/errors';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import { logChanges } from '../change-log/write';
import type { Context } from '../context';
import { publish } from '../events';
import { hoursTransaction } from '../hours/change-hours';
import { applyFix } from './apply-fix';
import { assertTreatable, reachOwners, refusalsAmong } from './checks';
import { readRows, withNeighbours } from './describe';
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

/** The same step, sent again while the first try is still at work. */
const refuseRepeat = refuseConflicts({
  day_treatments_step_id_employee_id_date_pk: ['still_working'],
});

/** Checks and questions change no hours, so any number of them takes the same few statements. */
const saveNotes = (context: Context, actor: Actor, step: TreatmentStep, notes: Treated[]) =>
  context.db.transaction(async (tx) => {
    const records = notes.map((note) => recordOf(actor, step.id, note));
    await tx.insert(dayTreatments).values(records).catch(refuseRepeat);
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
  });

/** A transaction for each day whose hours change, so that punches never wait for a whole step. */
export async function treatDaysInStep(
  context: Context,
  actor: Actor,
  step: TreatmentStep,
): Promise<StepOutcome> {
  const { db } = context;
  const withAccess = await reachOwners(db, actor, step.days);
  const done = await db.select().from(dayTreatments).where(eq(dayTreatments.stepId, step.id));
  const waiting = new Map(
    (await readRows(db, actor, step.days)).map((day) => [keyOfDay(day), day]),
  );
  for (const day of done) waiting.delete(keyOfDay(day));

  const notes: Treated[] = [];
  const refused = await refusalsAmong(actor, uniqBy(step.days, keyOfDay), async (chosen) => {
    const { fix } = chosen;
    const day = waiting.get(keyOfDay(chosen));
    if (!day) return;
    assertTreatable(day, chosen, withAccess.has(day.employeeId));
    const treated = { day, kind: fix.kind };
    if (fix.kind === 'check' || fix.kind === 'ask') return void notes.push(treated);
    await hoursTransaction(context, actor, async (tx) => {
      const made = await applyFix(tx, actor, day, fix, step);
      const record = { ...recordOf(actor, step.id, treated), ...made };
      await tx.insert(dayTreatments).values(record).catch(refuseRepeat);
    });
  });
  if (notes.length > 0) await saveNotes(context, actor, step, notes);
  return { days: await readRows(db, actor, withNeighbours(step.days)), refused };
}
