import { addDays, addMonths } from '@prumo/core/time/calendar';
import { payMonthOf } from '@prumo/core/time/pay-period';
import type { Month } from '@prumo/core/time/units';
import { RECENT_DAYS } from '@prumo/core/contracts/oversight/oversight';
import { and, eq, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import { loadPayCalendar } from '../../../data/closed-periods';
import { isClosedFor } from '../../../data/closings';
import type { Queryable } from '../../../data/database';
import { fallsOn } from '../../../data/local-days';
import { awaitsAcceptance, isAnnulled } from '../../../data/punch-status';
import { periods } from '../../../models/closing';
import { teams } from '../../../models/employees';
import { punches } from '../../../models/ledger';
import type { Actor } from '../../actor';
import { daysIn } from '../../hours/settled-days';
import { isFlagged } from '../../oversight/flagged-days';
import { watchMembers } from '../../employees/members';
import { awaitsCorrection } from '../../punches/reminders';
import { isReviewableBy, teamInReach } from '../../reach';
import { countPendingRequests } from '../../requests/read';
import { findOverdueVacations } from '../../vacations/balances';

async function countPunchesToAccept(db: Queryable, actor: Actor, ids: string[]) {
  const { today, zone } = actor;
  return db.$count(
    punches,
    and(
      isAnyOf(punches.employeeId, ids),
      fallsOn(punches.at, { from: addDays(today, 1 - RECENT_DAYS), to: today }, zone),
      awaitsAcceptance,
      not(isAnnulled),
      not(isClosedFor(punches.employeeId, sql`(${punches.at} at time zone ${zone})::date`)),
      await isReviewableBy(db, actor, punches.employeeId),
    ),
  );
}

const hasClosed = (month: Month) => sql`exists (select from ${periods}
  where ${periods.companyId} = ${teams.companyId} and ${periods.month} = ${month} and ${periods.teamId} = ${teams.id})`;

/** Only teams that closed the month before, so that a firm which never closes is never nagged. */
const countTeamsToClose = (db: Queryable, actor: Actor, month: Month) =>
  db.$count(
    teams,
    and(
      eq(teams.companyId, actor.companyId),
      eq(teams.active, true),
      teamInReach(actor, teams.id),
      hasClosed(addMonths(month, -1)),
      not(hasClosed(month)),
    ),
  );

/** What waits for a manager or an admin, among the people in their reach. */
export async function findWaiting(unsettled: Queryable, actor: Actor) {
  const { db, ids, employedIds } = await watchMembers(unsettled, actor, {});
  const month = addMonths(payMonthOf(actor.today, await loadPayCalendar(db, actor.companyId)), -1);
  const vacations = await findOverdueVacations(db, actor, employedIds);
  const counts = {
    requests: await countPendingRequests(db, actor),
    punches: await countPunchesToAccept(db, actor, ids),
    days: await db.$count(
      daysIn(db),
      and(isFlagged(db, actor, ids, 'incomplete'), awaitsCorrection),
    ),
    teams: await countTeamsToClose(db, actor, month),
    overdueVacations: vacations.filter(({ alert }) => alert === 'overdue').length,
    dueVacations: vacations.filter(({ alert }) => alert === 'due_soon').length,
  };
  return { month, counts };
}

export type Waiting = Awaited<ReturnType<typeof findWaiting>>;
