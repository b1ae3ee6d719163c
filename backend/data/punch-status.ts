import type { LocalDate, Zone } from '@prumo/core/time/units';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { HELD_PUNCH } from '@prumo/core/rules/punches/counting';
import { settledDays } from '../models/hours';
import { annulments, closedPeriodPunches, driftAcceptances, punches } from '../models/ledger';
import { employees } from '../models/employees';
import { subquery } from './subquery';
import { firstWorkdayReaching, lastWorkdayReaching } from './local-days';

// Conditions on a row of `punches`.

export const isAnnulled = subquery<boolean>`exists (
  select from ${annulments} where ${annulments.punchId} = ${punches.id})`;

export const isAccepted = subquery<boolean>`exists (
  select from ${driftAcceptances} where ${driftAcceptances.punchId} = ${punches.id})`;

const needsAcceptance =
  sql`${punches.source} = ${HELD_PUNCH.source} and ${HELD_PUNCH.event} = any(${punches.events})`.inlineParams();

export const awaitsAcceptance = subquery<boolean>`${needsAcceptance} and not ${isAccepted}`;

/** The punch takes part in its day's hours. */
export const isCounted = subquery<boolean>`not ${isAnnulled} and not ${awaitsAcceptance}`;

/** At most a day from the company's own. */
const utcDate = sql`${punches.at}::date`;

/** The row of `settledDays` is one of the few whose marks could hold the punch. */
export const isDayNearPunch = sql`${settledDays.employeeId} = ${punches.employeeId}
  and ${settledDays.date} between ${firstWorkdayReaching(utcDate)} - 1 and ${lastWorkdayReaching(utcDate)} + 1`;

export const isInSomeDay = subquery<boolean>`exists (select from ${settledDays}
  where ${isDayNearPunch} and strpos(${settledDays.marks}::text, ${punches.id}::text) > 0)`;

/** Its workday was closed without it. */
export const isLeftOut = subquery<boolean>`exists (select from ${closedPeriodPunches}
  where ${closedPeriodPunches.punchId} = ${punches.id}) and not ${isInSomeDay}`;

/** No outage lasts a year, so the terminal's clock was wrong. */
const isFromLostClock = sql`(${punches.source} = 'terminal'
  and ${punches.at} < ${punches.receivedAt} - interval '1 year')`;

/** For a row of `employees`, the punch that starts their tracking when no date is set. */
export const firstPunchAt = (
  zone: Zone | SQLWrapper,
  hiredOn: LocalDate | SQLWrapper = employees.hiredOn,
  among: SQL = isCounted,
) =>
  subquery`select ${punches.at} from ${punches} where ${punches.employeeId} = ${employees.id}
    and ${punches.at} >= (${hiredOn}::date - 1)::timestamp at time zone ${zone}
    and ${among} and not ${isFromLostClock} order by ${punches.at} limit 1`;

export const firstPunchOn = (zone: Zone | SQLWrapper, hiredOn?: LocalDate, among?: SQL) =>
  subquery<LocalDate | null>`(${firstPunchAt(zone, hiredOn, among)} at time zone ${zone})::date`;
