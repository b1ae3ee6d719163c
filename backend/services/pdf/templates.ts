import { drawBadges } from '../badges/draw-badges';
import { drawReceipt } from '../receipts/draw-receipt';

/** What the PDF threads can draw. Each takes plain data, and must not import the database. */
export const templates = {
  badges: drawBadges,
  receipt: drawReceipt,
};

export type TemplateName = keyof typeof templates;

export type TemplateData<Name extends TemplateName> = Parameters<(typeof templates)[Name]>[0];
