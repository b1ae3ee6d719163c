import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidPis } from '@brazilian-utils/brazilian-utils/is-valid-pis';
import * as z from 'zod';
import type { MessageCode } from './messages/index';
import { problem } from './refusal';

// What callers send. Answers are described with plain zod types, which change nothing.

/** Control characters other than white space, and halves of a surrogate pair. */
const UNSTORABLE = /[^\P{Cc}\s]|\p{Cs}/u;

const storableText = z
  .string()
  .trim()
  .refine((text) => !UNSTORABLE.test(text), problem('invalid_characters'));

const filled = z.string().trim().min(1);

/** Far past any line's limit. Normalizing a megabyte of accents would stop the server for minutes. */
const LONGEST_NORMALIZED = 2000;

/** One line of text. Line breaks and runs of spaces become one space. */
export const line = (maxLength: number) =>
  storableText
    .overwrite((text) => text.replace(/\s+/g, ' ').slice(0, LONGEST_NORMALIZED).normalize())
    .min(1)
    .max(maxLength);

export const paragraph = (minLength: number, maxLength: number) =>
  storableText.min(minLength).max(maxLength);

/** A text field that may be left out (unchanged), or null or empty (cleared). */
export const clearable = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable())
    .nullish();

export const id = z.guid().toLowerCase();

export const email = filled.toLowerCase().max(254).regex(z.regexes.email, problem('invalid_email'));

export const SHORTEST_PASSWORD = 8;

export const newPassword = z.string().min(SHORTEST_PASSWORD).max(128);

export const existingPassword = z.string().min(1).max(128);

/** A link's token or a printed code. */
export const secretCode = line(200);

export const pin = filled.regex(/^\d{4,8}$/, problem('invalid_pin'));

export const taxId = (isValid: (value: string) => boolean, code: MessageCode) =>
  filled
    .overwrite((text) => text.replace(/[\s./-]/g, '').toUpperCase())
    .refine((value) => /^[0-9A-Z]+$/.test(value) && isValid(value), problem(code));

export const cpf = taxId(isValidCpf, 'invalid_cpf');

export const pis = taxId(isValidPis, 'invalid_pis');

// Version 2 admits the letters that CNPJs may hold since July 2026.
export const cnpj = taxId((value) => isValidCnpj(value, { version: 2 }), 'invalid_cnpj');

const dateFrom = (firstYear: string) =>
  filled
    .regex(z.regexes.date, problem('invalid_date'))
    .refine((value) => value >= firstYear && value < '2100', problem('invalid_date'));

export const date = dateFrom('2000');

/** For a hiring date, which can be older than any record. */
export const distantDate = dateFrom('1940');

export const birthDate = dateFrom('1910');

export const month = filled.regex(/^20\d\d-(0[1-9]|1[0-2])$/, problem('invalid_month'));

export const time = filled.regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('invalid_time'));

/** ISO 8601 also allows `08:00-0300` and `08:00-03` for `08:00:00-03:00`. */
const inFull = (text: string) =>
  text
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/(T[\d:.]+[+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const instant = z
  .string()
  .overwrite(inFull)
  .check(z.iso.datetime({ offset: true }))
  .refine((value) => value >= '2000' && value < '2100', problem('invalid_date'));

export const latitude = z.number().min(-90).max(90);

export const longitude = z.number().min(-180).max(180);

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);
