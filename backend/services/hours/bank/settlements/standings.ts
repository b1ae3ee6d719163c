import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type {
  getBankStandings,
  PersonStanding,
} from '@prumo/core/contracts/hours/bank-settlements';
import { standingOf } from '@prumo/core/rules/hours/bank/settlement';
import type { LocalDate } from '@prumo/core/time/units';
import { findClosed } from '../../../../data/closed-periods';
import type { Actor } from '../../../actor';
import type { Context } from '../../../context';
import { mayChangeOwnHours, ownAmong } from '../../../reach';
import { loadTerms } from '../../rule-books';
import type { Settled } from '../../settled-days';
import { ensureSettled } from '../../settlement/ensure-settled';
import { runningBankSummaries } from '../balances';
import { daysOfEntry } from '../post-entries';
import { findBankHolders, type BankHolders } from './holders';
import { findSettledAfter } from './posted';

async function loadObstacles(db: Settled, actor: Actor, ids: string[], date: LocalDate) {
  const settledLater = await findSettledAfter(db, ids, date);
  const days = ids.map((employeeId) => daysOfEntry({ employeeId, date }));
  const closed = new Set(
    (await findClosed(db, actor.companyId, days)).map(({ place }) => ids[place]),
  );
  const own = (await mayChangeOwnHours(db, actor)) ? [] : await ownAmong(db, actor, ids);
  return (id: string): PersonStanding['obstacle'] => {
    if (settledLater.has(id)) return 'settled_later';
    if (closed.has(id)) return 'period_closed';
    return own.includes(id) ? 'own_hours' : null;
  };
}

/** Those of the holders whose bank has any credit or debt. */
export async function loadStandings(
  db: Settled,
  actor: Actor,
  holders: BankHolders,
): Promise<PersonStanding[]> {
  const { date } = holders;
  const summaries = await runningBankSummaries(db, holders.ids, date);
  const banks = holders.people.flatMap((person) => {
    const summary = summaries.get(person.employeeId);
    return summary && summary.payableMin + summary.debtMin > 0 ? { person, summary } : [];
  });
  const ids = banks.map(({ person }) => person.employeeId);
  const termsOf = await loadTerms(db, actor.companyId, ids);
  const obstacleOf = await loadObstacles(db, actor, ids, date);
  return banks.map(({ person: { terminatedOn, ...person }, summary }) => ({
    obstacle: obstacleOf(person.employeeId),
    ...person,
    ...standingOf(summary, {
      capMin: termsOf(person.employeeId, date).rules.bankCapMin,
      hasLeft: terminatedOn !== null && terminatedOn <= date,
    }),
  }));
}

export async function readStandings(
  context: Context,
  actor: Actor,
  { employeeId, ...scope }: QueryOf<typeof getBankStandings>,
) {
  const employeeIds = employeeId ? [employeeId] : undefined;
  const holders = await findBankHolders(context.db, actor, { ...scope, employeeIds });
  const db = await ensureSettled(context.db, actor, holders.ids, holders.date);
  return { date: holders.date, people: await loadStandings(db, actor, holders) };
}
