import { sum } from 'es-toolkit/math/sum';
import { drawPdf, ink, mm, type Pdf } from './document';
import {
  cutToFit,
  drawLine,
  drawLines,
  drawText,
  heightOf,
  linesOf,
  widthOf,
  type TextStyle,
} from './text';

export interface PrintedTable {
  title: string;
  /** Under the title, on every page. */
  captions: string[];
  columns: { header: string; isFigure: boolean }[];
  rows: string[][];
  totals: string[];
  note: string;
  lang: string;
}

const MARGIN = mm(12);
const WIDTH = mm(297) - 2 * MARGIN;
const ACROSS = { x: MARGIN, width: WIDTH };
const ROW_HEIGHT = 15;
const PADDING = 5;
const WIDEST_CELL = 170;

const styles = {
  title: { font: 'bold', size: 16, color: ink.brand },
  caption: { font: 'regular', size: 9, color: ink.muted },
  header: { font: 'bold', size: 8.5, color: ink.paper },
  note: { font: 'regular', size: 8.5, color: ink.alert },
  footer: { font: 'regular', size: 7, color: ink.muted },
} satisfies Record<string, TextStyle>;

/** Each column holds its widest cell and its heading's longest word. Many columns shrink the type. */
function layOut({ columns, rows, totals }: PrintedTable) {
  const needs = columns.map(({ header }, index) => {
    const texts = new Set([
      ...header.split(' '),
      ...[totals, ...rows].map((row) => row[index] ?? ''),
    ]);
    const widest = [...texts].reduce(
      (most, text) => Math.max(most, widthOf(text, styles.header)),
      0,
    );
    return Math.min(widest + 1, WIDEST_CELL);
  });
  const room = WIDTH - 2 * PADDING * columns.length;
  const scale = Math.min(1, room / sum(needs));
  const spare = (room - scale * sum(needs)) / columns.length;
  let right = MARGIN - PADDING;
  const boxes = columns.map(({ header, isFigure }, index) => {
    const x = right + 2 * PADDING;
    const width = scale * (needs[index] ?? 0) + spare;
    right = x + width;
    return { header, x, width, align: isFigure ? ('right' as const) : undefined };
  });
  return { boxes, size: styles.header.size * scale };
}

type Layout = ReturnType<typeof layOut>;

function startPage(pdf: Pdf, { title, captions }: PrintedTable, { boxes, size }: Layout) {
  drawText(pdf.addPage(), title, ACROSS, MARGIN, styles.title);
  drawText(pdf, captions.join('\n'), ACROSS, pdf.y, styles.caption);
  const top = pdf.y + 8;
  const style = { ...styles.header, size };
  const headers = boxes.map((box) => ({ box, lines: linesOf(box.header, box.width, style) }));
  const height =
    heightOf(Math.max(...headers.map(({ lines }) => lines.length)), style) + 2 * PADDING;
  pdf.rect(MARGIN, top, WIDTH, height).fill(ink.brand);
  for (const { box, lines } of headers) drawLines(pdf, lines, box, top + PADDING, style);
  pdf.y = top + height;
}

function drawRow(pdf: Pdf, { boxes }: Layout, cells: string[], style: TextStyle) {
  for (const [index, box] of boxes.entries()) {
    drawLine(pdf, cutToFit(cells[index] ?? '', box.width, style), box, pdf.y + 2, style);
  }
  pdf.y += ROW_HEIGHT;
}

function numberPages(pdf: Pdf) {
  const { count } = pdf.bufferedPageRange();
  const atRight = { ...ACROSS, align: 'right' } as const;
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    drawLine(pdf, `Prumo  ·  ${page + 1}/${count}`, atRight, pdf.page.maxY() + 6, styles.footer);
  }
}

/** A table on A4 sheets, lying down, with its headings on each. */
export function drawTable(table: PrintedTable) {
  const { title, lang, rows, totals, note } = table;
  const paper = { size: 'A4', layout: 'landscape', margin: MARGIN } as const;
  return drawPdf({ title, lang, ...paper, autoFirstPage: false, bufferPages: true }, (pdf) => {
    const layout = layOut(table);
    for (const [index, cells] of [...rows, totals].entries()) {
      if (index === 0 || pdf.y + ROW_HEIGHT > pdf.page.maxY()) startPage(pdf, table, layout);
      if (index % 2 === 1) pdf.rect(MARGIN, pdf.y, WIDTH, ROW_HEIGHT).fill(ink.tint);
      const font = cells === totals ? 'bold' : 'regular';
      drawRow(pdf, layout, cells, { font, size: layout.size, color: ink.text });
    }
    pdf.rect(MARGIN, pdf.y - ROW_HEIGHT, WIDTH, 0.6).fill(ink.muted);
    drawText(pdf, note, ACROSS, pdf.y + 8, styles.note);
    numberPages(pdf);
  });
}
