import { shiftEndpoints } from '@prumo/core/contracts/schedules/shifts';
import { route } from '../../http/route';
import { findShifts, readShift } from '../../services/schedules/read-shifts';
import { addShift, changeShift } from '../../services/schedules/write-shifts';

const { list, get, create, update } = shiftEndpoints;

export const shiftRoutes = [
  route(list, ({ context, actor, query }) => findShifts(context, actor, query)),
  route(get, ({ context, actor, params }) => readShift(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addShift(context, actor, body)),
  route(update, ({ context, actor, params, body }) => changeShift(context, actor, params.id, body)),
];
