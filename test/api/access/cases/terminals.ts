import { randomUUID } from 'node:crypto';
import { unique } from '../../../support/company';
import { saoPaulo } from '../../../support/server';
import { admins, anyAdmin, everyone } from '../callers';
import { recordCases } from '../record-cases';

const draft = () => ({ name: unique('Gate ') });
const terminals = ['terminal'];
const slipPunch = { id: randomUUID(), at: saoPaulo('2027-04-02 08:00'), method: 'nfc' };

export default {
  ...recordCases('/terminals', draft, { readers: admins, listers: anyAdmin }),
  'POST /terminals/:id/credential': {
    allowed: admins,
    input: async ({ company }) => ({ params: await company.admin.post('/terminals', draft()) }),
  },
  'POST /terminals/:id/settle': {
    allowed: admins,
    input: ({ terminal }) => ({ params: terminal }),
  },
  'POST /terminal/stopped': {
    allowed: everyone,
    input: ({ terminal }) => ({
      body: { terminalId: terminal.id, deviceId: '0'.repeat(32), queueLength: 0 },
    }),
  },
  'POST /auth/terminal': {
    allowed: everyone,
    input: async ({ company }) => ({ body: await company.admin.post('/terminals', draft()) }),
  },
  'POST /terminal/heartbeat': {
    allowed: terminals,
    input: () => ({ body: { queueLength: 0, nsrCounter: 0 } }),
  },
  'GET /terminal/roster': { allowed: terminals },
  'GET /terminal/people-version': { allowed: terminals },
  'GET /terminal/badge-key': { allowed: terminals },
  'POST /terminal/lookup': {
    allowed: terminals,
    input: ({ self }) => ({ body: { method: 'registration', value: self.registration } }),
  },
  'GET /terminal/receipts/:id': {
    allowed: terminals,
    input: async ({ terminal, colleague }) => ({
      params: await terminal.client.post('/punches', { ...slipPunch, employeeId: colleague.id }),
    }),
  },
  'POST /employees/:id/qr-token': { allowed: admins, input: ({ self }) => ({ params: self }) },
  'POST /badges': { allowed: admins, input: ({ self }) => ({ body: { employeeIds: [self.id] } }) },
};
