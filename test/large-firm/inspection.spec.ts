import { readFile } from 'node:fs/promises';
import { tamper } from '../api/inspection/tamper';
import { foundCompany } from '../support/company';
import { unzip } from '../support/documents';
import { button, expect, fillIn, shown, signIn, test } from '../e2e/support/fixtures';

test('an inspector checks a receipt and gets the pack, and an altered punch shows', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const [punch] = await company.punch(await company.addEmployee(), '2027-03-01', '08:03:41 17:00');
  const { checkUrl } = await company.admin.get(`/punches/${punch.id}/receipt`);

  await page.goto(checkUrl);
  await expect(shown(page, 'Punch confirmed')).toBeVisible();
  await expect(shown(page, '08:03:41')).toBeVisible();

  await button(page, 'Check another').click();
  await fillIn(page, { 'Hash (SHA-256)': punch.fiscalHash.toUpperCase() });
  await button(page, 'Check').click();
  await expect(shown(page, '08:03:41')).toBeVisible();

  await signIn(page, company.adminEmail, '/inspection');
  await expect(shown(page, 'Files are issued unsigned.')).toBeVisible();
  await fillIn(page, { From: '01/03/2027', To: '31/03/2027' });
  await expect(shown(page, '1 person has no position')).toBeVisible();
  const saving = page.waitForEvent('download');
  await button(page, 'Create and download').click();
  const pack = unzip(await readFile(await (await saving).path()));
  expect(Object.keys(pack).join(' ')).toMatch(
    /^AEJ\S+ AFD\S+ CONFERENCIA.txt espelhos\/\S+maria\S+ AVISO.txt$/,
  );

  await page.goto('/audit');
  await expect(shown(page, 'The ledger is intact')).toBeVisible();
  await tamper(server, `update punches set at = at + '1 hour' where id = '${punch.id}'`);
  await button(page, 'Check again').click();
  await expect(shown(page, 'NSR 3 · Maria Conceição · 01/03/2027 09:03')).toBeVisible();

  await page.goto(checkUrl);
  await expect(shown(page, 'Punch not confirmed')).toBeVisible();
});
