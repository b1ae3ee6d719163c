import { dropWaitingJobs, foundTeam } from '../support/requests';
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

test('a forgotten 17:00 is asked for in two taps, and the answer arrives in the inbox', async ({
  page,
  server,
}) => {
  const { company, ana, marcos, approve } = await foundTeam(server);
  await company.punch(ana, '2027-04-02', '08:00 12:00 13:00');
  await dropWaitingJobs(server);

  await signIn(page, ana.email);
  await button(page, /^You forgot 17:00/).click();
  await button(page, 'Send request').click();
  await expect(button(page, 'Notices')).toBeVisible();
  await expect(shown(page, 'Hello, Ana')).toBeVisible();
  await expect(shown(page, 'You forgot 17:00')).toBeHidden();
  const { items } = await marcos.client.get('/requests/queue');
  expect(items).toMatchObject([
    { date: '2027-04-02', times: ['17:00'], reasonCode: 'forgot_punch' },
  ]);

  await approve(items[0]);
  await server.runJobs();
  await page.reload();
  await button(page, 'Notices, 1 new').click();
  await button(page, /^Punch correction approved: 02\/04\/2027/).click();
  await expect(page).toHaveURL(/\/requests$/);
  await expect.poll(() => ana.client.get('/me/notices/count')).toEqual({ count: 0 });
});

test('a vacation is asked for with its warnings in view, and approved in the queue', async ({
  page,
  server,
}) => {
  const { admin, ana, marcos } = await foundTeam(server);
  await admin.request('PUT', `/employees/${ana.id}/vacation-opening`, {
    date: '2027-04-01',
    days: 30,
  });

  await signIn(page, ana.email, '/my-vacations');
  await expect(shown(page, '30 days to book')).toBeVisible();
  await button(page, 'Ask for a vacation').click();
  await fillIn(page, { 'First day': '10/06/2027', 'Last day': '26/06/2027' });
  await expect(shown(page, 'two days before the weekly rest (12/06/2027)')).toBeVisible();
  await field(page, 'First day').fill('07/06/2027');
  await expect(shown(page, 'No warning on the split')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Requested')).toBeVisible();
  await signOut(page);

  await signIn(page, marcos.email, '/approvals');
  await button(page, 'Approve: Ana Lima, 07/06/2027 to 26/06/2027').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  await page.goto('/vacations?month=2027-06');
  await button(page, /^Ana Lima Vacation: /).click();
  await expect(shown(page, '10 days to book')).toBeVisible();
});
