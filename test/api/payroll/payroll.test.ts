import { describe, expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { itemsWith, MARCH, ON_TIME, openOffice } from '../reports/office';

const server = await useServer();

const owedTo = ({ totals }) => Object.fromEntries(Object.entries(totals).filter(([, n]) => n > 0));
const owedIn = async (office, month) => (await office.payroll(month)).people.map(owedTo);

/** Item code and quantity of each Sage/IOB line. */
const entriesIn = ({ lines }) =>
  lines.map((line) => [+line.slice(6, 10), line.slice(10, 24) / 1e6]);

describe('with the bank off', () => {
  test('overtime, lateness and an absence go to payroll without netting', async () => {
    const office = await openOffice(server, { bankEnabled: false });
    await office.admin.post('/holidays', { date: '2027-03-04', name: 'Padroeira', scope: 'local' });
    const ana = await office.hire('Ana', {
      '2027-03-01': '08:00 12:00 13:00 18:00',
      '2027-03-02': '08:20 12:00 13:00 17:00',
      '2027-03-04': '08:00 12:00',
      '2027-03-05': ON_TIME,
    });
    await office.dismiss(ana, '2027-03-07');

    expect(await owedIn(office, '2027-03')).toEqual([
      { overtime50: 60, overtime100: 240, lateness: 20, absenceDays: 1, lostRest: 1 },
    ]);
    expect((await office.download(`/exports/dominio?${MARCH}`)).lines).toEqual([
      '100000000001202703000000150110000001000000000003',
      '100000000001202703000000200110000004000000000003',
      '100000000001202703000000040110000001000000000003',
      '11202703031',
      '100000000001202703000000041110000000330000000003',
      '100000000001202703000000042110000001000000000003',
      '11202703072',
    ]);
  });

  test('three days of +20 are one hour, never 0.99', async () => {
    const office = await openOffice(server, { bankEnabled: false });
    const long = '08:00 12:00 13:00 17:20';
    await office.hire('Ana', { '2027-03-29': long, '2027-03-30': long, '2027-03-31': long });
    const { lines } = await office.download(`/exports/totvs-rm?${MARCH}&payDate=2027-04-07`);
    expect(lines).toEqual([
      '1               07042027150 001:00000000000001.00000000000000.00000000000000.00NN',
    ]);
  });

  test('a week that spans two periods loses its rest once, in the period of its Sunday', async () => {
    const office = await openOffice(server, { bankEnabled: false });
    await office.hire('Ana', { '2027-03-31': null, '2027-04-02': ON_TIME });
    await office.dismiss(await office.hire('Bia', { '2027-03-31': null }), '2027-04-01');
    expect(await owedIn(office, '2027-03')).toEqual([{ absenceDays: 1 }, { absenceDays: 1 }]);
    expect(await owedIn(office, '2027-04')).toEqual([
      { absenceDays: 1, lostRest: 1 },
      { absenceDays: 1 },
    ]);
  });

  test('lateness costs the week’s rest unless the company says otherwise', async () => {
    const office = await openOffice(server, { bankEnabled: false });
    await office.hire('Ana', { '2027-04-02': '08:20 12:00 13:00 17:00' });
    expect(await owedIn(office, '2027-04')).toEqual([{ lateness: 20, lostRest: 1 }]);
    await office.admin.patch('/parameters', { restLostBy: 'absence', effectiveFrom: '2027-04-01' });
    expect(await owedIn(office, '2027-04')).toEqual([{ lateness: 20 }]);
  });

  test('a closing day moves the last days of a month into the next payroll', async () => {
    const office = await openOffice(server, { bankEnabled: false, closingDay: 20 });
    const ana = await office.hire('Ana', { '2027-03-22': '08:00 12:00 13:00 18:00' });
    await office.dismiss(ana, '2027-03-22');
    expect(await owedIn(office, '2027-03')).toEqual([{}]);
    const { from, to } = await office.payroll('2027-04');
    expect((await office.download(`/exports/dominio?from=${from}&to=${to}`)).lines).toEqual([
      '100000000001202704000000150110000001000000000003',
    ]);
  });
});

describe('with the bank on', () => {
  test('payroll gets the time past ten hours, the night hours and the missing break', async () => {
    const office = await openOffice(server);
    await office.hire('Ana', {
      '2027-03-29': '03:50 08:00 09:00 12:40',
      '2027-03-30': '08:00 12:00 13:00 01:10',
      '2027-03-31': '08:00 12:00 12:40 16:40',
    });
    expect(await owedIn(office, '2027-03')).toEqual([
      { overtime50: 180, nightOvertime50: 217, night: 70, missingBreak: 20, missingRest: 250 },
    ]);
    await office.admin.patch('/payroll/settings', { reducedNightHours: true });
    expect(await owedIn(office, '2027-03')).toMatchObject([{ night: 80 }]);
  });

  test('a payout keeps the rate of its overtime, also after the person has left', async () => {
    const office = await openOffice(server);
    const ana = await office.hire('Ana', {
      '2027-03-05': '08:00 12:00 13:00 17:30',
      '2027-03-06': '08:00 12:00',
    });
    await office.dismiss(ana, '2027-03-07');
    await office.post(ana, 'payout', '2027-04-02', -270);
    expect(await owedIn(office, '2027-03')).toEqual([{}]);
    expect(entriesIn(await office.download('/exports/sage?from=2027-04-01&to=2027-04-30'))).toEqual(
      [
        [951, 0.5],
        [952, 4],
      ],
    );
  });
});

test('a closed month exports its frozen figures and says who accepted an incomplete day', async () => {
  const office = await openOffice(server, { bankEnabled: false });
  const ana = await office.hire('Ana', {
    '2027-03-30': '08:00 12:00 13:00 18:00',
    '2027-03-31': '08:00 12:00 13:00',
  });
  const incomplete = { employeeId: ana.id, name: 'Ana', date: '2027-03-31' };
  const open = await office.download(`/exports/sage?${MARCH}`);
  expect(open.name).toBe('payroll-sage-padaria-sao-joao-ltda-2027-03-provisional.txt');
  expect(await office.payroll()).toMatchObject({
    provisional: true,
    incompleteDays: [{ ...incomplete, acceptedBy: null }],
  });

  await office.close('2027-03');
  await office.punch(ana, '2027-03-31', '19:00');
  const closed = await office.download(`/exports/sage?${MARCH}`);
  expect([closed.name, entriesIn(closed)]).toEqual([
    'payroll-sage-padaria-sao-joao-ltda-2027-03.txt',
    [[150, 1]],
  ]);
  expect(await office.payroll()).toMatchObject({
    provisional: false,
    incompleteDays: [{ ...incomplete, acceptedBy: 'Helena Prado' }],
  });
});

test('a closed month is provisional while an open day before it could cost its first rest', async () => {
  const office = await openOffice(server);
  const ana = await office.hire('Ana', { '2027-03-31': null, '2027-04-01': ON_TIME });
  await office.dismiss(ana, '2027-04-04');
  server.setTime('2027-05-03 10:00');
  await office.close('2027-04');
  expect((await office.payroll('2027-04')).provisional).toBe(true);

  await office.approve(ana, { date: '2027-03-31', reasonCode: 'unexcused' });
  await office.close('2027-03');
  expect(await office.payroll('2027-04')).toMatchObject({
    provisional: false,
    people: [{ totals: { lostRest: 1 } }],
  });
});

test('a file is refused until every code is there and fits', async () => {
  const office = await openOffice(server, { bankEnabled: false });
  const days = { '2027-03-31': '08:00 12:00 13:00 18:00' };
  const ana = await office.hire('Ana', days, { registration: '1234567' });
  const download = () => office.download(`/exports/sage?${MARCH}`);

  await office.admin.patch('/payroll/settings', { items: itemsWith({ overtime50: '' }) });
  expect(await download()).toMatchObject({
    status: 422,
    body: { message: 'These pay items have a total and no code: Overtime 50%.' },
  });
  await office.admin.patch('/payroll/settings', { items: itemsWith() });
  expect((await download()).body.code).toBe('payroll_value_too_wide');
  await office.admin.request('PUT', `/payroll/employee-codes/${ana.id}`, { code: '77' });
  expect((await download()).lines).toEqual(['000077015000000001000000  00000000000000']);
});

test.each([
  ['from=2027-03-02&to=2027-03-01', 'to'],
  ['from=2027-01-01&to=2027-12-31', 'to'],
  ['from=yesterday&to=2027-03-01', 'from'],
])('the range %s is refused at its field', async (range, field) => {
  const { status, body } = await (await openOffice(server)).download(`/exports/sage?${range}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});
