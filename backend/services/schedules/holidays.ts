import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import type { Holiday, holidayEndpoints } from '@prumo/core/contracts/schedules/holidays';
import type { LocalDate } from '@prumo/core/time/units';
import { and, between, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { contains, sortedKeyset } from '../../data/paging';
import { holidays } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges } from '../change-log/write';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';

type HolidayDraft = BodyOf<typeof holidayEndpoints.create>;

const refuseRepeat = refuseConflicts({ holidays_once: ['holiday_exists', 'date'] });

export const isInYear = (year: number) => between(holidays.date, `${year}-01-01`, `${year}-12-31`);

const sortKeys = { date: holidays.date, name: holidays.foldedName, scope: holidays.scope };

export async function findHolidays(
  { db }: Context,
  actor: Actor,
  { year, scope, active, search, ...query }: QueryOf<typeof holidayEndpoints.list>,
) {
  const page = sortedKeyset(query, sortKeys, holidays.date, holidays.id);
  const matches = and(
    eq(holidays.companyId, actor.companyId),
    year ? isInYear(year) : undefined,
    scope && eq(holidays.scope, scope),
    active === undefined ? undefined : eq(holidays.active, active),
    contains(holidays.foldedName, search),
  );
  return page.pageOf(
    await db
      .select({ ...getTableColumns(holidays), cursor: page.cursor })
      .from(holidays)
      .where(and(matches, page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

const selectHoliday = (db: Queryable, actor: Actor, id: string) =>
  db
    .select()
    .from(holidays)
    .where(and(eq(holidays.id, id), eq(holidays.companyId, actor.companyId)));

export const readHoliday = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(await selectHoliday(db, actor, id));

export const everyonesDay = (date: LocalDate) => ({ from: date, to: date, field: 'date' });

const entryFor = ({ id, name }: Holiday, date: LocalDate) =>
  ({ subject: 'holiday', subjectId: id, subjectName: name, from: date, to: date }) as const;

export async function insertHoliday(tx: HoursTransaction, actor: Actor, draft: HolidayDraft) {
  const holiday = onlyRow(
    await tx
      .insert(holidays)
      .values({ ...draft, companyId: actor.companyId })
      .returning()
      .catch(refuseRepeat),
  );
  await changeHours(tx, actor, {
    days: [everyonesDay(holiday.date)],
    log: [{ ...entryFor(holiday, holiday.date), action: 'created' }],
  });
  return holiday;
}

export const addHoliday = (context: Context, actor: Actor, draft: HolidayDraft) =>
  hoursTransaction(context, actor, (tx) => insertHoliday(tx, actor, draft));

export const changeHoliday = (
  context: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof holidayEndpoints.update>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const before = foundOrDenied(await selectHoliday(tx, actor, id).for('update'));
    const holiday = { ...before, ...change };
    const { date, name, scope, active } = holiday;
    const changes = fieldChanges(before, change);
    if (Object.keys(changes).length === 0) return holiday;

    await tx
      .update(holidays)
      .set({ date, name, scope, active })
      .where(eq(holidays.id, id))
      .catch(refuseRepeat);
    // A moved holiday changes two days, and belongs in the history of both.
    const dates = [...new Set([before.date, date])];
    await changeHours(tx, actor, {
      days: before.active || active ? dates.map(everyonesDay) : [],
      log: dates.flatMap((day) => editEntries(entryFor(holiday, day), changes)),
    });
    return holiday;
  });
