import { button, expect, field, signIn } from '../e2e/support/fixtures';
import { foundCompany } from '../support/company';
import { absence, dropWaitingJobs } from '../support/requests';
import { spaced, unbroken } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

async function aboutHours({ page, server, walk, say }) {
  const company = await foundCompany(server);
  const shiftId = (await company.addShift()).id;
  const ana = await company.addUser({ name: spaced('Ana', 150), shiftId });
  const admin = await company.addUser({ role: 'admin', shiftId });
  const [punch] = await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 18:00');
  const excuse = await ana.client.post(
    '/requests',
    absence('2027-04-01', '', { endDate: '2027-04-20' }),
  );
  await admin.client.post(`/requests/${excuse.id}/review`, { decision: 'approved' });
  for (const { client } of [ana, admin]) await client.post('/requests', absence('2027-03-31'));
  await dropWaitingJobs(server);
  await signInAs(page, admin.email);

  await walk.open('/approvals');
  await walk.inspectDialog('reject', say(/^Reject: Ana/, /^Recusar: Ana/));
  await walk.open(`/days/${ana.id}/2027-04-01`);
  await walk.inspectDialog('revoke-approval', say('Take back approval', 'Desfazer aprovação'));
  await walk.inspectDialog('end-leave', say('End early', 'Encerrar antes'));
  await walk.inspectDialog(
    'change-plan',
    say('Change the planned hours', 'Alterar a jornada prevista'),
  );
  await walk.open('/requests');
  await walk.inspectDialog('cancel-request', say('Cancel request', 'Cancelar solicitação'));
  await admin.client.post('/vacations/requests', { start: '2027-06-07', end: '2027-06-26' });
  await walk.open('/my-vacations');
  await walk.inspectDialog('cancel-vacation', say('Cancel request', 'Cancelar solicitação'));
  await company.punch(ana, '2027-03-30', '08:00 12:00 13:00 15:00');
  await walk.open('/treatment');
  await walk.inspectDialog('correction-reason', say(/^Reason: /, /^Motivo: /));
  await page
    .getByText(say('Select all', 'Selecionar todos'))
    .or(page.getByRole('columnheader').first())
    .click();
  await walk.inspectDialog('excuse-days', say(/^Excuse/, /^Abonar/));
  await walk.inspectDialog('ask-about-days', say(/^Ask/, /^Perguntar/));
  await walk.inspectDialog('add-times', say('Add a time', 'Incluir horário'));
  await walk.open('/reports?month=2027-04');
  await walk.inspectDialog('export', say('Export', 'Exportar'));
  await walk.open(`/events?punchId=${punch.id}`);
  await walk.inspectDialog('annul', say('Annul', 'Anular'));
  await button(page, say('Close', 'Fechar')).click();
  await walk.inspectDialog('dates', say(/^Dates/, /^Período/));

  await walk.open(`/bank/${ana.id}/new`);
  await field(page, say('Reason', 'Motivo')).fill(spaced('Treinamento', 150));
  await button(page, say('Post', 'Lançar')).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await walk.inspect('bank-entry-errors');
  await walk.inspectDialog('discard', say('Back', 'Voltar'));
}

async function aboutRecords({ page, server, walk, say }) {
  const company = await foundCompany(server, { name: spaced('Padaria', 150) });
  const ana = await company.addEmployee({ name: unbroken('Ana', 150) });
  const leaver = await company.addEmployee({ name: spaced('Benedito', 150) });
  await company.admin.patch(`/employees/${leaver.id}`, {
    active: false,
    terminatedOn: '2027-03-31',
  });
  const terminal = await company.addTerminal();
  await signInAs(page, company.adminEmail);

  await walk.open('/employees');
  await page.getByRole('checkbox', { name: say('Select everyone', 'Selecionar todos') }).click();
  await walk.inspect('selection');
  await walk.inspectDialog('move', say('Move', 'Remanejar'));
  await walk.inspectDialog('codes', say('Codes', 'Códigos'));
  await walk.open(`/vacations/of/${ana.id}`);
  await walk.inspectDialog(
    'vacation-opening',
    say('Enter opening figure', 'Informar saldo inicial'),
  );
  await company.admin.patch(`/employees/${ana.id}`, {
    regime: 'part_time',
    effectiveFrom: '2027-05-03',
  });
  await walk.open(`/employees/${ana.id}`);
  await walk.inspectDialog(
    'redate',
    say('Change the date of the change of 03/05/2027', 'Mudar a data da mudança de 03/05/2027'),
  );
  await walk.inspectDialog(
    'cancel-change',
    say('Cancel the change of 03/05/2027', 'Cancelar a mudança de 03/05/2027'),
  );
  await walk.inspectDialog('leave', say('Deactivate', 'Desligar'));
  await walk.inspectDialog(
    'activation-code',
    say('Make an activation code', 'Gerar código de ativação'),
  );
  await walk.inspectDialog('new-badge', say('Replace the QR code', 'Trocar o QR code'));
  await walk.open(`/employees/${leaver.id}`);
  await walk.inspectDialog('dossier', say('Make a dossier', 'Gerar dossiê'));
  await walk.inspectDialog('last-day', say('Correct the last day', 'Corrigir o último dia'));
  await walk.inspectDialog('reactivate', say('Reactivate', 'Reativar'));
  await walk.open(`/teams/edit/${company.team.id}`);
  await walk.inspectDialog('deactivate', say('Deactivate', 'Desativar'));
  await walk.open(`/terminals/edit/${terminal.id}`);
  await walk.inspectDialog('revoke-terminal', say('Revoke', 'Revogar'));
  await walk.open('/holidays');
  await walk.inspectDialog(
    'national-holidays',
    say('Add national holidays', 'Incluir os nacionais'),
  );
  await walk.open('/company');
  await walk.inspectDialog('invite-admin', say('Invite an outsider', 'Convidar usuário externo'));
  await walk.inspectDialog('new-key', say('New key', 'Nova chave'));
  await walk.open('/deputies');
  await walk.inspectDialog('name-deputy', say('Name a deputy', 'Nomear substituto'));
}

for (const look of extremeLooks) {
  describeIn(look, () => {
    test('dialogs about hours', aboutHours);
    test('dialogs about records', aboutRecords);
  });
}

test('an unsaved form never opens its question beside another dialog', async ({ page, server }) => {
  const { adminEmail } = await foundCompany(server);
  const dialogs = page.locator('[aria-modal=true]');
  await signIn(page, adminEmail, '/holidays');
  await button(page, 'New holiday').first().click();
  await field(page, 'Holiday name').fill('Padroeira');
  await button(page, 'Open the calendar').click();
  await page.goBack();
  await expect(page).toHaveURL(/edit/);
  await expect(dialogs).toHaveAccessibleName('Date');
  await button(dialogs, 'Close').click();
  await button(dialogs, 'Keep editing').click();

  await button(page, 'My account').click();
  await button(dialogs, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(dialogs).toHaveCount(0);
});
