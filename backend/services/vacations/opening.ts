import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { putVacationOpening } from '@prumo/core/contracts/vacations/balances';
import { mostDaysEarnedBy } from '@prumo/core/rules/vacations/earning-years';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { writeVacationOpenings } from '../employees/vacation-openings';
import { assertNotOwnHours, reachEmployee } from '../reach';
import { readVacationBalance } from './balances';

type Opening = BodyOf<typeof putVacationOpening>;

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
  const limit = mostDaysEarnedBy(hiredOn, opening.date);
  if (opening.days > limit)
    throw new Refusal('vacation_opening_too_large', { field: 'days', limit });

  await db.transaction((tx) =>
    writeVacationOpenings(tx, actor, [{ employeeId, name, ...opening }]),
  );
  return readVacationBalance(db, actor, employeeId);
}
