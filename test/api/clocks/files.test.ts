import { formWith } from '@prumo/dev/server/api-client';
import { trailerLine, workerLine } from '@prumo/dev/server/clock-files';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { ANA_PIS, foundWithClock } from './scene';

const server = await useServer();
const { admin, ana, clock, header, punched, send } = await foundWithClock(server);

const DAY = '08:00 12:00 13:00 17:30';
const SIGNATURE = 'K'.repeat(100);
const tried = (file, query = '') => send(file, `dryRun=true&${query}`);
const causesOf = (lines) => lines.map(({ line, cause }) => `${line} ${cause}`);

describe.each(['671', '1510', '595'])('a file in layout %s', (layout) => {
  const [first, punches, last] = [
    header(layout),
    punched('2027-04-02', DAY, layout === '671' ? ana.cpf : ANA_PIS, layout),
    trailerLine(layout, 9),
  ];
  const tidy = [first, ...punches, last, SIGNATURE];

  test.each(
    Object.entries({
      tidy,
      'with no header': [...punches, last],
      'with its header and name last': [...punches, last, SIGNATURE, first, 'AFD0000400.txt'],
      'out of order': [first, ...punches.toReversed()],
      'saved as UTF-8, with LF': Buffer.from(`\ufeff${tidy.join('\n')}`),
      'saved as UTF-16': Buffer.from(`\ufeff${tidy.join('\r\n')}`, 'utf16le'),
      'with blank lines, spaces and an end mark': Buffer.from(
        `${tidy.join('  \r\r')}\r\n\x1a`,
        'latin1',
      ),
    }),
  )('reads the same %s', async (_, file) => {
    const { effect, ...report } = await tried(file);
    expect(report).toMatchObject({ added: 4, refused: 0, questions: [], warnings: [] });
    expect(effect.people).toMatchObject([{ name: 'Ana Lima', balanceMin: 30 }]);
  });

  test.each([
    ['other_clock', { serial: '77' }],
    ['other_employer', { cnpj: '11222333000181' }],
  ])('is questioned as %s, wherever its header stands', async (cause, other) => {
    const foreign = header(layout, other);
    for (const lines of [
      [foreign, ...punches],
      [...punches, last, foreign],
    ]) {
      const file = Buffer.from(lines.join('\n'));
      expect(await tried(file)).toMatchObject({ added: 0, refused: 4, questions: [{ cause }] });
      expect(await tried(file, 'acceptOthers=true')).toMatchObject({ added: 4, refused: 0 });
    }
  });
});

test('a person is found by each way in which clocks write a CPF or PIS', async () => {
  const ids = [ANA_PIS, `${ANA_PIS} `, `${ana.cpf} `, `9${ana.cpf}`, `8${ana.cpf.slice(0, 10)}4`];
  for (const layout of ['671', '1510', '595']) {
    const lines = ids.flatMap((id, hour) => punched('2027-04-02', `1${hour}:00`, id, layout));
    expect(await tried(lines)).toMatchObject({ added: 5, unmatched: 0, refused: 0 });
  }
});

test('bad lines are named, and the rest come in', async () => {
  const [cut, edited] = punched('2027-04-01', '08:00 12:00');
  const report = await tried([
    header(),
    cut.slice(0, 25),
    edited.replace('1200', '1201'),
    ...punched('2027-02-30', '08:00'),
    ...punched('2027-04-01', '25:00'),
    '',
    ...punched('2001-01-01', '00:03'),
    ...punched('2027-04-06', '08:00'),
    'ERRO DE LEITURA',
    ...punched('2027-04-02', '08:00 08:00 17:00'),
  ]);
  expect(report).toMatchObject({ added: 3, repeated: 1, unmatched: 0, refused: 6 });
  expect(causesOf(report.refusals)).toEqual([
    '2 damaged_line',
    '4 impossible_date',
    '5 impossible_date',
    '7 too_old',
    '8 future_date',
    '9 damaged_line',
  ]);
  expect(causesOf(report.warnings)).toEqual(['3 wrong_checksum']);
});

test('of several clocks joined, only the others are questioned', async () => {
  const report = await tried([
    header('1510', { serial: '2' }),
    ...punched('2027-04-01', '08:00', ANA_PIS, '1510'),
    trailerLine('1510', 1),
    header('1510'),
    ...punched('2027-04-02', DAY, ANA_PIS, '1510'),
  ]);
  expect(report).toMatchObject({ added: 4, questions: [{ line: 1, serial: '00000000000000002' }] });
  expect(causesOf(report.refusals)).toEqual(['2 other_clock']);
});

test('an unmatched id comes with the name that the clock has for it', async () => {
  const enrolled = workerLine(
    '595',
    { nsr: 900, time: '2027-04-03 07:00', worker: '19' },
    'JOÃO LUZ',
  );
  const lines = [
    ...punched('2027-04-01', '08:00', '19'),
    ...punched('2027-04-02', '08:00', '19'),
    enrolled,
  ];
  for (const file of [lines, Buffer.from(lines.join('\n'))]) {
    expect((await tried(file)).unmatchedIds).toEqual([
      {
        workerId: '000000000019',
        name: 'JOÃO LUZ',
        punches: 2,
        line: 1,
        from: '2027-04-01',
        to: '2027-04-02',
      },
    ]);
  }
});

test('a file past the usual upload limit is read to its last line', async () => {
  const padding = Array(120_000).fill(' '.repeat(99));
  const [punch] = punched('2027-04-02', '08:00');
  const report = await tried([punch, ...padding, punch, 'x']);
  expect(report).toMatchObject({ added: 1, repeated: 1, refusals: [{ line: 120_003 }] });
});

test.each([
  ['an empty file', 'not_an_afd', () => ''],
  ['a spreadsheet', 'not_an_afd', () => 'nome;data\nAna;01/04/2027\n'],
  ['one endless line', 'not_an_afd', () => '1'.repeat(5_000_000)],
  ['a file over 50 MB', 'clock_file_too_large', () => Buffer.alloc(50 * 1024 * 1024 + 1)],
])('%s is refused', async (_, code, content) => {
  await expect(admin.post(`/clocks/${clock.id}/import`, formWith(content()))).rejects.toMatchObject(
    { code },
  );
});
