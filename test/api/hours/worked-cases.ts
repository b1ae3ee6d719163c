import { times } from '@prumo/core/rules/hours/timesheet.fixtures';
import { monthOf } from '@prumo/core/time/calendar';
import { unique } from '../../support/company';
import { openOffice } from '../reports/office';

export const weekdays = (text, more = {}) => ({
  ...times(text),
  weekDays: [1, 2, 3, 4, 5],
  ...more,
});
export const alternating = (text, startsOn = '2027-03-01') => ({
  ...times(text),
  cycle: { workDays: 1, restDays: 1, startsOn },
});

export const STANDARD = weekdays('08:00 12:00 13:00 17:00');

/** A number is that day of March 2027. */
export const dateOf = (day) =>
  String(day).length > 2 ? day : `2027-03-${String(day).padStart(2, '0')}`;

/** A company in which each case gets a person, a shift and, if it needs one, an agreement. */
export async function openCases(server) {
  const office = await openOffice(server);
  const { admin } = office;

  /** `days` maps days to punches. The person is tracked from the first, and leaves on the last. */
  async function work(shift, days, { agreement, ...details } = {}) {
    const dates = Object.keys(days).map(dateOf);
    const person = await office.addEmployee({
      shiftId: (await office.addShift(shift)).id,
      agreementId:
        agreement && (await admin.post('/agreements', { name: unique('CCT '), ...agreement })).id,
      trackedFrom: dates[0],
      ...details,
    });
    const punches = [];
    for (const [day, text] of Object.entries(days)) {
      if (text) punches.push(...(await office.punch(person, dateOf(day), text)));
    }
    await office.dismiss(person, dates.at(-1));

    const path = `/employees/${person.id}`;
    const mirror = (month = monthOf(dates[0])) => admin.get(`${path}/mirror?month=${month}`);
    return {
      ...person,
      punches,
      mirror,
      day: async (day) =>
        (await mirror(monthOf(dateOf(day)))).days.find(({ date }) => date === dateOf(day)),
      bank: () => admin.get(`${path}/bank`),
      plan: (day, plan) =>
        admin.request('PUT', `${path}/plans/${dateOf(day)}`, { reason: 'By the roster', ...plan }),
      /** The pay items that are not zero. */
      async pay(month = monthOf(dates[0])) {
        const { totals } = (await office.payroll(month)).people.find(
          ({ employeeId }) => employeeId === person.id,
        );
        return Object.fromEntries(Object.entries(totals).filter(([, amount]) => amount !== 0));
      },
    };
  }

  const move = ({ id }, day) =>
    admin.post(`/punches/${id}/workday`, { date: dateOf(day), reason: 'A double shift' });
  return { ...office, work, move };
}
