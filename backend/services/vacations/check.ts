import type { Answer, QueryOf } from '@prumo/core/contracts/endpoint';
import type { checkVacation } from '@prumo/core/contracts/vacations/balances';
import { vacationWarningsOf } from '@prumo/core/rules/vacations/warnings';
import { addDays } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { isInTeamOn } from '../../data/team-members';
import { assignments, employees } from '../../models/employees';
import { vacations } from '../../models/vacations';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { loadTimesheets } from '../hours/timesheets';
import { reachEmployee } from '../reach';
import { isActiveIn, vacationInReach } from './read';
import { loadVacationRecords } from './records';
import { assertLength } from './write';

const selectTeammatesAway = (db: Queryable, actor: Actor, employeeId: string, dates: DateRange) =>
  db
    .selectDistinct({ id: employees.id, name: employees.name })
    .from(vacations)
    .innerJoin(employees, eq(employees.id, vacations.employeeId))
    .where(
      and(
        vacationInReach(actor),
        isActiveIn(dates),
        eq(vacations.status, 'approved'),
        ne(employees.id, employeeId),
        isInTeamOn(
          employees.id,
          dates.from,
          db
            .select({ id: assignments.teamId })
            .from(assignments)
            .where(assignmentOn(employeeId, dates.from)),
        ),
      ),
    )
    .orderBy(employees.name);

export async function checkDates(
  { db }: Context,
  actor: Actor,
  employeeId: string,
  asked: QueryOf<typeof checkVacation>,
): Promise<Answer<typeof checkVacation>> {
  const { start: from, end: to, soldDays, vacationId } = asked;
  await reachEmployee(db, actor, employeeId);
  assertLength(asked);
  const { bookings, ...record } = onlyRow(await loadVacationRecords(db, actor, [employeeId]));
  const schedules = await loadTimesheets(db, actor, [{ employeeId, from, to: addDays(from, 2) }]);
  const stored = bookings.find(({ id }) => id === vacationId);
  const warnings = vacationWarningsOf(
    { from, to, soldDays },
    {
      record: {
        ...record,
        bookings: bookings.filter(
          (other) => other !== stored && (other.status === 'approved' || other.to >= actor.today),
        ),
      },
      schedule: onlyRow([...schedules.values()]),
      today: actor.today,
      isAnnounced: stored?.status === 'approved' && stored.from === from,
    },
  );
  const away = await selectTeammatesAway(db, actor, employeeId, { from, to });
  return { warnings, alsoAway: away.map(({ name }) => name) };
}
