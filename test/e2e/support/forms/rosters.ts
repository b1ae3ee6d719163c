import { choose } from './steps';

export async function rosterForms({ company, me }) {
  const { admin, team } = company;
  const shiftId = (await company.addShift()).id;
  const ana = await company.addUser({ name: 'Ana Lima', shiftId });
  await admin.patch(`/employees/${me.id}`, { shiftId });
  await ana.client.post('/plan-requests', { kind: 'day_off', date: '2027-04-14' });
  await admin.post('/covers', { teamId: team.id, date: '2027-04-24', employeeId: me.id });
  return {
    needs: [['/roster?month=2027-05', 'People per day', { Mon: '1' }], 'Save', 'every day covered'],
    publish: [['Publish'], 'Publish', 'Roster published'],
    'approve a day off': [['/approvals'], /^Approve: Ana/, 'Request approved'],
    'accept a cover': [['/my-schedule'], 'Accept', 'Answer sent'],
    'ask for a day off': [
      ['Ask for a day off or swap', choose('Day(?! off)', 'Thu, 8 Apr')],
      'Send request',
      'Request sent',
    ],
    withdraw: [[], 'Withdraw', 'Request withdrawn'],
  };
}
