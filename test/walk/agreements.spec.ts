import { agreementPresets } from '@prumo/core/rules/agreements/presets';
import { ON_TIME, openOffice } from '../api/reports/office';
import { button, field } from '../e2e/support/fixtures';
import { dropWaitingJobs } from '../support/requests';
import { spaced } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

async function openBakery(server) {
  const office = await openOffice(server);
  const { admin } = office;
  const agreement = await admin.post('/agreements', {
    name: 'Padeiros',
    ...agreementPresets.tiered.rules,
  });
  const callOut = `${ON_TIME} 23:00 04:30`;
  const days = {
    '2027-03-29': '08:00 12:00 13:00 20:00',
    '2027-04-01': callOut,
    '2027-04-02': `${ON_TIME} 23:00`,
  };
  const ana = await office.hire(spaced('Ana', 150), days, { agreementId: agreement.id });
  await office.close('2027-03');
  const opening = {
    origin: 'opening',
    date: '2027-04-01',
    expiresOn: '2027-04-02',
    minutes: 750,
    reason: 'Saldo',
  };
  const holders = [];
  for (const name of ['Bruna Lima', 'Caio Prado', 'Davi Rocha']) {
    const { id } = await office.addEmployee({ name });
    await admin.post(`/employees/${id}/bank`, opening);
    holders.push(id);
  }
  await admin.post('/bank/settlements', {
    month: '2027-04',
    pay: 'due',
    debts: 'carry',
    reason: 'Acerto',
    employeeIds: holders.slice(2),
  });
  await dropWaitingJobs(server);
  return { ...office, agreement, ana };
}

for (const look of extremeLooks) {
  describeIn(look, () => {
    test('agreements, their differences and the bank’s settlement', async ({
      page,
      server,
      walk,
      say,
    }) => {
      const { adminEmail, agreement, ana } = await openBakery(server);
      await signInAs(page, adminEmail);

      await walk.open(`/agreements/edit/${agreement.id}`);
      const closed = page.getByRole('main').getByRole('button', { name: /\./, expanded: false });
      await closed.first().waitFor();
      while ((await closed.count()) > 0) await closed.first().press('Enter');
      await walk.inspect('every-rule-open');
      await field(page, say('Premium', 'Adicional')).first().fill('70');
      await field(page, say('Applies from', 'Vale a partir de')).fill('01032027');
      await walk.inspectDialog('effect', say('Save', 'Salvar'));
      await button(page, say('Save', 'Salvar')).click();
      await button(page, say('Confirm', 'Confirmar')).click();
      await page.waitForURL('/agreements');
      await walk.open(`/agreements/differences?agreementId=${agreement.id}`);
      await walk.inspect('differences');

      await walk.open('/bank-settlement?month=2027-04');
      await walk.inspect('settlement');
      await walk.inspectDialog('settle', say('Settle', 'Acertar'));
      await walk.inspectDialog('undo-settlement', say('Undo', 'Desfazer'));
      await walk.open(`/days/${ana.id}/2027-04-02`);
      await walk.inspect('inverted-day');
      await walk.inspectDialog('move-punch', say('Move a punch', 'Mover marcação'));
      await walk.open('/shifts/edit');
      await page.getByRole('switch', { name: say(/^No fixed/, /^Sem horário/) }).click();
      await walk.inspect('hours-only');
    });
  });
}
