import { randomUUID } from 'node:crypto';
import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { foundCompany, phonePunch } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const portrait = await drawPortrait(1);

test('a punch shows no photo until it arrives, and then a link that expires', async () => {
  const { client } = await company.addUser();
  const photoFileId = randomUUID();
  const { id, events } = await client.post('/punches', phonePunch(server, { photoFileId }));
  expect(events).toEqual(['no_photo']);

  const upload = () => client.post(`/files?id=${photoFileId}`, formWith(portrait));
  expect(await Promise.all([upload(), upload()])).toMatchObject([
    { id: photoFileId },
    { id: photoFileId },
  ]);
  const punch = await client.get(`/punches/${id}`);
  expect(punch.events).toEqual([]);
  const thumbnail = await (await fetch(punch.thumbnailUrl)).arrayBuffer();
  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 160 });

  expect((await fetch(punch.photoUrl.replace('expires=', 'expires=9'))).status).toBe(403);
  server.setTime('2027-04-05 10:11');
  expect((await fetch(punch.photoUrl)).status).toBe(403);
});

async function asStored(photo) {
  const { client } = await company.addUser();
  const { id } = await client.post('/files', formWith(photo));
  const punch = await client.post('/punches', phonePunch(server, { photoFileId: id }));
  return Buffer.from(await (await fetch(punch.photoUrl)).arrayBuffer());
}

/** In its EXIF, its XMP and a comment, and after its end. */
async function withSecrets(orientation, options) {
  const jpeg = await sharp(portrait)
    .resize(300, 200)
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Artist: 'a secret' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">a secret</x:xmpmeta>')
    .jpeg(options)
    .toBuffer();
  const comment = Buffer.from('\xff\xfe\0\x0aa secret', 'latin1');
  return Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2), comment, jpeg]);
}

test.each([
  ['an upright photo', 1, {}, 300],
  ['a photo on its side', 6, {}, 200],
  ['a progressive photo', 1, { progressive: true }, 300],
])(
  '%s is stored upright, without its metadata or anything appended',
  async (_name, orientation, options, width) => {
    const stored = await asStored(await withSecrets(orientation, options));
    expect(stored.includes('a secret')).toBe(false);
    const { exif, xmp, icc, ...picture } = await sharp(stored).metadata();
    expect([exif ?? xmp ?? icc, picture.width]).toEqual([undefined, width]);
  },
);

test('a photo like the app’s keeps its very pixels, but other bytes under a photo’s header are not kept', async () => {
  const photo = await withSecrets(1);
  const pixelsOf = (jpeg) => sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
  expect((await pixelsOf(await asStored(photo))).equals(await pixelsOf(photo))).toBe(true);

  const plain = await sharp(portrait).jpeg().toBuffer();
  const header = plain.subarray(0, plain.indexOf('ffda', 0, 'hex') + 14);
  const impostor = Buffer.concat([header, Buffer.from('a secret'), plain.subarray(-2)]);
  expect((await asStored(impostor)).includes('a secret')).toBe(false);
});

test('naming a colleague’s file neither shows it nor replaces it', async () => {
  const [ana, rui] = [await company.addUser(), await company.addUser()];
  const { id } = await ana.client.post('/files', formWith(portrait));
  const punch = await rui.client.post('/punches', phonePunch(server, { photoFileId: id }));
  expect([punch.photoUrl, (await rui.client.get(`/punches/${punch.id}`)).photoUrl]).toEqual([
    null,
    null,
  ]);
  await expect(rui.client.post(`/files?id=${id}`, formWith(portrait))).rejects.toMatchObject({
    code: 'id_reused',
  });
});

test.each([
  ['text named as a picture', 'not a picture', 'not_an_image'],
  [
    'an SVG, which can hold a script',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'not_an_image',
  ],
  ['a PDF as a photo', '%PDF-1.7', 'not_an_image'],
  ['half a picture', portrait.subarray(0, portrait.length / 2), 'not_an_image'],
  ['an empty file', '', 'not_an_image'],
  ['a file over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1), 'file_too_large'],
  ['a file far over 10 MB', Buffer.alloc(30 * 1024 * 1024), 'file_too_large'],
])('%s is refused at its field', async (_name, content, code) => {
  await expect(company.admin.post('/files', formWith(content, 'photo.jpg'))).rejects.toMatchObject({
    code,
    fields: { file: expect.any(String) },
  });
});
