import { expect, test } from 'vitest';
import { foundCompany, PASSWORD, phonePunch } from '../support/company';
import { saoPaulo } from '../support/server';
import { useServer } from '../support/use-server';
import { deviceOn } from './device';

const server = await useServer({ now: '2027-04-05 08:00' });
const company = await foundCompany(server);

async function offlinePhone() {
  const ana = await company.addUser();
  const phone = await deviceOn(server);
  await phone.signIn('/auth/login', { email: ana.email, password: PASSWORD });
  phone.network.weather = () => 'lostCall';

  async function punchAt(time) {
    server.setTime(`2027-04-05 ${time}`);
    const punch = await phone.punch(
      phonePunch(server, { at: saoPaulo(`2027-04-05 ${time}`), employeeId: ana.id }),
    );
    await phone.retry();
    return punch;
  }
  function reconnect(...faults) {
    phone.network.plan('POST /api/punches', ...faults);
    phone.network.weather = () => 'none';
    return phone.retry();
  }
  const ledger = async () =>
    (await company.admin.get(`/punches?month=2027-04&employeeId=${ana.id}`)).items;
  return { ana, phone, punchAt, reconnect, ledger };
}

test('a day’s four punches sent at 18:00, the first reply lost, keep their times and are mailed once', async () => {
  const { ana, phone, punchAt, reconnect, ledger } = await offlinePhone();
  const made = [];
  for (const time of ['08:00', '12:00', '13:00', '17:00']) made.push(await punchAt(time));

  server.setTime('2027-04-05 18:00');
  // The very first call only finds that the token has expired.
  expect(await reconnect('none', 'lostReply')).toMatchObject({ waitingPunches: 1 });
  expect(await phone.retry()).toMatchObject({ waitingPunches: 0, waitingFiles: 0, refused: 0 });

  const recorded = await ledger();
  expect(recorded).toMatchObject(
    made.map(({ id, at }, index) => ({
      id,
      at,
      nsr: recorded[0].nsr + index,
      events: ['offline'],
    })),
  );
  expect(
    (await server.mailTo(ana.email)).filter((mail) => mail.attachments.length > 0),
  ).toHaveLength(4);
});

test('a punch outlives a killed app, an expired token, a 401 and a 429', async () => {
  const { phone, punchAt, reconnect, ledger } = await offlinePhone();
  const { id, at } = await punchAt('08:00');
  await phone.restart();
  await phone.retry();
  server.setTime('2027-04-05 09:30');

  expect(await reconnect('expiredToken', 'throttled')).toMatchObject({ failure: 'server_busy' });
  expect(await phone.outbox.find(id)).toMatchObject({ state: 'waiting', answer: null });

  await phone.retry();
  expect(await ledger()).toMatchObject([{ id, at, nsr: (await phone.outbox.find(id)).answer.nsr }]);
});

test('no answer but our API’s own verdict takes a punch out of the queue', async () => {
  const { punchAt, reconnect, ledger } = await offlinePhone();
  await punchAt('08:00');
  for (const fault of [
    'captivePortal',
    'jsonPortal',
    'firewall',
    'jsonFirewall',
    'timedOut',
    'badGateway',
    'serverError',
    'cutReply',
  ]) {
    expect(await reconnect(fault), fault).toMatchObject({ waitingPunches: 1, refused: 0 });
  }
  expect(await reconnect()).toMatchObject({ waitingPunches: 0, refused: 0 });
  expect(await ledger()).toHaveLength(1);
});
