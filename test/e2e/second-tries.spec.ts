import { foundCompany, SITE } from '../support/company';
import { absence, foundTeam } from '../support/requests';
import { button, expect, field, fillIn, shown, signIn, test } from './support/fixtures';
import { expectLostReply, loseNextReply, pressTwiceAtOnce } from './support/lost-replies';

test.use({
  permissions: ['geolocation', 'camera'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng },
});

test('a second press misses what has moved under it, but steps a stepper', async ({
  page,
  context,
  server,
}) => {
  const { admin, marcos, ask } = await foundTeam(server);
  for (const date of ['2027-04-01', '2027-04-02']) await ask(absence(date));
  await signIn(page, marcos.email, '/approvals');
  const approve = button(page, /^Approve: Ana/);
  await expect(approve).toHaveCount(2);
  await expect(page.getByText('stay as they are')).toHaveCount(2);
  const box = await approve.first().boundingBox();
  const click = () => page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);

  // The guard runs on the animation clock. Stopped, even a slow machine clicks within its time.
  const devTools = await context.newCDPSession(page);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await click();
  await expect(approve).toHaveCount(1);
  expect(await approve.boundingBox()).toEqual(box);
  await click();
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 1 });

  await page.goto('/mirror?month=2027-04');
  await button(page, 'Previous month').dblclick({ delay: 50 });
  await expect(page).toHaveURL(/month=2027-02/);
  expect((await admin.get('/requests?status=pending')).items).toHaveLength(1);

  await page.goto('/punch');
  await expect(button(page, 'Punch now')).toBeEnabled();
  await pressTwiceAtOnce(button(page, 'Punch now'));
  await expect(shown(page, /^NSR \d{9}$/)).toBeVisible();
});

test('a request edited after a lost reply is sent only if the first never arrived', async ({
  page: firstTab,
  context,
  server,
}) => {
  const { admin, ana } = await foundTeam(server);
  const filedTimes = async () => (await admin.get('/requests')).items.flatMap(({ times }) => times);
  // The first tab has the outbox, so the second sends by itself.
  await signIn(firstTab, ana.email);
  await expect(shown(firstTab, 'No punches yet.')).toBeVisible();
  const page = await context.newPage();
  async function sendAndEdit(Date, time, editedTime, options) {
    await page.goto('/requests/new');
    await fillIn(page, { Date, 'Time to add': time, 'What happened': 'I forgot to punch then.' });
    await loseNextReply(page, options);
    await button(page, 'Send request').click();
    await expectLostReply(page);
    await field(page, 'Time to add').fill(editedTime);
    await button(page, 'Send request').click();
  }

  await sendAndEdit('01/04/2027', '08:00', '08:30', { arrives: true });
  await expect(shown(page, 'Your earlier try did arrive')).toBeVisible();
  await expect(field(page, 'Time to add')).toHaveValue('08:00');
  await button(page, 'Send request').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  expect(await filedTimes()).toEqual(['08:00']);

  await sendAndEdit('02/04/2027', '09:00', '09:30', { arrives: false });
  await expect(shown(page, 'Request sent')).toBeVisible();
  expect((await filedTimes()).sort()).toEqual(['08:00', '09:30']);
});

test('an editor opens on fresh data, and never undoes a colleague’s change', async ({
  page,
  server,
}) => {
  const { admin, adminEmail } = await foundCompany(server);
  const stored = () => admin.get('/payroll/settings');
  const colleagueSets = async (item, code) =>
    admin.patch('/payroll/settings', {
      items: { ...(await stored()).items, [item]: { code, sent: true } },
    });
  await signIn(page, adminEmail, '/payroll?month=2027-03');
  await expect(button(page, 'Edit the codes').first()).toBeVisible();
  await admin.patch('/payroll/settings', { companyCode: '77' });
  await button(page, 'Edit the codes').first().click();
  await expect(field(page, 'Company’s payroll code')).toHaveValue('77');

  await fillIn(page, { 'Company’s payroll code': '78', 'Overtime 50%': '501' });
  await colleagueSets('overtime50', '502');
  await button(page, 'Save').click();
  await expect(shown(page, 'someone else changed this')).toBeVisible();
  await expect(field(page, 'Overtime 50%')).toHaveValue('502');
  await expect(field(page, 'Overtime 50%')).toHaveAttribute('aria-invalid', 'true');
  expect(await stored()).toMatchObject({ companyCode: '77' });

  await field(page, 'Overtime 50%').fill('503');
  await colleagueSets('overtime100', '900');
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(await stored()).toMatchObject({
    companyCode: '78',
    items: { overtime50: { code: '503' }, overtime100: { code: '900' } },
  });
});
