/** Readers spell one tag as `04:a2:1b`, `04-A2-1B` or `04A21B`. */
export const normaliseTagId = (tagId: string): string => tagId.replace(/[\s:-]/g, '').toUpperCase();

/**
 * What the server and the terminal feed to HMAC-SHA-256 under the company's badge key. A PIN is
 * bound to its holder, so that two people with the same PIN do not share a hash.
 */
export const badgeHashInput = {
  pin: (holderId: string, pin: string) => `pin:${holderId}:${pin}`,
  nfc: (tagId: string) => `nfc:${normaliseTagId(tagId)}`,
  qr: (token: string) => `qr:${token}`,
};
