import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../../time/calendar';
import { expiryOf } from './expiry';
import { advanceBank, EMPTY_BANK } from './position';
import { splitPayout, summarizeBank } from './summary';

const move = (date, minutes, { origin = 'daily', months = 6, dayOff = false, ...rate } = {}) => ({
  date,
  minutes,
  origin,
  rates:
    minutes > 0 || origin === 'payout'
      ? [{ minutes: Math.abs(minutes), percent: 50, factor: 1, restDay: false, ...rate }]
      : [],
  expiresOn: minutes > 0 ? expiryOf(date, { bankExpiryMonths: months }) : null,
  offsetsRestCredit: dayOff,
});
const positionOn = (date, movements) =>
  advanceBank(
    EMPTY_BANK,
    movements.filter((movement) => movement.date <= date),
    date,
  );
const bankOn = (date, movements) => summarizeBank(positionOn(date, movements), date);

describe('the time bank', () => {
  it('uses the oldest credit first, and owes only what is left when it expires', () => {
    const movements = [move('2027-01-11', 120), move('2027-02-10', 60), move('2027-03-05', -150)];
    expect(bankOn('2027-07-31', movements)).toMatchObject({
      balanceMin: 30,
      dueMin: 0,
      expiringSoonMin: 30,
      nextExpiryOn: '2027-08-10',
    });
    expect(bankOn('2027-08-09', movements).dueMin).toBe(0);
    expect(bankOn('2027-08-10', movements)).toMatchObject({ balanceMin: 30, dueMin: 30 });
  });

  it('pays off an earlier debit before keeping a credit', () => {
    const movements = [move('2027-01-11', -100), move('2027-02-10', 130)];
    expect(bankOn('2027-01-31', movements)).toMatchObject({ balanceMin: -100, payableMin: 0 });
    expect(bankOn('2027-12-31', movements).dueMin).toBe(30);
  });

  it('does not let a later debit cancel hours that are already owed in money', () => {
    const movements = [move('2027-01-11', 120), move('2027-07-11', -45)];
    expect(bankOn('2027-07-31', movements)).toMatchObject({ balanceMin: 75, dueMin: 120 });
  });

  it('expires each credit by the term in force when it was earned', () => {
    const movements = [
      move('2027-01-11', 120, { months: 12 }),
      move('2027-02-10', 60, { months: 1 }),
    ];
    expect(bankOn('2027-03-10', movements).dueMin).toBe(60);
  });

  it('keeps each credit’s rate through to the payout', () => {
    const earned = [
      move('2027-01-01', 240, { percent: 100 }),
      move('2027-01-11', 60),
      move('2027-01-12', -40),
    ];
    const position = positionOn('2027-07-05', earned);
    expect(splitPayout(position, 230)).toMatchObject([
      { percent: 100, minutes: 200 },
      { percent: 50, minutes: 30 },
    ]);
    expect(splitPayout(position, 261)).toBeNull();

    const paid = [
      move('2027-07-05', -200, { origin: 'payout', percent: 100 }),
      move('2027-07-05', -30, { origin: 'payout' }),
    ];
    expect(bankOn('2027-07-31', [...earned, ...paid])).toMatchObject({
      balanceMin: 30,
      due: [{ percent: 50, minutes: 30 }],
    });
  });

  const holidayWork = move('2027-01-01', 600, { percent: 100, restDay: true });

  it('keeps holiday credit from lateness and from debt', () => {
    const movements = [move('2026-12-30', -100), holidayWork, move('2027-01-04', -60)];
    expect(bankOn('2027-07-01', movements)).toMatchObject({
      balanceMin: 440,
      dueMin: 600,
      debtMin: 160,
    });
  });

  it('lets a whole day off use it', () => {
    const movements = [holidayWork, move('2027-01-04', -480, { dayOff: true })];
    expect(bankOn('2027-07-01', movements)).toMatchObject({ dueMin: 120, debtMin: 0 });
  });

  it('pays multiplied credit as the minutes that were worked', () => {
    expect(bankOn('2027-12-31', [move('2027-01-04', 180, { factor: 1.5 })])).toMatchObject({
      dueMin: 180,
      due: [{ percent: 50, minutes: 120 }],
    });
  });

  it.each([
    ['2027-03-20', { bankExpiryMonths: 4, bankCycleStart: '2027-03-21' }, '2027-03-21'],
    ['2027-03-21', { bankExpiryMonths: 4, bankCycleStart: '2027-03-21' }, '2027-07-21'],
    ['2026-01-31', { bankExpiryMonths: 6, bankCycleStart: '2027-01-01' }, '2026-07-01'],
    ['2027-03-01', { bankExpiryMonths: 6, bankExpiryDays: 60 }, '2027-04-30'],
  ])('credit of %s under %j falls due on %s', (date, term, due) => {
    expect(expiryOf(date, term)).toBe(due);
  });
});

describe('for any movements', () => {
  const histories = fc
    .array(
      fc.record({
        day: fc.nat(400),
        minutes: fc.integer({ min: -500, max: 500 }),
        payout: fc.boolean(),
        percent: fc.constantFrom(50, 100),
        restDay: fc.boolean(),
        dayOff: fc.boolean(),
        factor: fc.constantFrom(1, 1.5),
        months: fc.constantFrom(1, 6, 12),
      }),
      { maxLength: 60, size: 'max' },
    )
    .map((drafts) =>
      drafts
        .sort((a, b) => a.day - b.day)
        .map(({ day, minutes, payout, ...more }) =>
          move(addDays('2027-01-01', day), minutes, {
            ...more,
            origin: payout && minutes < 0 ? 'payout' : 'daily',
          }),
        ),
    );
  const END = '2028-03-01';

  it('the bank conserves minutes', () => {
    const conserves = (movements) => {
      const total = movements.reduce((sum, { minutes }) => sum + minutes, 0);
      expect(bankOn(END, movements).balanceMin).toBe(total);
    };
    fc.assert(fc.property(histories, conserves), { seed: 59 });
  });

  it('carrying on from a saved position equals replaying everything', () => {
    const resumes = (movements, day) => {
      const savedOn = addDays('2027-01-01', day);
      const later = movements.filter(({ date }) => date > savedOn);
      expect(advanceBank(positionOn(savedOn, movements), later, END)).toEqual(
        positionOn(END, movements),
      );
    };
    fc.assert(fc.property(histories, fc.nat(400), resumes), { seed: 59 });
  });
});
