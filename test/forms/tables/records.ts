import { freshEmail } from '../../support/company';
import { csvOf } from '../../support/staff-sheets';
import { choose, chooseFile, isGone, tick } from '../../e2e/support/steps';

const CREATED = ['Save', 'Record created'];
const SAVED = ['Save', 'Changes saved'];

export async function setupForms({ company }) {
  const terminal = await company.addTerminal();
  return {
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
    'stop waiting for a device': [['Mark as settled'], 'Stop waiting', isGone('may hold punches')],
    parameters: [['/parameters', { 'Closing day': '20' }], ...SAVED],
    'company details': [
      ['/company', 'Edit the company’s details', { 'Legal name': 'Padaria Nova' }],
      ...SAVED,
    ],
    'payroll codes': [['/payroll/codes', { 'Company’s payroll code': '9' }], ...SAVED],
    'new layout': [['/payroll/layouts/edit', { 'Layout name': 'Mine' }], ...CREATED],
  };
}

export async function peopleForms({ company }) {
  const ana = await company.addEmployee({ name: 'Ana Lima', email: freshEmail(), pin: '0042' });
  await company.addEmployee({ name: 'Bia Reis' });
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
  };
}

export async function employmentForms({ company }) {
  await company.addEmployee({ name: 'Ana Lima' });
  const bia = await company.addEmployee({ name: 'Bia Reis' });
  return {
    'activation code': [[`/employees/${bia.id}`], 'Make an activation code', company.code],
    leave: [
      ['Close', 'Deactivate', { 'Last day of work': '02042027' }],
      'Deactivate',
      'Employed from',
    ],
    'correct the last day': [
      [`/employees/${bia.id}`, 'Correct the last day', { 'Last day of work': '01042027' }],
      'Save',
      'Last day corrected',
    ],
    'undo leaving': [['Reactivate'], 'Reactivate', /^Deactivate$/],
    'edit an employee': [
      [`/employees/edit/${bia.id}`, { 'Full name': 'Bia Reis Lopes' }],
      ...SAVED,
    ],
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
  };
}
