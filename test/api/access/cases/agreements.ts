import { unique } from '../../../support/company';
import { admins } from '../callers';
import { recordCases } from '../record-cases';

const lateRules = {
  allowed: admins,
  input: ({ self }) => ({ body: { from: '2027-03-01', employeeIds: [self.id], format: 'csv' } }),
};

export default {
  ...recordCases('/agreements', () => ({ name: unique('Agreement '), minBreakMin: 30 })),
  'POST /agreements/differences': lateRules,
  'POST /agreements/differences/export': lateRules,
};
