import { formWith } from '@prumo/dev/server/api-client';

/** The same valid CPF for the same number, and a different one for each. */
export function cpfNumbered(number) {
  const base = String(123_000_000 + number);
  const checkDigit = (digits) =>
    (([...digits].reduce((sum, digit, at) => sum + digit * (digits.length + 1 - at), 0) * 10) %
      11) %
    10;
  const first = base + checkDigit(base);
  return first + checkDigit(first);
}

export const csvOf = (rows, separator = ';') =>
  rows.map((cells) => `${cells.join(separator)}\r\n`).join('');

/** Headings, then `count` people in twenty teams. */
export const staffRows = (count) => [
  ['Nome', 'CPF', 'Matrícula', 'Admissão', 'Equipe', 'Cargo', 'Saldo'],
  ...Array.from({ length: count }, (_, index) => [
    `Pessoa ${index + 1}`,
    cpfNumbered(index),
    String(index + 1).padStart(5, '0'),
    '01/03/2021',
    `Setor ${index % 20}`,
    `Cargo ${index % 30}`,
    '01:30',
  ]),
];

export const withColumn = (rows, heading, cellOf) =>
  rows.map((cells, row) => [...cells, row === 0 ? heading : cellOf(row)]);

export const importInto = ({ admin }, content, options = {}) =>
  admin.post(`/employees/import?${new URLSearchParams(options)}`, formWith(content));
