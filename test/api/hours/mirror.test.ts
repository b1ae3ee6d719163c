import { outlookAt } from '@prumo/core/rules/hours/today/outlook';
import { describe, expect, it } from 'vitest';
import { foundCompany, phonePunch } from '../../support/company';
import { NIGHT_SHIFT } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;
const standard = await company.addShift();

const mirrorOf = (employee, month) => admin.get(`/employees/${employee.id}/mirror?month=${month}`);
const dayOf = (employee, date) => admin.get(`/employees/${employee.id}/days/${date}`);

describe('the mirror', () => {
  it('shows every date, with nothing expected before the first punch or settled after today', async () => {
    const ana = await company.addEmployee({ shiftId: standard.id });
    const punches = await company.punch(ana, '2027-04-02', '08:03 12:00 13:00 17:30');

    const { days, totals, bankClosingMin } = await mirrorOf(ana, '2027-04');
    expect(days).toHaveLength(30);
    expect(days[0]).toMatchObject({ date: '2027-04-01', kind: 'untracked', expectedMin: 0 });
    expect(days[1]).toMatchObject({
      incomplete: false,
      workedMin: 507,
      expectedMin: 480,
      balanceMin: 27,
      bankMin: 27,
      nightMin: 0,
    });
    expect(days[1].punches.map(({ id }) => id)).toEqual(punches.map(({ id }) => id));
    expect(days[5]).toMatchObject({ provisional: true, expectedMin: 480, balanceMin: 0 });
    expect(totals).toMatchObject({ workedMin: 507, expectedMin: 480, absentDays: 0 });
    expect(bankClosingMin).toBe(27);
  });

  it('keeps a night that crosses the month’s end in the month it began', async () => {
    const nights = await company.addShift(NIGHT_SHIFT);
    const guard = await company.addEmployee({ shiftId: nights.id });
    await company.punch(guard, '2027-03-31', '19:00 01:00 02:00 07:00');

    expect((await mirrorOf(guard, '2027-03')).days.at(-1)).toMatchObject({
      workedMin: 711,
      expectedMin: 711,
      nightMin: 360,
      punches: { length: 4 },
    });
    expect((await mirrorOf(guard, '2027-04')).days[0]).toMatchObject({
      kind: 'rest',
      punches: [],
      disregarded: [],
    });
  });

  it('turns a day into an absence when it ends, with nothing else changing', async () => {
    const ana = await company.addEmployee({ shiftId: standard.id, trackedFrom: '2027-04-05' });
    expect(await dayOf(ana, '2027-04-05')).toMatchObject({ absent: false, bankMin: 0 });
    server.setTime('2027-04-06 00:00');
    expect(await dayOf(ana, '2027-04-05')).toMatchObject({ absent: true, bankMin: -480 });
  });

  it('expects nothing after a last day that is set afterwards', async () => {
    const ana = await company.addEmployee({ shiftId: standard.id, trackedFrom: '2027-03-29' });
    expect((await mirrorOf(ana, '2027-04')).bankClosingMin).toBe(-5 * 480);
    await admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-03-29' });
    expect(await mirrorOf(ana, '2027-04')).toMatchObject({
      bankOpeningMin: -480,
      bankClosingMin: -480,
    });
  });

  it('does not start tracking from a punch dated before the hiring', async () => {
    const ana = await company.addEmployee({ shiftId: standard.id, hiredOn: '2027-03-01' });
    await company.punch(ana, '2027-01-01', '00:00');
    await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 17:00');
    expect((await mirrorOf(ana, '2027-04')).bankClosingMin).toBe(0);
  });

  it('shows a drifted personal punch without counting it', async () => {
    const ana = await company.addUser({ shiftId: standard.id, trackedFrom: '2027-04-01' });
    const punch = await ana.client.post(
      '/punches',
      phonePunch(server, { at: saoPaulo('2027-04-01 08:00') }),
    );
    expect(await dayOf(ana, '2027-04-01')).toMatchObject({
      absent: true,
      punches: [],
      disregarded: [{ id: punch.id }],
    });
  });

  it('names a month or a date that does not exist', async () => {
    const ana = await company.addEmployee();
    await expect(mirrorOf(ana, '2027-13')).rejects.toMatchObject({
      fields: { month: 'Choose a valid month.' },
    });
    await expect(dayOf(ana, '2027-02-30')).rejects.toMatchObject({
      fields: { date: 'Enter a valid date.' },
    });
  });
});

describe('today', () => {
  it('gives a phone enough to say when to leave, now and days later', async () => {
    const ana = await company.addUser({ shiftId: standard.id });
    await company.punch(ana, '2027-04-05', '08:20');
    const { timesheet, punches } = await ana.client.get(`/employees/${ana.id}/today`);

    expect(timesheet.zone).toBe('-03:00');
    expect(punches).toHaveLength(1);
    expect(outlookAt(timesheet, server.clock.now()).leaveAt).toBe(
      Date.parse(saoPaulo('2027-04-05 17:20')),
    );
    expect(outlookAt(timesheet, Date.parse(saoPaulo('2027-04-10 09:00'))).nextPunch).toEqual({
      kind: 'start',
      at: Date.parse(saoPaulo('2027-04-12 08:00')),
    });
  });
});
