import { drawActivationSlips } from '../activation/draw-slips';
import { drawMirror } from '../inspection/mirror/draw-mirror';
import { drawBadges } from '../badges/draw-badges';
import { drawFinalStatement } from '../leavers/draw-final-statement';
import { drawReceipt } from '../receipts/draw-receipt';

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
