import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { vacationDays } from '@prumo/core/contracts/vacations/vacations';
import type { Vacation, vacationEndpoints } from '@prumo/core/contracts/vacations/vacations';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, gte, lte, ne } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { vacations } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges } from '../change-log/write';
import { changeHours, hoursTransaction, type ChangedDays } from '../hours/change-hours';
import { assertEmployedOn, lockPerson, type EmployeeRow } from '../schedules/people';
import { readVacation } from './read';

/** Three years' worth in a row. Anything longer is a mistyped date. */
const LONGEST_VACATION_DAYS = 90;

async function assertFits(tx: Transaction, person: EmployeeRow, vacation: Vacation) {
  const { id, start, end } = vacation;
  if (end < start) throw new Refusal('ends_before_start', { field: 'end' });
  if (vacationDays(vacation) > LONGEST_VACATION_DAYS) {
    throw new Refusal('vacation_too_long', { field: 'end', limit: LONGEST_VACATION_DAYS });
  }
  if (!vacation.active) return;
  assertEmployedOn(person, start, 'start');
  assertEmployedOn(person, end, 'end');
  const [clash] = await tx
    .select({ from: vacations.start, to: vacations.end })
    .from(vacations)
    .where(
      and(
        eq(vacations.employeeId, person.id),
        eq(vacations.active, true),
        ne(vacations.id, id),
        lte(vacations.start, end),
        gte(vacations.end, start),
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

const entryFor = (after: Vacation, before = after) =>
  ({
    subject: 'vacation',
    subjectId: after.id,
    subjectName: after.employeeName,
    employeeId: after.employeeId,
    from: earlierOf(before.start, after.start),
    to: laterOf(before.end, after.end),
  }) as const;

export const addVacation = (
  context: Context,
  actor: Actor,
  draft: BodyOf<typeof vacationEndpoints.create>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const person = await lockPerson(tx, actor, draft.employeeId);
    const { id } = onlyRow(
      await tx
        .insert(vacations)
        .values({ ...draft, companyId: actor.companyId })
        .returning(),
    );
    const vacation = await readVacation(tx, actor, id);
    await assertFits(tx, person, vacation);
    const changes = { status: { from: null, to: vacation.status } };
    await changeHours(tx, actor, {
      days: daysChanged(vacation),
      log: [{ ...entryFor(vacation), action: 'created', changes }],
    });
    return vacation;
  });

export const changeVacation = (
  context: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof vacationEndpoints.update>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const person = await lockPerson(tx, actor, (await readVacation(tx, actor, id)).employeeId);
    const before = await readVacation(tx, actor, id);
    const vacation = { ...before, ...change };
    const { employeeId, start, end, status, active } = vacation;
    if (employeeId !== person.id) {
      throw new Refusal('vacation_keeps_person', { field: 'employeeId' });
    }
    await assertFits(tx, person, vacation);
    await tx.update(vacations).set({ start, end, status, active }).where(eq(vacations.id, id));
    const log = editEntries(entryFor(vacation, before), fieldChanges(before, change));
    await changeHours(tx, actor, { days: daysChanged(vacation, before), log });
    return vacation;
  });
