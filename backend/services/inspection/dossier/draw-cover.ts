import { dayFirst, rangeText } from '@prumo/core/time/calendar';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import { drawLine, drawText } from '../../../plumbing/pdf/text';
import { drawParties } from '../mirror/draw-mirror';
import {
  ACROSS,
  AT_RIGHT,
  bold,
  drawFacts,
  drawRule,
  LEFT,
  margins,
  regular,
  WIDTH,
} from '../mirror/page';
import { dateAndTime } from '../mirror/wording';
import type { Dossier } from './chapters/chapter';

export interface Entry {
  title: string;
  /** Counted from zero. */
  page: number;
}

const ENTRY_HEIGHT = 24;

/** Each entry is a link, and a bookmark. Many years close the lines up, so that they fit the page. */
function drawContents(pdf: Pdf, entries: Entry[]) {
  drawText(pdf, 'Sumário', ACROSS, pdf.y + 28, bold(14, ink.brand));
  const top = pdf.y + 4;
  const height = Math.min(ENTRY_HEIGHT, (pdf.page.maxY() - top) / entries.length);
  const style = regular(height * 0.44);
  for (const [index, { title, page }] of entries.entries()) {
    const y = top + index * height;
    drawLine(pdf, title, ACROSS, y + height / 5, style);
    drawLine(pdf, String(page + 1), AT_RIGHT, y + height / 5, style);
    drawRule(pdf.goTo(LEFT, y, WIDTH, height, `page-${page}`), y + height);
  }
  for (const { title, page } of entries) {
    pdf.switchToPage(page);
    pdf.addNamedDestination(`page-${page}`);
    pdf.outline.addItem(title);
  }
}

/** A transfer ends no employment. */
function endOf({ terminatedOn, transferredTo }: Dossier): [label: string, value: string] {
  if (transferredTo) return ['Transferência para outra filial', dayFirst(transferredTo.date)];
  return ['Desligamento', terminatedOn ? dayFirst(terminatedOn) : 'Não consta'];
}

export function drawCover(pdf: Pdf, dossier: Dossier, entries: Entry[]) {
  const { facts, person, sheets, arrivedOn } = dossier;
  const closings = sheets.flatMap(({ closing }) => closing ?? []);
  const signatures = closings.flatMap(({ signature }) => signature ?? []);
  const issued = `${rangeText(facts)}  ·  Emitido em ${dateAndTime(facts.madeAt, facts.zone)}`;
  drawText(pdf, 'Dossiê de jornada', ACROSS, margins.top + 30, bold(26, ink.brand));
  drawText(pdf, person.name, ACROSS, pdf.y, bold(15));
  drawText(pdf, issued, ACROSS, pdf.y, regular(10, ink.muted));
  drawRule(pdf, pdf.y + 14);
  pdf.y += 26;
  drawParties(pdf, facts.employer, person);
  if (arrivedOn) drawFacts(pdf, [['Transferência de outra filial', dayFirst(arrivedOn), 7]]);
  drawFacts(pdf, [
    [...endOf(dossier), 7],
    ['Espelhos', String(sheets.length), 4],
    ['Fechados', String(closings.length), 2.5],
    ['Assinados', String(signatures.length), 2.5],
    ['Com ressalva', String(signatures.filter(({ objection }) => objection).length), 4],
  ]);
  drawContents(pdf, entries);
}
