import { sumBy } from 'es-toolkit/math/sumBy';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import { drawRule, LEFT, turnPageFor, WIDTH } from '../mirror/page';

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
const NOTE_SIZE = 7.5;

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
  const boxes = boxesOf(list).map((box, index) => ({ ...box, text: cells[index] ?? '' }));
  const font = row ? 'regular' : 'bold';
  const note = row?.notes?.join('\n');
  const noteX = boxes[1]?.x ?? LEFT;
  const noteBox = { width: LEFT + WIDTH - PADDING.x - noteX };

  pdf.font(font, FONT_SIZE);
  const cellsHeight = Math.max(...boxes.map((box) => pdf.heightOfString(box.text, box)));
  const noteHeight = note ? pdf.fontSize(NOTE_SIZE).heightOfString(note, noteBox) : 0;
  const height = cellsHeight + noteHeight + 2 * PADDING.y;
  if (turnPageFor(pdf, height) && row) drawRow(pdf, list);

  const top = pdf.y;
  if (!row) pdf.rect(LEFT, top, WIDTH, height).fill(ink.tint);
  pdf.font(font, FONT_SIZE).fillColor(row?.isVoid ? ink.alert : ink.text);
  for (const box of boxes) pdf.text(box.text, box.x, top + PADDING.y, box);
  pdf.fontSize(NOTE_SIZE).fillColor(ink.muted);
  if (note) pdf.text(note, noteX, top + PADDING.y + cellsHeight, noteBox);
  drawRule(pdf, top + height);
  pdf.y = top + height;
}

export function drawList(pdf: Pdf, list: List) {
  pdf.y += 14;
  turnPageFor(pdf, 90);
  pdf.font('bold', 11).fillColor(ink.text).text(list.title, LEFT, pdf.y);
  pdf.y += 3;
  if (list.rows.length === 0) {
    pdf.font('regular', FONT_SIZE).fillColor(ink.muted).text('Nada consta no período.');
    return;
  }
  drawRow(pdf, list);
  for (const row of list.rows) drawRow(pdf, list, row);
}
