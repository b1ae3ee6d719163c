import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { problem } from '../refusal';

export const downloadDossier = endpoint({
  method: 'GET',
  path: '/employees/:id/dossier',
  summary:
    'One PDF of a person’s records, over the pay periods that meet the dates, or all of them',
  access: 'exports:team',
  query: z
    .object({ from: field.date.optional(), to: field.date.optional() })
    .refine(({ from, to }) => !from || !to || from <= to, problem('ends_before_start', 'to')),
  download: true,
});
