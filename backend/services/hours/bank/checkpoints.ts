import { advanceBank } from '@prumo/core/rules/bank/position';
import { addDays } from '@prumo/core/time/calendar';
import { payMonthOf, payPeriod, type PayCalendar } from '@prumo/core/time/pay-period';
import type { LocalDate } from '@prumo/core/time/units';
import { insertMany } from '../../../data/bulk';
import { loadPayCalendar } from '../../../data/closed-periods';
import type { Transaction } from '../../../data/database';
import { bankCheckpoints } from '../../../models/hours';
import type { Scope } from '../scope';
import type { Backlog } from '../settlement/claim';
import { loadBankHistories, type BankHistory } from './history';

const periodAround = (date: LocalDate, calendar: PayCalendar) =>
  payPeriod(payMonthOf(date, calendar), calendar);

/** One for each period in which the bank moved. */
function* checkpointsOf({ employeeId, start, movements }: BankHistory, calendar: PayCalendar) {
  let position = start;
  let rest = movements;
  while (rest[0]) {
    const date = periodAround(rest[0].date, calendar).to;
    const inPeriod = rest.filter((movement) => movement.date <= date);
    position = advanceBank(position, inPeriod, date);
    rest = rest.slice(inPeriod.length);
    yield { employeeId, date, position };
  }
}

/** Replaces the checkpoints that settling dropped, up to the last period that has ended. */
export async function saveCheckpoints(tx: Transaction, scope: Scope, settled: Backlog[]) {
  const calendar = await loadPayCalendar(tx, scope.companyId);
  const through = addDays(periodAround(scope.today, calendar).from, -1);
  const behind = settled
    .filter(({ staleFrom }) => staleFrom <= through)
    .map(({ employeeId }) => employeeId);
  if (behind.length === 0) return;
  const histories = await loadBankHistories(tx, behind, through);
  await insertMany(
    tx,
    bankCheckpoints,
    histories.flatMap((history) => [...checkpointsOf(history, calendar)]),
  );
}
