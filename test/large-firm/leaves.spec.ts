import { absence, foundTeam, SMALL_PDF } from '../support/requests';
import {
  button,
  expect,
  field,
  fillIn,
  shown,
  signIn,
  signOut,
  test,
} from '../e2e/support/fixtures';
import { choose, chooseFile, follow } from '../e2e/support/steps';

test('an admin’s new reason is used offline, with its limit and its document', async ({
  page,
  context,
  server,
}) => {
  const { company, admin, ana } = await foundTeam(server);
  await signIn(page, company.adminEmail, '/approvals');
  await follow(page, [
    'Reasons',
    'New reason',
    { Name: 'Union day', 'Limit in days (optional)': '1' },
  ]);
  await page.getByRole('switch', { name: 'Require a document' }).click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/reasons$/);
  await signOut(page);

  const isReady = button(page, 'Sync: Everything is sent');
  await signIn(page, ana.email);
  await expect(isReady).toBeVisible();
  await page.waitForLoadState('networkidle');
  // The app starts again, and has only the reasons that Home kept.
  await page.route('**/api/reasons*', (route) => route.abort());
  await page.reload();
  await expect(isReady).toBeVisible();
  await follow(page, ['Requests', 'New request', 'Absence']);
  await expect(field(page, 'First day')).toBeVisible();
  await context.setOffline(true);
  await follow(page, [
    {
      'First day': '06/04/2027',
      'Last day (optional)': '07/04/2027',
      'What happened': 'The union’s yearly assembly.',
    },
    choose('Reason', 'Union day'),
    'Send request',
  ]);
  await expect(
    shown(page, 'This reason allows 1 day at a time. With this request, there are 2.'),
  ).toBeVisible();
  await expect(shown(page, 'This reason needs a document')).toBeVisible();
  await follow(page, [chooseFile('summons.pdf', 'application/pdf', SMALL_PDF)]);
  await expect(shown(page, 'summons.pdf')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(shown(page, 'It will be sent as soon as')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await admin.get('/requests')).items)
    .toMatchObject([{ companyReason: { name: 'Union day' }, warnings: [{ code: 'over_limit' }] }]);
});

test('payroll lists a closed month’s sick leave, which then ends early', async ({
  page,
  server,
}) => {
  const { admin, ana, marcos, ask, approve, close } = await foundTeam(server);
  await admin.patch(`/employees/${ana.id}`, { trackedFrom: '2027-03-15' });
  await approve(await ask(absence('2027-03-15', '', { endDate: '2027-04-20' })));
  await close();

  await signIn(page, marcos.email, '/payroll?month=2027-03');
  await expect(shown(page, '16th day on 30/03/2027')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download leaves').click();
  expect((await download).suggestedFilename()).toMatch(/leaves.*2027-03\.xlsx$/);

  await follow(page, [/Ana Lima.*Medical/, 'End early', { 'New last day': '30/03/2027' }]);
  await expect(shown(page, /The period from .* is closed/)).toBeVisible();
  await fillIn(page, { 'New last day': '01/04/2027' });
  await expect(shown(page, /Change in balance\s*−08:00/)).toBeVisible();
  await button(page, 'End leave').click();
  await expect(shown(page, '18 whole days')).toBeVisible();
});
