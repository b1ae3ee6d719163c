import { expect, test } from 'vitest';
import * as z from 'zod';
import { spotCheck } from './spot-check';

const report = z.object({ month: z.string(), rows: z.array(z.object({ minutes: z.number() })) });
const rows = Array.from({ length: 500 }, (_, minutes) => ({ minutes }));

test('a long list arrives whole', () => {
  expect(spotCheck(report, { month: '2027-03', rows }).data).toEqual({ month: '2027-03', rows });
});

test.each([
  ['a page of HTML', '<html>'],
  ['a field missing beside the list', { rows }],
  ['a long list of something else', { month: '2027-03', rows: rows.map(String) }],
])('%s is refused', (_, answer) => {
  expect(spotCheck(report, answer).success).toBe(false);
});
