import { punchLine } from '@prumo/dev/server/clock-files';
import { choose, chooseFile } from '../../e2e/support/steps';

const CLOCK_FILE = punchLine('1510', { nsr: 1, time: '2027-04-02 08:00', worker: '42' });

export async function clockForms({ company }) {
  await company.addEmployee({ name: 'Caio Prado' });
  return {
    'new clock': [
      ['/clocks/edit', { 'Clock name': 'Portaria', 'Serial number': '4000' }],
      'Save',
      'Record created',
    ],
    'link a clock’s id': [
      [chooseFile('AFD.txt', 'text/plain', CLOCK_FILE), 'Link', choose('Employee', 'Caio Prado')],
      'Link',
      'Import 1 punch',
    ],
    'import a clock’s file': [[], 'Import 1 punch', 'The new punches are in the mirrors.'],
    'unlink the id': [[(page) => page.reload(), 'Unlink from Caio Prado'], 'Unlink', 'Id unlinked'],
  };
}
