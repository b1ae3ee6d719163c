import type { Employee } from '@prumo/core/contracts/employees';
import { Refusal } from '@prumo/core/contracts/refusal';
import { addDays, earlierOf, laterOf, LATEST_DATE } from '@prumo/core/time/calendar';
import { localDateOf } from '@prumo/core/time/zone';
import { eq, min } from 'drizzle-orm';
import { changeOpenDays } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';

type Standing = Pick<Employee, 'active' | 'hiredOn' | 'terminatedOn'>;

/** An active employee has no last day, and a deactivated one must have it. */
export function lastDayAfter(before: Standing, change: Partial<Standing>): string | null {
  const { active, hiredOn, terminatedOn } = { ...before, ...change };
  if (active && change.terminatedOn)
    throw new Refusal('last_day_while_active', { field: 'terminatedOn' });
  if (active) return null;
  if (!terminatedOn) throw new Refusal('last_day_required', { field: 'terminatedOn' });
  if (terminatedOn < hiredOn) throw new Refusal('before_hiring', { field: 'terminatedOn' });
  return terminatedOn;
}

async function firstPunchDate(tx: Transaction, actor: Actor, employeeId: string) {
  const { at } = onlyRow(
    await tx
      .select({ at: min(punches.at) })
      .from(punches)
      .where(eq(punches.employeeId, employeeId)),
  );
  return at ? localDateOf(at.getTime(), actor.zone) : null;
}

type Start = Pick<Employee, 'hiredOn' | 'trackedFrom'>;

/** The days that a new hiring or tracking date brings in or takes out, if there are any. */
export function daysBetweenStarts(before: Start, after: Start, firstPunchOn: string | null) {
  const startOf = ({ hiredOn, trackedFrom }: Start) =>
    laterOf(hiredOn, trackedFrom ?? firstPunchOn ?? LATEST_DATE);
  const [was, is] = [startOf(before), startOf(after)];
  return was === is ? null : { from: earlierOf(was, is), to: addDays(laterOf(was, is), -1) };
}

/** Marks the days that a change of hiring, tracking or last day brings in or takes out. */
export async function changeTrackedDays(
  tx: Transaction,
  actor: Actor,
  before: Employee,
  after: Employee,
) {
  const person = { companyId: actor.companyId, employeeIds: [after.id] };

  if (before.hiredOn !== after.hiredOn || before.trackedFrom !== after.trackedFrom) {
    const days = daysBetweenStarts(before, after, await firstPunchDate(tx, actor, after.id));
    const field = before.trackedFrom === after.trackedFrom ? 'hiredOn' : 'trackedFrom';
    if (days) await changeOpenDays(tx, { ...person, ...days }, field);
  }

  if (before.terminatedOn !== after.terminatedOn) {
    const lastUnchanged = earlierOf(
      before.terminatedOn ?? LATEST_DATE,
      after.terminatedOn ?? LATEST_DATE,
    );
    await changeOpenDays(tx, { ...person, from: addDays(lastUnchanged, 1) }, 'terminatedOn');
  }
}
