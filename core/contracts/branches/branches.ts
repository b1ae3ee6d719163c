import * as z from 'zod';
import { employerIds } from '../company/employer';
import { employee, employeeFields } from '../employees/employees';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { bankSummary } from '../hours/bank';

export const transferEmployee = endpoint({
  method: 'POST',
  path: '/employees/:id/transfer',
  summary: 'Move an employee, with their hiring date, login and time bank, to another branch',
  access: 'employees:write',
  previewable: true,
  body: employeeFields.pick({ teamId: true, shiftId: true }).extend({
    companyId: field.id,
    /** Their first day there. */
    date: field.date,
    registration: field.clearable(employeeFields.shape.registration),
  }),
  /** The employee there, and their bank as it leaves or, before the date, as it stands today. */
  response: employee.extend({ bank: bankSummary }),
  status: 201,
});

export const cancelTransfer = endpoint({
  method: 'POST',
  path: '/employees/:id/transfer/cancel',
  summary: 'Bring back an employee who was transferred and has not punched there',
  access: 'employees:write',
  previewable: true,
  response: employee,
});

const choices = z.array(z.object({ id: z.string(), name: z.string() }));

export const getBranchChoices = endpoint({
  method: 'GET',
  path: '/branches/:id/choices',
  summary: 'The active teams and shifts of a branch that the caller administers',
  access: 'employees:write',
  response: z.object({ teams: choices, shifts: choices }),
});

const branchClosing = employerIds.extend({
  companyId: z.string(),
  name: z.string(),
  nickname: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  /** `running` until the month's last day is over, and `empty` with nobody in it. */
  status: z.enum(['empty', 'running', 'open', 'closed', 'signed']),
  teams: z.number(),
  closedTeams: z.number(),
  people: z.number(),
  closedPeople: z.number(),
  signed: z.number(),
  /** The closed people, less those who left without signing. */
  signers: z.number(),
  pendingRequests: z.number(),
  /** Whatever else closing needs settled or acknowledged. */
  exceptions: z.number(),
});
export type BranchClosing = z.infer<typeof branchClosing>;

export const listBranchClosings = endpoint({
  method: 'GET',
  path: '/branches/closings',
  summary: 'How a month’s closing stands wherever the caller is an admin or the accountant',
  access: 'exports:company',
  slow: true,
  query: z.object({ month: field.month }),
  response: z.object({ items: z.array(branchClosing), nextCursor: z.null() }),
});
