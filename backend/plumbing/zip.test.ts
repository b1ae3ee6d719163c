import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { queryObjects } from 'node:v8';
import { expect, test } from 'vitest';
import { zipOf } from './zip';

const madeAt = new Date('2027-04-05');

test('a file that fails breaks the whole zip', async () => {
  async function* content() {
    yield Buffer.from('first page');
    throw new Error('Lost the database');
  }
  await expect(buffer(zipOf([{ name: 'a.txt', content: content() }], madeAt))).rejects.toThrow(
    'Lost the database',
  );
});

test('the work waits for a slow reader, and stops when the reader leaves', async () => {
  let [made, stopped] = [0, false];
  function* endlessFiles() {
    try {
      while (true) yield { name: `${made++}.pdf`, content: randomBytes(50_000) };
    } finally {
      stopped = true;
    }
  }
  const zip = zipOf(endlessFiles(), madeAt);
  await once(zip, 'readable');
  await pause(100);
  expect(made).toBeLessThan(5);
  zip.destroy();
  await expect.poll(() => stopped).toBe(true);
});

test('a file that has been read is not kept until the zip ends', async () => {
  const before = queryObjects(Readable);
  let keptStreams;
  function* files() {
    for (let count = 0; count < 100; count++) yield { name: `${count}`, content: randomBytes(9) };
    keptStreams = queryObjects(Readable) - before;
  }
  await buffer(zipOf(files(), madeAt));
  expect(keptStreams).toBeLessThan(50);
});
