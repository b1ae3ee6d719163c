import { isValidCaepf } from '@brazilian-utils/brazilian-utils/is-valid-caepf';
import { isValidCno } from '@brazilian-utils/brazilian-utils/is-valid-cno';
import * as z from 'zod';
import { tokens } from '../auth/auth';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { companyParameters } from '../agreements/parameters';
import { problem } from '../refusal';
import { employer } from './employer';

export const brazilianZones = [
  'America/Sao_Paulo',
  'America/Bahia',
  'America/Fortaleza',
  'America/Recife',
  'America/Maceio',
  'America/Araguaina',
  'America/Belem',
  'America/Santarem',
  'America/Manaus',
  'America/Cuiaba',
  'America/Campo_Grande',
  'America/Porto_Velho',
  'America/Boa_Vista',
  'America/Rio_Branco',
  'America/Eirunepe',
  'America/Noronha',
] as const;

export const company = employer.extend({
  id: z.string(),
  /** Tells apart branches that share a legal name. No legal document shows it. */
  nickname: z.string().nullable(),
  /** What people without an e-mail type at sign-in, with their CPF. */
  code: z.string(),
  timezone: z.enum(brazilianZones),
  createdAt: z.string(),
});
export type Company = z.infer<typeof company>;

/** With its parameters as they are today. */
const companyRecord = companyParameters.extend(company.shape);

export const employerDetails = z.object({
  name: field.line(150),
  nickname: field.clearable(field.line(40)),
  address: field.line(200),
  caepf: field.clearable(field.taxId(isValidCaepf, 'invalid_caepf')),
  cno: field.clearable(field.taxId(isValidCno, 'invalid_cno')),
});

/** What a new branch takes from a company that the caller administers. */
const setupCopy = z.object({
  companyId: field.id,
  shifts: z.boolean().default(true),
  positions: z.boolean().default(true),
  parameters: z.boolean().default(true),
  holidays: z.boolean().default(false),
  agreements: z.boolean().default(false),
  payroll: z.boolean().default(false),
});
export type SetupCopy = z.output<typeof setupCopy>;

const companyFields = employerDetails.extend({
  cnpj: field.cnpj.nullish(),
  /** In place of a CNPJ, for a household or a farmer. */
  cpf: field.cpf.nullish(),
  timezone: z.enum(brazilianZones),
  adminCpf: field.cpf,
  copyFrom: setupCopy.optional(),
});

export const createCompany = endpoint({
  method: 'POST',
  path: '/companies',
  summary: 'Create a company or a branch, and become its admin',
  access: 'signed-in',
  body: companyFields
    .refine(({ cnpj, cpf }) => (cnpj ?? cpf) != null, problem('required', 'cnpj'))
    .refine(({ cnpj, cpf }) => !(cnpj && cpf), problem('cnpj_and_cpf', 'cpf')),
  response: tokens.extend({ company: companyRecord }),
  status: 201,
});

export const getCompany = endpoint({
  method: 'GET',
  path: '/company',
  summary: 'The company of this session',
  access: 'company-rules:read',
  response: companyRecord,
});

export const updateCompany = endpoint({
  method: 'PATCH',
  path: '/company',
  summary: 'Change the legal name, nickname, workplace address, CAEPF or CNO',
  access: 'company:manage',
  body: employerDetails.partial(),
  response: companyRecord,
});
