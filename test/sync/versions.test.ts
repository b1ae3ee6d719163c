import { RULES_VERSION, RULES_VERSION_HEADER } from '@prumo/core/contracts/server/rules-version';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { forwardTo } from '../memory-server/listen';
import { foundCompany, PASSWORD, phonePunch } from '../support/company';
import { saoPaulo } from '../support/server';
import { useServer } from '../support/use-server';
import { deviceOn } from './device';

const server = await useServer();
const company = await foundCompany(server);

/** Today's server as a later one might answer: with events, sources and refusals of its own. */
async function newerServer(call) {
  const reply = await forwardTo(server.origin)(call);
  const { offSite, ...body } = JSON.parse(reply.body);
  const news =
    reply.status < 300 ? { events: ['unheard_of'], source: 'watch' } : { code: 'new_rule' };
  return {
    ...reply,
    headers: { [RULES_VERSION_HEADER]: RULES_VERSION + 1 },
    body: call.url === '/api/punches' ? JSON.stringify({ ...body, ...news }) : reply.body,
  };
}

test('an app that is too old knows it, sends its punches, and shows a refusal it never heard of', async () => {
  const ana = await company.addUser();
  const phone = await deviceOn(server, newerServer);
  await phone.signIn('/auth/login', { email: ana.email, password: PASSWORD });
  await company.punch(ana, '2027-04-05', '08:00');
  const punchAt = (time) =>
    phone.punch(phonePunch(server, { at: saoPaulo(`2027-04-05 ${time}`), employeeId: ana.id }));
  const [repeat, next] = [await punchAt('08:00'), await punchAt('09:00')];

  await expect.poll(phone.retry).toMatchObject({ waitingPunches: 0, waitingFiles: 0, refused: 1 });
  expect(phone.serverState().isNewer).toBe(true);
  expect((await phone.outbox.find(repeat.id)).lastError.message).toBe('Punch already recorded');
  expect((await phone.outbox.find(next.id)).answer.nsr).toBeGreaterThan(0);
});

const all = (names, schema) => Object.fromEntries(names.split(' ').map((name) => [name, schema]));

// The first release's app takes any other answer for a captive portal's, and sends the punch for
// ever. Three such punches hold up its whole queue. Never edit these.
const FIRST_RELEASE_ANSWER = z.object({
  ...all('id companyId employeeId employeeName at receivedAt hash', z.string()),
  ...all('terminalId fiscalHash reason annulmentReason', z.string().nullable()),
  ...all('address photoFileId photoUrl thumbnailUrl', z.string().nullable()),
  ...all('nsr lat lng accuracyM distanceM', z.number().nullable()),
  ...all('counted offSite', z.boolean()),
  source: z.enum(['app', 'terminal', 'manual']),
  method: z.enum(['gps', 'nfc', 'qr', 'registration', 'correction']),
  status: z.enum(['valid', 'annulled']),
  site: z.object(all('lat lng radiusM', z.number())).nullable(),
  events: z.array(
    z.enum(
      'late off_site manual offline clock_drift low_accuracy mocked_position no_photo closed_period'.split(
        ' ',
      ),
    ),
  ),
});

test('the first release’s app can read what its punches are answered with', async () => {
  const site = { siteLat: 0, siteLng: 0, weekDays: [5], start: '08:00', end: '12:00' };
  const ana = await company.addUser({ shiftId: (await company.addShift(site)).id });
  const terminal = (await company.addTerminal()).client;
  const asReleased = { employeeId: ana.id, clockWentBack: true, mocked: true, accuracyM: 500 };
  const send = (client, time, method) =>
    client.attempt(
      'POST',
      '/punches',
      phonePunch(server, { ...asReleased, at: saoPaulo(time), method }),
    );

  for (const { body, headers } of [
    await send(ana.client, '2027-04-02 09:00', 'gps'),
    await send(terminal, '2027-04-02 10:00', 'qr'),
  ]) {
    expect(FIRST_RELEASE_ANSWER.parse(body).events).toContain('clock_drift');
    expect(headers.get(RULES_VERSION_HEADER)).toBe(String(RULES_VERSION));
  }

  await company.admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-04-02' });
  FIRST_RELEASE_ANSWER.parse((await send(ana.client, '2027-04-02 11:00', 'gps')).body);
  expect((await send(ana.client, '2027-04-03 11:00', 'gps')).body.code).toBe('after_last_day');
});
