import * as z from 'zod';
import { employeeRoles } from '../../rules/access';
import { normaliseTagId } from '../../rules/employees/badges';
import { regimes, sexes } from '../../rules/employees/person';
import { ROTATION_WEEKS } from '../../rules/schedules/rotation';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { backDatingReason } from '../hours/plan-rewrites';
import { refusedMail } from '../mail';
import { searchQuery, sortableQuery } from '../paging';
import { changeOf, recordEndpoints } from '../records';
import { siteIdsField } from '../sites/sites';

/** How far a person is from signing in: nothing sent, an invite or a code waiting, or an account. */
export const signInStates = ['none', 'invited', 'code_issued', 'email', 'cpf'] as const;
export type SignInState = (typeof signInStates)[number];

export const employee = z.object({
  id: z.string(),
  companyId: z.string(),
  /** The account that accepted the invite or used the activation code. */
  authUserId: z.string().nullable(),
  /** Whose that account is. Shown to admins only. */
  login: z.object({ name: z.string(), email: z.string().nullable() }).nullable(),
  name: z.string(),
  cpf: z.string(),
  pis: z.string().nullable(),
  registration: z.string(),
  email: z.string().nullable(),
  role: z.enum(employeeRoles),
  /** False once a last day is set. */
  active: z.boolean(),
  /** True until that day has passed. */
  employed: z.boolean(),
  birthDate: z.string().nullable(),
  sex: z.enum(sexes).nullable(),
  hiredOn: z.string(),
  /** Their first day here, if they came from another branch. */
  arrivedOn: z.string().nullable(),
  /** As the admin set it. When null, time is tracked from the first punch. */
  trackedFrom: z.string().nullable(),
  terminatedOn: z.string().nullable(),
  /** Where they went after that day, if it was to another branch. */
  transferredTo: z.object({ companyId: z.string(), name: z.string(), date: z.string() }).nullable(),
  /** False until time is tracked. */
  started: z.boolean(),
  invitedAt: z.string().nullable(),
  signIn: z.enum(signInStates),
  refusedMail: refusedMail.nullable(),
  hasPin: z.boolean(),
  /** These two are shown to admins only, since a badge can be copied from them. */
  nfcTagId: z.string().nullable(),
  qrToken: z.string().nullable(),
  positionId: z.string().nullable(),
  positionTitle: z.string().nullable(),
  /** Team, shift, agreement and regime are today's. */
  teamId: z.string(),
  teamName: z.string(),
  shiftId: z.string().nullable(),
  shiftName: z.string().nullable(),
  /** Null under the company's parameters. */
  agreementId: z.string().nullable(),
  agreementName: z.string().nullable(),
  regime: z.enum(regimes),
  /** Their own sites today, beside those of their shift. */
  siteIds: z.array(z.string()),
  startingWeek: z.number(),
  /** When a change to any of those is scheduled. */
  nextMoveOn: z.string().nullable(),
});
export type Employee = z.infer<typeof employee>;

export const employeeFields = z.object({
  name: field.line(150),
  cpf: field.cpf,
  registration: field.line(20),
  teamId: field.id,
  role: z.enum(employeeRoles),
  hiredOn: field.distantDate,
  shiftId: field.clearable(field.id),
  agreementId: field.clearable(field.id),
  regime: z.enum(regimes).optional(),
  siteIds: siteIdsField,
  /** Where they start their shift's rotation, if it has one. */
  startingWeek: z.int().min(1).max(ROTATION_WEEKS.max).optional(),
  birthDate: field.clearable(field.birthDate),
  sex: z.enum(sexes).nullish(),
  positionId: field.clearable(field.id),
  trackedFrom: field.clearable(field.date),
  email: field.clearable(field.email),
  pis: field.clearable(field.pis),
  pin: field.clearable(field.pin),
  nfcTagId: field.clearable(field.line(64).overwrite(normaliseTagId).min(1)),
});
export type EmployeeFields = z.output<typeof employeeFields>;

export const employeeFilter = searchQuery.pick({ search: true, active: true }).extend({
  teamId: field.id.optional(),
  shiftId: field.id.optional(),
  agreementId: field.id.optional(),
  /** Only managers and admins. */
  leaders: field.flag.optional(),
  started: field.flag.optional(),
  /** Only those whose last day is this date or later, and who were not transferred. */
  leftSince: field.date.optional(),
  hasAccount: field.flag.optional(),
  mailRefused: field.flag.optional(),
});
export type EmployeeFilter = z.output<typeof employeeFilter>;

export const employeeEndpoints = recordEndpoints({
  path: '/employees',
  noun: 'an employee',
  access: { list: 'employees:list', read: 'employees:read', write: 'employees:write' },
  record: employee,
  query: sortableQuery(['name', 'registration', 'team', 'position', 'shift', 'hiredOn']).extend(
    employeeFilter.shape,
  ),
  create: employeeFields,
  change: changeOf(
    employeeFields.extend({
      effectiveFrom: field.date,
      reason: backDatingReason,
      terminatedOn: field.clearable(field.date),
    }),
  ),
  previewable: true,
});

export const inviteEmployee = endpoint({
  method: 'POST',
  path: '/employees/:id/invite',
  summary: 'E-mail a new invite, which replaces the last one',
  access: 'access:grant',
  response: employee,
});

export const unlinkEmployeeLogin = endpoint({
  method: 'DELETE',
  path: '/employees/:id/login',
  summary: 'Part an employee from the account that signs in as them',
  access: 'access:grant',
  response: employee,
});
