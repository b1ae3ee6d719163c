import * as z from 'zod';
import { endpoint } from '../endpoint';

const accessPolicy = z.object({
  medicalDocumentsForAdmins: z.boolean(),
  /** An admin without it has only an employee's access, until they turn it on. */
  adminsNeedSecondFactor: z.boolean(),
});
export type AccessPolicy = z.infer<typeof accessPolicy>;

export const getAccessPolicy = endpoint({
  method: 'GET',
  path: '/company/access-policy',
  summary: 'Who opens medical documents, and whether admins need two-step verification',
  access: 'access:grant',
  response: accessPolicy,
});

export const updateAccessPolicy = endpoint({
  method: 'PATCH',
  path: '/company/access-policy',
  summary: 'Keep medical documents to admins, or require two-step verification of them',
  access: 'access:grant',
  body: accessPolicy.partial(),
  response: accessPolicy,
});
