import { foundCompany } from '../support/company';
import { button, expect, field, shown, signIn, test } from '../e2e/support/fixtures';

/** More than a page of the list. */
const STAFF = 45;

test('the table sorts everyone, and a move leaves nobody ticked', async ({ page, server }) => {
  const { adminEmail, addEmployee, addTeam, team } = await foundCompany(server);
  await addTeam({ name: 'Expedição' });
  for (let index = 10; index < 10 + STAFF; index++)
    await addEmployee({ name: `Pessoa ${index}`, registration: String(110 - index) });
  await page.setViewportSize({ width: 1366, height: 768 });
  await signIn(page, adminEmail, `/employees?teamId=${team.id}`);
  const first = page.getByRole('button', { name: /^Pessoa/ }).first();

  await expect(first).toContainText('Pessoa 10');
  await button(page, 'Sort by Registration').click();
  await expect(first).toContainText('Pessoa 54');
  await button(page, 'Registration, ascending').click();
  await expect(first).toContainText('Pessoa 10');

  await page.getByRole('checkbox', { name: 'Select Pessoa 10' }).click();
  await button(page, 'Move').click();
  await button(page.getByRole('dialog'), /^Team/).click();
  await page.getByRole('radio', { name: 'Expedição' }).click();
  await button(page.getByRole('dialog'), 'Move').click();
  await expect(first).toContainText('Pessoa 11');
  await expect(button(page, 'Move')).toBeHidden();

  await first.click();
  await expect(page.getByRole('heading', { name: 'Pessoa 11', exact: true })).toBeVisible();
});

for (const width of [390, 1366]) {
  test(`at ${width} wide, Back and Forward retrace the pages`, async ({ page, server }) => {
    const { adminEmail } = await foundCompany(server);
    const isAt = (name) => expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    async function choose(name) {
      if (width < 768) await button(page, 'Open the menu').click();
      await button(page.getByRole('navigation'), name).click();
    }
    await page.setViewportSize({ width, height: 900 });
    await signIn(page, adminEmail, '/holidays?year=2026');
    await choose('Teams');
    await button(page, /^Produção/).click();
    await isAt('Team');
    await page.goBack();
    for (const name of ['Positions', 'Shifts', 'Teams']) {
      await choose(name);
      await expect(page).toHaveURL(new RegExp(name, 'i'));
    }

    for (const name of ['Shifts', 'Positions', 'Teams', 'Holidays']) {
      await page.goBack();
      await isAt(name);
    }
    await expect(button(page, 'Year: 2026')).toBeVisible();
    await page.goForward();
    await isAt('Teams');
    await expect(button(page, 'Back')).toBeHidden();
  });
}

test('the menu asks before it closes an unsaved form', async ({ page, server }) => {
  const { adminEmail } = await foundCompany(server);
  const positions = button(page.getByRole('navigation'), 'Positions');
  await page.setViewportSize({ width: 1366, height: 900 });
  await signIn(page, adminEmail, '/teams/edit');
  await field(page, 'Team name').fill('Balcão');
  await positions.click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Team name')).toHaveValue('Balcão');
  await positions.click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No positions yet')).toBeVisible();
  await expect(page.getByLabel('Team name')).toHaveCount(0);

  await page.goBack();
  await field(page, 'Team name').fill('Caixa');
  await page.goForward();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/positions/);
});
