import type { Readable } from 'node:stream';

/** What a service returns for a route that answers a file. */
export interface Download {
  filename: string;
  contentType: string;
  content: Buffer | Readable;
  /** Shown by the browser instead of saved. */
  inline?: boolean;
  headers?: Record<string, string>;
}

/** Only what every file system and unzipper takes as part of a name. */
export const slugOf = (text: string) =>
  (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[a-z0-9]+/gi) ?? []
  )
    .join('-')
    .toLowerCase()
    .slice(0, 60);
