import { describe, expect, test } from 'vitest';
import { insertPunch } from './add-items';
import { OUTBOX_CAPACITY } from './items';
import {
  accepted,
  failed,
  JPEG,
  outboxOn,
  punchAt,
  refused,
  runOnFakeTime,
  wait,
} from './outbox.fixtures';

runOnFakeTime();

const verdictOf = (adding) =>
  adding.then(
    () => 'stored',
    (error) => error.code,
  );

describe('the one-minute guard', () => {
  test.each([
    ['online', accepted],
    ['offline', () => failed()],
  ])('taps at 08:00:00, 08:00:02 and 08:00:59 make one punch, %s', async (_, answer) => {
    const { outbox } = await outboxOn(answer);
    const verdicts = [];
    for (const time of ['08:00:00', '08:00:02', '08:00:59', '07:59:01', '08:01:00']) {
      verdicts.push(await verdictOf(outbox.addPunch(punchAt(time))));
      await wait(1);
    }
    expect(verdicts).toEqual(['stored', ...Array(3).fill('punch_already_recorded'), 'stored']);
  });

  test('holds between two taps that race, and not between two people', async () => {
    const { outbox } = await outboxOn(accepted);
    const drafts = ['ana', 'ana', 'bia'].map((employeeId) => punchAt('08:00:00', { employeeId }));
    const verdicts = await Promise.all(drafts.map((draft) => verdictOf(outbox.addPunch(draft))));
    expect(verdicts).toEqual(['stored', 'punch_already_recorded', 'stored']);
  });

  test('ignores a punch that the server refused', async () => {
    const { outbox } = await outboxOn(() => refused('outside_allowed_area'));
    await outbox.addPunch(punchAt('08:00:00'));
    await wait(1);
    expect(await verdictOf(outbox.addPunch(punchAt('08:00:30')))).toBe('stored');
  });
});

test('a full outbox refuses the next punch, evicts none, and then drains them all once', async () => {
  const { outbox, line, database } = await outboxOn(() => failed());
  await database.transaction(async (tx) => {
    for (let n = 1; n < OUTBOX_CAPACITY; n++) {
      await insertPunch(tx, 'ana@bakery', punchAt('08:00:00', { employeeId: `person-${n}` }));
    }
  });
  await outbox.addPunch(punchAt('09:00:00', { photoFileId: 'photos-do-not-count' }), JPEG);
  expect(await verdictOf(outbox.addPunch(punchAt('10:00:00')))).toBe('outbox_full');
  await wait(1);
  expect(line.tries.length).toBeLessThan(10);

  Object.assign(line, { answer: accepted, tries: [] });
  outbox.retryNow();
  await wait(1);

  expect(line.tries).toHaveLength(OUTBOX_CAPACITY + 1);
  expect(outbox.status.getState()).toMatchObject({ waitingPunches: 0, waitingFiles: 0 });
  expect(await verdictOf(outbox.addPunch(punchAt('10:00:00')))).toBe('stored');
});

test('adding and sending reach every row through an index, so a long queue slows neither', async () => {
  const { database } = await outboxOn(accepted);
  const statements = new Map();
  const watch = (sql) => ({
    all: (text, params) => (statements.set(text, params), sql.all(text, params)),
    run: (text, params) => (statements.set(text, params), sql.run(text, params)),
    transaction: (work) => sql.transaction((tx) => work(watch(tx))),
  });
  const { outbox } = await outboxOn(accepted, { database: watch(database) });
  await outbox.addPunch(punchAt('08:00:00', { photoFileId: 'photo' }), JPEG);
  await wait(1);

  expect(statements.size).toBeGreaterThanOrEqual(8);
  for (const [text, params] of statements) {
    const plan = await database.all(`explain query plan ${text}`, params);
    expect(plan.map((step) => step.detail).join(), text).not.toMatch(/SCAN|TEMP B-TREE/);
  }
});

test('a punch whose photo cannot be stored is not stored either', async () => {
  const { outbox, database } = await outboxOn(() => failed());
  await database.exec('pragma max_page_count = 1');
  const large = { ...JPEG, base64: 'A'.repeat(100_000) };
  await expect(outbox.addPunch(punchAt('08:00:00', { photoFileId: 'p' }), large)).rejects.toThrow(
    'full',
  );
  expect(await outbox.list('punch', ['waiting'])).toEqual([]);
});

test('one person’s items are neither seen nor sent by the next, and wait for their return', async () => {
  const ana = await outboxOn(() => failed());
  const punch = punchAt('08:00:00');
  await ana.outbox.addPunch(punch);
  ana.outbox.stop();

  const bia = await outboxOn(accepted, { database: ana.database, owner: 'bia@bakery' });
  await wait(3600);
  expect(bia.line.tries).toEqual([]);
  expect(await bia.outbox.find(punch.id)).toBeNull();
  expect(bia.outbox.status.getState().waitingPunches).toBe(0);

  const anaAgain = await outboxOn(accepted, { database: ana.database });
  expect(await anaAgain.outbox.find(punch.id)).toMatchObject({ state: 'sent', answer: { nsr: 7 } });
});
