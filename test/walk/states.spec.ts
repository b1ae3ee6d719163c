import { button, expect } from '../e2e/support/fixtures';
import { foundCompany } from '../support/company';
import { spaced, unbroken } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { looks } from './support/itinerary';

async function dialogsAndFailures({ page, context, server, walk }) {
  const company = await foundCompany(server, { name: spaced('Padaria', 150) });
  await company.addTeam({ name: unbroken('Expedição', 100) });
  const admin = await company.addUser({ role: 'admin', name: unbroken('Helena', 150) });
  await signInAs(page, admin.email);

  await walk.inspectDialog('account-menu', /My account|Minha conta/);
  if (page.viewportSize().width < 768) {
    await button(page, /(Open the|Abrir o) menu/).click();
    await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 0.9 });
    await walk.inspect('menu');
    await page.keyboard.press('Escape');
  }
  await walk.open('/employees/edit');
  await walk.inspectDialog('calendar', /calend/);
  await walk.inspectDialog('options', /^(Team|Equipe)$/);
  await button(page, /Save|Salvar/).click();
  await walk.inspect('form-errors');

  await context.route('**/api/positions*', (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'server_error', message: 'Something went wrong.' },
    }),
  );
  await walk.open('/positions');
  await expect(button(page, /Try again|Tentar de novo/)).toBeVisible();
  await walk.inspect('server-error', { failingCalls: true });

  await context.setOffline(true);
  for (const address of ['/', '/punch', '/mirror']) {
    await walk.open(address);
    await walk.inspect(`offline-${address.slice(1) || 'home'}`, { failingCalls: true });
  }
}

for (const look of looks) describeIn(look, () => test('states', dialogsAndFailures));
