import type { Reminders } from '@prumo/core/contracts/punches/reminders';
import { forgottenTimeOf } from '@prumo/core/rules/hours/corrections';
import { and, desc, eq, sql } from 'drizzle-orm';
import { selectUnsignedMonths } from '../../data/closings';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { reachEmployee } from '../reach';
import { dayColumns, daysIn, isFrozen, type Settled } from '../hours/settled-days';

const MOST_OF_A_KIND = 3;

/** A stored day that is incomplete and open, and whose correction nobody has asked for. */
export const awaitsCorrection = sql`${dayColumns.incomplete} and not ${isFrozen}
  and not exists (select from ${requests}
    where ${requests.employeeId} = ${dayColumns.employeeId} and ${requests.date} = ${dayColumns.date}
      and ${requests.type} = 'correction' and ${requests.status} = 'pending')`;

const findDaysToCorrect = (db: Settled, employeeId: string) =>
  db
    .select()
    .from(daysIn(db))
    .where(and(eq(dayColumns.employeeId, employeeId), awaitsCorrection))
    .orderBy(desc(dayColumns.date))
    .limit(MOST_OF_A_KIND);

export async function readReminders(
  { db }: Context,
  actor: Actor,
  employeeId: string,
): Promise<Reminders> {
  await reachEmployee(db, actor, employeeId);
  const days = await findDaysToCorrect(await ensureSettled(db, actor, [employeeId]), employeeId);
  const months = await selectUnsignedMonths(db, employeeId).limit(MOST_OF_A_KIND);
  return {
    incompleteDates: days.map(({ date }) => date),
    forgottenTimes: Object.fromEntries(
      days.map((day) => [day.date, forgottenTimeOf(day, actor.zone)]),
    ),
    monthsToSign: months.map(({ month }) => month),
  };
}
