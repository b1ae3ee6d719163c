import { countToAcknowledge, type ClosingChoices } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import { timingEvents } from '@prumo/core/rules/punches/timing';
import { earlierOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { isOwnEmployment, mayChangeOwnHours } from '../reach';
import type { Settled } from '../hours/settled-days';
import { endOfScope, exceptionSources } from './exception-sources';
import { countExceptions } from './exceptions';
import { selectOpenPeople, type DatedScope } from './scope';

/** From then on any punch for the scope arrives marked offline, and so is checked against closings. */
export async function isOver(db: Settled, actor: Actor, scope: DatedScope) {
  const { rows } = await db.execute<{ end: string }>(
    sql`select to_json(${endOfScope(db, actor, scope)}) as end`,
  );
  return timingEvents(Date.parse(onlyRow(rows).end), actor.now, false).includes('offline');
}

async function assertOver(db: Settled, actor: Actor, scope: DatedScope) {
  if (await isOver(db, actor, scope)) return;
  const named = scope.employeeIds ? await selectOpenPeople(db, actor, scope) : [];
  if (scope.employeeIds && named.length === 0) throw new Refusal('period_already_closed');
  const lastDays = named.map(({ terminatedOn }) => earlierOf(terminatedOn ?? scope.to, scope.to));
  throw new Refusal('period_not_over', { to: lastDays.sort().at(-1) ?? scope.to });
}

async function findOwnIncompleteDays(db: Settled, actor: Actor, scope: DatedScope) {
  const { shared, sources } = exceptionSources(db, actor, scope);
  const { rows } = await db.execute<{ employeeId: string; date: LocalDate }>(sql`
    ${shared} select employee_id as "employeeId", date::text
    from (${sources.incomplete_day}) found
    join ${employees} on ${employees.id} = found.employee_id
    where ${isOwnEmployment(actor, employees.id)} order by date`);
  return rows;
}

/** Answers what the closing accepts: how many exceptions, and which days of the company's only admin. */
export async function assertClosable(
  db: Settled,
  actor: Actor,
  scope: DatedScope,
  given: ClosingChoices,
) {
  await assertOver(db, actor, scope);
  const counts = await countExceptions(db, actor, scope);
  if (counts.pending_request > 0)
    throw new Refusal('pending_requests', { count: counts.pending_request });
  const ownDays = await findOwnIncompleteDays(db, actor, scope);
  if (ownDays[0] && !(await mayChangeOwnHours(db, actor))) {
    throw new Refusal('own_incomplete_day', { date: ownDays[0].date });
  }
  const count = countToAcknowledge(counts);
  if (count > (given.acknowledged ? (given.exceptionsSeen ?? count) : 0)) {
    throw new Refusal('exceptions_not_acknowledged', { count, field: 'acknowledged' });
  }
  return { acknowledged: count, ownDays };
}
