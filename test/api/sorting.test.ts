import { expect, test } from 'vitest';
import { foundCompany, STANDARD_SHIFT } from '../support/company';
import { useServer } from '../support/use-server';

const server = await useServer();
const { admin, addEmployee, addShift, addTeam, addTerminal } = await foundCompany(server);

const optics = await addTeam({ name: 'Ótica' });
const baker = await admin.post('/positions', { title: 'Padeira' });
const butcher = await admin.post('/positions', { title: 'Açougueiro' });
const office = await addShift({ ...STANDARD_SHIFT, name: 'Comercial' });
await addShift({ ...STANDARD_SHIFT, name: 'Matinal', start: '07:00', end: '16:00' });
const alvaro = await addEmployee({
  name: 'Álvaro',
  registration: '100',
  hiredOn: '2021-05-03',
  positionId: baker.id,
  shiftId: office.id,
});
const bia = await addEmployee({ name: 'Bia', registration: '9', hiredOn: '2024-02-01' });
await addEmployee({
  name: 'Caio',
  registration: '20',
  hiredOn: '2019-08-01',
  teamId: optics.id,
  positionId: butcher.id,
});
await addEmployee({ name: 'Dora', registration: '3', hiredOn: '2021-05-03', positionId: baker.id });

const book = ({ id }, start, end, status) =>
  admin.post('/vacations', { employeeId: id, start, end, status });
await book(alvaro, '2027-08-02', '2027-08-10', 'planned');
await book(bia, '2027-07-05', '2027-07-24', 'approved');
await admin.post('/holidays', { date: '2031-03-19', name: 'São José', scope: 'local' });
await admin.post('/holidays', { date: '2031-12-25', name: 'Natal', scope: 'national' });
await addTerminal('Portaria');
await admin.post('/terminals', { name: 'Refeitório' });

/** One to a page, so that every step goes through a cursor. */
async function namesIn(address, cursor = '') {
  const { items, nextCursor } = await admin.get(`${address}&limit=1&cursor=${cursor}`);
  const names = items.map((item) => item.name ?? item.title ?? item.employeeName);
  return nextCursor ? [...names, ...(await namesIn(address, nextCursor))] : names;
}

test.each([
  ['/employees?sort=name', 'Álvaro, Bia, Caio, Dora'],
  ['/employees?sort=registration', 'Dora, Bia, Caio, Álvaro'],
  ['/employees?sort=team', 'Caio, Álvaro, Bia, Dora'],
  ['/employees?sort=position', 'Bia, Caio, Álvaro, Dora'],
  ['/employees?sort=shift', 'Bia, Caio, Dora, Álvaro'],
  ['/employees?sort=hiredOn', 'Caio, Álvaro, Dora, Bia'],
  ['/teams?sort=headcount', 'Ótica, Produção'],
  ['/positions?sort=headcount', 'Açougueiro, Padeira'],
  ['/shifts?sort=start', 'Matinal, Comercial'],
  ['/shifts?sort=headcount', 'Matinal, Comercial'],
  ['/holidays?year=2031&sort=date', 'São José, Natal'],
  ['/holidays?year=2031&sort=name', 'Natal, São José'],
  ['/holidays?year=2031&sort=scope', 'São José, Natal'],
  ['/vacations?sort=name', 'Álvaro, Bia'],
  ['/vacations?sort=start', 'Bia, Álvaro'],
  ['/vacations?sort=end', 'Bia, Álvaro'],
  ['/vacations?sort=days', 'Álvaro, Bia'],
  ['/vacations?sort=status', 'Bia, Álvaro'],
  ['/terminals?sort=lastSeenAt', 'Refeitório, Portaria'],
  ['/terminals?sort=queueLength', 'Portaria, Refeitório'],
])('%s orders all its pages, either way', async (address, order) => {
  const names = order.split(', ');
  expect(await namesIn(address)).toEqual(names);
  expect(await namesIn(`${address}&descending=true`)).toEqual(names.toReversed());
});

test('an unknown column, and a cursor of another order, are refused', async () => {
  const cursorOf = async (sort) => (await admin.get(`/employees?limit=1&sort=${sort}`)).nextCursor;
  for (const query of [
    'sort=pinHash',
    `sort=team&cursor=${await cursorOf('name')}`,
    `sort=hiredOn&cursor=${await cursorOf('team')}`,
  ])
    await expect(admin.get(`/employees?${query}`)).rejects.toMatchObject({ status: 400 });
});
