import { readFile } from 'node:fs/promises';
import { foundCompany } from '../support/company';
import { pagesOf } from '../support/documents';
import { button, expect, shown, signIn, test } from '../e2e/support/fixtures';

test('a manager follows a breach to its day, and makes the person’s dossier', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const ana = await company.addEmployee({
    name: 'Ana Lima',
    shiftId: (await company.addShift()).id,
  });
  await company.punch(ana, '2027-03-01', '08:00 12:00 12:20 17:00');

  await signIn(page, (await company.addManager()).email, '/reports?kind=breaches&month=2027-03');
  await button(page, /^Short break 1, /).click();
  await button(page, /^Ana Lima/).click();
  await expect(page).toHaveURL(new RegExp(`/days/${ana.id}/2027-03-01`));
  await expect(shown(page, 'A break of 00:20')).toBeVisible();

  await page.goto(`/employees/${ana.id}`);
  await button(page, 'Make a dossier').click();
  const saving = page.waitForEvent('download');
  await button(page, 'Download PDF').click();
  const [cover] = await pagesOf(await readFile(await (await saving).path()));
  expect(cover).toContain('Dossiê de jornada Ana Lima');
});
