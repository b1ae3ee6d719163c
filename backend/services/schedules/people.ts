import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { assertArrivedBy } from '../../data/transfers';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { employeeInReach } from '../reach';
import type { HoursTransaction } from '../hours/change-hours';

export type EmployeeRow = typeof employees.$inferSelect;

export const ownersOf = (records: readonly { employeeId: string }[]) => [
  ...new Set(records.map(({ employeeId }) => employeeId)),
];

const selectPeople = (db: Queryable, actor: Actor, ids: readonly string[]) =>
  db
    .select()
    .from(employees)
    .where(
      and(
        isAnyOf(employees.id, [...new Set(ids)]),
        eq(employees.companyId, actor.companyId),
        employeeInReach(actor, employees.id),
      ),
    )
    .orderBy(employees.id);

function allOrDenied(rows: EmployeeRow[], ids: readonly string[]) {
  const byId = groupBy(rows, ({ id }) => id);
  const personOf = (id: string) => foundOrDenied(byId[id] ?? []);
  ids.forEach(personOf);
  return personOf;
}

/** Gives a function for the row of any of these people, or refuses if one is out of reach. */
export const reachPeople = async (db: Queryable, actor: Actor, ids: readonly string[]) =>
  allOrDenied(await selectPeople(db, actor, ids), ids);

/** As `reachPeople`. Changes to a person's calendar take turns, so that each sees the one before it. */
export const lockPeople = async (tx: HoursTransaction, actor: Actor, ids: readonly string[]) =>
  allOrDenied(await selectPeople(tx, actor, ids).for('no key update'), ids);

export const lockPerson = async (tx: HoursTransaction, actor: Actor, id: string) =>
  (await lockPeople(tx, actor, [id]))(id);

export function assertEmployedOn(person: EmployeeRow, date: LocalDate, field: string) {
  if (date < person.hiredOn) throw new Refusal('before_hiring', { field });
  assertArrivedBy(person, date, field);
  if (person.terminatedOn && date > person.terminatedOn) {
    throw new Refusal('date_after_last_day', { field, date: person.terminatedOn });
  }
}
