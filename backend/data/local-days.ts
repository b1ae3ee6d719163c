import { addDays } from '@prumo/core/time/calendar';
import type { DateRange, Zone } from '@prumo/core/time/units';
import { instantOf } from '@prumo/core/time/zone';
import { and, gte, lt, sql, type Column, type SQLWrapper } from 'drizzle-orm';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';

export const instantsOf = ({ from, to }: DateRange, zone: Zone) => ({
  start: new Date(instantOf(from, '00:00', zone)),
  end: new Date(instantOf(addDays(to, 1), '00:00', zone)),
});

const isDuring = (column: Column, { start, end }: Record<'start' | 'end', Date | SQLWrapper>) =>
  and(gte(column, start), lt(column, end));

/** Whether an instant column falls on the company's calendar dates `from` to `to`. */
export const fallsOn = (column: Column, dates: DateRange, zone: Zone) =>
  isDuring(column, instantsOf(dates, zone));

/** The same in a query that is built once, and given `instantsOf` the dates. */
export const fallsOnAskedDates = (column: Column) =>
  isDuring(column, { start: sql.placeholder('start'), end: sql.placeholder('end') });

const [BEFORE, AFTER] = [WORKDAY_REACH.before, WORKDAY_REACH.after].map((days) =>
  sql.raw(`${days}`),
);

/** The ends of `workdaysReaching`, for a punch's calendar date in SQL. */
export const firstWorkdayReaching = (date: SQLWrapper) => sql`(${date} - ${AFTER})`;
export const lastWorkdayReaching = (date: SQLWrapper) => sql`(${date} + ${BEFORE})`;
