import { band } from '@prumo/core/rules/hours/timesheet.fixtures';
import { openCases, STANDARD } from '../api/hours/worked-cases';
import { button, expect, field, shown, signIn, test } from '../e2e/support/fixtures';

test('an agreement’s rate is explained on the day, and reaches payroll once it has a code', async ({
  page,
  server,
}) => {
  const office = await openCases(server);
  const agreement = { name: 'Metalúrgicos', overtime: [band(62.5, { afterMin: 60 })] };
  const ana = await office.work(
    STANDARD,
    { 1: '08:00 12:00 13:00 18:30' },
    { agreement, registration: '7' },
  );

  await signIn(page, office.adminEmail, `/days/${ana.id}/2027-03-01`);
  const why = page.getByRole('region', { name: 'Why this balance?' });
  await expect(why).toContainText('Company parameters: 50% on working days and free days.');
  await expect(why).toContainText(
    'Metalúrgicos: 62.5% on working days, after 01:00 of overtime in the day.',
  );

  await page.goto('/payroll?month=2027-03');
  await button(page, 'Edit the codes').first().click();
  await field(page, 'Overtime 62.5%').fill('162');
  await button(page, 'Save').click();
  await expect(shown(page, '100000000007202703000000162110000000500000000003')).toBeVisible();
});
