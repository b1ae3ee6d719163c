import { sql } from 'drizzle-orm';
import { firstWorkdayReaching, lastWorkdayReaching } from '../../data/local-days';
import { subquery } from '../../data/subquery';
import { settledDays } from '../../models/hours';
import { closedPeriodPunches, punches } from '../../models/ledger';
import { daysIn, isFrozen, type Settled } from './settled-days';

// Which stored day holds a row of `punches`.

/** At most a day from the company's own. */
const utcDate = sql`${punches.at}::date`;

const holdsPunch = sql`${settledDays.employeeId} = ${punches.employeeId}
  and ${settledDays.date} between ${firstWorkdayReaching(utcDate)} - 1 and ${lastWorkdayReaching(utcDate)} + 1
  and strpos(${settledDays.marks}::text, ${punches.id}::text) > 0`;

/** Null when it counts in no day. */
export const settledDateOfPunch = (db: Settled) =>
  subquery`select ${settledDays.date} from ${daysIn(db)} where ${holdsPunch} limit 1`;

/** Null unless it counts in a closed day. */
export const closedDateOfPunch = subquery`select ${settledDays.date} from ${settledDays}
  where ${holdsPunch} and ${isFrozen} limit 1`;

/** Its workday was closed without it. */
export const isLeftOut = subquery<boolean>`exists (select from ${closedPeriodPunches}
    where ${closedPeriodPunches.punchId} = ${punches.id})
  and not exists (select from ${settledDays} where ${holdsPunch})`;
