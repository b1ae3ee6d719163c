import { describe, expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { cpfNumbered as cpf, csvOf, importInto } from '../../support/staff-sheets';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;

const HEADINGS = ['Nome', 'CPF', 'Matrícula', 'Admissão', 'Saldo', 'E-mail', 'Situação', 'Cargo'];

const send = (rows, options = {}) => importInto(company, csvOf([HEADINGS, ...rows]), options);
const preview = async (...rows) => (await send(rows, { dryRun: true })).rows;
const find = async (name) => (await admin.get(`/employees?search=${name}`)).items;
const dismiss = async (name, terminatedOn) =>
  admin.patch(`/employees/${(await find(name))[0].id}`, { active: false, terminatedOn });

const refused = (field, message) => ({
  outcome: 'refused',
  problems: expect.arrayContaining([
    expect.objectContaining({ field, message: expect.stringMatching(message) }),
  ]),
});

await send([
  ['Maria Silva', cpf(1), '00101', '06/01/2020', '', 'maria@example.com'],
  ['Rui Prado', cpf(3), '00103', '06/01/2020', '10:00'],
  ['Ivo Reis', cpf(4), '00104', '06/01/2020'],
]);
await dismiss('Rui', '2027-01-29');
await dismiss('Ivo', '2027-04-30');

test('two rows with one CPF are both held back, and once it is fixed each has what is theirs', async () => {
  const ana = ['Ana Lima', cpf(11), '11', '01/03/2021', '12:00', 'ana@example.com'];
  const bia = ['Bia Costa', cpf(12), '12', '01/03/2021', '-03:00', 'bia@example.com'];
  expect((await send([ana.with(1, cpf(12)), bia])).rows).toMatchObject([
    { name: 'Ana Lima', ...refused('cpf', /also in row 3/) },
    { name: 'Bia Costa', ...refused('cpf', /also in row 2/) },
  ]);

  expect(await send([ana, bia])).toMatchObject({ created: 2 });
  const [stored] = await find('Bia');
  expect(stored).toMatchObject({ cpf: cpf(12), email: 'bia@example.com' });
  expect(await admin.get(`/employees/${stored.id}/bank`)).toMatchObject({ balanceMin: -180 });
});

test('a leaver’s row may share its CPF with their rehire, but not with somebody else', async () => {
  const gone = ['Eva Luz', cpf(20), '20', '06/01/2020', '', '', 'Demitida'];
  const current = (name) => [name, cpf(20), '21', '01/03/2026'];
  expect((await preview(gone, current('Eva Luz Dias')))[1].outcome).toBe('created');
  expect((await preview(gone, current('Caio Paz')))[1]).toMatchObject(refused('cpf', /row 2/));
});

describe('a stored CPF', () => {
  test.each([
    ['another name, registration and hiring date', ['Caio Paz', cpf(1), '7', '01/03/2026']],
    ['a namesake hired on the same day', ['Maria Santos', cpf(1), '7', '06/01/2020']],
    ['another name and nothing to confirm it', ['Maria Santos', cpf(1)]],
    ['another registration and hiring date', ['', cpf(1), '7', '01/03/2026']],
    ['a newcomer’s details, when it is a leaver’s', ['Caio Paz', cpf(3), '7', '01/03/2027']],
  ])('with %s is questioned', async (_, row) => {
    expect(await preview(row)).toMatchObject([
      refused('cpf', /^Is this the same person\? .* 0010\d/),
    ]);
  });

  test.each([
    ['a married name', ['Maria Santos', cpf(1), '101', '06/01/2020']],
    ['a new registration', ['MARIA SILVA', cpf(1), '7', '06/01/2020']],
    ['a corrected hiring date', ['Maria Silva', cpf(1), '101', '06/02/2020']],
  ])('with only %s is the same person', async (_, row) => {
    expect(await preview(row)).toMatchObject([{ outcome: 'changed' }]);
  });

  test('keeps its name from a report that cuts names short', async () => {
    expect(await preview(['MARIA SIL', cpf(1), '101'])).toMatchObject([
      refused('name', /cut short/),
    ]);
  });
});

describe('a leaver whose registration is 00103', () => {
  const rui = ['Rui Prado', cpf(3), '103', '06/01/2020', '10:00'];

  test('is unchanged by a sheet that has them as 103', async () => {
    expect(await send([rui])).toMatchObject({ unchanged: 1, created: 0 });
    expect(await find('Rui')).toMatchObject([{ registration: '00103', active: false }]);
  });

  test('comes back only with a new registration and a later hiring date', async () => {
    expect(await preview(rui.with(2, '900'))).toMatchObject([refused('registration', /has left/)]);
    expect(await preview(rui.with(3, '01/03/2027'))).toMatchObject([
      refused('registration', /has left/),
    ]);
    expect(await preview(['Rui Prado', cpf(3), '900', '01/03/2027'])).toMatchObject([
      { outcome: 'created' },
    ]);
  });

  test('keeps 103 from anybody else', async () => {
    expect(await preview(['Caio Paz', cpf(30), '103', '01/03/2027'])).toMatchObject([
      refused('registration', /already/),
    ]);
  });
});

test('people working their notice are employees, new or stored', async () => {
  const notice = ['', '', 'Aviso prévio', 'Caixa'];
  expect(
    await preview(
      ['Caio Paz', cpf(30), '30', '06/01/2020', ...notice],
      ['Ivo Reis', cpf(4), '104', '06/01/2020', ...notice],
    ),
  ).toMatchObject([{ outcome: 'created' }, { outcome: 'changed', values: { position: 'Caixa' } }]);
});

test('a last day that is still to come is set, once', async () => {
  const sheet = csvOf([
    ['Nome', 'CPF', 'Matrícula', 'Admissão', 'Situação', 'Demissão'],
    ['Olga Neri', cpf(60), '60', '06/01/2020', 'Aviso prévio', '20/04/2027'],
    ['Ana Lima', cpf(11), '11', '01/03/2021', 'Aviso prévio', '21/04/2027'],
    ['Ivo Reis', cpf(4), '104', '06/01/2020', 'Aviso prévio', '22/04/2027'],
    ['Téo Vaz', cpf(61), '61', '03/05/2027', 'Aviso prévio', '23/04/2027'],
  ]);
  expect((await importInto(company, sheet)).rows).toMatchObject([
    { outcome: 'created', values: { terminatedOn: '2027-04-20' } },
    { outcome: 'changed', values: { terminatedOn: '2027-04-21' } },
    refused('terminatedOn', /changes none that is stored/),
    refused('terminatedOn', /hir/),
  ]);
  expect([...(await find('Olga')), ...(await find('Ana Lima'))]).toMatchObject([
    { employed: true, active: false, terminatedOn: '2027-04-20' },
    { employed: true, active: false, terminatedOn: '2027-04-21' },
  ]);
  expect(await importInto(company, sheet)).toMatchObject({ unchanged: 2, refused: 2 });
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('a registration that is another’s payroll code holds back its row alone', async () => {
  const [maria] = await find('Maria');
  await admin.request('PUT', `/payroll/employee-codes/${maria.id}`, { code: '0777' });
  const { rows } = await send([
    ['Leo Brito', cpf(50), '777', '06/01/2020'],
    ['Nina Faro', cpf(51), '778', '06/01/2020'],
  ]);
  expect(rows).toMatchObject([refused('registration', /goes to payroll/), { outcome: 'created' }]);
});

test('a hiring date in 2072 is questioned, and next month’s is not', async () => {
  expect(
    await preview(
      ['Caio Paz', cpf(30), '30', '01/03/2072'],
      ['Eva Luz', cpf(31), '31', '03/05/2027'],
    ),
  ).toMatchObject([refused('hiredOn', /^Is the year right\?/), { outcome: 'created' }]);
});

test('all of a row’s faults are told at once', async () => {
  const [{ problems }] = await preview([
    '',
    '111.222.333-44',
    '101',
    '31/02/2027',
    '1:75',
    'maria@example.com',
    'Talvez',
  ]);
  expect(problems.map(({ field }) => field).sort()).toEqual(
    'cpf email hiredOn name openingBalance registration status'.split(' '),
  );
});

describe('a payroll system’s paged report', () => {
  const page = (number, heading, ...rows) => [
    ['PADARIA AURORA LTDA', '', '', `Página: ${number}/2`],
    ['CNPJ: 11.222.333/0001-81', '', '', `Emissão: 01/04/2027 10:0${number}`],
    ['', 'RELAÇÃO DE EMPREGADOS'],
    [heading, 'Nome do Empregado', 'CPF', 'Dt. Admissão'],
    ['--------', '--------'],
    ...rows,
    [`Pág. ${number} de 2`],
  ];
  const person = (number, name) => [`00${number}`, name, cpf(number), '01/03/2021'];
  const read = async (...pages) =>
    (await importInto(company, csvOf(pages.flat()), { dryRun: true })).rows;

  test.each(['Cód. Matrícula', 'Nº Folha'])(
    'headed %s gives its people, with whole names',
    async (heading) => {
      const rows = await read(
        page(
          1,
          heading,
          ['Departamento: 001 - LOJA'],
          person(41, 'MARINA TELES DE'),
          ['', 'ALBUQUERQUE'],
          ['Total do departamento', '1'],
          ['002 - FORNO'],
          person(42, 'JOSE CARLOS'),
        ),
        page(2, heading, ['', 'DOS SANTOS'], ['ENTREGAS'], person(43, 'LIA MOTA'), [
          'Total geral:',
          '3',
        ]),
      );
      expect(
        rows.map(({ outcome, values }) => [outcome, values.registration, values.name]),
      ).toEqual([
        ['created', '0041', 'MARINA TELES DE ALBUQUERQUE'],
        ['created', '0042', 'JOSE CARLOS DOS SANTOS'],
        ['created', '0043', 'LIA MOTA'],
      ]);
    },
  );

  test('holds back a name that may be cut', async () => {
    const rows = await read(
      page(
        1,
        'Nº Folha',
        person(41, 'MARINA TELES'),
        ['', 'ALBUQUERQUE'],
        person(42, 'JOSE DOS'),
        person(43, 'LIA MOTA'),
      ),
    );
    expect(rows).toMatchObject([
      refused('name', /go on in row 7/),
      { row: 7, outcome: 'refused' },
      refused('name', /cut short/),
      { outcome: 'created' },
    ]);
  });
});
