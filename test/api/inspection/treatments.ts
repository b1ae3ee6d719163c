import { randomUUID } from 'node:crypto';

export const MARCH = 'from=2027-03-01&to=2027-03-31';

/** The admin files a request for someone and approves it. By default it is a correction. */
export async function approve({ admin }, employee, request) {
  const { id, status } = await admin.post('/requests', {
    id: randomUUID(),
    employeeId: employee.id,
    type: 'correction',
    reasonCode: 'forgot_punch',
    text: 'Esqueci de marcar',
    ...request,
  });
  if (status === 'pending') await admin.post(`/requests/${id}/review`, { decision: 'approved' });
}

export async function closeMarch({ admin, team }) {
  const { items } = await admin.get(`/periods?month=2027-03&teamId=${team.id}`);
  return admin.post(`/periods/${items[0].id}/close`, { acknowledged: true });
}

/** A terminal's punch, made at `at` and received at the server's present time. */
export async function sendLate(company, employee, at) {
  const { client } = await company.addTerminal();
  return client.post('/punches', { id: randomUUID(), at, method: 'qr', employeeId: employee.id });
}
