import { balanceLinesOf } from '@prumo/core/rules/hours/balance-lines';
import { payLinesOf } from '@prumo/core/rules/hours/payroll-lines';
import { formatCpf, labelledIdsOf } from '@prumo/core/rules/tax-ids';
import { dayFirst } from '@prumo/core/time/calendar';
import { formatBalance } from '@prumo/core/time/minutes';
import { chunk } from 'es-toolkit/array/chunk';
import { drawPdf, ink, type Pdf } from '../../../plumbing/pdf/document';
import {
  drawLine,
  drawLines,
  drawText,
  heightOf,
  linesOf,
  turnPageFor,
} from '../../../plumbing/pdf/text';
import type { FileFacts } from '../layouts/fields';
import { drawDays } from './draw-days';
import type { MirrorSheet, PersonMirror } from './load-mirrors';
import {
  ACROSS,
  AT_RIGHT,
  bold,
  drawFacts,
  drawOnNewPage,
  drawRule,
  LEFT,
  margins,
  regular,
  WIDTH,
  type Fact,
} from './page';
import { closingText, dateAndTime, LEGEND, rewriteLines, scheduleText } from './wording';

const TITLE = 'Espelho de Ponto Eletrônico';
const FACTS_PER_ROW = 5;
const SIGNATURES_HEIGHT = 42;

const legendStyle = regular(6, ink.muted);
const legend = linesOf(LEGEND, WIDTH, legendStyle);

export type Mirror = PersonMirror & {
  facts: FileFacts;
  signatureNote: string;
  /** False for a reader from whom people's own words are kept. */
  withOwnWords: boolean;
};

export function drawParties(pdf: Pdf, employer: FileFacts['employer'], person: Mirror['person']) {
  const ids = labelledIdsOf(employer).map((id): Fact => [...id, 4]);
  drawFacts(pdf, [
    ['Empregador', employer.name, 7],
    ...ids,
    ['Local de trabalho', employer.address, 13 - 4 * ids.length],
  ]);
  drawFacts(pdf, [
    ['Trabalhador', person.name, 7],
    ['CPF', formatCpf(person.cpf), 4],
    ['Matrícula', person.registration, 2.5],
    ['Admissão', dayFirst(person.hiredOn), 2.5],
    ['Cargo', person.position ?? 'Não informado', 4],
  ]);
}

function drawHeading(pdf: Pdf, mirror: Mirror, { from, to, closing }: MirrorSheet) {
  const { facts } = mirror;
  const { person } = closing ?? mirror;
  const { employer } = closing ?? facts;
  const top = pdf.y;
  const issued = `Emitido em ${dateAndTime(facts.madeAt, facts.zone)}`;
  drawLine(pdf, TITLE, ACROSS, top, bold(16, ink.brand));
  drawText(pdf, `${dayFirst(from)} a ${dayFirst(to)}`, AT_RIGHT, top, bold(10));
  drawLine(pdf, issued, AT_RIGHT, pdf.y, regular(7, ink.muted));
  drawRule(pdf, top + 28);
  pdf.y = top + 33;
  drawParties(pdf, employer, person);
}

export const postedMinOf = (sheet: MirrorSheet) =>
  sheet.bankClosingMin - sheet.bankOpeningMin - sheet.bankRevisedMin - sheet.totals.bankMin;

/** In columns that line up from one row to the next. */
function drawFigures(pdf: Pdf, facts: Fact[]) {
  turnPageFor(pdf, 24);
  const spare = FACTS_PER_ROW - facts.length;
  drawFacts(pdf, spare > 0 ? [...facts, ['', '', spare]] : facts);
}

function drawSummary(pdf: Pdf, sheet: MirrorSheet) {
  const { totals, setAside, bankOpeningMin, bankRevisedMin, bankClosingMin } = sheet;
  const revision: Fact = ['Revisão de meses anteriores', formatBalance(bankRevisedMin)];
  turnPageFor(pdf, 80);
  drawLines(pdf, legend, ACROSS, pdf.y + 3, legendStyle);
  pdf.y += heightOf(legend.length, legendStyle) + 9;
  drawFigures(pdf, [
    ...balanceLinesOf(totals, setAside, 'pt'),
    ['Saldo do período', formatBalance(totals.balanceMin)],
  ]);
  drawFigures(pdf, [
    ['Banco de horas: saldo anterior', formatBalance(bankOpeningMin)],
    ...(bankRevisedMin === 0 ? [] : [revision]),
    ['Movimento dos dias', formatBalance(totals.bankMin)],
    ['Ajustes e pagamentos', formatBalance(postedMinOf(sheet))],
    ['Saldo final', formatBalance(bankClosingMin)],
  ]);
  const forPayroll = payLinesOf(totals, sheet.pay, 'pt').map(([label, value]): Fact => [
    `Folha: ${label}`,
    value,
  ]);
  if (forPayroll.length === 0)
    forPayroll.push(['Folha de pagamento', 'Nada a pagar nem a descontar', 2]);
  for (const facts of chunk(forPayroll, FACTS_PER_ROW)) drawFigures(pdf, facts);
}

function drawRewrites(pdf: Pdf, lines: string[]) {
  if (lines.length === 0) return;
  turnPageFor(pdf, 24);
  drawText(pdf, 'Jornadas alteradas retroativamente', ACROSS, pdf.y, bold(7.5));
  drawText(pdf, lines.join('\n'), ACROSS, pdf.y, regular(7));
  pdf.y += 4;
}

function drawClosing(pdf: Pdf, text: string) {
  const style = regular(7.5);
  turnPageFor(pdf, heightOf(linesOf(text, WIDTH, style).length, style) + SIGNATURES_HEIGHT + 4);
  drawRule(pdf, pdf.y);
  drawText(pdf, text, ACROSS, pdf.y + 4, style);
  const y = pdf.y + SIGNATURES_HEIGHT - 14;
  const width = WIDTH * 0.45;
  for (const [signer, x] of [
    ['Trabalhador', LEFT],
    ['Empregador', LEFT + WIDTH - width],
  ] as const) {
    drawRule(pdf, y, x, width);
    drawText(pdf, signer, { x, width, align: 'center' }, y + 2, regular(7.5, ink.muted));
  }
}

function drawSheet(pdf: Pdf, mirror: Mirror, sheet: MirrorSheet) {
  const { zone } = mirror.facts;
  const contractual = sheet.schedules.map(scheduleText).join('     ');
  drawHeading(pdf, mirror, sheet);
  drawFacts(pdf, [['Horário e jornada contratual', contractual || 'Sem jornada prevista']]);
  drawDays(pdf, sheet);
  drawSummary(pdf, sheet);
  drawRewrites(pdf, rewriteLines(sheet.planRewrites, zone, mirror.withOwnWords));
  drawClosing(pdf, closingText(sheet.closing, zone, mirror.withOwnWords));
}

/** Each page names its person, in case it is separated from the first. */
function drawFooters(pdf: Pdf, { person, signatureNote }: Mirror) {
  const { count } = pdf.bufferedPageRange();
  const style = regular(6.5, ink.muted);
  const note = linesOf(signatureNote, WIDTH * 0.68, style);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const y = pdf.page.maxY() + 6;
    const place = `Prumo  ·  CPF ${formatCpf(person.cpf)}  ·  página ${page + 1} de ${count}`;
    drawLines(pdf, note, ACROSS, y, style);
    drawLine(pdf, place, AT_RIGHT, y, style);
  }
}

const paper = { size: 'A4', margins, autoFirstPage: false, bufferPages: true };

/** A document that holds a person's sheets. Each has a page, and is drawn again smaller if it overflows. */
export function drawWithSheets(
  title: string,
  mirror: Mirror,
  compose: (pdf: Pdf, addSheet: (sheet: MirrorSheet) => void) => void,
) {
  const scales = new Map<MirrorSheet, number>();
  const draw = () =>
    drawPdf({ title, ...paper }, (pdf) => {
      compose(pdf, (sheet) => {
        const scale = scales.get(sheet) ?? 1;
        scales.set(
          sheet,
          drawOnNewPage(pdf, scale, () => drawSheet(pdf, mirror, sheet)),
        );
      });
      drawFooters(pdf, mirror);
    });
  const atFullSize = draw();
  return [...scales.values()].every((scale) => scale === 1) ? atFullSize : draw();
}

/** The timesheet of Portaria 671, art. 84. */
export const drawMirror = (mirror: Mirror) =>
  drawWithSheets(TITLE, mirror, (_, addSheet) => mirror.sheets.forEach(addSheet));
