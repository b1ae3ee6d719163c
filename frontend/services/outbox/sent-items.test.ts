import { expect, test } from 'vitest';
import { JPEG, outboxOn, punchAt, runOnFakeTime, wait } from './outbox.fixtures';
import { createLossCheck, forgetOldSent } from './sent-items';

runOnFakeTime();

const DAY_MS = 86_400_000;

/** Punches of 08:00, 12:00 and 13:00 with their photos, sent an hour apart. */
async function threeSent(photo = JPEG) {
  const onServer = new Set();
  const asked = [];
  const device = await outboxOn(({ id }) => {
    onServer.add(id);
    return { outcome: 'accepted', answer: { nsr: onServer.size, proof: `proof of ${id}` } };
  });
  for (const id of ['08', '12', '13']) {
    await device.outbox.addPunch(punchAt(`${id}:00:00`, { id, photoFileId: `${id}.jpg` }), photo);
    await wait(3600);
  }
  device.line.tries = [];
  const check = createLossCheck(device.database, 'ana@bakery', async (ids) => {
    asked.push(ids);
    return ids.filter((id) => !onServer.has(id));
  });
  return { ...device, onServer, asked, check };
}

test('once all is checked, only the newest is asked about again', async () => {
  const { asked, check } = await threeSent();
  expect([await check(), await check()]).toEqual([false, false]);
  expect(asked.map((ids) => ids.length)).toEqual([6, 2]);
});

test('what a restore lost goes again, a punch with its proof and before its photo', async () => {
  const { outbox, line, onServer, check } = await threeSent();
  await check();
  for (const id of ['12.jpg', '13', '13.jpg']) onServer.delete(id);

  expect(await check()).toBe(true);
  expect(await outbox.find('13')).toMatchObject({
    answer: null,
    payload: { proofs: ['proof of 13'] },
  });
  expect(await outbox.find('13.jpg')).toMatchObject({ state: 'held' });
  outbox.retryNow();
  await wait(1);
  expect(line.tries.map(({ id }) => id).sort()).toEqual(['12.jpg', '13', '13.jpg']);
  expect(line.tries.at(-1).content).toEqual(JPEG);
  expect(await check()).toBe(false);
});

test('sent punches and their photos leave the device after a week', async () => {
  const { database } = await threeSent();
  const kept = () =>
    database.all('select id from outbox_items union all select id from outbox_files');
  await forgetOldSent(database, Date.now() + 6 * DAY_MS);
  expect(await kept()).toHaveLength(9);
  await forgetOldSent(database, Date.now() + 7 * DAY_MS);
  expect(await kept()).toEqual([]);
});

test('on a full disk, sent photos make room for a new punch', async () => {
  const large = { ...JPEG, base64: 'A'.repeat(100_000) };
  const { outbox, database } = await threeSent(large);
  await database.exec('pragma max_page_count = 1');
  await outbox.addPunch(punchAt('17:00:00', { photoFileId: '17.jpg' }), large);
  expect(await database.all('select id from outbox_files')).toEqual([{ id: '17.jpg' }]);
  expect(await outbox.find('08')).toMatchObject({ state: 'sent' });
});
