import { setAsideIn, type DayTotals } from '@prumo/core/rules/hours/totals';
import { datesIn, dayFirst, weekdayOf } from '@prumo/core/time/calendar';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { Zone } from '@prumo/core/time/units';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import type { TreatedDay, TreatedMark } from '../../hours/treated-days';
import type { MirrorSheet } from './load-mirrors';
import { drawRule, LEFT, turnPageFor, WIDTH } from './page';
import { markText, notesOn, situationOf, weekdays } from './wording';

const DAY_WIDTH = 44;
const MARKS_WIDTH = { original: 100, treated: 124 };
const columns = [
  { title: 'Dia', width: DAY_WIDTH },
  { title: 'Marcações originais', width: MARKS_WIDTH.original },
  { title: 'Marcações tratadas', width: MARKS_WIDTH.treated },
  { title: 'Horário', width: 60 },
  { title: 'Previsto', width: 38, isFigure: true },
  { title: 'Trabalhado', width: 46, isFigure: true },
  { title: 'Noturno', width: 38, isFigure: true },
  { title: 'Saldo', width: 38, isFigure: true },
  { title: 'Banco', width: 39, isFigure: true },
];

const FONT_SIZE = 7.2;
const LINE_HEIGHT = 9.6;
const PADDING = { x: 4, y: 1.4 };
const noteBox = { width: WIDTH - DAY_WIDTH - 2 * PADDING.x };

interface Row {
  cells: string[];
  note?: string;
  font?: 'bold';
  color?: string;
  ground?: string;
}

const heading: Row = {
  cells: columns.map(({ title }) => title),
  font: 'bold',
  color: ink.paper,
  ground: ink.brand,
};

// Cells are broken into lines here, since pdfkit's own wrapping would double the cost of a mirror.
function marksCell(pdf: Pdf, width: number, marks: TreatedMark[], zone: Zone): string {
  const fits = (line: string) =>
    pdf.font('regular', FONT_SIZE).widthOfString(line) <= width - PADDING.x;
  const texts = marks.map((mark) => markText(mark, zone));
  if (fits(texts.join('  '))) return texts.join('  ');
  const lines: string[] = [];
  for (const text of texts) {
    const joined = `${lines.at(-1)}  ${text}`;
    if (lines.length > 0 && fits(joined)) lines.splice(-1, 1, joined);
    else lines.push(text);
  }
  return lines.join('\n');
}

function drawRow(pdf: Pdf, { cells, note, font, color = ink.text, ground }: Row) {
  const lines = cells.map((cell) => cell.split('\n').filter(Boolean));
  const cellsHeight = Math.max(...lines.map(({ length }) => length)) * LINE_HEIGHT;
  const noteHeight = note ? pdf.font('regular', 6.5).heightOfString(note, noteBox) : 0;
  const height = cellsHeight + noteHeight + 2 * PADDING.y;
  if (turnPageFor(pdf, height)) drawRow(pdf, heading);

  const top = pdf.y;
  if (ground) drawRule(pdf.rect(LEFT, top, WIDTH, height).fill(ground), top);
  pdf.font(font ?? 'regular', FONT_SIZE).fillColor(color);
  let left = LEFT;
  for (const [index, { width, isFigure }] of columns.entries()) {
    for (const [line, text] of (lines[index] ?? []).entries()) {
      const x = isFigure ? left + width - PADDING.x - pdf.widthOfString(text) : left + PADDING.x;
      pdf.text(text, x, top + PADDING.y + line * LINE_HEIGHT, { lineBreak: false });
    }
    left += width;
  }
  if (note) {
    pdf.font('regular', 6.5).fillColor(ink.muted);
    pdf.text(note, LEFT + DAY_WIDTH + PADDING.x, top + PADDING.y + cellsHeight, noteBox);
  }
  drawRule(pdf, top + height);
  pdf.y = top + height;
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

function rowOf(pdf: Pdf, day: TreatedDay, { sheet, zone, scheduleCodes }: DayTable): Row {
  const { date, settled, marks } = day;
  const hasFigures = settled && (settled.plannedMin > 0 || settled.workedMin > 0);
  return {
    cells: [
      `${dayFirst(date).slice(0, 5)} ${weekdays[weekdayOf(date)]}`,
      marksCell(
        pdf,
        MARKS_WIDTH.original,
        marks.filter(({ source }) => source === 'recorder'),
        zone,
      ),
      marksCell(
        pdf,
        MARKS_WIDTH.treated,
        marks.filter(({ disregarded }) => !disregarded),
        zone,
      ),
      [scheduleCodes.get(day), situationOf(day)].filter(Boolean).join(' '),
      ...(hasFigures ? figureCells(settled, setAsideIn([settled]).tolerance !== 0) : []),
    ],
    note: notesOn(day, sheet.closing, zone).join('  ·  '),
    color: settled?.absent || settled?.incomplete ? ink.alert : undefined,
    ground: settled?.kind === 'work' ? undefined : ink.tint,
  };
}

export function drawDays(pdf: Pdf, table: DayTable) {
  drawRow(pdf, heading);
  for (const date of datesIn(table.sheet)) {
    const day = table.sheet.days.find((one) => one.date === date);
    drawRow(pdf, rowOf(pdf, day ?? { date, settled: null, marks: [] }, table));
  }
  drawRow(pdf, { cells: ['Total', '', '', '', ...figureCells(table.totals)], font: 'bold' });
}
