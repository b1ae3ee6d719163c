import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { asked, sqlBuiltOnce } from '../../../data/built-once';
import { idArray, isAnyOf } from '../../../data/bulk';
import { lockClosing } from '../../../data/closed-periods';
import type { Queryable, Transaction } from '../../../data/database';
import { settledDays, settlementCursors } from '../../../models/hours';
import { punches } from '../../../models/ledger';
import { employees } from '../../../models/employees';
import { staleMarks } from '../../../models/stale-marks';
import { CLOCK_TOLERANCE_MS } from '../../clock-check';
import type { CompanyNow } from '../../company-now';

/** One person's out-of-date days. They run to today, as a workday can depend on all before it. */
export type Backlog = {
  employeeId: string;
  /** Whatever is stored from this date on is dropped. */
  staleFrom: LocalDate;
  /** The first of those dates that can have anything to store. */
  from: LocalDate;
};

/** A change on one date can move punches of a workday that began this many days before. */
const REACH_BACK_DAYS = sql.raw(`${WORKDAY_REACH.after}`);

type Moments = Record<'now' | 'beyondTolerance', string | Placeholder>;

const momentsOf = (now: Instant): Moments => ({
  now: isoOf(now),
  beyondTolerance: isoOf(now + CLOCK_TOLERANCE_MS),
});

const askedMoments: Moments = {
  now: sql.placeholder('now'),
  beyondTolerance: sql.placeholder('beyondTolerance'),
};

const wasSettledEarly = ({ beyondTolerance }: Moments) =>
  sql`${settlementCursors.settledAt} > ${beyondTolerance}`;

const isDueAt = (moments: Moments) =>
  sql`(${settlementCursors.employeeId} is null or ${settlementCursors.dueAt} <= ${moments.now}
    or ${wasSettledEarly(moments)})`;

export const isCursorDue = (now: Instant) => isDueAt(momentsOf(now));

/**
 * For a row of `employees`, the first date that can have anything to store or to drop. A day that is
 * about to go would otherwise be carried into the bank's cap.
 */
export const firstDateToSettle = ({
  today,
  zone,
}: Record<'today' | 'zone', string | Placeholder>) =>
  sql`least(greatest(hired_on, coalesce(tracked_from, 'infinity')), ${today},
    (select min(date) from ${settledDays} where employee_id = employees.id),
    (select (min(at) at time zone ${zone})::date - ${REACH_BACK_DAYS} from ${punches}
      where employee_id = employees.id))`;

const selectBacklogs = (marks: SQL, people: SQL | undefined) =>
  sqlBuiltOnce<Backlog>(sql`
    with marks as (${marks}),
      stale as (
        select employees.id, ${firstDateToSettle(asked)} as first_date,
          case when ${settlementCursors.employeeId} is null then ${EARLIEST_DATE}::date
            -- A day off that changes can make an earlier one of its week a rest day.
            else least(marked.from_date - ${REACH_BACK_DAYS},
              date_trunc('week', marked.from_date::timestamp)::date, open_from, ${asked.today},
              case when ${wasSettledEarly(askedMoments)}
                then ${asked.today}::date - ${REACH_BACK_DAYS} end) end as date
        from ${employees}
        left join ${settlementCursors} on ${settlementCursors.employeeId} = employees.id
        left join (select employee_id, min(from_date) as from_date from marks group by 1) marked
          on marked.employee_id = employees.id
        where ${people}
          and (marked.employee_id is not null or ${isDueAt(askedMoments)}))
    select id as "employeeId", date::text as "staleFrom", greatest(date, first_date)::text as "from"
    from stale order by id`);

/** Gives a function for the backlogs of some people, or of all, going by the marks that a query gives. */
function backlogsBy(marksWhere: (theirs: SQL | undefined) => SQL) {
  const among = (employeeIds?: Placeholder) => {
    const theirs = (companyId: Column, id: Column) =>
      and(eq(companyId, asked.companyId), employeeIds && isAnyOf(id, employeeIds));
    const marks = marksWhere(theirs(staleMarks.companyId, staleMarks.employeeId));
    return selectBacklogs(marks, theirs(employees.companyId, employees.id));
  };
  const [ofSome, ofAll] = [among(asked.employeeIds), among()];
  return (
    db: Queryable,
    { companyId, zone, today, now }: CompanyNow,
    employeeIds?: readonly string[],
  ) =>
    (employeeIds ? ofSome : ofAll)(db, { companyId, zone, today, employeeIds, ...momentsOf(now) });
}

/** Who needs settling, in the order in which they are locked. */
export const findBacklogs = backlogsBy(
  (theirs) => sql`select * from ${staleMarks} where ${theirs}`,
);

const takeBacklogs = backlogsBy(
  (theirs) => sql`delete from ${staleMarks} where ${theirs} returning *`,
);

/** Until the transaction ends, nobody else settles these people or closes a period. */
export async function lockHours(tx: Transaction, company: CompanyNow, ids: readonly string[]) {
  await lockClosing(tx, company.companyId, 'shared');
  // A conflicting row is locked even though the condition keeps it from being written.
  await tx.execute(sql`
    insert into ${settlementCursors} (employee_id, open_from, due_at)
    select id, ${EARLIEST_DATE}, '-infinity' from unnest(${idArray(ids)}) id order by id
    on conflict (employee_id) do update set due_at = null where false`);
}

/**
 * Takes over what is still out of date once the lock is held. The marks go before any input is
 * read, so a change that commits meanwhile keeps its own mark and is settled next time.
 */
export async function claimBacklogs(tx: Transaction, company: CompanyNow, ids: readonly string[]) {
  await lockHours(tx, company, ids);
  return takeBacklogs(tx, company, ids);
}
