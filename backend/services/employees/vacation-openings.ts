import { insertMany, isAnyOf } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { lockEmployees } from '../../data/employee-lock';
import { employees } from '../../models/employees';
import { vacationOpenings } from '../../models/vacations';
import type { Actor } from '../actor';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';

type Opening = typeof vacationOpenings.$inferSelect;

const asLogged = (opening?: Opening) => ({
  vacationOpeningDays: opening?.days ?? null,
  vacationOpeningOn: opening?.date ?? null,
});

/** Stores and logs the vacation days that people bring with them. The caller has checked them. */
export async function writeVacationOpenings(
  tx: Transaction,
  actor: Actor,
  openings: (Opening & { name: string })[],
) {
  if (openings.length === 0) return;
  const ids = openings.map(({ employeeId }) => employeeId);
  await lockEmployees(tx, isAnyOf(employees.id, ids));
  const replaced = await tx
    .delete(vacationOpenings)
    .where(isAnyOf(vacationOpenings.employeeId, ids))
    .returning();
  await insertMany(tx, vacationOpenings, openings);
  const before = new Map(replaced.map((opening) => [opening.employeeId, opening]));
  const entries = openings.flatMap(({ name, ...opening }) => {
    const { employeeId } = opening;
    return editEntries(
      { subject: 'employee', subjectId: employeeId, subjectName: name, employeeId },
      fieldChanges(asLogged(before.get(employeeId)), asLogged(opening)),
    );
  });
  await logChanges(tx, actor, entries);
}
