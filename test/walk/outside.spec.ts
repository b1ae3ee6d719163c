import { randomUUID } from 'node:crypto';
import { button, expect } from '../e2e/support/fixtures';
import { announcement, typeDetails } from '../e2e/support/terminal';
import { foundCompany, freshEmail, PASSWORD } from '../support/company';
import { tokenIn } from '../support/inbox';
import { spaced, unbroken } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { addressesOf, looks, stopsOf } from './support/itinerary';

async function companyOfOne(server) {
  const company = await foundCompany(server, { name: unbroken('Padaria', 150) });
  const details = { name: spaced('Ana', 150), registration: '101', pin: '0042' };
  return { company, ana: await company.addEmployee({ ...details, email: freshEmail() }) };
}

async function signedOut({ page, server, walk }) {
  const { company, ana } = await companyOfOne(server);
  const inviteToken = tokenIn((await server.mailTo(ana.email))[0]);
  const [punch] = await company.punch(ana, '2027-04-02', '08:00');
  const { checkUrl } = await company.admin.get(`/punches/${punch.id}/receipt`);
  const receiptCode = checkUrl.split('/').at(-1);
  await page.goto('/sign-in');
  await page.locator('input[type=password]').press('Enter');
  await walk.inspect('SignIn-errors');
  await walk.visit(addressesOf(stopsOf.visitor, { inviteToken, receiptCode }));

  const newcomer = { name: unbroken('Helena', 150), email: freshEmail(), password: PASSWORD };
  await server.anonymous.post('/auth/register', newcomer);
  await signInAs(page, newcomer.email);
  await walk.visit(addressesOf(stopsOf.newcomer, {}));
}

async function terminal({ page, context, server, walk }) {
  const { company, ana } = await companyOfOne(server);
  const gate = { name: spaced('Portaria', 100), adminPin: '7531' };
  const { id, credential } = await company.admin.post('/terminals', gate);
  await page.goto('/enrol-terminal');
  await page.getByRole('textbox').fill(credential);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('timer')).toBeVisible();
  await walk.visit(addressesOf(stopsOf.terminal, {}));

  await context.setOffline(true);
  await typeDetails(page, '101', '0042');
  await expect(announcement(page)).toContainText(/Punch recorded|Ponto registrado/);
  const at = new Date(server.clock.now()).toISOString();
  await walk.inspect('Terminal-confirmation', { failingCalls: true });

  // She punches at another gate too, so the server refuses the punch that waited here.
  const { id: otherId, client } = await company.addTerminal();
  await client.post('/punches', { id: randomUUID(), at, method: 'qr', employeeId: ana.id });
  await context.setOffline(false);
  await button(page, /1 (refused|recusada)/).click();
  await walk.inspect('Terminal-refused', { failingCalls: true });
  await page.keyboard.press('Escape');

  await button(page, /Terminal settings|Ajustes do terminal/).click();
  await walk.inspect('Terminal-pin');
  await page.keyboard.type(`${gate.adminPin}\n`);
  await expect(page.getByRole('switch').first()).toBeVisible();
  await walk.inspect('Terminal-settings');
  await walk.inspectDialog('Terminal-leave', /Leave terminal mode|Sair do modo terminal/);

  await company.admin.patch(`/terminals/${id}`, { active: false });
  await expect(page.getByText(/No punch waits|Nenhuma marcação aguarda/)).toBeVisible();
  await walk.inspect('TerminalRevoked', { failingCalls: true });

  await company.admin.post(`/terminals/${otherId}/credential`);
  await button(page, /personal account|conta pessoal/).click();
  await signInAs(page, company.adminEmail);
  await page.goto('/dashboard/refused');
  await walk.inspect('DashboardList-refused');
  await page.goto(`/terminals/edit/${otherId}`);
  await walk.inspect('TerminalEditor-stranded');
  await walk.inspectDialog('TerminalEditor-settle', /Mark as settled|Dar por resolvido/);
}

for (const look of looks) {
  describeIn(look, () => {
    test('signed out', signedOut);
    test('terminal', terminal);
  });
}
