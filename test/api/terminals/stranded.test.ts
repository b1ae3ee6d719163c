import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

const [TABLET, SPARE] = ['a'.repeat(32), 'b'.repeat(32)];
const checkIn = (client, deviceId, queueLength) =>
  client.post('/terminal/heartbeat', { deviceId, queueLength, nsrCounter: 0 });

/** It is April, and the gate's tablet was last heard from in March. */
async function gateSilentSinceMarch(queueLength) {
  server.setTime('2027-03-30 10:00');
  const company = await foundCompany(server);
  const { admin } = company;
  await company.addEmployee({ trackedFrom: '2027-03-30' });
  const { id, client } = await company.addTerminal('Portaria');
  await checkIn(client, TABLET, queueLength);
  server.setTime('2027-04-05 10:00');
  return {
    id,
    admin,
    stranded: async () => (await admin.get(`/terminals/${id}`)).stranded,
    warnings: async () =>
      (await admin.get('/periods/exceptions?month=2027-03&kind=silent_terminal')).items,
    stop: (deviceId, queueLength) =>
      server.anonymous.post('/terminal/stopped', { terminalId: id, deviceId, queueLength }),
    async enrolAgain() {
      const { credential } = await admin.post(`/terminals/${id}/credential`);
      return new ApiClient(
        server.origin,
        await server.anonymous.post('/auth/terminal', { credential }),
      );
    },
  };
}

const WARNING = [{ name: 'Portaria', date: '2027-03-30' }];

test('closing warns of a revoked terminal until an admin settles it, which is logged once', async () => {
  const { id, admin, warnings, stranded } = await gateSilentSinceMarch(0);
  await admin.patch(`/terminals/${id}`, { active: false });
  expect(await warnings()).toMatchObject(WARNING);

  await admin.post(`/terminals/${id}/settle`);
  await admin.post(`/terminals/${id}/settle`);
  await admin.patch(`/terminals/${id}`, { active: false });
  expect([await warnings(), await stranded()]).toEqual([[], null]);
  expect(
    await server.sql(`select from change_log where subject_id = $1 and action = 'accepted'`, [id]),
  ).toHaveLength(1);
});

test('a replacement does not answer for the old tablet, whose return and sending settle it', async () => {
  const { warnings, stranded, enrolAgain } = await gateSilentSinceMarch(12);
  await checkIn(await enrolAgain(), SPARE, 0);
  expect(await stranded()).toMatchObject({ knownPunches: 12 });
  expect(await warnings()).toMatchObject(WARNING);

  const returned = await enrolAgain();
  await checkIn(returned, TABLET, 12);
  expect(await warnings()).toHaveLength(1);
  await checkIn(returned, TABLET, 0);
  expect(await warnings()).toEqual([]);
});

test('a revoked tablet, and no other, says what it holds; holding nothing settles it', async () => {
  const { id, admin, warnings, stranded, stop } = await gateSilentSinceMarch(0);
  await admin.patch(`/terminals/${id}`, { active: false });
  await stop(TABLET, 3);
  await stop(SPARE, 0);
  expect(await stranded()).toMatchObject({ knownPunches: 3 });
  expect(await warnings()).toMatchObject(WARNING);
  await stop(TABLET, 0);
  expect([await warnings(), await stranded()]).toEqual([[], null]);
});
