import { phonePunch, SITE } from '../support/company';
import { saoPaulo } from '../support/server';
import { button, expect, shown, test } from './support/fixtures';
import { A_PHONE, anaSignsIn, AT_THE_SITE, NUMBERED, punchFromHome } from './support/punching';

test.use(A_PHONE);

test('two taps record a punch with photo and position, and give a receipt that is hers alone', async ({
  page,
  server,
}) => {
  const { company, ana, ledger } = await anaSignsIn(page, server);
  await punchFromHome(page);
  await expect.poll(ledger).toMatchObject([{ ...SITE, photoUrl: expect.any(String) }]);

  await page.reload();
  const [{ fiscalHash }] = await ledger();
  await expect(shown(page, 'Comprovante de Registro de Ponto do Trabalhador')).toBeVisible();
  await expect(shown(page, fiscalHash)).toBeVisible();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download PDF').click();
  expect((await downloading).suggestedFilename()).toMatch(/^comprovante-2027-04-05.*\.pdf$/);
  await button(page, 'Send by e-mail').click();
  await expect(shown(page, `on its way to ${ana.email}`)).toBeVisible();

  const colleague = await company.addUser();
  const { id } = await colleague.client.post('/punches', phonePunch(server));
  await page.goto(`/receipts/${id}`);
  await expect(shown(page, 'Access denied')).toBeVisible();
});

test('with the geofence on, a punch 2 km away is refused and nothing is saved', async ({
  page,
  context,
  server,
}) => {
  await context.setGeolocation({ ...AT_THE_SITE, latitude: SITE.lat + 0.018 });
  const { ledger } = await anaSignsIn(page, server, { geofenceRequired: true });
  await punchFromHome(page);

  await expect(shown(page, 'Outside allowed area')).toBeVisible();
  await expect(shown(page, '2 km from the workplace')).toBeVisible();
  await expect(button(page, 'Sync: Everything is sent')).toBeVisible();
  expect(await ledger()).toEqual([]);
  await button(page, 'Request a correction').click();
  await expect(page).toHaveURL(/type=correction.*date=2027-04-05/);
});

test('punching again at once says "Punch already recorded"', async ({ page, server }) => {
  const { ledger } = await anaSignsIn(page, server);
  await punchFromHome(page);
  await expect(shown(page, NUMBERED)).toBeVisible();
  await button(page, 'Back').click();

  await punchFromHome(page);
  await expect(shown(page, 'Punch already recorded')).toBeVisible();
  expect(await ledger()).toHaveLength(1);
});

test('offline, the receipt says "pending NSR", and gains its number when the network returns', async ({
  page,
  context,
  server,
}) => {
  const { ledger } = await anaSignsIn(page, server);
  await expect(button(page, 'Sync: Everything is sent')).toBeVisible();
  await context.setOffline(true);
  await punchFromHome(page);
  await expect(shown(page, 'pending NSR')).toBeVisible();
  expect(await ledger()).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, NUMBERED)).toBeVisible({ timeout: 25_000 });
  await expect(shown(page, 'Synced')).toBeVisible();
  expect(await ledger()).toHaveLength(1);
});

test('online at 08:40, a phone set back to 08:00 records 08:40', async ({ page, server }) => {
  server.setTime('2027-04-05 08:40');
  await page.clock.setSystemTime(server.clock.now());
  const { ledger } = await anaSignsIn(page, server);
  await button(page, 'Punch').click();
  await expect(shown(page, 'At the workplace')).toBeVisible();

  await page.clock.setSystemTime(saoPaulo('2027-04-05 08:00'));
  await button(page, 'Punch now').click();
  await expect
    .poll(ledger)
    .toMatchObject([{ at: expect.stringMatching(/^2027-04-05T11:4/), counted: true }]);
});

test('without location the punch is blocked, after a notice that comes before any prompt', async ({
  page,
  context,
  server,
}) => {
  await context.clearPermissions();
  await anaSignsIn(page, server);
  await button(page, 'Punch').click();
  await expect(shown(page, 'Before your first punch')).toBeVisible();

  await context.grantPermissions(['camera']);
  await button(page, 'Continue').click();
  await expect(shown(page, 'Allow access to your location')).toBeVisible();
  await expect(button(page, 'Punch now')).toBeHidden();

  await context.setGeolocation({ ...AT_THE_SITE, accuracy: 250 });
  await context.grantPermissions(['geolocation']);
  await button(page, 'Try again').click();
  await expect(shown(page, 'Your location is imprecise')).toBeVisible();
  await button(page, 'Punch now').click();
  await expect(shown(page, 'Low accuracy')).toBeVisible();
});

test('a second tab shows the day, and can punch once the first has closed', async ({
  page,
  context,
  server,
}) => {
  await anaSignsIn(page, server);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Prumo is open in another tab')).toBeVisible();
  await expect(shown(second, 'Clock in at 08:00')).toBeVisible();
  await button(second, 'Punch').click();
  await expect(button(second, 'Punch now')).toBeDisabled();

  await page.close();
  await button(second, 'Punch now').click();
  await expect(shown(second, NUMBERED)).toBeVisible();
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reloads offline, shows today, punches, and keeps the punch over another reload', async ({
    page,
    context,
    server,
  }) => {
    const { ledger } = await anaSignsIn(page, server);
    await expect(button(page, 'Sync: Everything is sent')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
    await context.setOffline(true);

    await page.reload();
    await expect(shown(page, 'Clock in at 08:00')).toBeVisible();
    await punchFromHome(page);
    await expect(shown(page, 'pending NSR')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'pending NSR')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, 'Break at 12:00')).toBeVisible();
    await expect(shown(page, 'Waiting to be sent')).toBeVisible();
    expect(await ledger()).toEqual([]);

    await context.setOffline(false);
    await expect.poll(ledger).toMatchObject([{ photoUrl: expect.any(String) }]);
  });
});
