import { getParameters, updateParameters } from '@prumo/core/contracts/agreements/parameters';
import { route } from '../../http/route';
import { changeParameters, readParameters } from '../../services/agreements/parameters';

export const parameterRoutes = [
  route(getParameters, ({ context, actor }) =>
    readParameters(context.db, actor.companyId, actor.today),
  ),
  route(updateParameters, ({ context, actor, body }) => changeParameters(context, actor, body)),
];
