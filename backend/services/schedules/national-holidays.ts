import { getHolidays } from '@brazilian-utils/brazilian-utils/get-holidays';
import type { Answer, BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type {
  addNationalHolidays,
  OptionalHoliday,
} from '@prumo/core/contracts/schedules/holidays';
import { addDays } from '@prumo/core/time/calendar';
import { formatISO } from 'date-fns/formatISO';
import { and, eq } from 'drizzle-orm';
import { assertOpen } from '../../data/closed-periods';
import { holidays } from '../../models/schedules/calendar';
import { lockCompany } from '../../data/company-lock';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { everyonesDay, insertHoliday, isInYear } from './holidays';
import { hoursTransaction } from '../hours/change-hours';

const afterEaster: Record<OptionalHoliday, { name: string; days: number }> = {
  carnival_monday: { name: 'Carnaval (segunda-feira)', days: -48 },
  carnival_tuesday: { name: 'Carnaval (terça-feira)', days: -47 },
  corpus_christi: { name: 'Corpus Christi', days: 60 },
};

function calendarOf(year: number, chosen: OptionalHoliday[]) {
  return getHolidays(year)
    .flatMap(({ name, type, date: midnight }) => {
      const date = formatISO(midnight, { representation: 'date' });
      if (type === 'national') return [{ name, date }];
      // The library's one religious date is Easter, which is itself an ordinary Sunday.
      const counted = type === 'religious' ? chosen.map((key) => afterEaster[key]) : [];
      return counted.map((holiday) => ({ name: holiday.name, date: addDays(date, holiday.days) }));
    })
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** One that the company has renamed, moved or deactivated is not added again. */
export const fillYear = (
  context: Context,
  actor: Actor,
  { year, optional }: BodyOf<typeof addNationalHolidays>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    await lockCompany(tx, actor.companyId);
    const known = await tx
      .select()
      .from(holidays)
      .where(and(eq(holidays.companyId, actor.companyId), isInYear(year)));
    const missing = calendarOf(year, [...new Set(optional)]).filter(
      ({ date, name }) => !known.some((holiday) => holiday.date === date || holiday.name === name),
    );

    const outcome: Answer<typeof addNationalHolidays> = { added: [], inClosedPeriods: [] };
    for (const holiday of missing) {
      try {
        await assertOpen(tx, actor.companyId, [everyonesDay(holiday.date)]);
        outcome.added.push(await insertHoliday(tx, actor, { ...holiday, scope: 'national' }));
      } catch (error) {
        if (!(error instanceof Refusal && error.code === 'period_closed')) throw error;
        outcome.inClosedPeriods.push(holiday);
      }
    }
    return outcome;
  });
