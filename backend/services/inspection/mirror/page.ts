import { sumBy } from 'es-toolkit/math/sumBy';
import { ink, mm, type Pdf } from '../../../plumbing/pdf/document';

export const LEFT = mm(12);
export const WIDTH = mm(210) - 2 * LEFT;
export const margins = { left: LEFT, right: LEFT, top: mm(12), bottom: mm(16) };

/** Starts a new page unless this much still fits, and says whether it did. */
export function turnPageFor(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= pdf.page.maxY()) return false;
  pdf.addPage();
  return true;
}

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

/** Looking for places to break is slow, so only a text that needs it is wrapped. */
function drawText(pdf: Pdf, text: string, x: number, y: number, width: number) {
  if (text.includes('\n') || pdf.widthOfString(text) > width) pdf.text(text, x, y, { width });
  else pdf.text(text, x, y, { lineBreak: false }).moveDown();
}

export type Fact = [label: string, value: string, share?: number];

/** One row of labelled values, each as wide as its share of the page. */
export function drawFacts(pdf: Pdf, facts: Fact[]) {
  const unit = WIDTH / sumBy(facts, ([, , share = 1]) => share);
  const top = pdf.y;
  let [x, bottom] = [LEFT, top];
  for (const [label, value, share = 1] of facts) {
    pdf.font('regular', 6.5).fillColor(ink.muted).text(label, x, top, { lineBreak: false });
    drawText(pdf.font('bold', 8.5).fillColor(ink.text), value, x, top + 8, share * unit - 8);
    bottom = Math.max(bottom, pdf.y);
    x += share * unit;
  }
  pdf.y = bottom + 4;
}
