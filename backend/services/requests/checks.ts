import { Refusal } from '@prumo/core/contracts/refusal';
import { plannerFor } from '@prumo/core/rules/hours/plan/day-plan';
import { effectOf } from '@prumo/core/rules/requests/reasons';
import { endsBeforeItStarts, mayCrossMidnight } from '@prumo/core/rules/requests/time-order';
import { absenceTimesOverlap } from '@prumo/core/rules/requests/overlap';
import { datesIn, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { and, gte, inArray, lte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isAnyOf } from '../../data/bulk';
import { assertOpen, type HoursTransaction } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import { readTimesheet } from '../hours/read-timesheets';
import { loadTerms } from '../hours/rule-books';
import { assertEmployedOn, ownersOf, reachPeople, type EmployeeRow } from '../schedules/people';
import type { StoredRequest } from './view';

/** What a request asks for, whether or not it is stored yet. */
export type RequestedChange = Pick<
  StoredRequest,
  | 'employeeId'
  | 'type'
  | 'date'
  | 'endDate'
  | 'times'
  | 'annulPunchIds'
  | 'reasonCode'
  | 'companyReason'
>;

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
async function assertBankOn(tx: Transaction, companyId: string, asked: RequestedChange[]) {
  const debits = asked.filter((one) => coversTime(one) && effectOf(one) === 'debit_bank');
  if (debits.length === 0) return;
  const termsOf = await loadTerms(tx, companyId, ownersOf(debits));
  const usesBank = (one: RequestedChange) =>
    datesIn(daysOf(one)).every((date) => termsOf(one.employeeId, date).usesBank);
  if (!debits.every(usesBank)) throw new Refusal('bank_is_off', { field: 'reasonCode' });
}

const dateFields = ['date', 'endDate'] as const;

function assertEmployed(asked: RequestedChange, person: EmployeeRow) {
  if (asked.date < person.hiredOn) {
    throw new Refusal('request_before_hiring', { field: 'date', date: person.hiredOn });
  }
  for (const field of dateFields) assertEmployedOn(person, asked[field], field);
}

/** Checked on filing and again on approval, since employment and parameters can change in between. */
export async function assertDatesUsable(
  tx: HoursTransaction,
  actor: Actor,
  asked: RequestedChange[],
) {
  const personOf = await reachPeople(tx, actor, ownersOf(asked));
  for (const one of asked) assertEmployed(one, personOf(one.employeeId));
  await assertOpen(
    tx,
    actor.companyId,
    asked.flatMap((one) =>
      dateFields.map((field) => ({
        ...daysOf(one),
        to: one[field],
        closedMonths: 'refuse_joining',
        field,
      })),
    ),
  );
  await assertBankOn(tx, actor.companyId, asked);
}

/** Read as running past midnight, 12:00 to 08:00 would excuse the afternoon. */
export async function assertTimesInOrder(tx: Transaction, actor: Actor, asked: RequestedChange[]) {
  for (const one of asked) {
    if (one.type === 'correction' || !endsBeforeItStarts(one.times)) continue;
    const days = daysOf(one);
    const timesheet = await readTimesheet(tx, actor, one.employeeId, days);
    const plans = datesIn(days).map(plannerFor(timesheet));
    if (!plans.some((plan) => mayCrossMidnight(one.times, plan)))
      throw new Refusal('times_reversed', { field: 'times' });
  }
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

function assertNoClash(asked: RequestedChange, other: StoredRequest) {
  if (other.date > asked.endDate || other.endDate < asked.date) return;
  if (standsInTheWay(other, asked)) {
    throw new Refusal('absence_overlaps', { field: 'date', date: laterOf(asked.date, other.date) });
  }
  if (asked.type !== 'correction' || other.type !== 'correction' || other.status !== 'pending')
    return;
  for (const field of ['times', 'annulPunchIds'] as const) {
    if (asked[field].some((value) => other[field].includes(value))) {
      throw new Refusal('correction_already_asked', { field });
    }
  }
}

export async function assertNotAskedBefore(tx: Transaction, asked: RequestedChange[]) {
  const standing = await tx
    .select()
    .from(requests)
    .where(
      and(
        isAnyOf(requests.employeeId, ownersOf(asked)),
        inArray(requests.status, ['pending', 'approved']),
        lte(requests.date, asked.map(({ endDate }) => endDate).reduce(laterOf)),
        gte(requests.endDate, asked.map(({ date }) => date).reduce(earlierOf)),
      ),
    );
  const byPerson = groupBy(standing, ({ employeeId }) => employeeId);
  for (const one of asked) {
    for (const other of byPerson[one.employeeId] ?? []) assertNoClash(one, other);
  }
}
