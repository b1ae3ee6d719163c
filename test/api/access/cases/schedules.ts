import { addDays } from '@prumo/core/time/calendar';
import { STANDARD_SHIFT, unique } from '../../../support/company';
import { anyAdmin, anyPerson, selfAndLeaders, theirLeaders } from '../callers';
import { recordCases } from '../record-cases';

let daysTaken = 0;
const freeDate = () => addDays('2031-01-01', daysTaken++);

const planOf = ({ self }) => ({ params: { id: self.id, date: freeDate() } });

export default {
  'GET /employees/:id/plans/:date': { allowed: selfAndLeaders, input: planOf },
  'PUT /employees/:id/plans/:date': {
    allowed: theirLeaders,
    input: (scene) => ({ ...planOf(scene), body: { times: null, reason: 'Folga' } }),
  },
  'DELETE /employees/:id/plans/:date': { allowed: theirLeaders, input: planOf },
  'POST /swaps': {
    allowed: theirLeaders,
    refusedWith: 'plan_without_shift',
    input: ({ self, colleague }) => ({
      body: {
        employeeId: self.id,
        otherEmployeeId: colleague.id,
        date: freeDate(),
        reason: 'Troca',
      },
    }),
  },
  ...recordCases('/shifts', () => ({ name: unique('Shift '), ...STANDARD_SHIFT })),
  ...recordCases('/holidays', () => ({ name: 'Padroeira', date: freeDate(), scope: 'local' }), {
    listers: anyPerson,
    readers: ['colleague', 'otherManager', ...selfAndLeaders],
  }),
  'POST /holidays/national': { allowed: anyAdmin, input: () => ({ body: { year: 2040 } }) },
  'GET /parameters': { allowed: anyPerson },
  'PATCH /parameters': { allowed: anyAdmin, input: () => ({ body: { toleranceMin: 5 } }) },
};
