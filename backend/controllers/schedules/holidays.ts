import { addNationalHolidays, holidayEndpoints } from '@prumo/core/contracts/schedules/holidays';
import { route } from '../../http/route';
import {
  addHoliday,
  changeHoliday,
  findHolidays,
  readHoliday,
} from '../../services/schedules/holidays';
import { fillYear } from '../../services/schedules/national-holidays';

const { list, get, create, update } = holidayEndpoints;

export const holidayRoutes = [
  route(list, ({ context, actor, query }) => findHolidays(context, actor, query)),
  route(get, ({ context, actor, params }) => readHoliday(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addHoliday(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changeHoliday(context, actor, params.id, body),
  ),
  route(addNationalHolidays, ({ context, actor, body }) => fillYear(context, actor, body)),
];
