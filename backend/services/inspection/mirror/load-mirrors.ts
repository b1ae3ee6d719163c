import type { PlanRewrite } from '@prumo/core/contracts/hours/plan-rewrites';
import type { PayTotals } from '@prumo/core/rules/payroll/pay-items';
import { earlierOf, isWithin, laterOf } from '@prumo/core/time/calendar';
import { payPeriodsIn } from '@prumo/core/time/pay-period';
import type { DateRange, Minutes } from '@prumo/core/time/units';
import pLimit from 'p-limit';
import { loadPayCalendar } from '../../../data/closed-periods';
import { findClosings, type SealedMonth } from '../../../data/closings';
import { loadMirrorBanks } from '../../hours/bank/revisions';
import { loadPlanRewrites } from '../../hours/plan-rewrites';
import { storedDaysWith } from '../../hours/stored-days';
import { treatDays } from '../../hours/treated-days';
import { loadPayOfPeople } from '../../payroll/pay';
import { READS_AT_ONCE, type SettledOrder } from '../export-order';
import type { InspectedEmployee } from '../people';
import { describeDays, mirroredFields, type DescribedDays, type MirrorDay } from './days';

/** The part of one pay period that falls in the range. */
export interface MirrorSheet extends DateRange, DescribedDays {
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

const loadDays = storedDaysWith(mirroredFields);

const isOnRecord = ({ settled, marks }: MirrorDay) =>
  marks.length > 0 || settled?.kind !== 'untracked';

async function loadPeriods({ db, actor, range }: SettledOrder, ids: string[]) {
  const calendar = await loadPayCalendar(db, actor.companyId);
  return pLimit(READS_AT_ONCE).map(payPeriodsIn(range, calendar), async ({ month, from, to }) => {
    const dates = { from: laterOf(from, range.from), to: earlierOf(to, range.to) };
    return {
      dates,
      bankOf: await loadMirrorBanks(db, ids, dates),
      rewritesOf: await loadPlanRewrites(db, ids, dates),
      payOf: await loadPayOfPeople(db, ids, dates),
      closings: await findClosings(db, ids, month),
    };
  });
}

/** Periods before and after a person's records are left out, but everyone gets one sheet. */
export async function loadMirrors(
  order: SettledOrder,
  people: InspectedEmployee[],
): Promise<PersonMirror[]> {
  const { db, actor, range } = order;
  const ids = people.map(({ id }) => id);
  const days = await treatDays(db, actor, range, await loadDays(db, ids, range));
  const periods = await loadPeriods(order, ids);
  return people.map((person) => {
    const daysIn = (dates: DateRange) =>
      (days.get(person.id) ?? []).filter(({ date }) => isWithin(date, dates));
    const recorded = periods.filter(({ dates }) => daysIn(dates).some(isOnRecord));
    const shown = recorded.length > 0 ? recorded : periods.slice(0, 1);
    const sheets = shown.map(({ dates, payOf, bankOf, rewritesOf, closings }) => {
      const closing = closings.get(person.id);
      return {
        closing,
        planRewrites: rewritesOf(person.id, closing),
        pay: payOf(person.id).totals,
        ...dates,
        ...describeDays(dates, daysIn(dates), closing, actor.zone),
        ...bankOf(person.id, closing),
      };
    });
    return { person, sheets };
  });
}
