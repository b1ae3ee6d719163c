import { RECEIPT_TITLE, type Receipt } from '@prumo/core/contracts/receipts/receipts';
import { formatNsr } from '@prumo/core/rules/punches/chains';
import { dayFirst } from '@prumo/core/time/calendar';
import { sumBy } from 'es-toolkit/math/sumBy';
import { drawPdf, drawQrCode, ink, mm, type Pdf } from '../../plumbing/pdf/document';
import { lightestTypefaceFor } from '../../plumbing/pdf/typefaces';
import { receiptFacts } from './facts';

const PAPER_WIDTH = mm(105);
const MARGIN = mm(6);
const width = PAPER_WIDTH - 2 * MARGIN;
const QR_SIZE = mm(28);

/** The code is mostly random, so any mask serves, and choosing one would add half to a receipt's cost. */
const QR_MASK = 2;

/** Of the type's size, whichever the typeface. */
const LINE_HEIGHT = 1.364;

/** The slip is as long as its contents, so each part is measured before the page exists. */
interface Part {
  height: number;
  draw(y: number): void;
}

interface TextStyle {
  font: 'regular' | 'bold';
  size: number;
  color: string;
  align?: 'center';
  gap?: number;
}

const styles = {
  title: { font: 'bold', size: 10.8, color: ink.brand, align: 'center', gap: 4 },
  time: { font: 'bold', size: 28, color: ink.text, align: 'center', gap: -3 },
  date: { font: 'regular', size: 10, color: ink.muted, align: 'center', gap: 3 },
  nsr: { font: 'bold', size: 11.5, color: ink.text, align: 'center' },
  label: { font: 'regular', size: 7.5, color: ink.muted },
  value: { font: 'bold', size: 9, color: ink.text, gap: 4 },
  // Small enough for one line, so that it can be copied and searched for in the AFD.
  hash: { font: 'regular', size: 6.8, color: ink.text, gap: 4 },
  note: { font: 'regular', size: 7.5, color: ink.muted, align: 'center', gap: 4 },
} satisfies Record<string, TextStyle>;

function partsOf(
  pdf: Pdf,
  receipt: Receipt,
  facts: [string, string][],
  signatureNote: string,
): Part[] {
  function text(content: string, { font, size, color, align, gap = 0 }: TextStyle): Part {
    const lineGap = size * LINE_HEIGHT - pdf.font(font, size).currentLineHeight(true);
    const spare = width - pdf.widthOfString(content);
    // Wrapping is slow, so only a text that needs it goes through it.
    const wraps = spare < 0 || content.includes('\n');
    const x = MARGIN + (align && !wraps ? spare / 2 : 0);
    const options = wraps ? { width, align, lineGap } : { lineBreak: false };
    return {
      height: gap + (wraps ? pdf.heightOfString(content, options) : size * LINE_HEIGHT),
      draw: (y) =>
        pdf
          .font(font, size)
          .fillColor(color)
          .text(content, x, y + lineGap, options),
    };
  }
  const rule: Part = {
    height: 16,
    draw: (y) =>
      pdf
        .moveTo(MARGIN, y + 7)
        .lineTo(MARGIN + width, y + 7)
        .lineWidth(0.5)
        .dash(2)
        .stroke(ink.muted),
  };
  const qrCode: Part = {
    height: QR_SIZE + 10,
    draw(y) {
      const x = (PAPER_WIDTH - QR_SIZE) / 2;
      drawQrCode(pdf, receipt.checkUrl, { x, y: y + 2, size: QR_SIZE }, QR_MASK);
      pdf.link(x, y + 2, QR_SIZE, QR_SIZE, receipt.checkUrl);
    },
  };
  return [
    text(RECEIPT_TITLE, styles.title),
    text(receipt.time, styles.time),
    text(`${dayFirst(receipt.date)} (UTC${receipt.utcOffset})`, styles.date),
    text(`NSR ${formatNsr(receipt.nsr)}`, styles.nsr),
    rule,
    ...facts.flatMap(([label, value]) => [
      text(label, styles.label),
      text(value, value === receipt.fiscalHash ? styles.hash : styles.value),
    ]),
    rule,
    qrCode,
    text(
      `Para conferir, leia o QR code ou digite o código hash em ${new URL('.', receipt.checkUrl).href}`,
      styles.note,
    ),
    text(signatureNote, styles.note),
  ];
}

export function drawReceipt({
  receipt,
  signatureNote,
}: {
  receipt: Receipt;
  signatureNote: string;
}) {
  const facts = receiptFacts(receipt, 'pt');
  const typeface = lightestTypefaceFor([...facts.flat(), signatureNote]);
  return drawPdf({ title: RECEIPT_TITLE, typeface, autoFirstPage: false }, (pdf) => {
    const parts = partsOf(pdf, receipt, facts, signatureNote);
    const length = 2 * MARGIN + sumBy(parts, ({ height }) => height);
    pdf.addPage({ size: [PAPER_WIDTH, length], margin: 0 });
    let y = MARGIN;
    for (const part of parts) {
      part.draw(y);
      y += part.height;
    }
  });
}
