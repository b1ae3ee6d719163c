import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { backDatingReason } from '../hours/plan-rewrites';
import { problem } from '../refusal';
import { MAX_IMPORT_ROWS } from './import';
import { employeeFilter } from './employees';

const employeeBatch = z.object({
  employeeIds: z.array(field.id).min(1).max(MAX_IMPORT_ROWS),
});

export const listEmployeeIds = endpoint({
  method: 'GET',
  path: '/employees/ids',
  summary: 'Everyone who matches a filter, to act on them at once',
  access: 'employees:write',
  query: employeeFilter,
  response: z.object({ employeeIds: z.array(z.string()) }),
});

export const moveManyEmployees = endpoint({
  method: 'POST',
  path: '/employees/move',
  summary: 'Put people in a team, on a shift or under an agreement from a date on',
  access: 'employees:write',
  slow: true,
  body: employeeBatch
    .extend({
      // Left out or empty, it stays as each person has it.
      teamId: field.clearable(field.id),
      shiftId: field.clearable(field.id),
      // Null takes them back to the company's parameters.
      agreementId: field.id.nullish(),
      effectiveFrom: field.date.optional(),
      reason: backDatingReason,
    })
    .refine(
      ({ teamId, shiftId, agreementId }) => teamId ?? shiftId ?? agreementId !== undefined,
      problem('nothing_to_move', 'teamId'),
    ),
  response: z.object({ moved: z.number() }),
  previewable: true,
});

export const inviteManyEmployees = endpoint({
  method: 'POST',
  path: '/employees/invite',
  summary: 'E-mail an invite to those who are active, have an e-mail and have no account',
  access: 'access:grant',
  slow: true,
  body: employeeBatch,
  response: z.object({ invited: z.number() }),
});
