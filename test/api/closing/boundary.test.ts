import { expect, test } from 'vitest';
import { dropWaitingJobs, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

const reason = 'Agreed with the manager';

async function teamOn(shift?) {
  const team = await foundTeam(server, shift);
  const { admin, ana, mirror } = team;
  await admin.patch(`/employees/${ana.id}`, { email: null });
  await dropWaitingJobs(server);
  const planPath = (date) => `/employees/${ana.id}/plans/${date}`;
  return {
    ...team,
    plan: (date, times) => admin.request('PUT', planPath(date), { times, reason }),
    restorePlan: (date) => admin.request('DELETE', planPath(date)),

    /** The days that count the punch, and its flag if it has one. There must be exactly one. */
    async placesOf({ id }) {
      const months = [await mirror('2027-02'), await mirror('2027-03'), await mirror('2027-04')];
      await server.runJobs();
      const { events } = await admin.get(`/punches/${id}`);
      return months
        .flatMap(({ days }) => days)
        .filter(({ marks }) => marks.some(({ punchId }) => punchId === id))
        .map(({ date }) => date)
        .concat(events.filter((event) => event === 'closed_period'));
    },
  };
}

test('a punch that a change to April hands to the closed March is flagged until that is undone', async () => {
  const { company, admin, ana, close, plan, restorePlan, placesOf } = await teamOn(NIGHT_SHIFT);
  const morning = { start: '09:00', end: '15:00' };
  const listed = async () =>
    (await admin.get('/periods/exceptions?month=2027-03&kind=late_punch')).items;
  await plan('2027-04-01', morning);
  const [arrival] = await company.punch(ana, '2027-04-01', '09:00 15:00');
  await close();

  await restorePlan('2027-04-01');
  expect(await placesOf(arrival)).toEqual(['closed_period']);
  expect(await listed()).toMatchObject([{ id: arrival.id }]);
  expect(await server.mailTo(company.adminEmail)).toMatchObject([
    { text: expect.stringContaining('Ana Lima: 01/04/2027 09:00') },
  ]);

  await plan('2027-04-01', morning);
  expect(await placesOf(arrival)).toEqual(['2027-04-01']);
  expect(await listed()).toEqual([]);
});

test('one that an open February hands to it counts again after a reopening', async () => {
  const { company, admin, ana, close, plan, restorePlan, placesOf } = await teamOn({
    weekDays: [1, 2, 3, 4, 5],
    start: '00:00',
    end: '06:00',
  });
  await plan('2027-02-28', { start: '16:00', end: '22:00' });
  const [, exit] = await company.punch(ana, '2027-02-28', '16:00 22:00');
  const march = await close();

  await restorePlan('2027-02-28');
  expect(await placesOf(exit)).toEqual(['closed_period']);
  await admin.post(`/periods/${march.id}/reopen`, { reason });
  expect(await placesOf(exit)).toEqual(['2027-03-01']);
});

test('a late punch that opens a pair takes the next one with it, and both are flagged', async () => {
  const { company, ana, close, sendLate, placesOf } = await teamOn();
  const [exit] = await company.punch(ana, '2027-04-01', '02:00');
  await close();
  const arrival = await sendLate('2027-03-31 22:00');
  expect(await placesOf(arrival)).toEqual(['closed_period']);
  expect(await placesOf(exit)).toEqual(['closed_period']);
});

test('a late punch does not carry a closed day’s punch into April as well', async () => {
  const { company, ana, close, plan, sendLate, placesOf } = await teamOn(NIGHT_SHIFT);
  const [exit] = await company.punch(ana, '2027-04-01', '07:00');
  await close();
  await plan('2027-04-01', { start: '05:00', end: '11:00' });
  const late = await sendLate('2027-04-01 06:00');
  expect(await placesOf(exit)).toEqual(['2027-03-31']);
  expect(await placesOf(late)).toEqual(['closed_period']);
});
