import * as z from 'zod';
import { presetIds } from '../../rules/payroll/presets';
import { countsCodedAsHours, hourFormats } from '../../rules/payroll/settings';
import { daysBetween } from '../../time/calendar';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, searchQuery } from '../paging';
import { problem } from '../refusal';
import { leftOut, reportQuery, tableFileQuery } from '../reports/reports';
import { payrollCode } from './code';
import { payrollLeave } from './leaves';
import { payItem } from './pay-item';

export const LONGEST_RANGE_DAYS = 62;

const code = payrollCode.transform((given) => given ?? null);

/** A preset's name, or the id of one of the company's own layouts. */
export const layoutId = z.union([z.enum(presetIds), field.id]);

const MOST_ITEMS = 500;

export const itemCode = z.object({ code, sent: z.boolean() });

const itemCodes = z
  .partialRecord(payItem, itemCode)
  .refine((items) => Object.keys(items).length <= MOST_ITEMS, { abort: true })
  .superRefine((items, context) => {
    for (const counted of countsCodedAsHours({ items })) {
      context.addIssue({
        code: 'custom',
        message: problem('payroll_code_mixes_units').error,
        path: [counted, 'code'],
      });
    }
  });

export const payrollSettingsFields = z.object({
  companyCode: code,
  hourFormat: z.enum(hourFormats),
  /** An item that is left out stays as it is. */
  items: itemCodes,
  reducedNightHours: z.boolean(),
});

const payrollSettings = payrollSettingsFields.extend({
  companyCode: z.string().nullable(),
  /** Every item that the company's rules can produce. */
  items: z.partialRecord(payItem, z.object({ code: z.string().nullable(), sent: z.boolean() })),
  /** The layout that the company exports in. */
  layout: z.string(),
});
export type CompanyPayrollSettings = z.infer<typeof payrollSettings>;

export const getPayrollSettings = endpoint({
  method: 'GET',
  path: '/payroll/settings',
  summary: 'Read the payroll codes and hour format',
  access: 'exports:team',
  response: payrollSettings,
});

export const changePayrollSettings = endpoint({
  method: 'PATCH',
  path: '/payroll/settings',
  summary: 'Change the payroll codes, hour format or usual layout',
  access: 'setup:write',
  body: payrollSettingsFields.extend({ layout: layoutId }).partial(),
  response: payrollSettings,
});

const employeeCode = z.object({
  id: z.string(),
  name: z.string(),
  registration: z.string(),
  active: z.boolean(),
  /** Null while the registration serves. */
  code: z.string().nullable(),
});
export type EmployeeCode = z.infer<typeof employeeCode>;

export const listEmployeeCodes = endpoint({
  method: 'GET',
  path: '/payroll/employee-codes',
  summary: 'List the employees’ codes in the payroll system',
  access: 'setup:write',
  query: searchQuery,
  response: pageOf(employeeCode),
});

export const setEmployeeCode = endpoint({
  method: 'PUT',
  path: '/payroll/employee-codes/:id',
  summary: 'Set or clear an employee’s code in the payroll system',
  access: 'setup:write',
  body: z.object({ code }),
  response: employeeCode,
});

const payrollTotals = z.object({
  month: z.string(),
  from: z.string(),
  to: z.string(),
  /** Some of these days are not closed, so the figures can still change. */
  provisional: z.boolean(),
  /** What must be closed to make them final: this month, or the one before, which can cost a week's rest. */
  openMonths: z.array(z.string()),
  leftOut,
  /** The employer has one or the other. */
  cnpj: z.string().nullable(),
  cpf: z.string().nullable(),
  caepfOrCno: z.string().nullable(),
  people: z.array(
    z.object({
      employeeId: z.string(),
      name: z.string(),
      registration: z.string(),
      code: z.string(),
      lookalikeCodes: z.array(z.string()).optional(),
      cpf: z.string(),
      pis: z.string().nullable(),
      totals: z.partialRecord(payItem, z.number()),
      dates: z.object({ absenceDays: z.array(z.string()), lostRest: z.array(z.string()) }),
    }),
  ),
  /** They arrived after the closing, and are in no total. */
  latePunches: z.array(
    z.object({
      id: z.string(),
      employeeId: z.string(),
      name: z.string(),
      at: z.string(),
      /** Reopening is not enough: a manager must accept it too. */
      awaitsAcceptance: z.boolean(),
    }),
  ),
  /** They add nothing to the balance. `acceptedBy` closed the month in spite of them. */
  incompleteDays: z.array(
    z.object({
      employeeId: z.string(),
      name: z.string(),
      date: z.string(),
      acceptedBy: z.string().nullable(),
    }),
  ),
  leaves: z.array(payrollLeave),
});
export type PayrollTotals = z.infer<typeof payrollTotals>;

export const getPayrollTotals = endpoint({
  method: 'GET',
  path: '/payroll/totals',
  summary: 'Read a month’s totals per employee and pay item',
  access: 'exports:team',
  slow: true,
  query: reportQuery,
  response: payrollTotals,
});

export const exportPayrollTotals = endpoint({
  method: 'GET',
  path: '/payroll/totals/file',
  summary: 'Download a month’s totals as a spreadsheet or a PDF',
  access: 'exports:team',
  query: tableFileQuery,
  download: true,
});

export const exportPayroll = endpoint({
  method: 'GET',
  path: '/exports/:layout',
  summary: 'Download the payroll file in a preset or a layout of the company’s own',
  access: 'exports:team',
  params: z.object({ layout: layoutId }),
  query: z
    .object({
      from: field.date,
      to: field.date,
      teamId: field.id.optional(),
      payDate: field.date.optional(),
    })
    .refine(({ from, to }) => !(daysBetween(from, to) < 0), problem('ends_before_start', 'to'))
    .refine(
      ({ from, to }) => !(daysBetween(from, to) >= LONGEST_RANGE_DAYS),
      problem('payroll_range_too_long', 'to'),
    ),
  download: true,
});
