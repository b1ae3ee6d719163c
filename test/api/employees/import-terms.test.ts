import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { cpfNumbered as cpf, csvOf, importInto } from '../../support/staff-sheets';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;

const sheet = (headings, rows) =>
  csvOf([
    ['Nome', 'CPF', 'Matrícula', 'Admissão', ...headings],
    ...rows.map(([number, ...cells]) => [
      `Pessoa ${number}`,
      cpf(number),
      `R${number}`,
      '06/01/2025',
      ...cells,
    ]),
  ]);
const send = (headings, ...rows) => importInto(company, sheet(headings, rows));
const stored = async (number) => (await admin.get(`/employees?search=Pessoa ${number}`)).items[0];
const faultyFields = ({ rows }) =>
  rows.flatMap(({ problems }) => problems.map(({ field }) => field));

test('a sheet gives an agreement by name, a regime, a birth date and a sex, and changes them', async () => {
  const agreement = await admin.post('/agreements', { name: 'Comerciários 2027' });
  const headings = ['Convenção coletiva', 'Regime', 'Data de nascimento', 'Sexo'];
  const terms = ['COMERCIARIOS 2027', 'Jovem Aprendiz', '25/12/09', 'F'];
  const expected = {
    agreementId: agreement.id,
    regime: 'apprentice',
    birthDate: '2009-12-25',
    sex: 'female',
  };
  await send(headings, [1, ...terms], [2, '', 'CLT', '', 'M']);
  expect(await stored(1)).toMatchObject(expected);
  expect(await stored(2)).toMatchObject({ agreementId: null, regime: 'standard', sex: 'male' });

  expect(await send(headings, [1, '', 'CLT'], [2, ...terms])).toMatchObject({
    unchanged: 1,
    changed: 1,
  });
  expect(await stored(2)).toMatchObject(expected);
  const mistaken = await send(headings, [3, 'Bancários', 'Sócio', '01/01/2026', 'X']);
  expect(faultyFields(mistaken).sort()).toEqual(['agreement', 'birthDate', 'regime', 'sex']);
});

test('beside an H for homem, M is mulher', async () => {
  const { rows } = await send(['Sexo'], [4, 'H'], [5, 'M']);
  expect(rows.map(({ values }) => values.sex)).toEqual(['male', 'female']);
});

test('an opening balance keeps its expiry and rate', async () => {
  const headings = ['Saldo', 'Vencimento do saldo', 'Adicional do saldo'];
  const rows = [
    [6, '10:00', '31/03/2027', '60%'],
    [7, '02:00', '30/04/2027', '0,75'],
    [8, '-01:00', '30/04/2027', '50'],
  ];
  expect(await send(headings, ...rows)).toMatchObject({ created: 3 });
  const bankOf = async (number) => admin.get(`/employees/${(await stored(number)).id}/bank`);
  expect(await bankOf(6)).toMatchObject({ due: [{ percent: 60, minutes: 600 }] });
  expect(await bankOf(7)).toMatchObject({ dueMin: 0, nextExpiryOn: '2027-04-30' });

  expect(await send(headings, ...rows)).toMatchObject({ unchanged: 3 });
  const edited = await send(headings, rows[0].with(2, '31/12/2027'), [9, '01:00', '', '1,5']);
  expect(faultyFields(edited)).toEqual(['openingExpiry', 'openingPercent']);
  server.setTime('2027-05-01 10:00');
  expect(await bankOf(7)).toMatchObject({ due: [{ percent: 75, minutes: 120 }] });
});

test('vacation days are taken once, and only as many as completed years can give', async () => {
  const headings = ['Saldo de férias (dias)'];
  expect(faultyFields(await send(headings, [20, '40'], [21, '61'], [22, '2,5']))).toEqual([
    'vacationDays',
    'vacationDays',
  ]);
  const { id } = await stored(20);
  expect(
    await server.sql('select date::text, days from vacation_openings where employee_id = $1', [id]),
  ).toEqual([{ date: '2027-04-05', days: 40 }]);
  expect(await send(headings, [20, '40 dias'])).toMatchObject({ unchanged: 1 });
  expect(await send(headings, [20, '30'])).toMatchObject({ refused: 1 });
});

test.each(['csv', 'xlsx'])('all of it, exported as %s, imports back unchanged', async (format) => {
  const { bytes } = await admin.attempt('GET', `/employees/export?format=${format}`);
  expect(await importInto(company, bytes)).toMatchObject({ unchanged: 8, changed: 0, refused: 0 });
});
