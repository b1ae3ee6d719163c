import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import {
  changedShift,
  newShift,
  type shiftEndpoints,
} from '@prumo/core/contracts/schedules/shifts';
import { shiftFaults } from '@prumo/core/rules/schedules/shift-checks';
import { EARLIEST_DATE, laterOf } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { daysAssignedTo } from '../hours/assigned-days';
import { changeHours, hoursTransaction } from '../hours/change-hours';
import { isOurShift, readShift } from './read-shifts';
import { assertPossible, revise } from '../change-log/revise';

type ShiftChange = BodyOf<typeof shiftEndpoints.update>;

const refuseTakenName = refuseConflicts({ shifts_name: ['name_taken', 'name'] });

export const addShift = (
  { db }: Context,
  actor: Actor,
  draft: BodyOf<typeof shiftEndpoints.create>,
) =>
  db.transaction(async (tx) => {
    const { id, name } = onlyRow(
      await tx
        .insert(shifts)
        .values({ companyId: actor.companyId, name: draft.name })
        .returning()
        .catch(refuseTakenName),
    );
    await tx
      .insert(shiftVersions)
      .values({ shiftId: id, effectiveFrom: EARLIEST_DATE, value: newShift(draft) });
    await logChanges(tx, actor, [
      { subject: 'shift', action: 'created', subjectId: id, subjectName: name },
    ]);
    return readShift(tx, actor, id);
  });

async function redefine(tx: Transaction, actor: Actor, shiftId: string, change: ShiftChange) {
  const from = change.effectiveFrom ?? actor.today;
  const ofShift = eq(shiftVersions.shiftId, shiftId);
  const stored = await tx
    .select()
    .from(shiftVersions)
    .where(ofShift)
    .orderBy(shiftVersions.effectiveFrom);
  const { changed, changes, versions } = revise(stored, from, change, changedShift);
  if (!changed) return { changes };

  assertPossible(versions, from, shiftFaults);
  await tx.delete(shiftVersions).where(ofShift);
  await tx.insert(shiftVersions).values(versions.map((version) => ({ ...version, shiftId })));
  return { changes, from };
}

/** Answers the shift as it will be once the change is in force. */
export const changeShift = (context: Context, actor: Actor, id: string, change: ShiftChange) =>
  hoursTransaction(context, actor, async (tx) => {
    await tx.select().from(shifts).where(isOurShift(actor, id)).for('update');
    const before = await readShift(tx, actor, id);
    if (change.active === false && before.headcount > 0) {
      throw new Refusal('shift_in_use', { count: before.headcount });
    }
    const { name = before.name, active = before.active } = change;
    await tx.update(shifts).set({ name, active }).where(eq(shifts.id, id)).catch(refuseTakenName);
    const { changes, from } = await redefine(tx, actor, id, change);
    const log = editEntries(
      { subject: 'shift', subjectId: id, subjectName: name, from },
      { ...fieldChanges(before, { name, active }), ...changes },
    );
    await changeHours(tx, actor, {
      days: from ? [await daysAssignedTo(tx, 'shiftId', id, from)] : [],
      log,
    });
    return readShift(tx, actor, id, laterOf(actor.today, change.effectiveFrom ?? actor.today));
  });
