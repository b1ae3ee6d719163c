import { createHash, randomUUID } from 'node:crypto';
import { outlookAt } from '@prumo/core/rules/hours/today/outlook';
import { ApiClient, formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { foundCompany, PASSWORD, phonePunch, SITE, STANDARD_SHIFT } from '../support/company';
import { saoPaulo } from '../support/server';
import { useServer } from '../support/use-server';
import { createMemoryServer } from './index';
import { listen } from './listen';

async function realServer() {
  const server = await useServer();
  const company = await foundCompany(server);
  const shift = await company.addShift({
    ...STANDARD_SHIFT,
    siteLat: SITE.lat,
    siteLng: SITE.lng,
    radiusM: 100,
  });
  await company.admin.patch('/parameters', { geofenceRequired: true });
  const addPerson = async () => ({
    ...(await company.addUser({ shiftId: shift.id })),
    password: PASSWORD,
  });
  return { ...server, addPerson };
}

async function memoryServer() {
  const server = createMemoryServer();
  server.parameters.geofenceRequired = true;
  const { origin, stop } = await listen(server.network.answer);
  afterAll(stop);
  return { ...server, origin };
}

const servers = { real: await realServer(), 'in-memory': await memoryServer() };
const photo = await drawPortrait(1);

describe.each(Object.entries(servers))('the %s server', (_, server) => {
  const setTime = (time) => server.clock.moveTo(Date.parse(saoPaulo(`2027-04-05 ${time}`)));
  const punchAt = (time, details) =>
    phonePunch(server, { at: saoPaulo(`2027-04-05 ${time}`), ...details });
  const verdictOf = ({ status, body }) => `${status} ${body.message}`;

  async function signedIn() {
    const { id, email, password } = await server.addPerson();
    const client = new ApiClient(server.origin);
    client.tokens = await client.post('/auth/login', { email, password });
    return Object.assign(client, { id, email });
  }

  let ana;
  beforeEach(async () => {
    setTime('08:00');
    ana = await signedIn();
  });

  test('refuses a wrong password, and an expired token until it is refreshed', async () => {
    const guess = await ana.send('POST', '/auth/login', { email: ana.email, password: 'guess' });
    expect(guess.body.code).toBe('invalid_credentials');
    setTime('08:16');
    expect((await ana.send('GET', '/me')).status).toBe(401);
    ana.tokens = await ana.post('/auth/refresh', ana.tokens);
    expect((await ana.send('GET', '/me')).body.membership).toMatchObject({
      employeeId: ana.id,
      utcOffset: '-03:00',
    });
  });

  test('numbers and chains punches, and answers a replay as it did at first', async () => {
    const draft = punchAt('08:00');
    const first = await ana.post('/punches', draft);
    const second = await ana.post('/punches', punchAt('08:01'));

    expect(second.nsr).toBe(first.nsr + 1);
    expect(second.hash).toBe(
      createHash('sha256').update(`${first.hash}${ana.id}${second.at}gps`).digest('hex'),
    );
    expect(await ana.post('/punches', draft)).toEqual(first);
    expect(await ana.post('/punches', { ...draft, at: second.at })).toEqual(first);
  });

  test('refuses a repeat, a distant position and a bad field', async () => {
    await ana.post('/punches', punchAt('08:00'));
    const attempt = async (time, details) =>
      verdictOf(await ana.send('POST', '/punches', punchAt(time, details)));

    expect(await attempt('08:00:59')).toBe('409 Punch already recorded');
    expect(await attempt('10:01', { lat: SITE.lat + 0.018 })).toBe('422 Outside allowed area');
    expect(await attempt('08:01', { lat: 91 })).toBe('400 Check the highlighted fields.');
  });

  test('keeps the time of a punch that arrives a day late, but does not count it', async () => {
    const at = saoPaulo('2027-04-04 07:00');
    expect(await ana.post('/punches', phonePunch(server, { at }))).toMatchObject({
      at,
      events: ['offline', 'clock_drift', 'no_photo'],
      counted: false,
    });
  });

  test('shows no_photo until a real image arrives', async () => {
    const { id, photoFileId, events } = await ana.post(
      '/punches',
      punchAt('08:00', { photoFileId: randomUUID() }),
    );
    expect(events).toEqual(['no_photo']);
    const upload = (content) => ana.send('POST', `/files?id=${photoFileId}`, formWith(content));
    expect((await upload('plain text')).status).toBe(415);
    expect([(await upload(photo)).status, (await upload(photo)).status]).toEqual([201, 201]);
    expect((await ana.get(`/punches/${id}`)).events).toEqual([]);
  });

  test('gives a receipt and the day to their owner alone', async () => {
    const { id, nsr, fiscalHash } = await ana.post('/punches', punchAt('08:00:07'));
    const [receipt, today] = [`/punches/${id}/receipt`, `/employees/${ana.id}/today`];
    expect(await ana.get(receipt)).toMatchObject({
      nsr,
      fiscalHash,
      date: '2027-04-05',
      time: '08:00:07',
    });
    expect(outlookAt((await ana.get(today)).timesheet, server.clock.now())).toMatchObject({
      state: 'working',
      leaveAt: Date.parse(saoPaulo('2027-04-05 17:00')),
    });

    const colleague = await signedIn();
    expect((await colleague.send('GET', receipt)).status).toBe(403);
    expect((await colleague.send('GET', today)).status).toBe(403);
  });

  test('files a request once, however often it is sent', async () => {
    const draft = {
      id: randomUUID(),
      type: 'correction',
      date: '2027-04-02',
      times: ['12:00'],
      reasonCode: 'forgot_punch',
      text: 'I forgot to punch for lunch.',
    };
    const filed = await ana.post('/requests', draft);
    expect(filed).toMatchObject({ ...draft, status: 'pending', employeeId: ana.id });
    expect(await ana.post('/requests', draft)).toEqual(filed);
  });
});
