import type { ExceptionKind } from '@prumo/core/contracts/closing/periods';
import { isoOf } from '@prumo/core/time/zone';
import { sql, type SQL } from 'drizzle-orm';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import { fallsOn } from '../../data/local-days';
import { isAccepted, isAnnulled } from '../../data/punch-status';
import { devicesOfTerminal } from '../../data/stranded-punches';
import { closedPeriodPunches, punches } from '../../models/ledger';
import { periodMembers, periods } from '../../models/closing';
import { requests } from '../../models/requests';
import { terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import { dayColumns, daysIn, type Settled } from '../hours/settled-days';
import { isLeftOut, settledDateOfPunch } from '../hours/day-of-punch';
import { closedInScope, isChosen, sealedInScope, selectOpenPeople, type DatedScope } from './scope';

/** When the scope's last workday is over for everyone, night shifts included. A leaver's ends early. */
export function endOfScope(db: Settled, actor: Actor, scope: DatedScope) {
  const lastDay = scope.employeeIds
    ? sql`least(people.terminated_on, ${scope.to})`
    : sql`${scope.to}::date`;
  return sql`(select greatest(to_timestamp(max(${dayColumns.endsAt}) / 1000.0),
      (coalesce(max(${lastDay}), ${scope.to}) + 1)::timestamp at time zone ${actor.zone})
    from ${selectOpenPeople(db, actor, scope)} people
    left join ${daysIn(db)} on ${dayColumns.employeeId} = people.id
      and ${dayColumns.date} between ${lastDay} and ${scope.to}
      and (${dayColumns.date} = ${lastDay} or ${dayColumns.markCount} > 0))`;
}

/** For each kind, a query of `id, employee_id, date, at`. */
export function exceptionSources(db: Settled, actor: Actor, scope: DatedScope) {
  const { from, to } = scope;
  const people = sql`(select id from ${selectOpenPeople(db, actor, scope)} people)`;
  const companyDateOf = (at: unknown) => sql`(${at} at time zone ${actor.zone})::date`;
  const placedPunches = sql`select ${punches.id}, ${punches.employeeId},
    coalesce(${settledDateOfPunch(db)}, ${companyDateOf(punches.at)}) as date, ${punches.at} from ${punches}`;
  // The offset has the workday looked up only for these people's punches, not the whole company's.
  const doubtfulPunches = (doubt: SQL) => sql`select * from (${placedPunches}
      where ${punches.companyId} = ${actor.companyId} and ${punches.employeeId} in ${people}
        and ${fallsOn(punches.at, datesReachedBy(scope), actor.zone)}
        and ${doubt} and not ${isAnnulled} offset 0) placed
    where date between ${from} and ${to}`;
  const end = endOfScope(db, actor, scope);
  const isDrifted = sql`'clock_drift' = any(${punches.events})`;

  return {
    pending_request: sql`select id, employee_id, date, created_at as at from ${requests}
      where company_id = ${actor.companyId} and status = 'pending'
        and date <= ${to} and end_date >= ${from} and employee_id in ${people}`,
    incomplete_day: sql`select employee_id as id, employee_id, date, null::timestamptz as at
      from ${daysIn(db)}
      where incomplete and date between ${from} and ${to} and employee_id in ${people}`,
    drifted_punch: doubtfulPunches(sql`${isDrifted} and not ${isAccepted}`),
    offline_punch: doubtfulPunches(
      sql`${punches.source} = 'app' and 'offline' = any(${punches.events}) and not ${isDrifted}`,
    ),
    silent_terminal: sql`select id, null::uuid as employee_id,
        ${companyDateOf(sql`min(device.last_seen_at)`)} as date, min(device.last_seen_at) as at
      from ${terminals} cross join lateral ${devicesOfTerminal} device
      where company_id = ${actor.companyId} and exists ${people}
        and (${actor.today > to} or ${end} < ${isoOf(actor.now)})
        and (device.last_seen_at < ${end} or device.queue_length > 0)
      group by id`,
    late_punch: sql`${placedPunches}
      join ${closedPeriodPunches} on ${closedPeriodPunches.punchId} = ${punches.id}
      where ${closedPeriodPunches.periodId} in (
          select id from ${periods} where ${closedInScope(actor, scope)}
          union select period_id from ${periodMembers} where ${sealedInScope(actor, scope)})
        and ${isChosen(scope, punches.employeeId)} and ${isLeftOut}`,
  } satisfies Record<ExceptionKind, SQL>;
}
