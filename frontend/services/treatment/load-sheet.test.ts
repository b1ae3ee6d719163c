import { countDaysToTreat } from '@prumo/core/contracts/treatment/treatment';
import { range } from 'es-toolkit/math/range';
import { expect, test, vi } from 'vitest';
import { call } from '../api/client';
import { loadSheet } from './load-sheet';
import { sheetOf } from './sheet';

vi.mock('../api/client', () => ({ call: vi.fn() }));

test.each([
  { days: 700, loaded: 700, unloaded: [null, 0] },
  { days: 5200, loaded: 5000, unloaded: [null, 200] },
])('of $days days the grid holds $loaded, and says so', async ({ days, loaded, unloaded }) => {
  vi.mocked(call).mockImplementation(async (endpoint, { query }) => {
    const start = Number(query.cursor ?? 0);
    if (endpoint === countDaysToTreat) return { count: days - start };
    const end = Math.min(days, start + query.limit);
    const items = range(start, end).map((employeeId) => ({ employeeId, date: '2027-03-01' }));
    return { items, nextCursor: end < days ? String(end) : null };
  });
  const sheet = sheetOf(`session of ${days}`);
  const told = new Set();
  sheet.subscribe((state) => told.add(state.unloaded));

  await loadSheet(sheet, { from: '2027-03-01', to: '2027-03-31' }, new AbortController());
  expect(sheet.getState().order).toHaveLength(loaded);
  expect([...told]).toEqual(unloaded);
});
