import * as z from 'zod';
import { outsideRoles } from '../../rules/access';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { refusedMail } from '../mail';
import { pageOf } from '../paging';

export const admin = z.object({
  /** The membership's, or the invite's until it is accepted. */
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  cpf: z.string(),
  role: z.enum(outsideRoles),
  status: z.enum(['active', 'invited']),
  refusedMail: refusedMail.nullable(),
  /** Null for an outsider, such as an accountant. */
  employeeId: z.string().nullable(),
  isSelf: z.boolean(),
});
export type Admin = z.infer<typeof admin>;

export const listAdmins = endpoint({
  method: 'GET',
  path: '/admins',
  summary: 'The company’s admins and accountants, and the outsiders invited to be one',
  access: 'company:manage',
  response: pageOf(admin),
});

export const inviteAdmin = endpoint({
  method: 'POST',
  path: '/admin-invites',
  summary: 'Invite an outside admin or accountant; inviting again replaces the link',
  access: 'access:grant',
  body: z.object({
    name: field.line(150),
    email: field.email,
    cpf: field.cpf,
    role: z.enum(outsideRoles).default('admin'),
  }),
  response: admin,
  status: 201,
});

export const withdrawAdminInvite = endpoint({
  method: 'DELETE',
  path: '/admin-invites/:id',
  summary: 'Withdraw an invite that was not accepted yet',
  access: 'access:grant',
});

export const removeAdmin = endpoint({
  method: 'DELETE',
  path: '/admins/:id',
  summary: 'End the access of an admin who is not an employee, unless they are the last',
  access: 'access:grant',
});
