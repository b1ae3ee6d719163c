import { RULES_VERSION, RULES_VERSION_HEADER } from '@prumo/core/contracts/server/rules-version';
import { companyDetails, foundCompany, SITE } from '../support/company';
import { saoPaulo } from '../support/server';
import { button, expect, shown, signIn, test } from './support/fixtures';
import { A_PHONE, anaSignsIn, AT_THE_SITE, NUMBERED, punchFromHome } from './support/punching';

test.use(A_PHONE);

const captivePortal = (route) => route.fulfill({ contentType: 'text/html', body: 'Wi-Fi login' });

async function punchUnsent(page) {
  await punchFromHome(page);
  await expect(shown(page, 'pending NSR')).toBeVisible();
  await button(page, 'Back').click();
}

async function expectSignOutToAsk(page) {
  await button(page, 'My account').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item waiting');
  await button(page, 'Cancel').click();
}

test('the header claims nothing while the queue is unread', async ({ page, context, server }) => {
  await anaSignsIn(page, server);
  await context.route('**/api/punches', captivePortal);
  await punchUnsent(page);
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.saidAllSent ||= document.querySelector('[aria-label*="Everything is sent"]') !== null;
    }).observe(document, { subtree: true, childList: true, attributes: true }),
  );
  await page.reload();
  await expect(button(page, 'Sync: 1 item waiting')).toBeVisible();
  expect(await page.evaluate(() => window.saidAllSent)).toBe(false);
});

test('a leaver’s last punch arrives, and the app says that the employment has ended', async ({
  page,
  context,
  server,
}) => {
  const { company, ana, ledger } = await anaSignsIn(page, server);
  await expect(button(page, 'Sync: Everything is sent')).toBeVisible();
  await context.setOffline(true);
  await punchUnsent(page);
  await company.admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-04-05' });
  server.setTime('2027-04-06 08:00');

  await context.setOffline(false);
  await expect(shown(page, 'Your employment has ended')).toBeVisible();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await ledger()).toMatchObject([{ counted: true, photoUrl: expect.any(String) }]);

  await company.admin.patch(`/employees/${ana.id}`, { active: true });
  await page.reload();
  await expect(button(page, 'Punch')).toBeVisible();
});

test('a waiting punch is named at sign-out and in another company, and goes once any call gets through', async ({
  page,
  context,
  server,
}) => {
  const { ana, ledger } = await anaSignsIn(page, server);
  await ana.client.post('/companies', companyDetails({ name: 'Filial Ipê' }));
  await page.reload();
  await context.route('**/api/punches', captivePortal);
  await punchUnsent(page);

  await expectSignOutToAsk(page);

  await button(page, 'My account').click();
  await button(page, /Filial Ipê/).click();
  await expect(shown(page, 'Hello, Ana')).toBeHidden();
  await button(page, 'Sync: 1 item waiting').click();
  await expect(shown(page, '1 item of yours, for another company')).toBeVisible();
  await expect(shown(page, /Punch at/)).toBeHidden();
  await expectSignOutToAsk(page);
  await button(page, 'Switch company and send').click();
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();

  await page.goto('/records');
  await expect(shown(page, '1 punch is still only on this device')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.unrouteAll();
  await button(page, 'Previous month').click();
  await expect.poll(ledger, { timeout: 10_000 }).toHaveLength(1);
});

test('offline, a punch after sleep counts, and one with the clock set forward is held', async ({
  page,
  context,
  server,
}) => {
  const setPhoneTo = (time) => page.clock.setSystemTime(saoPaulo(`2027-04-05 ${time}`));
  await setPhoneTo('10:00');
  const { ledger } = await anaSignsIn(page, server);

  async function punchAndReconnect(punchedAt, phoneThen) {
    await expect(button(page, 'Sync: Everything is sent')).toBeVisible();
    await context.setOffline(true);
    await setPhoneTo(punchedAt);
    await punchUnsent(page);
    server.setTime(`2027-04-05 ${punchedAt}`);
    await setPhoneTo(phoneThen);
    await context.setOffline(false);
  }
  await punchAndReconnect('13:00', '13:00');
  await punchAndReconnect('16:00', '19:00');
  await expect
    .poll(ledger)
    .toMatchObject([{ counted: true }, { counted: false, events: ['clock_drift'] }]);
});

test('a refusal off site is foretold, and goes once she has walked in', async ({
  page,
  context,
  server,
}) => {
  await context.setGeolocation({ ...AT_THE_SITE, latitude: SITE.lat + 0.018, accuracy: 250 });
  await anaSignsIn(page, server, { geofenceRequired: true });
  await punchFromHome(page);
  await expect(shown(page, 'Outside allowed area')).toBeVisible();
  await expect(shown(page, 'Your location is imprecise')).not.toContainText('does not block');

  await context.setGeolocation(AT_THE_SITE);
  await expect(shown(page, 'At the workplace')).toBeVisible({ timeout: 5000 });
  await expect(shown(page, 'Outside allowed area')).toBeHidden();
});

test('an app too old for its server, whose day never loads, says "update" and punches', async ({
  page,
  context,
  server,
}) => {
  await context.route('**/api/**', async (route) => {
    if (route.request().url().endsWith('/today')) return;
    const response = await route.fetch();
    const newer = { [RULES_VERSION_HEADER]: String(RULES_VERSION + 1) };
    await route.fulfill({ response, headers: { ...response.headers(), ...newer } });
  });
  await signIn(page, (await (await foundCompany(server)).addUser()).email);
  await expect(shown(page, 'Update Prumo')).toBeVisible();
  await button(page, 'Punch').click();
  await button(page, 'Punch now').click({ timeout: 10_000 });
  await expect(shown(page, NUMBERED)).toBeVisible();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the monitor says since when it has not been updated', async ({ page, context, server }) => {
  const company = await foundCompany(server);
  await company.addEmployee({ name: 'Bia Lima' });
  await signIn(page, company.adminEmail, '/monitor');
  await expect(shown(page, 'Bia Lima')).toBeVisible();

  await context.route('**/api/**', captivePortal);
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(shown(page, /^Not updated since 10:0\d$/)).toBeVisible();
  await context.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Not updated since')).toBeHidden();
});
