import { reachOf } from '@prumo/core/rules/access';
import { slugOf } from '../../../plumbing/download';
import { inOrder } from '../../../plumbing/in-order';
import { PDF_THREADS } from '../../../plumbing/pdf/render';
import { renderSignedPdf } from '../../../plumbing/signing/signed-pdf';
import type { ExportOrder, SettledOrder } from '../export-order';
import { inBatches, type InspectedEmployee } from '../people';
import { loadMirrors, type PersonMirror } from './load-mirrors';
import type { drawMirror } from './draw-mirror';

/** A thread draws one while others are signed. With more, a receipt would queue behind them. */
const MIRRORS_AT_ONCE = 4 * PDF_THREADS;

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
    for await (const some of inBatches(order, people, (batch) => loadMirrors(order, batch)))
      yield* some;
  }
  const files = inOrder(mirrors(), MIRRORS_AT_ONCE, (mirror) => mirrorFile(order, mirror));
  let count = 0;
  for await (const { name, content } of files) {
    const number = String(++count).padStart(String(people.length).length, '0');
    yield { name: `${folder}${number}_${name}`, content, compress: false };
  }
}
