import type { RefusalBody } from '@prumo/core/contracts/refusal';

/** Our own API answered, and said no. */
export class ApiRefusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** No answer, or one that is not ours, such as a captive portal's. The call may have arrived. */
export class Unreachable extends Error {}

/** A change got no answer. It can be sent again as it was, and will not be made twice. */
export class LostReply extends Unreachable {
  /** Asks the server. After a no, the change can never be made by a call that was held up. */
  readonly tookEffect: () => Promise<boolean>;

  constructor(tookEffect: LostReply['tookEffect']) {
    super('The change got no answer');
    this.tookEffect = tookEffect;
  }
}

/** The call succeeded, but the server is newer and this app cannot read its answer. */
export class AppOutdated extends Error {}

const WORTH_RETRYING = [401, 408, 429];

/** Sending the same thing again would get the same answer. */
export const isFinalRefusal = (error: unknown): error is ApiRefusal =>
  error instanceof ApiRefusal && error.status < 500 && !WORTH_RETRYING.includes(error.status);
