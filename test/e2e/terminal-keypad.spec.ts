import { button, expect, fillIn, shown, signIn, signOut, test } from './support/fixtures';
import { announcement, enrol, openSettings, prepareGate, typeDetails } from './support/terminal';

test('with no camera and no server a PIN punches, and the queue outlives a reload and a new credential', async ({
  page,
  context,
  server,
}) => {
  const { company, terminal, punches } = await prepareGate(server);
  await page.goto('/');
  await enrol(page, terminal.credential);
  await expect(shown(page, 'The camera is unavailable')).toBeVisible();

  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('timer').click();
  await typeDetails(page, '101', '42');
  await announcement(page).getByText('Not recognised').click();
  for (const key of [...'101', 'Next', ...'0042', 'Punch']) await button(page, key).click();
  await expect(announcement(page)).toContainText(/Punch recorded.*Helena Prado/);

  const { credential } = await company.admin.post(`/terminals/${terminal.id}/credential`);
  await context.unrouteAll();
  await page.reload();
  await enrol(page, credential);
  await expect.poll(punches).toMatchObject([{ method: 'registration', events: ['no_photo'] }]);
});

test('an admin creates a terminal, and only the PIN that was shown opens its settings', async ({
  page,
  server,
}) => {
  const { company } = await prepareGate(server);
  await signIn(page, company.adminEmail, '/terminals');
  await button(page, 'New terminal').click();
  await fillIn(page, { 'Terminal name': 'Doca' });
  await button(page, 'Save').click();
  const credential = await shown(page, /^\w{4}(-\w{4}){3}$/).innerText();
  const pin = (await shown(page, /^Admin PIN: \d{6}$/).innerText()).slice(-6);
  await signOut(page);
  await enrol(page, credential);

  await openSettings(page, '0000');
  await expect(shown(page, 'Wrong PIN')).toBeVisible();
  await page.keyboard.type(`${pin}\n`);
  await button(page, 'Leave terminal mode').click();
  await expect(page.getByText('Find printers')).toHaveCount(0);
  await button(page, 'Leave').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
