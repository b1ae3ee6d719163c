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
import type { AddedPunch } from '../requests/corrections';
import { fileIn } from '../requests/file';
import { moveIn } from '../requests/move-punch';

type Asked = StepReason & Pick<RequestDraft, 'type'> & Partial<RequestDraft>;

export function fileApproved(
  tx: HoursTransaction,
  actor: Actor,
  { employeeId, date }: PersonsDay,
  asked: Asked,
) {
  const draft = { times: [], annulPunchIds: [], ...asked, id: randomUUID(), employeeId, date };
  return fileIn(tx, actor, { ...draft, approve: true });
}

type Applied = Pick<typeof dayTreatments.$inferInsert, 'requestIds' | 'movedPunch'> & {
  added: AddedPunch[];
};

/** Changes the day's hours through the ordinary use cases, and answers what undoing it will need. */
export async function applyFix(
  tx: HoursTransaction,
  actor: Actor,
  day: DayToTreat,
  fix: Exclude<Fix, { kind: 'check' | 'ask' }>,
  { reasonCode, text }: StepReason,
): Promise<Applied> {
  async function file(...requests: Partial<Asked>[]) {
    const applied: Applied = { requestIds: [], added: [] };
    for (const asked of requests) {
      const filed = await fileApproved(tx, actor, day, {
        type: 'correction',
        reasonCode,
        text,
        ...asked,
      });
      applied.requestIds.push(filed.request.id);
      applied.added.push(...filed.added);
    }
    return applied;
  }
  switch (fix.kind) {
    case 'add':
      return file({ times: [...new Set(fix.times)] });
    case 'annul':
      return file({ annulPunchIds: [fix.punchId], reasonCode: 'wrong_punch' });
    case 'cover': {
      const exit = day.problems.includes('incomplete')
        ? [{ times: fix.times.slice(0, 1), reasonCode: 'other' }]
        : [];
      return file(...exit, { type: 'absence', times: fix.times });
    }
    case 'move': {
      const { suggestion } = day;
      if (suggestion?.kind !== 'move' || suggestion.punchId !== fix.punchId)
        throw new Refusal('day_changed');
      const { punchId, from, to } = suggestion;
      await moveIn(tx, actor, punchId, { date: to, reason: text });
      return { requestIds: [], added: [], movedPunch: { punchId, from } };
    }
  }
}
