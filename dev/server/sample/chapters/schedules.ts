import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { addNationalHolidays, holidayEndpoints } from '@prumo/core/contracts/schedules/holidays';
import { createSwap } from '@prumo/core/contracts/schedules/plan-changes';
import { vacationEndpoints } from '@prumo/core/contracts/vacations/vacations';
import { addDays, mondayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import type { Sample, SampleChapter } from '../sample';

async function addHolidays({ admin, firstDay, today }: Sample) {
  for (const year of new Set([firstDay, today].map((date) => Number(date.slice(0, 4))))) {
    await admin.call(addNationalHolidays, {
      body: { year, optional: ['carnival_tuesday', 'corpus_christi'] },
    });
    await admin.call(holidayEndpoints.create, {
      body: { date: `${year}-01-25`, name: 'Aniversário de São Paulo', scope: 'local' },
    });
  }
}

async function addVacations({ admin, people, firstDay, today }: Sample) {
  const bookings = [
    [people.luana, addDays(firstDay, 14), 14, 'approved'],
    [people.cida, today, 15, 'approved'],
    [people.ana, addDays(today, 45), 20, 'planned'],
  ] as const;
  for (const [{ employee }, week, days, status] of bookings) {
    const start = mondayOf(week);
    await admin.call(vacationEndpoints.create, {
      body: { employeeId: employee.id, start, end: addDays(start, days - 1), status },
    });
  }
}

/** A Saturday for the Monday after, on the next weekend that has no holiday. */
async function addSwap({ admin, people, today }: Sample) {
  const { items: holidays } = await admin.call(holidayEndpoints.list, { query: {} });
  const isHoliday = (day: LocalDate) => holidays.some(({ date }) => date === day);
  let monday = addDays(mondayOf(addDays(today, 2)), 7);
  while ([monday, addDays(monday, -2)].some(isHoliday)) monday = addDays(monday, 7);
  await people.marcos.client.call(createSwap, {
    body: {
      employeeId: people.camila.employee.id,
      otherEmployeeId: people.thiago.employee.id,
      date: addDays(monday, -2),
      otherDate: monday,
      reason: 'Camila será madrinha de casamento no sábado.',
    },
  });
}

/** Thiago covers Camila's shift for a month, and goes back to his own. */
async function scheduleMoves({ admin, people, today }: Sample) {
  const { camila, thiago } = people;
  for (const [{ employee }, daysAhead] of [
    [camila, 35],
    [thiago, 63],
  ] as const) {
    await admin.call(employeeEndpoints.update, {
      params: { id: thiago.employee.id },
      body: { shiftId: employee.shiftId, effectiveFrom: mondayOf(addDays(today, daysAhead)) },
    });
  }
}

export const schedulesChapter: SampleChapter = {
  async beforePunches(sample) {
    await addHolidays(sample);
    await scheduleMoves(sample);
    await addVacations(sample);
  },
  afterPunches: addSwap,
};
