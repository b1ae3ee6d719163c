import { sumBy } from 'es-toolkit/math/sumBy';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import {
  drawLines,
  drawText,
  heightOf,
  linesOf,
  turnPageFor,
  type TextStyle,
} from '../../../plumbing/pdf/text';
import { figureCells, type DescribedDays } from './days';
import { bold, drawRule, LEFT, regular, WIDTH } from './page';

const FONT_SIZE = 7;
const PADDING = { x: 4, y: 1.4 };
const DAY_WIDTH = 44;

const headings: { title: string; width: number; align?: 'right' }[] = [
  { title: 'Dia', width: DAY_WIDTH },
  { title: 'Marcações originais', width: 100 },
  { title: 'Marcações tratadas', width: 124 },
  { title: 'Horário', width: 60 },
  { title: 'Previsto', width: 38, align: 'right' },
  { title: 'Trabalhado', width: 46, align: 'right' },
  { title: 'Noturno', width: 38, align: 'right' },
  { title: 'Saldo', width: 38, align: 'right' },
  { title: 'Banco', width: 39, align: 'right' },
];

/** Each is padded on the side that its text is set against. */
const columns = headings.map(({ width, align }, index) => ({
  x: LEFT + sumBy(headings.slice(0, index), (before) => before.width) + (align ? 0 : PADDING.x),
  width: width - PADDING.x,
  align,
}));

const noteColumn = { x: LEFT + DAY_WIDTH + PADDING.x, width: WIDTH - DAY_WIDTH - 2 * PADDING.x };
const noteStyle = regular(6.5, ink.muted);

interface Row {
  cells: string[];
  style: TextStyle;
  note?: string;
  ground?: string;
}

const heading: Row = {
  cells: headings.map(({ title }) => title),
  style: bold(FONT_SIZE, ink.paper),
  ground: ink.brand,
};

function drawRow(pdf: Pdf, { cells, style, note = '', ground }: Row) {
  const boxes = columns.map((column, index) => ({
    column,
    lines: linesOf(cells[index] ?? '', column.width, style),
  }));
  const cellsHeight = heightOf(Math.max(...boxes.map(({ lines }) => lines.length)), style);
  const noteHeight = heightOf(linesOf(note, noteColumn.width, noteStyle).length, noteStyle);
  const height = cellsHeight + noteHeight + 2 * PADDING.y;
  if (turnPageFor(pdf, height)) drawRow(pdf, heading);

  const top = pdf.y;
  if (ground) drawRule(pdf.rect(LEFT, top, WIDTH, height).fill(ground), top);
  for (const { column, lines } of boxes) drawLines(pdf, lines, column, top + PADDING.y, style);
  drawText(pdf, note, noteColumn, top + PADDING.y + cellsHeight, noteStyle);
  pdf.y += PADDING.y;
  drawRule(pdf, pdf.y);
}

export function drawDays(pdf: Pdf, { rows, totals }: DescribedDays) {
  drawRow(pdf, heading);
  for (const { cells, note, isAmiss, isWorkday } of rows) {
    const style = regular(FONT_SIZE, isAmiss ? ink.alert : ink.text);
    drawRow(pdf, { cells, style, note, ground: isWorkday ? undefined : ink.tint });
  }
  drawRow(pdf, { cells: ['Total', '', '', '', ...figureCells(totals)], style: bold(FONT_SIZE) });
}
