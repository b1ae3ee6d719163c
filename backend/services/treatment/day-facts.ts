import { keyOfDay, type PersonsDay } from '@prumo/core/contracts/treatment/treatment';
import { sql } from 'drizzle-orm';
import { isAmongDays, tableOfDays } from '../../data/persons-days';
import { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import { dayTreatments } from '../../models/treatment';
import type { Actor } from '../actor';
import { dayColumns, daysIn, wholeDay, type Settled } from '../hours/settled-days';
import { isReviewableBy } from '../reach';
import { versionOn } from './problems';

/** By `keyOfDay`. An untracked date with no counted punch has none. */
export async function loadDays(db: Settled, wanted: PersonsDay[]) {
  const rows = await db
    .select({ day: wholeDay })
    .from(daysIn(db))
    .where(isAmongDays(dayColumns, wanted));
  return new Map(rows.map(({ day }) => [keyOfDay(day), day]));
}

type Standing = PersonsDay & {
  employeeName: string;
  version: string;
  isReviewable: boolean;
  hasPendingRequest: boolean;
  askedAt: string | null;
};

/** By `keyOfDay`, whose each day is and what is under way about it. */
export async function loadStandings(db: Settled, actor: Actor, wanted: PersonsDay[]) {
  const { rows } = await db.execute<Standing>(sql`
    select wanted."employeeId", wanted.date::text, ${employees.name} as "employeeName",
      ${versionOn(db, employees.id, sql`wanted.date`)} as version,
      ${(await isReviewableBy(db, actor, employees.id)) ?? sql`true`} as "isReviewable",
      exists (select from ${requests} where employee_id = ${employees.id} and status = 'pending'
        and wanted.date between ${requests.date} and ${requests.endDate}) as "hasPendingRequest",
      (select to_json(max(asked.created_at)) from ${dayTreatments} asked
        where asked.employee_id = ${employees.id} and asked.date = wanted.date
          and kind = 'ask' and undone_at is null) as "askedAt"
    from ${tableOfDays(wanted)} join ${employees} on ${employees.id} = wanted."employeeId"`);
  return new Map(rows.map((row) => [keyOfDay(row), row]));
}
