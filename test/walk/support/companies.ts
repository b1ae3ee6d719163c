import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { postBankEntry } from '@prumo/core/contracts/hours/bank';
import { changePayrollSettings } from '@prumo/core/contracts/payroll/payroll';
import { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { agreementPresets } from '@prumo/core/rules/agreements/presets';
import { starterLayout } from '@prumo/core/rules/payroll/presets';
import { addDays, weekdayOf } from '@prumo/core/time/calendar';
import { sampleItemCodes } from '@prumo/dev/server/sample/chapters/payroll';
import { foundCompany, phonePunch, SITE, STANDARD_SHIFT } from '../../support/company';
import { absence, correction, dropWaitingJobs } from '../../support/requests';

const SURNAMES = ' Albuquerque de Vasconcelos Figueiredo Guimarães';

export const spaced = (start, length) => `${start.padEnd(length - 1, SURNAMES)}a`;

export const unbroken = (start, length) => start.padEnd(length, 'wolfeschlegelsteinhausen');

/** The account for a role. The founder is the admin who is no employee. */
async function accountFor(role, company, details = {}) {
  if (role === 'founder') return { email: company.adminEmail };
  if (role === 'accountant') return (await company.addOutsider(role)).credentials;
  if (role === 'manager') return company.addManager(company.team.id, details);
  return company.addUser({ ...details, role });
}

async function empty(server, role) {
  const { id, email } = await accountFor(role, await foundCompany(server));
  return { email, employeeId: id };
}

/** Each name is as long as its field allows. */
async function addRecords({ admin, team, addShift, addTeam, addTerminal }) {
  await admin.patch(`/teams/${team.id}`, { name: unbroken('Produção', 100) });
  await addTeam({ name: spaced('Expedição', 100) });
  await admin.post('/admin-invites', {
    name: unbroken('Otávio', 150),
    email: `${unbroken('otavio', 60)}@example.com`,
    cpf: generateCpf(),
  });
  const items = Object.entries(sampleItemCodes).map(([item, code]) => [item, { code, sent: true }]);
  await admin.call(changePayrollSettings, {
    body: { companyCode: '318', items: Object.fromEntries(items) },
  });
  const site = { siteLat: SITE.lat, siteLng: SITE.lng };
  const holiday = { date: '2027-03-19', name: spaced('São José', 100), scope: 'local' };
  const reason = {
    name: unbroken('Aniversário', 60),
    effect: 'excuse',
    limitDays: 1,
    payrollCode: '310',
  };
  const layout = { name: unbroken('Planilha', 60), definition: starterLayout };
  return {
    teamId: team.id,
    shiftId: (await addShift({ ...STANDARD_SHIFT, ...site, name: spaced('Comercial', 100) })).id,
    positionId: (await admin.post('/positions', { title: unbroken('Padeira', 100) })).id,
    agreementId: (
      await admin.post('/agreements', {
        name: spaced('Convenção', 100),
        ...agreementPresets.tiered.rules,
      })
    ).id,
    reasonId: (await admin.post('/reasons', reason)).id,
    holidayId: (await admin.post('/holidays', holiday)).id,
    clockId: (
      await admin.post('/clocks', { name: unbroken('Fábrica', 100), serial: '00004000010012345' })
    ).id,
    terminalId: (await addTerminal(unbroken('Portaria', 100))).id,
    layoutId: (await admin.call(payrollLayoutEndpoints.create, { body: layout })).id,
  };
}

/** On time, with overtime, late, with a punch missing, and into the night. */
const WEEK = [
  '08:00 12:00 13:00 17:00',
  '08:02 12:00 13:00 18:40',
  '08:35 12:00 13:00 17:00',
  '08:00 13:00 17:00',
  '07:58 12:00 12:30 17:00 19:00 23:10',
];

async function workMarch(company, person) {
  for (let date = '2027-03-01'; date <= '2027-04-02'; date = addDays(date, 1)) {
    const times = WEEK[weekdayOf(date) - 1];
    if (times && date !== '2027-03-15') await company.punch(person, date, times);
  }
}

async function addRequests({ admin }, { client }) {
  const text = unbroken('Esqueci', 500);
  const review = async (draft, body) =>
    admin.post(`/requests/${(await client.post('/requests', draft)).id}/review`, body);
  await review(correction('2027-03-04', '12:00'), { decision: 'approved' });
  await review(absence('2027-03-15'), { decision: 'rejected', comment: spaced('Falta o', 150) });
  await client.post('/requests', correction('2027-04-01', '12:00', { text }));
}

async function busy(server, role) {
  const company = await foundCompany(server, {
    name: spaced('Padaria', 150),
    address: unbroken('Rua', 200),
  });
  const { admin } = company;
  const records = await addRecords(company);
  const job = { shiftId: records.shiftId, positionId: records.positionId };
  const worker = await company.addUser({ ...job, name: unbroken('Ana', 150) });
  const leaver = await company.addEmployee({ ...job, name: spaced('Benedito', 150) });
  const visitor =
    role === 'employee'
      ? worker
      : await accountFor(role, company, { ...job, name: spaced('Marcos', 150) });

  await workMarch(company, worker);
  await company.punch(leaver, '2027-03-30', WEEK[1]);
  await addRequests(company, worker);
  await admin.call(postBankEntry, {
    params: worker,
    body: { origin: 'adjustment', minutes: 6090, reason: spaced('Treinamento', 150) },
  });
  await admin.patch(`/employees/${leaver.id}`, { active: false, terminatedOn: '2027-03-31' });
  const vacation = { employeeId: worker.id, start: '2027-05-03', end: '2027-05-22' };
  const vacationId = (await admin.post('/vacations', { ...vacation, status: 'planned' })).id;
  await worker.client.post('/vacations/requests', { start: '2027-05-27', end: '2027-05-30' });
  const offSite = phonePunch(server, { lat: SITE.lat + 0.02, address: spaced('Rua', 150) });
  const punchId = (await worker.client.post('/punches', offSite)).id;
  await dropWaitingJobs(server);
  return {
    ...records,
    email: visitor.email,
    employeeId: worker.id,
    leaverId: leaver.id,
    vacationId,
    punchId,
  };
}

/** Each builds a company, and answers the visitor's e-mail and the ids that addresses need. */
export const companies = { empty, busy };
