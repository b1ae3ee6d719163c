import * as z from 'zod';
import { vacationAlerts, yearStates } from '../../rules/vacations/balance';
import { vacationWarningCodes } from '../../rules/vacations/warnings';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, searchQuery } from '../paging';
import { MOST_SOLD_DAYS } from './vacations';

/** The fields are described on `VacationBalance`. */
const personsBalance = z.object({
  employeeId: z.string(),
  employeeName: z.string(),
  hiredOn: z.string(),
  opening: z.object({ date: z.string(), days: z.number() }).nullable(),
  daysLeft: z.number(),
  bookedDays: z.number(),
  overdueDays: z.number(),
  deadline: z.string().nullable(),
  startBy: z.string().nullable(),
  alert: z.enum(vacationAlerts).nullable(),
  years: z.array(
    z.object({
      from: z.string(),
      to: z.string(),
      deadline: z.string(),
      state: z.enum(yearStates),
      absences: z.number(),
      earnedDays: z.number(),
      takenDays: z.number(),
      bookedDays: z.number(),
      soldDays: z.number(),
      daysLeft: z.number(),
      overdueDays: z.number(),
    }),
  ),
});
export type PersonsBalance = z.infer<typeof personsBalance>;

export const getVacationBalance = endpoint({
  method: 'GET',
  path: '/employees/:id/vacation-balance',
  summary: 'A person’s earning years, vacation days left and deadline',
  access: 'records:read',
  response: personsBalance,
});

export const listVacationBalances = endpoint({
  method: 'GET',
  path: '/vacations/balances',
  summary: 'The vacation balance of everyone employed and in reach, by name',
  access: 'team:watch',
  slow: true,
  query: searchQuery
    .omit({ active: true })
    .extend({ teamId: field.id.optional(), alert: z.enum(vacationAlerts).optional() }),
  response: pageOf(personsBalance),
});

export const putVacationOpening = endpoint({
  method: 'PUT',
  path: '/employees/:id/vacation-opening',
  summary: 'Set the days of completed earning years that a person still had to take on a date',
  access: 'employees:write',
  body: z.object({ date: field.date, days: z.number().int().min(0).max(150) }),
  response: personsBalance,
});

export const checkVacation = endpoint({
  method: 'GET',
  path: '/employees/:id/vacation-check',
  summary: 'The legal warnings about a vacation on these dates, and who else is away then',
  access: 'records:read',
  query: z.object({
    start: field.date,
    end: field.date,
    soldDays: z.coerce.number<number>().int().min(0).max(MOST_SOLD_DAYS).default(0),
    /** The stored vacation that these dates stand for. */
    vacationId: field.id.optional(),
  }),
  response: z.object({
    warnings: z.array(
      z.object({
        code: z.enum(vacationWarningCodes),
        days: z.number().optional(),
        date: z.string().optional(),
      }),
    ),
    /** The names of teammates in the caller's reach with an approved vacation on any of the days. */
    alsoAway: z.array(z.string()),
  }),
});
