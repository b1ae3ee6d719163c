import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { separators } from './layout';
import { column, delimited, january, person } from './payroll.fixtures';
import { presets } from './presets';

const simple = delimited(['employeeCode', 'itemCode', 'quantity']);
const anHour = (details) => person({ overtime50: 60 }, details);

describe('quantities', () => {
  test.each([
    ['decimal', '10,50'],
    ['hours_minutes', '10,30'],
    ['minutes', '630,00'],
  ])('in the %s format, 630 minutes are %s and a day is still a day', (hourFormat, written) => {
    const people = [person({ overtime50: 630, absenceDays: 1 })];
    expect(january(simple, people, { hourFormat }).lines).toEqual([
      `7;150;${written}`,
      '7;40;1,00',
    ]);
  });

  test('can be read back to the minute in every spelling', () => {
    const layout = delimited(['decimalHours', 'quantity', 'clockHours', 'wholeMinutes']);
    const sexagesimal = (text) => text.slice(0, -3) * 60 + Number(text.slice(-2));
    const property = fc.property(fc.integer({ min: 1, max: 60_000 }), (minutes) => {
      const people = [person({ overtime50: minutes })];
      const [line] = january(layout, people, { hourFormat: 'hours_minutes' }).lines;
      const [decimal, company, clock, whole] = line.split(';');
      expect([
        Math.round(decimal.replace(',', '.') * 60),
        sexagesimal(company),
        sexagesimal(clock),
        Number(whole),
      ]).toEqual(Array(4).fill(minutes));
    });
    fc.assert(property, { seed: 630, numRuns: 500 });
  });

  test('under one code are added as minutes and converted once', () => {
    const people = [person({ overtime50: 20, bankPayout50: 20, missingBreak: 20 })];
    const codes = { bankPayout50: '150', missingBreak: '150' };
    expect(january(simple, people, { codes }).lines).toEqual(['7;150;1,00']);
  });

  test('under `0050` and `50` are one line only where the layout pads codes with zeros', () => {
    const people = [person({ overtime50: 20, missingBreak: 20 })];
    const codes = { overtime50: '0050', missingBreak: '50' };
    const linesIn = (layout) => january(layout, people, { codes }).lines.length;
    expect([presets['totvs-rm'], simple, presets.sage].map(linesIn)).toEqual([2, 2, 1]);
  });

  test('of zero, or of an item that is left out, get no line and need no code', () => {
    const people = [person({}), person({ night: 400 })];
    expect(january(simple, people, { codes: { night: false } })).toEqual({
      lines: [],
      problems: [],
    });
  });
});

describe('a file is refused', () => {
  const problemsOf = (...given) => january(...given).problems;

  test('naming every item that has a total and no code', () => {
    const people = [person({ lateness: 5, overtime50: 9 }), person({ night: 60 }, { code: '8' })];
    expect(problemsOf(simple, people)).toEqual([
      'These pay items have a total and no code: Night hours, Lateness.',
    ]);
  });

  test('when a code or a quantity is too wide', () => {
    const settings = { codes: { overtime50: '15000' }, companyCode: '12345' };
    expect(problemsOf(presets['sage-50'], [anHour({ code: '1234567' })], settings)).toEqual([
      'Ana: “1234567” does not fit its column of 6 characters.',
      'Overtime 50%: “15000” does not fit its column of 4 characters.',
      'Company: “12345” does not fit its column of 4 characters.',
    ]);
    expect(problemsOf(presets['totvs-rm'], [person({ overtime50: 60_000 })])).toEqual([
      'Ana, Overtime 50%: “1000:00” does not fit its column of 6 characters.',
    ]);
  });

  test('but not for zeros in front of a number that fits', () => {
    const { lines, problems } = january(presets.sage, [anHour({ code: '0000000042' })]);
    expect([lines[0].slice(0, 6), problems]).toEqual(['000042', []]);
  });

  test('when two people’s codes become one', () => {
    const people = [anHour({ code: '042' }), anHour({ name: 'Bia', code: '42' })];
    expect(problemsOf(presets.sage, people)).toEqual([
      'Ana, Bia: both would be written with the same code, “000042”.',
    ]);
    expect(problemsOf(simple, people)).toEqual([]);
  });

  test.each([
    [presets.dominio, 'A7', 'takes only numeric codes'],
    [presets['totvs-rm'], 'Ç7', 'has characters'],
    [simple, '7;8', 'has characters'],
    [simple, '=7', 'has characters'],
  ])('when a code would be misread (%#)', (layout, code, reason) => {
    expect(problemsOf(layout, [anHour({ code })])).toEqual([expect.stringContaining(reason)]);
  });

  test('without the company’s code or a PIS, only if the layout has them', () => {
    expect(problemsOf(presets.sage, [anHour()], { companyCode: null })).toEqual([]);
    expect(
      problemsOf(delimited(['companyCode', 'pis']), [anHour()], { companyCode: null }),
    ).toEqual([
      'This layout needs the company’s code in the payroll system.',
      'Ana: this layout needs a PIS, and none is on record.',
    ]);
  });
});

describe('a layout of the company’s own', () => {
  test('can have a heading, line numbers, dates and any padding', () => {
    const columns = [
      column('lineNumber', { width: 3, fill: 'zeros' }),
      'cnpj',
      'cpf',
      column('periodStart', { dateFormat: 'DDMMYY' }),
      column('periodEnd', { dateFormat: 'DD/MM/YYYY' }),
      column('employeeName', { width: 8 }),
      column('clockHours', { width: 6, fill: 'spaces_before' }),
    ];
    const people = [person({ overtime50: 90, absenceDays: 2 }, { name: 'João D’Ávila' })];
    expect(january(delimited(columns, { firstLine: 'MOV' }), people).lines).toEqual([
      'MOV',
      '001;12ABC34501DE35;52998224725;211226;20/01/2027;Joao D A; 01:30',
      '002;12ABC34501DE35;52998224725;211226;20/01/2027;Joao D A;     2',
    ]);
  });

  test('with a line per employee names a total that has no column', () => {
    const quantities = ['overtime50', 'night'].map((item) => column('quantity', { item }));
    const grid = delimited(['employeeCode', ...quantities], { linePer: 'employee' });
    expect(january(grid, [person({ night: 30, lateness: 5 }), person({})])).toEqual({
      lines: ['7;0,00;0,50'],
      problems: ['These pay items have a total and no column in the layout: Lateness.'],
    });
  });

  test('keeps its shape whatever is in a name', () => {
    const names = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...`;,|\t\r\n"=+-@ ç😀；a`) }),
    );
    const property = fc.property(names, fc.constantFrom(...separators), (name, separator) => {
      const columns = [column('employeeName', { width: 20 }), 'itemCode'];
      const { lines } = january(delimited(columns, { separator }), [anHour({ name })]);
      expect(lines).toHaveLength(1);
      expect(lines[0].slice(0, 20)).toMatch(/^(?!-)[A-Za-z0-9 .'-]{20}$/);
      expect(lines[0].slice(20)).toBe(`${separator}150`);
    });
    fc.assert(property, { seed: 48, numRuns: 500 });
  });
});
