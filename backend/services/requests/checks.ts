import { Refusal } from '@prumo/core/contracts/refusal';
import { plannerFor } from '@prumo/core/rules/hours/plan/day-plan';
import { effectOf } from '@prumo/core/rules/requests/reasons';
import { endsBeforeItStarts, mayCrossMidnight } from '@prumo/core/rules/requests/time-order';
import { absenceTimesOverlap } from '@prumo/core/rules/requests/overlap';
import { datesIn, laterOf } from '@prumo/core/time/calendar';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import { assertOpen, type HoursTransaction } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { assertArrivedBy } from '../../data/transfers';
import type { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import { readTimesheet } from '../hours/read-timesheets';
import { loadTerms } from '../hours/rule-books';
import type { StoredRequest } from './view';

/** What a request asks for, whether or not it is stored yet. */
export type RequestedChange = Pick<
  StoredRequest,
  | 'companyId'
  | 'employeeId'
  | 'type'
  | 'date'
  | 'endDate'
  | 'times'
  | 'annulPunchIds'
  | 'reasonCode'
  | 'companyReason'
>;

type Employment = Pick<typeof employees.$inferSelect, 'hiredOn' | 'arrivedOn' | 'terminatedOn'>;

export const daysOf = ({
  employeeId,
  date,
  endDate,
}: Pick<RequestedChange, 'employeeId' | 'date' | 'endDate'>) => ({
  employeeIds: [employeeId],
  from: date,
  to: endDate,
});

/** With the bank off, the time would be taken from the person's pay as an absence. */
async function assertBankOn(
  tx: Transaction,
  { companyId, employeeId, date, endDate }: RequestedChange,
) {
  const termsOf = await loadTerms(tx, companyId, [employeeId]);
  if (datesIn({ from: date, to: endDate }).every((day) => termsOf(employeeId, day).usesBank))
    return;
  throw new Refusal('bank_is_off', { field: 'reasonCode' });
}

/** Checked on filing and again on approval, since employment and parameters can change in between. */
export async function assertDatesUsable(
  tx: HoursTransaction,
  asked: RequestedChange,
  employment: Employment,
) {
  const { hiredOn, terminatedOn } = employment;
  if (asked.date < hiredOn) {
    throw new Refusal('request_before_hiring', { field: 'date', date: hiredOn });
  }
  assertArrivedBy(employment, asked.date, 'date');
  for (const field of ['date', 'endDate'] as const) {
    if (terminatedOn && asked[field] > terminatedOn) {
      throw new Refusal('date_after_last_day', { field, date: terminatedOn });
    }
    await assertOpen(tx, asked.companyId, [
      { ...daysOf(asked), to: asked[field], closedMonths: 'refuse_joining', field },
    ]);
  }
  if (coversTime(asked) && effectOf(asked) === 'debit_bank') {
    await assertBankOn(tx, asked);
  }
}

/** Read as running past midnight, 12:00 to 08:00 would excuse the afternoon. */
export async function assertTimesInOrder(tx: Transaction, actor: Actor, asked: RequestedChange) {
  if (!endsBeforeItStarts(asked.times)) return;
  const days = daysOf(asked);
  const timesheet = await readTimesheet(tx, actor, asked.employeeId, days);
  const plans = datesIn(days).map(plannerFor(timesheet));
  if (!plans.some((plan) => mayCrossMidnight(asked.times, plan)))
    throw new Refusal('times_reversed', { field: 'times' });
}

/** A request that only explains takes no time, so it can sit beside anything. */
const coversTime = (request: RequestedChange) =>
  request.type !== 'correction' && effectOf(request) !== 'explain';

/** Ruling a day unexcused says only that no excuse had come, so one may still follow. */
const standsInTheWay = (other: RequestedChange, asked: RequestedChange) =>
  coversTime(asked) &&
  coversTime(other) &&
  !(other.reasonCode === 'unexcused' && effectOf(asked) === 'excuse') &&
  absenceTimesOverlap(asked.times, other.times);

export async function assertNotAskedBefore(tx: Transaction, asked: RequestedChange) {
  const others = await tx
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, asked.employeeId),
        inArray(requests.status, ['pending', 'approved']),
        lte(requests.date, asked.endDate),
        gte(requests.endDate, asked.date),
      ),
    );
  for (const other of others) {
    if (standsInTheWay(other, asked)) {
      throw new Refusal('absence_overlaps', {
        field: 'date',
        date: laterOf(asked.date, other.date),
      });
    }
    if (asked.type !== 'correction' || other.type !== 'correction' || other.status !== 'pending')
      continue;
    for (const field of ['times', 'annulPunchIds'] as const) {
      if (asked[field].some((value) => other[field].includes(value))) {
        throw new Refusal('correction_already_asked', { field });
      }
    }
  }
}
