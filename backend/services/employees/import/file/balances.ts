import { percent } from '@prumo/core/contracts/agreements/hour-rules';
import type { ImportOptions } from '@prumo/core/contracts/employees/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import { putVacationOpening } from '@prumo/core/contracts/vacations/balances';
import { MINUTE_MS, type Minutes } from '@prumo/core/time/units';
import type { Value } from './sheet';

type Unit = ImportOptions['balanceUnit'];

const MOST_HOURS = 2000;

/** A workbook keeps a duration as a date after its day zero, which is in 1904 if it allows negative ones. */
const DAY_ZEROS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];

const NEGATIVE = /^[-−–](.*)$|^(.*)-$|^\((.*)\)$/;
const CLOCK = /^(\d+)(?::([0-5]\d)(?::00)?|h([0-5]?\d)(?:m|min)?)$/;
const THOUSANDS_MARK = /\.(?=\d{3},)|,(?=\d{3}\.)/;
// Three digits after a lone mark could be thousands, so they are not taken.
const AMOUNT =
  /^(\d+(?:[.,](?:\d{1,2}|\d{4,}))?)(?:(h|hs|horas?|hours?)|(m|min|minutos|minutes))?$/;

function inMinutes(amount: number, unit: Unit): number {
  if (!unit && amount !== 0) throw new Refusal('import_ambiguous_balance');
  return unit === 'hours' ? Math.sign(amount) * Math.round(Math.abs(amount) * 60) : amount;
}

function lengthOf(text: string, unit: Unit): number {
  const clock = CLOCK.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2] ?? clock[3]);
  const [, amount, hours, minutes] = AMOUNT.exec(text.replace(THOUSANDS_MARK, '')) ?? [];
  if (!amount) return NaN;
  return inMinutes(Number(amount.replace(',', '.')), hours ? 'hours' : minutes ? 'minutes' : unit);
}

const isPlausible = (minutes: number) =>
  Number.isInteger(minutes) && Math.abs(minutes) <= MOST_HOURS * 60;

function minutesIn(cell: Value, unit: Unit): number {
  if (typeof cell === 'number') return inMinutes(cell, unit);
  if (cell instanceof Date) {
    const readings = DAY_ZEROS.map((zero) => Math.round((cell.getTime() - zero) / MINUTE_MS));
    return readings.find(isPlausible) ?? NaN;
  }
  const text = String(cell).toLowerCase().replace(/\s/g, '');
  const debt = NEGATIVE.exec(text)?.slice(1).join('');
  return debt ? -lengthOf(debt, unit) : lengthOf(text.replace(/^\+/, ''), unit);
}

export function readBalance(cell: Value, unit: Unit): Minutes {
  const minutes = minutesIn(cell, unit);
  if (!isPlausible(minutes)) throw new Refusal('import_invalid_balance', { limit: MOST_HOURS });
  return minutes || 0;
}

/** A workbook keeps 50% as 0.5. A bare 1.5 could be 150% or the factor of 50%, so it is refused. */
export function readPercent(cell: Value): number {
  const [, digits, sign] = /^\+?(\d[\d.,]*(?:e[+-]\d+)?)\s?(%)?$/i.exec(String(cell)) ?? [];
  const amount = Number(digits?.replace(',', '.'));
  const rate = !sign && amount <= 1 ? Math.round(amount * 10_000) / 100 : amount;
  const isUnclear = !sign && amount > 1 && amount < 10;
  if (isUnclear || !percent.safeParse(rate).success) throw new Refusal('import_invalid_percent');
  return rate;
}

export function readWholeDays(cell: Value): number {
  const [, digits] = /^(\d+)(?:[.,]00?)?(?: ?(?:d|dias?|days?))?$/i.exec(String(cell)) ?? [];
  const { data } = putVacationOpening.body.shape.days.safeParse(Number(digits));
  if (data === undefined) throw new Refusal('import_invalid_days');
  return data;
}
