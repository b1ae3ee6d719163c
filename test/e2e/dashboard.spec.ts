import { foundCompany, phonePunch } from '../support/company';
import { saoPaulo } from '../support/server';
import { button, expect, field, shown, signIn, test } from './support/fixtures';

test('a manager goes from a number to its list and on to the punch, annuls it and gives the day off', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const manager = await company.addManager();
  const lia = await company.addEmployee({
    name: 'Lia Campos',
    shiftId: (await company.addShift()).id,
    trackedFrom: '2027-04-05',
  });
  await company.punch(lia, '2027-04-05', '08:20');

  await signIn(page, manager.email, '/dashboard');
  await expect(shown(page, /Updated at 10:0\d/)).toBeVisible();
  await button(page, '1 Late').click();
  await shown(page, '20 min late').click();

  await expect(page.getByRole('dialog', { name: 'Lia Campos' })).toContainText('08:20');
  await button(page, 'Annul').click();
  await field(page, 'Reason').fill('A colleague used her badge');
  await button(page.getByRole('dialog', { name: 'Annul this punch?' }), 'Annul').click();
  await expect(shown(page, 'Why it was annulled')).toBeVisible();

  await button(page, 'See the day').click();
  await button(page, 'Change the planned hours').click();
  await button(page, /^Day off/).click();
  await field(page, 'Reason').fill('Agreed last week');
  await button(page, 'Save').click();
  await expect(shown(page, 'Plan changed')).toBeVisible();

  await page.goto('/dashboard');
  await expect(button(page, '0 Late')).toBeVisible();
  await expect(button(page, '1 Off')).toBeVisible();
});

test('a manager accepts a drifted punch, and swaps that day with a colleague’s', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const manager = await company.addManager();
  const saturdays = await company.addShift({ weekDays: [6], start: '09:00', end: '13:00' });
  await company.addEmployee({ name: 'Rui Prado', shiftId: saturdays.id });
  const lia = await company.addUser({ name: 'Lia Campos', shiftId: (await company.addShift()).id });
  await lia.client.post('/punches', phonePunch(server, { at: saoPaulo('2027-04-03 09:00') }));

  await signIn(page, manager.email, '/dashboard');
  await shown(page, 'Punches to accept').click();
  await shown(page, 'Lia Campos').click();
  await button(page, 'Accept the punch').click();
  await expect(button(page, 'Accept the punch')).toBeHidden();

  await button(page, 'See the day').click();
  await button(page, 'Change the planned hours').click();
  await button(page, 'Swap').click();
  await button(page, 'Swap with').click();
  await page.getByRole('radio', { name: 'Rui Prado' }).click();
  await field(page, /^Date of the return/).fill('02042027');
  await field(page, 'Reason').fill('She covered for him');
  await button(page, 'Save').click();
  await expect(shown(page, 'Day swapped')).toBeVisible();
  expect(await lia.client.get(`/employees/${lia.id}/days/2027-04-03`)).toMatchObject({
    expectedMin: 240,
    punches: [{ counted: true }],
  });
});
