import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { applyRetention } from '@prumo/backend/services/privacy/retention';
import { formWith } from '@prumo/dev/server/api-client';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { foundCompany, phonePunch, SITE } from '../../support/company';
import { unzip } from '../../support/documents';
import { useServer } from '../../support/use-server';

const server = await useServer();

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

const upload = ({ client }, purpose = 'photo') =>
  client.post(`/files?purpose=${purpose}`, formWith(picture));

async function punchWithPhoto(person, time) {
  server.setTime(time);
  const photoFileId = (await upload(person)).id;
  return person.client.post('/punches', phonePunch(server, { photoFileId, address: 'Rua A, 1' }));
}

async function storedFilesOf({ id }) {
  const names = await readdir(join(server.context.settings.FILES_DIR, id), { recursive: true });
  return names.filter((name) => name.includes('.')).length;
}

test('retention erases old photos and positions, logs it, and leaves the chain intact', async () => {
  const [company, keeper] = [await foundCompany(server), await foundCompany(server)];
  await company.admin.patch('/parameters', { retentionMonths: 12 });
  const ana = await company.addUser();
  await punchWithPhoto(await keeper.addUser(), '2027-04-05 11:00');
  const old = await punchWithPhoto(ana, '2027-04-05 23:58');
  // Release 1.0 stored a thumbnail beside each photo.
  const [stored] = await server.sql(
    `select storage_key from files where id = '${old.photoFileId}'`,
  );
  await server.context.fileStore.put(`${stored.storage_key}.thumbnail`, Buffer.from('small'));
  await upload(ana);
  await upload(ana, 'document');
  const recent = await punchWithPhoto(ana, '2027-04-06 00:00');

  server.setTime('2028-04-06 02:40');
  await applyRetention.run(server.context);
  await applyRetention.run(server.context);

  expect(await company.admin.get(`/punches/${old.id}`)).toMatchObject({
    hash: old.hash,
    lat: null,
    address: null,
    photoUrl: null,
    events: [],
  });
  expect(await company.admin.get(`/punches/${recent.id}`)).toMatchObject({
    ...SITE,
    photoUrl: expect.any(String),
  });
  // The recent photo and the document.
  expect(await storedFilesOf(company)).toBe(2);
  expect(await storedFilesOf(keeper)).toBe(1);
  expect(await company.admin.get('/reports/audit')).toMatchObject({ intact: true });
  expect(
    await server.sql(`select changes from change_log where subject = 'evidence'`),
  ).toMatchObject([{ changes: { erasedPhotos: { to: 2 }, erasedPositions: { to: 1 } } }]);
});

test('retention goes on past its first batch', async () => {
  const company = await foundCompany(server);
  await company.admin.patch('/parameters', { retentionMonths: 12 });
  const { id, client } = await company.addUser();
  const minutesAgo = (minutes) => new Date(server.clock.now() - minutes * 60_000).toISOString();
  const drafts = Array.from({ length: 520 }, (_, index) =>
    phonePunch(server, { at: minutesAgo(2 * index) }),
  );
  while (drafts.length > 0)
    await Promise.all(drafts.splice(0, 65).map((draft) => client.post('/punches', draft)));
  const positions = () =>
    server.sql('select from punch_evidence join punches on id = punch_id where employee_id = $1', [
      id,
    ]);
  expect(await positions()).toHaveLength(520);

  server.setTime('2028-04-06 02:40');
  await applyRetention.run(server.context);
  expect(await positions()).toHaveLength(0);
});

test('an employee downloads their own data, with photos and without secrets or colleagues', async () => {
  const company = await foundCompany(server);
  const [ana, bruno] = [await company.addUser({ pin: '1234' }), await company.addUser()];
  const punch = await punchWithPhoto(ana, '2027-04-05 11:00');
  await punchWithPhoto(bruno, '2027-04-05 11:00');

  const archive = unzip((await ana.client.attempt('GET', '/me/data')).bytes);
  const read = (name) => JSON.parse(archive[name].toString());
  const photo = `photos/${punch.photoFileId}.jpg`;
  expect(read('employee.json')).toMatchObject({ cpf: ana.cpf, placements: [{ team: 'Produção' }] });
  expect(read('punches.json')).toMatchObject([{ nsr: punch.nsr, ...SITE, photo }]);
  expect(Object.keys(archive).filter((name) => !name.endsWith('.json'))).toEqual([photo]);
  expect(await sharp(archive[photo]).metadata()).toMatchObject({ format: 'jpeg' });
  expect(Buffer.concat(Object.values(archive)).toString()).not.toMatch(
    new RegExp(`passwordHash|pinHash|qrToken|${bruno.cpf}`),
  );
});

test('a backdated punch that names a recent photo does not get it erased', async () => {
  const company = await foundCompany(server);
  await company.admin.patch('/parameters', { retentionMonths: 1 });
  const ana = await company.addUser();
  const { id, photoFileId } = await punchWithPhoto(ana, '2027-04-05 11:00');
  await ana.client.post(
    '/punches',
    phonePunch(server, { photoFileId, at: '2027-01-04T11:00:00Z' }),
  );

  await applyRetention.run(server.context);
  expect((await company.admin.get(`/punches/${id}`)).photoUrl).not.toBeNull();
});

test('a photo that is gone from the store is named in the archive, which holds the rest', async () => {
  const company = await foundCompany(server);
  const ana = await company.addUser();
  const lost = await punchWithPhoto(ana, '2027-04-05 08:00');
  await rm(join(server.context.settings.FILES_DIR, company.id), { recursive: true });
  const kept = await punchWithPhoto(ana, '2027-04-05 12:00');

  const archive = unzip((await ana.client.attempt('GET', '/me/data')).bytes);
  const photos = Object.keys(archive).filter((name) => name.startsWith('photos/'));
  expect(photos).toEqual([`photos/${kept.photoFileId}.jpg`]);
  expect(JSON.parse(archive['missing-files.json'])).toEqual([`photos/${lost.photoFileId}.jpg`]);
});

test('an accountant gets a punch without its photo, position or address', async () => {
  const company = await foundCompany(server);
  const accountant = await company.addOutsider('accountant');
  const ana = await company.addUser();
  const { id, at } = await punchWithPhoto(ana, '2027-04-05 08:00');

  const blank = {
    at,
    lat: null,
    lng: null,
    accuracyM: null,
    address: null,
    photoFileId: null,
    photoUrl: null,
    thumbnailUrl: null,
  };
  expect([
    await accountant.get(`/punches/${id}`),
    ...(await accountant.get(`/punches?month=2027-04&employeeId=${ana.id}`)).items,
    ...(await accountant.get(`/employees/${ana.id}/days/2027-04-05`)).punches,
  ]).toMatchObject([blank, blank, blank]);
  for (const path of [
    `/punches/${id}/receipt/pdf`,
    `/employees/${ana.id}/data`,
    '/events',
    '/monitor',
    '/requests',
  ])
    await expect(accountant.get(path)).rejects.toMatchObject({ status: 403 });
});
