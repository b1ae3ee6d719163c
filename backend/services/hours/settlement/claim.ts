import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { sql, type SQL } from 'drizzle-orm';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { idArray, isAnyOf } from '../../../data/bulk';
import { lockClosing } from '../../../data/closed-periods';
import type { Queryable, Transaction } from '../../../data/database';
import { settlementCursors } from '../../../models/hours';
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

const wasSettledEarly = (now: number) =>
  sql`${settlementCursors.settledAt} > ${isoOf(now + CLOCK_TOLERANCE_MS)}`;

export const isCursorDue = (now: number) =>
  sql`(${settlementCursors.employeeId} is null or ${settlementCursors.dueAt} <= ${isoOf(now)}
    or ${wasSettledEarly(now)})`;

function among(
  table: typeof staleMarks | typeof employees,
  company: CompanyNow,
  ids?: readonly string[],
) {
  const listed = ids ? isAnyOf('id' in table ? table.id : table.employeeId, ids) : sql`true`;
  return sql`${table.companyId} = ${company.companyId} and ${listed}`;
}

async function backlogsFrom(
  db: Queryable,
  company: CompanyNow,
  marks: SQL,
  ids?: readonly string[],
) {
  const { rows } = await db.execute<Backlog>(sql`
    with marks as (${marks}),
      stale as (
        select employees.id, greatest(hired_on, coalesce(tracked_from, 'infinity')) as tracked_from,
          case when ${settlementCursors.employeeId} is null then ${EARLIEST_DATE}::date
            -- A day off that changes can make an earlier one of its week a rest day.
            else least(marked.from_date - ${REACH_BACK_DAYS},
              date_trunc('week', marked.from_date::timestamp)::date, open_from, ${company.today},
              case when ${wasSettledEarly(company.now)}
                then ${company.today}::date - ${REACH_BACK_DAYS} end) end as date
        from ${employees}
        left join ${settlementCursors} on ${settlementCursors.employeeId} = employees.id
        left join (select employee_id, min(from_date) as from_date from marks group by 1) marked
          on marked.employee_id = employees.id
        where ${among(employees, company, ids)}
          and (marked.employee_id is not null or ${isCursorDue(company.now)}))
    select id as "employeeId", date::text as "staleFrom",
      greatest(date, least(tracked_from, ${company.today},
        (select (min(at) at time zone ${company.zone})::date - ${REACH_BACK_DAYS} from ${punches}
          where employee_id = stale.id)))::text as "from"
    from stale order by id`);
  return rows;
}

/** Who needs settling, in the order in which they are locked. */
export function findBacklogs(db: Queryable, company: CompanyNow, ids?: readonly string[]) {
  const marks = sql`select * from ${staleMarks} where ${among(staleMarks, company, ids)}`;
  return backlogsFrom(db, company, marks, ids);
}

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
  const marks = sql`delete from ${staleMarks} where ${among(staleMarks, company, ids)} returning *`;
  return backlogsFrom(tx, company, marks, ids);
}
