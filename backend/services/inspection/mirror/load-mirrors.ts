import { addDays, addMonths, earlierOf, isWithin, laterOf } from '@prumo/core/time/calendar';
import { payMonthOf, payPeriod } from '@prumo/core/time/pay-period';
import type { DateRange, Minutes } from '@prumo/core/time/units';
import { loadPayCalendar } from '../../../data/closed-periods';
import { findClosings } from '../../../data/closings';
import { bankSummaries } from '../../hours/bank/balances';
import type { ExportOrder } from '../export-order';
import type { Person } from '../people';
import { loadTreatedDays, type TreatedDay } from '../treated-days';

export type Closing = ReturnType<Awaited<ReturnType<typeof findClosings>>['get']>;

/** The part of one pay period that falls in the range. */
export interface MirrorSheet extends DateRange {
  days: TreatedDay[];
  bankOpeningMin: Minutes;
  bankClosingMin: Minutes;
  closing: Closing;
}

export interface PersonMirror {
  person: Person;
  sheets: MirrorSheet[];
}

const hasRecords = ({ days }: MirrorSheet) =>
  days.some(({ settled, marks }) => marks.length > 0 || settled?.kind !== 'untracked');

async function loadPeriods({ context: { db }, actor, range }: ExportOrder, ids: string[]) {
  const calendar = await loadPayCalendar(db, actor.companyId);
  const lastMonth = payMonthOf(range.to, calendar);
  const periods = [];
  let banksBefore = await bankSummaries(db, actor, ids, addDays(range.from, -1));
  for (
    let month = payMonthOf(range.from, calendar);
    month <= lastMonth;
    month = addMonths(month, 1)
  ) {
    const whole = payPeriod(month, calendar);
    const dates = { from: laterOf(whole.from, range.from), to: earlierOf(whole.to, range.to) };
    const banksAfter = await bankSummaries(db, actor, ids, dates.to);
    periods.push({ dates, banksBefore, banksAfter, closings: await findClosings(db, ids, month) });
    banksBefore = banksAfter;
  }
  return periods;
}

/** Periods before and after a person's records are left out, but everyone gets one sheet. */
export async function loadMirrors(order: ExportOrder, people: Person[]): Promise<PersonMirror[]> {
  const days = await loadTreatedDays(order, people);
  const periods = await loadPeriods(
    order,
    people.map(({ id }) => id),
  );
  return people.map((person) => {
    const sheets = periods.map(({ dates, banksBefore, banksAfter, closings }) => {
      const closing = closings.get(person.id);
      const closedOpening = closing?.from === dates.from ? closing.bankOpeningMin : undefined;
      return {
        ...dates,
        days: (days.get(person.id) ?? []).filter(({ date }) => isWithin(date, dates)),
        bankOpeningMin: closedOpening ?? banksBefore.get(person.id)?.balanceMin ?? 0,
        bankClosingMin: banksAfter.get(person.id)?.balanceMin ?? 0,
        closing,
      };
    });
    return {
      person,
      sheets: sheets.some(hasRecords) ? sheets.filter(hasRecords) : sheets.slice(0, 1),
    };
  });
}
