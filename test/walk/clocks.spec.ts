import { fileOf, trailerLine, workerLine } from '@prumo/dev/server/clock-files';
import { foundWithClock } from '../api/clocks/scene';
import { button, shown } from '../e2e/support/fixtures';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

async function importClockFile({ page, server, walk, say }) {
  const { company, clock, header, punched } = await foundWithClock(server);
  const buffer = fileOf([
    header(),
    workerLine('595', { nsr: 900, time: '2027-04-01 07:00', worker: '42' }, 'MARCOS TAVARES'),
    ...punched('2027-04-02', '08:00 12:00 13:00 17:30 17:30'),
    ...punched('2027-04-02', '08:00 17:00', '42'),
    ...punched('2027-02-30', '08:00'),
    trailerLine('595', 8),
    header('595', { serial: '77' }),
    ...punched('2027-04-01', '08:00'),
  ]);
  await signInAs(page, company.adminEmail);
  await walk.open(`/clocks/import/${clock.id}`);
  const choosing = page.waitForEvent('filechooser');
  await button(page, say('Choose a file', 'Escolher arquivo')).click();
  await (
    await choosing
  ).setFiles({ name: 'AFD00004000010012345.txt', mimeType: 'text/plain', buffer });
  await walk.inspect('review', {
    subject: shown(page, say('Is this the right file?', 'É este o arquivo certo?')),
  });

  const link = say('Link', 'Vincular');
  await button(page, link).click();
  await button(page.getByRole('dialog'), say(/^Employee/, /^Colaborador/)).click();
  await page.getByRole('radio', { name: 'Marcos Tavares' }).click();
  await walk.inspect('link');
  await button(page.getByRole('dialog'), link).click();
  await button(page, say('Import 6 punches', 'Importar 6 marcações')).click();
  await walk.inspect('result', {
    subject: shown(page, say('Import finished', 'Importação concluída')),
  });

  await page.reload();
  await walk.inspectDialog(
    'unlink',
    say('Unlink from Marcos Tavares', 'Desvincular de Marcos Tavares'),
  );
}

for (const look of extremeLooks) describeIn(look, () => test('a clock’s file', importClockFile));
