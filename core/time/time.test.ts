import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonthsToDate, dateOfDayNumber, isWithin } from './calendar';
import { formatBalance } from './minutes';
import { payPeriod, payPeriodOn } from './pay-period';
import { fixedOffsetAt, instantOf, localDateOf, localTimeOf } from './zone';

test('local dates and times follow the zone rules, daylight saving included', () => {
  const instants = fc.integer({ min: Date.UTC(2017, 0), max: Date.UTC(2028, 0) });
  const zones = fc.constantFrom('America/Sao_Paulo', 'America/Cuiaba', 'America/Noronha');
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      expect(`${localDateOf(instant, zone)} ${localTimeOf(instant, zone)}`).toBe(
        format(new TZDate(instant, zone), 'yyyy-MM-dd HH:mm'),
      );
    }),
    { seed: 671, numRuns: 1000 },
  );
});

test('a fixed offset stands in for a zone name', () => {
  const noon = Date.parse('2027-03-01T12:00:00Z');
  expect(fixedOffsetAt(noon, 'America/Manaus')).toBe('-04:00');
  expect(localTimeOf(noon, '-04:00')).toBe('08:00');
  expect(instantOf('2027-03-01', '08:00', '-04:00')).toBe(noon);
});

test('a month that lacks the day ends on its last', () => {
  expect(addMonthsToDate('2026-08-31', 6)).toBe('2027-02-28');
  expect(addMonthsToDate('2028-03-31', -1)).toBe('2028-02-29');
});

test('balances carry their sign', () => {
  expect([27, 0, -240, 6000].map(formatBalance)).toEqual(['+00:27', '00:00', '−04:00', '+100:00']);
});

test('with closing day 20, March runs from 21 February to 20 March', () => {
  expect(payPeriod('2027-03', { closingDay: 20, closed: {} })).toEqual({
    from: '2027-02-21',
    to: '2027-03-20',
  });
});

test('every date is in its pay period, also around a month closed under another closing day', () => {
  const closed = { '2027-02': { from: '2027-01-21', to: '2027-02-20' } };
  const dates = fc.integer({ min: 20780, max: 20950 }).map(dateOfDayNumber);
  fc.assert(
    fc.property(dates, fc.option(fc.integer({ min: 1, max: 31 })), (date, closingDay) => {
      const calendar = { closingDay, closed };
      expect(isWithin(date, payPeriodOn(date, calendar))).toBe(true);
      expect(payPeriod('2027-02', calendar)).toEqual(closed['2027-02']);
    }),
    { seed: 671, numRuns: 500 },
  );
});
