import { readdirSync, writeFileSync } from 'node:fs';
import { createS3FileStore } from '@prumo/backend/services/external/s3-file-store';
import { ApiClient, formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { AwsClient } from 'aws4fetch';
import { freePort } from '@prumo/dev/server/free-port';
import { expect, test } from 'vitest';
import { busyGate, install } from '../drills/installation';
import { runUntilTestEnds, scratchFolder } from './programs';

const keys = { accessKeyId: 'prumo', secretAccessKey: 'only-for-tests', region: 'us-east-1' };

async function startSeaweed() {
  const folder = scratchFolder();
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  writeFileSync(
    `${folder}/s3.json`,
    JSON.stringify({ identities: [{ name: 'prumo', credentials, actions: ['Admin'] }] }),
  );
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const port of ['port', 'port.grpc']) flags[`${part}.${port}`] = await freePort();
  }
  runUntilTestEnds(
    'weed',
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    folder,
  );

  const url = `http://127.0.0.1:${flags['s3.port']}/prumo`;
  const admin = new AwsClient({ ...keys, service: 's3', retries: 0 });
  await expect
    .poll(async () => (await admin.fetch(url, { method: 'PUT' })).status, {
      timeout: 90_000,
      interval: 500,
    })
    .toBe(200);
  return url;
}

test(
  'photos live in a private S3 bucket that every process shares',
  { timeout: 240_000 },
  async () => {
    const url = await startSeaweed();
    const store = createS3FileStore({ ...keys, url });
    const portrait = await drawPortrait(1);
    await store.put('a/b.full', portrait);
    expect(await store.get('a/b.full')).toEqual(portrait);
    expect([await store.has('a/b.full'), await store.has('a/c.full')]).toEqual([true, false]);
    expect((await fetch(`${url}/a/b.full`)).status).toBe(403);
    await expect(
      createS3FileStore({ ...keys, url, secretAccessKey: 'wrong' }).put('c', portrait),
    ).rejects.toThrow('403');
    await store.remove('a/b.full');
    await store.remove('a/b.full');
    await expect(store.get('a/b.full')).rejects.toThrow('404');

    const installation = await install();
    const settings = {
      S3_URL: url,
      S3_ACCESS_KEY: keys.accessKeyId,
      S3_SECRET_KEY: keys.secretAccessKey,
    };
    const writer = await installation.start(settings);
    const reader = await installation.start({
      ...settings,
      PORT: new URL(installation.environment.PUBLIC_URL).port,
    });
    const { client, company, drafts } = await busyGate(writer, 1);
    const photo = await client.post('/files', formWith(portrait));
    const { id } = await client.post('/punches', { ...drafts[0], photoFileId: photo.id });

    const { photoUrl } = await new ApiClient(reader.origin, company.admin.tokens).get(
      `/punches/${id}`,
    );
    expect((await fetch(photoUrl)).headers.get('content-type')).toBe('image/jpeg');
    expect(readdirSync(installation.environment.FILES_DIR)).toEqual([]);
  },
);
