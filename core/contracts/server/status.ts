import * as z from 'zod';
import { endpoint } from '../endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 when the server can record a punch',
  access: 'public',
  response: z.object({ status: z.literal('ready') }),
});

export const getServerInfo = endpoint({
  method: 'GET',
  path: '/server',
  summary: 'The server’s clock and public settings',
  access: 'public',
  response: z.object({
    now: z.string(),
    signUpOpen: z.boolean(),
    mapboxToken: z.string().nullable(),
  }),
});
