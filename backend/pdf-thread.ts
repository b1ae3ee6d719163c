import { drawActivationSlips } from './services/activation/draw-slips';
import { drawDossier } from './services/inspection/dossier/draw-dossier';
import { drawMirror } from './services/inspection/mirror/draw-mirror';
import { drawBadges } from './services/employees/badges/draw-badges';
import { drawFinalStatement } from './services/payroll/leavers/draw-final-statement';
import { drawReceipt } from './services/receipts/draw-receipt';
import { drawTable } from './plumbing/pdf/draw-table';
import { drawRoster } from './services/rosters/draw-roster';
import { drawTask, type PdfTask } from './plumbing/pdf/draw-task';

/** What the PDF threads can draw. Each takes plain data, and must not import the database. */
const templates = {
  activationSlips: drawActivationSlips,
  badges: drawBadges,
  dossier: drawDossier,
  finalStatement: drawFinalStatement,
  receipt: drawReceipt,
  mirror: drawMirror,
  table: drawTable,
  roster: drawRoster,
};

export default (task: PdfTask) => drawTask(templates, task);
