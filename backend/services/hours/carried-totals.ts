import type { CarriedTotals } from '@prumo/core/rules/hours/running-totals';
import { payPeriodOn } from '@prumo/core/time/pay-period';
import type { DateRange } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function/memoize';
import { loadPayCalendar } from '../../data/closed-periods';
import type { Queryable } from '../../data/database';
import { bankCheckpoints, bankEntries, settledDays } from '../../models/hours';
import { bankLines } from './bank/history';
import { isFrozen } from './settled-days';

/** By employee id, what each range carries on from. The stored days before it must be up to date. */
export async function loadCarriedTotals(
  db: Queryable,
  companyId: string,
  ranges: (DateRange & { employeeId: string })[],
): Promise<Map<string, CarriedTotals>> {
  if (ranges.length === 0) return new Map();
  const calendar = await loadPayCalendar(db, companyId);
  const monthStartOf = memoize((date: string) => payPeriodOn(date, calendar).from);
  const wanted = ranges.map(({ employeeId: id, from, to }) => ({
    id,
    from,
    to,
    month_start: monthStartOf(from),
  }));
  const { rows } = await db.execute<Omit<CarriedTotals, 'calendar'> & { id: string }>(sql`
    select wanted.id, "from"::text,
      (select (coalesce(saved.balance, 0) + coalesce(sum(minutes), 0))::int from ${bankLines} line
        where employee_id = wanted.id
          and date > coalesce(saved.date, '-infinity') and date < month_start) as "bankMin",
      (select coalesce(json_agg(json_build_object('date', date, 'bankMin', bank_min,
          'overtime', overtime) order by date), '[]')
        from ${settledDays}
        where employee_id = wanted.id and date between month_start and "to"
          and (date < "from" or ${isFrozen})) as days,
      (select coalesce(json_agg(json_build_object('date', date, 'minutes', minutes)), '[]')
        from ${bankEntries}
        where employee_id = wanted.id and date between month_start and "to") as entries
    from json_to_recordset(${JSON.stringify(wanted)}::json)
      as wanted(id uuid, "from" date, "to" date, month_start date)
    left join lateral (select date, (summary ->> 'balanceMin')::int as balance from ${bankCheckpoints}
      where employee_id = wanted.id and date < month_start order by date desc limit 1) saved on true`);
  return new Map(rows.map(({ id, ...carried }) => [id, { ...carried, calendar }]));
}
