import { foundCompany, freshEmail, PASSWORD } from '../support/company';
import { button, expect, field, fillIn, shown, signIn, signOut, test } from './support/fixtures';

test('a new account sets up a company with a valid CNPJ, and Home shows the admin lists, all empty', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  await fillIn(page, { 'Your name': 'Helena Prado', 'E-mail': freshEmail(), Password: PASSWORD });
  await button(page, 'Create account').click();

  await fillIn(page, {
    'Legal name': 'Padaria São João',
    CNPJ: '11222333000180',
    'Workplace address': 'Rua das Flores, 100',
    'Your CPF': '52998224725',
  });
  await button(page, 'Create the company').click();
  await expect(shown(page, 'Invalid CNPJ')).toBeVisible();
  await expect(field(page, 'Legal name')).toHaveValue('Padaria São João');

  await field(page, 'CNPJ').fill('12abc34501de35');
  await expect(field(page, 'CNPJ')).toHaveValue('12.ABC.345/01DE-35');
  await button(page, 'Create the company').click();
  for (const list of [
    'Employees',
    'Teams',
    'Positions',
    'Shifts',
    'Holidays',
    'Vacations',
    'Terminals',
  ]) {
    await expect(button(page, `${list} Nothing here yet`)).toBeVisible();
  }
  await expect(button(page, 'Create a shift')).toBeVisible();
});

test('an invited employee joins from the mail, and later resets a forgotten password', async ({
  page,
  server,
}) => {
  const { email } = await (await foundCompany(server)).addEmployee({ email: freshEmail() });

  await page.goto(`/invite?token=${await server.lastTokenOf(email)}`);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Accept the invite').click();
  await signOut(page);

  await button(page, 'I forgot my password').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send the link').click();
  await expect(shown(page, 'the link will arrive')).toBeVisible();
  await page.goto(`/reset-password?token=${await server.lastTokenOf(email)}`);
  await field(page, 'New password').fill('another long password');
  await button(page, 'Save and sign in').click();
  await expect(button(page, 'My account')).toBeVisible();
});

test('a session survives a reload and an expired token, and a revoked one leads to Sign-in', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  await signIn(page, company.adminEmail, '/teams');
  await expect(shown(page, 'Produção')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Produção')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(
    /token|eyJ/i,
  );

  server.setTime('2027-04-05 11:00');
  await button(page, 'Positions').click();
  await expect(shown(page, 'No positions yet')).toBeVisible();

  await company.admin.post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'another long password',
  });
  await button(page, 'Teams').click();
  await expect(shown(page, 'Your session has ended')).toBeVisible();
});

test('a list creates, refuses a duplicate, guards unsaved text, deactivates and reactivates', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  await signIn(page, company.adminEmail, '/teams');
  await button(page, 'New team').click();
  await field(page, 'Team name').fill('producao');
  await button(page, 'Save').click();
  await expect(shown(page, 'This name is already in use')).toBeVisible();

  await field(page, 'Team name').fill('Loja');
  await button(page, 'Positions').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  const card = page.getByRole('button', { name: 'Loja' });
  await card.click();

  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card).toBeHidden();
  await button(page, 'Deactivated').click();
  await card.click();
  await button(page, 'Reactivate').click();
  await expect(shown(page, 'Record reactivated')).toBeVisible();
});
