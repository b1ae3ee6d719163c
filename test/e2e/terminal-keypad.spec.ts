import { button, expect, field, fillIn, shown, signIn, signOut, test } from './support/fixtures';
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
  await expect(shown(page, 'This terminal was revoked')).toBeVisible();
  await page.reload();
  await expect(shown(page, '1 punch waits on this device')).toBeVisible();
  const stranded = async () => (await company.admin.get(`/terminals/${terminal.id}`)).stranded;
  await expect.poll(stranded).toMatchObject({ knownPunches: 1 });
  await enrol(page, credential, 'Enrol again');
  await expect.poll(stranded).toBeNull();
  await expect.poll(punches).toMatchObject([{ method: 'registration', events: ['no_photo'] }]);
});

test('an admin creates a terminal, and only the PIN that was shown opens its settings', async ({
  page,
  server,
}) => {
  const { company, terminal } = await prepareGate(server);
  await signIn(page, company.adminEmail, '/terminals');
  await expect(shown(page, 'Awaiting enrolment')).toBeVisible();
  await server.anonymous.post('/auth/terminal', terminal);
  await expect(shown(page, 'Online')).toBeVisible();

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

test('a small terminal opens no link, shows its whole keypad, and keeps each person’s turn apart', async ({
  page,
  context,
  server,
}) => {
  const { company, helena, terminal } = await prepareGate(server);
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await enrol(page, terminal.credential);
  for (const link of ['/invite?token=abc', '/reset-password?token=abc']) {
    await page.goto(link);
    await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
  }
  await openSettings(page);
  await shown(page, 'Largest').click();
  await button(page, 'Back to the clock').click();
  for (const whole of [page.getByRole('timer'), button(page, 'Next')]) {
    await expect(whole).toBeInViewport({ ratio: 1 });
  }

  await context.route('**/api/terminal/lookup', () => undefined, { times: 1 });
  await typeDetails(page, '999', '0000');
  await typeDetails(page, '101', '0042');
  await expect(announcement(page)).toContainText(/Punch recorded.*Helena Prado/);
  await expect(shown(page, 'The person before')).toBeVisible();
  expect(await announcement(page).getByText('Not recognised').count()).toBe(0);

  await company.admin.patch(`/employees/${helena.id}`, { pin: '5555' });
  await page.keyboard.type('10');
  await expect(field(page, 'Registration number')).toHaveValue('10');
  await expect(field(page, 'Registration number')).toHaveValue('', { timeout: 20_000 });
  await typeDetails(page, '101', '0042');
  await expect(announcement(page)).toContainText('Not recognised');
});
