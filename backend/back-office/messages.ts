import type { Refusal } from '@prumo/core/contracts/refusal';
import type { Upload } from '../http/route';
import type { Download } from '../plumbing/download';

/** A call that has passed its checks. Buffers cross between threads as plain bytes. */
export interface Order {
  /** Its place in `routes`. */
  route: number;
  call: {
    context: null;
    actor?: { companyId: string };
    query?: unknown;
    upload?: Omit<Upload, 'content'> & { content: Uint8Array };
  };
}

/** Asks for the answer's next part, or says that nobody waits for it. */
export type Request = 'next' | 'abandon';

/** An answer's first part. A file without `content` is followed by its chunks. */
export type AnswerHead =
  { json?: string } | { file: Omit<Download, 'content'>; content?: Uint8Array };

/** The reply to each request for a part. */
export type Step =
  IteratorResult<AnswerHead | Uint8Array | string, void> | Pick<Refusal, 'code' | 'values'>;
