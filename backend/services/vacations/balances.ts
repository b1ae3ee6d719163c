import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type {
  listVacationBalances,
  PersonsBalance,
} from '@prumo/core/contracts/vacations/balances';
import { vacationBalanceOf } from '@prumo/core/rules/vacations/balance';
import { earlierOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { stillEmployedOn } from '../../data/headcount';
import { firstRowsOf, keyset } from '../../data/paging';
import { isInTeamOn } from '../../data/team-members';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { CompanyNow } from '../company-now';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import { employeeMatches } from '../employees/read';
import { employeeInReach, reachEmployee } from '../reach';
import { loadVacationRecords, type PersonsRecord } from './records';

/** A leaver's stands as it was on their last day. */
function balanceOf(record: PersonsRecord, date: LocalDate): PersonsBalance {
  const { employeeId, employeeName, hiredOn, opening, terminatedOn } = record;
  const bookings = record.bookings.filter(({ status }) => status === 'approved');
  const balance = vacationBalanceOf({ ...record, bookings }, earlierOf(date, terminatedOn ?? date));
  return { employeeId, employeeName, hiredOn, opening, ...balance };
}

/** By name, in the same few statements however many people there are. */
const loadVacationBalances = async (
  db: Queryable,
  company: CompanyNow,
  ids: string[],
  date = company.today,
) => (await loadVacationRecords(db, company, ids)).map((record) => balanceOf(record, date));

/** Those with days that are paid double (`overdue`), or soon will be unless booked (`due_soon`). */
export const findOverdueVacations = async (
  db: Queryable,
  company: CompanyNow,
  ids: string[],
  date = company.today,
) =>
  (await loadVacationBalances(db, company, ids, date)).filter(
    ({ alert }) => alert === 'overdue' || alert === 'due_soon',
  );

export async function readVacationBalance(db: Queryable, actor: Actor, employeeId: string) {
  await reachEmployee(db, actor, employeeId);
  return onlyRow(await loadVacationBalances(db, actor, [employeeId]));
}

export async function findVacationBalances(
  { db }: Context,
  actor: Actor,
  { teamId, alert, search, ...query }: QueryOf<typeof listVacationBalances>,
) {
  if (teamId) await readTeam(db, actor, teamId);
  const page = keyset(query, employees.foldedName, employees.id);
  const matching = db
    .select({ id: employees.id, cursor: page.cursor })
    .from(employees)
    .where(
      and(
        eq(employees.companyId, actor.companyId),
        employeeInReach(actor, employees.id),
        stillEmployedOn(actor.today),
        isInTeamOn(employees.id, actor.today, teamId),
        employeeMatches(search),
        page.where,
      ),
    )
    .orderBy(...page.orderBy);
  // An alert is known only once the balance is, so that filter may have to look at everyone.
  const people = await (alert ? matching : matching.limit(page.limit));
  const rows = await firstRowsOf(people, page.limit, async (some) => {
    const cursors = new Map(some.map(({ id, cursor }) => [id, cursor]));
    const balances = await loadVacationBalances(db, actor, [...cursors.keys()]);
    return balances
      .filter((balance) => !alert || balance.alert === alert)
      .map((balance) => ({ cursor: cursors.get(balance.employeeId) ?? '', ...balance }));
  });
  return page.pageOf(rows);
}
