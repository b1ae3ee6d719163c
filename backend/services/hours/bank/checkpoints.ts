import { advanceBank } from '@prumo/core/rules/hours/bank/position';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { addDays, earlierOf } from '@prumo/core/time/calendar';
import { payPeriodOn, type PayCalendar } from '@prumo/core/time/pay-period';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function/memoize';
import { insertMany, isAnyOf } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { bankCheckpoints } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';
import type { Backlog } from '../settlement/claim';
import { loadBankHistories, type BankHistory } from './history';

/** One for each period in which the bank moved, one for the last that has ended, and one for today. */
function* checkpointsOf(
  history: BankHistory,
  periodAround: (date: LocalDate) => DateRange,
  today: LocalDate,
) {
  const { employeeId } = history;
  let { start: position, savedOn: date, movements: rest } = history;
  for (const through of [addDays(periodAround(today).from, -1), today]) {
    while (date === null || date < through) {
      const end = rest[0] ? earlierOf(periodAround(rest[0].date).to, through) : through;
      const inPeriod = rest.filter((movement) => movement.date <= end);
      position = advanceBank(position, inPeriod, end);
      rest = rest.slice(inPeriod.length);
      date = end;
      yield { employeeId, date, position, summary: summarizeBank(position, date) };
    }
  }
}

const idsOf = (backlogs: Backlog[]) => backlogs.map(({ employeeId }) => employeeId);

const dropCheckpoints = (tx: Transaction, backlogs: Backlog[]) =>
  tx.execute(sql`delete from ${bankCheckpoints}
    using json_to_recordset(${JSON.stringify(backlogs)}::json) as given("employeeId" uuid, "staleFrom" date)
    where ${isAnyOf(bankCheckpoints.employeeId, idsOf(backlogs))}
      and employee_id = "employeeId" and date >= "staleFrom"`);

/** For people whose days have just been settled again. */
export async function replaceCheckpoints(
  tx: Transaction,
  { today }: CompanyNow,
  calendar: PayCalendar,
  settled: Backlog[],
) {
  await dropCheckpoints(tx, settled);
  const periodAround = memoize((date: LocalDate) => payPeriodOn(date, calendar));
  const histories = await loadBankHistories(tx, idsOf(settled), today);
  await insertMany(
    tx,
    bankCheckpoints,
    histories.flatMap((history) => [...checkpointsOf(history, periodAround, today)]),
  );
}
