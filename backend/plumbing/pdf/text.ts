import type { Pdf } from './document';
import * as helvetica from './helvetica';
import { nunito, type Weight } from './typefaces';

// Text for documents that are made by the thousand, or run to hundreds of pages. A line is set in
// Helvetica, or in Nunito if it has a character that Helvetica lacks, such as the Ł of Łukasz.

export interface TextStyle {
  font: Weight;
  size: number;
  /** As `#rrggbb`. */
  color: string;
}

export interface Column {
  x: number;
  width: number;
  align?: 'center' | 'right';
}

/** In ems, whichever the typeface. */
const LINE_HEIGHT = 1.364;
const ASCENT = 1.011;

export const heightOf = (lines: number, { size }: TextStyle) => lines * size * LINE_HEIGHT;

export const widthOf = (line: string, { font, size }: TextStyle) =>
  size *
  (helvetica.holds(line)
    ? helvetica.widthOf(line, font)
    : nunito[font].layout(line).advanceWidth / nunito[font].unitsPerEm);

/** Breaks at spaces, and inside a word that is longer than a line. */
export function linesOf(text: string, width: number, style: TextStyle): string[] {
  const fits = (line: string) => widthOf(line.trimEnd(), style) <= width;
  if (!text.includes('\n') && fits(text)) return text ? [text] : [];
  return text.split(/\r?\n/).flatMap((paragraph) => {
    const pieces = paragraph
      .split(/(?<= )(?! )/)
      .flatMap((word) => (fits(word) ? word : word.split(/(?!\p{Mark})/u)));
    const lines = [];
    let line = '';
    for (const piece of pieces) {
      const isFull = line !== '' && !fits(line + piece);
      if (isFull) lines.push(line);
      line = isFull ? piece : line + piece;
    }
    return [...lines, line].map((one) => one.trimEnd());
  });
}

/** One line, which ends in an ellipsis if the text is longer. */
export function cutToFit(text: string, width: number, style: TextStyle) {
  if (linesOf(text, width, style).length <= 1) return text;
  return `${linesOf(text, width - widthOf('…', style), style)[0]}…`;
}

/** `y` is the top of the line. It neither wraps nor moves `pdf.y`. */
export function drawLine(pdf: Pdf, line: string, column: Column, y: number, style: TextStyle) {
  if (!line) return;
  const { font, size, color } = style;
  const spare = column.align ? column.width - widthOf(line, style) : 0;
  const x = column.x + (column.align === 'center' ? spare / 2 : spare);
  if (helvetica.holds(line)) helvetica.show(pdf, line, x, y + ASCENT * size, style);
  else {
    const cursor = pdf.y;
    pdf.font(font, size).fillColor(color).text(line, x, y, { lineBreak: false });
    pdf.y = cursor;
  }
}

export function drawLines(pdf: Pdf, lines: string[], column: Column, y: number, style: TextStyle) {
  lines.forEach((line, index) => drawLine(pdf, line, column, y + heightOf(index, style), style));
}

/** Wraps, runs on to further pages, and leaves `pdf.y` under the last line. */
export function drawText(pdf: Pdf, text: string, column: Column, y: number, style: TextStyle) {
  pdf.y = y;
  for (const line of linesOf(text, column.width, style)) {
    turnPageFor(pdf, heightOf(1, style));
    drawLine(pdf, line, column, pdf.y, style);
    pdf.y += heightOf(1, style);
  }
}

/** Starts a new page unless this much still fits, and says whether it did. */
export function turnPageFor(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= pdf.page.maxY()) return false;
  pdf.addPage();
  return true;
}
