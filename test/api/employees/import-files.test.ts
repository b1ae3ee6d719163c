import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { foundCompany } from '../../support/company';
import { cpfNumbered, csvOf, importInto, staffRows } from '../../support/staff-sheets';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);

const preview = (content, options = {}) =>
  importInto(company, content, { dryRun: true, ...options });

const workbookOf = (sheets) =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

const HEADINGS = ['Nome', 'CPF', 'Matrícula', 'Admissão', 'Equipe', 'Saldo'];
const JOAO = ['João Assunção', '01234567890', '00042', '01/03/2027', 'Produção', '30:30'];
const INES = ['Inês Araújo', '52998224725', 'A7', '25/12/1998', 'Balcão', '-04:15'];
const CLEAN = [HEADINGS, JOAO, INES];

const CLEAN_RESULT = [
  {
    name: 'João Assunção',
    cpf: '01234567890',
    registration: '00042',
    hiredOn: '2027-03-01',
    team: 'Produção',
    openingBalance: '1830',
  },
  {
    name: 'Inês Araújo',
    cpf: '52998224725',
    registration: 'A7',
    hiredOn: '1998-12-25',
    team: 'Balcão',
    openingBalance: '-255',
  },
];

const respelled = (column, joao, ines) =>
  csvOf([HEADINGS, JOAO.with(column, joao), INES.with(column, ines)]);

const excelDate = (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' });

const forms = {
  semicolons: () => csvOf(CLEAN),
  commas: () => csvOf(CLEAN, ','),
  'quoted cells and Unix line ends': () =>
    csvOf(CLEAN.map((row) => row.map((cell) => `"${cell}"`))).replaceAll('\r', ''),
  'UTF-8 with a byte order mark': () => `\uFEFF${csvOf(CLEAN)}`,
  'Windows-1252': () => Buffer.from(csvOf(CLEAN), 'latin1'),
  'Excel’s Unicode text': () => Buffer.from(`\uFEFF${csvOf(CLEAN, '\t')}`, 'utf16le'),
  'English headings': () =>
    csvOf([
      ['Full name', 'cpf', 'Employee No.', 'hiredOn', 'DEPARTMENT', 'opening_balance'],
      JOAO,
      INES,
    ]),
  'a payroll system’s headings': () =>
    csvOf([
      [
        'NOME DO FUNCIONARIO',
        'C.P.F.',
        'Nº Matrícula *',
        'Dt. Admissão (dd/mm/aaaa)',
        ' Setor ',
        'Banco de Horas',
      ],
      JOAO,
      INES,
    ]),
  'columns in another order': () => csvOf(CLEAN.map((row) => row.toReversed())),
  'a column that we do not use': () =>
    csvOf([
      ['Salário', ...HEADINGS],
      ['1.234,50', ...JOAO],
      ['2.000,00', ...INES],
    ]),
  'a title, empty rows and repeated headings': () =>
    csvOf([
      ['Padaria, Café e Cia., março de 2027'],
      [],
      HEADINGS,
      JOAO,
      ['', '', ''],
      HEADINGS,
      INES,
      [],
    ]),
  'a row of totals': () => csvOf([...CLEAN, ['Total de empregados', '2']]),
  'masked CPFs': () => respelled(1, '012.345.678-90', '529.982.247-25'),
  'a CPF that lost its zero': () => respelled(1, '1234567890', '52998224725'),
  'short dates': () => respelled(3, '1/3/27', '25.12.98'),
  'ISO dates': () => respelled(3, '2027-03-01', '1998-12-25 00:00:00'),
  'month names': () => respelled(3, '1 de março de 2027', 'Dec 25, 1998'),
  'balances with units': () => respelled(5, '+30h30', '−255 min'),
  'thousands marks': () => respelled(5, '1.830,00 min', '(4.25 h)'),
  'a workbook with real dates, numbers and durations': () =>
    workbookOf({
      Capa: [['Cadastro de pessoal']],
      Dados: [
        ['Relação de empregados'],
        [],
        HEADINGS,
        [
          JOAO[0],
          1234567890,
          '00042',
          excelDate('2027-03-01'),
          JOAO[4],
          { value: 1830 / 1440, format: '[h]:mm' },
        ],
        [INES[0], 52998224725, 'A7', excelDate('1998-12-25'), INES[4], '-04:15'],
      ],
    }),
};

test.each(Object.keys(forms))('a file with %s gives the clean file’s result', async (form) => {
  const { rows } = await preview(await forms[form]());
  expect(rows.map(({ values }) => values)).toEqual(CLEAN_RESULT);
});

describe('what a file leaves open is asked, not guessed', () => {
  test('dates that look month first', async () => {
    const file = respelled(3, '03/01/2027', '12/25/1998');
    expect(await preview(file)).toMatchObject({ refused: 2, questions: ['dateOrder'] });
    const { rows } = await preview(file, { dateOrder: 'month_first' });
    expect(rows.map(({ values }) => values)).toEqual(CLEAN_RESULT);
  });

  test('balances with no unit', async () => {
    const file = respelled(5, '30,5', '-4,25');
    expect(await preview(file)).toMatchObject({ refused: 2, questions: ['balanceUnit'] });
    const { rows } = await preview(file, { balanceUnit: 'hours' });
    expect(rows.map(({ values }) => values)).toEqual(CLEAN_RESULT);
  });

  test('unknown headings', async () => {
    const file = csvOf([['Quem', 'Doc', 'Matrícula', 'Admissão', 'Célula', 'Saldo'], JOAO, INES]);
    const { obstacle, columns } = await preview(file);
    expect(obstacle).toMatch(/CPF column/);
    expect(columns[1]).toEqual({ column: 2, heading: 'Doc', example: '01234567890', field: null });
    await expect(importInto(company, file)).rejects.toMatchObject({ code: 'import_no_cpf_column' });

    const { rows } = await preview(file, { mapping: '1:name,2:cpf,5:team' });
    expect(rows.map(({ values }) => values)).toEqual(CLEAN_RESULT);
  });

  test('two columns with one heading', async () => {
    const file = csvOf(CLEAN.map((row) => [...row, row[0]]));
    expect((await preview(file)).obstacle).toMatch(/More than one column holds “Name”/);
    expect(await preview(file, { mapping: '7:skip' })).toMatchObject({ created: 2 });
  });

  test('a workbook with a sheet for each branch', async () => {
    const file = await workbookOf({ Matriz: [HEADINGS, JOAO], Filial: [HEADINGS, INES] });
    expect(await preview(file)).toMatchObject({
      sheets: ['Matriz', 'Filial'],
      sheet: null,
      rows: [],
    });
    expect((await preview(file, { sheet: 'Filial' })).rows).toMatchObject([
      { name: 'Inês Araújo' },
    ]);
  });
});

test.each([
  [0, 'JoÃ£o', /accents are garbled/],
  [1, '1,23457E+09', /Format the column as text/],
  [3, '31/02/2027', /Invalid date/],
  [3, '46447', /Format the column as a date/],
  [4, '#N/D', /formula error/],
  [5, '#DIV/0!', /formula error/],
  [5, '12:75', /hours and minutes/],
])('in column %i, %s is refused with its cause', async (column, cell, cause) => {
  const { rows } = await preview(respelled(column, cell, INES[column]));
  expect(rows).toMatchObject([
    { row: 2, problems: [{ value: cell, message: expect.stringMatching(cause) }] },
    { outcome: 'created' },
  ]);
});

async function workbookWithSheet(rewrite) {
  const parts = unzipSync(await workbookOf({ Dados: CLEAN }));
  const path = 'xl/worksheets/sheet1.xml';
  const sheet = strToU8(rewrite(Buffer.from(parts[path]).toString()));
  return Buffer.from(zipSync({ ...parts, [path]: sheet }, { level: 1 }));
}

test('a workbook’s failed formula is refused, not taken for an empty cell', async () => {
  const file = await workbookWithSheet((xml) =>
    xml.replace(/<c r="E2".*?<\/c>/, '<c r="E2" t="e"><v>#N/A</v></c>'),
  );
  expect((await preview(file)).rows[0].problems).toMatchObject([{ field: 'team', value: '#N/A' }]);
});

const FARTHEST_CELL = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';

test.each([
  ['an empty file', 'import_empty', () => ''],
  ['headings alone', 'import_empty', () => csvOf([HEADINGS])],
  ['people with no headings', 'import_no_headings', () => csvOf([JOAO, INES])],
  ...['Jo\xC6o', 'JO\xC7O', 'M\xA0rcia', 'Jos\x82', 'L\xE9CIA'].map((name) => [
    `an MS-DOS CSV whose only accent is in ${name}`,
    'import_dos_csv',
    () =>
      Buffer.from(
        csvOf([
          ['Nome', 'CPF'],
          [name, JOAO[1]],
        ]),
        'latin1',
      ),
  ]),
  ['an old .xls', 'import_unreadable', () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
  [
    'half a workbook',
    'import_unreadable',
    async () => (await workbookOf({ Dados: CLEAN })).subarray(0, 900),
  ],
  ['a quote that never closes', 'import_open_quote', () => respelled(0, '"João', 'Inês')],
  ['20,001 rows', 'import_too_many_rows', () => csvOf(staffRows(20_001))],
  ['300 columns', 'import_too_wide', () => csvOf([Array(300).fill('CPF'), [cpfNumbered(1)]])],
  ['a file over 10 MB', 'file_too_large', () => 'a'.repeat(10 * 1024 * 1024 + 1)],
  [
    'a small workbook that unpacks huge',
    'import_workbook_too_large',
    () => workbookWithSheet((xml) => xml + ' '.repeat(2 ** 26)),
  ],
  [
    'a workbook with a cell in its far corner',
    'import_workbook_too_large',
    () => workbookWithSheet((xml) => xml.replace('</sheetData>', FARTHEST_CELL)),
  ],
  [
    'a workbook whose cells all share one long text',
    'import_workbook_too_large',
    () => workbookOf({ Dados: Array(120).fill(Array(20).fill('a'.repeat(30_000))) }),
  ],
])('%s is refused whole', async (_, code, content) => {
  await expect(preview(await content())).rejects.toMatchObject({ code });
});
