import { expect, test } from 'vitest';
import { readFixture, useUpgradedServer } from './released-server';

const { cast } = JSON.parse(await readFixture('released.json'));
const { signIn } = await useUpgradedServer(`update settled_days set worked_min = worked_min - 60
  where employee_id = '${cast.people.ana}' and date = '2027-03-29'`);

test('a signed day that was altered before the upgrade fails the hash that was signed', async () => {
  const admin = await signIn(cast.adminEmail);
  expect((await admin.get('/reports/audit')).breaks).toMatchObject([
    { check: 'seals', fault: 'altered', employeeName: 'Ana Lima', month: '2027-03' },
  ]);
});
