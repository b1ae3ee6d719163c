import { band } from '@prumo/core/rules/hours/timesheet.fixtures';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, it } from 'vitest';
import { useServer } from '../../support/use-server';
import { ON_TIME, openOffice } from '../reports/office';

const server = await useServer();

const RULES = {
  overtime: [band(60), band(85, { per: 'month', afterMin: 180 })],
  nightStart: '21:00',
  bankTakesLateness: false,
  bankTakesAbsences: false,
  minBreakMin: 70,
};
const from = '2027-03-01';

let office, ana, agreement;

const workOut = (body) =>
  office.admin.post('/agreements/differences', { from, agreementId: agreement.id, ...body });
const paid = async () =>
  (await office.payroll()).people.find(({ employeeId }) => employeeId === ana.id).totals;
const mirror = () => office.admin.get(`/employees/${ana.id}/mirror?month=2027-03`);

beforeAll(async () => {
  office = await openOffice(server);
  ana = await office.hire('=Ana', {
    '2027-03-24': '08:00 12:00 13:00 19:00',
    '2027-03-25': '08:30 12:00 13:00 17:00',
    '2027-03-26': null,
    '2027-03-29': '08:00 12:00 13:00 22:30',
    '2027-03-30': ON_TIME,
    '2027-03-31': ON_TIME,
  });
  await office.hire('Bia', { '2027-03-31': '08:00 12:00 13:00 18:00' });
  await office.close('2027-03');
  agreement = await office.admin.post('/agreements', { name: 'Signed late', ...RULES });
  await office.admin.patch(`/employees/${ana.id}`, {
    agreementId: agreement.id,
    effectiveFrom: '2027-04-01',
  });
});

describe('closed months under rules that were signed late', () => {
  it('differ in nothing under the rules that they closed with', async () => {
    expect(await workOut({ agreementId: undefined })).toEqual({
      through: '2027-03-31',
      people: [],
    });
    expect((await workOut({})).people).toEqual([]);
  });

  it('take a draft, from any date', async () => {
    const { people } = await workOut({
      agreementId: undefined,
      from: '2027-03-31',
      rules: { bankEnabled: false },
    });
    expect(people).toMatchObject([
      {
        name: 'Bia',
        differences: [
          { item: 'overtime50', closed: 0, agreed: 60 },
          { item: 'bank', closed: 60, agreed: 0 },
        ],
      },
    ]);
  });

  it('are rehearsed on any days that are over, closed or not', async () => {
    const rehearsal = { agreementId: undefined, from: '2027-03-31', to: '2027-04-01' };
    const { people } = await workOut({ ...rehearsal, rules: { bankEnabled: false } });
    expect(people.at(-1).differences).toMatchObject([
      { item: 'overtime50', agreed: 60 },
      { item: 'absenceDays', agreed: 1 },
      { item: 'bank', closed: -420, agreed: 0 },
    ]);
  });

  it('are exported a row for each person and pay item', async () => {
    const body = { from, agreementId: agreement.id, withNewcomers: true };
    const file = (format) =>
      office.admin.attempt('POST', '/agreements/differences/export', { ...body, format });
    const { people } = await workOut(body);
    const lines = (await file('csv')).bytes.toString().trim().split('\r\n');
    expect(lines).toHaveLength(people[0].differences.length + 1);
    expect(lines.find((line) => line.includes('Overtime 60%'))).toMatch(/0,00;3,00;3,00/);
    const rows = await readSheet((await file('xlsx')).bytes);
    expect(rows).toHaveLength(lines.length);
    expect(rows.find((row) => row[3] === 'Absent days')).toMatchObject({
      1: '=Ana',
      2: '2027-03',
      10: 1,
    });
  });

  it('leave the seal alone, and differ by exactly what reopening under those rules gives', async () => {
    const [closed, sealed] = [await paid(), await mirror()];
    const { people } = await workOut({ withNewcomers: true });
    expect(await workOut({ employeeIds: [ana.id] })).toMatchObject({ people });
    expect(await mirror()).toEqual(sealed);

    const [period] = (await office.admin.get('/periods?month=2027-03')).items;
    await office.admin.post(`/periods/${period.id}/reopen`, { reason: 'To compare the figures' });
    await office.admin.patch(`/employees/${ana.id}`, {
      agreementId: agreement.id,
      effectiveFrom: from,
    });
    const banked = ({ days }) => days.reduce((sum, day) => sum + day.bankMin, 0);
    const before = { ...closed, bank: banked(sealed) };
    const expected = Object.entries({ ...(await paid()), bank: banked(await mirror()) })
      .map(([item, agreed]) => ({ month: '2027-03', item, closed: before[item] ?? 0, agreed }))
      .filter((each) => each.closed !== each.agreed);
    expect(expected.length).toBeGreaterThan(6);
    expect(people).toMatchObject([{ employeeId: ana.id, differences: expected }]);
  });
});

it('a leaver closed ahead of the team leaves no day between back pay and saving', async () => {
  const { admin, hire, dismiss, payroll } = await openOffice(server);
  const LONG = '08:00 12:00 13:00 18:00';
  const leaver = await hire('Caio', { '2027-03-30': ON_TIME });
  const duda = await hire('Duda', { '2027-03-30': LONG, '2027-03-31': LONG });
  await dismiss(leaver, '2027-03-30');
  const [period] = (await admin.get('/periods?month=2027-03')).items;
  await admin.post(`/periods/${period.id}/close`, { employeeIds: [leaver.id], acknowledged: true });

  const rules = { bankEnabled: false };
  expect(await admin.post('/agreements/differences', { from, rules })).toMatchObject({
    through: '2027-03-30',
    people: [
      {
        name: 'Duda',
        differences: [
          { item: 'overtime50', closed: 0, agreed: 60, olderVersion: false },
          { item: 'bank', closed: 60, agreed: 0 },
        ],
      },
    ],
  });
  await admin.patch('/parameters', { ...rules, effectiveFrom: '2027-03-31' });
  const { totals } = (await payroll()).people.find(({ employeeId }) => employeeId === duda.id);
  expect(totals.overtime50).toBe(60);
});
