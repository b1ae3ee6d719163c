import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { putVacationOpening } from '@prumo/core/contracts/vacations/balances';
import { FULL_YEAR_DAYS, yearsCompletedBy } from '@prumo/core/rules/vacations/earning-years';
import { eq } from 'drizzle-orm';
import { vacationOpenings } from '../../models/vacations';
import type { Actor } from '../actor';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';
import { assertNotOwnHours, reachEmployee } from '../reach';
import { readVacationBalance } from './balances';

type Opening = BodyOf<typeof putVacationOpening>;

const asLogged = (opening?: Opening) => ({
  vacationOpeningDays: opening?.days ?? null,
  vacationOpeningOn: opening?.date ?? null,
});

export async function setOpening(
  { db }: Context,
  actor: Actor,
  employeeId: string,
  opening: Opening,
) {
  const { name, hiredOn } = await reachEmployee(db, actor, employeeId);
  await assertNotOwnHours(db, actor, employeeId);
  if (opening.date < hiredOn) throw new Refusal('before_hiring', { field: 'date' });
  if (opening.date > actor.today) throw new Refusal('vacation_opening_ahead', { field: 'date' });
  const limit = FULL_YEAR_DAYS * yearsCompletedBy(hiredOn, opening.date);
  if (opening.days > limit)
    throw new Refusal('vacation_opening_too_large', { field: 'days', limit });

  await db.transaction(async (tx) => {
    const [before] = await tx
      .select()
      .from(vacationOpenings)
      .where(eq(vacationOpenings.employeeId, employeeId));
    await tx
      .insert(vacationOpenings)
      .values({ employeeId, ...opening })
      .onConflictDoUpdate({ target: vacationOpenings.employeeId, set: opening });
    const entry = {
      subject: 'employee',
      subjectId: employeeId,
      subjectName: name,
      employeeId,
    } as const;
    await logChanges(
      tx,
      actor,
      editEntries(entry, fieldChanges(asLogged(before), asLogged(opening))),
    );
  });
  return readVacationBalance(db, actor, employeeId);
}
