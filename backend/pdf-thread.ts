import { drawActivationSlips } from './services/activation/draw-slips';
import { drawMirror } from './services/inspection/mirror/draw-mirror';
import { drawBadges } from './services/employees/badges/draw-badges';
import { drawFinalStatement } from './services/employees/leavers/draw-final-statement';
import { drawReceipt } from './services/receipts/draw-receipt';
import { drawTask, type PdfTask } from './plumbing/pdf/draw-task';

/** What the PDF threads can draw. Each takes plain data, and must not import the database. */
const templates = {
  activationSlips: drawActivationSlips,
  badges: drawBadges,
  finalStatement: drawFinalStatement,
  receipt: drawReceipt,
  mirror: drawMirror,
};

export default (task: PdfTask) => drawTask(templates, task);
