import { button, expect, shown } from '../e2e/support/fixtures';
import { foundCompany } from '../support/company';
import { cpfNumbered, csvOf } from '../support/staff-sheets';
import { spaced, unbroken } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

const NEW_TEAM = unbroken('Expedição', 100);

/** An unknown heading, then someone new, someone who moves, and someone with two mistakes. */
const STAFF = csvOf([
  ['Nome', 'CPF', 'Matrícula', 'Admissão', 'Equipe', 'E-mail', unbroken('Uniforme', 60)],
  [unbroken('Ana', 150), cpfNumbered(1), '101', '15/03/2021', NEW_TEAM, 'ana@example.com', 'M'],
  [spaced('Benedito', 150), cpfNumbered(2), '102', '06/01/2020', NEW_TEAM, '', 'G'],
  ['Inês Araújo', '390.533.447-06', '103', '31/02/2021', NEW_TEAM, '', 'P'],
]);

async function importStaff({ page, server, walk, say }) {
  const company = await foundCompany(server);
  await company.addEmployee({ cpf: cpfNumbered(2), registration: '102' });
  await signInAs(page, company.adminEmail);
  await walk.open('/employees/import');
  const choosing = page.waitForEvent('filechooser');
  await button(page, say('Choose a file', 'Escolher arquivo')).click();
  const file = { name: 'Quadro de pessoal 2027.csv', mimeType: 'text/csv' };
  await (await choosing).setFiles({ ...file, buffer: Buffer.from(STAFF) });

  const apply = button(page, say('Import 2 people', 'Importar 2 pessoas'));
  await expect(apply).toBeVisible();
  await walk.inspect('review');
  await walk.inspectDialog('columns', say('Match columns', 'Ajustar colunas'));
  for (const [outcome, label, row] of [
    ['created', say('New', 'Novo'), 2],
    ['changed', say('Changed', 'Alterado'), 3],
    ['refused', say('Refused', 'Recusado'), 4],
  ]) {
    await page.getByRole('radio', { name: `1 ${label}` }).click();
    await walk.inspect(`review-${outcome}`, {
      subject: shown(page, `${say('Row', 'Linha')} ${row}`),
    });
  }

  await apply.click();
  await walk.inspect('result', {
    subject: shown(page, say('Import finished', 'Importação concluída')),
  });
}

for (const look of extremeLooks) describeIn(look, () => test('import', importStaff));
