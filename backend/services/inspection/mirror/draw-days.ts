import { setAsideIn, type DayTotals } from '@prumo/core/rules/hours/totals';
import { datesIn, dayFirst, weekdayOf } from '@prumo/core/time/calendar';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { Zone } from '@prumo/core/time/units';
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
import type { TreatedDay, TreatedMark } from '../../hours/treated-days';
import type { MirrorSheet } from './load-mirrors';
import { bold, drawRule, LEFT, regular, WIDTH } from './page';
import { markText, notesOn, situationOf, weekdays } from './wording';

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

type Figures = Pick<DayTotals, 'expectedMin' | 'workedMin' | 'nightMin' | 'balanceMin' | 'bankMin'>;

const figureCells = (
  { expectedMin, workedMin, nightMin, balanceMin, bankMin }: Figures,
  isTolerated = false,
) => [
  formatDuration(expectedMin),
  formatDuration(workedMin),
  nightMin === 0 ? '' : formatDuration(nightMin),
  (isTolerated ? 'T ' : '') + formatBalance(balanceMin),
  bankMin === 0 ? '' : formatBalance(bankMin),
];

interface DayTable {
  sheet: MirrorSheet;
  totals: DayTotals;
  zone: Zone;
  scheduleCodes: Map<TreatedDay, string>;
}

function rowOf(day: TreatedDay, { sheet, zone, scheduleCodes }: DayTable): Row {
  const { date, settled, marks } = day;
  const hasFigures = settled && (settled.plannedMin > 0 || settled.workedMin > 0);
  const cellOf = (some: TreatedMark[]) => some.map((mark) => markText(mark, zone)).join('  ');
  return {
    cells: [
      `${dayFirst(date).slice(0, 5)} ${weekdays[weekdayOf(date)]}`,
      cellOf(marks.filter(({ source }) => source === 'recorder')),
      cellOf(marks.filter(({ disregarded }) => !disregarded)),
      [scheduleCodes.get(day), situationOf(day)].filter(Boolean).join(' '),
      ...(hasFigures ? figureCells(settled, setAsideIn([settled]).tolerance !== 0) : []),
    ],
    note: notesOn(day, sheet.closing, zone).join('  ·  '),
    style: regular(FONT_SIZE, settled?.absent || settled?.incomplete ? ink.alert : ink.text),
    ground: settled?.kind === 'work' ? undefined : ink.tint,
  };
}

export function drawDays(pdf: Pdf, table: DayTable) {
  drawRow(pdf, heading);
  for (const date of datesIn(table.sheet)) {
    const day = table.sheet.days.find((one) => one.date === date);
    drawRow(pdf, rowOf(day ?? { date, settled: null, marks: [] }, table));
  }
  drawRow(pdf, {
    cells: ['Total', '', '', '', ...figureCells(table.totals)],
    style: bold(FONT_SIZE),
  });
}
