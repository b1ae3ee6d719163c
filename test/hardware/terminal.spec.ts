import { sampleBadges } from '@prumo/dev/server/sample/badges';
import { button, expect, field, shown, signIn, test } from '../e2e/support/fixtures';
import { announcement, enrol, openSettings, prepareGate } from '../e2e/support/terminal';

test.use({ workspace: 'dev' });

const slip = (page) => page.getByRole('article', { name: 'Printed slip' });

async function openGateWithPrinter(page, server) {
  const gate = await prepareGate(server, sampleBadges[0]);
  await page.goto('/');
  await enrol(page, gate.terminal.credential);
  await openSettings(page);
  await button(page, 'Find printers').click();
  await button(page, 'Stand-in printer').click();
  await button(page, 'Print a test page').click();
  await button(page, 'Back to the clock').click();
  await button(page, 'Hardware').click();
  await expect(slip(page)).toContainText('ação, avô, café');
  return gate;
}

test('a registered NFC tag has its name spoken, a photo taken and the receipt printed', async ({
  page,
  server,
}) => {
  const { helena, punches } = await openGateWithPrinter(page, server);
  await button(page, 'Helena tag').click();

  await expect(announcement(page)).toContainText(/Punch recorded.*Helena Prado/);
  await expect(shown(page, /^Spoken: Helena Prado, 10:\d\d\./)).toBeVisible();
  await expect(shown(page, 'Tone: success · Vibration: success')).toBeVisible();
  await expect
    .poll(punches)
    .toMatchObject([{ employeeId: helena.id, method: 'nfc', photoUrl: expect.any(String) }]);
  const [{ nsr }] = await punches();
  await expect(slip(page)).toContainText(new RegExp(`Helena Prado.*NSR: 0+${nsr}`));
  await expect(announcement(page)).toBeHidden();

  await button(page, 'Blank tag').click();
  await expect(announcement(page)).toContainText('Not recognised');
  await expect(shown(page, 'Spoken: Not recognised')).toBeVisible();
  await expect(shown(page, 'Tone: error')).toBeVisible();
});

test('offline and with the printer off a tap still counts, and its provisional slip can be printed after', async ({
  page,
  context,
  server,
}) => {
  const { punches } = await openGateWithPrinter(page, server);
  await button(page, 'Switch the printer off').click();
  await context.route('**/api/**', (route) => route.abort());
  await button(page, 'Helena tag').click();
  await expect(announcement(page)).toContainText('Punch recorded');
  await expect(shown(page, /^Spoken: .*The slip for Helena Prado did not print/)).toBeVisible();

  await button(page, 'Helena tag').click();
  await expect(announcement(page)).toContainText('Punch already recorded');
  for (const name of ['Switch the printer on', 'Hide hardware', 'Print again', 'Hardware'])
    await button(page, name).click();
  await expect(slip(page)).toContainText(/COMPROVANTE PROVISÓRIO.*Helena Prado/);

  await context.unrouteAll();
  await button(page, 'Offline · 1 to send').click();
  await button(page, 'Send now').click();
  await expect.poll(punches).toHaveLength(1);
});

test('the employee editor enrols a tag, replaces the QR code and prints the badge', async ({
  page,
  server,
}) => {
  const { company, helena } = await prepareGate(server);
  const stored = async () =>
    (await server.sql('select qr_token, nfc_tag_id, pin_hash from employees'))[0];
  const before = await stored();
  await signIn(page, company.adminEmail, `/employees/${helena.id}`);

  await button(page, 'Replace the QR code').click();
  await button(page.getByRole('dialog'), 'Replace the QR code').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Print the badge').click(),
  ]);
  expect(download.suggestedFilename()).toBe('badges.pdf');

  for (const name of ['Edit', 'Read the NFC tag', 'Hardware', 'Helena tag'])
    await button(page, name).click();
  const { nfcTagId } = sampleBadges[0];
  await expect(field(page, 'NFC tag (optional)')).toHaveValue(nfcTagId);
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({ nfc_tag_id: nfcTagId, pin_hash: before.pin_hash });
  expect((await stored()).qr_token).not.toBe(before.qr_token);
});
