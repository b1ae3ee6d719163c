import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

test('an employee is reminded of each day to correct and month to sign, until it is seen to', async () => {
  const company = await foundCompany(server);
  const ana = await company.addUser({ shiftId: (await company.addShift()).id });
  const reminders = () => ana.client.get(`/employees/${ana.id}/reminders`);
  await company.punch(ana, '2027-03-31', '08:00 12:00 13:00');
  await company.punch(ana, '2027-04-01', '08:00 13:00 17:00');
  await company.punch(ana, '2027-04-05', '08:00');
  expect(await reminders()).toEqual({
    incompleteDates: ['2027-04-01', '2027-03-31'],
    forgottenTimes: { '2027-04-01': '12:00', '2027-03-31': '17:00' },
    monthsToSign: [],
  });

  await ana.client.post('/requests', {
    id: randomUUID(),
    type: 'correction',
    date: '2027-04-01',
    times: ['12:00'],
    reasonCode: 'forgot_punch',
    text: 'I forgot to punch for lunch.',
  });
  const {
    items: [march],
  } = await company.admin.get(`/periods?month=2027-03&teamId=${company.team.id}`);
  await company.admin.post(`/periods/${march.id}/close`, { acknowledged: true });
  expect(await reminders()).toEqual({
    incompleteDates: [],
    forgottenTimes: {},
    monthsToSign: ['2027-03'],
  });

  await ana.client.post(`/periods/${march.id}/sign`, {});
  expect(await reminders()).toEqual({ incompleteDates: [], forgottenTimes: {}, monthsToSign: [] });
});
