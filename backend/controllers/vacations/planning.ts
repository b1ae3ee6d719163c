import {
  checkVacation,
  getVacationBalance,
  listVacationBalances,
  putVacationOpening,
} from '@prumo/core/contracts/vacations/balances';
import { listPeopleAway } from '@prumo/core/contracts/vacations/calendar';
import { route } from '../../http/route';
import { findVacationBalances, readVacationBalance } from '../../services/vacations/balances';
import { findPeopleAway } from '../../services/vacations/calendar';
import { checkDates } from '../../services/vacations/check';
import { setOpening } from '../../services/vacations/opening';

export const vacationPlanningRoutes = [
  route(getVacationBalance, ({ context, actor, params }) =>
    readVacationBalance(context.db, actor, params.id),
  ),
  route(listVacationBalances, ({ context, actor, query }) =>
    findVacationBalances(context, actor, query),
  ),
  route(putVacationOpening, ({ context, actor, params, body }) =>
    setOpening(context, actor, params.id, body),
  ),
  route(checkVacation, ({ context, actor, params, query }) =>
    checkDates(context, actor, params.id, query),
  ),
  route(listPeopleAway, ({ context, actor, query }) => findPeopleAway(context, actor, query)),
];
