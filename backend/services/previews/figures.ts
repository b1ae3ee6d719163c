import type { DayOutcome, PersonEffect } from '@prumo/core/contracts/previews/effect';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { payOfDays } from '@prumo/core/rules/payroll/pay-of-days';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import { payPeriodOn, type PayCalendar } from '@prumo/core/time/pay-period';
import type { DateRange, LocalDate, Zone } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import { sumBy } from 'es-toolkit/math/sumBy';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { loadPayCalendar } from '../../data/closed-periods';
import type { Database } from '../../data/database';
import type { Actor } from '../actor';
import { bankPayItems } from '../hours/bank/balances';
import { recount, type CountedDay } from '../hours/recount';
import { readPayrollSettings } from '../payroll/settings';

/** A `PersonEffect` is the difference between two of these. */
export interface PersonHours extends Pick<PersonEffect, 'employeeId' | 'name' | 'payItems'> {
  totals: Omit<PersonEffect, 'employeeId' | 'name' | 'payItems'>;
  days: Map<LocalDate, DayOutcome>;
}

export interface MeasuredGroup {
  actor: Actor;
  ids: string[];
  range: DateRange;
  withDays: boolean;
}

const outcomeOf = (day: CountedDay, zone: Zone): DayOutcome => ({
  ...pick(day, ['workedMin', 'expectedMin', 'balanceMin', 'absent', 'incomplete', 'provisional']),
  times: day.marks.filter(({ punchId }) => punchId).map(({ at }) => localTimeOf(at, zone)),
});

/** Punches in a month in which someone is not employed at all reach no payroll. */
function paidDatesOf(
  { hiredOn, terminatedOn }: Pick<Timesheet, 'hiredOn' | 'terminatedOn'>,
  calendar: PayCalendar,
): DateRange {
  const to = terminatedOn ? payPeriodOn(terminatedOn, calendar).to : LATEST_DATE;
  return { from: payPeriodOn(hiredOn, calendar).from, to };
}

/** These people's hours, bank and pay under the inputs that `db` holds. */
export async function readFigures(db: Database, { actor, ids, range, withDays }: MeasuredGroup) {
  const calendar = await loadPayCalendar(db, actor.companyId);
  const { reducedNightHours } = await readPayrollSettings(db, actor);
  const fromBank = await bankPayItems(db, ids, range);

  const people: PersonHours[] = [];
  for await (const person of recount(db, actor, ids, range)) {
    const { employeeId, name, terminatedOn, days, notOver, bank } = person;
    const over = days.filter((day) => !day.provisional);
    const pay = omit(
      payOfDays(days, paidDatesOf(person, calendar), { terminatedOn, reducedNightHours }),
      ['bank'],
    );
    people.push({
      employeeId,
      name,
      payItems: { ...pay, ...fromBank.get(employeeId) },
      totals: {
        workedMin: sumBy(days, (day) => day.workedMin),
        expectedMin: sumBy(days, (day) => day.expectedMin),
        comingLeaveMin: sumBy(notOver, (day) =>
          sumBy(day.explanation.leaves, ({ minutes }) => minutes),
        ),
        balanceMin: sumBy(over, (day) => day.balanceMin),
        absentDays: over.filter((day) => day.absent).length,
        incompleteDays: over.filter((day) => day.incomplete).length,
        bankMin: bank.balanceMin,
        bankDueMin: bank.dueMin,
      },
      days: new Map((withDays ? days : []).map((day) => [day.date, outcomeOf(day, actor.zone)])),
    });
  }
  return people;
}
