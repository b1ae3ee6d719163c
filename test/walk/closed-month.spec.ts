import { button, expect, field, shown } from '../e2e/support/fixtures';
import { typeDetails } from '../e2e/support/terminal';
import { foundCompany } from '../support/company';
import { dropWaitingJobs } from '../support/requests';
import { spaced, unbroken } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

async function closeAndSign({ page, server, walk, say }) {
  const company = await foundCompany(server);
  const teamId = company.team.id;
  await company.admin.patch(`/teams/${teamId}`, { name: spaced('Produção', 100) });
  const shiftId = (await company.addShift()).id;
  const admin = await company.addUser({ role: 'admin', name: spaced('Helena', 150), shiftId });
  const ana = await company.addUser({ name: unbroken('Ana', 150) });
  const benedito = await company.addEmployee({
    name: spaced('Benedito', 150),
    registration: '7',
    pin: '0042',
    shiftId,
  });
  const leaver = await company.addEmployee({ name: spaced('Lia', 150), shiftId });
  await company.punch(admin, '2027-03-04', '08:00 12:00 13:00 17:00');
  await company.punch(benedito, '2027-03-29', '08:00 12:00 13:00 20:00');
  await company.punch(ana, '2027-03-04', '08:00 13:00 17:00');
  await company.punch(leaver, '2027-04-01', '08:00 12:00 13:00 18:00');
  await company.admin.patch(`/employees/${leaver.id}`, {
    active: false,
    terminatedOn: '2027-04-01',
  });
  await dropWaitingJobs(server);
  const scope = `month=2027-03&teamId=${teamId}`;
  const dialog = page.getByRole('dialog');
  async function confirm(name, label) {
    await walk.inspect(name);
    await button(dialog, label).click();
    await expect(dialog).toBeHidden();
    // Clears the notice, which would otherwise vanish in the middle of an inspection.
    await walk.settle();
    await page.reload();
  }

  await signInAs(page, admin.email);
  await walk.open(`/closing?${scope}`);
  await button(page, say('Close the month', 'Fechar o mês')).click();
  await dialog.getByRole('checkbox').click();
  await confirm('close', say('Close period', 'Fechar período'));
  await walk.inspectDialog('reopen', say('Reopen', 'Reabrir'));
  const [period] = (await company.admin.get(`/periods?${scope}`)).items;
  await ana.client.post(`/periods/${period.id}/sign`, {});

  await walk.open('/mirror?month=2027-03');
  const sign = button(page, say('Sign closing', 'Assinar fechamento'));
  await walk.inspect('mirror-to-sign', { subject: sign });
  await sign.click();
  await dialog.getByRole('checkbox').click();
  await field(page, say('Objection', 'Ressalva')).fill(spaced('Faltam as horas de', 300));
  await confirm('sign', say('Sign', 'Assinar'));
  const signature = shown(page, say(/^Signed /, /^Assinado /));
  await walk.inspect('mirror-objected', { subject: signature });
  await walk.open(`/mirror/${ana.id}?month=2027-03`);
  await walk.inspect('mirror-signed', { subject: shown(page, say('Signed on', 'Assinado em')) });

  for (const [view, { name }] of Object.entries({
    objected: admin,
    unsigned: benedito,
    left: leaver,
    signed: ana,
  })) {
    await walk.open(`/closing?${scope}&view=${view}`);
    const subject = page.getByRole('button', { name: new RegExp(`^${name}`) });
    await walk.inspect(`closing-${view}`, { subject });
  }

  await walk.open('/closing?month=2027-04&view=closable');
  await walk.inspect('closing-closable');
  await walk.open(`/mirror/${leaver.id}?month=2027-04`);
  await walk.inspect('mirror-leaver');
  await walk.inspectDialog('close-person', say('Close this person', 'Fechar à parte'));
  await walk.open(`/mirror/${benedito.id}?month=2027-03`);
  await walk.inspect('mirror-unsigned');
  await walk.inspectDialog('attach-paper', say('Attach signed copy', 'Anexar via assinada'));
  await walk.inspectDialog('reopen-person', say('Reopen this person', 'Reabrir à parte'));

  const { credential } = await company.admin.post('/terminals', { name: 'Portaria' });
  await page.context().clearCookies();
  await page.goto('/enrol-terminal');
  await page.getByRole('textbox').fill(credential);
  await page.keyboard.press('Enter');
  await button(page, say('Sign my mirror', 'Assinar meu espelho')).click();
  // With its cookie gone, the admin's session has failed to renew.
  await walk.inspect('terminal-signing', { failingCalls: true });
  await typeDetails(page, '7', '0042');
  await walk.inspect('terminal-month', { subject: sign });
  await sign.click();
  await button(dialog, say('Sign', 'Assinar')).click();
  await expect(shown(page, say('Mirror signed', 'Espelho assinado'))).toBeVisible();
}

for (const look of extremeLooks) describeIn(look, () => test('closed month', closeAndSign));
