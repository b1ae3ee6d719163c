import { randomUUID } from 'node:crypto';
import { carryTransferredBanks } from '@prumo/backend/services/branches/jobs';
import { presets } from '@prumo/core/rules/payroll/presets';
import { ApiClient } from '@prumo/dev/server/api-client';
import { describe, expect, test } from 'vitest';
import { openBranch } from '../../support/branches';
import {
  foundCompany,
  freshEmail,
  PASSWORD,
  phonePunch,
  STANDARD_SHIFT,
} from '../../support/company';
import { download, pagesOf } from '../../support/documents';
import { absence } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

/** Ana has an hour that is due, two hours at 100%, and half an hour from 31 March. */
async function twoBranches() {
  const company = await foundCompany(server, { nickname: 'Matriz' });
  const { admin } = company;
  const { id: shiftId } = await company.addShift({ ...STANDARD_SHIFT, weekDays: [3] });
  const { id: positionId } = await admin.post('/positions', { title: 'Padeira' });
  const ana = await company.addUser({ shiftId, positionId, trackedFrom: '2027-03-31' });
  const post = (entry) =>
    admin.post(`/employees/${ana.id}/bank`, {
      origin: 'opening',
      date: '2027-03-01',
      reason: 'From the old system',
      ...entry,
    });
  await post({ minutes: 60, expiresOn: '2027-03-15' });
  await post({ minutes: 120, overtimeClass: 100, expiresOn: '2027-05-10' });
  await company.punch(ana, '2027-03-31', '08:00 12:00 13:00 17:30');

  const branch = await openBranch(company, { nickname: 'Campinas' });
  const order = { companyId: branch.id, teamId: branch.team.id, date: '2027-04-01' };
  const transfer = (change, query = '') =>
    admin.post(`/employees/${ana.id}/transfer${query}`, { ...order, ...change });
  const bankHere = () => admin.get(`/employees/${ana.id}/bank`);
  const bankThere = ({ id }) => branch.admin.get(`/employees/${id}/bank`);
  return { company, admin, ana, branch, order, post, transfer, bankHere, bankThere };
}

const WHOLE_BANK = { balanceMin: 210, dueMin: 60, nextExpiryOn: '2027-05-10' };
const NO_BANK = { balanceMin: 0, dueMin: 0, payableMin: 0, debtMin: 0 };

async function closeMarch(admin) {
  for (const { id } of (await admin.get('/periods?month=2027-03')).items)
    await admin.post(`/periods/${id}/close`, { acknowledged: true });
}

async function profileAfterSignIn(credentials) {
  const tokens = await new ApiClient(server.origin).post('/auth/login', {
    ...credentials,
    password: PASSWORD,
  });
  return new ApiClient(server.origin, tokens).get('/me');
}

describe('a transfer', () => {
  test('takes the hiring date, login, vacations and bank, and leaves nothing to pay', async () => {
    const { admin, ana, branch, transfer, bankHere, bankThere } = await twoBranches();
    await admin.post('/vacations', {
      employeeId: ana.id,
      start: '2027-02-01',
      end: '2027-02-14',
      status: 'approved',
    });
    await admin.post('/vacations', {
      employeeId: ana.id,
      start: '2027-07-05',
      end: '2027-07-14',
      status: 'approved',
    });
    const { years } = await admin.get(`/employees/${ana.id}/vacation-balance`);

    const preview = await transfer({}, '?dryRun=true');
    expect(preview.bank).toMatchObject(WHOLE_BANK);
    expect(
      Object.fromEntries(preview.effect.people.map((one) => [one.employeeId, one.bankMin])),
    ).toEqual({ [ana.id]: -210, [preview.id]: 210 });
    expect((await branch.admin.get('/employees')).items).toEqual([]);

    const there = await transfer();
    expect(there).toMatchObject({
      companyId: branch.id,
      hiredOn: ana.hiredOn,
      registration: ana.registration,
      positionTitle: 'Padeira',
    });
    expect(await admin.get(`/employees/${ana.id}`)).toMatchObject({
      terminatedOn: '2027-03-31',
      transferredTo: { name: 'Campinas' },
    });
    expect(await bankHere()).toMatchObject(NO_BANK);
    expect(await bankThere(there)).toMatchObject(WHOLE_BANK);
    const [{ totals }] = (await admin.get('/payroll/totals?month=2027-03')).people;
    expect(Object.values(totals).filter(Boolean)).toEqual([]);
    expect((await branch.admin.get(`/employees/${there.id}/vacation-balance`)).years).toEqual(
      years,
    );
    expect((await profileAfterSignIn({ email: ana.email })).membership).toMatchObject({
      employeeId: there.id,
    });
    expect((await ana.client.get('/me/companies')).companies).toMatchObject([{ id: branch.id }]);
    for (const client of [admin, branch.admin])
      expect(await client.get('/reports/audit')).toMatchObject({ intact: true });

    const coverOf = async (client, { id }) =>
      (await pagesOf((await download(client, `/employees/${id}/dossier`)).bytes))[0];
    expect(await coverOf(admin, ana)).toContain('Transferência para outra filial 01/04/2027');
    expect(await coverOf(branch.admin, there)).toContain(
      'Transferência de outra filial 01/04/2027',
    );

    server.setTime('2027-05-10 10:00');
    expect((await bankThere(there)).due).toEqual([
      { percent: 50, minutes: 60 },
      { percent: 100, minutes: 120 },
    ]);
  });

  test('splits a leave between the branches, so that none of it is an absence or paid twice', async () => {
    const company = await foundCompany(server);
    const { admin } = company;
    const reason = await admin.post('/reasons', {
      name: 'Curso',
      effect: 'excuse',
      payrollCode: '77',
    });
    const { id: shiftId } = await company.addShift(STANDARD_SHIFT);
    const ana = await company.addEmployee({ shiftId, startingWeek: 2, trackedFrom: '2027-03-22' });
    await admin.post('/requests', {
      id: randomUUID(),
      employeeId: ana.id,
      type: 'absence',
      date: '2027-03-22',
      endDate: '2027-03-31',
      reasonCode: reason.id,
      text: 'Curso de panificação',
      approve: true,
    });
    const branch = await openBranch(company, {
      copyFrom: { companyId: company.id, payroll: true },
    });
    const there = await admin.post(`/employees/${ana.id}/transfer`, {
      companyId: branch.id,
      teamId: branch.team.id,
      shiftId: (await branch.admin.get('/shifts')).items[0].id,
      date: '2027-03-29',
    });

    expect(there).toMatchObject({ startingWeek: 2, trackedFrom: '2027-03-29' });
    const { days } = await branch.admin.get(`/employees/${there.id}/mirror?month=2027-03`);
    expect(days.slice(-3)).toMatchObject(Array(3).fill({ absent: false, excusedMin: 480 }));
    const leavesOf = async (client) => (await client.get('/payroll/totals?month=2027-03')).leaves;
    expect(await leavesOf(admin)).toMatchObject([{ to: '2027-03-28', days: 7, payrollCode: '77' }]);
    expect(await leavesOf(branch.admin)).toMatchObject([
      { from: '2027-03-29', days: 3, payrollCode: '77' },
    ]);
  });

  test('puts the person on one branch’s roster at a time', async () => {
    const { company, admin, ana, branch, transfer } = await twoBranches();
    const shift = await branch.admin.post('/shifts', {
      ...STANDARD_SHIFT,
      name: 'Quartas',
      weekDays: [3],
    });
    const workdaysAt = async ({ admin: client, team }) =>
      (await client.get(`/rosters/${team.id}/2027-05`)).people.flatMap(({ days }) =>
        days.filter(({ kind }) => kind === 'work').map(({ date }) => date.slice(-2)),
      );
    await transfer({ date: '2027-05-17', shiftId: shift.id });
    expect(await workdaysAt(company)).toEqual(['05', '12']);
    expect(await workdaysAt(branch)).toEqual(['19', '26']);
    await admin.post(`/employees/${ana.id}/transfer/cancel`, {});
    expect(await workdaysAt(branch)).toEqual([]);
  });

  test('back to the first branch brings the bank, under a number of its own', async () => {
    const { company, admin, ana, branch, transfer, bankThere } = await twoBranches();
    const there = await transfer();
    const back = await branch.admin.post(`/employees/${there.id}/transfer`, {
      companyId: company.id,
      teamId: company.team.id,
      date: '2027-04-05',
    });
    expect(back.registration).toBe(`${ana.registration}-2`);
    expect(await admin.get(`/employees/${back.id}/bank`)).toMatchObject(WHOLE_BANK);
    expect(await bankThere(there)).toMatchObject(NO_BANK);
    expect((await profileAfterSignIn({ email: ana.email })).membership.employeeId).toBe(back.id);
  });

  test('can be recorded after both branches have closed the month before it', async () => {
    const { admin, branch, transfer, bankHere, bankThere } = await twoBranches();
    await branch.addEmployee();
    for (const client of [admin, branch.admin]) await closeMarch(client);
    expect(await bankThere(await transfer())).toMatchObject(WHOLE_BANK);
    expect(await bankHere()).toMatchObject(NO_BANK);
  });

  test('moves due hours once, even if the month before it is reopened and corrected', async () => {
    const { admin, branch, post, transfer, bankHere, bankThere } = await twoBranches();
    await closeMarch(admin);
    const there = await transfer();
    const [march] = (await admin.get('/periods?month=2027-03')).items;
    await admin.post(`/periods/${march.id}/reopen`, { reason: 'An entry is missing' });
    await expect(post({ origin: 'payout', minutes: 60, date: '2027-03-31' })).rejects.toMatchObject(
      {
        code: 'payout_out_of_order',
      },
    );
    const payout = { origin: 'payout', minutes: 10, date: '2027-04-01', reason: 'On arrival' };
    await branch.admin.post(`/employees/${there.id}/bank`, payout);
    await post({ origin: 'adjustment', minutes: 15 });
    await carryTransferredBanks.run(server.context);
    expect(await bankHere()).toMatchObject(NO_BANK);
    expect(await bankThere(there)).toMatchObject({ balanceMin: 215, dueMin: 50, debtMin: 0 });
  });

  test('leaves no trace there of a correction at the origin that is taken back', async () => {
    const { admin, transfer, bankThere } = await twoBranches();
    const there = await transfer();
    const { expiries } = await bankThere(there);
    const slip = await admin.post('/holidays', {
      name: 'Slip',
      date: '2027-03-31',
      scope: 'local',
    });
    await carryTransferredBanks.run(server.context);
    expect(await bankThere(there)).toMatchObject({ balanceMin: 690 });
    await admin.patch(`/holidays/${slip.id}`, { active: false });
    await carryTransferredBanks.run(server.context);
    expect(await bankThere(there)).toMatchObject({ ...WHOLE_BANK, debtMin: 0, expiries });
  });

  test('that a closed month holds is undone by moving the hours back', async () => {
    const { admin, ana, transfer, bankHere, bankThere } = await twoBranches();
    const there = await transfer();
    await closeMarch(admin);
    await admin.post(`/employees/${ana.id}/transfer/cancel`, {});
    expect(await bankHere()).toMatchObject(WHOLE_BANK);
    expect(await bankThere(there)).toMatchObject(NO_BANK);
  });

  test('makes nobody a leaver, nor an employee there before its date or once undone', async () => {
    const { admin, ana, branch, transfer } = await twoBranches();
    const there = await transfer({ date: '2027-05-03' });
    expect((await admin.get('/employees?leftSince=2027-03-01')).items).toEqual([]);
    expect((await branch.admin.get('/payroll/totals?month=2027-04')).people).toEqual([]);
    const date = '2027-04-02';
    for (const send of [
      () => branch.admin.post('/requests', absence(date, '', { employeeId: there.id })),
      () => branch.admin.post('/vacations', { employeeId: there.id, start: date, end: date }),
      () => branch.admin.patch(`/employees/${there.id}`, { active: false, terminatedOn: date }),
    ])
      await expect(send()).rejects.toMatchObject({ code: 'before_arrival' });

    await admin.post(`/employees/${ana.id}/transfer/cancel`, {});
    expect((await branch.admin.get('/employees')).items).toEqual([]);
    expect(await branch.admin.get(`/teams/${branch.team.id}`)).toMatchObject({ headcount: 0 });
  });

  test('that is scheduled moves the bank on its day, and later corrections follow it', async () => {
    const { company, admin, ana, post, transfer, bankHere, bankThere } = await twoBranches();
    const there = await transfer({ date: '2027-04-07' });
    await carryTransferredBanks.run(server.context);
    expect(await bankHere()).toMatchObject(WHOLE_BANK);
    expect((await profileAfterSignIn({ email: ana.email })).membership.companyId).toBe(company.id);

    server.setTime('2027-04-07 00:10');
    expect((await admin.get('/bank/standings?month=2027-04')).people).toMatchObject([
      { hasLeft: false },
    ]);
    await carryTransferredBanks.run(server.context);
    expect(await bankThere(there)).toMatchObject(WHOLE_BANK);
    await post({ origin: 'adjustment', minutes: -20, date: '2027-04-02' });
    for (let run = 0; run < 2; run++) await carryTransferredBanks.run(server.context);
    expect(await bankHere()).toMatchObject(NO_BANK);
    expect(await bankThere(there)).toMatchObject({ balanceMin: 190, dueMin: 60 });
  });

  test('can be undone, and made again, until the person punches there', async () => {
    const { admin, ana, branch, transfer, bankHere, bankThere } = await twoBranches();
    const undo = () => admin.post(`/employees/${ana.id}/transfer/cancel`, {});
    const mistaken = await transfer();
    await expect(admin.patch(`/employees/${ana.id}`, { active: true })).rejects.toMatchObject({
      code: 'employee_transferred',
    });
    await expect(transfer()).rejects.toMatchObject({ code: 'transfer_of_leaver' });
    expect(await undo()).toMatchObject({ active: true, transferredTo: null });
    expect(await bankHere()).toMatchObject(WHOLE_BANK);
    expect(await bankThere(mistaken)).toMatchObject(NO_BANK);
    expect((await ana.client.get('/me')).companies).toHaveLength(1);

    expect(await bankThere(await transfer({ date: '2027-04-05' }))).toMatchObject(WHOLE_BANK);
    const tokens = await ana.client.post('/auth/switch-company', { companyId: branch.id });
    await new ApiClient(server.origin, tokens).post('/punches', phonePunch(server));
    await expect(undo()).rejects.toMatchObject({ code: 'transfer_under_way' });
  });

  test('takes an open invite along, and gives it back when undone', async () => {
    const { company, admin, order } = await twoBranches();
    const { id, email } = await company.addEmployee({ email: freshEmail() });
    const anonymous = new ApiClient(server.origin);
    const accept = (token) => anonymous.post('/auth/accept-invite', { token, password: PASSWORD });
    const first = await server.lastTokenOf(email);
    await admin.post(`/employees/${id}/transfer`, { ...order, date: '2027-04-20' });
    const toBranch = await server.lastTokenOf(email);
    expect(await anonymous.post('/auth/inspect-invite', { token: toBranch })).toMatchObject({
      email,
    });

    await admin.post(`/employees/${id}/transfer/cancel`, {});
    for (const token of [first, toBranch])
      await expect(accept(token)).rejects.toMatchObject({ code: 'invalid_code' });
    await accept(await server.lastTokenOf(email));
    expect(await profileAfterSignIn({ email })).toMatchObject({
      membership: { employeeId: id },
      companies: [{ id: company.id }],
    });
  });

  test('that is refused changes nothing at either branch', async () => {
    const { company, admin, ana, branch, transfer, bankHere } = await twoBranches();
    const stranger = await foundCompany(server);
    const { registration } = await branch.addEmployee();
    for (const [change, code] of [
      [{ companyId: stranger.id, teamId: stranger.team.id }, 'access_denied'],
      [{ teamId: company.team.id }, 'access_denied'],
      [{ date: '2027-03-31' }, 'transfer_over_punches'],
      [{ registration }, 'registration_taken'],
    ])
      await expect(transfer(change)).rejects.toMatchObject({ code });
    await server.sql(`update memberships set role = 'manager' where company_id = $1`, [branch.id]);
    await expect(transfer()).rejects.toMatchObject({ status: 403 });
    expect(await admin.get(`/employees/${ana.id}`)).toMatchObject({ active: true });
    expect(await bankHere()).toMatchObject(WHOLE_BANK);
  });

  test('takes a login that has no e-mail out of the old branch’s hands', async () => {
    const { company, admin, branch, order } = await twoBranches();
    const { id, cpf } = await company.addEmployee();
    const issueCode = () => admin.post(`/employees/${id}/activation-code`, {});
    await admin.post('/auth/activate', { ...(await issueCode()), cpf, password: PASSWORD });
    await admin.post(`/employees/${id}/transfer`, { ...order, date: '2027-04-06' });
    await expect(issueCode()).rejects.toMatchObject({ code: 'nobody_to_activate' });
    server.setTime('2027-04-06 10:00');
    for (const { code: companyCode } of [company, branch])
      expect((await profileAfterSignIn({ companyCode, cpf })).membership.companyId).toBe(branch.id);
  });
});

test('one board shows the closing of each branch that the caller administers', async () => {
  const { company, admin, branch } = await twoBranches();
  await branch.addEmployee();
  const leaver = await company.addEmployee();
  await admin.patch(`/employees/${leaver.id}`, { active: false, terminatedOn: '2027-03-20' });
  await closeMarch(admin);
  const boardOf = async (client) => (await client.get('/branches/closings?month=2027-03')).items;
  expect(await boardOf(admin)).toMatchObject([
    { nickname: 'Campinas', status: 'open', people: 1, closedPeople: 0, signers: 0 },
    { nickname: 'Matriz', status: 'closed', closedTeams: 1, closedPeople: 2, signers: 1 },
  ]);
  expect(await boardOf(await company.addOutsider('admin'))).toMatchObject([{ nickname: 'Matriz' }]);
});

test('a new branch copies holidays, agreements and payroll settings, but not the company’s code', async () => {
  const company = await foundCompany(server);
  const { admin } = company;
  await admin.post('/holidays', { name: 'Padroeira', date: '2027-06-02', scope: 'national' });
  const agreement = await admin.post('/agreements', { name: 'Padeiros', minBreakMin: 30 });
  const layout = await admin.post('/payroll/layouts', {
    name: 'Do contador',
    definition: presets.sage,
  });
  await admin.patch('/payroll/settings', {
    companyCode: '7',
    layout: layout.id,
    items: { overtime50: { code: '150', sent: true } },
  });

  const branch = await openBranch(company, {
    copyFrom: { companyId: company.id, holidays: true, agreements: true, payroll: true },
  });
  expect((await branch.admin.get('/holidays')).items).toMatchObject([{ name: 'Padroeira' }]);
  const settings = await branch.admin.get('/payroll/settings');
  expect(settings).toMatchObject({ companyCode: null, items: { overtime50: { code: '150' } } });
  expect(await branch.admin.get(`/payroll/layouts/${settings.layout}`)).toMatchObject({
    name: 'Do contador',
  });

  const { id } = await company.addEmployee({ agreementId: agreement.id });
  const there = await admin.post(`/employees/${id}/transfer`, {
    companyId: branch.id,
    teamId: branch.team.id,
    date: '2027-04-05',
  });
  expect(await branch.admin.get(`/agreements/${there.agreementId}`)).toMatchObject({
    name: 'Padeiros',
    minBreakMin: 30,
  });
});

test('a refresh can name another session of its own sign-in, and of no other', async () => {
  const company = await foundCompany(server);
  const branch = await openBranch(company);
  const anyone = new ApiClient(server.origin);
  const signIn = () =>
    anyone.post('/auth/login', { email: company.adminEmail, password: PASSWORD });
  const [firstTab, otherDevice] = [await signIn(), await signIn()];
  let { refreshToken } = await new ApiClient(server.origin, firstTab).post('/auth/switch-company', {
    companyId: company.id,
  });
  for (const [tokens, { id }] of [
    [firstTab, branch],
    [otherDevice, company],
  ]) {
    const [sessionId] = tokens.refreshToken.split('.');
    const fresh = await anyone.post('/auth/refresh', { refreshToken, sessionId });
    ({ refreshToken } = fresh);
    expect((await new ApiClient(server.origin, fresh).get('/company')).id).toBe(id);
  }
});
