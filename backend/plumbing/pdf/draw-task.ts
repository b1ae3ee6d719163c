import { pdflibAddPlaceholder } from '@signpdf/placeholder-pdf-lib';
import { SUBFILTER_ETSI_CADES_DETACHED } from '@signpdf/utils';
import { PDFDocument } from 'pdf-lib';

/** Room to leave for a signature. The key stays with the signer, outside this thread. */
export interface SignatureSpace {
  bytes: number;
  signedAt: Date;
}

export type Template = (data: never) => Uint8Array | Promise<Uint8Array>;

export interface PdfTask {
  template: string;
  /** `renderPdf` has checked it against the template's type. */
  data: never;
  space?: SignatureSpace;
}

export async function drawTask(templates: Record<string, Template>, task: PdfTask) {
  const { template, data, space } = task;
  const drawn = await templates[template]?.(data);
  if (!drawn) throw new Error(`The PDF threads have no template named ${template}`);
  if (!space) return drawn;
  const pdfDoc = await PDFDocument.load(drawn, { updateMetadata: false, parseSpeed: Infinity });
  pdflibAddPlaceholder({
    pdfDoc,
    subFilter: SUBFILTER_ETSI_CADES_DETACHED,
    // In hexadecimal digits.
    signatureLength: space.bytes * 2,
    signingTime: space.signedAt,
    reason: 'Portaria MTP 671/2021',
    name: 'Prumo',
    location: 'Brasil',
    contactInfo: '',
  });
  return pdfDoc.save({
    useObjectStreams: false,
    updateFieldAppearances: false,
    objectsPerTick: Infinity,
  });
}
