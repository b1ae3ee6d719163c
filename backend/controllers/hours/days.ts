import { getDay, getMirror } from '@prumo/core/contracts/hours/mirror';
import { getToday } from '@prumo/core/contracts/hours/today';
import { route } from '../../http/route';
import { readDay, readMirror } from '../../services/hours/mirror';
import { readToday } from '../../services/hours/today';

export const dayRoutes = [
  route(getMirror, ({ context, actor, params, query }) =>
    readMirror(context, actor, params.id, query.month),
  ),
  route(getDay, ({ context, actor, params }) => readDay(context, actor, params.id, params.date)),
  route(getToday, ({ context, actor, params }) => readToday(context, actor, params.id)),
];
