import {
  createSwap,
  getPlan,
  putPlanChange,
  removePlanChange,
} from '@prumo/core/contracts/schedules/plan-changes';
import { route } from '../../http/route';
import { readPlan } from '../../services/schedules/read-plans';
import { changePlan, restorePlan, swapPlans } from '../../services/schedules/change-plans';

const keyOf = ({ id, date }: { id: string; date: string }) => ({ employeeId: id, date });

export const planChangeRoutes = [
  route(getPlan, ({ context, actor, params }) => readPlan(context.db, actor, keyOf(params))),
  route(putPlanChange, ({ context, actor, params, body }) =>
    changePlan(context, actor, keyOf(params), body),
  ),
  route(removePlanChange, ({ context, actor, params, body }) =>
    restorePlan(context, actor, keyOf(params), body),
  ),
  route(createSwap, ({ context, actor, body }) => swapPlans(context, actor, body)),
];
