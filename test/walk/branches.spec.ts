import { button } from '../e2e/support/fixtures';
import { choose } from '../e2e/support/steps';
import { openBranch } from '../support/branches';
import { foundCompany, SITE, STANDARD_SHIFT } from '../support/company';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

async function openFirm(server) {
  const company = await foundCompany(server, { nickname: 'Matriz', cno: '111130137368' });
  const { admin } = company;
  const centro = await admin.post('/sites', { name: 'Loja Centro', ...SITE, radiusM: 150 });
  const store = await admin.post('/sites', {
    name: 'Depósito',
    lat: SITE.lat + 0.0004,
    lng: SITE.lng + 0.003,
    radiusM: 60,
  });
  const shift = await company.addShift({ ...STANDARD_SHIFT, siteIds: [centro.id, store.id] });
  const maria = await company.addEmployee({ shiftId: shift.id });
  await admin.post(`/employees/${maria.id}/bank`, {
    origin: 'opening',
    date: '2027-03-01',
    minutes: 750,
    reason: 'Saldo anterior',
  });
  await (await openBranch(company, { nickname: 'Campinas' })).addEmployee();
  server.setTime('2027-04-05 10:01');
  await admin.post('/auth/switch-company', { companyId: company.id });
  return { ...company, centro, shift, maria };
}

for (const look of extremeLooks) {
  describeIn(look, () => {
    test('sites, branches and a transfer', async ({ page, server, walk, say }) => {
      const { adminEmail, centro, shift, maria } = await openFirm(server);
      await signInAs(page, adminEmail);
      for (const [name, address] of Object.entries({
        sites: '/sites',
        site: `/sites/edit/${centro.id}`,
        shift: `/shifts/edit/${shift.id}`,
        board: '/closing/branches',
      })) {
        await walk.open(address);
        await walk.inspect(name);
      }

      await walk.open('/company/new-branch');
      await button(page, say('I employ as an individual', 'Sou pessoa física')).click();
      await walk.inspect('individual');

      await walk.open(`/employees/${maria.id}`);
      await button(page, say('Transfer to a branch', 'Transferir de filial')).click();
      await choose(say('Team', 'Equipe'), 'Loja')(page);
      await page.getByText(say('Hiring date kept', 'Admissão mantida')).waitFor();
      await walk.inspect('transfer');
      await button(page.getByRole('dialog'), say('Transfer', 'Transferir')).click();
      await walk.inspectDialog(
        'undo-transfer',
        say('Undo the transfer', 'Desfazer a transferência'),
      );
    });
  });
}
