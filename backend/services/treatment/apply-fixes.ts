import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import type {
  DayToTreat,
  Fix,
  PersonsDay,
  StepReason,
  TreatmentStep,
} from '@prumo/core/contracts/treatment/treatment';
import { insertMany } from '../../data/bulk';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import { logChanges } from '../change-log/write';
import { publish } from '../events';
import type { HoursTransaction } from '../hours/change-hours';
import { fileIn, type PersonsDraft } from '../requests/file';
import { moveIn } from '../requests/move-punch';
import { dayEntry } from './log-entries';

export type FixedDay = DayToTreat & { fix: Fix };

/** A correction, unless `asked` says otherwise. */
export const draftOn = (
  { employeeId, date }: PersonsDay,
  asked: StepReason & Partial<PersonsDraft>,
): PersonsDraft => ({
  type: 'correction',
  times: [],
  annulPunchIds: [],
  ...asked,
  id: randomUUID(),
  employeeId,
  date,
});

function requestsFor({ fix, problems }: FixedDay): Partial<PersonsDraft>[] {
  if (fix.kind === 'add') return [{ times: [...new Set(fix.times)] }];
  if (fix.kind === 'annul') return [{ annulPunchIds: [fix.punchId], reasonCode: 'wrong_punch' }];
  if (fix.kind !== 'cover') return [];
  const absence = { type: 'absence' as const, times: fix.times };
  const exit = { times: fix.times.slice(0, 1), reasonCode: 'other' };
  return problems.includes('incomplete') ? [exit, absence] : [absence];
}

function moveFor({ fix, suggestion }: FixedDay) {
  if (fix.kind !== 'move') return undefined;
  if (suggestion?.kind === 'move' && suggestion.punchId === fix.punchId) return suggestion;
  throw new Refusal('day_changed');
}

/** Checks and questions change no hours. */
async function noteDays(tx: HoursTransaction, actor: Actor, step: TreatmentStep, days: FixedDay[]) {
  const checked = days.filter(({ fix }) => fix.kind === 'check');
  const asked = days.filter(({ fix }) => fix.kind === 'ask');
  await logChanges(tx, actor, [
    ...checked.map((day) => dayEntry(day, 'checked')),
    ...asked.map((day) => ({ ...dayEntry(day, 'asked'), reason: step.text })),
  ]);
  const questions = asked.map(({ employeeId, date, uncoveredMin }) => ({
    employeeId,
    date,
    stepId: step.id,
    askerName: actor.name,
    question: step.text,
    missedTime: uncoveredMin > 0,
  }));
  await publish(tx, 'dayQuestioned', questions);
}

/**
 * Changes the days' hours through the ordinary use cases, and stores what undoing that will need. It
 * returns the new punches, for the caller to append last.
 */
export async function applyFixes(
  tx: HoursTransaction,
  actor: Actor,
  step: TreatmentStep,
  days: FixedDay[],
) {
  const { reasonCode, text } = step;
  const changes = days.map((day) => ({
    day,
    drafts: requestsFor(day).map((asked) => draftOn(day, { reasonCode, text, ...asked })),
    move: moveFor(day),
  }));
  const allDrafts = changes.flatMap(({ drafts }) => drafts);
  const { added } = await fileIn(tx, actor, allDrafts, { approve: true });
  for (const { move } of changes) {
    if (move) await moveIn(tx, actor, move.punchId, { date: move.to, reason: text });
  }
  await noteDays(tx, actor, step, days);
  await insertMany(
    tx,
    dayTreatments,
    changes.map(({ day: { employeeId, date, version, problems, fix }, drafts, move }) => ({
      stepId: step.id,
      kind: fix.kind,
      employeeId,
      date,
      version,
      problems,
      requestIds: drafts.map(({ id }) => id),
      movedPunch: move && { punchId: move.punchId, from: move.from },
      accountId: actor.accountId,
      createdAt: new Date(actor.now),
    })),
  );
  return added;
}
