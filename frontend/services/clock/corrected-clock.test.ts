import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCorrectedClock } from './corrected-clock';

const at = (time) => Date.parse(`2027-03-01T${time}-03:00`);

function phoneAt(time) {
  const phone = { trueNow: at(time), error: 0, elapsed: 0, online: true, delay: 0, saved: null };
  const pass = (ms, { asleep = false } = {}) => {
    phone.trueNow += ms;
    if (!asleep) phone.elapsed += ms;
  };
  const setTo = (shown) => (phone.error = at(shown) - phone.trueNow);
  const openApp = () =>
    createCorrectedClock({
      deviceNow: () => phone.trueNow + phone.error,
      elapsedMs: () => phone.elapsed,
      async serverNow() {
        if (!phone.online) throw new Error('offline');
        const now = phone.trueNow;
        pass(phone.delay, { asleep: true });
        return now;
      },
      load: async () => phone.saved,
      save: async (memory) => void (phone.saved = memory),
    });
  return Object.assign(phone, { pass, setTo, openApp });
}

async function offlineSince(time) {
  const phone = phoneAt(time);
  const clock = phone.openApp();
  await clock.synchronise();
  phone.online = false;
  return { phone, clock };
}

test('online at 08:40, a phone set back to 08:00 stamps 08:40', async () => {
  const phone = phoneAt('08:40:00');
  const clock = phone.openApp();
  await clock.synchronise();
  phone.setTo('08:00:00');
  expect(clock.isConfirmed()).toBe(false);

  await clock.synchronise();
  expect(await clock.stamp()).toEqual({ at: at('08:40:00'), clockWentBack: false });
  expect(clock.isConfirmed()).toBe(true);
});

test('a phone that runs fast keeps its correction offline and after a restart', async () => {
  const phone = phoneAt('08:00:00');
  phone.setTo('08:07:00');
  await phone.openApp().synchronise();
  phone.online = false;
  phone.pass(3_600_000, { asleep: true });

  const clock = phone.openApp();
  await clock.synchronise();
  expect(await clock.stamp()).toEqual({
    at: at('09:00:00'),
    clockWentBack: false,
    clockSpell: at('08:00:00'),
  });
});

test('offline, a clock set back while the app runs is noticed, though it is later than any stamp', async () => {
  const { phone, clock } = await offlineSince('07:00:00');
  phone.pass(100 * 60_000);
  phone.setTo('08:00:00');
  expect((await clock.stamp()).clockWentBack).toBe(true);
});

test('a clock set back while the app is closed stays in doubt until the server answers', async () => {
  const { phone } = await offlineSince('08:40:00');
  phone.setTo('08:00:00');
  expect((await phone.openApp().stamp()).clockWentBack).toBe(true);

  phone.pass(4 * 3_600_000);
  const clock = phone.openApp();
  expect((await clock.stamp()).clockWentBack).toBe(true);
  phone.online = true;
  await clock.synchronise();
  expect(await clock.stamp()).toEqual({ at: at('12:40:00'), clockWentBack: false });
});

test('one small step back is harmless, but several add up', async () => {
  const { phone, clock } = await offlineSince('08:40:00');
  phone.setTo('08:39:20');
  expect((await clock.stamp()).clockWentBack).toBe(false);
  phone.setTo('08:38:40');
  expect((await clock.stamp()).clockWentBack).toBe(true);
});

test('an answer that waited while the phone slept does not move the clock', async () => {
  const phone = phoneAt('08:00:00');
  const clock = phone.openApp();
  phone.delay = 40 * 60_000;
  await clock.synchronise();
  expect(clock.now()).toBe(at('08:40:00'));
});

test('a tablet that restarts offline in 1970 goes on from its last time, and says so', async () => {
  const { phone, clock } = await offlineSince('08:00:00');
  phone.pass(30 * 60_000);
  await clock.stamp();

  phone.error = -phone.trueNow;
  const restarted = phone.openApp();
  await restarted.synchronise();
  phone.pass(5 * 60_000);
  expect(await restarted.stamp()).toEqual({ at: at('08:35:00'), clockWentBack: true });

  phone.online = true;
  await restarted.synchronise();
  expect(await restarted.stamp()).toEqual({ at: at('08:35:00'), clockWentBack: false });
});

describe('a punch that was made offline', () => {
  const HOUR = 3_600_000;

  async function isHeld({ phone, clock }, { clockWentBack, clockSpell }) {
    phone.online = true;
    return clockWentBack || (clockSpell !== undefined && (await clock.wasMovedIn(clockSpell)));
  }

  test.each([
    ['stays ahead', () => undefined],
    ['is set right again', (phone) => phone.setTo('17:00:00')],
    ['stays ahead, and the server is slow to answer', (phone) => (phone.delay = 12_000)],
  ])('with the clock 3 h forward is held when the clock %s', async (_name, afterwards) => {
    const scene = await offlineSince('14:00:00');
    const { phone, clock } = scene;
    const honest = await clock.stamp();
    phone.setTo('17:00:00');
    const early = await clock.stamp();
    phone.pass(3 * HOUR);
    afterwards(phone);

    expect(await clock.wasMovedIn(early.clockSpell)).toBeNull();
    expect([await isHeld(scene, honest), await isHeld(scene, early)]).toEqual([false, true]);
    expect(await isHeld({ phone, clock: phone.openApp() }, early)).toBe(true);
  });

  test('is held when the clock was set back during a longer sleep', async () => {
    const scene = await offlineSince('05:00:00');
    scene.phone.pass(4 * HOUR, { asleep: true });
    scene.phone.setTo('08:00:00');
    expect(await isHeld(scene, await scene.clock.stamp())).toBe(true);
  });

  test('is not held because the battery went flat afterwards', async () => {
    const { phone, clock } = await offlineSince('05:00:00');
    phone.pass(3 * HOUR, { asleep: true });
    const stamp = await clock.stamp();
    phone.pass(5 * HOUR, { asleep: true });
    phone.error = -phone.trueNow;
    expect(await isHeld({ phone, clock: phone.openApp() }, stamp)).toBe(false);
  });

  test('is never held over sleep, restarts, reconnections or a crystal that drifts', () => {
    const step = fc.tuple(
      fc.constantFrom('awake', 'asleep', 'closed', 'online'),
      fc.nat(12 * HOUR),
    );
    const property = fc.asyncProperty(
      fc.array(step),
      fc.integer({ min: -50, max: 50 }),
      async (steps, ppm) => {
        const scene = await offlineSince('05:00:00');
        const stamps = [];
        for (const [how, ms] of steps) {
          scene.phone.pass(ms, { asleep: how !== 'awake' });
          scene.phone.error += Math.round((ms * ppm) / 1e6);
          scene.phone.online = how === 'online';
          if (how === 'closed') scene.clock = scene.phone.openApp();
          await scene.clock.synchronise();
          stamps.push(await scene.clock.stamp());
        }
        for (const stamp of stamps) expect(await isHeld(scene, stamp)).toBe(false);
      },
    );
    return fc.assert(property, { seed: 15 });
  });
});
