import { addDays } from '@prumo/core/time/calendar';
import { anyLeader, theirLeaders } from '../callers';

let named = 0;

// Far ahead, so that the colleague leads nobody in the scene.
function turn({ ownManager, colleague }) {
  const date = addDays('2029-01-01', named++);
  return { managerId: ownManager.id, deputyId: colleague.id, from: date, to: date };
}

export default {
  'GET /deputies': { allowed: anyLeader },
  'GET /deputies/candidates': { allowed: anyLeader },
  'GET /deputies/candidates/:id': {
    allowed: theirLeaders,
    input: ({ self }) => ({ params: self }),
  },
  'POST /deputies': { allowed: theirLeaders, input: (scene) => ({ body: turn(scene) }) },
  'DELETE /deputies/:id': {
    allowed: theirLeaders,
    input: async (scene) => ({ params: await scene.company.admin.post('/deputies', turn(scene)) }),
  },
};
