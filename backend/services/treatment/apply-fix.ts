import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import type {
  DayToTreat,
  Fix,
  PersonsDay,
  StepReason,
} from '@prumo/core/contracts/treatment/treatment';
import type { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import type { HoursTransaction } from '../hours/change-hours';
import { fileIn } from '../requests/file';
import { moveIn } from '../requests/move-punch';

type Asked = StepReason & Pick<RequestDraft, 'type'> & Partial<RequestDraft>;

export async function fileApproved(
  tx: HoursTransaction,
  actor: Actor,
  { employeeId, date }: PersonsDay,
  asked: Asked,
) {
  const draft = { times: [], annulPunchIds: [], ...asked, id: randomUUID(), employeeId, date };
  return (await fileIn(tx, actor, { ...draft, approve: true })).id;
}

/** Changes the day's hours through the ordinary use cases, and answers what undoing it will need. */
export async function applyFix(
  tx: HoursTransaction,
  actor: Actor,
  day: DayToTreat,
  fix: Exclude<Fix, { kind: 'check' | 'ask' }>,
  { reasonCode, text }: StepReason,
): Promise<Pick<typeof dayTreatments.$inferInsert, 'requestIds' | 'movedPunch'>> {
  const file = (asked: Partial<Asked>) =>
    fileApproved(tx, actor, day, { type: 'correction', reasonCode, text, ...asked });
  switch (fix.kind) {
    case 'add':
      return { requestIds: [await file({ times: [...new Set(fix.times)] })] };
    case 'annul':
      return {
        requestIds: [await file({ annulPunchIds: [fix.punchId], reasonCode: 'wrong_punch' })],
      };
    case 'cover': {
      const exit = day.problems.includes('incomplete')
        ? [await file({ times: fix.times.slice(0, 1), reasonCode: 'other' })]
        : [];
      return { requestIds: [...exit, await file({ type: 'absence', times: fix.times })] };
    }
    case 'move': {
      const { suggestion } = day;
      if (suggestion?.kind !== 'move' || suggestion.punchId !== fix.punchId)
        throw new Refusal('day_changed');
      const { punchId, from, to } = suggestion;
      await moveIn(tx, actor, punchId, { date: to, reason: text });
      return { requestIds: [], movedPunch: { punchId, from } };
    }
  }
}
