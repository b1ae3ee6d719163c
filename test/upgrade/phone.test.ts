import { openTestDatabase } from '@prumo/frontend/services/storage/database.fixtures';
import { migrate } from '@prumo/frontend/services/storage/migrate';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/company';
import { saoPaulo } from '../support/server';
import { deviceOn } from '../sync/device';
import { readFixture, useUpgradedServer } from './released-server';

const { server, signIn } = await useUpgradedServer();

test('a phone updated with its queue unsent delivers all of it, and keeps a refusal in view', async () => {
  const database = await openTestDatabase(':memory:', []);
  await database.exec(await readFixture('phone.sql'));
  await migrate(database);
  const phone = await deviceOn(server, undefined, database);
  await phone.signIn('/auth/login', { email: 'ana@example.com', password: PASSWORD });

  const ana = await signIn('ana@example.com');
  const listed = (path) => expect.poll(async () => (await ana.get(path)).items);
  await listed('/punches?month=2027-04').toContainEqual(
    expect.objectContaining({ at: saoPaulo('2027-04-05 09:00'), photoUrl: expect.any(String) }),
  );
  await listed('/requests?date=2027-04-06').toMatchObject([{ documentType: 'application/pdf' }]);
  expect(await phone.outbox.list('punch', ['refused'])).toMatchObject([
    { lastError: { code: 'punch_already_recorded' } },
  ]);
});
