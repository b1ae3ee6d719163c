import { openBranch } from '../support/branches';
import { foundCompany, SITE, STANDARD_SHIFT } from '../support/company';
import { button, expect, field, fillIn, shown, signIn, test } from '../e2e/support/fixtures';
import { choose } from '../e2e/support/steps';

test('each tab stays in its branch, through a reload and a new token, while someone is transferred', async ({
  page,
  context,
  server,
}) => {
  const company = await foundCompany(server, { nickname: 'Matriz' });
  const branch = await openBranch(company, { nickname: 'Campinas' });
  const maria = await branch.addEmployee();
  await branch.admin.post(`/employees/${maria.id}/bank`, {
    origin: 'opening',
    date: '2027-03-01',
    minutes: 90,
    reason: 'From the old system',
  });
  await signIn(page, company.adminEmail, `/employees/${maria.id}`);
  await expect(button(page, 'Transfer to a branch')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/closing/branches');
  await button(second, 'Switch to this branch: Matriz').click();
  await expect(button(second, 'My account')).toContainText('Matriz');
  await page.reload();
  await button(page, 'Transfer to a branch').click();

  server.setTime('2027-04-05 14:00');
  await choose('Team', 'Produção')(page);
  await expect(page.getByRole('dialog')).toContainText(/Time bank brought\s*\+0?1:30/);
  await button(page, 'Transfer').click();
  await expect(shown(page, 'Transferred to Matriz, from 05/04/2027.')).toBeVisible();
  await expect(button(page, 'My account')).toContainText('Campinas');

  await second.goto('/employees');
  await expect(shown(second, maria.name)).toBeVisible();
  await expect(button(second, 'My account')).toContainText('Matriz');
});

test('a site is placed on a map that has no streets, and added to a shift', async ({
  page,
  server,
}) => {
  const { admin, adminEmail, addShift } = await foundCompany(server);
  const shift = await addShift({ ...STANDARD_SHIFT, siteLat: SITE.lat, siteLng: SITE.lng });
  await signIn(page, adminEmail, '/sites/edit');
  await fillIn(page, { 'Site name': 'Lapa', 'Or paste from a map app': '-23.5225, -46.7031' });
  await page.getByRole('group', { name: 'Map of the site' }).click({ position: { x: 30, y: 36 } });
  await button(page, 'Save').click();
  await expect(shown(page, 'Record created')).toBeVisible();
  // The top of the circle is 36 points down, so the tap was one radius north.
  const [lapa] = (await admin.get('/sites?search=Lapa')).items;
  expect(lapa.lat).toBeCloseTo(-23.5225 + 150 / 111_320, 4);
  expect(lapa.lng).toBeLessThan(-46.7031);

  await page.goto(`/shifts/edit/${shift.id}`);
  await page.getByRole('button', { name: /^Sites/ }).click();
  await page.getByRole('checkbox', { name: 'Lapa' }).click();
  await page.keyboard.press('Escape');
  await button(page, 'Save').click();
  await expect(shown(page, '2 sites')).toBeVisible();
});

test('a farmer adds an establishment with a CPF and a CAEPF', async ({ page, server }) => {
  await signIn(page, (await foundCompany(server)).adminEmail, '/company/new-branch');
  await field(page, 'CNPJ').fill('112');
  await button(page, 'I employ as an individual').click();
  await fillIn(page, {
    'Employer’s name': 'José Prado',
    'Employer’s CPF': '52998224725',
    'CAEPF (optional)': '29311861000184',
    'Workplace address': 'Sítio Boa Vista',
  });
  await button(page, 'Create the branch').click();
  await expect(button(page, 'Employees Nothing here yet')).toBeVisible();
  await page.goto('/company');
  await expect(shown(page, 'CPF 529.982.247-25 · CAEPF 293.118.610/001-84').first()).toBeVisible();
});
