import { admins, anyAdmin, anyLeader } from './callers';

/** The four cases of an admin list. `draft(scene)` is a new record's body. */
export function recordCases(
  path,
  draft,
  {
    readers = ['ownManager', 'otherManager', 'admin'],
    listers = anyLeader,
    creators = anyAdmin,
  } = {},
) {
  const existing = async (scene) => ({
    params: await scene.company.admin.post(path, await draft(scene)),
  });
  return {
    [`GET ${path}`]: { allowed: listers },
    [`GET ${path}/:id`]: { allowed: readers, input: existing },
    [`POST ${path}`]: { allowed: creators, input: async (scene) => ({ body: await draft(scene) }) },
    [`PATCH ${path}/:id`]: {
      allowed: admins,
      input: async (scene) => ({ ...(await existing(scene)), body: {} }),
    },
  };
}
