import { payFor, type RatedCredit } from '@prumo/core/rules/hours/bank/movements';
import { advanceBank, EMPTY_BANK } from '@prumo/core/rules/hours/bank/position';
import { summarizeBank, type BankSummary } from '@prumo/core/rules/hours/bank/summary';
import type { DateRange, LocalDate, Minutes } from '@prumo/core/time/units';
import { and, between, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { asked, sqlBuiltOnce } from '../../../data/built-once';
import { isAnyOf } from '../../../data/bulk';
import type { Queryable } from '../../../data/database';
import { findSealsAt } from '../../../data/seals/read';
import { bankCheckpoints, bankEntries } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';
import type { Settled } from '../settled-days';
import { loadBankHistories } from './history';

/** Bounds the credits and movements held in memory. */
const REPLAYED_AT_ONCE = 500;

/** Each person's bank at the end of a date. */
export async function* bankPositions(db: Settled, employeeIds: readonly string[], date: LocalDate) {
  for (const some of chunk(employeeIds, REPLAYED_AT_ONCE)) {
    for (const { employeeId, start, movements } of await loadBankHistories(db, some, date)) {
      yield [employeeId, advanceBank(start, movements, date)] as const;
    }
  }
}

export async function bankPosition(db: Settled, employeeId: string, date: LocalDate) {
  for await (const [, position] of bankPositions(db, [employeeId], date)) return position;
  return EMPTY_BANK;
}

export const bankBalanceOn = async (db: Settled, employeeId: string, date: LocalDate) =>
  summarizeBank(await bankPosition(db, employeeId, date), date).balanceMin;

const selectCheckpoints = sqlBuiltOnce<{ id: string; summary: BankSummary }>(sql`
  select employee_id as id, summary from ${bankCheckpoints}
  where ${isAnyOf(bankCheckpoints.employeeId, asked.employeeIds)} and date = ${asked.to}`);

/** Worked out from every movement up to a date, whatever a closing kept. */
export async function runningBankSummaries(
  db: Settled,
  employeeIds: readonly string[],
  date: LocalDate,
): Promise<Map<string, BankSummary>> {
  if (employeeIds.length === 0) return new Map();
  const saved = await selectCheckpoints(db, { employeeIds, to: date });
  const summaries = new Map(saved.map(({ id, summary }) => [id, summary]));
  const unsaved = employeeIds.filter((id) => !summaries.has(id));
  for await (const [id, position] of bankPositions(db, unsaved, date)) {
    summaries.set(id, summarizeBank(position, date));
  }
  return summaries;
}

/**
 * Everyone's bank at the end of a date; on a closed period's last day, as it was closed. Nothing
 * falls due early, so a later date means today.
 */
export async function bankSummaries(
  db: Settled,
  { today }: CompanyNow,
  employeeIds: readonly string[],
  asOf: LocalDate = today,
): Promise<Map<string, BankSummary>> {
  if (asOf >= today) return runningBankSummaries(db, employeeIds, today);
  const closed = await findSealsAt(db, employeeIds, { to: asOf });
  const openIds = employeeIds.filter((id) => !closed.has(id));
  const summaries = await runningBankSummaries(db, openIds, asOf);
  for (const [id, { bank }] of closed) summaries.set(id, bank);
  return summaries;
}

/** By employee id and pay item, what the bank sends to payroll in a range. */
export async function bankPayItems(
  db: Queryable,
  employeeIds: readonly string[],
  { from, to }: DateRange,
): Promise<Map<string, Record<string, Minutes>>> {
  const { employeeId, minutes, rates, origin, date } = bankEntries;
  const rows = await db
    .select({
      employeeId,
      paid: sql<
        RatedCredit[][]
      >`coalesce(json_agg(${rates}) filter (where ${origin} = 'payout'), '[]')`,
      bankDeduction: sql<number>`coalesce(sum(${minutes}) filter (where ${origin} = 'deduction'), 0)::int`,
    })
    .from(bankEntries)
    .where(and(isAnyOf(employeeId, employeeIds), between(date, from, to)))
    .groupBy(employeeId);
  return new Map(
    rows.map(({ employeeId: id, paid, bankDeduction }) => {
      const totals: Record<string, Minutes> = { bankDeduction };
      for (const rate of payFor(paid.flat())) totals[`bankPayout${rate.percent}`] = rate.minutes;
      return [id, totals];
    }),
  );
}
