import type { Figures } from '@prumo/core/rules/reports/figures';
import { earlierOf } from '@prumo/core/time/calendar';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { bankEntries } from '../../models/hours';
import type { Actor } from '../actor';
import { bankSummaries } from '../hours/bank/balances';
import { bankRevisions } from '../hours/bank/revisions';
import { totalOf } from '../hours/day-sums';
import type { Settled } from '../hours/settled-days';
import type { Coverage } from './coverage';

async function sumPostedEntries(db: Queryable, actor: Actor, { range }: Coverage) {
  const { companyId, employeeId, date, origin, minutes } = bankEntries;
  const rows = await db
    .select({
      employeeId,
      adjustedMin: totalOf(minutes, sql`${origin} <> 'payout'`).mapWith(Number),
      paidMin: totalOf(sql`-${minutes}`, sql`${origin} = 'payout'`).mapWith(Number),
    })
    .from(bankEntries)
    .where(
      and(
        eq(companyId, actor.companyId),
        between(date, range.from, earlierOf(range.to, actor.today)),
      ),
    )
    .groupBy(employeeId);
  return new Map(rows.map((row) => [row.employeeId, row]));
}

/** Gives a function that completes a person's credits and debits with the rest of their bank. */
export async function loadBankFigures(db: Settled, actor: Actor, coverage: Coverage) {
  const [summaries, posted, revisions] = await Promise.all([
    bankSummaries(db, actor, coverage.employeeIds, coverage.range.to),
    sumPostedEntries(db, actor, coverage),
    bankRevisions(db, coverage.employeeIds, coverage.range.from),
  ]);
  return (employeeId: string, { creditMin, debitMin }: Figures): Figures => {
    const { balanceMin = 0, dueMin = 0, expiringSoonMin = 0 } = summaries.get(employeeId) ?? {};
    const { adjustedMin = 0, paidMin = 0 } = posted.get(employeeId) ?? {};
    const movedMin = (creditMin ?? 0) - (debitMin ?? 0) + adjustedMin - paidMin;
    const revisedMin = revisions.get(employeeId) ?? 0;
    const openingMin = balanceMin - movedMin - revisedMin;
    return { openingMin, revisedMin, adjustedMin, paidMin, balanceMin, dueMin, expiringSoonMin };
  };
}
