import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { badgeHashInput } from '@prumo/core/rules/employees/badges';
import type { Context } from './context';

export const sha256 = (text: string): string => hash('sha256', text);

/** A keyed digest. The purpose keeps one made for a file link from passing as, say, a token. */
export const signFor = ({ settings }: Context, purpose: string, text: string): string =>
  createHmac('sha256', settings.APP_SECRET).update(`${purpose}\n${text}`).digest('base64url');

export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));

export const randomToken = (): string => randomBytes(24).toString('base64url');

/** Without 0, O, 1, I and L, which are misread on paper. */
const READABLE = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const randomReadableCode = (length: number): string =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');

/** A company's terminals hold this, apart from their cache, to check PINs and badges offline. */
export const badgeKeyOf = (context: Context, companyId: string): string =>
  signFor(context, 'badge key', companyId);

export const badgeHash = (badgeKey: string, input: string): string =>
  createHmac('sha256', badgeKey).update(input).digest('hex');

interface Badges {
  pinHash: string | null;
  nfcTagId: string | null;
  qrToken: string;
}

/** A person's ways in, as a terminal knows them. */
export const badgeHashesOf = (badgeKey: string, { pinHash, nfcTagId, qrToken }: Badges) => ({
  pinHash,
  nfcHash: nfcTagId && badgeHash(badgeKey, badgeHashInput.nfc(nfcTagId)),
  qrHash: badgeHash(badgeKey, badgeHashInput.qr(qrToken)),
});
