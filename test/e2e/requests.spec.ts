import { correction, foundTeam, SMALL_PDF } from '../support/requests';
import { button, expect, field, fillIn, shown, signIn, signOut, test } from './support/fixtures';

const WHAT_HAPPENED = 'I left for lunch without punching.';

const punchChip = (page, name) => page.getByRole('img', { name });

async function teamWithAMissingNoon(server) {
  const team = await foundTeam(server);
  return {
    ...team,
    originals: await team.company.punch(team.ana, '2027-03-31', '08:00 13:00 17:30'),
  };
}

async function attach(page, name, mimeType, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
  await expect(shown(page, name)).toBeVisible();
}

test('approving a correction for a missing 12:00 adds a manual punch, keeps the originals and completes the day', async ({
  page,
  server,
}) => {
  const { ana, marcos, ask, day, originals } = await teamWithAMissingNoon(server);
  await ask(correction('2027-03-31', '12:00'));

  await signIn(page, marcos.email, '/approvals');
  await expect(shown(page, 'Incomplete')).toBeVisible();
  await expect(shown(page, /Change in balance\s*\+00:30/)).toBeVisible();
  await button(page, 'Approve: Ana Lima, Wed, 31/03/2027').click();
  await expect(shown(page, 'All caught up')).toBeVisible();

  await page.goto(`/days/${ana.id}/2027-03-31`);
  await expect(shown(page, 'Marcos Tavares added the punch at 12:00')).toBeVisible();
  await expect(shown(page, 'Added by correction')).toBeVisible();
  await expect(shown(page, 'Incomplete')).toBeHidden();
  const { punches, incomplete } = await day('2027-03-31');
  expect(incomplete).toBe(false);
  expect(punches.filter(({ source }) => source !== 'manual')).toEqual(originals);
});

test('a closed March refuses a request at its date and keeps the draft, but can be signed', async ({
  page,
  server,
}) => {
  const { admin, ana, close, period } = await teamWithAMissingNoon(server);
  await close();

  await signIn(page, ana.email, '/requests/new');
  await fillIn(page, {
    Date: '31/03/2027',
    'Time to add': '12:00',
    'What happened': WHAT_HAPPENED,
  });
  await button(page, 'Send request').click();
  await expect(shown(page, 'The period from 01/03/2027 to 31/03/2027 is closed')).toBeVisible();
  await expect(field(page, 'Date')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'What happened')).toHaveValue(WHAT_HAPPENED);
  expect((await admin.get('/requests')).items).toEqual([]);

  await page.goto('/mirror?month=2027-03');
  await expect(shown(page, '1 incomplete day was accepted by Helena Prado')).toBeVisible();
  await button(page, 'Sign closing').click();
  await page.getByRole('checkbox', { name: 'I disagree' }).click();
  await fillIn(page, { Objection: 'My lunch break is missing.' });
  await button(page, 'Sign').click();
  await expect(shown(page, 'Signed with an objection on 05/04/2027')).toBeVisible();
  expect(await period()).toMatchObject({ people: { signed: 1, objected: 1 } });
});

test('a forgotten punch is fixed, approved, closed and signed', async ({ page, server }) => {
  const { company, ana, marcos, period } = await teamWithAMissingNoon(server);
  // Her absence on the 30th stays, to be acknowledged.
  await company.punch(ana, '2027-03-29', '08:00 11:55 12:55 17:00');
  await company.punch(marcos, '2027-03-30', '08:00 12:00');
  async function signClosing() {
    await button(page, 'Sign closing').click();
    await button(page, 'Sign').click();
    await expect(shown(page, 'Mirror code')).toBeVisible();
  }

  await signIn(page, ana.email, `/days/${ana.id}/2027-03-31`);
  await button(page, 'Correct the punches').click();
  await expect(field(page, 'Time to add')).toHaveValue('12:00');
  await fillIn(page, { 'What happened': WHAT_HAPPENED });
  await button(page, 'Send request').click();
  await expect(button(page, 'Cancel request')).toBeVisible();
  await signOut(page);

  await signIn(page, marcos.email, '/closing');
  await expect(button(page, 'Close the month')).toBeDisabled();
  await page.getByRole('button', { name: 'Ana Lima' }).click();
  await page.getByRole('button', { name: 'Approve: Ana Lima' }).click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  await page.goBack();
  await button(page, 'Close the month').click();
  await page.getByRole('checkbox', { name: 'I have checked these' }).click();
  await button(page, 'Close period').click();
  await page.getByRole('button', { name: /Marcos Tavares.*not signed/ }).click();
  await signClosing();
  await signOut(page);

  await signIn(page, ana.email, '/mirror?month=2027-03');
  await expect(punchChip(page, /12:00/)).toBeVisible();
  await signClosing();
  expect(await period()).toMatchObject({ status: 'signed' });
});

test('a request made offline goes with its document once the network is back', async ({
  page,
  context,
  server,
}) => {
  const { admin, ana } = await foundTeam(server);
  await signIn(page, ana.email, '/requests');
  await button(page, 'New request').click();
  await button(page, 'Absence').click();
  await fillIn(page, {
    'First day': '06/04/2027',
    'What happened': 'Two days of rest, by the doctor.',
  });
  await fillIn(page, { 'Last day (optional)': '07/04/2027' });
  await button(page, 'Reason').click();
  await page.getByRole('radio', { name: 'Medical' }).click();

  await attach(page, 'fake.pdf', 'application/pdf', 'Not a PDF at all.');
  await button(page, 'Send request').click();
  await expect(shown(page, 'Send a PDF, or a JPEG')).toBeVisible();
  await button(page, 'Remove the document').click();
  await attach(page, 'certificate.pdf', 'application/pdf', SMALL_PDF);

  await context.setOffline(true);
  await button(page, 'Send request').click();
  await expect(shown(page, /^Waiting to send$/)).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'View document')).toBeVisible();
  expect((await admin.get('/requests')).items).toMatchObject([
    { date: '2027-04-06', endDate: '2027-04-07', documentType: 'application/pdf' },
  ]);
});
