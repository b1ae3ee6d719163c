import { MAX_SUNDAYS_IN_A_ROW } from '@prumo/core/rules/hours/legal-limits';
import { needsRunningTotals } from '@prumo/core/rules/hours/running-totals';
import { punchDatesFor } from '@prumo/core/rules/hours/settle-days';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { instantOf, isoOf } from '@prumo/core/time/zone';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { asked, sqlBuiltOnce } from '../../data/built-once';
import { idArray, isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { versionsOf } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { closedMonthsMeeting } from '../../data/period-people';
import { firstPunchAt, isCounted } from '../../data/punch-status';
import { keptSiteJson, siteIdsIn } from '../../data/sites';
import { holidays, planChanges } from '../../models/schedules/calendar';
import { vacations } from '../../models/vacations';
import { settledDays } from '../../models/hours';
import { punches } from '../../models/ledger';
import { assignments, employees } from '../../models/employees';
import { punchMoves } from '../../models/punch-moves';
import { requests } from '../../models/requests';
import { shiftVersions } from '../../models/schedules/shifts';
import { sites } from '../../models/sites';
import { loadCarriedTotals } from './carried-totals';
import { idsNamedIn, ownRuleColumns, sharedRuleColumns, type SharedRules } from './rule-books';
import type { CompanyNow } from '../company-now';
import { isFrozen } from './settled-days';

export interface EmployeeRange extends DateRange {
  employeeId: string;
  /** Stored days before this date, by default `from`, keep the punches that they have. */
  pinnedBefore?: LocalDate;
  /** For a reader of plans alone. Such a timesheet cannot be settled. */
  withoutPunches?: true;
}

type CompanyPart = SharedRules & Pick<Timesheet, 'holidays' | 'shifts' | 'sites'>;
type PersonalPart = Omit<Timesheet, keyof CompanyPart | 'zone' | 'carried'> & {
  employeeId: string;
  /** Workdays, by punch id. */
  moves: Record<string, LocalDate> | null;
};

/** A punch can belong to the plan of a date this far from its own. */
const PLAN_MARGIN_DAYS = WORKDAY_REACH.after;

function windowOf(range: EmployeeRange, { zone }: CompanyNow) {
  const { from, to } = punchDatesFor(range);
  return {
    id: range.employeeId,
    range_from: range.from,
    pinned_before: range.pinnedBefore ?? range.from,
    first_date: addDays(from, -PLAN_MARGIN_DAYS),
    last_date: addDays(to, PLAN_MARGIN_DAYS),
    starts_at: isoOf(instantOf(from, '00:00', zone)),
    ends_at: isoOf(instantOf(range.withoutPunches ? from : addDays(to, 1), '00:00', zone)),
  };
}

const asInstant = (at: SQLWrapper) => sql`(date_part('epoch', ${at}) * 1000)::bigint`;

const sundaysBeforeWindow = sql.raw(
  Array.from(
    { length: MAX_SUNDAYS_IN_A_ROW },
    (_, weeks) => `range_from - extract(isodow from range_from)::int - ${weeks * 7}`,
  ).join(),
);

const selectPersonalParts = sqlBuiltOnce<PersonalPart>(sql`
  select employees.id as "employeeId", joined_on::text as "hiredOn",
    birth_date::text as "birthDate", sex,
    tracked_from::text as "trackedFrom", terminated_on::text as "terminatedOn",
    case when tracked_from is null then to_json(${asInstant(firstPunchAt(asked.zone))}) end as "firstPunchAt",
    (select coalesce(json_agg(counted), '[]') from (
      select id, ${asInstant(punches.at)} as at from ${punches}
      where employee_id = employees.id and at >= wanted.starts_at and at < wanted.ends_at
        and ${isCounted}) counted) as punches,
    (select json_object_agg(punch_id, workday order by position) from ${punchMoves}
      where employee_id = employees.id and workday between first_date and last_date) as moves,
    placed.*,
    -- Which days off are rest days depends on the rest of their week.
    (select coalesce(json_object_agg(date, json_build_object('times', times, 'dailyMin', daily_min,
        'worksHoliday', works_holiday, 'onCall', on_call, 'extra', extra)), '{}')
      from ${planChanges}
      where employee_id = employees.id and date between first_date and last_date + 6) as "planChanges",
    (select coalesce(json_agg(date), '[]') from ${settledDays}
      where employee_id = employees.id and date = any(array[${sundaysBeforeWindow}])
        and mark_count > 0) as "sundaysWorked",
    (select coalesce(json_agg(json_build_object('from', starts_on, 'to', ends_on)), '[]')
      from ${vacations}
      where employee_id = employees.id and active and status = 'approved'
        and ends_on >= first_date and starts_on <= last_date) as vacations,
    (select coalesce(json_agg(json_build_object('from', date, 'to', end_date, 'start', times[1],
        'end', times[2], 'reasonCode', reason_code, 'companyReason', company_reason)
        order by created_at, id), '[]')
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
  from json_to_recordset(${sql.placeholder('windows')}::json) as wanted(id uuid,
    range_from date, pinned_before date,
    first_date date, last_date date, starts_at timestamptz, ends_at timestamptz)
  -- The limit keeps this a look-up by key, where a join might scan the whole company.
  cross join lateral (select * from ${employees} where id = wanted.id limit 1) employees
  cross join lateral (select ${versionsOf('shift_id')} as assignments,
      ${versionsOf('site_ids')} as "siteIds", ${versionsOf('starting_week')} as "startingWeeks",
      ${ownRuleColumns}
    from ${assignments} where employee_id = employees.id
      and effective_to >= first_date and effective_from <= last_date) placed
  where employees.company_id = ${asked.companyId}`);

const isOfTheirShifts = isAnyOf(shiftVersions.shiftId, sql.placeholder('shiftIds'));

const selectCompanyPart = sqlBuiltOnce<CompanyPart>(sql`
  select ${sharedRuleColumns},
    (select coalesce(json_object_agg(date, name order by name), '{}') from ${holidays}
      where company_id = ${asked.companyId} and active
        and date between ${asked.from} and ${asked.to}) as holidays,
    (select coalesce(json_object_agg(shift_id, versions), '{}') from (
      select shift_id, ${versionsOf('value')} as versions from ${shiftVersions}
      where ${isOfTheirShifts} group by shift_id) used) as shifts,
    (select coalesce(json_object_agg(id, ${keptSiteJson}), '{}') from ${sites}
      where id = any(${idArray(sql.placeholder('siteIds'))} || array(
        select unnest(${siteIdsIn(shiftVersions.value)})
        from ${shiftVersions} where ${isOfTheirShifts}))) as sites`);

/**
 * What each person's range is settled from, by employee id, in a few statements however many they
 * are. The stored days before each range must be up to date.
 */
export async function loadTimesheets(
  db: Queryable,
  company: CompanyNow,
  ranges: EmployeeRange[],
): Promise<Map<string, Timesheet>> {
  if (ranges.length === 0) return new Map();
  const { companyId, zone } = company;
  const windows = ranges.map((range) => windowOf(range, company));
  const rows = await selectPersonalParts(db, { companyId, zone, windows: JSON.stringify(windows) });
  const common = onlyRow(
    await selectCompanyPart(db, {
      companyId,
      from: windows.map((window) => window.first_date).reduce(earlierOf),
      to: windows.map((window) => window.last_date).reduce(laterOf),
      agreementIds: idsNamedIn(rows.map((own) => own.agreementIds)),
      shiftIds: idsNamedIn(rows.map((own) => own.assignments)),
      siteIds: idsNamedIn(rows.map((own) => own.siteIds)),
    }),
  );
  const timesheets = new Map<string, Timesheet>();
  for (const { employeeId, moves, ...own } of rows) {
    if (moves) own.punches = own.punches.map((punch) => ({ ...punch, movedTo: moves[punch.id] }));
    timesheets.set(employeeId, { zone, ...common, ...own, carried: null });
  }

  const counting = ranges.filter(({ employeeId, withoutPunches }) => {
    const timesheet = timesheets.get(employeeId);
    return !withoutPunches && timesheet && needsRunningTotals(timesheet);
  });
  const carried = await loadCarriedTotals(db, companyId, counting);
  for (const [id, timesheet] of timesheets) timesheet.carried = carried.get(id) ?? null;
  return timesheets;
}
