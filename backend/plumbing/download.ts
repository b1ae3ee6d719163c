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
