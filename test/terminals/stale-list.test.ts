import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { foundCompany } from '../support/company';
import { saoPaulo } from '../support/server';
import { useServer } from '../support/use-server';
import { openGate, TAG } from './gate';

const server = await useServer({ now: '2027-04-05 07:50' });

async function offlineGate() {
  server.setTime('2027-04-05 07:50');
  const gate = await openGate(server);
  gate.tablet.online = false;
  return gate;
}

const flagsIn = async (gate) =>
  (await gate.ledger()).map(({ events }) => events.includes('outdated_identification'));

test('offline, a replaced tag, QR code or PIN is recorded and flagged, but not one used before', async () => {
  const gate = await offlineGate();
  const { admin } = gate.company;
  const token = await gate.qrTokenOf(gate.maria);
  async function useAll(hour) {
    const ways = [gate.tap, () => gate.scan(token), () => gate.type('17', '0042')];
    for (const [minute, punch] of ways.entries()) {
      gate.setTime(`2027-04-05 ${hour}:0${minute}`);
      await punch();
    }
  }
  await useAll('08');
  gate.setTime('2027-04-05 09:00');
  await gate.changeMaria({ nfcTagId: null, pin: '5555' });
  await admin.post(`/employees/${gate.maria.id}/qr-token`);
  await useAll('10');

  expect(await flagsIn(gate)).toEqual([false, false, false, true, true, true]);
  expect((await admin.get('/dashboard')).events.outdated_identification).toBe(3);
  expect((await admin.get('/events?event=outdated_identification')).items).toMatchObject(
    Array(3).fill({ counted: true }),
  );
});

test('a tag that was given back, or whose holder only changed her PIN, is not flagged', async () => {
  const gate = await offlineGate();
  await gate.changeMaria({ nfcTagId: 'AB12', pin: '5555' });
  await gate.changeMaria({ nfcTagId: TAG });
  gate.setTime('2027-04-05 08:00');
  await gate.tap();
  expect(await flagsIn(gate)).toEqual([false]);
});

test('offline, a new hire 17 with the PIN of 00017 leaves a flagged punch', async () => {
  const gate = await offlineGate();
  await gate.company.addEmployee({ registration: '17', pin: '0042' });
  await gate.type('17', '0042');
  gate.setTime('2027-04-05 08:00');
  await gate.type('00017', '0042');
  expect(await flagsIn(gate)).toEqual([true, false]);
});

test('managers see whose punch was refused and when, once, and the tablet keeps the name', async () => {
  const gate = await offlineGate();
  const { admin } = gate.company;
  await gate.changeMaria({ active: false, terminatedOn: '2027-04-02' });
  gate.setTime('2027-04-05 08:00');
  await gate.tap();
  gate.setTime('2027-04-15 08:00');
  expect(await gate.ledger()).toEqual([]);
  await gate.runtime.checkIn();
  const [{ payload }] = await gate.runtime.dependencies.outbox.list('punch', ['refused']);
  expect(payload.employeeName).toBe('Maria Conceição');

  expect((await gate.tablet.client.attempt('POST', '/punches', payload)).status).toBe(422);
  expect(await admin.get('/dashboard')).toMatchObject({ refusedPunches: 1 });
  expect((await admin.get('/dashboard/refused-punches')).items).toMatchObject([
    {
      employeeName: 'Maria Conceição',
      at: saoPaulo('2027-04-05 08:00'),
      terminalName: 'Portaria',
      code: 'after_last_day',
    },
  ]);
});

test('a terminal leaves no refusal in another company', async () => {
  const gate = await offlineGate();
  const other = await foundCompany(server);
  const { id: employeeId } = await other.addEmployee();
  const draft = { id: randomUUID(), at: saoPaulo('2027-04-05 07:50'), method: 'qr', employeeId };
  expect((await gate.tablet.client.attempt('POST', '/punches', draft)).status).toBe(403);
  expect((await other.admin.get('/dashboard/refused-punches')).items).toEqual([]);
});
