import { foundCompany } from '../support/company';
import { button, expect, signIn, test } from './support/fixtures';

test('a small firm’s menu is short, and grows with its eleventh person', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const manager = await company.addManager(company.team.id);
  for (let hired = 1; hired < 10; hired++) await company.addEmployee();
  const menu = page.getByRole('navigation');
  async function wholeMenu() {
    const folded = menu.getByRole('button', { expanded: false });
    await folded.first().waitFor();
    while (await folded.count()) await folded.first().press('Enter');
    return menu.locator('[role=button]:not([aria-expanded])').allTextContents();
  }
  const opensFrom = {
    'My vacations': 'Requests',
    'Team mirrors': 'Mirror',
    Vacations: 'Approvals',
    Employees: 'Team monitor',
  };

  await signIn(page, manager.email);
  const short = await wholeMenu();
  expect(short).toEqual([
    ...['Home', 'Punch', 'My records', 'Mirror', 'Time bank', 'Requests'],
    ...['Dashboard', 'Approvals', 'Team monitor', 'Events and photos'],
    ...['Period closing', 'Reports', 'Payroll', 'Inspection files', 'Sign out'],
  ]);
  for (const [name, host] of Object.entries(opensFrom)) {
    await button(menu, host).click();
    await button(page, name).click();
    await expect(page).toHaveTitle(new RegExp(name));
    await expect(button(menu, host)).toHaveAttribute('aria-current', 'page');
  }

  await company.addEmployee();
  await page.reload();
  await expect(button(menu, 'Records')).toBeVisible();
  const added = (await wholeMenu()).filter((name) => !short.includes(name));
  expect(added.sort()).toEqual([...Object.keys(opensFrom), 'Treat days'].sort());
});
