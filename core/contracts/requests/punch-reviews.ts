import * as z from 'zod';
import { punch } from '../punches/punches';
import { endpoint } from '../endpoint';
import * as field from '../fields';

export const annulPunch = endpoint({
  method: 'POST',
  path: '/punches/:id/annul',
  summary: 'Take a punch out of its day’s hours; the record itself stays',
  access: 'hours:change',
  body: z.object({ reason: field.paragraph(3, 500) }),
  response: punch,
  previewable: true,
});

export const acceptPunch = endpoint({
  method: 'POST',
  path: '/punches/:id/accept',
  summary: 'Let a personal punch with clock drift count',
  access: 'hours:change',
  response: punch,
  previewable: true,
});

export const movePunch = endpoint({
  method: 'POST',
  path: '/punches/:id/workday',
  summary: 'Give a punch, and any between it and that day, to the workday before or after its own',
  access: 'hours:change',
  previewable: true,
  body: z.object({ date: field.date, reason: field.paragraph(3, 500) }),
  response: punch,
});
