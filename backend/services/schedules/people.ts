import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { reachEmployee } from '../reach';
import type { HoursTransaction } from '../hours/change-hours';

export type EmployeeRow = typeof employees.$inferSelect;

/** Makes changes to one person's calendar take turns, so that each sees the one before it. */
export async function lockPerson(
  tx: HoursTransaction,
  actor: Actor,
  id: string,
): Promise<EmployeeRow> {
  await reachEmployee(tx, actor, id);
  return onlyRow(
    await tx.select().from(employees).where(eq(employees.id, id)).for('no key update'),
  );
}

export function assertEmployedOn(person: EmployeeRow, date: LocalDate, field: string) {
  if (date < person.hiredOn) throw new Refusal('before_hiring', { field });
  if (person.terminatedOn && date > person.terminatedOn) {
    throw new Refusal('date_after_last_day', { field, date: person.terminatedOn });
  }
}
