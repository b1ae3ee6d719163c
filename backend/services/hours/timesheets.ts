import { punchDatesFor } from '@prumo/core/rules/hours/settle-days';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { instantOf, isoOf } from '@prumo/core/time/zone';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { isFrozen } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { closedMonthsMeeting } from '../../data/period-people';
import { firstPunchAt, isCounted } from '../../data/punch-status';
import { holidays, planChanges, vacations } from '../../models/schedules/calendar';
import { parameterVersions } from '../../models/company';
import { settledDays } from '../../models/hours';
import { punches } from '../../models/ledger';
import { assignments, employees } from '../../models/employees';
import { requests } from '../../models/requests';
import { shiftVersions } from '../../models/schedules/shifts';
import type { Scope } from './scope';

export interface EmployeeRange extends DateRange {
  employeeId: string;
  /** Stored days before this date, by default `from`, keep the punches that they have. */
  pinnedBefore?: LocalDate;
}

type CompanyPart = Pick<Timesheet, 'parameters' | 'holidays' | 'shifts'>;
type PersonalPart = Omit<Timesheet, keyof CompanyPart | 'zone'> & { employeeId: string };

/** A punch can belong to the plan of a date this far from its own. */
const PLAN_MARGIN_DAYS = 2;

function windowOf(range: EmployeeRange, { zone }: Scope) {
  const { from, to } = punchDatesFor(range);
  return {
    id: range.employeeId,
    pinned_before: range.pinnedBefore ?? range.from,
    first_date: addDays(from, -PLAN_MARGIN_DAYS),
    last_date: addDays(to, PLAN_MARGIN_DAYS),
    starts_at: isoOf(instantOf(from, '00:00', zone)),
    ends_at: isoOf(instantOf(addDays(to, 1), '00:00', zone)),
  };
}

type Window = ReturnType<typeof windowOf>;

const asInstant = (at: SQLWrapper) => sql`(date_part('epoch', ${at}) * 1000)::bigint`;

const versionsOf = (value: string) =>
  sql.raw(`json_agg(json_build_object('effectiveFrom', effective_from, 'value', ${value})
    order by effective_from)`);

const selectPersonalParts = ({ companyId, zone }: Scope, windows: Window[]) => sql`
  select employees.id as "employeeId", hired_on::text as "hiredOn",
    tracked_from::text as "trackedFrom", terminated_on::text as "terminatedOn",
    to_json(${asInstant(firstPunchAt(zone))}) as "firstPunchAt",
    (select coalesce(json_agg(counted), '[]') from (
      select id, ${asInstant(punches.at)} as at from ${punches}
      where employee_id = employees.id and at >= wanted.starts_at and at < wanted.ends_at
        and ${isCounted}) counted) as punches,
    (select ${versionsOf('shift_id')} from ${assignments}
      where employee_id = employees.id
        and effective_to >= first_date and effective_from <= last_date) as assignments,
    (select coalesce(json_object_agg(date, times), '{}') from ${planChanges}
      where employee_id = employees.id and date between first_date and last_date) as "planChanges",
    (select coalesce(json_agg(json_build_object('from', starts_on, 'to', ends_on)), '[]')
      from ${vacations}
      where employee_id = employees.id and active and status = 'approved'
        and ends_on >= first_date and starts_on <= last_date) as vacations,
    (select coalesce(json_agg(json_build_object('from', date, 'to', end_date, 'start', times[1],
        'end', times[2], 'reasonCode', reason_code) order by created_at, id), '[]')
      from ${requests}
      where employee_id = employees.id and status = 'approved' and type <> 'correction'
        and end_date >= first_date and date <= last_date) as absences,
    (select coalesce(json_agg(json_build_object('date', date,
        'firstPunchAt', marks -> 0 -> 'at', 'lastPunchAt', marks -> -1 -> 'at') order by date), '[]')
      from ${settledDays}
      where employee_id = employees.id and date between first_date and last_date
        and mark_count > 0 and (date < pinned_before or ${isFrozen})) as "pinnedWorkdays",
    (select coalesce(json_agg(json_build_object('from', first_day, 'to', last_day,
        'leftOut', left_out)), '[]')
      from ${closedMonthsMeeting({ from: sql`first_date`, to: sql`last_date` })} closed) as "closedMonths"
  from json_to_recordset(${JSON.stringify(windows)}::json) as wanted(id uuid, pinned_before date,
    first_date date, last_date date, starts_at timestamptz, ends_at timestamptz)
  -- The limit keeps this a look-up by key, where a join might scan the whole company.
  cross join lateral (select * from ${employees} where id = wanted.id limit 1) employees
  where employees.company_id = ${companyId}`;

const selectCompanyPart = (companyId: string, shiftIds: string[], windows: Window[]) => sql`
  select
    (select ${versionsOf('value')} from ${parameterVersions}
      where company_id = ${companyId}) as parameters,
    (select coalesce(json_object_agg(date, name order by name), '{}') from ${holidays}
      where company_id = ${companyId} and active
        and date >= ${windows.map((window) => window.first_date).reduce(earlierOf)}
        and date <= ${windows.map((window) => window.last_date).reduce(laterOf)}) as holidays,
    (select coalesce(json_object_agg(shift_id, versions), '{}') from (
      select shift_id, ${versionsOf('value')} as versions from ${shiftVersions}
      where ${isAnyOf(shiftVersions.shiftId, shiftIds)} group by shift_id) used) as shifts`;

/**
 * What each person's range is settled from, by employee id, in two statements however many they
 * are. The stored days before each range must be up to date.
 */
export async function loadTimesheets(
  db: Queryable,
  scope: Scope,
  ranges: EmployeeRange[],
): Promise<Map<string, Timesheet>> {
  if (ranges.length === 0) return new Map();
  const { companyId, zone } = scope;
  const windows = ranges.map((range) => windowOf(range, scope));
  const { rows } = await db.execute<PersonalPart>(selectPersonalParts(scope, windows));
  const shiftIds = new Set(
    rows.flatMap((row) => row.assignments.flatMap(({ value }) => value ?? [])),
  );
  const shared = await db.execute<CompanyPart>(
    selectCompanyPart(companyId, [...shiftIds], windows),
  );
  const company = onlyRow(shared.rows);
  return new Map(rows.map(({ employeeId, ...own }) => [employeeId, { zone, ...company, ...own }]));
}
