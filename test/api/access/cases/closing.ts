import { admins, theirLeaders } from '../callers';

// April is not over in the scene, so no case can close it under the others.
const april = ({ company }) => ({ month: '2027-04', teamId: company.team.id });

const onPeriod =
  (body) =>
  async ({ company }) => {
    const { items } = await company.admin.get(`/periods?month=2027-04&teamId=${company.team.id}`);
    return { params: items[0], body };
  };

const asQuery = (scene) => ({ query: { ...april(scene), kind: 'incomplete_day' } });
const asBody = (scene) => ({ body: april(scene) });

async function pinHolder({ company }) {
  const { id } = await company.addEmployee({ pin: '4821' });
  return { employeeId: id, pin: '4821' };
}

const terminals = ['terminal'];
const teamMembers = ['self', 'colleague', 'ownManager'];

export default {
  'GET /periods': { allowed: [...teamMembers, 'admin'], input: asQuery },
  'GET /periods/exceptions': { allowed: theirLeaders, input: asQuery },
  'GET /periods/exceptions/count': { allowed: theirLeaders, input: asQuery },
  'GET /periods/signers': { allowed: theirLeaders, input: asQuery },
  'GET /periods/closable': { allowed: theirLeaders, input: asQuery },
  'POST /periods/remind': { allowed: theirLeaders, input: asBody },
  'POST /periods/close': { allowed: theirLeaders, refusedWith: 'period_not_over', input: asBody },
  'POST /periods/:id/close': {
    allowed: theirLeaders,
    refusedWith: 'period_not_over',
    input: onPeriod({}),
  },
  'POST /periods/:id/reopen': {
    allowed: admins,
    refusedWith: 'period_not_closed',
    input: onPeriod({ reason: 'A late punch.' }),
  },
  'POST /periods/:id/sign': {
    allowed: teamMembers,
    refusedWith: 'period_not_closed',
    input: onPeriod({}),
  },
  'POST /periods/:id/paper-signatures': {
    allowed: theirLeaders,
    refusedWith: 'scan_required',
    input: (scene) =>
      onPeriod({ employeeId: scene.self.id, scanFileId: crypto.randomUUID() })(scene),
  },
  'GET /periods/:id/paper-signatures/:employeeId': {
    allowed: ['self', ...theirLeaders],
    refusedWith: 'not_found',
    input: ({ self }) => ({ params: { id: crypto.randomUUID(), employeeId: self.id } }),
  },
  'POST /terminal/unsigned-month': {
    allowed: terminals,
    input: async (scene) => ({ body: await pinHolder(scene) }),
  },
  'POST /terminal/signatures': {
    allowed: terminals,
    refusedWith: 'period_not_closed',
    input: async (scene) => ({
      body: {
        ...(await pinHolder(scene)),
        periodId: crypto.randomUUID(),
        mirrorHash: '0'.repeat(64),
      },
    }),
  },
};
