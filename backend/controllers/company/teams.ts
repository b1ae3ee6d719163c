import { teamEndpoints } from '@prumo/core/contracts/company/teams';
import { route } from '../../http/route';
import { addTeam, changeTeam, findTeams, readTeam } from '../../services/company/teams';

const { list, get, create, update } = teamEndpoints;

export const teamRoutes = [
  route(list, ({ context, actor, query }) => findTeams(context, actor, query)),
  route(get, ({ context, actor, params }) => readTeam(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addTeam(context, actor, body)),
  route(update, ({ context, actor, params, body }) => changeTeam(context, actor, params.id, body)),
];
