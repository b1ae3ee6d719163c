import { describe, expect, test } from 'vitest';
import { saoPaulo } from '../support/server';
import { useServer } from '../support/use-server';
import { openGate, TAG } from './gate';

const server = await useServer({ now: '2027-04-05 07:50' });

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_, online) => {
  async function gateAtEight() {
    const gate = await openGate(server);
    gate.tablet.online = online;
    gate.setTime('2027-04-05 08:00');
    return gate;
  }

  test('taps at 08:00:00, 08:00:02 and 08:00:59 are one punch, and 08:01:00 is another', async () => {
    const gate = await gateAtEight();
    const outcomes = [];
    for (const time of ['08:00:00', '08:00:02', '08:00:59', '08:01:00']) {
      gate.setTime(`2027-04-05 ${time}`);
      outcomes.push(await gate.tap('04:a2:1b:9c'));
    }

    expect(outcomes).toMatchObject([
      { kind: 'recorded', punch: { name: 'Maria Conceição', nsrCounter: 1 } },
      { kind: 'repeated' },
      { kind: 'repeated' },
      { kind: 'recorded', punch: { nsrCounter: 2 } },
    ]);
    expect(await gate.ledger()).toMatchObject([
      { at: saoPaulo('2027-04-05 08:00'), method: 'nfc', terminalId: gate.id, events: [] },
      { at: saoPaulo('2027-04-05 08:01'), photoUrl: expect.any(String) },
    ]);
  });

  test('a tag and a QR code read at the same instant are one punch', async () => {
    const gate = await gateAtEight();
    const token = await gate.qrTokenOf(gate.maria);
    const outcomes = await Promise.all([gate.tap(), gate.scan(token)]);
    expect(outcomes.map(({ kind }) => kind).sort()).toEqual(['recorded', 'repeated']);
    expect(await gate.ledger()).toHaveLength(1);
  });

  test('the PIN 0042 is not empty, 42 or 9999', async () => {
    const gate = await gateAtEight();
    for (const pin of ['', '42', '9999']) {
      expect(await gate.type('00017', pin)).toMatchObject({ kind: 'not_recognised' });
    }
    expect(await gate.type('00017', '0042')).toMatchObject({ kind: 'recorded' });
    expect(await gate.ledger()).toMatchObject([{ method: 'registration' }]);
  });

  test('an unknown tag, QR code or registration makes no punch', async () => {
    const gate = await gateAtEight();
    const outcomes = [
      await gate.tap('FFFF'),
      await gate.scan(TAG),
      await gate.scan('\u0000'.repeat(3000)),
      await gate.type('99', '0042'),
    ];
    expect(outcomes.map(({ kind }) => kind)).toEqual(Array(4).fill('not_recognised'));
    expect(await gate.ledger()).toEqual([]);
  });

  test('a broken camera still records, with the event no_photo', async () => {
    const gate = await gateAtEight();
    const outcome = await gate.tap(TAG, () => Promise.reject(new Error('No frames')));
    expect(outcome).toMatchObject({ kind: 'recorded', photo: null });
    expect(await gate.ledger()).toMatchObject([{ events: ['no_photo'] }]);
  });

  test('five wrong PINs lock that PIN, through a restart and for longer each time, but not the badge', async () => {
    const gate = await gateAtEight();
    for (let tries = 0; tries < 5; tries++) await gate.type(tries % 2 ? '17' : '00017', '1111');
    await gate.restart();
    expect(await gate.type('00017', '0042')).toEqual({ kind: 'locked', waitMin: 1 });
    expect(await gate.tap()).toMatchObject({ kind: 'recorded' });

    gate.setTime('2027-04-05 08:01');
    await gate.type('00017', '1111');
    expect(await gate.type('00017', '0042')).toEqual({ kind: 'locked', waitMin: 2 });
    gate.setTime('2027-04-05 08:03');
    expect(await gate.type('00017', '0042')).toMatchObject({ kind: 'recorded' });
  });

  test('only the admin PIN opens the settings, and guessing it is throttled', async () => {
    const { runtime } = await gateAtEight();
    const verdicts = [];
    for (const pin of ['7531', '', '0042', '1', '2', '3', '7531']) {
      verdicts.push((await runtime.checkAdminPin(pin)).verdict);
    }
    expect(verdicts.join(' ')).toBe('right wrong wrong wrong wrong wrong locked');
  });
});

test('after three days offline with a restart each day, every punch arrives with its time and counts', async () => {
  const gate = await openGate(server);
  gate.tablet.online = false;
  const times = ['2027-04-05 08:00', '2027-04-06 08:02', '2027-04-07 07:58'];
  for (const [index, time] of times.entries()) {
    gate.setTime(time);
    await gate.restart();
    expect(await gate.tap()).toMatchObject({ punch: { nsrCounter: index + 1 } });
  }
  expect(await gate.ledger()).toMatchObject(
    times.map((time) => ({ at: saoPaulo(time), counted: true })),
  );
});

test('the confirmation does not wait for a server that never answers', async () => {
  const gate = await openGate(server);
  gate.tablet.client.send = () => new Promise(() => {});
  expect(await gate.tap()).toMatchObject({ kind: 'recorded' });
});

test('a punch that the device could not store is never confirmed', async () => {
  const gate = await openGate(server);
  await gate.tablet.database.exec(`create trigger full_disk before insert on outbox_items
    begin select raise(abort, 'database or disk is full'); end`);
  expect(await gate.tap()).toEqual({ kind: 'not_saved' });
});

test('with no room left for the photo, the punch is stored without it', async () => {
  const gate = await openGate(server);
  await gate.tablet.database.exec(`create trigger full_disk before insert on outbox_files
    begin select raise(abort, 'database or disk is full'); end`);
  expect(await gate.tap()).toMatchObject({ kind: 'recorded', photo: null });
  expect(await gate.ledger()).toMatchObject([{ events: ['no_photo'] }]);
});

test('a full queue refuses clearly, and the next check-in tells the admin', async () => {
  const gate = await openGate(server);
  await gate.tablet.database.exec(`
    with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 5000)
    insert into outbox_items (id, owner, kind, state, at, payload)
    select n, 'terminal', 'punch', 'waiting', n, '{}' from numbers`);
  gate.runtime.dependencies.outbox.stop();

  expect(await gate.tap()).toEqual({ kind: 'queue_full' });
  await gate.runtime.checkIn();
  expect(await gate.company.admin.get(`/terminals/${gate.id}`)).toMatchObject({
    queueLength: 5000,
  });
});
