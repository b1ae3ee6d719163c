import { getParameters, updateParameters } from '@prumo/core/contracts/company/parameters';
import { route } from '../../http/route';
import { changeParameters, readParameters } from '../../services/schedules/parameters';

export const parameterRoutes = [
  route(getParameters, ({ context, actor }) =>
    readParameters(context.db, actor.companyId, actor.today),
  ),
  route(updateParameters, ({ context, actor, body }) => changeParameters(context, actor, body)),
];
