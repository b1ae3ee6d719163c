import { expect, test } from 'vitest';
import { foundTeam } from '../support/requests';
import { useServer } from '../support/use-server';

const server = await useServer();
const { company, admin, ana, marcos } = await foundTeam(server);
await company.punch(ana, '2027-03-31', '08:00 17:00');
const [inApril] = await company.punch(ana, '2027-04-01', '08:00');

test('a call that names no month answers for the present one', async () => {
  expect((await ana.client.get('/punches')).items).toMatchObject([{ id: inApril.id }]);
  expect((await ana.client.get('/periods')).items).toMatchObject([{ month: '2027-04' }]);
  expect(await admin.get('/reports/bank')).toMatchObject({ month: '2027-04' });
});

test('a company comes with its parameters', async () => {
  expect(company).toMatchObject({ toleranceMin: 5, dailyToleranceMin: 10, bankExpiryMonths: 6 });
  await admin.patch('/parameters', { geofenceRequired: true });
  expect(await admin.get('/company')).toMatchObject({ geofenceRequired: true });
});

test('only admins see the token of a QR badge', async () => {
  const tokenSeenBy = async (client) => (await client.get(`/employees/${ana.id}`)).qrToken;
  const seen = await Promise.all([admin, marcos.client, ana.client].map(tokenSeenBy));
  expect(seen).toEqual([expect.any(String), null, null]);
});

test('a day’s bank entry has a UUID like any other record', async () => {
  const { items } = await admin.get(`/employees/${ana.id}/bank`);
  expect(items[0].id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});
