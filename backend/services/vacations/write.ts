import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { vacationDays } from '@prumo/core/contracts/vacations/vacations';
import type { Vacation, vacationEndpoints } from '@prumo/core/contracts/vacations/vacations';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { vacations } from '../../models/vacations';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, type LoggedChange } from '../change-log/write';
import { publish } from '../events';
import { reachEmployee } from '../reach';
import {
  changeHours,
  hoursTransaction,
  type ChangedDays,
  type HoursTransaction,
} from '../hours/change-hours';
import { assertEmployedOn, lockPerson, type EmployeeRow } from '../schedules/people';
import { isActiveIn, readVacation } from './read';

/** Three years' worth in a row. Anything longer is a mistyped date. */
const LONGEST_VACATION_DAYS = 90;

export function assertLength(vacation: Pick<Vacation, 'start' | 'end'>) {
  if (vacation.end < vacation.start) throw new Refusal('ends_before_start', { field: 'end' });
  if (vacationDays(vacation) > LONGEST_VACATION_DAYS) {
    throw new Refusal('vacation_too_long', { field: 'end', limit: LONGEST_VACATION_DAYS });
  }
}

async function assertFits(tx: Transaction, person: EmployeeRow, vacation: Vacation) {
  const { id, start, end } = vacation;
  assertLength(vacation);
  if (!vacation.active) return;
  assertEmployedOn(person, start, 'start');
  assertEmployedOn(person, end, 'end');
  const [clash] = await tx
    .select({ from: vacations.start, to: vacations.end })
    .from(vacations)
    .where(
      and(
        eq(vacations.employeeId, person.id),
        ne(vacations.id, id),
        isActiveIn({ from: start, to: end }),
      ),
    );
  if (clash) {
    throw new Refusal('vacation_overlap', {
      ...clash,
      field: clash.from > start ? 'end' : 'start',
    });
  }
}

const daysOff = (vacation?: Vacation): DateRange | null =>
  vacation?.active && vacation.status === 'approved'
    ? { from: vacation.start, to: vacation.end }
    : null;

/** The dates in just one of the two, so that a vacation begun in a closed month can still be cut short. */
function differenceOf(a: DateRange | null, b: DateRange | null): DateRange[] {
  if (!a || !b || a.to < b.from || b.to < a.from) return [a, b].filter((range) => range !== null);
  return [
    { from: earlierOf(a.from, b.from), to: addDays(laterOf(a.from, b.from), -1) },
    { from: addDays(earlierOf(a.to, b.to), 1), to: laterOf(a.to, b.to) },
  ].filter(({ from, to }) => from <= to);
}

const daysChanged = (after: Vacation, before?: Vacation): ChangedDays[] =>
  differenceOf(daysOff(before), daysOff(after)).map((days) => ({
    ...days,
    employeeIds: [after.employeeId],
    field: days.from > after.start ? 'end' : 'start',
  }));

export const entryFor = (after: Vacation, before = after) =>
  ({
    subject: 'vacation',
    subjectId: after.id,
    subjectName: after.employeeName,
    employeeId: after.employeeId,
    from: earlierOf(before.start, after.start),
    to: laterOf(before.end, after.end),
  }) as const;

export async function insertVacation(
  tx: HoursTransaction,
  actor: Actor,
  draft: Omit<typeof vacations.$inferInsert, 'companyId'>,
) {
  const person = await lockPerson(tx, actor, draft.employeeId);
  const { id } = onlyRow(
    await tx
      .insert(vacations)
      .values({ ...draft, companyId: actor.companyId })
      .returning(),
  );
  const vacation = await readVacation(tx, actor, id);
  await assertFits(tx, person, vacation);
  const changes = {
    status: { from: null, to: vacation.requestStatus ? 'requested' : vacation.status },
    ...(vacation.soldDays > 0 && { soldDays: { from: null, to: vacation.soldDays } }),
  };
  const days = daysChanged(vacation);
  await changeHours(tx, actor, {
    days,
    log: [{ ...entryFor(vacation), action: 'created', changes }],
  });
  // One that is already over is history being typed in.
  if (days.length > 0 && vacation.end >= actor.today) {
    await publish(tx, 'vacationDecided', [{ vacationId: id }]);
  }
  return vacation;
}

export async function lockVacation(tx: HoursTransaction, actor: Actor, id: string) {
  await lockPerson(tx, actor, (await readVacation(tx, actor, id)).employeeId);
  return readVacation(tx, actor, id);
}

/** Stores a change to a vacation that `lockVacation` gave. */
export async function saveVacation(
  tx: HoursTransaction,
  actor: Actor,
  before: Vacation,
  after: Vacation,
  log: LoggedChange[],
) {
  const { id, start, end, status, active, soldDays, requestStatus, reviewerName, comment } = after;
  await assertFits(tx, await reachEmployee(tx, actor, before.employeeId), after);
  await tx
    .update(vacations)
    .set({ start, end, status, active, soldDays, requestStatus, reviewerName, comment })
    .where(eq(vacations.id, id));
  const days = daysChanged(after, before);
  await changeHours(tx, actor, { days, log });
  const isAnswered = requestStatus !== before.requestStatus && reviewerName !== null;
  if (days.length > 0 || isAnswered) await publish(tx, 'vacationDecided', [{ vacationId: id }]);
  return after;
}

export const addVacation = (
  context: Context,
  actor: Actor,
  draft: BodyOf<typeof vacationEndpoints.create>,
) => hoursTransaction(context, actor, (tx) => insertVacation(tx, actor, draft));

/** An admin who approves, cancels or restores a requested vacation in its editor answers the request too. */
function withRequestAnswered(vacation: Vacation, actor: Actor): Vacation {
  const ifActive = vacation.status === 'approved' ? 'approved' : 'pending';
  const ifInactive = vacation.requestStatus === 'rejected' ? 'rejected' : 'cancelled';
  const requestStatus = vacation.active ? ifActive : ifInactive;
  if (!vacation.requestStatus || vacation.requestStatus === requestStatus) return vacation;
  const reviewerName = requestStatus === 'pending' ? null : actor.name;
  return { ...vacation, requestStatus, reviewerName, comment: null };
}

export const changeVacation = (
  context: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof vacationEndpoints.update>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const before = await lockVacation(tx, actor, id);
    const after = withRequestAnswered({ ...before, ...change }, actor);
    if (after.employeeId !== before.employeeId) {
      throw new Refusal('vacation_keeps_person', { field: 'employeeId' });
    }
    const log = editEntries(entryFor(after, before), fieldChanges(before, change));
    return saveVacation(tx, actor, before, after, log);
  });
