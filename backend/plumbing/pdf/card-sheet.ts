import { drawPdf, ink, mm, type Pdf } from './document';

/** A bank card's size, which badge holders and laminating pouches take. */
const CARD = { width: mm(85.6), height: mm(54) };
const COLUMNS = 2;
const ROWS = 5;
const BAND_HEIGHT = mm(9);
const PADDING = mm(4.5);

/** Where a card's own content goes, measured from the card's top left corner. */
export const CARD_BODY = {
  x: PADDING,
  y: BAND_HEIGHT + PADDING,
  width: CARD.width - 2 * PADDING,
  height: CARD.height - BAND_HEIGHT - 2 * PADDING,
};

function drawFrame(pdf: Pdf, heading: string) {
  pdf.rect(0, 0, CARD.width, BAND_HEIGHT).fill(ink.brand);
  pdf.rect(0, 0, CARD.width, CARD.height).lineWidth(0.5).dash(2, { space: 2 }).stroke(ink.rule);
  pdf.undash().font('bold').fontSize(9.5).fillColor(ink.paper);
  pdf.text(heading, PADDING, mm(2.3), { width: CARD_BODY.width, height: 14, ellipsis: true });
}

/** Ten cards to an A4 page, sharing their cutting lines, each under a band with the heading. */
export function drawCardSheet<Card>(
  sheet: { title: string; heading: string; cards: readonly Card[] },
  drawCard: (pdf: Pdf, card: Card) => void,
): Pdf {
  return drawPdf({ title: sheet.title, size: 'A4', margin: 0 }, (pdf) => {
    const left = (pdf.page.width - COLUMNS * CARD.width) / 2;
    const top = (pdf.page.height - ROWS * CARD.height) / 2;
    for (const [index, card] of sheet.cards.entries()) {
      const place = index % (COLUMNS * ROWS);
      if (place === 0 && index > 0) pdf.addPage();
      const row = Math.floor(place / COLUMNS);
      pdf.save().translate(left + (place % COLUMNS) * CARD.width, top + row * CARD.height);
      drawFrame(pdf, sheet.heading);
      drawCard(pdf, card);
      pdf.restore();
    }
  });
}
