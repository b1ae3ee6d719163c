import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faults } from '../memory-server/faults';
import { foundCompany, PASSWORD, phonePunch } from '../support/company';
import { useServer } from '../support/use-server';
import { audit } from './audit';
import { deviceOn } from './device';

const server = await useServer();

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2').split(',').map(Number);
const STEPS = 150;

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );

const step = fc.record({
  action: weighted({
    phonePunch: 5,
    gatePunch: 8,
    retry: 4,
    tokensExpire: 2,
    restart: 1,
    handOver: 1,
    enrolAgain: 1,
  }),
  choice: fc.nat(5),
  seconds: fc.nat(45),
});

const fault = weighted({
  ...Object.fromEntries(Object.keys(faults).map((name) => [name, 1])),
  lostReply: 4,
  none: 16,
});

/** Two colleagues share a phone, and they and a third also use the gate's tablet. */
async function workplace() {
  const company = await foundCompany(server);
  const people = [await company.addUser(), await company.addUser(), await company.addEmployee()];
  const [phone, gate] = [await deviceOn(server), await deviceOn(server)];
  const devices = [phone, gate];
  const confirmed = [];
  let holder;

  const punch = (device, details) =>
    device.punch(phonePunch(server, details)).then(
      (draft) => confirmed.push(draft),
      (error) => expect(error.code).toBe('punch_already_recorded'),
    );
  const actions = {
    phonePunch: () => punch(phone, { employeeId: holder.id }),
    gatePunch: (choice) => punch(gate, { employeeId: people[choice % 3].id, method: 'qr' }),
    retry: (choice) => devices[choice % 2].outbox.retryNow(),
    restart: (choice) => devices[choice % 2].restart(),
    tokensExpire: () => server.clock.moveTo(server.clock.now() + 20 * 60_000),
    handOver(choice) {
      holder = people[choice % 2];
      return phone.signIn('/auth/login', { email: holder.email, password: PASSWORD });
    },
    async enrolAgain() {
      const { credential } = await company.admin.post('/terminals', {
        name: `Gate ${server.clock.now()}`,
      });
      await gate.signIn('/auth/terminal', { credential });
    },
  };
  await actions.handOver(0);
  await actions.enrolAgain();
  return { company, devices, actions, confirmed };
}

test.each(SEEDS)(
  'every confirmed punch is in the ledger once, or in view as refused (seed %i)',
  async (seed) => {
    const { company, devices, actions, confirmed } = await workplace();
    const weather = fc.sample(fault, { seed, numRuns: 20 * STEPS, unbiased: true });
    for (const { network } of devices) network.weather = () => weather.pop() ?? 'none';

    for (const { action, choice, seconds } of fc.sample(step, {
      seed,
      numRuns: STEPS,
      unbiased: true,
    })) {
      server.clock.moveTo(server.clock.now() + seconds * 1000);
      await actions[action](choice);
      await sleep(2 * choice);
    }

    weather.length = 0;
    for (const holder of [0, 1]) {
      await actions.handOver(holder);
      for (const device of devices) {
        await expect.poll(device.retry).toMatchObject({ waitingPunches: 0, waitingFiles: 0 });
      }
    }
    expect(confirmed.length).toBeGreaterThan(STEPS / 4);
    expect(await audit(server, company.id, devices, confirmed)).toEqual([]);
  },
);
