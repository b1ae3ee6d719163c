import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/calendar';
import { advanceBank, EMPTY_BANK } from '../hours/bank/position';
import { summarizeBank } from '../hours/bank/summary';
import { linesIn, linesOut } from './bank-transfer';

const [LAST_DAY, FIRST_DAY] = ['2027-03-31', '2027-04-01'];

const anyDay = fc.record({
  minutes: fc.integer({ min: -300, max: 300 }),
  percent: fc.constantFrom(50, 75, 100),
  factor: fc.constantFrom(1, 1.5),
  restDay: fc.boolean(),
  lastsDays: fc.integer({ min: 1, max: 180 }),
});

function movementOf({ lastsDays, ...credit }, index) {
  const date = addDays('2027-01-01', 3 * index);
  const { minutes } = credit;
  return {
    date,
    origin: 'daily',
    minutes,
    rates: minutes > 0 ? [credit] : [],
    expiresOn: addDays(date, lastsDays),
    offsetsRestCredit: false,
  };
}

const after = (start, lines, date) =>
  advanceBank(
    start,
    lines.map((line) => ({ ...line, date, origin: 'transfer', offsetsRestCredit: false })),
    date,
  );

test('a transfer empties any bank, and rebuilds one that falls due just the same', () => {
  fc.assert(
    fc.property(fc.array(anyDay, { maxLength: 30, size: 'max' }), (days) => {
      const bank = advanceBank(EMPTY_BANK, days.map(movementOf), LAST_DAY);
      expect(after(bank, linesOut(bank), LAST_DAY)).toEqual(EMPTY_BANK);
      const rebuilt = after(EMPTY_BANK, linesIn(bank, FIRST_DAY), FIRST_DAY);
      for (const date of [FIRST_DAY, '2027-05-15', '2028-01-01']) {
        const summaryOf = (position) => summarizeBank(after(position, [], date), date);
        expect(summaryOf(rebuilt)).toEqual(summaryOf(bank));
      }
    }),
    { seed: 18 },
  );
});
