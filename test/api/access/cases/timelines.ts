import { unique } from '../../../support/company';
import { admins, anyLeader, selfAndLeaders } from '../callers';

const leaders = ['ownManager', 'otherManager', 'admin'];

async function scheduledChange({ company }) {
  const { id } = await company.addShift();
  await company.admin.patch(`/shifts/${id}`, { end: '18:00', effectiveFrom: '2031-01-01' });
  const { changes } = await company.admin.get(`/shifts/${id}/timeline`);
  return changes[0];
}

export default {
  'GET /employees/:id/timeline': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: self }),
  },
  'GET /shifts/:id/timeline': {
    allowed: leaders,
    input: async ({ company }) => ({ params: await company.addShift() }),
  },
  'GET /agreements/:id/timeline': {
    allowed: leaders,
    input: async ({ company }) => ({
      params: await company.admin.post('/agreements', { name: unique('Agreement ') }),
    }),
  },
  'GET /parameters/timeline': { allowed: anyLeader },
  'PATCH /dated-changes/:id': {
    allowed: admins,
    input: async (scene) => ({
      params: await scheduledChange(scene),
      body: { effectiveFrom: '2031-02-01' },
    }),
  },
  'POST /dated-changes/:id/cancel': {
    allowed: admins,
    input: async (scene) => ({ params: await scheduledChange(scene), body: { reason: 'Engano' } }),
  },
};
