import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import {
  changedShift,
  newShift,
  type Shift,
  type shiftEndpoints,
} from '@prumo/core/contracts/schedules/shifts';
import { shiftFaults } from '@prumo/core/rules/schedules/shift-checks';
import { EARLIEST_DATE, laterOf } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { hoursTransaction } from '../hours/change-hours';
import { NO_SITES, siteIdsAfter } from '../sites/shift-sites';
import { addChange } from '../timelines/add';
import { readShift } from './read-shifts';
import { shiftTimeline } from './shift-timeline';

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
    const siteIds = await siteIdsAfter(tx, actor, { ...NO_SITES, name }, draft);
    await tx.insert(shiftVersions).values({
      shiftId: id,
      effectiveFrom: EARLIEST_DATE,
      value: newShift({ ...draft, siteIds }),
    });
    await logChanges(tx, actor, [
      { subject: 'shift', action: 'created', subjectId: id, subjectName: name },
    ]);
    return readShift(tx, actor, id);
  });

/** Checked as it was typed, so that a fault names the field that the form has. */
function assertFits(shift: Shift, change: ShiftChange) {
  const [fault] = shiftFaults(changedShift(shift, change));
  if (fault) throw new Refusal(fault.code, { field: fault.field });
}

/** Answers the shift as it will be once the change is in force. */
export const changeShift = (context: Context, actor: Actor, id: string, change: ShiftChange) =>
  hoursTransaction(context, actor, async (tx) => {
    await shiftTimeline.lock(tx, actor, [id]);
    const before = await readShift(tx, actor, id);
    if (change.active === false && before.headcount > 0) {
      throw new Refusal('shift_in_use', { count: before.headcount });
    }
    const { name = before.name, active = before.active } = change;
    await tx.update(shifts).set({ name, active }).where(eq(shifts.id, id)).catch(refuseTakenName);
    await logChanges(
      tx,
      actor,
      editEntries(
        { subject: 'shift', subjectId: id, subjectName: name },
        fieldChanges(before, { name, active }),
      ),
    );

    const { effectiveFrom: from = actor.today, reason } = change;
    const standing = await readShift(tx, actor, id, from);
    assertFits(standing, change);
    const siteIds = await siteIdsAfter(tx, actor, standing, change);
    await addChange(tx, actor, shiftTimeline, id, {
      from,
      reason,
      edit: (shift) => changedShift(shift, { ...change, siteIds }),
    });
    return readShift(tx, actor, id, laterOf(actor.today, from));
  });
