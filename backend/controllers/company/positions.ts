import { positionEndpoints } from '@prumo/core/contracts/company/positions';
import { route } from '../../http/route';
import {
  addPosition,
  changePosition,
  findPositions,
  readPosition,
} from '../../services/company/positions';

const { list, get, create, update } = positionEndpoints;

export const positionRoutes = [
  route(list, ({ context, actor, query }) => findPositions(context, actor, query)),
  route(get, ({ context, actor, params }) => readPosition(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addPosition(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changePosition(context, actor, params.id, body),
  ),
];
