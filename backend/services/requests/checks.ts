import { Refusal } from '@prumo/core/contracts/refusal';
import { reasonEffects } from '@prumo/core/rules/requests/reasons';
import { absenceTimesOverlap } from '@prumo/core/rules/requests/overlap';
import { datesIn, laterOf } from '@prumo/core/time/calendar';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import { assertOpen, type HoursTransaction } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import type { employees } from '../../models/employees';
import { requests } from '../../models/requests';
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
>;

type Employment = Pick<typeof employees.$inferSelect, 'hiredOn' | 'terminatedOn'>;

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
  for (const field of ['date', 'endDate'] as const) {
    if (terminatedOn && asked[field] > terminatedOn) {
      throw new Refusal('date_after_last_day', { field, date: terminatedOn });
    }
    await assertOpen(tx, asked.companyId, [
      { ...daysOf(asked), to: asked[field], closedMonths: 'refuse_joining', field },
    ]);
  }
  if (coversTime(asked) && reasonEffects[asked.reasonCode] === 'debit_bank') {
    await assertBankOn(tx, asked);
  }
}

/** A justification that only explains takes no time, so it can sit beside anything. */
const coversTime = ({ type, reasonCode }: RequestedChange) =>
  type === 'absence' || (type === 'justification' && reasonEffects[reasonCode] !== 'explain');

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
    if (coversTime(asked) && coversTime(other) && absenceTimesOverlap(asked.times, other.times)) {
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
