import type { LocalDate, Zone } from '@prumo/core/time/units';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { HELD_PUNCH } from '@prumo/core/rules/punches/counting';
import { annulments, driftAcceptances, punches } from '../models/ledger';
import { employees } from '../models/employees';
import { subquery } from './subquery';

// Conditions on a row of `punches`.

export const isAnnulled = subquery<boolean>`exists (
  select from ${annulments} where ${annulments.punchId} = ${punches.id})`;

const isAccepted = subquery<boolean>`exists (
  select from ${driftAcceptances} where ${driftAcceptances.punchId} = ${punches.id})`;

const needsAcceptance =
  sql`${punches.source} = ${HELD_PUNCH.source} and ${HELD_PUNCH.event} = any(${punches.events})`.inlineParams();

export const awaitsAcceptance = subquery<boolean>`${needsAcceptance} and not ${isAccepted}`;

/**
 * The punch takes part in its day's hours. A `not` for each part would become a join, which can scan
 * every annulment for each punch.
 */
export const isCounted = subquery<boolean>`not (${isAnnulled} or ${awaitsAcceptance})`;

/** No outage lasts a year, so the terminal's clock was wrong. */
const isFromLostClock = sql`(${punches.source} = 'terminal'
  and ${punches.at} < ${punches.receivedAt} - interval '1 year')`;

/** Annulled or not, it shows that the person was punching by then. A time that is in doubt does not. */
const startsTracking = sql`${punches.source} in ('app', 'terminal') and not ${punches.clockJumped}
  and not ${awaitsAcceptance} and not ${isFromLostClock}`;

/** For a row of `employees`, the punch that starts their tracking when no date is set. */
export const firstPunchAt = (
  zone: Zone | SQLWrapper,
  hiredOn: LocalDate | SQLWrapper = employees.hiredOn,
  among: SQL = sql`true`,
) =>
  subquery`select ${punches.at} from ${punches} where ${punches.employeeId} = ${employees.id}
    and ${punches.at} >= (${hiredOn}::date - 1)::timestamp at time zone ${zone}
    and ${among} and ${startsTracking} order by ${punches.at} limit 1`;

export const firstPunchOn = (zone: Zone | SQLWrapper, hiredOn?: LocalDate, among?: SQL) =>
  subquery<LocalDate | null>`(${firstPunchAt(zone, hiredOn, among)} at time zone ${zone})::date`;

/** Null while they have not started. A first punch's workday can be a date beside its own. */
export const startedOn = (zone: Zone) =>
  subquery<LocalDate | null>`coalesce(${employees.trackedFrom}, ${firstPunchOn(zone)})::text`;
