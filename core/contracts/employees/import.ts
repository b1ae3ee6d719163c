import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import type { Language } from '../language';
import { spreadsheetFormats } from '../spreadsheets';
import { employeeFilter } from './employees';

export const MAX_IMPORT_ROWS = 20_000;

/** What a column of a staff sheet can hold, and its heading in the template, the export and the app. */
export const importHeadings = {
  name: { pt: 'Nome', en: 'Name' },
  cpf: { pt: 'CPF', en: 'CPF' },
  registration: { pt: 'Matrícula', en: 'Registration' },
  hiredOn: { pt: 'Admissão', en: 'Hired on' },
  team: { pt: 'Equipe', en: 'Team' },
  position: { pt: 'Cargo', en: 'Position' },
  shift: { pt: 'Escala', en: 'Shift' },
  email: { pt: 'E-mail', en: 'E-mail' },
  pis: { pt: 'PIS', en: 'PIS' },
  role: { pt: 'Perfil de acesso', en: 'Access role' },
  trackedFrom: { pt: 'Início do controle', en: 'Tracked from' },
  openingBalance: { pt: 'Saldo inicial do banco', en: 'Opening bank balance' },
  pin: { pt: 'PIN', en: 'PIN' },
  nfcTagId: { pt: 'Crachá NFC', en: 'NFC tag' },
  terminatedOn: { pt: 'Desligamento', en: 'Last day' },
  agreement: { pt: 'Acordo', en: 'Agreement' },
  regime: { pt: 'Regime', en: 'Regime' },
  birthDate: { pt: 'Nascimento', en: 'Birth date' },
  sex: { pt: 'Sexo', en: 'Sex' },
  openingExpiry: { pt: 'Vencimento do saldo', en: 'Balance expires on' },
  openingPercent: { pt: 'Adicional do saldo', en: 'Balance rate' },
  vacationDays: { pt: 'Saldo de férias', en: 'Vacation days left' },
  status: { pt: 'Situação', en: 'Status' },
  cnpj: { pt: 'CNPJ', en: 'CNPJ' },
} satisfies Record<string, Record<Language, string>>;

export type ImportField = keyof typeof importHeadings;

export const importFields = Object.keys(importHeadings) as [ImportField, ...ImportField[]];

export const importOutcomes = ['created', 'changed', 'unchanged', 'refused'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

/** What a file can leave open, with the answers that the caller can give. */
export const importQuestions = {
  dateOrder: ['day_first', 'month_first'],
  balanceUnit: ['hours', 'minutes'],
} as const;
export type ImportQuestion = keyof typeof importQuestions;

/** The field chosen by hand for a column, by its number from 1. Null leaves the column out. */
export type ColumnChoices = Record<number, ImportField | null>;

const SKIP = 'skip';
const CHOICE = `\\d{1,3}:(${[...importFields, SKIP].join('|')})`;

export const writeColumnChoices = (choices: ColumnChoices): string =>
  Object.entries(choices)
    .map(([column, choice]) => `${column}:${choice ?? SKIP}`)
    .join();

function readColumnChoices(text: string): ColumnChoices {
  const pairs = text.split(',').map((pair) => pair.split(':'));
  return Object.fromEntries(
    pairs.map(([column, choice]) => [
      Number(column),
      importFields.find((name) => name === choice) ?? null,
    ]),
  );
}

const importField = z.enum(importFields);

/** Dates are `YYYY-MM-DD`, a balance is in minutes, and a PIN is masked. */
const shownValues = z.partialRecord(importField, z.string());

const importRow = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  name: z.string(),
  outcome: z.enum(importOutcomes),
  /** What is written: all of a new person, and only what differs of a known one. */
  values: shownValues,
  /** What those values replace. */
  previous: shownValues.optional(),
  problems: z.array(
    z.object({ field: importField.nullable(), value: z.string(), message: z.string() }),
  ),
});
export type ImportRow = z.infer<typeof importRow>;

export const importReport = z.object({
  dryRun: z.boolean(),
  created: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  refused: z.number(),
  /** People with an e-mail who were never invited. */
  invitable: z.number(),
  invited: z.number(),
  newTeams: z.array(z.string()),
  newPositions: z.array(z.string()),
  /** Why a dry run could not read the rows. Outside a dry run it is a refusal. */
  obstacle: z.string().nullable(),
  /** The options that would let ambiguous cells be read. */
  questions: z.array(z.enum(['dateOrder', 'balanceUnit'])),
  /** A workbook's sheets that hold anything, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(
    z.object({
      column: z.number(),
      heading: z.string(),
      example: z.string(),
      field: importField.nullable(),
    }),
  ),
  rows: z.array(importRow),
});
export type ImportReport = z.infer<typeof importReport>;

export const importEmployees = endpoint({
  method: 'POST',
  path: '/employees/import',
  summary: 'Create and update employees from a CSV or XLSX file, or preview it with dryRun',
  access: 'employees:write',
  upload: true,
  query: z.object({
    dryRun: field.flag.default(false),
    invite: field.flag.default(false),
    /** When moves to another team or shift and opening balances take effect. Today by default. */
    effectiveFrom: field.date.optional(),
    sheet: z.string().max(100).optional(),
    /** Such as `3:team,7:skip`. */
    mapping: z
      .string()
      .regex(new RegExp(`^${CHOICE}(,${CHOICE})*$`))
      .transform(readColumnChoices)
      .optional(),
    dateOrder: z.enum(importQuestions.dateOrder).optional(),
    balanceUnit: z.enum(importQuestions.balanceUnit).optional(),
  }),
  response: importReport,
});

export type ImportOptions = z.output<typeof importEmployees.query>;

const format = z.enum(spreadsheetFormats).default('csv');

export const downloadImportTemplate = endpoint({
  method: 'GET',
  path: '/employees/import/template',
  summary: 'An empty staff sheet to fill in',
  access: 'employees:write',
  query: z.object({ format }),
  download: true,
});

export const exportEmployees = endpoint({
  method: 'GET',
  path: '/employees/export',
  summary: 'The list as a staff sheet, which imports back unchanged',
  access: 'employees:write',
  query: employeeFilter.extend({ format }),
  download: true,
});
