import { readFile } from 'node:fs/promises';
import { ApiClient } from '@prumo/dev/server/api-client';
import { foundCompany, freshEmail, PASSWORD, SITE, STANDARD_SHIFT } from '../support/company';
import { pagesOf } from '../support/documents';
import { csvOf } from '../support/staff-sheets';
import { button, expect, fillIn, shown, signIn, signOut, test } from './support/fixtures';
import { chooseFile } from './support/steps';

test.use({
  permissions: ['geolocation', 'camera'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng },
});

const STAFF = csvOf([
  ['Quem', 'CPF', 'Matrícula', 'Admissão', 'Setor'],
  ['João Assunção', '1234567890', '00042', '01/03/2019', 'Produção'],
  ['Inês Araújo', '390.533.447-06', '00043', '01/03/2027', 'Balcão'],
]);

async function choose(page, select, option) {
  await page.getByRole('dialog').getByRole('button', { name: select }).click();
  await page.getByRole('radio', { name: option }).click();
}

async function signUpWithShift(page, server) {
  const account = { email: freshEmail(), password: PASSWORD };
  await page.goto('/sign-up');
  await fillIn(page, { 'Your name': 'Helena', 'E-mail': account.email, Password: PASSWORD });
  await button(page, 'Create account').click();
  await fillIn(page, {
    'Legal name': 'Padaria',
    CNPJ: '11222333000181',
    'Workplace address': 'Rua A, 1',
    'Your CPF': '52998224725',
  });
  await button(page, 'Create the company').click();
  await expect(button(page, 'My account')).toBeVisible();
  const admin = new ApiClient(server.origin, await server.anonymous.post('/auth/login', account));
  await admin.post('/shifts', { name: 'Comercial', ...STANDARD_SHIFT });
}

test('from sign-up through an import to someone without an e-mail punching and reading the mirror', async ({
  page,
  server,
}) => {
  await signUpWithShift(page, server);

  await test.step('import the spreadsheet', async () => {
    await button(page, 'Employees Nothing here yet').click();
    await button(page, 'Import').click();
    await chooseFile('staff.csv', 'text/csv', Buffer.from(STAFF, 'latin1'))(page);
    await expect(button(page, 'Nothing to import')).toBeDisabled();

    await button(page, 'Match columns').click();
    await choose(page, 'Quem', 'Name');
    await button(page, 'Apply').click();
    await button(page, 'Import 1 person').click();
    await expect(shown(page, 'Import finished')).toBeVisible();
    await expect(shown(page, 'Row 3')).toBeVisible();
    await expect(shown(page, 'CPF “390.533.447-06”: Invalid CPF')).toBeVisible();
    await button(page, 'See the employees').click();
  });

  const slip = await test.step('give everyone a shift and a code', async () => {
    const everyone = page.getByRole('checkbox', { name: 'Select everyone' });
    await everyone.click();
    await button(page, 'Move').click();
    await choose(page, 'Shift', 'Comercial');
    await button(page.getByRole('dialog'), 'Move').click();
    await expect(
      page.getByRole('button', { name: /João Assunção 00042 Produção Comercial .* Not started/ }),
    ).toBeVisible();

    await everyone.click();
    await button(page, 'Codes').click();
    const downloading = page.waitForEvent('download');
    await button(page, 'Make the PDF').click();
    await expect(shown(page, 'Code pending')).toBeVisible();
    return String(await pagesOf(await readFile(await (await downloading).path())));
  });
  await signOut(page);

  const [, companyCode, code] = /Company code\s+(\w+)\s+Activation code\s+([\w-]+)/.exec(slip);
  await page.goto(`/activate?companyCode=${companyCode}&code=${code}`);
  await fillIn(page, { CPF: '01234567890', 'New password': PASSWORD });
  await button(page, 'Activate and sign in').click();
  await button(page.getByRole('navigation'), 'Punch').click();
  await button(page, 'Punch now').click();
  await expect(shown(page, 'NSR 000000003')).toBeVisible();

  await page.getByRole('navigation').getByText('Mirror').click();
  await expect(page.getByRole('row', { name: /Mon, 5 Apr/ })).toContainText('10:0');
});

test('nothing cached or queued crosses into a new branch', async ({ page, server }) => {
  const company = await foundCompany(server);
  const rita = await company.addUser({ name: 'Rita Matriz', role: 'admin' });
  const ledger = async () => (await company.admin.get('/punches?month=2027-04')).items;
  const sentTo = new Set();
  let isBlocked = true;
  await page.route('**/api/punches', (route) => {
    const claims = route.request().headers().authorization.split('.')[1];
    sentTo.add(JSON.parse(Buffer.from(claims, 'base64url').toString()).companyId);
    return isBlocked ? route.abort() : route.continue();
  });
  const openMenuItem = async (group, item) => {
    await page.getByRole('navigation').getByText(group, { exact: true }).click();
    await page.getByRole('navigation').getByText(item, { exact: true }).click();
  };

  await signIn(page, rita.email);
  await button(page.getByRole('navigation'), 'Punch').click();
  await button(page, 'Punch now').click();
  await expect(shown(page, 'pending NSR')).toBeVisible();
  await openMenuItem('Records', 'Employees');
  await expect(shown(page, rita.registration)).toBeVisible();

  await openMenuItem('Administration', 'Company');
  await button(page, 'New branch').click();
  await fillIn(page, {
    'Legal name': 'Filial Sul',
    CNPJ: '11222333000181',
    'Workplace address': 'Rua B, 2',
  });
  await button(page, 'Create the branch').click();
  await expect(button(page, 'Employees Nothing here yet')).toBeVisible();

  // With the list out of reach, only a cache could show anybody.
  isBlocked = false;
  await page.route('**/api/employees?*', (route) => route.abort());
  await button(page, 'Employees Nothing here yet').click();
  await expect(shown(page, 'No connection to the server')).toBeVisible();
  expect(await ledger()).toEqual([]);

  await button(page, 'My account').click();
  await page.getByRole('button', { name: `Switch to ${company.name}` }).click();
  await expect.poll(ledger).toMatchObject([{ employeeId: rita.id }]);
  expect([...sentTo]).toEqual([company.id]);
});

test('an employee is added, edited without losing their PIN, and leaves with a statement', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  await signIn(page, company.adminEmail, '/employees');
  await button(page, 'New employee').click();
  await fillIn(page, {
    'Full name': 'Inês Araújo',
    CPF: '39053344706',
    'Registration number': '007',
    'Hiring date': '01032027',
    'PIN (optional)': '0042',
  });
  await button(page, 'Birth date, sex and regime').click();
  await fillIn(page, { 'Birth date (optional)': '15062010' });
  await button(page, /^Regime/).click();
  await page.getByRole('radio', { name: 'Apprentice' }).click();
  await button(page, 'Team').click();
  await page.getByRole('radio', { name: 'Produção' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Invalid CPF')).toBeVisible();
  await fillIn(page, { CPF: '39053344705' });
  await button(page, 'Save').click();

  await page.getByRole('button', { name: 'Inês Araújo 007' }).click();
  await button(page, 'Edit').click();
  await fillIn(page, { 'Registration number': '008' });
  await button(page, 'Save').click();

  await expect(shown(page, 'Registration 008')).toBeVisible();
  await button(page, 'Deactivate').click();
  await fillIn(page, { 'Last day of work': '02042027' });
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(shown(page, 'Employed from 01/03/2027 to 02/04/2027')).toBeVisible();
  expect((await company.admin.get('/employees')).items).toMatchObject([
    { active: false, hasPin: true, birthDate: '2010-06-15', regime: 'apprentice' },
  ]);
});
