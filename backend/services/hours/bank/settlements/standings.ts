import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type {
  getBankStandings,
  PersonStanding,
} from '@prumo/core/contracts/hours/bank-settlements';
import { needsSettling, standingOf } from '@prumo/core/rules/hours/bank/settlement';
import type { LocalDate } from '@prumo/core/time/units';
import { findClosed } from '../../../../data/closed-periods';
import { sideBySide } from '../../../../data/side-by-side';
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

type Bank = Omit<PersonStanding, 'obstacle'>;

/** Those of the holders whose bank has any credit or debt. */
export async function loadStandings(db: Settled, actor: Actor, { date, people, ids }: BankHolders) {
  const [summaries, termsOf] = await sideBySide(db, [
    () => runningBankSummaries(db, ids, date),
    () => loadTerms(db, actor.companyId, ids),
  ]);
  return people.flatMap(({ employeeId, name, registration, terminatedOn }): Bank | [] => {
    const summary = summaries.get(employeeId);
    if (!summary || summary.payableMin + summary.debtMin === 0) return [];
    const standing = standingOf(summary, {
      capMin: termsOf(employeeId, date).rules.bankCapMin,
      hasLeft: terminatedOn !== null && terminatedOn <= date,
    });
    return { employeeId, name, registration, ...standing };
  });
}

/** Adds why the actor cannot settle each of these banks on a date. */
export async function withObstacles(db: Settled, actor: Actor, banks: Bank[], date: LocalDate) {
  const ids = banks.map(({ employeeId }) => employeeId);
  const days = ids.map((employeeId) => daysOfEntry({ employeeId, date }));
  const [settledLater, closedDays, own, mayOwn] = await sideBySide(db, [
    () => findSettledAfter(db, ids, date),
    () => findClosed(db, actor.companyId, days),
    () => ownAmong(db, actor, ids),
    () => mayChangeOwnHours(db, actor),
  ]);
  const closed = new Set(closedDays.map(({ place }) => ids[place]));
  function obstacleOf(id: string) {
    if (settledLater.has(id)) return 'settled_later';
    if (closed.has(id)) return 'period_closed';
    return !mayOwn && own.includes(id) ? 'own_hours' : null;
  }
  return banks.map((bank): PersonStanding => ({ obstacle: obstacleOf(bank.employeeId), ...bank }));
}

export async function readStandings(
  context: Context,
  actor: Actor,
  { employeeId, overdue, ...scope }: QueryOf<typeof getBankStandings>,
) {
  const employeeIds = employeeId ? [employeeId] : undefined;
  const holders = await findBankHolders(context.db, actor, { ...scope, employeeIds });
  const db = await ensureSettled(context.db, actor, holders.ids, holders.date);
  const banks = await loadStandings(db, actor, holders);
  const listed = overdue ? banks.filter(needsSettling) : banks;
  return { date: holders.date, people: await withObstacles(db, actor, listed, holders.date) };
}
