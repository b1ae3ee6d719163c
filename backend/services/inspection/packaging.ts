import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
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

/** A note for whoever opens the zip, when the operator has not set all that the law asks for. */
export function noticeOfGaps(context: Context): ExportFile[] {
  const gaps = describeCompliance(context).gaps.map((gap) => gapNotes[gap]);
  if (gaps.length === 0) return [];
  return [{ name: 'AVISO.txt', content: Buffer.from(`${gaps.join('\r\n')}\r\n`) }];
}
