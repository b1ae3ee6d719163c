import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { SEAL_VERSION, sealedDays, sealSummary } from './format';
import type { SealBytes, SealSummary } from './format';
import { liftDay, liftSummary } from './lift-version-1';
import * as version1 from './version-1';

/** A seal is never rewritten. Its version's reader gives it in today's shape. */
interface SealReader {
  summary: (text: string) => SealSummary;
  days: (text: string) => SettledDay[];
  /** What a signature of it is tied to, given bytes that match their hash. */
  mirrorHash: (seal: SealBytes & { hash: string }) => string;
}

const readers: Record<number, SealReader> = {
  1: {
    summary: (text) => liftSummary(version1.readSummary(text)),
    days: (text) => version1.readDays(text).map(liftDay),
    mirrorHash: version1.mirrorHashOf,
  },
  [SEAL_VERSION]: {
    summary: (text) => sealSummary.parse(JSON.parse(text)),
    days: (text) => sealedDays.parse(JSON.parse(text)),
    mirrorHash: ({ hash }) => hash,
  },
};

export function readerOf({ version }: { version: number }): SealReader {
  const reader = readers[version];
  if (!reader) throw new Error(`A seal of version ${version} needs a newer server`);
  return reader;
}
