/** Readers spell one tag as `04:a2:1b`, `04-A2-1B` or `04A21B`. */
export const normaliseTagId = (tagId: string): string => tagId.replace(/[\s:-]/g, '').toUpperCase();

export const reverseTagId = (tagId: string): string =>
  (tagId.match(/../g) ?? []).reverse().join('');

const ISO_15693_ID = /^(E0[\dA-F]{14}|[\dA-F]{14}E0)$/;

/**
 * The ids under which a tag may be on record, the given one first. An ISO 15693 id has eight bytes:
 * labels and iPhones put the byte E0 first, and Android gives them all backwards.
 */
export function spellingsOfTag(tagId: string): string[] {
  const given = normaliseTagId(tagId);
  return ISO_15693_ID.test(given) ? [given, reverseTagId(given)] : [given];
}

/**
 * What the server and the terminal feed to HMAC-SHA-256 under the company's badge key. A PIN is
 * bound to its holder, so that two people with the same PIN do not share a hash.
 */
export const badgeHashInput = {
  pin: (holderId: string, pin: string) => `pin:${holderId}:${pin}`,
  nfc: (tagId: string) => `nfc:${normaliseTagId(tagId)}`,
  qr: (token: string) => `qr:${token}`,
};
