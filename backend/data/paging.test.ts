import { range } from 'es-toolkit/math/range';
import { expect, test } from 'vitest';
import { firstRowsOf } from './paging';

test.each([
  { oneIn: 1, asked: 125 },
  { oneIn: 10, asked: 2000 },
  { oneIn: 999, asked: 10_000 },
])('a page with a row for one person in $oneIn asks about $asked', async ({ oneIn, asked }) => {
  const seen: number[] = [];
  const rows = await firstRowsOf(range(10_000), 100, async (some) => {
    seen.push(...some);
    return some.filter((person) => person % oneIn === 0);
  });
  expect([seen, rows]).toEqual([range(asked), range(0, asked, oneIn)]);
});
