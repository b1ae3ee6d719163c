import { expect, test } from 'vitest';
import { readFixture, useUpgradedServer } from './released-server';

const { cast } = JSON.parse(await readFixture('released.json'));
const { signIn } = await useUpgradedServer(`
  with revoked as (update public.terminals set active = false, queue_length = 4
    where name = 'Portaria' returning id)
  delete from public.sessions where terminal_id in (select id from revoked);`);

test('a terminal revoked under the first release is still waited for', async () => {
  const admin = await signIn(cast.adminEmail);
  expect((await admin.get('/terminals?active=false')).items).toMatchObject([
    { name: 'Portaria', stranded: { knownPunches: 4 } },
  ]);
  expect((await admin.get('/terminals?active=true')).items).toMatchObject([{ stranded: null }]);
});
