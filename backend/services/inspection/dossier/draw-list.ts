import { sumBy } from 'es-toolkit/math/sumBy';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import { drawLines, drawText, heightOf, linesOf, turnPageFor } from '../../../plumbing/pdf/text';
import { ACROSS, bold, drawRule, LEFT, regular, WIDTH } from '../mirror/page';

interface Row {
  cells: string[];
  /** Under the cells, from the second column on. */
  notes?: string[];
  /** It no longer stands. */
  isVoid?: boolean;
}

export interface List {
  title: string;
  columns: [title: string, share: number, align?: 'right'][];
  rows: Row[];
}

const PADDING = { x: 5, y: 3.5 };
const FONT_SIZE = 8.5;
const noteStyle = regular(7.5, ink.muted);

function boxesOf({ columns }: List) {
  const unit = WIDTH / sumBy(columns, ([, share]) => share);
  return columns.map(([, share, align], index) => ({
    x: LEFT + PADDING.x + unit * sumBy(columns.slice(0, index), ([, before]) => before),
    width: share * unit - 2 * PADDING.x,
    align,
  }));
}

/** With no row, it draws the headings, which every page repeats. */
function drawRow(pdf: Pdf, list: List, row?: Row) {
  const cells = row?.cells ?? list.columns.map(([title]) => title);
  const style = row ? regular(FONT_SIZE, row.isVoid ? ink.alert : ink.text) : bold(FONT_SIZE);
  const boxes = boxesOf(list).map((box, index) => ({
    ...box,
    lines: linesOf(cells[index] ?? '', box.width, style),
  }));
  const note = row?.notes?.join('\n') ?? '';
  const noteX = boxes[1]?.x ?? LEFT;
  const noteBox = { x: noteX, width: LEFT + WIDTH - PADDING.x - noteX };

  const cellsHeight = heightOf(Math.max(...boxes.map(({ lines }) => lines.length)), style);
  const noteHeight = heightOf(linesOf(note, noteBox.width, noteStyle).length, noteStyle);
  const height = cellsHeight + noteHeight + 2 * PADDING.y;
  if (turnPageFor(pdf, height) && row) drawRow(pdf, list);

  const top = pdf.y;
  if (!row) pdf.rect(LEFT, top, WIDTH, height).fill(ink.tint);
  for (const box of boxes) drawLines(pdf, box.lines, box, top + PADDING.y, style);
  drawText(pdf, note, noteBox, top + PADDING.y + cellsHeight, noteStyle);
  pdf.y += PADDING.y;
  drawRule(pdf, pdf.y);
}

export function drawList(pdf: Pdf, list: List) {
  pdf.y += 14;
  turnPageFor(pdf, 90);
  drawText(pdf, list.title, ACROSS, pdf.y, bold(11));
  pdf.y += 3;
  if (list.rows.length === 0) {
    drawText(pdf, 'Nada consta no período.', ACROSS, pdf.y, regular(FONT_SIZE, ink.muted));
    return;
  }
  drawRow(pdf, list);
  for (const row of list.rows) drawRow(pdf, list, row);
}
