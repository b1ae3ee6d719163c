import { advanceBank } from '@prumo/core/rules/hours/bank/position';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { addDays } from '@prumo/core/time/calendar';
import { payMonthOf, payPeriod, type PayCalendar } from '@prumo/core/time/pay-period';
import type { LocalDate } from '@prumo/core/time/units';
import { insertMany } from '../../../data/bulk';
import { loadPayCalendar } from '../../../data/closed-periods';
import type { Transaction } from '../../../data/database';
import { bankCheckpoints } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';
import type { Backlog } from '../settlement/claim';
import { loadBankHistories, type BankHistory } from './history';

const periodAround = (date: LocalDate, calendar: PayCalendar) =>
  payPeriod(payMonthOf(date, calendar), calendar);

/** One for each period in which the bank moved, and one at `through` even if it did not. */
function* checkpointsOf(history: BankHistory, calendar: PayCalendar, through: LocalDate) {
  let { start: position, savedOn: date, movements: rest } = history;
  while (date !== through) {
    const end = rest[0] ? periodAround(rest[0].date, calendar).to : through;
    const inPeriod = rest.filter((movement) => movement.date <= end);
    position = advanceBank(position, inPeriod, end);
    rest = rest.slice(inPeriod.length);
    date = end;
    yield {
      employeeId: history.employeeId,
      date,
      position,
      summary: summarizeBank(position, date),
    };
  }
}

/** Replaces the checkpoints that settling dropped, up to the last period that has ended. */
export async function saveCheckpoints(tx: Transaction, company: CompanyNow, settled: Backlog[]) {
  const calendar = await loadPayCalendar(tx, company.companyId);
  const through = addDays(periodAround(company.today, calendar).from, -1);
  const behind = settled
    .filter(({ staleFrom }) => staleFrom <= through)
    .map(({ employeeId }) => employeeId);
  if (behind.length === 0) return;
  const histories = await loadBankHistories(tx, behind, through);
  await insertMany(
    tx,
    bankCheckpoints,
    histories.flatMap((history) => [...checkpointsOf(history, calendar, through)]),
  );
}
