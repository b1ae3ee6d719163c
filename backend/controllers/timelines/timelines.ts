import {
  cancelChange,
  getAgreementTimeline,
  getEmployeeTimeline,
  getParameterTimeline,
  getShiftTimeline,
  redateChange,
} from '@prumo/core/contracts/timelines/timelines';
import { route } from '../../http/route';
import type { Actor } from '../../services/actor';
import { agreementTimeline, parameterTimeline } from '../../services/agreements/timelines';
import type { Context } from '../../services/context';
import { placementTimeline } from '../../services/employees/placements';
import { readEmployeeTimeline } from '../../services/employees/timeline';
import { shiftTimeline } from '../../services/schedules/shift-timeline';
import { correctorOf, findChange, type Correction } from '../../services/timelines/correct';
import { readTimeline } from '../../services/timelines/read';

const correctors = {
  employee: correctorOf(placementTimeline),
  shift: correctorOf(shiftTimeline),
  agreement: correctorOf(agreementTimeline),
  parameters: correctorOf(parameterTimeline),
};

async function correct(context: Context, actor: Actor, id: string, correction: Correction) {
  const change = await findChange(context.db, actor, id);
  return correctors[change.subject](context, actor, change, correction);
}

export const timelineRoutes = [
  route(getEmployeeTimeline, ({ context, actor, params }) =>
    readEmployeeTimeline(context.db, actor, params.id),
  ),
  route(getShiftTimeline, ({ context, actor, params }) =>
    readTimeline(context.db, actor, shiftTimeline, params.id),
  ),
  route(getAgreementTimeline, ({ context, actor, params }) =>
    readTimeline(context.db, actor, agreementTimeline, params.id),
  ),
  route(getParameterTimeline, ({ context, actor }) =>
    readTimeline(context.db, actor, parameterTimeline, actor.companyId),
  ),
  route(redateChange, ({ context, actor, params, body }) =>
    correct(context, actor, params.id, body),
  ),
  route(cancelChange, ({ context, actor, params, body }) =>
    correct(context, actor, params.id, body),
  ),
];
