import { describe, expect, test } from 'vitest';
import { foundCompany, freshEmail, STANDARD_SHIFT } from '../../support/company';
import { cpfNumbered as cpf, csvOf, importInto, staffRows } from '../../support/staff-sheets';
import { useServer } from '../../support/use-server';

const server = await useServer();

const BASICS = ['Nome', 'CPF', 'Matrícula', 'Admissão'];
const person = (number) => [`Pessoa ${number}`, cpf(number), `R${number}`, '06/01/2020'];

const staffOf = async ({ admin }) => (await admin.get('/employees')).items;

const problemsOf = ({ rows }) =>
  rows.flatMap(({ row, problems }) =>
    problems.map(({ field, message }) => `${row} ${field}: ${message}`),
  );

const writesOf = ({ id }) =>
  server.sql(
    `select nsr, (select count(*) from change_log where company_id = $1) as logged
     from ledger_heads where company_id = $1`,
    [id],
  );

test('a CSV from Brazilian Excel keeps its accents, zeros and dates, and names its bad row', async () => {
  const company = await foundCompany(server);
  const file = Buffer.from(
    csvOf([
      [...BASICS, 'E-mail'],
      ['João', '529.982.247-25', '00042', '01/03/2027', ''],
      ['Conceição', '529.982.247-26', '00043', '01/03/2027', ''],
    ]),
    'latin1',
  );

  const preview = await importInto(company, file, { dryRun: true });
  expect(preview).toMatchObject({ created: 1, refused: 1, newTeams: ['General'] });
  expect(problemsOf(preview)).toEqual(['3 cpf: Invalid CPF. Check the 11 digits.']);
  expect(await staffOf(company)).toEqual([]);

  expect((await importInto(company, file)).rows).toEqual(preview.rows);
  expect(await staffOf(company)).toMatchObject([
    { name: 'João', registration: '00042', hiredOn: '2027-03-01', email: null, started: false },
  ]);

  const writes = await writesOf(company);
  expect(await importInto(company, file)).toMatchObject({ created: 0, changed: 0, unchanged: 1 });
  expect(await writesOf(company)).toEqual(writes);
});

test('someone hired in 2019 owes nothing before their first punch', async () => {
  const company = await foundCompany(server);
  await company.addShift({ ...STANDARD_SHIFT, name: 'Escritório' });
  await importInto(
    company,
    csvOf([
      [...BASICS, 'Turno'],
      ['Ana', cpf(1), '1', '02/05/2019', 'ESCRITORIO'],
    ]),
  );
  const [ana] = await staffOf(company);
  await company.punch(ana, '2027-03-08', '08:00 12:00 13:00 17:00');

  const { days } = await company.admin.get(`/employees/${ana.id}/mirror?month=2027-03`);
  expect(days.find(({ expectedMin }) => expectedMin > 0).date).toBe('2027-03-08');
});

test('teams and positions are created once, and only for rows that are taken', async () => {
  const company = await foundCompany(server);
  const report = await importInto(
    company,
    csvOf([
      [...BASICS, 'Setor', 'Função', 'Turno'],
      [...person(1), 'PRODUCAO', 'Padeiro', ''],
      [...person(2), 'Balcão', 'padeiro', ''],
      [...person(3), 'balcao', '', ''],
      [...person(4), 'Entregas', 'Motorista', 'Madrugada'],
    ]),
  );
  expect(report).toMatchObject({ created: 3, newTeams: ['Balcão'], newPositions: ['Padeiro'] });
  expect(problemsOf(report)).toEqual([expect.stringMatching(/^5 shift: No shift has this name/)]);
  expect((await staffOf(company)).map(({ teamName }) => teamName)).toEqual([
    'Produção',
    'Balcão',
    'Balcão',
  ]);
});

test('an opening balance is posted once, and never replaced', async () => {
  const company = await foundCompany(server);
  const withBalance = (balance) =>
    csvOf([
      [...BASICS, 'Saldo'],
      [...person(1), balance],
    ]);
  await importInto(company, withBalance('-04:15'));
  await importInto(company, withBalance('-4h15'));

  expect(problemsOf(await importInto(company, withBalance('10:00')))).toEqual([
    expect.stringContaining('already has an opening balance of −04:15'),
  ]);
  const [{ id }] = await staffOf(company);
  expect(await company.admin.get(`/employees/${id}/bank`)).toMatchObject({ balanceMin: -255 });
});

test('invites go out only when asked for, and once', async () => {
  const company = await foundCompany(server);
  const email = freshEmail();
  const file = csvOf([
    [...BASICS, 'Email'],
    [...person(1), email],
    [...person(2), 'não possui'],
  ]);
  expect(await importInto(company, file)).toMatchObject({ created: 2, invitable: 1, invited: 0 });
  expect(await server.mailTo(email)).toHaveLength(0);

  expect(await importInto(company, file, { invite: true })).toMatchObject({ invited: 1 });
  expect(await importInto(company, file, { invite: true })).toMatchObject({ invited: 0 });
  expect(await server.mailTo(email)).toHaveLength(1);
});

test('a file sent twice at once adds each person once, with NSRs in sequence', async () => {
  const company = await foundCompany(server);
  const file = csvOf(staffRows(50));
  const reports = await Promise.all([importInto(company, file), importInto(company, file)]);
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 50]);
  expect(await writesOf(company)).toMatchObject([{ nsr: 51 }]);
});

describe('for people who are already there', () => {
  test('only what differs changes, and an empty cell erases nothing', async () => {
    const company = await foundCompany(server);
    const ana = await company.addUser({ name: 'Ana', registration: '00042', pin: '0042' });
    const { rows } = await importInto(
      company,
      csvOf([
        ['CPF', 'Nome', 'Matrícula', 'E-mail', 'PIN', 'Equipe', 'Perfil'],
        [ana.cpf, 'Ana Souza', '42', '', '', 'Loja', 'Gestora'],
      ]),
      { effectiveFrom: '2027-05-01' },
    );

    expect(rows[0].values).toEqual({ name: 'Ana Souza', team: 'Loja', role: 'manager' });
    expect(rows[0].previous).toEqual({ name: 'Ana', team: 'Produção', role: 'employee' });
    expect(await staffOf(company)).toMatchObject([
      {
        registration: '00042',
        email: ana.email,
        hasPin: true,
        teamName: 'Produção',
        nextMoveOn: '2027-05-01',
      },
    ]);
    expect((await ana.client.get('/me')).membership.role).toBe('manager');
  });

  test('two can swap registrations, unless one of their rows is refused', async () => {
    const company = await foundCompany(server);
    await importInto(
      company,
      csvOf([[...BASICS, 'E-mail'], person(1), person(2), [...person(3), 'c@example.com']]),
    );
    const swap = (email) =>
      csvOf([
        ['CPF', 'Matrícula', 'E-mail'],
        [cpf(1), 'R2', ''],
        [cpf(2), 'R1', email],
      ]);

    expect(await importInto(company, swap('c@example.com'))).toMatchObject({
      changed: 0,
      refused: 2,
    });
    expect(await importInto(company, swap(''))).toMatchObject({ changed: 2 });
    expect((await staffOf(company)).map(({ registration }) => registration)).toEqual([
      'R2',
      'R1',
      'R3',
    ]);
  });

  test('a row that reaches into a closed month is refused, and the rest go in', async () => {
    const company = await foundCompany(server);
    const ana = await company.addEmployee({ trackedFrom: '2027-03-15' });
    const { items } = await company.admin.get(`/periods?month=2027-03&teamId=${company.team.id}`);
    await company.admin.post(`/periods/${items[0].id}/close`, { acknowledged: true });

    const report = await importInto(
      company,
      csvOf([
        [...BASICS, 'Equipe', 'Início do controle'],
        ['', ana.cpf, '', '', '', '01/03/2027'],
        [...person(1), 'Produção', '01/03/2027'],
        [...person(2), 'Produção', '01/04/2027'],
        [...person(3), 'Loja', '01/03/2027'],
      ]),
    );
    expect(report.rows.map(({ outcome }) => outcome)).toEqual([
      'refused',
      'refused',
      'created',
      'created',
    ]);
    expect(problemsOf(report)[0]).toBe(
      '2 trackedFrom: This would change days that are closed, up to 31/03/2027.',
    );
  });
});

test('repeats, leavers, other branches and shifted cells are refused with their cause', async () => {
  const company = await foundCompany(server);
  const gone = await company.addEmployee({ cpf: cpf(9), registration: 'R9' });
  await company.admin.patch(`/employees/${gone.id}`, { active: false, terminatedOn: '2027-01-29' });
  const report = await importInto(
    company,
    csvOf([
      [...BASICS, 'Situação', 'CNPJ'],
      [...person(1), 'Férias', company.cnpj],
      ['Outra', cpf(1), 'R2', '06/01/2020', 'Ativo', ''],
      [...person(3), 'Demitido', ''],
      [...person(4), 'Ativo', '11.222.333/0001-81'],
      [...person(5), 'Ativo', '', 'sobra'],
      [...person(9), 'Ativo', ''],
      ['Sem data', cpf(6), 'R6', '', '', ''],
    ]),
  );
  expect(problemsOf(report).map((problem) => problem.split('.')[0])).toEqual([
    '2 cpf: This value is also in row 3',
    '3 cpf: This value is also in row 2',
    '4 status: An import neither adds nor deactivates leavers',
    '5 cnpj: This person belongs to another CNPJ',
    '6 null: The row has more cells than there are headings',
    '7 registration: This person has left',
    '8 hiredOn: Fill in this field',
  ]);
});

test.each(['csv', 'xlsx'])(
  'the list exported as %s imports back unchanged, and into an empty company',
  async (format) => {
    const company = await foundCompany(server);
    await importInto(
      company,
      csvOf([
        [...BASICS, 'Saldo', 'PIS', 'PIN', 'Equipe'],
        [
          '=SOMA(A1)',
          '01234567890',
          '00042',
          '01/03/2027',
          '-00:20',
          '120.56412.54-5',
          '0042',
          '007',
        ],
        ['"Zé; ""Padeiro"""', cpf(2), '1-2', '29/02/1996', '125:01', '', '', '+Loja'],
        person(3),
      ]),
    );
    const leaver = (await staffOf(company)).find(({ registration }) => registration === 'R3');
    await company.admin.patch(`/employees/${leaver.id}`, {
      active: false,
      terminatedOn: '2027-03-31',
    });
    const { bytes } = await company.admin.attempt('GET', `/employees/export?format=${format}`);

    expect(await importInto(company, bytes)).toMatchObject({
      unchanged: 3,
      changed: 0,
      refused: 0,
    });
    const { rows } = await importInto(await foundCompany(server), bytes);
    expect(rows.map(({ values }) => values)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          name: '=SOMA(A1)',
          registration: '00042',
          team: '007',
          openingBalance: '-20',
        }),
        expect.objectContaining({
          name: 'Zé; "Padeiro"',
          hiredOn: '1996-02-29',
          openingBalance: '7501',
        }),
      ]),
    );
  },
);

test.each(['pt', 'en'])('every heading of the %s template is recognised', async (language) => {
  const company = await foundCompany(server);
  const { bytes } = await company.admin.attempt('GET', '/employees/import/template', undefined, {
    'accept-language': language,
  });
  const report = await importInto(company, bytes.toString() + csvOf([person(1)]));
  expect(report.created).toBe(1);
  expect(report.columns.filter(({ field }) => field)).toHaveLength(22);
});
