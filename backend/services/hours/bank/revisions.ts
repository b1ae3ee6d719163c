import { addDays } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate, Minutes } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import type { Closing } from '../../../data/closings';
import type { Queryable } from '../../../data/database';
import { bankCheckpoints } from '../../../models/hours';
import { periodMembers, periods } from '../../../models/closing';
import type { Scope } from '../scope';
import { runningBankSummaries } from './balances';

/**
 * For a period that starts on a date: how far each bank opened from the balance that the period
 * before was closed with. They differ when a still earlier month was open, and has changed.
 */
export async function bankRevisions(
  db: Queryable,
  { companyId }: Scope,
  employeeIds: readonly string[],
  from: LocalDate,
): Promise<Map<string, Minutes>> {
  const eve = addDays(from, -1);
  const closings = sql`(select * from ${periodMembers} join ${periods} on id = period_id
    where company_id = ${companyId})`;
  const { rows } = await db.execute<{ id: string; closed: Minutes; opened: Minutes | null }>(sql`
    select * from (
      select earlier.employee_id as id, (earlier.bank ->> 'balanceMin')::int as closed,
        coalesce(own.bank_opening_min, (saved.summary ->> 'balanceMin')::int) as opened
      from ${closings} earlier
      left join ${closings} own on own.employee_id = earlier.employee_id and own.from_date = ${from}
      left join ${bankCheckpoints} saved on saved.employee_id = earlier.employee_id and date = ${eve}
      where earlier.to_date = ${eve} and ${isAnyOf(sql`earlier.employee_id`, employeeIds)}
        -- A period that was closed first was signed without it.
        and coalesce(own.closed_at >= earlier.closed_at, true)) banks
    where opened is distinct from closed`);
  const unsaved = rows.filter(({ opened }) => opened === null).map(({ id }) => id);
  const running = await runningBankSummaries(db, unsaved, eve);
  return new Map(
    rows.map(({ id, closed, opened }) => [
      id,
      (opened ?? running.get(id)?.balanceMin ?? 0) - closed,
    ]),
  );
}

/** Gives a function for a person's bank on a mirror, where opening, revision and movements add up. */
export async function loadMirrorBanks(
  db: Queryable,
  scope: Scope,
  employeeIds: readonly string[],
  { from, to }: DateRange,
) {
  const before = await runningBankSummaries(db, employeeIds, addDays(from, -1));
  const after = await runningBankSummaries(db, employeeIds, to);
  const revisions = await bankRevisions(db, scope, employeeIds, from);
  return (id: string, closing?: Closing) => {
    // A closing keeps no balances for a part of its period.
    const kept = closing?.from === from && closing.to === to ? closing : undefined;
    const bankRevisedMin = kept === closing ? (revisions.get(id) ?? 0) : 0;
    const runningMin = after.get(id)?.balanceMin ?? 0;
    const bankClosingMin = kept?.bank.balanceMin ?? runningMin;
    return {
      bankOpeningMin: (kept?.bankOpeningMin ?? before.get(id)?.balanceMin ?? 0) - bankRevisedMin,
      bankRevisedMin,
      bankClosingMin,
      bankRevisedSinceMin: runningMin - bankClosingMin,
    };
  };
}
