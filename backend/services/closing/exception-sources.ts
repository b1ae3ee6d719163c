import type { ExceptionKind } from '@prumo/core/contracts/closing/periods';
import type { DayProblem, PunchProblem } from '@prumo/core/rules/treatment/problems';
import { isoOf } from '@prumo/core/time/zone';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { devicesOfTerminal } from '../../data/stranded-punches';
import { clocks } from '../../models/clocks';
import { closedPeriodPunches, punches } from '../../models/ledger';
import { periodMembers, periods } from '../../models/closing';
import { requests } from '../../models/requests';
import { terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import { dayColumns, daysIn, type Settled } from '../hours/settled-days';
import { isLeftOut } from '../hours/day-of-punch';
import { dateOfPunch, dayHas, punchesWith } from '../treatment/problems';
import {
  closedInScope,
  isChosen,
  isWholeCompany,
  sealedInScope,
  selectOpenPeople,
  type DatedScope,
} from './scope';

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

/** For each kind, a query of `id, employee_id, date, at`. It goes inside a query that starts with `shared`. */
export function exceptionSources(db: Settled, actor: Actor, scope: DatedScope) {
  const { from, to } = scope;
  const shared = sql`with open_people as materialized ${selectOpenPeople(db, actor, scope)},
    scope_end as materialized ${endOfScope(db, actor, scope)}`;
  const people = sql`(select id from open_people)`;
  // `is true` makes it a look-up in a hash. A join would read all the days of each person.
  const isTheirs = (employeeId: Column) =>
    sql`(${employeeId} in ${people}) ${sql`is true`.if(isWholeCompany(actor, scope))}`;
  const companyDateOf = (at: unknown) => sql`(${at} at time zone ${actor.zone})::date`;
  const doubtful = (problem: PunchProblem) =>
    punchesWith(db, actor, { from, to, isTheirs }, problem);
  const daysWith = (problem: DayProblem) =>
    sql`select employee_id as id, employee_id, date, null::timestamptz as at from ${daysIn(db)}
      where company_id = ${actor.companyId} and date between ${from} and ${to}
        and ${dayHas(db, problem)} and ${isTheirs(dayColumns.employeeId)}`;
  const end = sql`(table scope_end)`;
  const awaitsClosing = sql`exists ${people} and (${actor.today > to} or ${end} < ${isoOf(actor.now)})`;

  const sources = {
    pending_request: sql`select id, employee_id, date, created_at as at from ${requests}
      where company_id = ${actor.companyId} and status = 'pending'
        and date <= ${to} and end_date >= ${from} and ${isTheirs(requests.employeeId)}`,
    incomplete_day: daysWith('incomplete'),
    inverted_day: daysWith('inverted'),
    absence: daysWith('absence'),
    drifted_punch: sql`${doubtful('unaccepted')} union all ${doubtful('clock_drift')}`,
    mocked_punch: doubtful('mocked_position'),
    offline_punch: doubtful('offline'),
    silent_terminal: sql`select id, null::uuid as employee_id,
        ${companyDateOf(sql`min(device.last_seen_at)`)} as date, min(device.last_seen_at) as at
      from ${terminals} cross join lateral ${devicesOfTerminal} device
      where company_id = ${actor.companyId} and ${awaitsClosing}
        and (device.last_seen_at < ${end} or device.queue_length > 0)
      group by id`,
    unread_clock: sql`select id, null::uuid as employee_id,
        coalesce(${companyDateOf(clocks.readUntil)}, ${from}) as date, read_until as at from ${clocks}
      where company_id = ${actor.companyId} and active and ${awaitsClosing}
        and coalesce(read_until < ${end}, true)`,
    late_punch: sql`select ${punches.id}, ${punches.employeeId},
        ${dateOfPunch(db, actor)} as date, ${punches.at} from ${punches}
      join ${closedPeriodPunches} on ${closedPeriodPunches.punchId} = ${punches.id}
      where ${closedPeriodPunches.periodId} in (
          select id from ${periods} where ${closedInScope(actor, scope)}
          union select period_id from ${periodMembers} where ${sealedInScope(actor, scope)})
        and ${isChosen(scope, punches.employeeId)} and ${isLeftOut}`,
  } satisfies Record<ExceptionKind, SQL>;
  return { shared, sources };
}
