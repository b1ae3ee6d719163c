import { chooseFile, seeing } from '../../e2e/support/steps';
import { SMALL_PDF } from '../../support/requests';

export async function closingForms({ company, me }) {
  const ana = await company.addUser({ name: 'Ana Lima' });
  for (const person of [ana, me]) await company.punch(person, '2027-03-31', '08:00 12:00');
  const why = { Reason: 'An exit is missing' };
  const closing = `/closing?month=2027-03&teamId=${company.team.id}`;
  const scan = chooseFile('scan.pdf', 'application/pdf', SMALL_PDF);
  return {
    'close one person': [
      [`/mirror/${ana.id}?month=2027-03`, 'Close this person'],
      'Close period',
      'Month closed for 1 person',
    ],
    'attach a signed copy': [
      ['Attach signed copy', scan, seeing('scan.pdf')],
      'Attach',
      'Signed copy attached',
    ],
    'reopen one person': [['Reopen this person', why], 'Reopen period', 'The month is open'],
    close: [[closing, 'Close the month'], 'Close period', 'Period closed'],
    remind: [[], 'Remind the rest', /reminders? sent/],
    sign: [['/mirror?month=2027-03', 'Sign closing'], 'Sign', 'Closing signed'],
    reopen: [[closing, 'Reopen', why], 'Reopen period', 'Period reopened'],
  };
}
