import { routes } from '@prumo/backend/controllers/index';
import { urlOf } from '@prumo/core/contracts/endpoint';
import { expect, test } from 'vitest';
import { freshEmail } from '../../support/company';
import { pagesOf, unzip } from '../../support/documents';
import {
  absence,
  correction,
  dropWaitingJobs,
  foundTeam,
  NIGHT_SHIFT,
} from '../../support/requests';
import { useServer } from '../../support/use-server';

// Each text is a marked word, which is then looked for in everything that each reader can fetch.

const server = await useServer();
const { company, admin, ana, marcos, ask, approve, close } = await foundTeam(server);
const colleague = await company.addUser({ shiftId: (await company.addShift(NIGHT_SHIFT)).id });
const unlinked = await company.addEmployee({ email: freshEmail() });
const date = '2027-03-02';

const marked = (name) => `Segredo${name} da Ana.`;
const reject = ({ id }) =>
  marcos.client.post(`/requests/${id}/review`, {
    decision: 'rejected',
    comment: marked('comment'),
  });

const terminal = await company.addTerminal();
const stray = {
  id: crypto.randomUUID(),
  at: `${date}T20:00:00-03:00`,
  method: 'qr',
  employeeId: ana.id,
};
await company.punch(ana, date, '08:00 13:00 17:00');
await company.punch(colleague, date, '08:00 12:00 13:00 17:00');
await terminal.client.post('/punches', stray);
await dropWaitingJobs(server);

await approve(await ask(correction(date, '12:00', { text: marked('correction') })));
await reject(await ask(absence(date, '', { text: marked('request') })));
await reject(await admin.post('/requests', absence(date, '', { employeeId: unlinked.id })));
await admin.post(`/punches/${stray.id}/annul`, { reason: marked('annulment') });
await admin.post(`/employees/${ana.id}/bank`, {
  origin: 'adjustment',
  minutes: 30,
  date,
  reason: marked('bank'),
});
await admin.post('/bank/settlements', {
  month: '2027-03',
  pay: 'all',
  debts: 'forgive',
  employeeIds: [ana.id],
  reason: marked('settlement'),
});
await admin.request('PUT', `/employees/${ana.id}/plans/2027-03-03`, {
  times: null,
  reason: marked('rewrite'),
});
server.setTime('2027-03-01 10:00');
await admin.request('PUT', `/employees/${ana.id}/plans/${date}`, {
  times: { start: '08:00', end: '17:00' },
  reason: marked('plan'),
});
await admin.post('/swaps', {
  employeeId: ana.id,
  otherEmployeeId: colleague.id,
  date,
  reason: marked('swap'),
});
server.setTime('2027-04-05 10:00');
const vacation = await ana.client.post('/vacations/requests', {
  start: '2027-06-07',
  end: '2027-06-26',
});
await admin.post(`/vacations/${vacation.id}/review`, {
  decision: 'rejected',
  comment: marked('vacation'),
});
const { id: periodId } = await close();
await colleague.client.post(`/periods/${periodId}/sign`, {});
await admin.post(`/periods/${periodId}/reopen`, {
  reason: marked('reopening'),
  employeeIds: [ana.id, colleague.id],
});
await close();
await ana.client.post(`/periods/${periodId}/sign`, { objection: marked('objection') });
await server.runJobs();
const accountant = await company.addOutsider('accountant');

async function textOf(bytes) {
  const start = bytes.toString('latin1', 0, 4);
  if (start === '%PDF') return (await pagesOf(bytes)).join();
  if (!start.startsWith('PK')) return bytes.toString();
  return (await Promise.all(Object.values(unzip(bytes)).map(textOf))).join();
}

const marksIn = (text) =>
  [...new Set([...text.matchAll(/Segredo([a-z]+)/gi)].map(([, name]) => name))].sort();

async function readAllAs(client, id, isWanted = Boolean) {
  const params = { id, date, kind: 'absences', layout: 'csv' };
  const query = { date, month: '2027-03', from: '2027-03-01', to: '2027-03-31', format: 'xlsx' };
  const texts = [];
  for (const { endpoint } of routes.filter(
    ({ endpoint }) => endpoint.method === 'GET' && isWanted(endpoint),
  )) {
    const { status, bytes } = await client.attempt('GET', urlOf(endpoint, { params, query }));
    if (status === 200) texts.push(await textOf(bytes));
  }
  expect(texts.length).toBeGreaterThan(3);
  return marksIn(texts.join());
}

const OF_THE_PERSON =
  'annulment bank comment correction objection plan request rewrite settlement swap vacation'.split(
    ' ',
  );

test('the person and their manager read all but the reason for reopening, which admins read', async () => {
  expect(await readAllAs(ana.client, ana.id)).toEqual(OF_THE_PERSON);
  expect(await readAllAs(marcos.client, ana.id)).toEqual(OF_THE_PERSON);
  expect(marksIn(JSON.stringify(await admin.get('/change-log')))).toContain('reopening');
});

test('a colleague reads none, not even that of their swap, and nor does a terminal', async () => {
  expect(await readAllAs(colleague.client, colleague.id)).toEqual([]);
  expect(await readAllAs(terminal.client, ana.id)).toEqual([]);
  expect(marksIn(JSON.stringify(await terminal.client.post('/punches', stray)))).toEqual([]);
});

test('an accountant reads none, in any answer or file, and nor does a key with that role', async () => {
  expect(await readAllAs(accountant, ana.id)).toEqual([]);
  const { client } = await company.addKey('accountant');
  const lists = ['punches', 'periods'].map((list) =>
    client.get(`/${list}?month=2027-03&employeeId=${ana.id}`),
  );
  expect(marksIn(JSON.stringify(await Promise.all(lists)))).toEqual([]);
});

test('files for the inspector and for payroll hold only what the mirror prints', async () => {
  const leavesCompany = ({ download, path }) => download && !path.endsWith('/data');
  expect(await readAllAs(admin, ana.id, leavesCompany)).toEqual(['objection', 'rewrite']);
});

test('mail holds only a reviewer’s comment, and only to the person’s own account', async () => {
  const mailedTo = ({ email }) =>
    marksIn(
      server.inbox
        .mailTo(email)
        .map(({ html }) => html)
        .join(),
    );
  expect(mailedTo(ana)).toEqual(['comment', 'vacation']);
  expect(server.inbox.mailTo(unlinked.email)).not.toEqual([]);
  expect([unlinked, colleague, marcos].flatMap(mailedTo)).toEqual([]);
});
