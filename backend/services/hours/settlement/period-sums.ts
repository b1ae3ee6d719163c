import { earlierOf } from '@prumo/core/time/calendar';
import { payPeriodsIn, type PayCalendar } from '@prumo/core/time/pay-period';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { asked, sqlBuiltOnce } from '../../../data/built-once';
import { isAnyOf } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { periodSums, settledDays, summedFigures } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';
import { daySums } from '../day-sums';
import type { Backlog } from './claim';

const given = sql`json_to_recordset(${sql.placeholder('backlogs')}::json)
  as given("employeeId" uuid, "staleFrom" date, "from" date)`;

const dropSums = sqlBuiltOnce(sql`delete from ${periodSums} using ${given}
  where ${isAnyOf(periodSums.employeeId, asked.employeeIds)}
    and employee_id = "employeeId" and last_day >= "staleFrom"`);

const sums = summedFigures.map((figure) => daySums[figure]);

const addSums = sqlBuiltOnce(sql`
  insert into ${periodSums} (employee_id, first_day, last_day, ${sql.raw(summedFigures.map(toSnakeCase).join())})
  select "employeeId", period.*, sums.* from ${given}
  join json_to_recordset(${sql.placeholder('periods')}::json) as period("from" date, "to" date)
    on period."to" >= given."from"
  cross join lateral (select ${sql.join(sums, sql`, `)} from ${settledDays}
    where employee_id = "employeeId" and date between period."from" and period."to"
      and not provisional) sums`);

/** For people whose days have just been stored. */
export async function replacePeriodSums(
  tx: Transaction,
  { today }: CompanyNow,
  calendar: PayCalendar,
  settled: Backlog[],
) {
  const from = settled.map((backlog) => backlog.from).reduce(earlierOf, today);
  const backlogs = JSON.stringify(settled);
  await dropSums(tx, { backlogs, employeeIds: settled.map(({ employeeId }) => employeeId) });
  await addSums(tx, {
    backlogs,
    periods: JSON.stringify(payPeriodsIn({ from, to: today }, calendar)),
  });
}
