import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Hasher } from './badge-key';

export const hasherFor =
  (key: string): Hasher =>
  (input) =>
    Promise.resolve(bytesToHex(hmac(sha256, utf8ToBytes(key), utf8ToBytes(input))));
