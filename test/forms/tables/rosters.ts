import { expect } from '../../e2e/support/fixtures';
import { choose, isGone } from '../../e2e/support/steps';
import { STANDARD_SHIFT } from '../../support/company';

export async function rosterForms({ server, company, me }) {
  const { admin, team } = company;
  const shiftId = (await company.addShift()).id;
  const ana = await company.addUser({ name: 'Ana Lima', shiftId });
  await admin.patch(`/employees/${me.id}`, { shiftId });
  await ana.client.post('/plan-requests', { kind: 'day_off', date: '2027-04-14' });
  await admin.post('/covers', { teamId: team.id, date: '2027-04-24', employeeId: me.id });
  const lateWeek = await company.addShift({ ...STANDARD_SHIFT, weekDays: [3, 4, 5] });
  await company.addUser({ name: 'Caio Prado', shiftId: lateWeek.id });
  const runJobs = () => server.runJobs();
  const isSolving = (page) =>
    expect(page.getByRole('progressbar', { name: 'Placing the days off' })).toBeVisible();
  return {
    needs: [['/roster?month=2027-05', 'People per day', { Mon: '1' }], 'Save', 'every day covered'],
    generate: [[], 'Generate', isSolving],
    publish: [[runJobs, 'Publish'], 'Publish', 'Roster published'],
    'approve a day off': [['/approvals'], /^Approve: Ana/, 'Request approved'],
    'accept a cover': [['/my-schedule'], 'Accept', 'Answer sent'],
    'ask for a day off': [
      ['Ask for a day off or swap', choose('Day(?! off)', 'Thu, 8 Apr')],
      'Send request',
      'Request sent',
    ],
    withdraw: [[], 'Withdraw', 'Request withdrawn'],
    'ask for cover': [
      [`/days/${ana.id}/2027-04-20`, 'Who can cover?'],
      'Ask: Caio Prado',
      'Awaiting answer',
    ],
    'read all notices': [['/notices'], 'Mark all as read', isGone('Mark all as read')],
  };
}
