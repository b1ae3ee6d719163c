import type { TagReader } from './tag-reader';

/** Desktop browsers cannot reach an NFC reader. */
export const nfcReader: TagReader | null = null;
