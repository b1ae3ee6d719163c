import { sum } from 'es-toolkit/math/sum';
import { drawPdf, ink, mm, type Pdf } from './document';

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
const FONT_SIZE = 8.5;
const ROW_HEIGHT = 15;
const PADDING = 5;
const WIDEST_CELL = 170;

/** Each column holds its widest cell and its heading's longest word. Many columns shrink the type. */
function layOut(pdf: Pdf, { columns, rows, totals }: PrintedTable) {
  pdf.font('bold', FONT_SIZE);
  const needs = columns.map(({ header }, index) => {
    const texts = new Set([
      ...header.split(' '),
      ...[totals, ...rows].map((row) => row[index] ?? ''),
    ]);
    const widest = [...texts].reduce((most, text) => Math.max(most, pdf.widthOfString(text)), 0);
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
    return { header, x, width, align: isFigure ? ('right' as const) : ('left' as const) };
  });
  return { boxes, fontSize: FONT_SIZE * scale };
}

type Layout = ReturnType<typeof layOut>;

function startPage(pdf: Pdf, { title, captions }: PrintedTable, { boxes, fontSize }: Layout) {
  pdf.addPage().font('bold', 16).fillColor(ink.brand).text(title);
  pdf.font('regular', 9).fillColor(ink.muted).text(captions.join('\n'));
  const top = pdf.y + 8;
  pdf.font('bold', fontSize);
  const height = Math.max(...boxes.map((box) => pdf.heightOfString(box.header, box))) + 2 * PADDING;
  pdf.rect(MARGIN, top, WIDTH, height).fill(ink.brand).fillColor(ink.paper);
  for (const box of boxes) pdf.text(box.header, box.x, top + PADDING, box);
  pdf.y = top + height;
}

function drawRow(pdf: Pdf, { boxes }: Layout, cells: string[], isTinted: boolean) {
  const top = pdf.y;
  if (isTinted) pdf.rect(MARGIN, top, WIDTH, ROW_HEIGHT).fill(ink.tint);
  pdf.fillColor(ink.text);
  for (const [index, { x, width, align }] of boxes.entries()) {
    const text = cells[index] ?? '';
    const spare = width - pdf.widthOfString(text);
    // Wrapping is slow, so only a text that must be cut goes through it.
    if (spare < 0) pdf.text(text, x, top + 2, { width, height: 1, ellipsis: true });
    else pdf.text(text, align === 'right' ? x + spare : x, top + 2, { lineBreak: false });
  }
  pdf.y = top + ROW_HEIGHT;
}

function numberPages(pdf: Pdf) {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const box = { width: WIDTH, height: 20, align: 'right' } as const;
    pdf.font('regular', 7).fillColor(ink.muted);
    pdf.text(`Prumo  ·  ${page + 1}/${count}`, MARGIN, pdf.page.maxY() + 6, box);
  }
}

/** A table on A4 sheets, lying down, with its headings on each. */
export function drawTable(table: PrintedTable) {
  const { title, lang, rows, totals, note } = table;
  const paper = { size: 'A4', layout: 'landscape', margin: MARGIN } as const;
  return drawPdf({ title, lang, ...paper, autoFirstPage: false, bufferPages: true }, (pdf) => {
    const layout = layOut(pdf, table);
    for (const [index, cells] of [...rows, totals].entries()) {
      if (index === 0 || pdf.y + ROW_HEIGHT > pdf.page.maxY()) startPage(pdf, table, layout);
      pdf.font(cells === totals ? 'bold' : 'regular', layout.fontSize);
      drawRow(pdf, layout, cells, index % 2 === 1);
    }
    pdf.rect(MARGIN, pdf.y - ROW_HEIGHT, WIDTH, 0.6).fill(ink.muted);
    pdf.font('regular', FONT_SIZE).fillColor(ink.alert);
    if (note) pdf.text(note, MARGIN, pdf.y + 8, { width: WIDTH });
    numberPages(pdf);
  });
}
