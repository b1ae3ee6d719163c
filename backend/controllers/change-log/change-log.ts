import { listChanges, listDayHistory } from '@prumo/core/contracts/change-log/change-log';
import { route } from '../../http/route';
import { findChanges, findDayHistory } from '../../services/change-log/read';

export const changeLogRoutes = [
  route(listChanges, ({ context, actor, query }) => findChanges(context, actor, query)),
  route(listDayHistory, ({ context, actor, params, query }) =>
    findDayHistory(context, actor, params.id, query),
  ),
];
