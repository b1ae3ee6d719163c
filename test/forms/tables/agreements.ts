import { button, expect } from '../../e2e/support/fixtures';
import { choose } from '../../e2e/support/steps';

const isAsked = (page) => expect(button(page, 'Confirm')).toBeVisible();

/** The question closes when it is answered, so the second try is the form's own button. */
const confirmOrSave = (page) => button(page, /^(Confirm|Save)$/).last();

export async function agreementForms({ company }) {
  const shiftId = (await company.addShift()).id;
  const ana = await company.addEmployee({ name: 'Ana Lima', shiftId });
  await company.punch(ana, '2027-03-31', '08:00 12:00 13:00 18:00');
  await company.punch(ana, '2027-04-01', '08:00 12:00 13:00 17:00 23:00 04:30');
  const { id } = await company.admin.post('/agreements', { name: 'Guards' });
  await company.admin.post('/agreements', { name: 'Drivers', bankEnabled: false });
  return {
    'new agreement': [
      ['/agreements/edit', { 'Agreement name': 'Bakers' }],
      'Save',
      'Record created',
    ],
    'change an agreement': [
      [`/agreements/edit/${id}`, 'Add a band', { Premium: '60' }],
      'Save',
      'Changes saved',
    ],
    'deactivate it': [[`/agreements/edit/${id}`, 'Deactivate'], 'Deactivate', 'Record deactivated'],
    settle: [['/bank-settlement', 'All credit', 'Settle'], 'Confirm', 'Bank settled: 1 person'],
    'undo a settlement': [['Undo', { Reason: 'A slip' }], 'Undo', 'Settlement undone'],
    'move a punch': [
      [`/days/${ana.id}/2027-04-02`, 'Move a punch', { Reason: 'A call-out' }],
      'Move',
      'Punch moved',
    ],
    'confirm an effect': [
      [
        `/employees/edit/${ana.id}`,
        choose('Agreement', 'Drivers'),
        { 'Change applies from': '31032027' },
        'Save',
        isAsked,
      ],
      confirmOrSave,
      'Changes saved',
    ],
  };
}
