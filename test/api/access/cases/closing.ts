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

const teamMembers = ['self', 'colleague', 'ownManager'];

export default {
  'GET /periods': { allowed: [...teamMembers, 'admin'], input: asQuery },
  'GET /periods/exceptions': { allowed: theirLeaders, input: asQuery },
  'GET /periods/exceptions/count': { allowed: theirLeaders, input: asQuery },
  'GET /periods/signers': { allowed: theirLeaders, input: asQuery },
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
};
