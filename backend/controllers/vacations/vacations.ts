import { vacationEndpoints } from '@prumo/core/contracts/vacations/vacations';
import { route } from '../../http/route';
import { findVacations, readVacation } from '../../services/vacations/read';
import { addVacation, changeVacation } from '../../services/vacations/write';

const { list, get, create, update } = vacationEndpoints;

export const vacationRoutes = [
  route(list, ({ context, actor, query }) => findVacations(context, actor, query)),
  route(get, ({ context, actor, params }) => readVacation(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addVacation(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changeVacation(context, actor, params.id, body),
  ),
];
