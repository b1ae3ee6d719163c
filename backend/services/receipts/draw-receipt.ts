import { RECEIPT_TITLE, type Receipt } from '@prumo/core/contracts/receipts/receipts';
import { formatNsr } from '@prumo/core/rules/punches/chains';
import { dayFirst } from '@prumo/core/time/calendar';
import { sumBy } from 'es-toolkit/math/sumBy';
import { drawPdf, drawQrCode, ink, mm, type Pdf } from '../../plumbing/pdf/document';
import { drawLines, heightOf, linesOf, type TextStyle } from '../../plumbing/pdf/text';
import { receiptFacts } from './facts';

const PAPER_WIDTH = mm(105);
const MARGIN = mm(6);
const width = PAPER_WIDTH - 2 * MARGIN;
const QR_SIZE = mm(28);

/** The code is mostly random, so any mask serves, and choosing one would add half to a receipt's cost. */
const QR_MASK = 2;

/** The slip is as long as its contents, so each part is measured before the page exists. */
interface Part {
  height: number;
  draw(pdf: Pdf, y: number): void;
}

type PartStyle = TextStyle & { align?: 'center'; gap?: number };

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
} satisfies Record<string, PartStyle>;

function text(content: string, style: PartStyle): Part {
  const { align, gap = 0 } = style;
  const lines = linesOf(content, width, style);
  return {
    height: gap + heightOf(lines.length, style),
    draw: (pdf, y) => drawLines(pdf, lines, { x: MARGIN, width, align }, y, style),
  };
}

const rule: Part = {
  height: 16,
  draw: (pdf, y) =>
    pdf
      .moveTo(MARGIN, y + 7)
      .lineTo(MARGIN + width, y + 7)
      .lineWidth(0.5)
      .dash(2)
      .stroke(ink.muted),
};

function partsOf(receipt: Receipt, signatureNote: string): Part[] {
  const qrCode: Part = {
    height: QR_SIZE + 10,
    draw(pdf, y) {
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
    ...receiptFacts(receipt, 'pt').flatMap(([label, value]) => [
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
  const parts = partsOf(receipt, signatureNote);
  const size = [PAPER_WIDTH, 2 * MARGIN + sumBy(parts, ({ height }) => height)];
  return drawPdf({ title: RECEIPT_TITLE, size, margin: 0 }, (pdf) => {
    let y = MARGIN;
    for (const part of parts) {
      part.draw(pdf, y);
      y += part.height;
    }
  });
}
