import type { Employee } from '@prumo/core/contracts/employees/employees';
import { Refusal } from '@prumo/core/contracts/refusal';
import {
  addDays,
  addMonthsToDate,
  earlierOf,
  EARLIEST_DATE,
  laterOf,
  LATEST_DATE,
} from '@prumo/core/time/calendar';
import { eq, not } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { firstPunchOn } from '../../data/punch-status';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { ChangedDays } from '../hours/change-hours';
import { isLeftOut } from '../hours/day-of-punch';

type Standing = Pick<Employee, 'active' | 'hiredOn' | 'terminatedOn'> &
  Partial<Pick<Employee, 'transferredTo'>>;

/** An active employee has no last day, and a deactivated one must have it. */
export function lastDayAfter(before: Standing, change: Partial<Standing>): string | null {
  const { active, hiredOn, terminatedOn } = { ...before, ...change };
  if (before.transferredTo && (active || terminatedOn !== before.terminatedOn))
    throw new Refusal('employee_transferred', { field: 'terminatedOn' });
  if (active && change.terminatedOn)
    throw new Refusal('last_day_while_active', { field: 'terminatedOn' });
  if (active) return null;
  if (!terminatedOn) throw new Refusal('last_day_required', { field: 'terminatedOn' });
  if (terminatedOn < hiredOn) throw new Refusal('before_hiring', { field: 'terminatedOn' });
  return terminatedOn;
}

export const isBornTooLate = (birthDate: string | null | undefined, hiredOn: string) =>
  birthDate != null && birthDate >= hiredOn;

export function assertBornBeforeHiring(person: { birthDate?: string | null; hiredOn: string }) {
  if (isBornTooLate(person.birthDate, person.hiredOn))
    throw new Refusal('born_after_hiring', { field: 'birthDate' });
}

type Start = Pick<Employee, 'hiredOn' | 'trackedFrom'>;

/** Labour claims reach back five years, and each tracked day is stored. */
const MOST_TRACKED_YEARS = 6;

/** For a start that is being put further back than that. One that is already there may stay. */
export function tooEarlyStart(today: string, after: Partial<Start>, before?: Start | null) {
  const startOf = ({ hiredOn = EARLIEST_DATE, trackedFrom }: Partial<Start>) =>
    laterOf(hiredOn, trackedFrom ?? LATEST_DATE);
  const earliest = addMonthsToDate(today, -12 * MOST_TRACKED_YEARS);
  if (startOf(after) >= earlierOf(earliest, startOf(before ?? {}))) return undefined;
  return { field: 'trackedFrom', years: MOST_TRACKED_YEARS, earliest };
}

export function assertStartAllowed(today: string, after: Partial<Start>, before?: Start) {
  const fault = tooEarlyStart(today, after, before);
  if (fault) throw new Refusal('tracked_too_early', fault);
}

/** The days that a new hiring or tracking date brings in or takes out, if there are any. */
export function daysBetweenStarts(before: Start, after: Start, punchedOn: string | null) {
  const startOf = ({ hiredOn, trackedFrom }: Start) =>
    laterOf(hiredOn, trackedFrom ?? punchedOn ?? LATEST_DATE);
  const [was, is] = [startOf(before), startOf(after)];
  return was === is ? null : { from: earlierOf(was, is), to: addDays(laterOf(was, is), -1) };
}

/** The days that an edit to a person's own record brings in, takes out or judges otherwise. */
export async function trackedDaysChanged(
  tx: Transaction,
  actor: Actor,
  before: Employee,
  after: Employee,
) {
  const person = { employeeIds: [after.id], ownAllowed: true };
  const changed: ChangedDays[] = [];

  if (before.hiredOn !== after.hiredOn || before.trackedFrom !== after.trackedFrom) {
    assertStartAllowed(actor.today, after, before);
    const hiredOn = earlierOf(before.hiredOn, after.hiredOn);
    const { punchedOn, inFiguresOn } = onlyRow(
      await tx
        .select({
          punchedOn: firstPunchOn(actor.zone, hiredOn),
          inFiguresOn: firstPunchOn(actor.zone, hiredOn, not(isLeftOut)),
        })
        .from(employees)
        .where(eq(employees.id, after.id)),
    );
    const days = daysBetweenStarts(before, after, punchedOn);
    const field = before.trackedFrom === after.trackedFrom ? 'hiredOn' : 'trackedFrom';
    const ownAllowed = !days || days.from >= actor.today;
    // A punch that a closed month left out started no tracking in it.
    const inFigures = days && daysBetweenStarts(before, after, inFiguresOn);
    if (inFigures) changed.push({ ...person, ...inFigures, field });
    // Even with no days between: a first punch's workday is not always its calendar date.
    changed.push({ ...person, from: EARLIEST_DATE, closedMonths: 'skip', ownAllowed });
  }

  if (before.terminatedOn !== after.terminatedOn) {
    const lastUnchanged = earlierOf(
      before.terminatedOn ?? LATEST_DATE,
      after.terminatedOn ?? LATEST_DATE,
    );
    changed.push({ ...person, from: addDays(lastUnchanged, 1), field: 'terminatedOn' });
  }

  // Warnings for a minor at night, and for Sundays, follow from these.
  if (before.birthDate !== after.birthDate || before.sex !== after.sex) {
    changed.push({ ...person, from: EARLIEST_DATE, closedMonths: 'skip' });
  }
  return changed;
}
