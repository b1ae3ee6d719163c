import { groupBy } from 'es-toolkit/array/groupBy';
import { ink, type Pdf } from '../../../plumbing/pdf/document';
import { drawText } from '../../../plumbing/pdf/text';
import { drawWithSheets } from '../mirror/draw-mirror';
import { ACROSS, bold, margins, regular } from '../mirror/page';
import type { Chapter, Dossier } from './chapters/chapter';
import { correctionsChapter } from './chapters/corrections';
import { bankChapter, summaryChapter } from './chapters/hours';
import { schedulesChapter } from './chapters/schedules';
import { signaturesChapter } from './chapters/signatures';
import { drawCover, type Entry } from './draw-cover';
import { drawList } from './draw-list';

const chapters = [
  summaryChapter,
  signaturesChapter,
  bankChapter,
  schedulesChapter,
  correctionsChapter,
];

function drawChapter(pdf: Pdf, { title, intro, lists }: Chapter) {
  drawText(pdf.addPage(), title, ACROSS, margins.top, bold(16, ink.brand));
  drawText(pdf, intro, ACROSS, pdf.y, regular(9, ink.muted));
  for (const list of lists) drawList(pdf, list);
}

export const drawDossier = (dossier: Dossier) =>
  drawWithSheets(`Dossiê de jornada: ${dossier.person.name}`, dossier, (pdf, addSheet) => {
    const entries: Entry[] = [];
    const listNextPage = (title: string) =>
      entries.push({ title, page: pdf.bufferedPageRange().count });

    // The cover is drawn last, when the pages of its contents are known.
    pdf.addPage();
    for (const chapter of chapters.map((chapterOf) => chapterOf(dossier))) {
      listNextPage(chapter.title);
      drawChapter(pdf, chapter);
    }
    for (const [year, sheets] of Object.entries(
      groupBy(dossier.sheets, ({ to }) => to.slice(0, 4)),
    )) {
      listNextPage(`Espelhos de ponto de ${year}`);
      sheets.forEach(addSheet);
    }
    pdf.switchToPage(0);
    drawCover(pdf, dossier, entries);
  });
