import type { SettledTotals } from '@prumo/core/contracts/hours/bank-settlements';
import { debtOrigins, type BankOrigin } from '@prumo/core/rules/hours/bank/movements';
import type { LocalDate, Minutes, Month } from '@prumo/core/time/units';
import { and, between, desc, eq, gt, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isAnyOf } from '../../../../data/bulk';
import { findClosed, loadPayMonth } from '../../../../data/closed-periods';
import type { Queryable } from '../../../../data/database';
import { bankEntries } from '../../../../models/hours';
import type { Actor } from '../../../actor';
import type { Context } from '../../../context';
import { daysOfEntry } from '../post-entries';

/** Credit has rates and debt has none, so these two lines take one or the other out of a bank. */
const isTransferOut = sql`(${bankEntries.origin} = 'transfer'
  and (${bankEntries.minutes} < 0) = (${bankEntries.rates} <> '[]'))`;

/**
 * By employee id, the last date after this one on which credit or debt was settled, or went to
 * another branch. That entry stands, so an earlier one may not take the same from it.
 */
export async function findSettledAfter(db: Queryable, employeeIds: string[], after: LocalDate) {
  const { employeeId, origin, date } = bankEntries;
  const rows = await db
    .select({ employeeId, date })
    .from(bankEntries)
    .where(
      and(
        isAnyOf(employeeId, employeeIds),
        or(inArray(origin, ['payout', ...debtOrigins]), isTransferOut),
        gt(date, after),
      ),
    )
    .orderBy(date);
  return new Map(rows.map((row) => [row.employeeId, row.date]));
}

export function settledTotalsOf(
  entries: { employeeId: string; origin: BankOrigin; minutes: Minutes }[],
): SettledTotals {
  const totalOf = (wanted: BankOrigin) =>
    sumBy(entries, ({ origin, minutes }) => (origin === wanted ? Math.abs(minutes) : 0));
  return {
    people: new Set(entries.map(({ employeeId }) => employeeId)).size,
    paidMin: totalOf('payout'),
    forgivenMin: totalOf('forgiveness'),
    deductedMin: totalOf('deduction'),
  };
}

export async function findSettlements({ db }: Context, actor: Actor, month: Month) {
  const { range } = await loadPayMonth(db, actor, month);
  const entries = await db
    .select()
    .from(bankEntries)
    .where(
      and(
        eq(bankEntries.companyId, actor.companyId),
        between(bankEntries.date, range.from, range.to),
        isNotNull(bankEntries.settlementId),
        ne(bankEntries.origin, 'transfer'),
      ),
    )
    .orderBy(desc(bankEntries.position));
  const closed = await findClosed(db, actor.companyId, entries.map(daysOfEntry));
  const items = uniqBy(entries, ({ settlementId }) => settlementId).map(
    ({ settlementId, reason, authorName, createdAt }) => ({
      ...settledTotalsOf(entries.filter((entry) => entry.settlementId === settlementId)),
      id: String(settlementId),
      reason,
      authorName,
      createdAt: createdAt.toISOString(),
      closed: closed.some(({ place }) => entries[place]?.settlementId === settlementId),
    }),
  );
  return { items, nextCursor: null };
}
