import { hash } from 'node:crypto';
import { SignPdf } from '@signpdf/signpdf';
import { Signer as PdfSigner } from '@signpdf/utils';
import type { Context } from '../../services/context';
import type { Signer } from '../../services/external/signer';
import { renderPdf } from '../pdf/render';
import type { Template } from '../pdf/draw-task';
import { activeSigner, signatureNoteOf } from './active-signer';

class PadesSigner extends PdfSigner {
  constructor(private readonly signer: Signer) {
    super();
  }

  override sign(content: Buffer) {
    return this.signer.sign(hash('sha256', content, 'buffer'));
  }
}

/** PAdES-signed when there is a certificate. Either way, the template gets a note that says which. */
export async function renderSignedPdf<Draw extends Template = never>(
  context: Context,
  template: string,
  dataWith: (signatureNote: string) => Parameters<Draw>[0],
): Promise<Buffer> {
  const signer = activeSigner(context);
  const data = dataWith(signatureNoteOf(signer));
  if (!signer) return renderPdf(template, data);
  const space = { bytes: signer.signatureBytes, signedAt: new Date(context.clock.now()) };
  const drawn = await renderPdf(template, data, space);
  return new SignPdf().sign(drawn, new PadesSigner(signer));
}
