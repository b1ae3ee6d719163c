import { readFile } from 'node:fs/promises';
import { openOffice } from '../api/reports/office';
import { button, expect, field, fillIn, shown, signIn, test } from './support/fixtures';

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

const choose = (page, name) => page.getByRole('radio', { name }).click();

test('from the overtime report to a payroll file in a layout of one’s own', async ({
  page,
  server,
}) => {
  const office = await openOffice(server, { bankEnabled: false });
  await office.hire('Ana', { '2027-03-31': '08:00 12:00 13:00 17:20' });
  const bia = await office.hire('Bia', { '2027-03-31': '08:00 12:00 13:00 18:30' });
  await office.admin.patch('/payroll/settings', { companyCode: null });
  await page.setViewportSize({ width: 1366, height: 900 });
  await signIn(page, office.adminEmail, '/reports?kind=overtime&month=2027-03');

  await expect(
    page.getByRole('img', { name: 'at most 01:50, on 31 Mar' }).locator('rect'),
  ).toBeVisible();
  await button(page, 'Sort by Total overtime').click();
  await expect(page.getByRole('button', { name: /^(Ana|Bia),/ })).toHaveText([
    /Bia.*01:30/,
    /Ana.*00:20/,
  ]);
  await button(page, 'Export').click();
  await choose(page, 'CSV');
  expect((await download(page, 'Download')).text).toContain('2;Bia;Produção;1,50;');

  await choose(page, 'Payroll file');
  await button(page, 'Continue').click();
  await expect(shown(page, 'needs the company’s code')).toBeVisible();
  await button(page, 'Edit the codes').first().click();
  await field(page, 'Company’s payroll code').fill('9');
  await button(page, 'Save').click();
  await expect(shown(page, '100000000002202703000000150110000001500000000009')).toBeVisible();

  await button(page, 'Layouts for other systems').click();
  await button(page, 'New layout').click();
  await page.getByRole('button', { name: 'Employee name' }).click();
  await button(page, 'Move up').click();
  await button(page, 'Add a column').click();
  await fillIn(page, { 'Layout name': 'Mine', Text: 'a;b' });
  await expect(shown(page, 'already separates the columns')).toBeVisible();
  await field(page, 'Text').fill('END');
  await expect(shown(page, 'Maria da Silva;7;150;10,50;END')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '5 columns')).toBeVisible();

  await button(page, 'Back').click();
  await choose(page, 'Mine');
  expect(await download(page, 'Download the provisional file')).toEqual({
    name: 'payroll-mine-padaria-sao-joao-ltda-2027-03-provisional.csv',
    text: 'Ana;1;150;0,33;END\r\nBia;2;150;1,50;END\r\n',
  });

  await button(page, 'See by employee').click();
  await page.getByRole('button', { name: 'Bia, Code 2, Overtime 50% 01:30' }).click();
  await expect(page).toHaveURL(`/mirror/${bia.id}?month=2027-03`);
});

test('an accountant goes from Home to the payroll totals as a PDF', async ({ page, server }) => {
  const office = await openOffice(server, { bankEnabled: false });
  await office.hire('Bia', { '2027-03-31': '08:00 12:00 13:00 18:30' });
  const { credentials } = await office.addOutsider('accountant');
  await page.setViewportSize({ width: 1366, height: 900 });
  await signIn(page, credentials.email);

  await expect(shown(page, 'March 2027 is still open')).toBeVisible();
  await button(page, 'Open payroll').click();
  await expect(shown(page, 'March 2027 is open')).toBeVisible();
  await expect(button(page, /Go to Closing|Edit the codes/)).toBeHidden();
  await button(page, 'See by employee').click();
  await button(page, 'Export').click();
  await choose(page, 'PDF');
  expect(await download(page, 'Download')).toEqual({
    name: 'payroll-totals-padaria-sao-joao-ltda-2027-03-provisional.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
});
