import { recordOf } from '@prumo/core/record-of';
import type { RatedOvertime } from '@prumo/core/rules/hours/rates';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { pick } from 'es-toolkit/object/pick';
import { isAnyOf } from '../../data/bulk';
import { isEmployedIn } from '../../data/period-people';
import { selectMany } from '../../data/select-many';
import { employees } from '../../models/employees';
import type { SummedFigure } from '../../models/hours';
import type { Actor } from '../actor';
import { daySums, keptSumsOf } from '../hours/day-sums';
import { dayColumns as day, daysIn, type Settled } from '../hours/settled-days';
import { finishedDaysOf, type Coverage } from './coverage';

/** The named sums for each person, or each date, that has any day. */
export async function sumDays<Name extends string>(
  db: Settled,
  days: Coverage['days'],
  by: 'employeeId' | 'date',
  sums: Record<Name, SQL>,
) {
  const names = Object.keys(sums) as Name[];
  const fields: Record<string, SQL> = { key: sql`${day[by]}`, ...sums };
  const rows = await selectMany(db, fields, (select) =>
    select.from(daysIn(db)).where(days).groupBy(day[by]),
  );
  return new Map(
    rows.map((row) => [String(row.key), recordOf(names, (name) => Number(row[name]))]),
  );
}

/** By employee id, for these people or everyone. Only those with no kept sums have their days added up. */
export async function sumPeriod(
  db: Settled,
  actor: Actor,
  range: DateRange,
  names: SummedFigure[],
  ids?: string[],
) {
  const kept = keptSumsOf(db, employees.id, range, names);
  const fields = {
    id: employees.id,
    keptFor: kept.lastDay,
    ...recordOf(names, (name) => kept[name]),
  };
  const rows = await selectMany(db, fields, (select) =>
    select
      .from(employees)
      // Which days of anyone else count depends on their closing.
      .leftJoinLateral(kept, isEmployedIn(range))
      .where(and(eq(employees.companyId, actor.companyId), ids && isAnyOf(employees.id, ids))),
  );
  const others = rows.filter(({ keptFor }) => !keptFor).map(({ id }) => id);
  const sums = await sumDays(
    db,
    finishedDaysOf(actor, range, others),
    'employeeId',
    pick(daySums, names),
  );
  for (const row of rows) if (row.keptFor) sums.set(row.id, row);
  return sums;
}

/** By employee id, the overtime of those who have any, added up by rate and destination. */
export async function sumOvertime(db: Settled, days: Coverage['days']) {
  const { rows } = await db.execute<RatedOvertime & { id: string }>(sql`
    select ${day.employeeId} as id, percent, "to",
      sum(minutes)::int as minutes, sum("nightMin")::int as "nightMin"
    from ${daysIn(db)} cross join jsonb_to_recordset(${day.overtime})
      as part(percent float8, "to" text, minutes int, "nightMin" int)
    where ${and(days, sql`${day.overtime} <> '[]'`)} group by 1, 2, 3`);
  return new Map(Object.entries(groupBy(rows, ({ id }) => id)));
}
