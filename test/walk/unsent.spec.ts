import { RULES_VERSION, RULES_VERSION_HEADER } from '@prumo/core/contracts/server/rules-version';
import { button, expect, shown, signIn } from '../e2e/support/fixtures';
import { companyDetails, foundCompany } from '../support/company';
import { spaced } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { looks } from './support/itinerary';

const FAILING = { failingCalls: true };

async function asNewerServer(route) {
  const response = await route.fetch();
  const headers = { ...response.headers(), [RULES_VERSION_HEADER]: String(RULES_VERSION + 1) };
  await route.fulfill({ response, headers });
}

/** One punch that cannot be sent, as every screen tells of it. */
async function unsentPunch({ page, context, server, walk }) {
  const company = await foundCompany(server, { name: spaced('Padaria', 80) });
  const ana = await company.addUser({ shiftId: (await company.addShift()).id });
  await ana.client.post('/companies', companyDetails({ name: 'Filial Ipê' }));
  await ana.client.post('/auth/switch-company', { companyId: company.id });
  await context.route('**/api/**', asNewerServer);
  await context.route('**/api/punches', (route) => route.abort());
  await signInAs(page, ana.email);
  await walk.open('/punch');
  await expect(button(page, /Punch now|Registrar ponto/)).toBeEnabled();
  await walk.inspect('Punch-outdated');
  await button(page, /Punch now|Registrar ponto/).click();
  await expect(shown(page, /pending NSR|NSR pendente/)).toBeVisible();
  await context.unroute('**/api/**', asNewerServer);

  await walk.open('/records');
  await walk.inspect('Records-unsent', FAILING);
  await button(page, /My account|Minha conta/).click();
  await button(page, /Filial Ipê/).click();
  await expect(page).not.toHaveURL(/records/);
  await walk.open('/sync');
  await walk.inspect('Sync-other-company', FAILING);

  await company.admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-04-04' });
  await button(page, /Switch company and send|Trocar de empresa e enviar/).click();
  await expect(page).toHaveURL(/employment-ended/);
  await walk.inspect('EmploymentEnded', FAILING);
  await walk.inspectDialog('sign-out-question', /^(Sign out|Sair)$/);
}

for (const look of looks) describeIn(look, () => test('an unsent punch', unsentPunch));

test('a browser that was closed while it first set up its storage still keeps a punch', async ({
  page,
  context,
  server,
}) => {
  const company = await foundCompany(server);
  await company.admin.patch('/parameters', { photoRequired: false });
  const ana = await company.addUser();
  await page.goto('/api/health');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await context.route('**/api/punches', (route) => route.abort());
  await signIn(page, ana.email, '/punch');
  await button(page, 'Punch now').click();
  await expect(shown(page, /pending NSR/)).toBeVisible();
});
