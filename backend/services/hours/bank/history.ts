import {
  creditsOf,
  type BankMovement,
  type RatedCredit,
} from '@prumo/core/rules/hours/bank/movements';
import { EMPTY_BANK, type BankPosition } from '@prumo/core/rules/hours/bank/position';
import type { OvertimePart } from '@prumo/core/rules/hours/settled-day';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { asked, sqlBuiltOnce } from '../../../data/built-once';
import { idArray } from '../../../data/bulk';
import type { Queryable } from '../../../data/database';
import { bankCheckpoints, bankEntries, settledDays } from '../../../models/hours';

/** Days and posted entries as one list. On a date, the day's own movement comes first. */
export const bankLines = sql`(
  select employee_id, date, 0 as position, 'daily' as origin, bank_min as minutes,
    null::jsonb as rates, overtime,
    offsets_rest_credit, bank_expires_on as expires_on,
    null::uuid as id, null as reason, null as author_name
  from ${settledDays} where bank_min <> 0 or bank_expires_on is not null
  union all
  select employee_id, date, position, origin, minutes, rates, '[]', offsets_rest_credit,
    expires_on, id, reason, author_name
  from ${bankEntries})`;

/** As `bankLines` has it: an entry with its rates, or a day with the overtime that they follow from. */
export type StoredLine<Line> = Omit<Line, 'rates'> & {
  rates: RatedCredit[] | null;
  overtime: OvertimePart[];
};

export const withRates = <Line>(line: StoredLine<Line>) => ({
  ...line,
  rates: line.rates ?? creditsOf(line.overtime),
});

export interface BankHistory {
  employeeId: string;
  start: BankPosition;
  /** Null when there is no checkpoint, and the bank starts empty. */
  savedOn: LocalDate | null;
  movements: BankMovement[];
}

interface HistoryRow {
  id: string;
  savedOn: LocalDate | null;
  start: BankPosition | null;
  lines: StoredLine<BankMovement>[] | null;
}

const selectHistories = sqlBuiltOnce<HistoryRow>(sql`
  select person.id, saved.date::text as "savedOn", saved.position as start,
    (select json_agg(movement) from (
      select date, origin, minutes, rates, overtime, offsets_rest_credit as "offsetsRestCredit",
        expires_on as "expiresOn"
      from ${bankLines} line
      where employee_id = person.id
        and date > coalesce(saved.date, '-infinity') and date <= ${asked.to}
      order by date, line.position) movement) as lines
  from unnest(${idArray(asked.employeeIds)}) person(id)
  left join lateral (select date, position from ${bankCheckpoints}
    where employee_id = person.id and date <= ${asked.to} order by date desc limit 1) saved on true`);

/** Each person's last checkpoint up to a date, and the movements from there to that date. */
export async function loadBankHistories(
  db: Queryable,
  employeeIds: readonly string[],
  through: LocalDate,
): Promise<BankHistory[]> {
  const rows = await selectHistories(db, { employeeIds, to: through });
  return rows.map(({ id, savedOn, start, lines }) => ({
    employeeId: id,
    savedOn,
    start: start ?? EMPTY_BANK,
    movements: lines?.map(withRates) ?? [],
  }));
}
