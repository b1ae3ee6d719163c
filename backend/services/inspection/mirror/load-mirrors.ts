import type { PlanRewrite } from '@prumo/core/contracts/hours/plan-rewrites';
import type { PayTotals } from '@prumo/core/rules/payroll/pay-items';
import { earlierOf, isWithin, laterOf } from '@prumo/core/time/calendar';
import { payPeriodsIn } from '@prumo/core/time/pay-period';
import type { DateRange, Minutes } from '@prumo/core/time/units';
import { loadPayCalendar } from '../../../data/closed-periods';
import { findClosings, type SealedMonth } from '../../../data/closings';
import { loadMirrorBanks } from '../../hours/bank/revisions';
import { loadPlanRewrites } from '../../hours/plan-rewrites';
import type { TreatedDay } from '../../hours/treated-days';
import { loadPayOfPeople } from '../../payroll/pay';
import { loadTreatedDays } from '../days';
import type { SettledOrder } from '../export-order';
import type { InspectedEmployee } from '../people';

/** The part of one pay period that falls in the range. */
export interface MirrorSheet extends DateRange {
  days: TreatedDay[];
  bankOpeningMin: Minutes;
  bankRevisedMin: Minutes;
  bankClosingMin: Minutes;
  planRewrites: PlanRewrite[];
  pay: PayTotals;
  closing: SealedMonth;
}

export interface PersonMirror {
  person: InspectedEmployee;
  sheets: MirrorSheet[];
}

const hasRecords = ({ days }: MirrorSheet) =>
  days.some(({ settled, marks }) => marks.length > 0 || settled?.kind !== 'untracked');

async function loadPeriods({ db, actor, range }: SettledOrder, ids: string[]) {
  const calendar = await loadPayCalendar(db, actor.companyId);
  const periods = [];
  for (const { month, ...whole } of payPeriodsIn(range, calendar)) {
    const dates = { from: laterOf(whole.from, range.from), to: earlierOf(whole.to, range.to) };
    const bankOf = await loadMirrorBanks(db, ids, dates);
    const rewritesOf = await loadPlanRewrites(db, ids, dates);
    const payOf = await loadPayOfPeople(db, ids, dates);
    periods.push({
      dates,
      payOf,
      bankOf,
      rewritesOf,
      closings: await findClosings(db, ids, month),
    });
  }
  return periods;
}

/** Periods before and after a person's records are left out, but everyone gets one sheet. */
export async function loadMirrors(
  order: SettledOrder,
  people: InspectedEmployee[],
): Promise<PersonMirror[]> {
  const days = await loadTreatedDays(order, people);
  const periods = await loadPeriods(
    order,
    people.map(({ id }) => id),
  );
  return people.map((person) => {
    const sheets = periods.map(({ dates, payOf, bankOf, rewritesOf, closings }) => {
      const closing = closings.get(person.id);
      return {
        ...dates,
        days: (days.get(person.id) ?? []).filter(({ date }) => isWithin(date, dates)),
        ...bankOf(person.id, closing),
        planRewrites: rewritesOf(person.id, closing),
        pay: payOf(person.id).totals,
        closing,
      };
    });
    return {
      person,
      sheets: sheets.some(hasRecords) ? sheets.filter(hasRecords) : sheets.slice(0, 1),
    };
  });
}
