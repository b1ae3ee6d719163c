import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import {
  changedShift,
  newShift,
  type shiftEndpoints,
} from '@prumo/core/contracts/schedules/shifts';
import { shiftFaults } from '@prumo/core/rules/schedules/shift-checks';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import type { Version } from '@prumo/core/rules/versions';
import { EARLIEST_DATE, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, gte } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import { assignments } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { changeHours, hoursTransaction, type ChangedDays } from '../hours/change-hours';
import { isOurShift, readShift } from './read-shifts';
import { revise } from '../change-log/revise';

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

function assertPossible(versions: Version<ShiftDefinition>[], from: LocalDate) {
  for (const { effectiveFrom, value } of versions) {
    const [fault] = shiftFaults(value);
    if (!fault) continue;
    throw effectiveFrom > from
      ? new Refusal('clashes_with_later_change', { field: fault.field, date: effectiveFrom })
      : new Refusal(fault.code, { field: fault.field });
  }
}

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

  assertPossible(versions, from);
  await tx.delete(shiftVersions).where(ofShift);
  await tx.insert(shiftVersions).values(versions.map((version) => ({ ...version, shiftId })));
  return { changes, from };
}

async function daysOnShift(
  tx: Transaction,
  shiftId: string,
  from: LocalDate,
): Promise<ChangedDays> {
  const people = await tx
    .selectDistinct({ id: assignments.employeeId })
    .from(assignments)
    .where(and(eq(assignments.shiftId, shiftId), gte(assignments.effectiveTo, from)));
  return {
    employeeIds: people.map(({ id }) => id),
    from,
    field: 'effectiveFrom',
    ownAllowed: true,
  };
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
    await changeHours(tx, actor, { days: from ? [await daysOnShift(tx, id, from)] : [], log });
    return readShift(tx, actor, id, laterOf(actor.today, change.effectiveFrom ?? actor.today));
  });
