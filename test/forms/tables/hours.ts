import { phonePunch, STANDARD_SHIFT } from '../../support/company';
import { absence } from '../../support/requests';
import { choose } from '../../e2e/support/steps';

export async function hoursForms({ server, company, me }) {
  const shiftId = (await company.addShift()).id;
  const ana = await company.addUser({ name: 'Ana Lima', shiftId });
  await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 17:00');
  for (const date of ['2027-04-06', '2027-04-07'])
    await ana.client.post('/requests', absence(date));
  const leave = await ana.client.post(
    '/requests',
    absence('2027-05-03', '', { endDate: '2027-05-14' }),
  );
  await company.admin.post(`/requests/${leave.id}/review`, { decision: 'approved' });
  await me.client.post('/requests', absence('2027-04-08'));
  await company.addEmployee({
    name: 'Rui Prado',
    shiftId: (await company.addShift({ ...STANDARD_SHIFT, start: '09:00' })).id,
  });
  const drifted = await ana.client.post(
    '/punches',
    phonePunch(server, { at: '2027-04-01T08:00:00-03:00' }),
  );
  const own = await me.client.post('/punches', phonePunch(server));
  const why = 'Agreed with her last week';
  return {
    approve: [['/approvals'], /^Approve: Ana.*06\/04/, 'Request approved'],
    reject: [[/^Reject: Ana.*07\/04/, { Comment: why }], 'Reject', 'Request rejected'],
    'take back': [
      [`/days/${ana.id}/2027-04-06`, 'Take back approval', { Comment: why }],
      'Take back approval',
      'Approval taken back',
    ],
    'end a leave': [
      [`/days/${ana.id}/2027-05-03`, 'End early', { 'New last day': '05052027' }],
      'End leave',
      'Last day changed',
    ],
    'cancel a request': [['/requests', 'Cancel request'], 'Cancel request', 'Request cancelled'],
    annul: [
      [`/days/${ana.id}/2027-04-02`, 'Review the punch of 08:00', 'Annul', { Reason: why }],
      'Annul',
      // The dialog stays with the punch that was annulled, though its row has moved.
      'Why it was annulled',
    ],
    'change a day': [
      ['Close', 'Change the planned hours', { End: '1800', Reason: why }],
      'Save',
      'Plan changed',
    ],
    'restore a day': [
      ['Change the planned hours'],
      'Go back to the shift',
      'follows the schedule again',
    ],
    'swap a day': [
      ['Change the planned hours', 'Swap', choose('Swap with', 'Rui Prado'), { Reason: why }],
      'Save',
      'Day swapped',
    ],
    'accept a punch': [[`/events?punchId=${drifted.id}`], 'Accept the punch', 'See the day'],
    'mail a receipt': [[`/receipts/${own.id}`], 'Send by e-mail', 'on its way'],
    'bank entry': [[`/bank/${ana.id}/new`, { Hours: '2', Reason: why }], 'Post', 'Entry posted'],
  };
}
