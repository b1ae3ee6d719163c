import { reasonEndpoints } from '@prumo/core/contracts/requests/reasons';
import { route } from '../../http/route';
import { findReasons, readReason } from '../../services/requests/reasons/read';
import { addReason, changeReason } from '../../services/requests/reasons/write';

const { list, get, create, update } = reasonEndpoints;

export const reasonRoutes = [
  route(list, ({ context, actor, query }) => findReasons(context.db, actor, query)),
  route(get, ({ context, actor, params }) => readReason(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addReason(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changeReason(context, actor, params.id, body),
  ),
];
