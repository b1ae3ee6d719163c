import { totalledFigures } from '@prumo/core/rules/hours/totals';
import type { DateRange } from '@prumo/core/time/units';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { subquery } from '../../data/subquery';
import { settledDays } from '../../models/hours';

const signedColumns = (
  ['date', 'kind', 'marks', 'incomplete', 'absent', ...totalledFigures] as const
).map((name) => settledDays[name]);

/** SHA-256 of a person's id and a line for each stored day. It runs in SQL, so no day is fetched. */
export const mirrorHashOf = (employeeId: SQLWrapper, { from, to }: DateRange) =>
  subquery<string>`select encode(sha256(convert_to(concat_ws(chr(10), ${employeeId}, string_agg(
      concat_ws('|', ${sql.join(signedColumns, sql`, `)}), chr(10) order by ${settledDays.date}
    )), 'UTF8')), 'hex')
    from ${settledDays}
    where ${settledDays.employeeId} = ${employeeId} and ${settledDays.date} between ${from} and ${to}`;
