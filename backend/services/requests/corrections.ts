import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import { correctionInstants } from '@prumo/core/rules/hours/corrections';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { withChanges } from '@prumo/core/rules/hours/settle-days';
import { addDays } from '@prumo/core/time/calendar';
import { isoOf, localTimeOf } from '@prumo/core/time/zone';
import { and, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable, Transaction } from '../../data/database';
import { isAnnulled } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';
import { readTimesheet } from '../hours/read-timesheets';
import { appendCorrections, type ManualPunch } from '../ledger/corrections';
import { isNeighbourOf } from '../ledger/neighbours';
import { changeHours, type HoursTransaction } from '../hours/change-hours';
import type { RequestedChange } from './checks';
import { punchEntry, type PlacedPunch } from './log-entries';
import { annulPunches, workdayOf } from './punch-reviews';
import type { StoredRequest } from './view';

/** Places a correction's times, and the punches that it can still annul, on their workdays. */
export async function resolveCorrection(db: Queryable, actor: Actor, asked: RequestedChange) {
  const { employeeId, date, times, annulPunchIds } = asked;
  const timesheet = await readTimesheet(db, actor, employeeId, { from: date, to: date });
  const addPunches = correctionInstants(timesheet, date, times).map((at) => ({
    id: isoOf(at),
    at,
  }));
  const corrected = withChanges(timesheet, { addPunches, annulPunchIds });
  const standing = await db
    .select({ id: punches.id, at: punches.at })
    .from(punches)
    .where(
      and(isAnyOf(punches.id, annulPunchIds), eq(punches.employeeId, employeeId), not(isAnnulled)),
    );
  return {
    added: addPunches.map((punch) => ({ ...punch, workday: workdayAt(corrected, punch.at) })),
    annulled: standing.map(({ id, at }) => ({
      id,
      at: at.getTime(),
      workday: workdayAt(timesheet, at.getTime()),
    })),
  };
}

type Correction = Awaited<ReturnType<typeof resolveCorrection>>;

async function assertAddable(
  tx: Transaction,
  actor: Actor,
  asked: RequestedChange,
  { added }: Correction,
) {
  const field = 'times';
  for (const { at, workday } of added) {
    const time = localTimeOf(at, actor.zone);
    if (at > actor.now) {
      throw new Refusal('correction_in_future', {
        field: asked.date > actor.today ? 'date' : field,
      });
    }
    if (workday !== asked.date) {
      throw new Refusal('correction_on_other_day', { field, time, date: workday });
    }
    const isInTheWay = and(
      isNeighbourOf(asked.employeeId, isoOf(at)),
      not(isAnyOf(punches.id, asked.annulPunchIds)),
    );
    if (await tx.$count(punches, isInTheWay))
      throw new Refusal('correction_on_punch', { field, time });
  }
}

/**
 * A night worker may name the morning on which the shift ended. The request is kept under the
 * workday that it changes, since that decides which month it belongs to.
 */
export async function onItsWorkday(
  tx: Transaction,
  actor: Actor,
  asked: RequestedChange,
): Promise<RequestedChange> {
  const { added, annulled } = await resolveCorrection(tx, actor, asked);
  const [workday, ...others] = new Set([...added, ...annulled].map((punch) => punch.workday));
  const isEve = workday && others.length === 0 && addDays(workday, 1) === asked.date;
  return isEve && added.length > 0 ? { ...asked, date: workday, endDate: workday } : asked;
}

export async function assertCorrectable(tx: Transaction, actor: Actor, asked: RequestedChange) {
  const correction = await resolveCorrection(tx, actor, asked);
  const ofTheDay = correction.annulled.filter(({ workday }) => workday === asked.date);
  if (ofTheDay.length < asked.annulPunchIds.length) {
    throw new Refusal('punch_not_of_day', { field: 'annulPunchIds' });
  }
  await assertAddable(tx, actor, asked, correction);
}

export type AddedPunch = PlacedPunch & ManualPunch;

/** Annuls, and returns the new punches for the caller to add last. */
export async function applyCorrection(tx: HoursTransaction, actor: Actor, request: StoredRequest) {
  const { employeeId, text: reason } = request;
  const correction = await resolveCorrection(tx, actor, request);
  await assertAddable(tx, actor, request, correction);
  await annulPunches(
    tx,
    actor,
    correction.annulled.map((punch) => ({ ...punch, employeeId })),
    reason,
  );
  const origin = { employeeId, reason, requestId: request.id };
  return correction.added.map((punch): AddedPunch => ({ ...punch, ...origin, id: randomUUID() }));
}

/** The company's punches wait from here until the transaction ends, so nothing should follow it. */
export async function appendPunches(tx: HoursTransaction, actor: Actor, added: AddedPunch[]) {
  await changeHours(tx, actor, {
    days: added.map(workdayOf),
    log: added.map((punch) => ({
      ...punchEntry(actor, punch),
      action: 'created',
      reason: punch.reason,
    })),
  });
  await appendCorrections(tx, actor, added);
}
