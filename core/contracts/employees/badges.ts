import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';

export const MOST_BADGES_PER_FILE = 1000;

export const reissueQrToken = endpoint({
  method: 'POST',
  path: '/employees/:id/qr-token',
  summary: 'Replace an employee’s QR code, so that the badge printed before stops working',
  access: 'employees:write',
});

export const printBadges = endpoint({
  method: 'POST',
  path: '/badges',
  summary: 'A PDF of QR badges for the given employees, for a team, or for everyone',
  access: 'employees:write',
  body: z.object({
    employeeIds: z.array(field.id).min(1).max(MOST_BADGES_PER_FILE).optional(),
    teamId: field.id.optional(),
  }),
  download: true,
});
