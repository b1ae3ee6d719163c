import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listPeopleAway, PersonAway } from '@prumo/core/contracts/vacations/calendar';
import { calendarMonth } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, sql } from 'drizzle-orm';
import { keyset } from '../../data/paging';
import { isEmployedIn } from '../../data/period-people';
import { subquery } from '../../data/subquery';
import { isInTeamOn } from '../../data/team-members';
import { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import { vacations } from '../../models/vacations';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import { employeeInReach } from '../reach';
import { isActiveIn } from './read';

/** For a row of `employees`. */
const selectSpells = (dates: DateRange) => sql`
  select starts_on as "from", ends_on as "to", case when status = 'approved' then 'vacation'
    when request_status = 'pending' then 'requested' else 'planned' end as kind
  from ${vacations} where employee_id = employees.id and ${isActiveIn(dates)}
  union all select date, end_date, 'leave' from ${requests}
  where employee_id = employees.id and type = 'absence' and status = 'approved' and times = '{}'
    and date <= ${dates.to} and end_date >= ${dates.from}`;

export async function findPeopleAway(
  { db }: Context,
  actor: Actor,
  { month, teamId, ...query }: QueryOf<typeof listPeopleAway>,
) {
  if (teamId) await readTeam(db, actor, teamId);
  const dates = calendarMonth(month);
  const page = keyset(query, employees.foldedName, employees.id);
  const spells = subquery<PersonAway['spells']>`select json_agg(spell order by "from")
    from (${selectSpells(dates)}) spell`;
  return page.pageOf(
    await db
      .select({ id: employees.id, name: employees.name, spells, cursor: page.cursor })
      .from(employees)
      .where(
        and(
          eq(employees.companyId, actor.companyId),
          employeeInReach(actor, employees.id),
          isInTeamOn(employees.id, actor.today, teamId),
          isEmployedIn(dates),
          sql`exists (${selectSpells(dates)})`,
          page.where,
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
