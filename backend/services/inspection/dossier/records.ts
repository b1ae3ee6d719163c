import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { LocalDate } from '@prumo/core/time/units';
import { and, between, eq, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import { onlyRow } from '../../../data/errors';
import { fallsOn } from '../../../data/local-days';
import { transferredTo } from '../../../data/transfers';
import { accounts } from '../../../models/auth';
import { employees } from '../../../models/employees';
import { postedBankEntries, undoneSettlements } from '../../../models/hours';
import { annulments, punches } from '../../../models/ledger';
import { punchMoves } from '../../../models/punch-moves';
import { requests } from '../../../models/requests';
import { daysIn, type Settled } from '../../hours/settled-days';
import type { SettledOrder } from '../export-order';

// A dossier leaves the company, so no typed reason, text or comment is selected here.

export type Span = Record<'from' | 'to' | 'firstDay', LocalDate> &
  Pick<Employee, 'arrivedOn' | 'terminatedOn' | 'transferredTo'>;

/** The employment, stretched over any day or bank entry outside it, and the first day on record. */
export async function findSpan(db: Settled, employeeId: string, today: LocalDate) {
  const { rows } = await db.execute<Span>(sql`
    select least(joined_on, days.first, bank.first)::text as "from",
      greatest(least(terminated_on, ${today}::date), days.last, bank.last)::text as "to",
      coalesce(days.first, ${today}::date)::text as "firstDay",
      arrived_on::text as "arrivedOn", terminated_on::text as "terminatedOn",
      ${transferredTo} as "transferredTo"
    from ${employees},
      (select min(date) as first, max(date) as last from ${daysIn(db)}
        where employee_id = ${employeeId}) days,
      (select min(date) as first, max(date) as last from ${postedBankEntries}
        where employee_id = ${employeeId}) bank
    where id = ${employeeId}`);
  return onlyRow(rows);
}

export function selectBankEntries({ db, range }: SettledOrder, id: string) {
  const { employeeId, date, position, origin, minutes, authorName, createdAt } = postedBankEntries;
  return db
    .select({
      date,
      origin,
      minutes,
      authorName,
      createdAt,
      undone: { authorName: undoneSettlements.authorName, createdAt: undoneSettlements.createdAt },
    })
    .from(postedBankEntries)
    .leftJoin(undoneSettlements, eq(undoneSettlements.settlementId, postedBankEntries.settlementId))
    .where(and(eq(employeeId, id), between(date, range.from, range.to)))
    .orderBy(date, position);
}

export function selectCorrections({ db, range }: SettledOrder, id: string) {
  const { date, times, annulPunchIds, reasonCode, companyReason, status } = requests;
  const { filedByName, createdAt, reviewerName, reviewedAt } = requests;
  const asked = { date, times, annulPunchIds, reasonCode, companyReason };
  return db
    .select({ ...asked, status, filedByName, createdAt, reviewerName, reviewedAt })
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, id),
        eq(requests.type, 'correction'),
        between(date, range.from, range.to),
      ),
    )
    .orderBy(date, createdAt);
}

/** `shownIds` are punches that the mirrors show, which a night shift can carry past the range. */
export const selectAnnulments = (
  { db, actor, range }: SettledOrder,
  id: string,
  shownIds: string[],
) =>
  db
    .select({
      punchId: punches.id,
      at: punches.at,
      nsr: punches.nsr,
      clockNsr: punches.clockNsr,
      authorName: accounts.name,
      createdAt: annulments.createdAt,
    })
    .from(punches)
    .innerJoin(annulments, eq(annulments.punchId, punches.id))
    .leftJoin(accounts, eq(accounts.id, annulments.accountId))
    .where(
      and(
        eq(punches.employeeId, id),
        or(fallsOn(punches.at, range, actor.zone), isAnyOf(punches.id, shownIds)),
      ),
    )
    .orderBy(punches.at);

export const selectMoves = ({ db, range }: SettledOrder, id: string) =>
  db
    .select({
      at: punches.at,
      workday: punchMoves.workday,
      authorName: accounts.name,
      createdAt: punchMoves.createdAt,
    })
    .from(punchMoves)
    .innerJoin(punches, eq(punches.id, punchMoves.punchId))
    .leftJoin(accounts, eq(accounts.id, punchMoves.accountId))
    .where(and(eq(punchMoves.employeeId, id), between(punchMoves.workday, range.from, range.to)))
    .orderBy(punches.at, punchMoves.position);
