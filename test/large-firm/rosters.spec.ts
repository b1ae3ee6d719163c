import { foundCompany } from '../support/company';
import { button, expect, fillIn, shown, signIn, test } from '../e2e/support/fixtures';
import { loseReply } from '../e2e/support/lost-replies';

async function shopOf(server, ...names) {
  const company = await foundCompany(server);
  const shiftId = (await company.addShift()).id;
  const people = await Promise.all(names.map((name) => company.addUser({ name, shiftId })));
  return [company, ...people];
}

test('a manager paints, undoes, generates and publishes next month', async ({ page, server }) => {
  const [company, ana] = await shopOf(server, 'Ana', 'Bia', 'Caio');
  await signIn(page, company.adminEmail, '/shifts');
  await page.setViewportSize({ width: 1366, height: 800 });
  await button(page, 'Roster').click();
  await button(page, 'Next month').click();

  const row = page.getByRole('img', { name: /^Ana: not working/ });
  await expect(row).toHaveAccessibleName(/ 9, 15,/);
  const { x, y, width } = await row.boundingBox();
  const over = (day) => page.mouse.move(x + (width * (day - 0.5)) / 31, y + 10, { steps: 3 });
  async function drag(from, to) {
    await over(from);
    await page.mouse.down();
    await over(to);
    await page.mouse.up();
  }
  await drag(11, 12);
  await expect(row).toHaveAccessibleName(/ 9, 11, 12,/);
  await page.route('**/cells', loseReply, { times: 1 });
  await drag(19, 19);
  await expect(row).toHaveAccessibleName(/ 9, 11, 12, 15, 16, 19,/);
  await button(page, 'Undo').click();
  await expect(row).toHaveAccessibleName(/ 9, 11, 12, 15, 16, 22,/);
  await drag(20, 20);
  await expect(row).toHaveAccessibleName(/ 16, 20,/);
  await button(page, 'Undo').click();
  await expect(row).toHaveAccessibleName(/ 9, 11, 12, 15, 16, 22,/);

  await button(page, 'Generate').click();
  await fillIn(page, { Mon: '1', Tue: '1', Wed: '1', Thu: '1', Fri: '1', Sat: '1', Sun: '1' });
  await button(page, 'Save').click();
  await expect(page.getByRole('progressbar', { name: 'Placing the days off' })).toBeVisible();
  await server.runJobs();
  // All three work from Monday to Friday in the week that ends on 1 and 2 May.
  await expect(shown(page, '2 shifts uncovered')).toBeVisible();
  await expect(shown(page, /1 May, 2 May: These days need 2 shifts/)).toBeVisible();

  await button(page, 'Publish').click();
  await button(page.getByRole('dialog'), 'Publish').click();
  await expect(shown(page, 'Roster published')).toBeVisible();
  const { days } = await ana.client.get('/me/schedule');
  const week = days.filter(({ date }) => date >= '2027-05-10' && date <= '2027-05-16');
  expect(week.map(({ kind }) => kind).join(' ')).toBe('work rest rest work work work work');
});

test('an employee accepts a cover, and sees it with the server out of reach', async ({
  page,
  server,
}) => {
  const [company, ana] = await shopOf(server, 'Ana');
  await company.admin.post('/covers', {
    teamId: company.team.id,
    date: '2027-04-10',
    employeeId: ana.id,
  });
  await signIn(page, ana.email, '/my-schedule');
  await button(page, 'Accept').click();
  await expect(shown(page, 'Settled requests')).toBeVisible();

  await page.route('**/api/me/schedule', (route) => route.abort());
  await expect(shown(page, 'Answer sent')).toBeHidden();
  await page.reload();
  await expect(shown(page, 'the last schedule that this device received')).toBeVisible();
  await expect(page.getByText('Extra 08:00–12:00, 13:00–17:00')).toHaveCount(2);
});
