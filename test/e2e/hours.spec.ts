import { foundCompany } from '../support/company';
import { button, expect, fillIn, shown, signIn, test } from './support/fixtures';

async function anaWorks(server, times) {
  const company = await foundCompany(server);
  const shift = await company.addShift();
  const ana = await company.addUser({ name: 'Ana Lima', shiftId: shift.id });
  await company.punch(ana, '2027-04-02', times);
  return { company, ana };
}

/** Friday 2 April's figures in the mirror, by column name. */
async function fridayIn(page) {
  const row = page.getByRole('row', { name: /Fri, 2 Apr/ });
  await expect(row).toBeVisible();
  const [, ...columns] = await page.getByRole('columnheader').allTextContents();
  const cells = await row.getByRole('cell').allTextContents();
  return Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
}

const bankBalance = (page) => page.getByRole('group', { name: 'Current balance' });

test('a day whose marks are within tolerance has no balance, and says why', async ({
  page,
  server,
}) => {
  const { ana } = await anaWorks(server, '08:03 12:00 13:00 17:04');
  await signIn(page, ana.email, '/mirror');
  expect(await fridayIn(page)).toMatchObject({
    Worked: '08:01',
    Expected: '08:00',
    Balance: '00:00',
    Bank: '',
  });

  await page.getByRole('row', { name: /Fri, 2 Apr/ }).click();
  await expect(page.getByRole('region', { name: 'Why this balance?' })).toContainText(
    'Tolerance applies: no punch is more than 5 min off, and their sum, 7 min, is within 10.',
  );
});

test('leaving at 17:30 credits 27 minutes to the time bank', async ({ page, server }) => {
  const { ana } = await anaWorks(server, '08:03 12:00 13:00 17:30');
  await signIn(page, ana.email, '/mirror');
  expect(await fridayIn(page)).toMatchObject({
    Overtime: '00:27',
    Balance: '+00:27',
    Bank: '+00:27',
  });

  await button(page, 'See the statement').click();
  await expect(bankBalance(page)).toContainText('+00:27');
  await expect(page.getByRole('button', { name: /Day’s credit 02\/04\/2027/ })).toContainText(
    '+00:27',
  );
});

test('four hours on a weekday holiday are a credit of 240 minutes', async ({ page, server }) => {
  const { company, ana } = await anaWorks(server, '08:00 12:00');
  await company.admin.post('/holidays', { date: '2027-04-02', name: 'Padroeira', scope: 'local' });
  await signIn(page, ana.email, '/mirror');
  expect(await fridayIn(page)).toMatchObject({
    Punches: expect.stringContaining('Padroeira'),
    Expected: '',
    Balance: '+04:00',
    Bank: '+04:00',
  });
});

test('a link to another employee’s record is denied', async ({ page, server }) => {
  const { company, ana } = await anaWorks(server, '08:00 12:00');
  const colleague = await company.addUser();
  await signIn(page, colleague.email, '/records');
  for (const link of [`/mirror/${ana.id}`, `/days/${ana.id}/2027-04-02`, `/bank/${ana.id}`]) {
    await page.goto(link);
    await expect(shown(page, 'Access denied')).toBeVisible();
    await expect(page.getByText('Ana Lima')).toHaveCount(0);
  }
});

test('an admin picks a person and pays out their credit, but no more', async ({ page, server }) => {
  const { company } = await anaWorks(server, '08:00 12:00 13:00 18:30');
  await signIn(page, company.adminEmail, '/bank');
  await button(page, 'Employee').click();
  await shown(page, 'Ana Lima').click();
  await button(page, 'New entry').click();

  await page.getByRole('radio', { name: /Payout/ }).click();
  await fillIn(page, { Hours: '2', Reason: 'Paid with April’s wages' });
  await button(page, 'Post').click();
  await expect(shown(page, 'the bank holds only 01:30 of credit')).toBeVisible();

  await fillIn(page, { Hours: '1' });
  await button(page, 'Post').click();
  await expect(bankBalance(page)).toContainText('+00:30');
  await expect(shown(page, 'Balance +00:30')).toBeVisible();
});
