import { creditsOf, type BankMovement } from '@prumo/core/rules/hours/bank/movements';
import { advanceBank } from '@prumo/core/rules/hours/bank/position';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { settleDays } from '@prumo/core/rules/hours/settle-days';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { paidFields } from '@prumo/core/rules/payroll/pay-of-days';
import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, between, lt, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { subquery } from '../../data/subquery';
import { employees } from '../../models/employees';
import { bankEntries } from '../../models/hours';
import type { CompanyNow } from '../company-now';
import { bankPositions } from './bank/balances';
import { dayColumns, daysIn, dayWith, isDayOf, isFrozen, type Settled } from './settled-days';
import { findBacklogs, firstDateToSettle } from './settlement/claim';
import { ensureSettled } from './settlement/ensure-settled';
import { loadTimesheets } from './timesheets';

const countedFields = [...paidFields, 'marks', 'offsetsRestCredit', 'bankExpiresOn'] as const;

export type CountedDay = Pick<SettledDay, (typeof countedFields)[number]>;

const movementOf = (day: CountedDay): BankMovement => ({
  date: day.date,
  origin: 'daily',
  minutes: day.bankMin,
  rates: creditsOf(day.overtime),
  offsetsRestCredit: day.offsetsRestCredit,
  expiresOn: day.bankExpiresOn,
});

const selectPeople = (db: Queryable, company: CompanyNow, ids: string[], from: LocalDate) =>
  db
    .select({
      employeeId: employees.id,
      name: employees.name,
      from: subquery<LocalDate>`greatest(${from}, ${firstDateToSettle(company)})::text`,
    })
    .from(employees)
    .where(isAnyOf(employees.id, ids));

/** The stored days that settling from a date would leave as they are. */
async function loadKeptDays(db: Settled, ids: string[], range: DateRange, settledFrom: LocalDate) {
  const rows = await db
    .select({ day: dayWith(['employeeId', ...countedFields]) })
    .from(daysIn(db))
    .where(and(isDayOf(ids, range), or(lt(dayColumns.date, settledFrom), isFrozen)));
  const days = rows.map(({ day }) => day);
  return groupBy(days, ({ employeeId }) => employeeId);
}

async function loadEntries(db: Queryable, ids: string[], { from, to }: DateRange) {
  const entries = await db
    .select()
    .from(bankEntries)
    .where(and(isAnyOf(bankEntries.employeeId, ids), between(bankEntries.date, from, to)))
    .orderBy(bankEntries.position);
  return groupBy(entries, ({ employeeId }) => employeeId);
}

/** No earlier day of these people's is out of date, or still under way. */
async function findFirstUnsettled(db: Queryable, company: CompanyNow, ids: string[]) {
  const backlogs = await findBacklogs(db, company, ids);
  const underWay = addDays(company.today, -WORKDAY_REACH.after);
  return backlogs.map(({ staleFrom }) => staleFrom).reduce(earlierOf, underWay);
}

/**
 * Each person's days of a range that ends today or later, and today's bank, as settling would leave
 * them. It stores none of those days, so it is cheap after a change that will be undone.
 */
export async function* recount(
  unsettled: Queryable,
  company: CompanyNow,
  ids: string[],
  range: DateRange,
) {
  const { today, now } = company;
  const eve = earlierOf(addDays(range.from, -1), today);
  const db = await ensureSettled(unsettled, company, ids, eve);
  const from = laterOf(range.from, await findFirstUnsettled(db, company, ids));
  const people = (await selectPeople(db, company, ids, from)).map((one) => ({
    to: range.to,
    ...one,
  }));
  const byId = keyBy(people, ({ employeeId }) => employeeId);
  const timesheets = await loadTimesheets(db, company, people);
  const keptDays = await loadKeptDays(db, ids, range, from);
  const entries = await loadEntries(db, ids, { from: range.from, to: today });

  for await (const [id, position] of bankPositions(db, ids, eve)) {
    const [person, timesheet, kept = []] = [byId[id], timesheets.get(id), keptDays[id]];
    if (!person || !timesheet) continue;
    const keptDates = new Set(kept.map(({ date }) => date));
    const fresh = settleDays(timesheet, person, now).filter(({ date }) => !keptDates.has(date));
    const days: CountedDay[] = [...kept, ...fresh];
    const ofDays = days.filter(({ date }) => date <= today).map(movementOf);
    // The sort is stable, so a day's own movement stays before the entries of its date.
    const movements = sortBy([...ofDays, ...(entries[id] ?? [])], ['date']);
    yield {
      employeeId: id,
      name: person.name,
      hiredOn: timesheet.hiredOn,
      terminatedOn: timesheet.terminatedOn,
      days,
      notOver: fresh.filter(({ provisional }) => provisional),
      bank: summarizeBank(advanceBank(position, movements, today), today),
    };
  }
}
