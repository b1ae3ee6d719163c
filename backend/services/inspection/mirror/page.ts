import { sumBy } from 'es-toolkit/math/sumBy';
import { ink, mm, type Pdf } from '../../../plumbing/pdf/document';
import { drawLine, drawText, type TextStyle } from '../../../plumbing/pdf/text';

export const LEFT = mm(12);
export const WIDTH = mm(210) - 2 * LEFT;
export const margins = { left: LEFT, right: LEFT, top: mm(12), bottom: mm(16) };

export const ACROSS = { x: LEFT, width: WIDTH };
export const AT_RIGHT = { ...ACROSS, align: 'right' } as const;

export const regular = (size: number, color = ink.text): TextStyle => ({
  font: 'regular',
  size,
  color,
});
export const bold = (size: number, color = ink.text): TextStyle => ({ font: 'bold', size, color });

/** Any smaller would be hard to read, so a longer sheet runs on to another page. */
const SMALLEST_SCALE = 0.66;

/** Gives the scale at which to draw it again so that it fits the page, or 1 to leave it as it is. */
export function drawOnNewPage(pdf: Pdf, scale: number, draw: () => void): number {
  const { page } = pdf.addPage();
  const pagesBefore = pdf.bufferedPageRange().count;
  const room = page.maxY() - margins.top;
  if (scale < 1) {
    page.margins = { ...margins, bottom: page.height - margins.top - room / scale };
    pdf.save().scale(scale, scale, { origin: [page.width / 2, margins.top] });
  }
  draw();
  if (scale < 1) pdf.restore();
  page.margins = margins;
  const fullPages = pdf.bufferedPageRange().count - pagesBefore;
  const fitting = room / (fullPages * room + pdf.y - margins.top + 8);
  return fullPages > 0 && fitting >= SMALLEST_SCALE ? fitting : 1;
}

export function drawRule(pdf: Pdf, y: number, x = LEFT, width = WIDTH) {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.4)
    .stroke(ink.rule);
}

export type Fact = [label: string, value: string, share?: number];

/** One row of labelled values, each as wide as its share of the page. */
export function drawFacts(pdf: Pdf, facts: Fact[]) {
  const unit = WIDTH / sumBy(facts, ([, , share = 1]) => share);
  const top = pdf.y;
  let [x, bottom] = [LEFT, top];
  for (const [label, value, share = 1] of facts) {
    const column = { x, width: share * unit - 8 };
    drawLine(pdf, label, column, top, regular(6.5, ink.muted));
    drawText(pdf, value, column, top + 8, bold(8.5));
    bottom = Math.max(bottom, pdf.y);
    x += share * unit;
  }
  pdf.y = bottom + 4;
}
