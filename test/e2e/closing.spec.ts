import { dropWaitingJobs, foundTeam, SMALL_PDF } from '../support/requests';
import { button, expect, field, shown, signIn, signOut, test } from './support/fixtures';
import { loseReply, pressTwiceAtOnce } from './support/lost-replies';
import { enrol, prepareGate, typeDetails } from './support/terminal';

test('a manager leaves their own month open; it is closed, signed on paper and reopened alone', async ({
  page,
  server,
}) => {
  const { company, marcos, period } = await foundTeam(server);
  await company.punch(marcos, '2027-03-30', '08:00');
  await dropWaitingJobs(server);
  const dialog = page.getByRole('dialog');

  await signIn(page, marcos.email, '/closing');
  await button(page, 'Close the month').click();
  await dialog.getByRole('checkbox').click();
  await button(dialog, 'Close period').click();
  await expect(dialog).toContainText('You have an incomplete day on 30/03/2027');
  await dialog.getByRole('checkbox', { name: /leave my month open/ }).click();
  await button(dialog, 'Close period').click();
  await expect(shown(page, 'People closed: 1 of 2')).toBeVisible();

  await signOut(page);
  await signIn(page, company.adminEmail);
  await page.goto('/closing?view=closable');
  await page.getByRole('button', { name: /^Marcos Tavares/ }).click();
  await button(page, 'Close this person').click();
  await dialog.getByRole('checkbox').click();
  await button(dialog, 'Close period').click();

  await button(page, 'Attach signed copy').click();
  await button(dialog, 'Attach').click();
  await expect(dialog).toContainText('Attach a photo or PDF of the signed mirror.');
  const chooser = page.waitForEvent('filechooser');
  await dialog.getByRole('button', { name: /file/i }).click();
  await (
    await chooser
  ).setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer: Buffer.from(SMALL_PDF) });
  await expect(dialog).toContainText('scan.pdf');
  await button(dialog, 'Attach').click();
  await expect(button(page, 'View signed copy')).toBeVisible();

  await button(page, 'Reopen this person').click();
  await field(page, 'Reason').fill('His exit is missing.');
  await button(dialog, 'Reopen period').click();
  await expect(shown(page, 'The month is open')).toBeVisible();
  expect(await period()).toMatchObject({ people: { closed: 1, signed: 0 } });
});

test('someone reads their month at the terminal, in its zone, and signs it with their PIN', async ({
  page,
  server,
}) => {
  const { company, helena, terminal, punches } = await prepareGate(server);
  await server.sql(`update companies set timezone = 'America/Manaus' where id = $1`, [company.id]);
  await company.punch(helena, '2027-03-30', '08:00 12:30');
  await company.admin.post('/periods/close', { month: '2027-03', acknowledged: true });
  await dropWaitingJobs(server);
  server.setTime('2027-04-05 11:00');
  await page.goto('/sign-in');
  await enrol(page, terminal.credential);

  await button(page, 'Sign my mirror').click();
  await expect(page.getByRole('heading', { name: 'Sign my mirror' })).toBeVisible();
  await typeDetails(page, '101', '9999');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeFocused();
  await typeDetails(page, '101', '0042');
  await expect(shown(page, '11:30')).toBeVisible();
  await button(page, 'Sign closing').click();
  const sign = button(page.getByRole('dialog'), 'Sign');
  await page.route('**/terminal/signatures', loseReply, { times: 1 });
  await sign.dblclick();
  await expect(shown(page, 'could not be reached')).toBeVisible();
  await pressTwiceAtOnce(sign);
  await expect(shown(page, 'Mirror signed')).toBeVisible();

  expect((await company.admin.get('/periods/signers?month=2027-03')).items).toMatchObject([
    { state: 'signed', method: 'terminal', recordedByName: 'Portaria' },
  ]);
  expect(await punches()).toEqual([]);
});
