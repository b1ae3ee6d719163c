import { expect, test } from 'vitest';
import { GENERIC_ACCESS, printerWith } from './bluetooth.fixtures';

const slip = Buffer.from(Array.from({ length: 400 }, (_, index) => index % 256));

test('a scan lists each named device once, and stops when asked', async () => {
  const { air, printer } = await printerWith();
  const found = [];
  const controller = new AbortController();
  const scanning = printer.scan((device) => found.push(device), controller.signal);
  await expect.poll(() => air.scanner).toBeTruthy();

  const mpt = { id: 'A', name: 'MPT-II' };
  for (const device of [mpt, { id: 'B' }, mpt, { id: 'C', localName: 'POS-80' }]) {
    air.scanner(null, device);
  }
  controller.abort();
  await scanning;
  expect(found).toEqual([mpt, { id: 'C', name: 'POS-80' }]);
  expect(air.scanner).toBeNull();
});

test('a scan says when it needs the phone’s location switched on', async () => {
  const { air, printer, failureOf } = await printerWith();
  const scanning = printer.scan(() => {}, new AbortController().signal).catch(failureOf);
  await expect.poll(() => air.scanner).toBeTruthy();
  air.scanner({ errorCode: 601 }, null);
  expect(await scanning).toBe('location_off');
});

test.each([
  [{ OS: 'android', Version: 31 }, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [{ OS: 'android', Version: 30 }, ['ACCESS_FINE_LOCATION']],
  [{ OS: 'ios', Version: '18.0' }, []],
])('%o is asked for %o', async (platform, permissions) => {
  const { air, printer } = await printerWith({ platform, states: ['Unknown', 'PoweredOn'] });
  await printer.pair('A');
  expect(air).toMatchObject({ asked: permissions, connected: true });
});

test.each([
  [{ mtu: 512 }, 182],
  [{ mtu: 103, acknowledges: false }, 100],
  [{ mtu: null }, 20],
])('a printer with %o gets the whole slip in chunks of %i', async (conditions, size) => {
  const { air, printer } = await printerWith(conditions);
  await printer.print('A', slip);
  expect(Buffer.concat(air.chunks)).toEqual(slip);
  expect(air.chunks[0]).toHaveLength(size);
});

test('two slips sent together come out one after the other, over one connection', async () => {
  const { air, printer } = await printerWith();
  const other = Buffer.alloc(400, 'x');
  await Promise.all([printer.print('A', slip), printer.print('A', other)]);
  expect(Buffer.concat(air.chunks)).toEqual(Buffer.concat([slip, other]));
  expect(air.connections).toBe(1);
});

test('a printer that was switched off and on is connected again', async () => {
  const { air, printer } = await printerWith();
  await printer.pair('A');
  air.connected = false;
  await printer.print('A', slip);
  expect(Buffer.concat(air.chunks)).toEqual(slip);
});

test('a link that fails in the middle of a slip is reported, and the next slip starts afresh', async () => {
  const { air, printer, failureOf } = await printerWith({ failsAtChunk: 1 });
  expect(await printer.print('A', slip).catch(failureOf)).toBe('unreachable');
  Object.assign(air, { failsAtChunk: -1, chunks: [] });
  await printer.print('A', slip);
  expect(Buffer.concat(air.chunks)).toEqual(slip);
  expect(air.connections).toBe(2);
});

test.each([
  [{ permission: 'never_ask_again' }, 'not_allowed'],
  [{ states: ['Unauthorized'] }, 'not_allowed'],
  [{ states: ['Unknown', 'PoweredOff'] }, 'bluetooth_off'],
  [{ states: ['Unsupported'] }, 'no_bluetooth'],
  [{ inRange: false }, 'unreachable'],
  [{ services: [GENERIC_ACCESS] }, 'not_a_printer'],
])('with %o pairing fails as %s, and leaves no connection', async (conditions, failure) => {
  const { air, printer, failureOf } = await printerWith(conditions);
  expect(await printer.pair('A').catch(failureOf)).toBe(failure);
  expect(air).toMatchObject({ connected: false, chunks: [] });
});
