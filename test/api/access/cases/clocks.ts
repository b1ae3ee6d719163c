import { randomInt } from 'node:crypto';
import { formWith } from '@prumo/dev/server/api-client';
import { fileOf, punchLine } from '@prumo/dev/server/clock-files';
import { admins, anyAdmin } from '../callers';
import { recordCases } from '../record-cases';

const anyNumber = () => String(randomInt(1e11, 1e12));
const draft = () => ({ name: 'Portaria', serial: anyNumber() });
const link = ({ self }) => ({ workerId: anyNumber(), employeeId: self.id });
const file = fileOf([punchLine('1510', { nsr: 1, time: '2027-04-01 08:00', worker: '1' })]);

export default {
  ...recordCases('/clocks', draft, { readers: admins, listers: anyAdmin }),
  'POST /clocks/:id/import': {
    allowed: admins,
    input: async ({ company }) => ({
      params: await company.admin.post('/clocks', draft()),
      body: formWith(file),
    }),
  },
  'GET /clock-links': { allowed: anyAdmin },
  'POST /clock-links': { allowed: admins, input: (scene) => ({ body: link(scene) }) },
  'DELETE /clock-links/:id': {
    allowed: admins,
    input: async (scene) => ({
      params: await scene.company.admin.post('/clock-links', link(scene)),
    }),
  },
};
