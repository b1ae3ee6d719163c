import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
import type { InspectionWarnings } from '@prumo/core/contracts/inspection/inspection';
import { dayFirst } from '@prumo/core/time/calendar';
import type { Context } from '../context';
import type { Download } from '../../plumbing/download';
import { activeSigner } from '../../plumbing/signing/active-signer';
import { describeCompliance } from './compliance';
import type { ExportFile, ExportOrder } from './export-order';
import { zipOf } from '../../plumbing/zip';

type StreamedFile = ExportFile & { content: AsyncIterable<Buffer> };

export const textDownload = ({ name, content }: StreamedFile): Download => ({
  filename: name,
  contentType: 'text/plain; charset=iso-8859-1',
  content: Readable.from(content, { objectMode: false }),
});

export const zipDownload = (
  { facts }: ExportOrder,
  title: string,
  files: () => AsyncIterable<ExportFile>,
): Download => ({
  filename: `${title}_${taxIdOf(facts.employer)}_${facts.from}_${facts.to}.zip`,
  contentType: 'application/zip',
  content: zipOf(files(), new Date(facts.madeAt)),
});

/** The file, then its `.p7s`, made from the digest that was taken as the file went by. */
export async function* withSignature(context: Context, { name, content }: StreamedFile) {
  const signer = activeSigner(context);
  const digest = createHash('sha256');
  async function* digested() {
    for await (const chunk of content) {
      digest.update(chunk);
      yield chunk;
    }
  }
  yield { name, content: digested() };
  if (!signer) return;
  const signedAt = new Date(context.clock.now());
  yield { name: `${name}.p7s`, content: await signer.sign(digest.digest(), signedAt) };
}

const gapNotes = {
  unsigned: 'Estes arquivos não têm assinatura digital: falta um certificado válido.',
  untrusted_certificate: 'O certificado das assinaturas não é da ICP-Brasil.',
  unregistered: 'O programa não tem registro no INPI. O campo foi preenchido com zeros.',
  no_developer: 'O desenvolvedor não foi informado. O CNPJ dele foi preenchido com zeros.',
};

export const plainText = (lines: string[]) => Buffer.from([...lines, ''].join('\r\n'));

function listUnder<Item>(
  title: string,
  { count, first }: { count: number; first: Item[] },
  write: (item: Item) => string,
) {
  if (count === 0) return [];
  const others = count > first.length ? [`e mais ${count - first.length}`] : [];
  return [title, ...[...first.map(write), ...others].map((line) => `- ${line}`)];
}

const warningNotes = ({ withoutPosition, incompleteDays }: InspectionWarnings) => [
  ...listUnder(
    'Trabalhadores sem cargo, que o art. 84 da Portaria 671 exige no espelho:',
    withoutPosition,
    ({ name }) => name,
  ),
  ...listUnder(
    'Dias incompletos, com uma marcação sem par:',
    incompleteDays,
    ({ name, date }) => `${name}, ${dayFirst(date)}`,
  ),
];

const noticeOf = (notes: string[]): ExportFile[] =>
  notes.length > 0 ? [{ name: 'AVISO.txt', content: plainText(notes) }] : [];

export const noticeOfLeftOut = (names: string[]) =>
  noticeOf(
    listUnder(
      'Ficaram de fora, por estarem hoje em outra equipe:',
      { count: names.length, first: names },
      (name) => name,
    ),
  );

/** The name is the one place that every layout has for saying so. */
export const markedIfIncomplete = (file: Download, leftOut: string[]): Download =>
  leftOut.length > 0 ? { ...file, filename: `INCOMPLETO_${file.filename}` } : file;

/** A note for whoever opens the zip, when its files lack something that the law asks for. */
export function noticeOfGaps(context: Context, warnings?: InspectionWarnings): ExportFile[] {
  return noticeOf([
    ...describeCompliance(context).gaps.map((gap) => gapNotes[gap]),
    ...(warnings ? warningNotes(warnings) : []),
  ]);
}
