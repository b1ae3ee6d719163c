import {
  countDaysToTreat,
  listDaysToTreat,
  takeStep,
  undoStep,
} from '@prumo/core/contracts/treatment/treatment';
import { route } from '../../http/route';
import { countDaysLeft, findDaysToTreat } from '../../services/treatment/list';
import { treatDaysInStep } from '../../services/treatment/take-step';
import { undoTreatment } from '../../services/treatment/undo-step';

export const treatmentRoutes = [
  route(listDaysToTreat, ({ context, actor, query }) => findDaysToTreat(context, actor, query)),
  route(countDaysToTreat, ({ context, actor, query }) => countDaysLeft(context, actor, query)),
  route(takeStep, ({ context, actor, body }) => treatDaysInStep(context, actor, body)),
  route(undoStep, ({ context, actor, params }) => undoTreatment(context, actor, params.id)),
];
