import * as z from 'zod';
import { outsideRoles } from '../../rules/access';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';

const apiKey = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(outsideRoles),
  /** The key's last characters, to tell which one a program holds. */
  ending: z.string(),
  createdAt: z.string(),
  createdByName: z.string(),
  /** To the minute. */
  lastUsedAt: z.string().nullable(),
  /** A key works only while whoever made it is an admin. */
  suspended: z.boolean(),
});
export type ApiKey = z.infer<typeof apiKey>;

export const listApiKeys = endpoint({
  method: 'GET',
  path: '/api-keys',
  summary: 'The company’s API keys, oldest first',
  access: 'access:grant',
  query: pageQuery,
  response: pageOf(apiKey),
});

export const createApiKey = endpoint({
  method: 'POST',
  path: '/api-keys',
  summary: 'Make a bearer token for a program; it is shown only in this answer',
  access: 'access:grant',
  body: z.object({ name: field.line(100), role: z.enum(outsideRoles) }),
  response: apiKey.extend({ key: z.string() }),
  status: 201,
});

export const revokeApiKey = endpoint({
  method: 'DELETE',
  path: '/api-keys/:id',
  summary: 'Revoke a key, from its next call on',
  access: 'access:grant',
});
