import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sha256 } from '@prumo/backend/services/secrets';
import { ApiClient } from '@prumo/dev/server/api-client';
import { describe, expect, test } from 'vitest';
import { phonePunch } from '../support/company';
import { download, linesOf, pagesOf } from '../support/documents';
import { saoPaulo } from '../support/server';
import { asAnsweredToday, asWrittenToday } from './api-changes';
import { readFixture, useUpgradedServer } from './released-server';

// In the fixture, one team has February and March closed: Ana (days, at a site), Gil (nights), Lia
// (who left) and Marcos (their manager). Ana signed March with an objection. Bia's team is open.
const { cast, answers, files } = JSON.parse(await readFixture('released.json'));
const { server, signIn } = await useUpgradedServer();
const admin = await signIn(cast.adminEmail);

const periodOf = async (teamId) =>
  (await admin.get(`/periods?month=2027-03&teamId=${teamId}`)).items[0];
const releasedSigner = (id) =>
  answers['/periods/signers?month=2027-03'].items.find(({ employeeId }) => employeeId === id);

describe('a database of the first release, upgraded,', () => {
  test.each(Object.keys(answers))('answers %s as that release did', async (path) => {
    expect(await admin.get(path)).toMatchObject(asAnsweredToday(answers[path]));
  });

  test.each(Object.keys(files))('writes %s as that release did', async (path) => {
    expect(linesOf((await download(admin, path)).bytes)).toEqual(asWrittenToday(path, files[path]));
  });

  test('was made by the released migrations as they stand', async () => {
    const applied = await server.sql('select hash from drizzle.__drizzle_migrations order by id');
    for (const [index, name] of ['0000_tables', '0001_guarantees'].entries()) {
      const script = await readFile(`backend/migrations/${name}.sql`, 'utf8');
      expect(sha256(script)).toBe(applied[index].hash);
    }
  });

  test('prints a signed mirror with its hash and objection', async () => {
    const { mirrorHash, objection } = releasedSigner(cast.people.ana);
    const pdf = await download(admin, `/employees/${cast.people.ana}/mirror/pdf?month=2027-03`);
    const text = (await pagesOf(pdf.bytes)).join(' ');
    expect(text).toContain(mirrorHash);
    expect(text).toContain(objection);
  });

  test('confirms a receipt that the release printed', async () => {
    expect(await server.anonymous.get(`/receipt-checks/${cast.receiptCode}`)).toMatchObject({
      firstName: 'Ana',
      date: '2027-03-01',
    });
  });

  test('runs the jobs that were waiting', async () => {
    const waiting = (await server.sql('select id from graphile_worker.jobs')).map(({ id }) => id);
    const mail = await server.mailTo('ana@example.com');
    expect(mail.filter(({ attachments }) => attachments?.length)).toHaveLength(2);
    expect(await server.mailTo('marcos@example.com')).toHaveLength(1);
    expect(
      await server.sql('select * from graphile_worker.jobs where id = any($1)', [waiting]),
    ).toEqual([]);
  });

  test('goes on taking punches, from a terminal that stays signed in and at the site', async () => {
    const tokens = await server.anonymous.post('/auth/refresh', {
      refreshToken: cast.terminalRefreshToken,
    });
    const punch = await new ApiClient(server.origin, tokens).post('/punches', {
      id: randomUUID(),
      at: saoPaulo('2027-04-05 10:00'),
      method: 'qr',
      employeeId: cast.people.bia,
    });
    expect(punch.nsr).toBe(answers['/reports/audit'].lastNsr + 1);

    const ana = await signIn('ana@example.com');
    expect(await ana.post('/punches', phonePunch(server))).toMatchObject({ offSite: false });
    server.setTime('2027-04-05 10:05');
    const elsewhere = phonePunch(server, { lat: -23.6 });
    expect(await ana.post('/punches', elsewhere)).toMatchObject({ offSite: true });
  });

  test('goes on signing, reopening and closing', async () => {
    const { id } = await periodOf(cast.teamId);
    const marcos = await signIn('marcos@example.com');
    const { mirrorHash } = releasedSigner(cast.people.marcos);
    await marcos.post(`/periods/${id}/sign`, { mirrorHash });
    expect(await periodOf(cast.teamId)).toMatchObject({ status: 'signed' });

    await admin.post(`/periods/${id}/reopen`, { reason: 'A punch came late.' });
    await admin.post('/periods/close', { month: '2027-03', acknowledged: true });
    expect(await periodOf(cast.teamId)).toMatchObject({ status: 'closed' });
    expect(await periodOf(cast.openTeamId)).toMatchObject({ status: 'closed' });
    expect(await admin.get('/reports/audit')).toMatchObject({ intact: true, breaks: [] });
  });
});
