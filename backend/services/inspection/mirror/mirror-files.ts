import { Readable } from 'node:stream';
import { reachOf } from '@prumo/core/rules/access';
import { slugOf } from '../../../plumbing/download';
import { PDF_THREADS } from '../../../plumbing/pdf/render';
import { renderSignedPdf } from '../../../plumbing/signing/signed-pdf';
import type { ExportFile, ExportOrder, SettledOrder } from '../export-order';
import { inBatches, type InspectedEmployee } from '../people';
import { loadMirrors, type PersonMirror } from './load-mirrors';
import type { drawMirror } from './draw-mirror';

/** What a document with mirrors is told of this copy of it. */
export const copyFor = ({ actor, facts }: ExportOrder, signatureNote: string) => ({
  facts,
  signatureNote,
  withOwnWords: reachOf(actor.role, 'records:read') !== undefined,
});

export async function mirrorFile(order: ExportOrder, mirror: PersonMirror) {
  const { context, facts } = order;
  const { name, registration } = mirror.person;
  return {
    name: `espelho_${slugOf(name)}_${slugOf(registration)}_${facts.from}_${facts.to}.pdf`,
    content: await renderSignedPdf<typeof drawMirror>(context, 'mirror', (signatureNote) => ({
      ...mirror,
      ...copyFor(order, signatureNote),
    })),
  };
}

/** Numbered, since two people's names and registrations can be spelt alike in a file name. */
export async function* mirrorFiles(order: SettledOrder, people: InspectedEmployee[], folder = '') {
  async function* mirrors() {
    for await (const batch of inBatches(order, people)) yield* await loadMirrors(order, batch);
  }
  // No more at once than there are threads, so that a receipt never queues behind a whole company.
  const files: AsyncIterable<ExportFile> = Readable.from(mirrors()).map(
    (mirror: PersonMirror) => mirrorFile(order, mirror),
    { concurrency: PDF_THREADS },
  );
  let count = 0;
  for await (const { name, content } of files) {
    const number = String(++count).padStart(String(people.length).length, '0');
    yield { name: `${folder}${number}_${name}`, content };
  }
}
