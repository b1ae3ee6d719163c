import { pdflibAddPlaceholder } from '@signpdf/placeholder-pdf-lib';
import { SUBFILTER_ETSI_CADES_DETACHED } from '@signpdf/utils';
import { PDFDocument } from 'pdf-lib';
import { templates, type TemplateName } from './templates';

/** Room to leave for a signature. The key stays with the signer, outside this thread. */
export interface SignatureSpace {
  bytes: number;
  signedAt: Date;
}

interface PdfTask {
  template: TemplateName;
  /** `renderPdf` has checked it against the template's type. */
  data: never;
  space?: SignatureSpace;
}

export default async function drawTemplate({ template, data, space }: PdfTask) {
  const drawn = await templates[template](data);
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
