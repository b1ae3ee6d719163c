import { totalledFigures } from '@prumo/core/rules/hours/totals';
import { addDays } from '@prumo/core/time/calendar';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { settledDays } from '../../models/hours';
import { periodMembers } from '../../models/closing';
import { periodIdOf } from '../../data/period-ids';
import type { Actor } from '../actor';
import { runningBankSummaries } from '../hours/bank/balances';
import type { DatedScope } from './scope';

const signedColumns = (
  ['date', 'kind', 'marks', 'incomplete', 'absent', ...totalledFigures] as const
).map((name) => settledDays[name]);

/**
 * Keeps each person's bank with the closing, since an earlier month that is still open could move
 * it. The mirror's hash is over their id, that bank and a line for each frozen day.
 */
export async function storeMembers(
  tx: Transaction,
  actor: Actor,
  { month, from, to }: DatedScope,
  people: { id: string; teamId: string }[],
) {
  const ids = people.map(({ id }) => id);
  const before = await runningBankSummaries(tx, ids, addDays(from, -1));
  const after = await runningBankSummaries(tx, ids, to);
  const members = people.map(({ id, teamId }) => ({
    period: periodIdOf(teamId, month),
    id,
    opening: before.get(id)?.balanceMin,
    bank: after.get(id),
  }));
  const dayLines = sql`select
      string_agg(concat_ws('|', ${sql.join(signedColumns, sql`, `)}), chr(10) order by date)
    from ${settledDays} where employee_id = member.id and date between ${from} and ${to}`;
  await tx.execute(sql`insert into ${periodMembers}
      (period_id, employee_id, bank_opening_min, bank, first_day, last_day, mirror_hash)
    select member.*, ${from}, ${to},
      encode(sha256(convert_to(concat_ws(chr(10), id, opening, bank, (${dayLines})), 'UTF8')), 'hex')
    from json_to_recordset(${JSON.stringify(members)}::json)
      as member(period uuid, id uuid, opening int, bank jsonb)`);
}
