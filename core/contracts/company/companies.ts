import * as z from 'zod';
import { tokens } from '../auth/auth';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { companyParameters } from '../agreements/parameters';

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

export const company = z.object({
  id: z.string(),
  name: z.string(),
  cnpj: z.string(),
  /** What people without an e-mail type at sign-in, with their CPF. */
  code: z.string(),
  timezone: z.enum(brazilianZones),
  address: z.string(),
  createdAt: z.string(),
});
export type Company = z.infer<typeof company>;

/** With its parameters as they are today. */
const companyRecord = companyParameters.extend(company.shape);

export const employerDetails = z.object({ name: field.line(150), address: field.line(200) });

/** What a new branch takes from a company that the caller administers. */
const setupCopy = z.object({
  companyId: field.id,
  shifts: z.boolean().default(true),
  positions: z.boolean().default(true),
  parameters: z.boolean().default(true),
});
export type SetupCopy = z.output<typeof setupCopy>;

export const createCompany = endpoint({
  method: 'POST',
  path: '/companies',
  summary: 'Create a company or a branch, and become its admin',
  access: 'signed-in',
  body: employerDetails.extend({
    cnpj: field.cnpj,
    timezone: z.enum(brazilianZones),
    adminCpf: field.cpf,
    copyFrom: setupCopy.optional(),
  }),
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
  summary: 'Change the legal name or the workplace address',
  access: 'company:manage',
  body: employerDetails.partial(),
  response: companyRecord,
});
