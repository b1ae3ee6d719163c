import { addDays, mondayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { idArray } from '../../data/bulk';
import { isClosedFor } from '../../data/closings';
import { employees } from '../../models/employees';
import type { Coverage } from '../reports/coverage';
import { dayColumns as day, daysIn, isDayOf, isFrozen, type Settled } from '../hours/settled-days';

export const DAYS_BEFORE_SUNDAY = 6;

const wholeDayDeducted = sql`${day.payrollAbsenceMin} > 0`;
const sunday = sql`(${day.date} + 7 - extract(isodow from ${day.date})::int)`;

const datesWhere = (date: SQLWrapper, condition: SQL) =>
  sql<LocalDate[]>`coalesce(
    json_agg(distinct ${date} order by ${date}) filter (where ${condition}), '[]')`;

/**
 * Each person's deducted days, and the weeks whose paid rest was lost (Lei 605 art. 6). A week
 * belongs to the period that holds its Sunday, so one that spans two periods is counted once, and
 * someone who left before that Sunday has no rest to lose.
 */
export async function loadDeductedDates(
  db: Settled,
  { employeeIds, range: { from, to } }: Pick<Coverage, 'employeeIds' | 'range'>,
) {
  const rows = await db
    .select({
      employeeId: day.employeeId,
      absenceDays: datesWhere(day.date, sql`${wholeDayDeducted} and ${day.date} >= ${from}`),
      lostRest: datesWhere(
        sunday,
        sql`${day.losesRest} and ${sunday} between ${from} and least(${employees.terminatedOn}, ${to})`,
      ),
    })
    .from(daysIn(db))
    .innerJoin(employees, eq(employees.id, day.employeeId))
    .where(
      and(
        isDayOf(employeeIds, { from: addDays(from, -DAYS_BEFORE_SUNDAY), to }),
        or(wholeDayDeducted, day.losesRest),
      ),
    )
    .groupBy(day.employeeId);
  return new Map(rows.map(({ employeeId, ...dates }) => [employeeId, dates]));
}

/** Those whose first week began in the period before, with a day that is open and can still cost its rest. */
export async function findWithFirstRestOpen(
  db: Settled,
  { employeeIds, range }: Pick<Coverage, 'employeeIds' | 'range'>,
) {
  const [monday, eve] = [mondayOf(range.from), addDays(range.from, -1)];
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from unnest(${idArray(employeeIds)}) person(id)
    where case when ${isClosedFor(sql`person.id`, monday, eve)} then false
      else exists (select from ${daysIn(db)} where employee_id = person.id
        and date between ${monday} and ${eve} and kind <> 'untracked' and not ${isFrozen} offset 0) end`);
  return new Set(rows.map(({ id }) => id));
}
