import type { Reminders } from '@prumo/core/contracts/punches/reminders';
import { and, desc, eq, not, notExists } from 'drizzle-orm';
import { selectUnsignedMonths } from '../../data/closings';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { reachEmployee } from '../reach';
import { dayColumns, daysIn, isFrozen, type Settled } from '../hours/settled-days';

const MOST_OF_A_KIND = 3;

function findDaysToCorrect(db: Settled, employeeId: string) {
  const pendingCorrection = db
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, employeeId),
        eq(requests.date, dayColumns.date),
        eq(requests.type, 'correction'),
        eq(requests.status, 'pending'),
      ),
    );
  return db
    .select({ date: dayColumns.date })
    .from(daysIn(db))
    .where(
      and(
        eq(dayColumns.employeeId, employeeId),
        eq(dayColumns.incomplete, true),
        not(isFrozen),
        notExists(pendingCorrection),
      ),
    )
    .orderBy(desc(dayColumns.date))
    .limit(MOST_OF_A_KIND);
}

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
    monthsToSign: months.map(({ month }) => month),
  };
}
