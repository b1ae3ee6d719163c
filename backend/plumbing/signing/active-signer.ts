import { isoOf } from '@prumo/core/time/zone';
import type { Context } from '../../services/context';
import type { Signer } from '../../services/external/signer';

/** A certificate that is out of date signs nothing, and must not stop anyone from punching. */
export function activeSigner({ signer, clock }: Context): Signer | undefined {
  if (!signer) return undefined;
  const now = isoOf(clock.now());
  const { validFrom, expiresAt } = signer.certificate;
  return validFrom <= now && now <= expiresAt ? signer : undefined;
}

/** What a document says about its own signature. */
export function signatureNoteOf(signer: Signer | undefined): string {
  if (!signer) return 'Documento sem assinatura digital.';
  const { subject, icpBrasil } = signer.certificate;
  const caveat = icpBrasil ? '' : ', com certificado que não é da ICP-Brasil';
  return `Assinado digitalmente por ${subject}${caveat}.`;
}
