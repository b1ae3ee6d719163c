import { expect, test } from 'vitest';
import { openTestDatabase } from './database.fixtures';
import { migrate } from './migrate';
import { migrations } from './migrations/index';

const schemaOf = (database) => database.all('select sql from sqlite_schema order by name');

test.each(migrations.map((_, index) => index + 1))(
  'a device at version %i reaches today’s schema with its queue intact',
  async (version) => {
    const database = await openTestDatabase(':memory:', migrations.slice(0, version));
    await database.run(
      `insert into outbox_items (id, owner, kind, state, at, payload)
       values ('p1', 'ana', 'punch', 'waiting', 1, '{}')`,
    );

    await migrate(database);

    expect(await schemaOf(database)).toEqual(await schemaOf(await openTestDatabase()));
    expect(await database.all('select id, state from outbox_items')).toEqual([
      { id: 'p1', state: 'waiting' },
    ]);
  },
);

test('a migration that fails halfway leaves nothing behind, and runs again next time', async () => {
  const database = await openTestDatabase(':memory:', []);
  await expect(migrate(database, ['create table a (x); nonsense'])).rejects.toThrow('syntax');
  expect(await schemaOf(database)).toEqual([]);

  await migrate(database, ['create table a (x)']);
  expect(await schemaOf(database)).toHaveLength(1);
});

test('a write made while another caller’s transaction is open survives its rollback', async () => {
  const database = await openTestDatabase(':memory:', ['create table a (x)']);
  await Promise.allSettled([
    database.transaction(async (tx) => {
      await tx.run('insert into a values (1)');
      throw new Error('changed my mind');
    }),
    database.run('insert into a values (2)'),
  ]);
  expect(await database.all('select x from a')).toEqual([{ x: 2 }]);
});
