import { positionEndpoints } from '@prumo/core/contracts/company/positions';
import { teamEndpoints } from '@prumo/core/contracts/company/teams';
import * as field from '@prumo/core/contracts/fields';
import { isMessageCode, type MessageCode } from '@prumo/core/contracts/messages/index';
import type { ImportField, ImportOptions } from '@prumo/core/contracts/employees/import';
import { employeeFields } from '@prumo/core/contracts/employees/employees';
import { Refusal, withProblems } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import type { ZodType } from 'zod';
import { readBalance, readPercent, readWholeDays } from './balances';
import { dateTextOf, type DateOrder } from './dates';
import type { Value } from './sheet';

/** What holds for the whole file. */
export interface Conventions {
  dateOrder: DateOrder;
  balanceUnit: ImportOptions['balanceUnit'];
  /** Sex is written H and M, for homem and mulher, and not M and F. */
  mIsWoman: boolean;
  today: LocalDate;
}

/** What accents become when a file is saved in one encoding and opened in another. */
const GARBLED = /\uFFFD|[ÃÂ][\u00A1-\u00BF]|\p{L}[‡‚ƒˆ‹›‰¡¢£Æ]\p{L}/u;
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;
const NOTHING = /^([-–—]+|n\/[ad]|null|none|n[aã]o (tem|possui|informado)|sem e-?mail)$/i;

export const isBlank = (cell: Value) => typeof cell === 'string' && NOTHING.test(cell);

function textOf(cell: Value): string {
  if (cell instanceof Date || (typeof cell === 'number' && !Number.isSafeInteger(cell)))
    throw new Refusal('import_not_text');
  const text = String(cell).replace(/^'(?=\d)|[\u200B\uFEFF]/g, '');
  if (SCIENTIFIC.test(text)) throw new Refusal('import_not_text');
  if (GARBLED.test(text)) throw new Refusal('import_garbled_text');
  return text;
}

/** The same rule as in the employee's form. */
function checked(schema: ZodType<string | null | undefined>, text: string): string {
  const { data, error } = schema.safeParse(text, withProblems);
  if (data) return data;
  const [code = '', limit = ''] = error?.issues[0]?.message.split(':') ?? [];
  throw new Refusal(isMessageCode(code) ? code : 'invalid_value', { limit });
}

const text = (schema: ZodType<string | null | undefined>) => (cell: Value) =>
  checked(schema, textOf(cell));

/** A spreadsheet takes these for numbers and drops their leading zeros. The check digits prove the repair. */
const elevenDigits = (schema: ZodType<string>) => (cell: Value) => {
  const digits = textOf(cell)
    .replace(/(?<=^\d{10,11})[.,]0+$|(?<=^\d{8,9})[.,]0$/, '')
    .replace(/[\s.,/–-]/g, '');
  return checked(schema, /^\d{8,10}$/.test(digits) ? digits.padStart(11, '0') : digits);
};

const date =
  (schema: ZodType<string>) =>
  (cell: Value, { dateOrder, today }: Conventions): LocalDate => {
    const { data } = schema.safeParse(dateTextOf(cell, dateOrder, today));
    if (!data) throw new Refusal('import_invalid_date');
    return data;
  };

const oneOf =
  <Choice extends string>(spellings: Record<Choice, RegExp>, otherwise: MessageCode) =>
  (cell: Value): Choice => {
    const word = folded(textOf(cell)).replace('(a)', '');
    const choice = (Object.keys(spellings) as Choice[]).find((name) => spellings[name].test(word));
    if (!choice) throw new Refusal(otherwise);
    return choice;
  };

const { shape } = employeeFields;

/** Under the same heading, payroll systems tell how people are hired or paid, apprentices included. */
const NOT_ABOUT_HOURS = /^(clt|celetista|mensalista|horista|rgps|presencial|remoto|h[ií]brido)$/i;

const readRegime = oneOf(
  {
    standard: /^(padrao|standard|normal|(tempo )?integral|full.time)$/,
    part_time: /parcial|^part.time$|^meio periodo$/,
    apprentice: /aprendiz|^apprentice$/,
  },
  'import_unknown_regime',
);

const readSex = oneOf(
  { female: /^(f|fem\.?|feminino|female|mulher)$/, male: /^(m|masc\.?|masculino|male|h|homem)$/ },
  'import_unknown_sex',
);

/** Each reads a cell that is not empty, or throws a refusal that says what is wrong with it. */
export const cellReaders = {
  name: text(shape.name),
  cpf: elevenDigits(field.cpf),
  registration: text(shape.registration),
  hiredOn: date(shape.hiredOn),
  team: text(teamEndpoints.create.body.shape.name),
  position: text(positionEndpoints.create.body.shape.title),
  shift: text(field.line(200)),
  email: text(shape.email),
  pis: elevenDigits(field.pis),
  role: oneOf(
    {
      employee: /^(employee|colaboradora?|funcionari[oa]|empregad[oa])$/,
      manager: /^(manager|gestora?|gerente)$/,
      admin: /^(admin|administrator|administradora?)$/,
    },
    'import_unknown_role',
  ),
  trackedFrom: date(field.date),
  openingBalance: (cell: Value, { balanceUnit }: Conventions) => readBalance(cell, balanceUnit),
  pin: text(shape.pin),
  nfcTagId: text(shape.nfcTagId),
  terminatedOn: date(field.distantDate),
  agreement: text(field.line(200)),
  regime: (cell: Value) => (NOT_ABOUT_HOURS.test(textOf(cell)) ? undefined : readRegime(cell)),
  birthDate: date(field.birthDate),
  sex: (cell: Value, { mIsWoman }: Conventions) =>
    mIsWoman && /^m$/i.test(textOf(cell)) ? 'female' : readSex(cell),
  openingExpiry: date(field.date),
  openingPercent: readPercent,
  vacationDays: readWholeDays,
  status: oneOf(
    {
      employed:
        /^(ativ[oa]|active|sim|s|yes|y|true|verdadeiro|1|normal|trabalhando)$|ferias|afasta|licenca|experiencia|^(em |cumprindo )?aviso(?!.*indeniz)|notice|leave$|vacation/,
      left: /^(inativ[oa]|inactive|nao|n|no|false|falso|0|left|terminated)$|desligad|demitid|rescindid/,
    },
    'import_unknown_status',
  ),
  cnpj: (cell: Value) => checked(field.cnpj, textOf(cell).padStart(14, '0')),
} satisfies Record<
  ImportField,
  (cell: Value, conventions: Conventions) => string | number | undefined
>;

export type RowValues = { [Field in ImportField]?: ReturnType<(typeof cellReaders)[Field]> };
