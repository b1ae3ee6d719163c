import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { getNeighbours } from '@prumo/core/contracts/oversight/oversight';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import { loadPayMonth } from '../../data/closed-periods';
import { assignmentOn } from '../../data/dated';
import { isEmployedIn } from '../../data/period-people';
import { assignments, employees } from '../../models/employees';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import { reachEmployee, teamInReach } from '../reach';

export async function findNeighbours(
  { db }: Context,
  actor: Actor,
  { employeeId, teamId, month }: QueryOf<typeof getNeighbours>,
) {
  if (teamId) await readTeam(db, actor, teamId);
  const person = employeeId ? await reachEmployee(db, actor, employeeId) : undefined;
  const { range } = await loadPayMonth(db, actor, month);
  const { id, foldedName } = employees;

  async function nearest(side: '<' | '>') {
    const [found] = await db
      .select({ id })
      .from(employees)
      .innerJoin(assignments, assignmentOn(id, actor.today))
      .where(
        and(
          eq(employees.companyId, actor.companyId),
          teamId ? eq(assignments.teamId, teamId) : teamInReach(actor, assignments.teamId),
          isEmployedIn(range),
          person && sql`(${foldedName}, ${id}) ${sql.raw(side)} ${[person.foldedName, person.id]}`,
        ),
      )
      .orderBy(...[foldedName, id].map(side === '>' ? asc : desc))
      .limit(1);
    return found?.id ?? null;
  }
  return { previousId: person ? await nearest('<') : null, nextId: await nearest('>') };
}
