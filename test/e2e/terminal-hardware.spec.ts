import { sampleBadges } from '@prumo/dev/server/sample/badges';
import { button, expect, shown, test } from './support/fixtures';
import { announcement, enrol, openSettings, prepareGate } from './support/terminal';

test.use({ entry: 'dev' });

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
  await announcement(page).getByText('Punch already recorded').click();
  await button(page, 'Switch the printer on').click();
  await button(page, 'Print again').click();
  await expect(slip(page)).toContainText(/COMPROVANTE PROVISÓRIO.*Helena Prado/);

  await context.unrouteAll();
  await button(page, 'Offline · 1 to send').click();
  await button(page, 'Send now').click();
  await expect.poll(punches).toHaveLength(1);
});
