import { freshEmail } from '../../../support/company';
import { csvOf } from '../../../support/staff-sheets';
import { choose, chooseFile, tick } from './steps';

const CREATED = ['Save', 'Record created'];
const SAVED = ['Save', 'Changes saved'];

export async function setupForms({ company }) {
  const team = await company.addTeam();
  const terminal = await company.addTerminal();
  return {
    'new team': [['/teams/edit', { 'Team name': 'Loja' }], ...CREATED],
    'edit a team': [[`/teams/edit/${team.id}`, { 'Team name': 'Caixa ' }], ...SAVED],
    deactivate: [[`/teams/edit/${team.id}`, 'Deactivate'], 'Deactivate', 'Record deactivated'],
    reactivate: [[], 'Reactivate', 'Record reactivated'],
    'new position': [['/positions/edit', { 'Position title': 'Padeiro' }], ...CREATED],
    'new site': [
      ['/sites/edit', { 'Site name': 'Centro', Latitude: '-23.5', Longitude: '-46.6' }],
      ...CREATED,
    ],
    'new reason': [['/reasons/edit', { Name: 'Union day' }], ...CREATED],
    'new shift': [['/shifts/edit', { 'Shift name': 'Comercial' }], ...CREATED],
    'new holiday': [
      ['/holidays/edit', { 'Holiday name': 'Padroeira', Date: '02022027' }],
      ...CREATED,
    ],
    'national holidays': [['Add national holidays'], 'Add', /\d holidays added/],
    'new terminal': [
      ['/terminals/edit', { 'Terminal name': 'Fundos' }],
      'Save',
      'Terminal credential',
    ],
    'new credential': [
      [`/terminals/edit/${terminal.id}`, 'Issue a new credential'],
      'Issue',
      'Terminal credential',
    ],
    parameters: [['/parameters', { 'Closing day': '20' }], ...SAVED],
    'company details': [
      ['/company', 'Edit the company’s details', { 'Legal name': 'Padaria Nova' }],
      ...SAVED,
    ],
    'payroll codes': [['/payroll/codes', { 'Company code': '9' }], ...SAVED],
    'new layout': [['/payroll/layouts/edit', { 'Layout name': 'Mine' }], ...CREATED],
  };
}

export async function peopleForms({ company }) {
  const ana = await company.addEmployee({ name: 'Ana Lima', email: freshEmail(), pin: '0042' });
  const bia = await company.addEmployee({ name: 'Bia Reis' });
  const shift = await company.addShift();
  const hire = {
    'Full name': 'Inês',
    CPF: '39053344705',
    'Registration number': '7',
    'Hiring date': '01032027',
  };
  const staff = csvOf([
    ['Nome', 'CPF', 'Matrícula', 'Admissão', 'Setor'],
    ['João Assunção', '01234567890', '42', '01/03/2019', 'Produção'],
  ]);
  return {
    'new employee': [['/employees/edit', hire, choose('Team', 'Produção')], ...CREATED],
    'move many': [
      [tick('Select everyone'), 'Move', choose('Shift', shift.name)],
      'Move',
      '4 people moved',
    ],
    'invite many': [[tick('Select everyone'), 'Invite'], 'Send', '1 invite being sent'],
    import: [
      ['Import', chooseFile('staff.csv', 'text/csv', staff)],
      'Import 1 person',
      'See the employees',
    ],
    'invite again': [[`/employees/${ana.id}`], 'Send it again', 'is being sent'],
    'new QR code': [['Replace the QR code'], 'Replace the QR code', 'QR code replaced'],
    'remove a PIN': [['Remove the PIN'], 'Remove the PIN', 'PIN removed'],
    're-date a change': [
      ['Change the date of the change of 05/04/2027', { 'New date': '03052027' }],
      'Save the date',
      'The change applies from',
    ],
    'cancel a change': [
      ['Cancel the change of 03/05/2027'],
      'Cancel the change',
      'Change cancelled',
    ],
    'activation code': [[`/employees/${bia.id}`], 'Make an activation code', company.code],
    leave: [
      [`/employees/${bia.id}`, 'Deactivate', { 'Last day of work': '02042027' }],
      'Deactivate',
      'Employed from',
    ],
    'undo leaving': [[`/employees/${bia.id}`, 'Reactivate'], 'Reactivate', /^Deactivate$/],
    'new vacation': [
      [
        '/vacations/edit',
        choose('Employee', 'Ana Lima'),
        { 'First day': '03052027', 'Last day': '12052027' },
      ],
      ...CREATED,
    ],
    'employee code': [
      ['/payroll/employees', /Ana Lima/, { 'Payroll code': '77' }],
      'Save',
      'Code 77',
    ],
    'invite an admin': [
      [
        '/company',
        'Invite an outsider',
        { 'Full name': 'Rita', 'E-mail': freshEmail(), CPF: '52998224725' },
      ],
      'Send the invite',
      /^Invited$/,
    ],
    'withdraw an invite': [[/^Withdraw/], 'Withdraw', 'Admins and accountants'],
    'make an API key': [
      ['/company', 'New key', { 'Name of the key': 'Folha' }],
      'Create the key',
      /^prumo_/,
    ],
  };
}
