import { formatDuration } from '../../time/minutes';
import type { PayrollLayout, QuantityField } from './layout';
import type { HourFormat } from './settings';

interface Quantity {
  amount: number;
  /** Days or weeks, not minutes. */
  counted: boolean;
}

type NumberStyle = Pick<PayrollLayout, 'decimals' | 'decimalMark'>;

/** In units of the last decimal place, so that no fraction is ever held in binary. */
function scaled({ amount, counted }: Quantity, format: HourFormat, decimals: number): number {
  const one = 10 ** decimals;
  if (counted || format === 'minutes') return amount * one;
  if (format === 'decimal') return Math.floor((amount * one + 30) / 60);
  return Math.floor(amount / 60) * one + (amount % 60) * (one / 100);
}

function withDecimals(quantity: Quantity, format: HourFormat, style: NumberStyle): string {
  const { decimals, decimalMark } = style;
  const digits = String(scaled(quantity, format, decimals)).padStart(decimals + 1, '0');
  return digits.slice(0, -decimals) + decimalMark + digits.slice(-decimals);
}

export function writeQuantity(
  quantity: Quantity,
  field: QuantityField | 'hoursOnly',
  hourFormat: HourFormat,
  style: NumberStyle,
): string {
  switch (field) {
    case 'quantity':
      return withDecimals(quantity, hourFormat, style);
    case 'decimalHours':
      return withDecimals(quantity, 'decimal', style);
    case 'wholeMinutes':
      return String(quantity.amount);
    case 'clockHours':
      return quantity.counted ? String(quantity.amount) : formatDuration(quantity.amount);
    case 'hoursOnly':
      return formatDuration(quantity.counted ? 0 : quantity.amount);
  }
}
