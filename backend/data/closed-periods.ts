import { Refusal } from '@prumo/core/contracts/refusal';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import { payMonthOf, payPeriod, type PayCalendar } from '@prumo/core/time/pay-period';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { eq, sql } from 'drizzle-orm';
import { companies } from '../models/company';
// eslint-disable-next-line no-restricted-imports -- It asks only about a closed leaver's days.
import { bankEntries, settledDays } from '../models/hours';
import { assignments, employees } from '../models/employees';
import { periodMembers, periods } from '../models/closing';
import { builtOnce } from './built-once';
import type { Queryable, Transaction } from './database';
import { onlyRow } from './errors';
import { isEmployedIn, lastAssignmentIn, periodsOfTeam } from './period-people';
import { firstPunchOn } from './punch-status';
import { subquery } from './subquery';

declare const holdsClosingLock: unique symbol;

/** A transaction that holds its company's closing lock. */
export type HoursTransaction = Transaction & { [holdsClosingLock]: true };

/**
 * Changes to hours share this lock, and closing or reopening takes it alone, so a change lands
 * either wholly before a closing or is refused after it. Take it before any other lock.
 */
export async function lockClosing(tx: Transaction, companyId: string, mode: 'shared' | 'alone') {
  const lock = mode === 'shared' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await tx.execute(sql`select ${lock}(hashtextextended(${`closing ${companyId}`}, 0))`);
  return tx as HoursTransaction;
}

/** Days whose inputs a change touches. */
export interface AffectedDays {
  /** Without it, everyone's. */
  employeeIds?: string[];
  from: LocalDate;
  /** Without it, every later date. */
  to?: LocalDate;
  /**
   * `refuse`, the default, refuses a closed month that holds one of the people. `refuse_joining`
   * also refuses one that their team closed without them, for a change that would bring them into
   * it, such as a first punch or a leaver's payout. `skip` changes the open days only.
   */
  closedMonths?: 'refuse' | 'refuse_joining' | 'skip';
  /** Where the form shows that refusal. */
  field?: string;
}

const companyZone = subquery`select ${companies.timezone} from ${companies}
  where ${companies.id} = ${employees.companyId}`;
const trackedByThen = sql`coalesce(${employees.trackedFrom}, ${firstPunchOn(companyZone)}) <= ${periods.to}`;
const hasBankEntry = sql`exists (select from ${bankEntries} where ${bankEntries.employeeId} = ${employees.id}
  and ${bankEntries.date} between ${periods.from} and ${periods.to})`;

/**
 * The empty days after a leaver's last are none of a change's business unless it brings something
 * into them. So a leaver can be closed early without holding up holidays, shifts or parameters.
 */
const reachesMember = sql`(affected.joins or coalesce(${employees.terminatedOn} >= affected."from", true)
  or exists (select from ${settledDays} where ${settledDays.employeeId} = ${employees.id}
    and date between affected."from" and last_day and (kind <> 'untracked' or mark_count > 0)))`;

const closedPeople = (companyId: string) => sql`select first_day, last_day from (
    select * from ${periodMembers} where employee_id = any(affected.ids)
    union all select * from ${periodMembers} where affected.ids is null and company_id = ${companyId}
      and month >= to_char(affected."from", 'YYYY-MM')) member
  join ${employees} on ${employees.id} = member.employee_id where ${reachesMember}`;

/** A team's closed month would hold anyone of the team who has hours in it. */
const closedTeams = (companyId: string) => sql`select from_date, to_date from ${periods}
  where affected.ids is null and ${periods.companyId} = ${companyId}
  union all select from_date, to_date
  from (select * from ${employees} where id = any(affected.ids) offset 0) employees
  cross join lateral (select * from ${assignments} where employee_id = employees.id offset 0) assignments
  cross join ${periodsOfTeam({ from: sql`affected."from"`, to: sql`affected."to"` })}
  where ${lastAssignmentIn(periods)}
    and (affected.joins or (${isEmployedIn(periods)} and (${trackedByThen} or ${hasBankEntry})))`;

/** Most changes come after it, and then nobody has to be looked up. */
const lastClosedMonth = (companyId: string) => sql`greatest(
  (select max(month) from ${periods} where company_id = ${companyId}),
  (select max(month) from ${periodMembers} where company_id = ${companyId}))`;

/** The places in `days` of those that touch a closed month, each with the dates of the latest. */
export async function findClosed(db: Queryable, companyId: string, days: AffectedDays[]) {
  const checked = days.flatMap(
    ({ employeeIds: ids, from, to = LATEST_DATE, closedMonths }, place) =>
      closedMonths === 'skip'
        ? []
        : { place, ids, from, to, joins: closedMonths === 'refuse_joining' },
  );
  const { rows } = await db.execute<Record<'from' | 'to', LocalDate> & { place: number }>(sql`
    select distinct on (place) first_day::text as "from", last_day::text as "to", place
    from json_to_recordset(${JSON.stringify(checked)}::json)
      as affected(place int, ids uuid[], "from" date, "to" date, joins boolean)
    cross join lateral (${closedPeople(companyId)} union all ${closedTeams(companyId)}) closed
    where to_char(affected."from", 'YYYY-MM') <= ${lastClosedMonth(companyId)}
      and last_day >= affected."from" and first_day <= affected."to"
    order by place, last_day desc`);
  return rows;
}

/** Refuses the first of these that touches a closed month. */
export async function assertOpen(tx: HoursTransaction, companyId: string, days: AffectedDays[]) {
  const [closed] = await findClosed(tx, companyId, days);
  if (!closed) return;
  const { place, ...dates } = closed;
  const field = days[place]?.field;
  throw new Refusal('period_closed', { ...dates, ...(field && { field }) });
}

/** The months that are closed for anyone, with their dates. */
export const closedMonthsOf = (companyId: string) => subquery<PayCalendar['closed']>`
  select coalesce(jsonb_object_agg(month, json_build_object('from', from_date, 'to', to_date)), '{}')
  from (select month, from_date, to_date from ${periods} where company_id = ${companyId}
    union select month, first_day, last_day from ${periodMembers} where company_id = ${companyId}) months`;

const selectPayCalendar = builtOnce((db) =>
  db
    .select({ closingDay: companies.closingDay, closed: companies.keptMonths })
    .from(companies)
    .where(eq(companies.id, sql.placeholder('companyId'))),
);

export const loadPayCalendar = async (db: Queryable, companyId: string): Promise<PayCalendar> =>
  onlyRow(await selectPayCalendar(db, { companyId }));

/** A pay month with its dates; by default, the one that holds today. */
export async function loadPayMonth(
  db: Queryable,
  { companyId, today }: { companyId: string; today: LocalDate },
  chosen?: Month,
) {
  const calendar = await loadPayCalendar(db, companyId);
  const month = chosen ?? payMonthOf(today, calendar);
  return { month, range: payPeriod(month, calendar) };
}
