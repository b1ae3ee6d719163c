import { bytesToHex } from '@noble/hashes/utils.js';
import { del, get, set } from 'idb-keyval';
import type { Hasher, KeyVault } from './badge-key';

const NAME = 'badge-key';
const HMAC_SHA_256 = { name: 'HMAC', hash: 'SHA-256' };

const bytesOf = (text: string) => new TextEncoder().encode(text);

const hasherWith =
  (key: CryptoKey): Hasher =>
  async (input) =>
    bytesToHex(new Uint8Array(await crypto.subtle.sign('HMAC', key, bytesOf(input))));

/** A browser has no keychain, but it can store a key that scripts may use and never read back. */
export const keyVault: KeyVault = {
  async load() {
    const key = await get<CryptoKey>(NAME);
    return key ? hasherWith(key) : null;
  },
  async save(text) {
    const key = await crypto.subtle.importKey('raw', bytesOf(text), HMAC_SHA_256, false, ['sign']);
    await set(NAME, key);
    return hasherWith(key);
  },
  clear: () => del(NAME),
};
