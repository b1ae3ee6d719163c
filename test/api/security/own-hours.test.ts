import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { expect, test } from 'vitest';
import { foundCompany, STANDARD_SHIFT } from '../../support/company';
import { absence } from '../../support/requests';
import { csvOf, importInto } from '../../support/staff-sheets';
import { useServer } from '../../support/use-server';

const server = await useServer();

/** The founder is on the staff with no e-mail, so the employment is not linked to their account. */
async function foundWithFounderOnStaff() {
  const cpf = generateCpf();
  const company = await foundCompany(server, { adminCpf: cpf });
  const shiftId = (await company.addShift()).id;
  return { company, self: await company.addEmployee({ cpf, shiftId, trackedFrom: '2027-03-01' }) };
}

const { company, self } = await foundWithFounderOnStaff();
const { admin } = company;
const otherAdmin = await company.addUser({ role: 'admin' });
const shorter = await company.addShift({ ...STANDARD_SHIFT, end: '14:00' });
const own = `/employees/${self.id}`;
const inThePast = { shiftId: shorter.id, effectiveFrom: '2027-03-01' };

test.each([
  ['giving their past another shift', () => admin.patch(own, inThePast)],
  ['a move in bulk', () => admin.post('/employees/move', { employeeIds: [self.id], ...inThePast })],
  ['starting their tracking later', () => admin.patch(own, { trackedFrom: '2027-04-01' })],
  ['a later hiring date', () => admin.patch(own, { hiredOn: '2027-04-01' })],
  [
    'a bank entry',
    () => admin.post(`${own}/bank`, { origin: 'adjustment', minutes: 600, reason: 'For me.' }),
  ],
])('one of two admins cannot change their own hours by %s', async (_, change) => {
  await expect(change()).rejects.toMatchObject({ code: 'own_hours' });
});

test.each([
  ['shift', shorter.name],
  ['trackedFrom', '01/04/2027'],
  ['openingBalance', '10:00'],
])('an import refuses their own %s in its row', async (field, value) => {
  const file = csvOf([
    ['CPF', field],
    [self.cpf, value],
  ]);
  const { rows } = await importInto(company, file, { effectiveFrom: '2027-03-01' });
  expect(rows).toMatchObject([
    { problems: [{ field, message: expect.stringContaining('own hours') }] },
  ]);
});

test('their request waits for the other admin', async () => {
  const { id } = await admin.post('/requests', { ...absence('2027-03-12'), employeeId: self.id });
  await expect(
    admin.post(`/requests/${id}/review`, { decision: 'approved' }),
  ).rejects.toMatchObject({ code: 'own_hours' });
  expect((await admin.get('/requests/queue')).items).toEqual([]);
  expect((await otherAdmin.client.get('/requests/queue')).items).toMatchObject([{ id }]);
});

test('they can still take another shift from today on', async () => {
  expect(await admin.patch(own, { shiftId: shorter.id })).toMatchObject({ shiftId: shorter.id });
});

test('an only admin can, and the log says so', async () => {
  const small = await foundWithFounderOnStaff();
  await small.company.admin.patch(`/employees/${small.self.id}`, { trackedFrom: '2027-04-01' });
  expect((await small.company.admin.get('/change-log?ownHours=true')).items).toMatchObject([
    { changes: { trackedFrom: { to: '2027-04-01' } } },
  ]);
});
