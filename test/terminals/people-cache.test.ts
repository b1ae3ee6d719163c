import { expect, test } from 'vitest';
import { foundCompany } from '../support/company';
import { useServer } from '../support/use-server';
import { openGate, TAG } from './gate';

const server = await useServer({ now: '2027-04-05 07:50' });

const RECORDED = { kind: 'recorded' };
const UNKNOWN = { kind: 'not_recognised' };

test('the device’s database holds no PIN, tag id, QR token, CPF or key', async () => {
  const gate = await openGate(server);
  const { key } = await gate.tablet.client.get('/terminal/badge-key');
  const rows = await gate.tablet.database.all('select json from snapshots');
  const stored = rows.map(({ json }) => json).join();
  const secrets = ['"0042"', '"7531"', TAG, await gate.qrTokenOf(gate.maria), gate.maria.cpf, key];

  expect(stored).toContain('Maria Conceição');
  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});

test('someone hired a moment ago is found by asking the server, and then known offline', async () => {
  const gate = await openGate(server);
  await gate.company.addEmployee({ nfcTagId: 'AB12' });
  expect(await gate.tap('ab:12')).toMatchObject(RECORDED);

  gate.tablet.online = false;
  gate.setTime('2027-04-05 12:00');
  expect(await gate.tap('AB12')).toMatchObject(RECORDED);
});

test('a PIN changed a moment ago works at once, and ends the old one', async () => {
  const gate = await openGate(server);
  await gate.changeMaria({ pin: '5555' });
  expect(await gate.type('17', '5555')).toMatchObject(RECORDED);
  expect(await gate.type('17', '0042')).toMatchObject(UNKNOWN);
});

test('someone without a PIN cannot punch by registration', async () => {
  const gate = await openGate(server);
  await gate.company.addEmployee({ registration: '18' });
  await gate.runtime.checkIn();
  expect(await gate.type('18', '')).toMatchObject(UNKNOWN);
});

test('leading zeros may be left out, unless that could mean two people', async () => {
  const gate = await openGate(server);
  await gate.company.addEmployee({ name: 'Rui', registration: '017', pin: '0042' });
  await gate.runtime.checkIn();
  expect(await gate.type('17', '0042')).toMatchObject(UNKNOWN);
  expect(await gate.type('017', '0042')).toMatchObject({ punch: { name: 'Rui' } });
});

test('a new hire 17 is not taken for 00017, even with the same PIN', async () => {
  const gate = await openGate(server);
  await gate.company.addEmployee({ name: 'Rui', registration: '17', pin: '0042' });
  expect(await gate.type('17', '0042')).toMatchObject({ punch: { name: 'Rui' } });
});

test('a new PIN is not locked by the tries at the old one, a person’s or the admin’s', async () => {
  const gate = await openGate(server);
  for (let tries = 0; tries < 5; tries++) {
    await gate.type('00017', '1111');
    await gate.runtime.checkAdminPin('1111');
  }
  expect(await gate.type('00017', '0042')).toMatchObject({ kind: 'locked' });
  expect(await gate.runtime.checkAdminPin('7531')).toMatchObject({ verdict: 'locked' });

  await gate.changeMaria({ pin: '5555' });
  await gate.company.admin.patch(`/terminals/${gate.id}`, { adminPin: '8642' });
  expect(await gate.type('00017', '5555')).toMatchObject(RECORDED);
  expect(await gate.runtime.checkAdminPin('8642')).toMatchObject({ verdict: 'right' });
});

test.each([
  ['E004015012345678', '78563412500104E0'],
  ['78563412500104E0', 'e0:04:01:50:12:34:56:78'],
])('the ISO 15693 tag on record as %s is also known as %s', async (nfcTagId, read) => {
  const gate = await openGate(server);
  await gate.changeMaria({ nfcTagId });
  expect(await gate.tap(read)).toMatchObject(RECORDED);
  gate.tablet.online = false;
  expect([await gate.tap(read), await gate.tap(nfcTagId)]).toMatchObject(
    Array(2).fill({ kind: 'repeated' }),
  );
});

test('no other tag is read backwards', async () => {
  const gate = await openGate(server);
  expect(await gate.tap('9C1BA204')).toMatchObject(UNKNOWN);
});

test('between check-ins, catching up ends a replaced tag and PIN', async () => {
  const gate = await openGate(server);
  await gate.changeMaria({ nfcTagId: 'AB12', pin: '5555' });
  await gate.runtime.catchUp();
  expect([await gate.tap(), await gate.type('00017', '0042')]).toMatchObject([UNKNOWN, UNKNOWN]);
});

test('a reissued QR code ends the old badge at the next check-in', async () => {
  const gate = await openGate(server);
  const lost = await gate.qrTokenOf(gate.maria);
  await gate.company.admin.post(`/employees/${gate.maria.id}/qr-token`);
  await gate.runtime.checkIn();
  expect(await gate.scan(lost)).toMatchObject(UNKNOWN);
  expect(await gate.scan(await gate.qrTokenOf(gate.maria))).toMatchObject(RECORDED);
});

test('a leaver’s badges and PIN work through their last night shift, then stop, even offline', async () => {
  const gate = await openGate(server);
  const token = await gate.qrTokenOf(gate.maria);
  const nights = await gate.company.addShift({ weekDays: [1], start: '22:00', end: '04:00' });
  await gate.changeMaria({ shiftId: nights.id });
  await gate.changeMaria({ active: false, terminatedOn: '2027-04-05' });
  gate.setTime('2027-04-06 04:00');
  await gate.runtime.checkIn();
  expect(await gate.tap()).toMatchObject(RECORDED);

  gate.setTime('2027-04-06 22:00');
  for (const online of [false, true]) {
    gate.tablet.online = online;
    const outcomes = [await gate.tap(), await gate.scan(token), await gate.type('00017', '0042')];
    expect(outcomes).toMatchObject([UNKNOWN, UNKNOWN, UNKNOWN]);
  }
  expect(await gate.ledger()).toHaveLength(1);
});

test('a tag handed on during its holder’s last day punches for the new holder', async () => {
  const gate = await openGate(server);
  await gate.changeMaria({ active: false, terminatedOn: '2027-04-05' });
  await gate.company.addEmployee({ name: 'Rui', registration: '00001', nfcTagId: TAG });
  await gate.runtime.checkIn();
  const lookUp = await gate.tablet.client.post('/terminal/lookup', { method: 'nfc', value: TAG });
  expect(lookUp.person.name).toBe('Rui');
  expect(await gate.tap()).toMatchObject({ punch: { name: 'Rui' } });
});

test('an unchanged people list is fetched again after 15 minutes, and not before', async () => {
  const gate = await openGate(server);
  const fetchedAt = async (time) => {
    gate.setTime(`2027-04-05 ${time}`);
    await gate.runtime.checkIn();
    return gate.runtime.status.getState().peopleList.fetchedAt;
  };
  const first = await fetchedAt('09:00');
  expect(await fetchedAt('09:14:59')).toBe(first);
  expect(await fetchedAt('09:15')).toBe(first + 15 * 60_000);
});

test('the people list’s pages hold everyone once', async () => {
  const { company, tablet } = await openGate(server);
  for (const registration of ['1', '2', '3', '4']) await company.addEmployee({ registration });
  const first = await tablet.client.get('/terminal/roster?limit=3');
  const second = await tablet.client.get(`/terminal/roster?limit=3&cursor=${first.nextCursor}`);
  const registrations = [...first.items, ...second.items].map(({ registration }) => registration);
  expect(registrations).toEqual(['00017', '1', '2', '3', '4']);
  expect(second.nextCursor).toBeNull();
});

test('another company’s badge is not recognised', async () => {
  const gate = await openGate(server);
  const stranger = await (await foundCompany(server)).addEmployee({ nfcTagId: 'CAFE' });
  expect(await gate.tap('CAFE')).toMatchObject(UNKNOWN);
  expect(await gate.scan(await gate.qrTokenOf(stranger))).toMatchObject(UNKNOWN);
});

test('thirty fruitless look-ups in a minute stop further look-ups, but no punch', async () => {
  const gate = await openGate(server);
  const lookUp = (value) =>
    gate.tablet.client.send('POST', '/terminal/lookup', { method: 'nfc', value });
  await lookUp(TAG);
  const replies = await Promise.all(Array.from({ length: 31 }, (_, n) => lookUp(`BAD${n}`)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect(await gate.tap()).toMatchObject(RECORDED);
});
