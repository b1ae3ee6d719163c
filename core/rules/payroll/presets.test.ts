import { describe, expect, test } from 'vitest';
import { layoutDefinition } from '../../contracts/payroll/layouts';
import { january, person } from './payroll.fixtures';
import { presetIds, presets } from './presets';

/** Cuts a line at the given last positions, which must use it up. */
function fieldsOf(line, ...ends) {
  expect(line).toHaveLength(ends.at(-1));
  return ends.map((end, index) => line.slice(ends[index - 1] ?? 0, end));
}

const overtime = [person({ overtime50: 630 })];
const absent = [
  person(
    { absenceDays: 2, lostRest: 1 },
    { dates: { absenceDays: ['2027-01-04', '2027-01-05'], lostRest: ['2027-01-10'] } },
  ),
];

describe('Domínio', () => {
  test('has record, employee, month, item, run, amount and company in 48 characters', () => {
    const [line] = january(presets.dominio, overtime).lines;
    expect(fieldsOf(line, 2, 12, 18, 27, 29, 38, 48).join(' ')).toBe(
      '10 0000000007 202701 000000150 11 000001050 0000000003',
    );
  });

  test('has a four-digit item in its older edition', () => {
    const [line] = january(presets['dominio-43'], overtime).lines;
    expect(fieldsOf(line, 2, 12, 18, 22, 24, 33, 43).join(' ')).toBe(
      '10 0000000007 202701 0150 11 000001050 0000000003',
    );
  });

  test('lists each absent day and lost rest straight after its entry', () => {
    expect(january(presets.dominio, absent).lines).toEqual([
      '100000000007202701000000040110000002000000000003',
      '11202701041',
      '11202701051',
      '100000000007202701000000042110000001000000000003',
      '11202701102',
    ]);
  });
});

describe('TOTVS RM', () => {
  const fieldsOfRm = (line) => fieldsOf(line, 16, 24, 28, 34, 49, 64, 79, 80, 81);

  test('fills both the hours and the reference, whatever the company’s hour format', () => {
    const people = [person({ overtime50: 630 }, { code: '00007' })];
    const settings = { codes: { overtime50: '0150' }, hourFormat: 'hours_minutes' };
    expect(fieldsOfRm(january(presets['totvs-rm'], people, settings).lines[0])).toEqual([
      '00007           ',
      '05022027',
      '0150',
      '010:30',
      '000000000010.50',
      '000000000000.00',
      '000000000000.00',
      'N',
      'N',
    ]);
  });

  test('gives days in the reference alone', () => {
    const { lines } = january(presets['totvs-rm'], absent);
    expect(lines.map((line) => fieldsOfRm(line).slice(2, 5))).toEqual([
      ['40  ', '000:00', '000000000002.00'],
      ['42  ', '000:00', '000000000001.00'],
    ]);
  });
});

describe('Sage/IOB', () => {
  const first40 = ['000007', '0150', '00000010500000', '  ', '00000000000000'];

  test('has employee, event, a quantity of six decimals and no money', () => {
    const [line] = january(presets.sage, overtime).lines;
    expect(fieldsOf(line, 6, 10, 24, 26, 40)).toEqual(first40);
  });

  test('adds the company and the month in its 50-character edition', () => {
    const [line] = january(presets['sage-50'], overtime).lines;
    expect(fieldsOf(line, 6, 10, 24, 26, 40, 44, 50)).toEqual([...first40, '0003', '012027']);
  });
});

test.each(presetIds)('%s can be saved as the start of a company’s own layout', (id) => {
  expect(layoutDefinition.parse(presets[id])).toEqual(presets[id]);
});
