export async function vacationForms({ company }) {
  const ana = await company.addUser({ name: 'Ana Lima' });
  await ana.client.post('/vacations/requests', { start: '2027-06-07', end: '2027-06-26' });
  return {
    'opening figure': [
      [`/vacations/of/${ana.id}`, 'Enter opening figure', { 'Days to take': '30' }],
      'Save',
      '30 days to book',
    ],
    'approve a vacation': [['/approvals'], /^Approve: Ana/, 'Request approved'],
    'ask for a vacation': [
      ['/my-vacations/new', { 'First day': '07062027', 'Last day': '26062027' }],
      'Send request',
      'Vacation request sent',
    ],
    'withdraw it': [['Cancel request'], 'Cancel request', 'Request cancelled'],
  };
}
