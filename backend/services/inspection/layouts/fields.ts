import type { Employer } from '@prumo/core/contracts/company/employer';
import type { DateRange, Instant, LocalTime, Zone } from '@prumo/core/time/units';

/** What the header of every inspection file says. */
export interface FileFacts extends DateRange {
  employer: Employer;
  madeAt: Instant;
  zone: Zone;
  inpiNumber: string;
  developer: { taxId: string; name: string; email: string };
  programVersion: string;
}

const lookalikes: [RegExp, string][] = [
  [/[\p{Cc}\p{Z}]/gu, ' '],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/[\p{Pd}−]/gu, '-'],
];

const OUTSIDE_LATIN_1 = /[^ -ÿ]/gu;

/** `ř` is written as `r`, and a character with no such base as `?`. */
const baseOf = (character: string) =>
  character
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(OUTSIDE_LATIN_1, '?');

/** One line with one byte per character in ISO-8859-1, so that no name can shift a field. */
export const latin1Text = (text: string): string =>
  lookalikes
    .reduce((result, [pattern, plain]) => result.replace(pattern, plain), text.normalize())
    .replace(OUTSIDE_LATIN_1, baseOf);

export const padded = (text: string, width: number): string =>
  latin1Text(text).slice(0, width).padEnd(width);

export const blank = (width: number): string => ' '.repeat(width);

export const digits = (value: number | string, width: number): string =>
  String(value).padStart(width, '0');

export const hhmm = (time: LocalTime): string => time.replace(':', '');

export const taxIdKind = (taxId: string): string => (taxId.length === 11 ? '2' : '1');

export const changeLetters = { added: 'I', changed: 'A', removed: 'E' };

export const SIGNATURE_LINE = padded('ASSINATURA_DIGITAL_EM_ARQUIVO_P7S', 100);

export const encodeLines = (lines: string[]): Buffer =>
  Buffer.from([...lines, ''].join('\r\n'), 'latin1');
