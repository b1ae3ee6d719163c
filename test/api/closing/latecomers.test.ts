import { reportKinds } from '@prumo/core/rules/reports/kinds';
import { expect, test } from 'vitest';
import { dropWaitingJobs, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function closedMarch() {
  const team = await foundTeam(server);
  const { company, admin, shift, ana } = team;
  await company.punch(ana, '2027-03-31', '08:00 12:00 13:00 17:30');
  const { id } = await team.close();
  await dropWaitingJobs(server);
  const paths = [...reportKinds.map((kind) => `/reports/${kind}`), '/payroll/totals'];
  const figures = () => Promise.all(paths.map((path) => admin.get(`${path}?month=2027-03`)));
  return {
    ...team,
    figures,
    atClosing: await figures(),
    register: (details = {}) =>
      company.addEmployee({ name: 'Nina Alves', shiftId: shift.id, ...details }),
    reopen: () => admin.post(`/periods/${id}/reopen`, { reason: 'Nina was left out.' }),
  };
}

test('the punches of someone registered after the closing wait for a reopening', async () => {
  const { company, admin, register, sendLate, mirror, day, figures, atClosing, reopen } =
    await closedMarch();
  const nina = await register();
  const late = [await sendLate('2027-03-30 08:00', nina), await sendLate('2027-03-30 20:00', nina)];
  const ids = late.map(({ id }) => ({ id }));

  expect(await figures()).toEqual(atClosing);
  expect(await day('2027-03-30', nina)).toMatchObject({ frozen: true, disregarded: ids });
  expect(await mirror('2027-03', nina)).toMatchObject({
    totals: { workedMin: 0, absentDays: 0 },
    bankClosingMin: 0,
  });

  const mails = await server.mailTo(company.adminEmail);
  expect(mails.flatMap(({ text }) => text.match(/Nina Alves: .*/g)).sort()).toEqual([
    'Nina Alves: 30/03/2027 08:00',
    'Nina Alves: 30/03/2027 20:00',
  ]);
  expect((await admin.get(`/punches/${late[0].id}`)).events).toContain('closed_period');
  expect(await admin.get('/periods/exceptions?month=2027-03&kind=late_punch')).toMatchObject({
    items: ids,
  });
  const aej = await admin.attempt('GET', '/exports/aej?from=2027-03-01&to=2027-03-31');
  expect(aej.bytes.toString('latin1').match(/após o fechamento/g)).toHaveLength(2);

  await reopen();
  expect((await admin.get('/reports/attendance?month=2027-03')).rows).toContainEqual(
    expect.objectContaining({ employeeId: nina.id, workedMin: 720, absentDays: 1 }),
  );
});

test('their first punch in an open February gives them no absences in the closed March', async () => {
  const { register, sendLate, mirror, figures, atClosing } = await closedMarch();
  const nina = await register();
  for (const time of ['08:00', '12:00']) await sendLate(`2027-02-26 ${time}`, nina);
  expect(await figures()).toEqual(atClosing);
  expect(await mirror('2027-04', nina)).toMatchObject({ bankOpeningMin: -240 });
});

test('a punch from before someone’s hiring does not make the month provisional', async () => {
  const { company, register, sendLate, figures, atClosing } = await closedMarch();
  const nina = await register({ hiredOn: '2027-04-01', teamId: (await company.addTeam()).id });
  await sendLate('2027-03-29 10:00', nina);
  expect(await figures()).toEqual(atClosing);
});

test('March is not reopened under their April, though another team closed it', async () => {
  const { company, admin, register, close, reopen } = await closedMarch();
  const [nina, shop] = [await register(), await company.addTeam()];
  await admin.patch(`/employees/${nina.id}`, { teamId: shop.id });
  server.setTime('2027-05-03 10:00');
  await close('2027-04', shop);
  await expect(reopen()).rejects.toMatchObject({ code: 'later_period_closed' });
});
