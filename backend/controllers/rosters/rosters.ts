import * as api from '@prumo/core/contracts/rosters/rosters';
import { route } from '../../http/route';
import { editCells, saveSettings } from '../../services/rosters/edit';
import { printMonth } from '../../services/rosters/print';
import { publishDraft } from '../../services/rosters/publish';
import { readProgress, readRoster } from '../../services/rosters/read';
import { startSolving } from '../../services/rosters/solve';

export const rosterRoutes = [
  route(api.getRoster, ({ context, actor, params }) => readRoster(context.db, actor, params)),
  route(api.putRoster, ({ context, actor, params, body }) =>
    saveSettings(context, actor, params, body),
  ),
  route(api.editRoster, ({ context, actor, params, body }) =>
    editCells(context, actor, params, body.cells),
  ),
  route(api.solveRoster, ({ context, actor, params, body }) =>
    startSolving(context, actor, params, body),
  ),
  route(api.getSolveProgress, ({ context, actor, params }) =>
    readProgress(context.db, actor, params),
  ),
  route(api.publishRoster, ({ context, actor, params, body }) =>
    publishDraft(context, actor, params, body),
  ),
  route(api.printRoster, ({ context, actor, params }) => printMonth(context, actor, params)),
];
