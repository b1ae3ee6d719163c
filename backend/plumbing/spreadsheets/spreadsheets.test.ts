import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { csvChunks, unguarded } from './csv';
import { xlsxOf } from './xlsx';

const tableOf = (types, ...rows) => ({
  title: 'Horas',
  columns: types.map((type, index) => ({ header: type, type, value: (row) => row[index] })),
  rows,
});

const everyType = ['text', 'code', 'date', 'integer', 'duration', 'ratio'];
const csvOf = (table) => [...csvChunks(table)].join('');
const partOf = (xlsx, path) => strFromU8(unzipSync(xlsx)[path]);

describe('a CSV file', () => {
  test('is written as Excel expects it in Brazil', () => {
    const table = tableOf(
      everyType,
      ['João; "Jota"', '00042', '2027-03-01', 3, -90, 0.955],
      ['=1+1', '42', null, 0, 60, null],
    );
    expect(csvOf(table)).toBe(
      '\uFEFFtext;code;date;integer;duration (h);ratio\r\n' +
        '"João; ""Jota""";"=""00042""";01/03/2027;3;-1,50;95,5%\r\n' +
        "'=1+1;42;;0;1,00;\r\n",
    );
  });

  test('turns no text into a formula, and gives every text back', () => {
    const awkward = fc.string({ unit: fc.constantFrom(...`=+-@'";\t\r\n 01E/a😀`), minLength: 1 });
    const property = fc.property(awkward, fc.constantFrom('text', 'code'), (text, type) => {
      const csv = csvOf(tableOf([type, 'integer'], [text, 1]));
      const [, [cell]] = Papa.parse(csv, { delimiter: ';', newline: '\r\n' }).data;
      expect(cell).not.toMatch(/^\s*(=(?!"[\d.,/:E-]+"$)|[+@-])/);
      expect(unguarded(cell)).toBe(text);
    });
    fc.assert(property, { seed: 671, numRuns: 1000 });
  });
});

describe('an XLSX file', () => {
  test.each([90, -90])('has real dates and numbers beside a balance of %i', async (minutes) => {
    const xlsx = await xlsxOf(tableOf(everyType, ['=1+1', '00042', '2027-03-01', 3, minutes, 0.5]));
    const [, [name, code, date, count, , ratio]] = await readSheet(xlsx);
    expect([name, code, date, count, ratio]).toEqual([
      '=1+1',
      '00042',
      new Date('2027-03-01'),
      3,
      0.5,
    ]);
    const sheet = partOf(xlsx, 'xl/worksheets/sheet1.xml');
    expect(sheet).toContain(`<v>${minutes / 1440}</v>`);
    expect(sheet).not.toContain('<f>');
    expect(partOf(xlsx, 'xl/workbook.xml').includes('date1904="1"')).toBe(minutes < 0);
  });

  test('gives every text back as text, in its own row and column', async () => {
    const texts = ['</t></is><f>1</f>', 'A & "B" $&', '_x0041_', 'João 😀', null];
    const rows = texts.map((text, place) => [text, place]);
    const [, ...read] = await readSheet(await xlsxOf(tableOf(['text', 'integer'], ...rows)));
    expect(read).toEqual(rows);
  });

  test('with no rows still has its headers', async () => {
    expect(await readSheet(await xlsxOf(tableOf(everyType)))).toEqual([everyType]);
  });
});
