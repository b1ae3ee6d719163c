import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import { correctionInstants } from '@prumo/core/rules/hours/corrections';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { withChanges } from '@prumo/core/rules/hours/settle-days';
import { addDays } from '@prumo/core/time/calendar';
import type { LocalTime } from '@prumo/core/time/units';
import { isoOf, localTimeOf } from '@prumo/core/time/zone';
import { and, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable, Transaction } from '../../data/database';
import { isAnnulled } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';
import { readTimesheets } from '../hours/read-timesheets';
import { appendCorrections, type ManualPunch } from '../ledger/corrections';
import { isNeighbourOf } from '../ledger/neighbours';
import { changeHours, type HoursTransaction } from '../hours/change-hours';
import { rangesOf } from '../schedules/read-plans';
import type { RequestedChange } from './checks';
import { punchEntry, type PlacedPunch } from './log-entries';
import { workdayOf } from './punch-reviews';
import type { StoredRequest } from './view';

const selectStanding = (db: Queryable, ids: string[]) =>
  db
    .select({ id: punches.id, employeeId: punches.employeeId, at: punches.at })
    .from(punches)
    .where(and(isAnyOf(punches.id, ids), not(isAnnulled)));

/** Places each correction's times, and the punches that it can still annul, on their workdays. */
async function placeCorrections<Asked extends RequestedChange>(
  db: Queryable,
  actor: Actor,
  requests: Asked[],
) {
  const corrections = requests.filter(({ type }) => type === 'correction');
  if (corrections.length === 0) return [];
  const timesheets = await readTimesheets(db, actor, rangesOf(corrections));
  const standing = await selectStanding(
    db,
    corrections.flatMap(({ annulPunchIds }) => annulPunchIds),
  );
  return corrections.map((asked) => {
    const { employeeId, date, times, annulPunchIds } = asked;
    const timesheet = timesheets.get(employeeId);
    if (!timesheet) throw new Refusal('access_denied');
    const instants = correctionInstants(timesheet, date, times);
    const addPunches = instants.map((at) => ({ id: isoOf(at), at }));
    const corrected = withChanges(timesheet, { addPunches, annulPunchIds });
    return {
      asked,
      added: instants.map((at) => ({ employeeId, at, workday: workdayAt(corrected, at) })),
      annulled: standing
        .filter((punch) => punch.employeeId === employeeId && annulPunchIds.includes(punch.id))
        .map((punch) => ({ ...punch, at: punch.at.getTime() }))
        .map((punch) => ({ ...punch, workday: workdayAt(timesheet, punch.at) })),
    };
  });
}

type Correction = Awaited<ReturnType<typeof placeCorrections>>[number];

async function assertAddable(tx: Transaction, actor: Actor, corrections: Correction[]) {
  const field = 'times';
  const wanted = corrections.flatMap(({ asked, added }) =>
    added.map(({ employeeId: person, at, workday }) => {
      const time = localTimeOf(at, actor.zone);
      if (at > actor.now) {
        throw new Refusal('correction_in_future', {
          field: asked.date > actor.today ? 'date' : field,
        });
      }
      if (workday !== asked.date) {
        throw new Refusal('correction_on_other_day', { field, time, date: workday });
      }
      return { person, moment: isoOf(at), time, annulled: asked.annulPunchIds };
    }),
  );
  if (wanted.length === 0) return;
  const { rows } = await tx.execute<{ time: LocalTime }>(sql`
    select time from json_to_recordset(${JSON.stringify(wanted)}::json)
      as wanted(person uuid, moment timestamptz, time text, annulled uuid[])
    -- The offset keeps this a look-up by key.
    where exists (select from ${punches}
      where ${isNeighbourOf(sql`person`, sql`moment`)} and id <> all(annulled) offset 0)`);
  if (rows[0]) throw new Refusal('correction_on_punch', { field, ...rows[0] });
}

function eveChangedBy({ asked, added, annulled }: Correction) {
  const [workday, ...others] = new Set([...added, ...annulled].map((punch) => punch.workday));
  const isEve = workday && others.length === 0 && addDays(workday, 1) === asked.date;
  return isEve && added.length > 0 ? workday : undefined;
}

/**
 * A night worker may name the morning on which the shift ended. The request is kept under the
 * workday that it changes, since that decides which month it belongs to.
 */
export async function onTheirWorkdays<Asked extends RequestedChange>(
  tx: Transaction,
  actor: Actor,
  given: Asked[],
) {
  const asGiven = await placeCorrections(tx, actor, given);
  const eves = new Map(asGiven.map((one) => [one.asked, eveChangedBy(one)]));
  const asked = given.map((one) => {
    const eve = eves.get(one);
    return eve ? { ...one, date: eve, endDate: eve } : one;
  });
  const isAnyMoved = [...eves.values()].some(Boolean);
  return { asked, corrections: isAnyMoved ? await placeCorrections(tx, actor, asked) : asGiven };
}

export async function assertCorrectable(tx: Transaction, actor: Actor, corrections: Correction[]) {
  for (const { asked, annulled } of corrections) {
    const ofTheDay = annulled.filter(({ workday }) => workday === asked.date);
    if (ofTheDay.length < asked.annulPunchIds.length)
      throw new Refusal('punch_not_of_day', { field: 'annulPunchIds' });
  }
  await assertAddable(tx, actor, corrections);
}

export type AddedPunch = PlacedPunch & ManualPunch;

/** The punches that approving these requests annuls and adds. */
export async function punchesCorrectedBy(tx: Transaction, actor: Actor, requests: StoredRequest[]) {
  const corrections = await placeCorrections(tx, actor, requests);
  await assertAddable(tx, actor, corrections);
  return {
    annulled: corrections.flatMap(({ asked, annulled }) =>
      annulled.map((punch) => ({ ...punch, reason: asked.text })),
    ),
    added: corrections.flatMap(({ asked: { id: requestId, text: reason }, added }) =>
      added.map((punch): AddedPunch => ({ ...punch, id: randomUUID(), requestId, reason })),
    ),
  };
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
