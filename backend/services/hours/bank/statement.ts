import * as field from '@prumo/core/contracts/fields';
import type { Bank, BankEntry, StatementLine } from '@prumo/core/contracts/hours/bank';
import type { PageQuery } from '@prumo/core/contracts/paging';
import { Refusal } from '@prumo/core/contracts/refusal';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { usualPercentOf } from '@prumo/core/rules/agreements/overtime-bands';
import { addDays } from '@prumo/core/time/calendar';
import { gte, sql } from 'drizzle-orm';
import * as z from 'zod';
import { findSeals } from '../../../data/seals/read';
import { periodMembers } from '../../../models/closing';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { reachEmployee } from '../../reach';
import { ensureSettled } from '../settlement/ensure-settled';
import { loadTerms } from '../rule-books';
import type { Settled } from '../settled-days';
import { bankBalanceOn, bankPosition } from './balances';
import { bankLines, withRates, type StoredLine } from './history';

/** A line's date, and its position among that date's lines. */
const lineKey = z.tuple([field.date, z.coerce.number().pipe(z.int32())]);

function keyOf(cursor: string) {
  const key = lineKey.safeParse(cursor.split('_')).data;
  if (!key) throw new Refusal('malformed_request', { field: 'cursor' });
  return key;
}

function before(cursor: string | undefined) {
  if (cursor === undefined) return sql`true`;
  const [date, position] = keyOf(cursor);
  return sql`date <= ${date} and (date, position) < (${date}, ${position})`;
}

type Line = BankEntry & { position: number; dateSoFarMin: number };

async function readLines(db: Settled, employeeId: string, { limit, cursor }: PageQuery) {
  const { rows } = await db.execute<StoredLine<Line>>(sql`
    select coalesce(id, md5(concat(employee_id, date))::uuid) as id,
      employee_id as "employeeId", date::text, position,
      origin, minutes, rates, overtime, expires_on::text as "expiresOn", reason,
      author_name as "authorName",
      (select sum(minutes)::int from ${bankLines} same
        where same.employee_id = line.employee_id and same.date = line.date
          and same.position <= line.position) as "dateSoFarMin"
    from (select * from ${bankLines} line where employee_id = ${employeeId} and ${before(cursor)}
      order by date desc, position desc limit ${limit + 1}) line
    order by line.date desc, position desc`);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    lines: rows.slice(0, limit).map(withRates),
    nextCursor: last ? `${last.date}_${last.position}` : null,
  };
}

/** Counts up from the eve of the page's oldest line, so an old page costs what the first does. */
async function withRunningBalance(db: Settled, lines: Line[]) {
  const oldest = lines.at(-1);
  if (!oldest) return [];
  const eveMin = await bankBalanceOn(db, oldest.employeeId, addDays(oldest.date, -1));
  let balanceMin = eveMin + oldest.dateSoFarMin - oldest.minutes;
  return lines
    .toReversed()
    .map((line) => ({ ...line, balanceAfterMin: (balanceMin += line.minutes) }))
    .reverse();
}

async function noteClosedBalances(db: Settled, lines: StatementLine[], { cursor }: PageQuery) {
  const oldest = lines.at(-1);
  if (!oldest) return lines;
  const since = gte(periodMembers.lastDay, oldest.date);
  for (const { to, bank } of await findSeals(db, [oldest.employeeId], since)) {
    const endsOnNewerPage = cursor !== undefined && keyOf(cursor)[0] <= to;
    const last = endsOnNewerPage ? undefined : lines.find(({ date }) => date <= to);
    if (last && last.balanceAfterMin !== bank.balanceMin) {
      last.closedWith = { to, balanceMin: bank.balanceMin };
    }
  }
  return lines;
}

export async function readBank(
  context: Context,
  actor: Actor,
  employeeId: string,
  query: PageQuery,
): Promise<Bank> {
  const employee = await reachEmployee(context.personDb, actor, employeeId);
  const db = await ensureSettled(context.personDb, actor, [employeeId]);
  const [position, { lines, nextCursor }, termsOf] = await Promise.all([
    bankPosition(db, employeeId, actor.today),
    readLines(db, employeeId, query),
    loadTerms(db, actor.companyId, [employeeId]),
  ]);
  const { usesBank, rules } = termsOf(employeeId, actor.today);
  return {
    ...summarizeBank(position, actor.today),
    employee,
    today: actor.today,
    enabled: usesBank,
    capMin: rules.bankCapMin,
    usualPercent: usualPercentOf(rules.overtime),
    expiries: position.credits.toSorted((a, b) => a.expiresOn.localeCompare(b.expiresOn)),
    items: await noteClosedBalances(db, await withRunningBalance(db, lines), query),
    nextCursor,
  };
}
