import { dayFirst, rangeText } from '@prumo/core/time/calendar';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import { drawParties } from '../mirror/draw-mirror';
import { drawFacts, drawRule, LEFT, margins, WIDTH } from '../mirror/page';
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
  pdf
    .font('bold', 14)
    .fillColor(ink.brand)
    .text('Sumário', LEFT, pdf.y + 28);
  const top = pdf.y + 4;
  const height = Math.min(ENTRY_HEIGHT, (pdf.page.maxY() - top) / entries.length);
  pdf.font('regular', height * 0.44).fillColor(ink.text);
  for (const [index, { title, page }] of entries.entries()) {
    const y = top + index * height;
    pdf.text(title, LEFT, y + height / 5);
    pdf.text(String(page + 1), LEFT, y + height / 5, { width: WIDTH, align: 'right' });
    drawRule(pdf.goTo(LEFT, y, WIDTH, height, `page-${page}`), y + height);
  }
  for (const { title, page } of entries) {
    pdf.switchToPage(page);
    pdf.addNamedDestination(`page-${page}`);
    pdf.outline.addItem(title);
  }
}

export function drawCover(pdf: Pdf, dossier: Dossier, entries: Entry[]) {
  const { facts, person, sheets, terminatedOn } = dossier;
  const closings = sheets.flatMap(({ closing }) => closing ?? []);
  const signatures = closings.flatMap(({ signature }) => signature ?? []);
  pdf
    .font('bold', 26)
    .fillColor(ink.brand)
    .text('Dossiê de jornada', LEFT, margins.top + 30);
  pdf.font('bold', 15).fillColor(ink.text).text(person.name, { width: WIDTH });
  pdf.font('regular', 10).fillColor(ink.muted);
  pdf.text(`${rangeText(facts)}  ·  Emitido em ${dateAndTime(facts.madeAt, facts.zone)}`);
  drawRule(pdf, pdf.y + 14);
  pdf.y += 26;
  drawParties(pdf, facts.employer, person);
  drawFacts(pdf, [
    ['Desligamento', terminatedOn ? dayFirst(terminatedOn) : 'Não consta', 7],
    ['Espelhos', String(sheets.length), 4],
    ['Fechados', String(closings.length), 2.5],
    ['Assinados', String(signatures.length), 2.5],
    ['Com ressalva', String(signatures.filter(({ objection }) => objection).length), 4],
  ]);
  drawContents(pdf, entries);
}
