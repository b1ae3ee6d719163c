import { expect, test } from 'vitest';
import { readFixture, useUpgradedServer } from './released-server';

const { cast, answers } = JSON.parse(await readFixture('released.json'));
const { signIn } = await useUpgradedServer(`
  update public.payroll_settings set value = value || '{"latenessLosesRest": false}';
  update public.settled_days set worked_min = 9999 where employee_id = '${cast.people.bia}';`);
const admin = await signIn(cast.adminEmail);

test('a company that kept the weekly rest from lateness still does', async () => {
  expect(await admin.get('/parameters')).toMatchObject({ restLostBy: 'absence' });
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('open days are settled again', async () => {
  const { totals } = await admin.get(`/employees/${cast.people.bia}/mirror?month=2027-03`);
  expect(totals.workedMin).toBeGreaterThan(0);
  expect(totals.workedMin % 9999).not.toBe(0);
});

test.each(['ana', 'gil', 'lia'])(
  'the bank of %s carries on from the balance that was signed',
  async (name) => {
    const path = `/employees/${cast.people[name]}`;
    const { items } = await admin.get(`${path}/bank?limit=500`);
    expect(items.find(({ date }) => date <= '2027-03-31')?.balanceAfterMin ?? 0).toBe(
      answers[`${path}/mirror?month=2027-03`].bankClosingMin,
    );
  },
);

test('back pay says which months the first release closed', async () => {
  const late = { from: '2027-03-01', rules: { bankEnabled: false } };
  const { people } = await admin.post('/agreements/differences', late);
  expect(
    people.find(({ employeeId }) => employeeId === cast.people.ana).differences[0],
  ).toMatchObject({
    olderVersion: true,
  });
  const file = await admin.attempt('POST', '/agreements/differences/export', {
    ...late,
    format: 'csv',
  });
  expect(file.bytes.toString()).toMatch(/older version of Prumo|versão anterior do Prumo/);
});
