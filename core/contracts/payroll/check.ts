import * as z from 'zod';
import { payrollProblemCodes } from '../../rules/payroll/problems';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { reportQuery } from '../reports/reports';
import { payItem } from './pay-item';
import { getPayrollTotals, layoutId } from './payroll';

export const LINES_SHOWN = 10;

const payrollCheck = getPayrollTotals.response
  .omit({ people: true, cnpj: true, cpf: true, caepfOrCno: true })
  .extend({
    teamId: z.string().optional(),
    /** Of the whole lists, which `limit` may have cut. */
    counts: z.object({ latePunches: z.number(), incompleteDays: z.number(), leaves: z.number() }),
    /** Each item that anyone has: everyone's total, and how many people have it. */
    items: z.array(z.object({ item: payItem, total: z.number(), people: z.number() })),
    problems: z.array(
      z.object({
        code: z.enum(payrollProblemCodes),
        value: z.string().optional(),
        width: z.number().optional(),
        people: z.array(z.string()).optional(),
        items: z.array(payItem).optional(),
        employeeId: z.string().optional(),
      }),
    ),
    /** Only those whose `employeeId` a problem gives. */
    people: z.array(
      getPayrollTotals.response.shape.people.element.pick({
        employeeId: true,
        name: true,
        registration: true,
        code: true,
      }),
    ),
    /** Each as its columns. */
    firstLines: z.array(z.array(z.string())),
    lineCount: z.number(),
    separator: z.string(),
  });
export type PayrollCheck = z.infer<typeof payrollCheck>;

export const getPayrollCheck = endpoint({
  method: 'GET',
  path: '/payroll/check',
  summary: 'Check a month’s payroll file: its items, its problems and its first lines',
  access: 'exports:team',
  slow: true,
  query: reportQuery.extend({
    layout: layoutId.optional(),
    payDate: field.date.optional(),
    limit: z.coerce.number<number>().int().min(1).optional(),
  }),
  response: payrollCheck,
});
