import { drawActivationSlips } from '../../services/auth/activation/draw-slips';
import { drawMirror } from '../../services/inspection/mirror/draw-mirror';
import { drawBadges } from '../../services/employees/badges/draw-badges';
import { drawFinalStatement } from '../../services/employees/leavers/draw-final-statement';
import { drawReceipt } from '../../services/receipts/draw-receipt';

/** What the PDF threads can draw. Each takes plain data, and must not import the database. */
export const templates = {
  activationSlips: drawActivationSlips,
  badges: drawBadges,
  finalStatement: drawFinalStatement,
  receipt: drawReceipt,
  mirror: drawMirror,
};

export type TemplateName = keyof typeof templates;

export type TemplateData<Name extends TemplateName> = Parameters<(typeof templates)[Name]>[0];
