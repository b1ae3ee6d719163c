import { pdfkitAddPlaceholder } from '@signpdf/placeholder-pdfkit';
import { SUBFILTER_ETSI_CADES_DETACHED } from '@signpdf/utils';
import type { Readable } from 'node:stream';
import type { Pdf } from './document';

/** Room to leave for a signature. The key stays with the signer, outside this thread. */
export interface SignatureSpace {
  bytes: number;
  signedAt: Date;
}

export type Template = (data: never) => Pdf | Promise<Pdf>;

export interface PdfTask {
  template: string;
  /** `renderPdf` has checked it against the template's type. */
  data: never;
  space?: SignatureSpace;
}

const leaveRoom = (pdf: Pdf, { bytes, signedAt }: SignatureSpace) =>
  pdfkitAddPlaceholder({
    // A form names a font, and would embed the current one.
    pdf: pdf.font('Helvetica'),
    // Its typings ask for it, and it is never read.
    pdfBuffer: Buffer.alloc(0),
    subFilter: SUBFILTER_ETSI_CADES_DETACHED,
    signatureLength: bytes,
    signingTime: signedAt,
    reason: 'Portaria MTP 671/2021',
    name: 'Prumo',
    location: 'Brasil',
    contactInfo: '',
  });

export async function drawTask(templates: Record<string, Template>, task: PdfTask) {
  const { template, data, space } = task;
  const pdf = await templates[template]?.(data);
  if (!pdf) throw new Error(`The PDF threads have no template named ${template}`);
  if (space) leaveRoom(pdf, space);
  pdf.end();
  return Buffer.concat(await (pdf as unknown as Readable).toArray());
}
